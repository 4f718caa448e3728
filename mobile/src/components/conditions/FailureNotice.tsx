import { SignInAgain } from '@/components/auth/SignInAgain';
import { Notice } from '@/components/shared/Notice';
import type { Failure } from '@/hooks/conditions/useConditions';

const WORDS = {
  noConnection: 'No connection.',
  intercepted: 'The network answered in place of the server. A Wi-Fi may be waiting for you to sign in.',
  serverFailed: 'The server could not give the conditions.',
  noForecast: 'There is no forecast for this hour.',
  tooManyRegions: 'You have asked about many distant places. New weather for this one can take up to an hour.',
};

export function FailureNotice({ failure, onRetry }: { failure: Failure | null; onRetry(): void }) {
  if (!failure || failure === 'signedOut') return <SignInAgain />;
  return (
    <Notice
      icon={failure === 'noConnection' ? 'cloud-off' : undefined}
      text={WORDS[failure]}
      action={failure === 'tooManyRegions' ? undefined : { label: 'Try again', onPress: onRetry }}
    />
  );
}
