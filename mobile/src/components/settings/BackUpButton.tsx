import { useState } from 'react';
import { ProgressSheet } from '@/components/import/ProgressSheet';
import { Sheet } from '@/components/modals/Sheet';
import { SheetStack, useStackShown } from '@/components/modals/SheetStack';
import { AlertText } from '@/components/shared/AlertText';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { Text } from '@/components/shared/Text';
import { useBackup } from '@/hooks/useBackup';

const TITLE = 'Back up';

function Backup({ onClose }: { onClose(): void }) {
  const state = useBackup();
  if (state.step === 'working') {
    return <ProgressSheet title={TITLE} name={state.name} percent={state.percent} onCancel={onClose} />;
  }
  return (
    <Sheet title={TITLE} onClose={onClose} footer={<Button label="Close" onPress={onClose} />}>
      {state.step === 'failed' ? (
        <Notice text={state.message} />
      ) : (
        <>
          <AlertText text={state.lines[0]!} bold />
          {state.lines.slice(1).map((line) => (
            <Text key={line}>{line}</Text>
          ))}
          <Text>Check that {state.name} has arrived somewhere off this device.</Text>
        </>
      )}
    </Sheet>
  );
}

/** iOS presents the share sheet from the stack, which must be on screen by then. */
const BackupSheet = (props: { onClose(): void }) => useStackShown() && <Backup {...props} />;

/** `inSheet` is for a sheet that offers a backup before it deletes. */
export function BackUpButton({ inSheet, disabled }: { inSheet?: boolean; disabled?: boolean }) {
  const [open, setOpen] = useState(false);
  const sheet = <BackupSheet onClose={() => setOpen(false)} />;
  return (
    <>
      <Button
        label={inSheet ? 'Back up first' : TITLE}
        icon="archive"
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      {open && (inSheet ? sheet : <SheetStack>{sheet}</SheetStack>)}
    </>
  );
}
