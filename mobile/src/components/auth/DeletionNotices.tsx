import { Notice } from '@/components/shared/Notice';
import { forgetDeletions, useDeletions, type DeletionRequest } from '@/hooks/useDeletions';

function noticeFor({ account, status, erasing }: DeletionRequest) {
  if (erasing) return { icon: 'delete-outline', text: 'Erasing the account’s records from this device…' } as const;
  if (status === 'pending_offline') {
    const text = 'Your deletion request is saved. It is sent once the app is open with a connection.';
    return { icon: 'schedule', text } as const;
  }
  const action = { label: 'OK', onPress: () => void forgetDeletions(status).catch(() => undefined) };
  if (status === 'sent') return { icon: 'check', text: 'Your account has been deleted.', action } as const;
  const text = `The server did not accept the request to delete ${account}, since its sign-in had ended. If the account still exists, sign in and request deletion again.`;
  return { text, action };
}

/** Says what became of each deletion request. */
export function DeletionNotices() {
  return useDeletions().map((request) => <Notice key={request.id} {...noticeFor(request)} />);
}
