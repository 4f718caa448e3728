import { useState } from 'react';
import { SignInAgain } from '@/components/auth/SignInAgain';
import { Question } from '@/components/modals/Question';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { Text } from '@/components/shared/Text';
import { useAccount, useAccountActions } from '@/contexts/AccountContext';
import { useAttempt } from '@/hooks/useAttempt';
import { DeletionSheet } from './DeletionSheet';
import { Section } from './Section';

export function AccountSection() {
  const account = useAccount();
  const { isBackendReachable, signOut } = useAccountActions();
  const { attempt, busy, failure } = useAttempt('Could not sign out. Try again.');
  const [asking, setAsking] = useState<'offline' | 'deletion' | null>(null);
  const close = () => setAsking(null);

  const signOutOrWarn = async () => ((await isBackendReachable()) ? signOut(account) : setAsking('offline'));
  function signOutAnyway() {
    close();
    void attempt(() => signOut(account));
  }

  return (
    <Section title="Account">
      <Text>{account}</Text>
      <SignInAgain />
      {failure && <Notice text={failure} />}
      <Button label="Sign out" icon="logout" disabled={busy} onPress={() => void attempt(signOutOrWarn)} />
      <Button label="Request data deletion" look="outline" disabled={busy} onPress={() => setAsking('deletion')} />
      {asking === 'offline' && (
        <Question
          title="Sign out while offline?"
          text="Signing in again needs a connection, so you cannot measure or open your records until you have one. They stay on this device."
          answers={[{ label: 'Sign out anyway', onPress: signOutAnyway }]}
          onCancel={close}
        />
      )}
      {asking === 'deletion' && <DeletionSheet onClose={close} />}
    </Section>
  );
}
