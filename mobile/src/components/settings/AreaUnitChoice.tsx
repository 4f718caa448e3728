import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { Choice } from '@/components/shared/Choice';
import { Field } from '@/components/shared/Field';
import { Text } from '@/components/shared/Text';
import { useSettings } from '@/contexts/SettingsContext';
import { readAreaUnit } from '@/domain/areaUnit';
import { AREA_UNITS, areaUnitOf, formatTrimmed, formatUnitSize, isCustom, type AreaUnit } from '@/domain/units';

interface Props {
  onChoose(unit: AreaUnit): Promise<void>;
}

function CustomUnitForm({ inUse, initial, onChoose }: Props & { inUse: AreaUnit; initial?: AreaUnit }) {
  const [name, setName] = useState(initial?.name ?? '');
  const [size, setSize] = useState(initial ? formatTrimmed(initial.sizeM2, 6) : '');
  const [submitted, setSubmitted] = useState(false);
  const { unit, nameProblem, sizeProblem } = readAreaUnit(name, size);
  const saved = unit?.name === inUse.name && unit.sizeM2 === inUse.sizeM2;

  function save() {
    setSubmitted(true);
    if (!unit) return;
    Keyboard.dismiss();
    void onChoose(unit);
  }

  return (
    <>
      <ButtonRow>
        <Field
          label="Unit name"
          value={name}
          error={submitted ? nameProblem : null}
          onChangeText={setName}
          onSubmitEditing={save}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Field
          label="Size (m²)"
          value={size}
          error={submitted ? sizeProblem : null}
          onChangeText={setSize}
          onSubmitEditing={save}
          inputMode="decimal"
        />
      </ButtonRow>
      <Text role="status" size="detail" color="inkMuted">
        {saved ? `In use: ${formatUnitSize(inUse)}` : `Not saved yet. Areas are in ${inUse.name}.`}
      </Text>
      <Button label="Save unit" disabled={saved} onPress={save} />
    </>
  );
}

export function AreaUnitChoice({ onChoose }: Props) {
  const inUse = areaUnitOf(useSettings().settings.units);
  const [naming, setNaming] = useState(false);
  // Remembered, so that a stray tap on Hectares or Acres does not mean typing the unit again.
  const [replaced, setReplaced] = useState<AreaUnit>();
  const custom = isCustom(inUse) ? inUse : replaced;
  const standard = inUse.name === AREA_UNITS.metric.name ? 'metric' : 'imperial';
  const value = naming || isCustom(inUse) ? 'custom' : standard;
  return (
    <>
      <Text size="detail">Area unit</Text>
      <Choice
        options={{ metric: 'Hectares', imperial: 'Acres', custom: 'Other' }}
        value={value}
        onChange={(choice) => {
          setNaming(choice === 'custom');
          setReplaced(custom);
          if (choice !== 'custom') void onChoose(AREA_UNITS[choice]);
        }}
      />
      {value === 'custom' && <CustomUnitForm initial={custom} {...{ inUse, onChoose }} />}
    </>
  );
}
