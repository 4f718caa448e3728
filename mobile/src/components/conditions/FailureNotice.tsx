import { SignInAgain } from '@/components/auth/SignInAgain';
import { Notice } from '@/components/shared/Notice';
import type { Failure } from '@/hooks/conditions/useConditions';

interface Props {
  failure: Failure | null;
  /** What to say when the backend answered without what was asked for. */
  noData: string;
  onRetry(): void;
}

export function FailureNotice({ failure, noData, onRetry }: Props) {
  const action = { label: 'Try again', onPress: onRetry };
  if (failure === 'noConnection') return <Notice icon="cloud-off" text="No connection." action={action} />;
  return failure === 'noData' ? <Notice text={noData} action={action} /> : <SignInAgain />;
}
