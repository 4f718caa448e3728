import { Sheet } from '@/components/modals/Sheet';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { Text } from '@/components/shared/Text';
import { useAccount, useAccountActions } from '@/contexts/AccountContext';
import { formatCount } from '@/domain/units';
import { useAttempt } from '@/hooks/useAttempt';
import { useRecordCounts, type RecordCounts } from '@/hooks/useRecordCounts';

const listed = ({ measurements, geoPdfs, folders, drafts }: RecordCounts): string =>
  [
    formatCount(measurements, 'measurement'),
    formatCount(geoPdfs, 'map'),
    formatCount(folders, 'folder'),
    ...(drafts > 0 ? [formatCount(drafts, 'unsaved measurement')] : []),
  ].join(', ');

export function DeletionSheet({ onClose }: { onClose(): void }) {
  const account = useAccount();
  const { requestDeletion } = useAccountActions();
  const { attempt, busy, failure } = useAttempt('The request could not be stored, so nothing was deleted. Try again.');
  const { data: counts, isError, refetch } = useRecordCounts();
  const request = (eraseRecords: boolean) => () => void attempt(() => requestDeletion(account, eraseRecords));

  return (
    <Sheet
      title="Delete your data?"
      onClose={onClose}
      footer={
        <>
          {failure && <Notice text={failure} />}
          <Button label="Delete account only" look="danger" disabled={busy} onPress={request(false)} />
          <Button label="Delete account and records" look="danger" disabled={busy || !counts} onPress={request(true)} />
          <Button label="Cancel" look="outline" disabled={busy} onPress={onClose} />
        </>
      }
    >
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
      <Text size="detail">
        These records and your settings exist nowhere else. If you keep them, a new account with the same e-mail opens
        them again.
      </Text>
    </Sheet>
  );
}
