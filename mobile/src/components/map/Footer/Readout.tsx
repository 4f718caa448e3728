import type { ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Pill } from '@/components/shared/Pill';
import { Text } from '@/components/shared/Text';
import { useMapTool, useToolShape } from '@/contexts/MapToolContext';
import { useSettings } from '@/contexts/SettingsContext';
import { isCutting, openRing } from '@/domain/draft/sketch';
import { describeSelection, formatCutOut, formatLiveSize, formatNotWalked } from '@/domain/draft/wording';
import { ringAt } from '@/domain/geodesy/parts';
import { formatAreaDetail, formatLength, formatNumber, formatShortLength } from '@/domain/units';
import { useSignal } from '@/hooks/map/useSignal';
import { useVertexHeight } from '@/hooks/map/useVertexHeight';
import { maxTextScale, space } from '@/theme';
import { useCompact } from './useCompact';

/** Room for the lines beside the figure, however many of them there are just now. */
const HEADLINE_PX = { compact: 32, full: 48 };

/** An elevation or an accuracy, which shows as a dash while it is unknown. */
interface Reading extends Omit<ComponentProps<typeof Pill>, 'value'> {
  metres: number | null;
  decimals?: number;
}

/** The live figures of the shape in progress. `hint` shows until the open ring has a point. */
function Readout({ hint, readings }: { hint: string; readings: Reading[] }) {
  const { sketch, selection } = useMapTool();
  const { shape } = useToolShape();
  const { units } = useSettings().settings;
  const { fontScale } = useWindowDimensions();
  const compact = useCompact();
  const { figures } = shape;

  const prompt = selection
    ? describeSelection(sketch, selection)
    : ringAt(shape.parts, sketch.open).length === 0 && hint;
  const mostLines = compact ? 2 : 3;
  const details = [formatAreaDetail, formatCutOut, formatNotWalked].map((format) => format(figures, units));
  const lines = prompt ? [prompt] : details.filter(Boolean).slice(-mostLines);
  const small = compact || figures.areaM2 !== figures.grossAreaM2;
  const height = HEADLINE_PX[compact ? 'compact' : 'full'] * Math.min(fontScale, maxTextScale.bar);
  const pills = [
    { label: 'Points', value: formatNumber(figures.pointCount) },
    {
      label: figures.perimeterM === null ? 'Length' : 'Perimeter',
      value: formatLength(figures.perimeterM ?? figures.lengthM, units),
    },
    ...readings.map(({ metres, decimals, ...pill }) => ({
      ...pill,
      value: metres === null ? '–' : formatShortLength(metres, units, decimals),
    })),
  ];
  return (
    <View>
      <View style={[styles.row, { height }]}>
        <Text size="title" testID="live-size" tight>
          {formatLiveSize(shape, units)}
        </Text>
        <Text size={small ? 'caption' : 'detail'} numberOfLines={small ? mostLines : 2} tight style={styles.detail}>
          {lines.join('\n')}
        </Text>
      </View>
      <View style={styles.row}>
        {pills.map((pill) => (
          <Pill key={pill.label} inline={compact} {...pill} />
        ))}
      </View>
    </View>
  );
}

export function WalkReadout() {
  const { sketch, recording } = useMapTool();
  const { fix, weak } = useSignal();
  const accuracyM = fix?.accuracyM ?? null;
  const firstStep = isCutting(sketch) ? 'Start at its edge, or draw it with Measure manual' : 'Go to the first corner';
  return (
    <Readout
      hint={recording ? 'Waiting for a good fix' : firstStep}
      readings={[
        { label: 'Accuracy', metres: accuracyM, decimals: accuracyM !== null && accuracyM < 1 ? 2 : 0, warn: weak },
        { label: 'Elevation', metres: fix?.elevM ?? null },
      ]}
    />
  );
}

/** Its elevation is the selected point's, or else the last one's. */
export function DrawingReadout() {
  const { tool, sketch, selection } = useMapTool();
  const point = selection ? ringAt(sketch.parts, selection.ring)[selection.indexes.at(-1)!] : openRing(sketch).at(-1);
  const metres = useVertexHeight(point);
  const hint = tool === 'profile' ? 'Tap the map to draw a line' : 'Tap the map to add points';
  return (
    <Readout
      hint={isCutting(sketch) ? 'Tap round the ground to cut out' : hint}
      readings={[{ label: 'Elevation', metres }]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  detail: { flex: 1, textAlign: 'right' },
});
