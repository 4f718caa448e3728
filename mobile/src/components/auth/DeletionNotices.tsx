import { Notice } from '@/components/shared/Notice';
import { useClock } from '@/hooks/conditions/useClock';
import { hideDeletions, useDeletions, type DeletionRequest } from '@/hooks/useDeletions';
import { formatDayAndClock } from '@/utils/formatDate';

/** After this long, somebody else may be holding the phone. */
const SAME_READER_MS = 2 * 60_000;

function noticeFor({ account, requestedAt, status, erasing }: DeletionRequest, nowMs: number) {
  const own = nowMs - Date.parse(requestedAt) < SAME_READER_MS;
  const request = own ? 'Your deletion request' : `The deletion request of ${formatDayAndClock(requestedAt)}`;
  if (erasing) return { icon: 'delete-outline', text: `${request} is erasing its records from this device…` } as const;
  if (status === 'pending_offline') {
    return {
      icon: 'schedule',
      text: `${request} is saved. It is sent once the app is open with a connection.`,
    } as const;
  }
  const action = { label: 'OK', onPress: () => void hideDeletions().catch(() => undefined) };
  if (status === 'sent') {
    return {
      icon: 'check',
      text: own ? 'Your account has been deleted.' : `${request} was carried out.`,
      action,
    } as const;
  }
  // Only the owner is told of a refusal, unless it was stored with no e-mail to know the owner by.
  const text =
    own || !account
      ? `${request} was not accepted, since that sign-in had ended. If the account still exists, sign in to finish it.`
      : `Sign in to learn what became of the deletion request of ${formatDayAndClock(requestedAt)}.`;
  return { text, action };
}

/** Nothing is shown once somebody has signed in since, and a success only for a short while. */
const isNews = ({ signedInSince, status, erasing, answeredAt, requestedAt }: DeletionRequest, nowMs: number) =>
  !signedInSince && (status !== 'sent' || erasing || nowMs - Date.parse(answeredAt ?? requestedAt) < SAME_READER_MS);

/** Says what became of each deletion request. Phones are shared, so it names no account. */
export function DeletionNotices() {
  const nowMs = useClock();
  return useDeletions()
    .filter((request) => isNews(request, nowMs))
    .map((request) => <Notice key={request.id} {...noticeFor(request, nowMs)} />);
}
