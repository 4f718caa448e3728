import { useMemo, useState } from 'react';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { Choice } from '@/components/shared/Choice';
import { Field } from '@/components/shared/Field';
import { IconButton } from '@/components/shared/IconButton';
import { Pill } from '@/components/shared/Pill';
import { useMapTool, useToolShape } from '@/contexts/MapToolContext';
import { useSettings } from '@/contexts/SettingsContext';
import { countedParts, shapeAtRest } from '@/domain/draft/liveShape';
import { isCutting } from '@/domain/draft/sketch';
import { LONGEST_OFFSET_M, offsetShape } from '@/domain/reshape/offset';
import { readLength } from '@/domain/typedFigures';
import { formatArea, formatAreaDifference, formatShortLength, LENGTH_UNITS, systemOf } from '@/domain/units';
import { FormSheet } from './FormSheet';

function OffsetSheet({ onClose }: { onClose(): void }) {
  const { sketch, actions } = useMapTool();
  const { units } = useSettings().settings;
  const [way, setWay] = useState<'out' | 'in'>('out');
  const [text, setText] = useState('');
  const [tried, setTried] = useState(false);

  const distanceM = readLength(text, units) ?? 0;
  const isSound = distanceM > 0 && distanceM <= LONGEST_OFFSET_M;
  const parts = useMemo(
    () => (isSound ? offsetShape(countedParts('area', sketch.parts), way === 'out' ? distanceM : -distanceM) : null),
    [sketch, isSound, way, distanceM],
  );
  const beforeM2 = shapeAtRest('area', sketch.parts).figures.areaM2!;
  const afterM2 = parts && shapeAtRest('area', parts).figures.areaM2!;
  const outOfRange = `Enter a distance above 0, up to ${formatShortLength(LONGEST_OFFSET_M, units)}`;
  const problem = afterM2 === 0 ? 'That leaves no ground. Enter a shorter distance' : isSound ? null : outOfRange;

  function apply() {
    setTried(true);
    if (!parts || problem) return;
    actions.edit({ type: 'reshape', parts });
    onClose();
  }

  const strip = afterM2 && formatAreaDifference(Math.max(beforeM2, afterM2), Math.min(beforeM2, afterM2), units);
  return (
    <FormSheet title="Offset the outline" confirmLabel="Apply" onConfirm={apply} onClose={onClose}>
      <Choice<typeof way> options={{ out: 'Outwards', in: 'Inwards' }} value={way} onChange={setWay} />
      <Field
        label={`Distance (${LENGTH_UNITS[systemOf(units)].short.name})`}
        value={text}
        error={tried || distanceM !== 0 ? problem : null}
        inputMode="decimal"
        autoFocus
        onChangeText={setText}
        onSubmitEditing={apply}
      />
      <ButtonRow>
        <Pill label="Before" value={formatArea(beforeM2, units)} />
        <Pill label="Strip" value={strip || '–'} />
        <Pill label="After" value={afterM2 === null ? '–' : formatArea(afterM2, units)} />
      </ButtonRow>
    </FormSheet>
  );
}

export function OffsetButton() {
  const { sketch, editable } = useMapTool();
  const { areaM2 } = useToolShape().shape.figures;
  const [open, setOpen] = useState(false);
  const disabled = !editable || !areaM2 || isCutting(sketch);
  return (
    <>
      <IconButton
        look="raised"
        icon="zoom-out-map"
        captioned
        label="Offset"
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      {open && !disabled && <OffsetSheet onClose={() => setOpen(false)} />}
    </>
  );
}
