import { StyleSheet, View } from 'react-native';
import type { Snap } from '@/domain/map/snap';
import type { Snapper } from '@/domain/map/snapper';
import { toScreen } from '@/domain/map/viewport';
import { colors, space } from '@/theme';
import type { LatLon } from '@/types/geometry';
import { centredAt } from '../Surface/centredAt';
import { Pin } from '../Surface/Pin';
import { useLiveViewport } from '../Surface/ViewportContext';

/** Wider than a fingertip, so that it shows around one. */
const MARK_PX = 48;
const CORNER_PX = 7;

/** The saved corners around a place. A square marks a snap to one of them, and a circle a snap to an edge. */
export function SnapMarks({ snapper, around, snap }: { snapper: Snapper; around: LatLon; snap: Snap | null }) {
  const view = useLiveViewport();
  return (
    <>
      {snapper.corners(view, toScreen(view, around)).map((at, index) => (
        <View key={index} testID="saved-corner" style={[centredAt(at, CORNER_PX), styles.corner]} />
      ))}
      {snap && (
        <Pin
          place={snap.place}
          label={`Snapped to a saved shape’s ${snap.to}`}
          sizePx={MARK_PX}
          style={[styles.mark, snap.to === 'corner' && { borderRadius: space.xs }]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  corner: { borderWidth: 1, borderColor: colors.ink, backgroundColor: colors.warning },
  mark: { borderWidth: 3, borderColor: colors.warning, boxShadow: `0 0 0 1.5px ${colors.ink}` },
});
