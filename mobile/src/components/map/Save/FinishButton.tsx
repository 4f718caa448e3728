import { Question } from '@/components/modals/Question';
import { SheetStack } from '@/components/modals/SheetStack';
import { SaveSplitSheet } from '@/components/reshape/SaveSplitSheet';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { Pill } from '@/components/shared/Pill';
import { Text } from '@/components/shared/Text';
import { useDraft } from '@/contexts/DraftContext';
import { useSettings } from '@/contexts/SettingsContext';
import { isBlank } from '@/domain/draft/draft';
import { choicesFor } from '@/domain/draft/finish';
import { isCutting } from '@/domain/draft/sketch';
import { quoted } from '@/domain/library/wording';
import { formatSize } from '@/domain/units';
import { useMeasurement } from '@/hooks/library/useLibraryQuery';
import { useFinish } from '@/hooks/map/useFinish';
import { FooterButton } from '../Footer/FooterRow';
import { SaveFrame, type SaveProps } from './SaveFrame';
import { SaveSheet } from './SaveSheet';

const KEEP_AS = {
  distance: { label: 'Keep as a distance', look: 'primary' },
  area: { label: 'Keep as an area', look: 'outline' },
} as const;

/** The old and the new figure of an edited measurement. One that was deleted meanwhile is saved as a new one. */
function SaveEditSheet(props: SaveProps) {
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

/** Finish, and the Save sheet or the question that follows it. */
export function FinishButton() {
  const { draft } = useDraft();
  const { result, finish, goOn, cancel } = useFinish();
  if (!draft) return null;
  const Save = draft.split ? SaveSplitSheet : draft.original ? SaveEditSheet : SaveSheet;
  return (
    <>
      <FooterButton
        label="Finish"
        look={isCutting(draft.sketch) ? 'outline' : 'primary'}
        disabled={draft.tool === 'gps' && isBlank(draft)}
        onPress={() => finish()}
      />
      {result && (
        <SheetStack>
          {result.problem ? (
            <Question
              title={result.problem.message}
              text="A walk that doubles back on itself, or goes round a very narrow strip, encloses too little to be trusted."
              answers={[
                ...(draft.tool === 'gps' ? [{ label: 'Go on recording', onPress: goOn }] : []),
                ...choicesFor(result).map((kind) => ({ ...KEEP_AS[kind], onPress: () => finish(kind) })),
              ]}
              onCancel={cancel}
            />
          ) : (
            <Save draft={draft} result={result} onCancel={cancel} />
          )}
        </SheetStack>
      )}
    </>
  );
}
