import { KP_INTERVAL_MS, type KpValue } from '@field-mapping/contract/conditions';
import { View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { Text } from '@/components/shared/Text';
import { useSettings } from '@/contexts/SettingsContext';
import { readingOf } from '@/domain/flight/readings';
import { formatTrimmed } from '@/domain/units';
import { colors, fonts, fontSizes } from '@/theme';
import { formatClock } from '@/utils/formatDate';

const SLOTS = 8;
const MAX_KP = 9;
const TOP = 18;
const BASE = 108;
const HEIGHT = BASE + 20;

const yOf = (kp: number) => BASE - (kp / MAX_KP) * (BASE - TOP);
const across = (slots: number) => `${(slots / SLOTS) * 100}%`;
const lettering = { fontFamily: fonts.regular, fontSize: fontSizes.caption, textAnchor: 'middle' } as const;

/** The 24 hours up to the newest value: a bar for each 3 h, under its value and over its local start. */
export function KpChart({ kp, newest }: { kp: KpValue[]; newest: KpValue }) {
  const { settings } = useSettings();
  const bars = kp
    .map(({ time, value }) => ({
      ...readingOf('kp', value, settings),
      start: formatClock(time),
      slot: SLOTS - 1 - (Date.parse(newest.time) - Date.parse(time)) / KP_INTERVAL_MS,
      y: Math.min(yOf(value), BASE - 1),
    }))
    .filter(({ slot }) => slot >= 0);
  const label = `Kp over 24 h. ${bars.map(({ start, text }) => `${start}: ${text}`).join(', ')}`;

  return (
    <View accessible role="img" aria-label={label}>
      <Svg width="100%" height={HEIGHT}>
        <Line x1="0" x2="100%" y1={BASE} y2={BASE} stroke={colors.onDarkMuted} />
        {[settings.kpCaution, settings.kpNoGo].map(yOf).map((y, index) => (
          <Line key={index} x1="0" x2="100%" y1={y} y2={y} stroke={colors.warning} strokeDasharray="2 6" />
        ))}
        {bars.map(({ slot, y, text, start, broken }) => (
          <G key={slot}>
            <Rect
              x={across(slot + 0.15)}
              width={across(0.7)}
              y={y}
              height={BASE - y}
              fill={broken ? colors.warning : colors.selection}
            />
            <SvgText {...lettering} x={across(slot + 0.5)} y={y - 5} fill={colors.onDark}>
              {text}
            </SvgText>
            <SvgText {...lettering} x={across(slot + 0.5)} y={HEIGHT - 4} fill={colors.onDarkMuted}>
              {start}
            </SvgText>
          </G>
        ))}
      </Svg>
      <Text
        size="caption"
        color="onDarkMuted"
      >{`The dotted lines are your limits, ${formatTrimmed(settings.kpCaution, 2)} and ${formatTrimmed(settings.kpNoGo, 2)}.`}</Text>
    </View>
  );
}
