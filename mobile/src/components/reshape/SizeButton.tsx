import { useState } from 'react';
import { FooterButton } from '@/components/map/Footer/FooterRow';
import { Choice } from '@/components/shared/Choice';
import { Field } from '@/components/shared/Field';
import { useMapTool } from '@/contexts/MapToolContext';
import { useSettings } from '@/contexts/SettingsContext';
import { samePlace } from '@/domain/geodesy/geodesic';
import { linesOf, slideOf, type TracedField } from '@/domain/reshape/plan';
import { readSizes, sidesOf, smallerSide, type Side } from '@/domain/reshape/sizes';
import { directionOf } from '@/domain/reshape/split';
import { areaUnitOf, formatArea } from '@/domain/units';
import { useSplit } from '@/hooks/useReshape';
import type { LatLon } from '@/types/geometry';
import { FormSheet } from './FormSheet';

function SizeSheet({ field, along, onClose }: { field: TracedField; along: LatLon[]; onClose(): void }) {
  const { actions } = useSplit();
  const { units } = useSettings().settings;
  const [by, setBy] = useState<'size' | 'count'>('size');
  const [side, setSide] = useState<Side>(() => smallerSide(field, along));
  const [texts, setTexts] = useState({ size: '', count: '' });
  const [problem, setProblem] = useState<string | null>(null);
  const { areaM2 } = field.ground;

  function apply() {
    const reading = readSizes(by === 'size' ? side : 'count', texts[by], areaM2, units);
    if ('problem' in reading) return setProblem(reading.problem);
    void actions.slideCuts(slideOf(field, along, reading.sizesM2));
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
    </FormSheet>
  );
}

/** Slides the cut to a size, or repeats it for equal parts. It keeps the direction from its first point to its last. */
export function SizeButton({ share }: { share: number }) {
  const { sketch, editable } = useMapTool();
  const { field } = useSplit();
  const [open, setOpen] = useState(false);
  const [line] = linesOf(sketch.parts);
  const ends = line && directionOf(line);
  const along = editable && ends && !samePlace(ends[0], ends[1]) ? ends : null;
  return (
    <>
      <FooterButton share={share} label="Size or parts" disabled={!field || !along} onPress={() => setOpen(true)} />
      {open && field && along && <SizeSheet {...{ field, along }} onClose={() => setOpen(false)} />}
    </>
  );
}
