import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Pill } from '@/components/shared/Pill';
import { Text } from '@/components/shared/Text';
import { useDraft } from '@/contexts/DraftContext';
import { useMapAim } from '@/contexts/MapAimContext';
import { useMapTool, useToolShape } from '@/contexts/MapToolContext';
import { useSettings } from '@/contexts/SettingsContext';
import { isCutting, latelyPlaced, openRing } from '@/domain/draft/sketch';
import {
  describeSelection,
  formatAccuracy,
  formatCutOut,
  formatLiveSize,
  formatNotWalked,
} from '@/domain/draft/wording';
import { ringAt } from '@/domain/geodesy/parts';
import { formatAreaDetail, formatLength, formatNumber, formatShortLength, type Units } from '@/domain/units';
import { usePosition, useSignal } from '@/hooks/usePosition';
import { useVertexHeight } from '@/hooks/useTerrain';
import { colors, maxTextScale, space } from '@/theme';

/** Room for the lines beside the figure, however many of them there are just now. */
const HEADLINE_PX = { compact: 32, full: 48 };

type Reading = ComponentProps<typeof Pill>;

const elevationOf = (elevM: number | null, units: Units): Reading => ({
  label: 'Elevation',
  value: elevM === null ? '–' : formatShortLength(elevM, units),
});

/** Below this height, the full footer and the system's bars would leave the map less than 60 % of it. */
const TALL_PX = 800;

/** Whether the footer gives up room to the map. A walker, or anyone who has asked for large text, keeps large figures. */
export function useCompact(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return useMapTool().tapsAdd && height < TALL_PX && fontScale <= 1;
}

interface Props {
  /** Shows until the open ring has a point. */
  hint: string;
  /** How exact Add my position would be. It stands above that button, on a line of its own if one is free. */
  accuracy?: string;
  readings: Reading[];
}

/**
 * The live figures of the shape in progress. The offer to follow a neighbour takes the room of the lesser figures, since
 * on the map it would cover the next corner.
 */
function Readout({ hint, accuracy, readings }: Props) {
  const { kind, sketch, selection, actions } = useMapTool();
  const { way } = useMapAim();
  const { shape } = useToolShape();
  const { units } = useSettings().settings;
  const { fontScale } = useWindowDimensions();
  const compact = useCompact();
  const { figures } = shape;
  const size = formatLiveSize(shape, units);

  const selected = useMemo(
    () => selection && describeSelection(kind, sketch, selection, units),
    [kind, sketch, selection, units],
  );
  const prompt = selected ?? (ringAt(shape.parts, sketch.open).length === 0 && hint);
  const small = compact || figures.areaM2 !== figures.grossAreaM2;
  const mostLines = small && !compact ? 3 : 2;
  const details = [formatAreaDetail, formatCutOut, formatNotWalked].map((format) => format(figures, units));
  const lines = prompt ? [prompt] : details.filter(Boolean).slice(-mostLines);
  if (accuracy && !selection) {
    if (lines.length < mostLines) lines.push(accuracy);
    else lines[0] += ` · ${accuracy}`;
  }
  const height = HEADLINE_PX[compact ? 'compact' : 'full'] * Math.min(fontScale, maxTextScale.bar);
  const pills = [
    { label: 'Points', value: formatNumber(figures.pointCount) },
    ...(figures.perimeterM === null ? [] : [{ label: 'Perimeter', value: formatLength(figures.perimeterM, units) }]),
    ...(way ? [] : readings),
  ];
  return (
    <View style={styles.row}>
      <View style={styles.figures}>
        <View style={[styles.row, { height }]}>
          <View accessible role="group" aria-label={kind === 'area' ? size : `Length ${size}`}>
            <Text size="title" testID="live-size" tight>
              {size}
            </Text>
          </View>
          <Text size={small ? 'caption' : 'detail'} numberOfLines={mostLines} tight style={styles.detail}>
            {way ? '' : lines.join('\n')}
          </Text>
        </View>
        <View style={styles.row}>
          {pills.map((pill) => (
            <Pill key={pill.label} inline={compact} {...pill} />
          ))}
        </View>
      </View>
      {way && (
        <Button
          small
          label="Follow boundary"
          look="outline"
          style={styles.offer}
          onPress={() => actions.edit({ type: 'follow', ...way })}
        />
      )}
    </View>
  );
}

export function WalkReadout() {
  const { sketch, recording } = useMapTool();
  const { fix, weak } = useSignal();
  const { units } = useSettings().settings;
  const accuracyM = fix?.accuracyM ?? null;
  const start = useDraft().draft?.split ? 'Go to one end of the cut' : 'Go to the first corner';
  const firstStep = isCutting(sketch) ? 'Start at its edge, or draw it with Measure manual' : start;
  return (
    <Readout
      hint={recording ? 'Waiting for a good fix' : firstStep}
      readings={[
        { label: 'Accuracy', value: accuracyM === null ? '–' : formatAccuracy(accuracyM, units), warn: weak },
        elevationOf(fix?.elevM ?? null, units),
      ]}
    />
  );
}

/** Its elevation is the selected point's, or else the last one's. */
export function DrawingReadout() {
  const { tool, sketch, selection } = useMapTool();
  const point = selection
    ? ringAt(sketch.parts, selection.ring)[selection.indexes.at(-1)!]
    : (latelyPlaced(sketch)[0] ?? openRing(sketch).at(-1));
  const { units } = useSettings().settings;
  const metres = useVertexHeight(point);
  const accuracyM = usePosition(useIsFocused())?.accuracyM ?? null;
  const drawing = useDraft().draft?.split ? 'Tap a line across the field' : 'Tap the map to add points';
  const hint = tool === 'profile' ? 'Tap the map to draw a line' : drawing;
  return (
    <Readout
      hint={isCutting(sketch) ? 'Tap round the ground to cut out' : hint}
      accuracy={accuracyM === null ? 'No GPS' : `GPS ± ${formatAccuracy(accuracyM, units)}`}
      readings={[elevationOf(metres, units)]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  figures: { flex: 1 },
  offer: { width: 80, paddingHorizontal: 0, backgroundColor: colors.warning },
  detail: { flex: 1, textAlign: 'right' },
});
