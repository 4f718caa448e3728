import { ButtonRow } from '@/components/shared/ButtonRow';
import { Pill } from '@/components/shared/Pill';
import { Text } from '@/components/shared/Text';
import { useSettings } from '@/contexts/SettingsContext';
import { quoted } from '@/domain/library/wording';
import { formatSize } from '@/domain/units';
import { useMeasurement } from '@/hooks/library/useMeasurements';
import { SaveFrame, type SaveProps } from './SaveFrame';
import { SaveSheet } from './SaveSheet';

/** The old and the new figure of an edited measurement. One that was deleted meanwhile is saved as a new one. */
export function SaveEditSheet(props: SaveProps) {
  const { units } = useSettings().settings;
  const { data: saved, isPending } = useMeasurement(props.draft.original!.id);
  if (isPending) return null;
  if (!saved) return <SaveSheet {...props} />;
  const { name, notes, folderId, figures } = saved;
  return (
    <SaveFrame {...props} folderId={folderId} confirm={() => ({ name, notes, folderId })}>
      <Text>{`This replaces the shape of ${quoted(name)}.`}</Text>
      <ButtonRow>
        <Pill label="Before" value={formatSize(figures, units)} />
        <Pill label="After" value={formatSize(props.result.figures, units)} />
      </ButtonRow>
    </SaveFrame>
  );
}
