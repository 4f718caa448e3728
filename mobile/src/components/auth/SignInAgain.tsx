import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { Sheet } from '@/components/modals/Sheet';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { Text } from '@/components/shared/Text';
import { useSession } from '@/contexts/AccountContext';
import { SignInForm } from './SignInForm';

/** Shows nothing until the backend turns the token down, and then offers a new one without leaving the screen. */
export function SignInAgain() {
  const session = useSession();
  const queries = useQueryClient();
  const [open, setOpen] = useState(false);
  if (session.status !== 'signedIn' || !session.tokenRejected) return null;

  const close = () => setOpen(false);
  function askAgain() {
    close();
    void queries.invalidateQueries();
  }

  return (
    <>
      <Notice text="Your sign-in has ended." action={{ label: 'Sign in again', onPress: () => setOpen(true) }} />
      {open && (
        <Sheet title="Sign in again" onClose={close} footer={<Button label="Cancel" look="outline" onPress={close} />}>
          <Text size="detail">
            Your records are safe on this device. If the server no longer knows this e-mail, create the account again.
          </Text>
          <SignInForm account={session.account} onSignedIn={askAgain} />
        </Sheet>
      )}
    </>
  );
}
