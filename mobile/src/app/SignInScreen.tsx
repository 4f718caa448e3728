import { SignInForm } from '@/components/auth/SignInForm';
import { SignInPage } from '@/components/auth/SignInPage';

export function SignInScreen() {
  return (
    <SignInPage>
      <SignInForm />
    </SignInPage>
  );
}
