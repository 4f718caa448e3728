import { Choice } from '@/components/shared/Choice';
import { Notice } from '@/components/shared/Notice';
import { useSettings } from '@/contexts/SettingsContext';
import { systemOf } from '@/domain/units';
import { useAttempt } from '@/hooks/useAttempt';
import { AreaUnitChoice } from './AreaUnitChoice';
import { Section } from './Section';

export function UnitsSection() {
  const { settings, unreadable, update } = useSettings();
  const { attempt, failure } = useAttempt('The units could not be saved. Try again.');
  return (
    <Section title="Units">
      {unreadable && (
        <Notice
          text="Your settings could not be read, so the defaults are in use."
          action={{ label: 'Try again', onPress: () => void attempt(() => update({})) }}
        />
      )}
      <Choice
        options={{ metric: 'Metric', imperial: 'Imperial' }}
        value={systemOf(settings.units)}
        onChange={(units) => void attempt(() => update({ units }))}
      />
      <AreaUnitChoice onChoose={(areaUnit) => attempt(() => update({ areaUnit }))} />
      {failure && <Notice text={failure} />}
    </Section>
  );
}
