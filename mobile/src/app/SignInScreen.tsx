import { DeletionNotices } from '@/components/auth/DeletionNotices';
import { SignInForm } from '@/components/auth/SignInForm';
import { SignInPage } from '@/components/auth/SignInPage';

export function SignInScreen() {
  return (
    <SignInPage>
      <DeletionNotices />
      <SignInForm />
    </SignInPage>
  );
}
