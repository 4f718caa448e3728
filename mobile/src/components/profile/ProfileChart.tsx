import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { Adjustable } from '@/components/shared/Adjustable';
import { SidewaysTouch } from '@/components/shared/SidewaysTouch';
import { Text } from '@/components/shared/Text';
import { layOutChart } from '@/domain/profile/chart';
import type { ProfileSample, ProfileSummary } from '@/domain/profile/summary';
import { formatLength, formatShortLength, type Units } from '@/domain/units';
import { colors, space } from '@/theme';
import { ChartDrawing } from './ChartDrawing';

interface Props {
  samples: ProfileSample[];
  summary: ProfileSummary;
  units: Units;
  /** The index of the marked sample. */
  marked: number | null;
  onMark(index: number): void;
}

const HEIGHT = 160;
/** Room for the labels, up to "-12,000 ft" on the left. */
const MARGIN = { left: 64, right: 28, top: space.s, bottom: space.xl };
const STEPS_BY_KEY = 20;
/** The same mark as on the map. */
const DIAMOND = 'm0 -8l8 8l-8 8l-8 -8z';

const describe = ({ distM, elevM }: ProfileSample, units: Units) =>
  `At ${formatLength(distM, units)}: ${elevM === null ? 'elevation unknown' : `elevation ${formatShortLength(elevM, units, 1)}`}`;

export function ProfileChart({ samples, summary, units, marked, onMark }: Props) {
  const [width, setWidth] = useState(0);
  const { layout, plot, drawing } = useMemo(() => {
    const plot = { left: MARGIN.left, right: width - MARGIN.right, top: MARGIN.top, bottom: HEIGHT - MARGIN.bottom };
    const layout = layOutChart(samples, summary, units, plot);
    return { layout, plot, drawing: <ChartDrawing layout={layout} plot={plot} /> };
  }, [samples, summary, units, width]);

  const last = samples.length - 1;
  const sample = marked === null ? undefined : samples[marked];
  const reading = sample ? describe(sample, units) : 'Touch the chart to find a place';
  const x = layout.xAt(sample?.distM ?? 0);
  return (
    <View style={styles.block}>
      <Text bold={!!sample} color={sample ? 'ink' : 'inkMuted'}>
        {reading}
      </Text>
      <SidewaysTouch name="chart" onTouch={(at) => onMark(layout.sampleAt(at))}>
        <Adjustable
          label="Elevation chart"
          value={marked ?? 0}
          valueText={reading}
          max={last}
          step={Math.max(1, Math.round(last / STEPS_BY_KEY))}
          onChange={onMark}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.chart}
        >
          {width > 0 && (
            <Svg width={width} height={HEIGHT} pointerEvents="none">
              {drawing}
              {sample && <Line x1={x} x2={x} y1={plot.top} y2={plot.bottom} stroke={colors.ink} />}
              {sample && sample.elevM !== null && (
                <Path
                  d={`M${x} ${layout.yAt(sample.elevM)}${DIAMOND}`}
                  fill={colors.ink}
                  stroke={colors.onDark}
                  strokeWidth={2}
                />
              )}
            </Svg>
          )}
        </Adjustable>
      </SidewaysTouch>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.xs },
  chart: { height: HEIGHT },
});
