import { useState } from 'react';
import { FooterButton } from '@/components/map/Footer/FooterRow';
import { Choice } from '@/components/shared/Choice';
import { Field } from '@/components/shared/Field';
import { Text } from '@/components/shared/Text';
import { useMapTool } from '@/contexts/MapToolContext';
import { useSettings } from '@/contexts/SettingsContext';
import { samePlace } from '@/domain/geodesy/geodesic';
import { holds, linesOf, slideOf, type Side, type TracedField } from '@/domain/reshape/plan';
import { readSizes, sidesOf, smallerSide } from '@/domain/reshape/sizes';
import { directionOf } from '@/domain/reshape/split';
import { areaUnitOf, formatArea } from '@/domain/units';
import { useSplit } from '@/hooks/useReshape';
import type { LatLon } from '@/types/geometry';
import { FormSheet } from './FormSheet';

function SizeSheet({ field, lines, onClose }: { field: TracedField; lines: LatLon[][]; onClose(): void }) {
  const { slide, actions } = useSplit();
  // A size that is corrected is meant for the same side as before, even if that is now the larger one.
  const earlier = slide && holds(slide, lines) ? slide : undefined;
  const along = earlier?.along ?? directionOf(lines[0]!);
  const { units } = useSettings().settings;
  const [by, setBy] = useState<'size' | 'count'>('size');
  const [side, setSide] = useState<Side>(() => earlier?.side ?? smallerSide(field, along));
  const [texts, setTexts] = useState({ size: '', count: '' });
  const [problem, setProblem] = useState<string | null>(null);
  const { areaM2 } = field.ground;

  function apply() {
    const reading = readSizes(by === 'size' ? side : 'count', texts[by], areaM2, units);
    if ('problem' in reading) return setProblem(reading.problem);
    void actions.slideCuts({ ...slideOf(field, along, reading.sizesM2), side });
    onClose();
  }

  return (
    <FormSheet title={`Divide ${formatArea(areaM2, units)}`} confirmLabel="Apply" onConfirm={apply} onClose={onClose}>
      <Choice
        options={{ size: 'A size', count: 'Equal parts' }}
        value={by}
        onChange={(next) => {
          setBy(next);
          setProblem(null);
        }}
      />
      <Field
        key={by}
        label={by === 'size' ? `Size (${areaUnitOf(units).name})` : 'Number of parts'}
        value={texts[by]}
        error={problem}
        inputMode={by === 'size' ? 'decimal' : 'numeric'}
        autoFocus
        onChangeText={(text) => {
          setTexts({ ...texts, [by]: text });
          setProblem(null);
        }}
        onSubmitEditing={apply}
      />
      {by === 'size' && <Choice options={sidesOf(along)} value={side} onChange={setSide} />}
      {lines[0]!.length > 2 && <Text size="detail">The line will be made straight.</Text>}
    </FormSheet>
  );
}

/** Slides the cut to a size, or repeats it for equal parts. It keeps the direction from its first point to its last. */
export function SizeButton({ share }: { share: number }) {
  const { sketch, editable } = useMapTool();
  const { field } = useSplit();
  const [open, setOpen] = useState(false);
  const lines = linesOf(sketch.parts);
  const hasDirection = !!lines[0] && !samePlace(lines[0][0], lines[0].at(-1));
  const ready = field && editable && hasDirection;
  return (
    <>
      <FooterButton share={share} label="Size or parts" disabled={!ready} onPress={() => setOpen(true)} />
      {open && ready && <SizeSheet {...{ field, lines }} onClose={() => setOpen(false)} />}
    </>
  );
}
