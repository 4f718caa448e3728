import { useState } from 'react';
import { SignInAgainSheet } from '@/components/auth/SignInAgainSheet';
import { MenuItem } from '@/components/library/MenuItem';
import { Sheet } from '@/components/modals/Sheet';
import { OnceUncovered } from '@/components/modals/SheetStack';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { Text } from '@/components/shared/Text';
import { useAccount, useAccountActions, useSession } from '@/contexts/AccountContext';
import { formatCount } from '@/domain/units';
import { useRecordCounts, type RecordCounts } from '@/hooks/library/useLibraryQuery';
import { useAttempt } from '@/hooks/useAttempt';
import { forgetRefusal, isRefusalOf, useDeletions } from '@/hooks/useDeletions';
import { formatDayAndClock } from '@/utils/formatDate';
import { BackUpButton } from './BackUpButton';

const listed = ({ measurements, geoPdfs, folders, drafts }: RecordCounts): string =>
  [
    formatCount(measurements, 'measurement'),
    formatCount(geoPdfs, 'map'),
    formatCount(folders, 'folder'),
    ...(drafts > 0 ? [formatCount(drafts, 'unsaved measurement')] : []),
  ].join(', ');

interface Props {
  /** When an earlier request was made, if the sheet opens because the backend refused it. */
  refusedRequestOf?: string;
  onClose(): void;
}

/**
 * Everything scrolls as one, so that even a low screen shows the warning before the delete buttons, and no fixed Cancel
 * makes it look complete without them. They stay disabled until the tick, so that a repeated tap cannot press one.
 */
export function DeletionSheet({ refusedRequestOf, onClose }: Props) {
  const session = useSession();
  const account = useAccount();
  const { requestDeletion } = useAccountActions();
  const { attempt, busy, failure } = useAttempt('The request could not be stored, so nothing was deleted. Try again.');
  const { data: counts, isError, refetch } = useRecordCounts();
  const request = (eraseRecords: boolean) => () => void attempt(() => requestDeletion(account, eraseRecords));

  const needsPassword = session.status === 'signedIn' && session.tokenRejected;
  const [understood, setUnderstood] = useState(false);
  // After the password, the finger is on Sign in, and a delete button may appear in that same place.
  if (needsPassword && understood) setUnderstood(false);
  const barred = busy || !understood;

  return (
    <Sheet title="Delete your data?" keepsOpen={!!refusedRequestOf} onClose={() => busy || onClose()}>
      {refusedRequestOf && (
        <Notice
          text={`Your deletion request of ${formatDayAndClock(refusedRequestOf)} was not carried out, since its sign-in had ended. Finish it here, or cancel to keep this account.`}
        />
      )}
      <Text size="detail">
        The server erases {account}, its password and its sign-ins, and you are signed out. This cannot be undone.
      </Text>
      {counts && <Text bold>On this device: {listed(counts)}.</Text>}
      {isError && (
        <Notice
          text="The records on this device could not be counted."
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      )}
      <BackUpButton inSheet disabled={busy} />
      <Text size="detail">
        The server has no copy of these records. If you keep them, a new account with the same e-mail opens them again.
      </Text>
      <MenuItem
        role="switch"
        icon={understood ? 'check-box' : 'check-box-outline-blank'}
        label="I understand"
        checked={understood}
        disabled={busy}
        onPress={() => setUnderstood(!understood)}
      />
      <Button label="Delete account only" look="danger" disabled={barred} onPress={request(false)} />
      <Button label="Delete account and records" look="danger" disabled={barred || !counts} onPress={request(true)} />
      {failure && <Notice text={failure} />}
      <Button label="Cancel" look="outline" disabled={busy} onPress={onClose} />
      {needsPassword && (
        <SignInAgainSheet
          text="Your sign-in has ended, so deleting the account needs your password first."
          onCancel={onClose}
        />
      )}
    </Sheet>
  );
}

/** Offers a deletion again that the backend refused, until the account's owner finishes or cancels it. */
export function RefusedDeletion() {
  const account = useAccount();
  const request = useDeletions().find(isRefusalOf(account));
  const [closed, setClosed] = useState(false);
  function close() {
    setClosed(true);
    // If this write fails, the sheet opens again at the next start.
    forgetRefusal(account).catch(() => undefined);
  }
  if (!request || closed) return null;
  return (
    <OnceUncovered>
      <DeletionSheet refusedRequestOf={request.requestedAt} onClose={close} />
    </OnceUncovered>
  );
}
