import { HOUR_MS } from '@field-mapping/contract/conditions';
import { Fragment, memo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSettings } from '@/contexts/SettingsContext';
import { assessHour, type Flight } from '@/domain/flight/assess';
import type { Outlook } from '@/domain/flight/outlook';
import { formatDay, formatDayAndClock } from '@/utils/formatDate';
import { DayHeading, HourRow } from './HourRows';
import { Section } from './Section';

/** At the usual text size. With larger text the table scrolls sideways. */
const MIN_WIDTH = 308;

const NOTE = 'Later hours are judged on their weather alone. A boxed figure is over your limit.';

interface Props {
  outlook: Outlook;
  currentHour: number;
  /** The summary's verdict, which the first row must not contradict. */
  flightNow: Flight;
}

/** Its 288 figures are not drawn again at each tick of the clock, which goes on behind other tabs. */
export const HourTable = memo(function HourTable({ outlook, currentHour, flightNow }: Props) {
  const { settings } = useSettings();
  const { fontScale } = useWindowDimensions();
  if (!outlook.hours.some(Boolean)) return null;

  const oldestMs = Math.min(...outlook.hours.map((hour) => hour?.fetchedAtMs ?? Infinity));
  const older = oldestMs < outlook.fetchedAtMs ? ` Some hours were last updated ${formatDayAndClock(oldestMs)}.` : '';
  return (
    <Section title="Next 48 h" note={NOTE + older}>
      <ScrollView horizontal contentContainerStyle={styles.scrolled}>
        <View style={[styles.scrolled, { width: MIN_WIDTH * fontScale }]}>
          {outlook.hours.map((hour, ahead) => {
            const timeMs = (currentHour + ahead) * HOUR_MS;
            const day = formatDay(timeMs);
            const flight = ahead === 0 ? flightNow : assessHour(outlook, ahead, settings);
            return (
              <Fragment key={timeMs}>
                {(ahead === 0 || day !== formatDay(timeMs - HOUR_MS)) && <DayHeading day={day} />}
                <HourRow timeMs={timeMs} weather={hour?.weather} flight={flight} />
              </Fragment>
            );
          })}
        </View>
      </ScrollView>
    </Section>
  );
});

const styles = StyleSheet.create({ scrolled: { flexGrow: 1 } });
