import { useQueryClient } from '@tanstack/react-query';
import { Sheet } from '@/components/modals/Sheet';
import { Button } from '@/components/shared/Button';
import { Text } from '@/components/shared/Text';
import { useAccount } from '@/contexts/AccountContext';
import { SignInForm } from './SignInForm';

interface Props {
  /** The sheet's first sentence. */
  text: string;
  onSignedIn?(): void;
  onCancel(): void;
}

export function SignInAgainSheet({ text, onSignedIn, onCancel }: Props) {
  const account = useAccount();
  const queries = useQueryClient();
  function askAgain() {
    onSignedIn?.();
    void queries.invalidateQueries();
  }

  return (
    <Sheet
      title="Sign in again"
      onClose={onCancel}
      footer={<Button label="Cancel" look="outline" onPress={onCancel} />}
    >
      <Text size="detail">{text} If the server no longer knows this e-mail, create the account again.</Text>
      <SignInForm account={account} onSignedIn={askAgain} />
    </Sheet>
  );
}
