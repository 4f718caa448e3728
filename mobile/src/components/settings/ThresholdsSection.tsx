import { useState } from 'react';
import { Keyboard } from 'react-native';
import { MenuItem } from '@/components/library/MenuItem';
import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { Field } from '@/components/shared/Field';
import { Notice } from '@/components/shared/Notice';
import { Text } from '@/components/shared/Text';
import { useSettings } from '@/contexts/SettingsContext';
import {
  applyTyped,
  thresholdLabel,
  thresholdText,
  type ThresholdName,
  type TypedThresholds,
} from '@/domain/thresholds';
import { systemOf, type UnitSystem } from '@/domain/units';
import { useAttempt } from '@/hooks/useAttempt';
import { Section } from './Section';

const WEATHER_ROWS: ThresholdName[][] = [['maxWindMs', 'maxGustMs'], ['maxPrecipPct']];
/** Few pilots change these, so they are folded away. */
const SPACE_ROWS: ThresholdName[][] = [
  ['kpCaution', 'kpNoGo'],
  ['s4Caution', 's4NoGo'],
];

export function ThresholdsSection() {
  const { settings, update } = useSettings();
  const { attempt, failure } = useAttempt('The thresholds could not be saved. Try again.');
  // Unsaved text keeps the units it was typed in, so that 15 m/s never turns into 15 mph.
  const [edit, setEdit] = useState<{ typed: TypedThresholds; units: UnitSystem } | null>(null);
  const [submitted, setSubmitted] = useState(false);
  const [unfolded, setUnfolded] = useState(false);
  const { typed, units } = edit ?? { typed: {}, units: systemOf(settings.units) };
  const { thresholds, problems } = applyTyped(settings, typed, units);

  function change(name: ThresholdName, text: string) {
    setEdit({ typed: { ...typed, [name]: text }, units });
    if (!edit) setSubmitted(false);
  }

  function save() {
    setSubmitted(true);
    if (SPACE_ROWS.flat().some((name) => problems[name])) setUnfolded(true);
    if (!thresholds) return;
    Keyboard.dismiss();
    void attempt(() => update(thresholds).then(() => setEdit(null)));
  }

  function status() {
    if (!edit) return submitted ? 'Thresholds saved.' : '';
    return submitted && !thresholds ? 'Not saved: correct the marked fields above.' : 'Not saved yet.';
  }

  const fields = (rows: ThresholdName[][]) =>
    rows.map((names) => (
      <ButtonRow key={names[0]}>
        {names.map((name) => (
          <Field
            key={name}
            label={thresholdLabel(name, units)}
            value={typed[name] ?? thresholdText(name, settings[name], units)}
            error={submitted ? problems[name] : null}
            onChangeText={(text) => change(name, text)}
            onSubmitEditing={save}
            inputMode="decimal"
            selectTextOnFocus
          />
        ))}
      </ButtonRow>
    ));

  return (
    <Section title="Flight thresholds">
      {fields(WEATHER_ROWS)}
      <MenuItem
        icon="satellite-alt"
        label="Kp and S4 limits"
        trailingIcon={unfolded ? 'expand-less' : 'expand-more'}
        expanded={unfolded}
        onPress={() => setUnfolded(!unfolded)}
      />
      {unfolded && fields(SPACE_ROWS)}
      {failure && <Notice text={failure} />}
      <Button label="Save thresholds" disabled={!edit} onPress={save} />
      <Text role="status" size="detail" color="inkMuted">
        {status()}
      </Text>
    </Section>
  );
}
