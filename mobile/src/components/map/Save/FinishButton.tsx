import { Question } from '@/components/modals/Question';
import { SheetStack } from '@/components/modals/SheetStack';
import { SaveSplitSheet } from '@/components/reshape/SaveSplitSheet';
import { useDraft } from '@/contexts/DraftContext';
import { isBlank } from '@/domain/draft/draft';
import { choicesFor } from '@/domain/draft/finish';
import { isCutting } from '@/domain/draft/sketch';
import { useFinish } from '@/hooks/map/useFinish';
import { FooterButton } from '../Footer/FooterRow';
import { SaveEditSheet } from './SaveEditSheet';
import { SaveSheet } from './SaveSheet';

const KEEP_AS = {
  distance: { label: 'Keep as a distance', look: 'primary' },
  area: { label: 'Keep as an area', look: 'outline' },
} as const;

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
