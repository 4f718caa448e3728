import { useMemo } from 'react';
import type { SaveProps } from '@/components/map/Save/SaveFrame';
import { Question } from '@/components/modals/Question';
import { Field } from '@/components/shared/Field';
import { Text } from '@/components/shared/Text';
import { useSettings } from '@/contexts/SettingsContext';
import { nameProblem } from '@/domain/library/names';
import { quoted } from '@/domain/library/wording';
import { createPartMaker } from '@/domain/reshape/ground';
import { linesOf, piecesOf } from '@/domain/reshape/plan';
import { pieceName } from '@/domain/reshape/wording';
import { formatArea, formatNumber } from '@/domain/units';
import { useSplit } from '@/hooks/useReshape';
import { useAttempt } from '@/hooks/useAttempt';
import { FormSheet } from './FormSheet';

/** The pieces with their names, which are kept with the draft as they are typed. */
export function SaveSplitSheet({ result, onCancel }: SaveProps) {
  const { measurement, field, slide, names: typed, actions } = useSplit();
  const { units } = useSettings().settings;
  const { attempt, busy, failure } = useAttempt(
    'Saving failed. The field is as it was: free some space and try again.',
  );
  const pieces = useMemo(() => field && piecesOf(field, linesOf(result.parts), slide), [field, result, slide]);

  const objection = (title: string, text: string) => (
    <Question {...{ title, text, onCancel }} answers={[]} cancelLabel="Back to the map" />
  );
  if (measurement === undefined) return null;
  if (measurement?.kind !== 'area')
    return objection('The field is gone', 'It was deleted or changed. Undo that, or discard this line.');
  if (!field || !pieces) return null;
  if (pieces.length < 2)
    return objection('This line divides nothing', 'Draw it across the field, from one edge to another.');

  const names = pieces.map((_, index) => typed?.[index] ?? pieceName(measurement.name, index));
  const problems = names.map(nameProblem);
  // With many pieces, the name that stops Save may be scrolled out of sight.
  const misnamed = problems.findIndex(Boolean);
  function save() {
    const partsOf = createPartMaker([...field!.parts, ...result.parts]);
    const named = pieces!.map(({ patches }, index) => ({ name: names[index]!, parts: partsOf(patches) }));
    return actions.saveSplit(measurement!, named);
  }

  return (
    <FormSheet
      title={`Save ${formatNumber(pieces.length)} pieces`}
      confirmLabel="Save"
      failure={misnamed >= 0 ? `Check the name of piece ${misnamed + 1}.` : failure}
      onConfirm={() => misnamed < 0 && attempt(save)}
      onClose={onCancel}
      busy={busy}
    >
      <Text>{`They replace ${quoted(measurement.name)}, ${formatArea(field.ground.areaM2, units)}.`}</Text>
      {pieces.map(({ areaM2 }, index) => (
        <Field
          key={index}
          label={`Piece ${index + 1}: ${formatArea(areaM2, units)}`}
          value={names[index]}
          error={problems[index]}
          selectTextOnFocus
          returnKeyType="done"
          onChangeText={(name) => actions.namePiece(index, name)}
        />
      ))}
    </FormSheet>
  );
}
