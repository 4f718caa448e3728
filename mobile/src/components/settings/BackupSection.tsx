import { useState } from 'react';
import { Platform } from 'react-native';
import { ImportSheet } from '@/components/import/ImportSheet';
import { SheetStack } from '@/components/modals/SheetStack';
import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { Text } from '@/components/shared/Text';
import { useLastBackup } from '@/hooks/useBackup';
import { formatClock, formatDate } from '@/utils/formatDate';
import { BackUpButton } from './BackUpButton';
import { Section } from './Section';

const HERE = Platform.OS === 'web' ? 'in this browser' : 'on this phone';

export function BackupSection() {
  const { data: madeAt, isSuccess } = useLastBackup();
  const [restoring, setRestoring] = useState(false);
  const last = madeAt ? `Last backup made ${formatDate(madeAt)}, ${formatClock(madeAt)}` : 'No backup made yet';
  return (
    <Section title="Backup">
      <Text size="detail" color="inkMuted">
        Your records live only {HERE}, not on the server. A backup puts them all in one file to keep elsewhere.
      </Text>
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
