import { HOUR_MS, hourAt } from '@field-mapping/contract/conditions';
import { Fragment, memo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/shared/Text';
import { useSettings } from '@/contexts/SettingsContext';
import { assessHour, spaceReadings, type Flight } from '@/domain/flight/assess';
import type { Outlook } from '@/domain/flight/outlook';
import { readingOf } from '@/domain/flight/readings';
import type { Settings } from '@/types/settings';
import { formatClock, formatDay, formatDayAndClock } from '@/utils/formatDate';
import { DayHeading, HourRow } from './HourRows';
import { Section } from './Section';

/** At the usual text size. With larger text the table scrolls sideways. */
const MIN_WIDTH = 308;

/** What the verdicts rest on: "Kp 7.00 counts until 18:00. Later hours are weather only." */
function basisOf(outlook: Outlook, currentHour: number, settings: Settings): string {
  const counted = spaceReadings(outlook)
    .filter(({ endHour }) => endHour > currentHour)
    .map(
      ({ gauge, name, value, endHour }) =>
        `${name} ${readingOf(gauge, value, settings).text} counts until ${formatClock(endHour * HOUR_MS)}.`,
    );
  return [...counted, 'Later hours are weather only.'].join(' ');
}

interface Props {
  outlook: Outlook;
  /** Rounded down to five minutes. */
  nowMs: number;
  /** The summary's verdict, which the first row must not contradict. */
  flightNow: Flight;
}

/** Its 288 figures are not drawn again at each tick of the clock, which goes on behind other tabs. */
export const HourTable = memo(function HourTable({ outlook, nowMs, flightNow }: Props) {
  const currentHour = hourAt(nowMs);
  const { settings } = useSettings();
  const { fontScale } = useWindowDimensions();
  if (!outlook.hours.some(Boolean)) return null;

  const oldestMs = Math.min(...outlook.hours.map((hour) => hour?.fetchedAtMs ?? Infinity));
  const older = oldestMs < outlook.fetchedAtMs ? ` Some hours were last updated ${formatDayAndClock(oldestMs)}.` : '';
  return (
    <Section title="Next 48 h">
      <Text
        size="detail"
        color="onDarkMuted"
      >{`${basisOf(outlook, currentHour, settings)} A boxed figure is over your limit.${older}`}</Text>
      <ScrollView horizontal contentContainerStyle={styles.scrolled}>
        <View style={[styles.scrolled, { width: MIN_WIDTH * fontScale }]}>
          {outlook.hours.map((hour, ahead) => {
            const timeMs = (currentHour + ahead) * HOUR_MS;
            const day = formatDay(timeMs);
            const flight = ahead === 0 ? flightNow : assessHour(outlook, ahead, settings, nowMs);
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
