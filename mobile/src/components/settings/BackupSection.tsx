import { useState } from 'react';
import { Platform } from 'react-native';
import { ImportSheet } from '@/components/import/ImportSheet';
import { SheetStack } from '@/components/modals/SheetStack';
import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { Notice } from '@/components/shared/Notice';
import { Text } from '@/components/shared/Text';
import { useLastBackup, usePastSystemQuota } from '@/hooks/useBackup';
import { formatClock, formatDate } from '@/utils/formatDate';
import { BackUpButton } from './BackUpButton';
import { Section } from './Section';

const HERE = Platform.OS === 'web' ? 'in this browser' : 'on this phone';

export function BackupSection() {
  const { data: madeAt, isSuccess } = useLastBackup();
  const pastQuota = usePastSystemQuota();
  const [restoring, setRestoring] = useState(false);
  const last = madeAt ? `Last backup made ${formatDate(madeAt)}, ${formatClock(madeAt)}` : 'No backup made yet';
  return (
    <Section title="Backup">
      <Text size="detail" color="inkMuted">
        Your records live only {HERE}, not on the server. A backup puts them all in one file to keep elsewhere.
      </Text>
      {pastQuota && <Notice text="Your records are over 25 MB, so Android's own backup has stopped. Use Back up." />}
      <Text bold>{isSuccess ? last : ' '}</Text>
      <ButtonRow>
        <BackUpButton />
        <Button label="Restore" icon="unarchive" look="outline" onPress={() => setRestoring(true)} />
      </ButtonRow>
      {restoring && (
        <SheetStack>
          <ImportSheet backupOnly folderId={null} onClose={() => setRestoring(false)} />
        </SheetStack>
      )}
    </Section>
  );
}
