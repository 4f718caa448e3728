import { useState } from 'react';
import { Notice } from '@/components/shared/Notice';
import { useSession } from '@/contexts/AccountContext';
import { SignInAgainSheet } from './SignInAgainSheet';

/** Shows nothing until the backend turns the token down, and then offers a new one without leaving the screen. */
export function SignInAgain() {
  const session = useSession();
  const [open, setOpen] = useState(false);
  if (session.status !== 'signedIn' || !session.tokenRejected) return null;

  const close = () => setOpen(false);
  return (
    <>
      <Notice text="Your sign-in has ended." action={{ label: 'Sign in again', onPress: () => setOpen(true) }} />
      {open && <SignInAgainSheet text="Your records are safe on this device." onSignedIn={close} onCancel={close} />}
    </>
  );
}
