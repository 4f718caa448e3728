import { useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { SignInAgainSheet } from '@/components/auth/SignInAgainSheet';
import { Sheet } from '@/components/modals/Sheet';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { Text } from '@/components/shared/Text';
import { useAccount, useAccountActions, useSession } from '@/contexts/AccountContext';
import { formatCount } from '@/domain/units';
import { useAttempt } from '@/hooks/useAttempt';
import { useRecordCounts, type RecordCounts } from '@/hooks/useRecordCounts';
import { BackUpButton } from './BackUpButton';
import { FOOTER_ROW, useFingerGap } from './useFingerGap';

const listed = ({ measurements, geoPdfs, folders, drafts }: RecordCounts): string =>
  [
    formatCount(measurements, 'measurement'),
    formatCount(geoPdfs, 'map'),
    formatCount(folders, 'folder'),
    ...(drafts > 0 ? [formatCount(drafts, 'unsaved measurement')] : []),
  ].join(', ');

interface Props {
  /** The button that opened the sheet. */
  opener: RefObject<View | null>;
  onClose(): void;
}

export function DeletionSheet({ opener, onClose }: Props) {
  const session = useSession();
  const account = useAccount();
  const { requestDeletion } = useAccountActions();
  const { attempt, busy, failure } = useAttempt('The request could not be stored, so nothing was deleted. Try again.');
  const { data: counts, isError, refetch } = useRecordCounts();
  const request = (eraseRecords: boolean) => () => void attempt(() => requestDeletion(account, eraseRecords));

  const needsPassword = session.status === 'signedIn' && session.tokenRejected;
  const [askedPassword, setAskedPassword] = useState(false);
  if (needsPassword && !askedPassword) setAskedPassword(true);
  const openerGap = useFingerGap(opener);
  // After the password, the finger is on Sign in, which is that sheet's third row from the bottom.
  const gap = askedPassword ? 2 * FOOTER_ROW : openerGap;

  return (
    <Sheet
      title="Delete your data?"
      onClose={onClose}
      footer={
        <>
          {failure && <Notice text={failure} />}
          <Button label="Delete account only" look="danger" disabled={busy} onPress={request(false)} />
          <Button label="Delete account and records" look="danger" disabled={busy || !counts} onPress={request(true)} />
          <Button label="Cancel" look="outline" disabled={busy} onPress={onClose} style={{ marginTop: gap }} />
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
      <BackUpButton inSheet disabled={busy} />
      <Text size="detail">
        The server has no copy of these records. If you keep them, a new account with the same e-mail opens them again.
      </Text>
      {needsPassword && (
        <SignInAgainSheet
          text="Your sign-in has ended, so deleting the account needs your password first."
          onCancel={onClose}
        />
      )}
    </Sheet>
  );
}
