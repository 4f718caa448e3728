import { useEffect, useMemo, useReducer, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useMapTool, useToolShape } from '@/contexts/MapToolContext';
import { drawnCount, openRing } from '@/domain/draft/sketch';
import { leadTo } from '@/domain/map/edges';
import { isNewSnap, type Snap } from '@/domain/map/snap';
import type { Snapper } from '@/domain/map/snapper';
import { middleOf } from '@/domain/map/viewport';
import { distance, lerp } from '@/domain/plane';
import { colors } from '@/theme';
import type { ScreenPoint, Viewport } from '@/types/map';
import { tick } from '@/utils/tick';
import { centredAt } from '../Surface/centredAt';
import { useLiveViewport } from '../Surface/ViewportContext';
import { Length } from './Length';
import { SnapMarks } from './SnapMarks';

const SIZE_PX = 32;
/** Four arms around an open middle, which leaves the target in sight. */
const ARMS = 'M16 2v10M16 20v10M2 16h10M20 16h10';

const CROSS = (
  <Svg width={SIZE_PX} height={SIZE_PX}>
    <Path d={ARMS} stroke={colors.onDark} strokeWidth={4} strokeLinecap="round" />
    <Path d={ARMS} stroke={colors.ink} strokeWidth={2} />
  </Svg>
);

/** What the map's centre snaps to, with a haptic tick each time it snaps to something new. */
function useCentreSnap(view: Viewport, snapper: Snapper | null): Snap | null {
  const [, lookAgain] = useReducer((count: number) => count + 1, 0);
  const ready = snapper?.ready(view, middleOf(view));
  useEffect(() => void ready?.then(lookAgain), [ready]);

  const snap = snapper?.snap(view, middleOf(view)) ?? null;
  const before = useRef(snap);
  useEffect(() => {
    if (isNewSnap(snap, before.current)) tick();
    before.current = snap;
  });
  return snap;
}

/** A rotated view, since a native map's own line would trail behind it during a pan. */
function ThinLine({ from, to }: { from: ScreenPoint; to: ScreenPoint }) {
  const turned = { transform: [{ rotate: `${Math.atan2(to.y - from.y, to.x - from.x)}rad` }] };
  return <View style={[centredAt(lerp(from, to, 0.5), distance(from, to), 1.5), styles.line, turned]} />;
}

/** Marks where Add point would put a point, and the edge that would lead there. */
export function Crosshair({ snapper }: { snapper: Snapper }) {
  const view = useLiveViewport();
  const { sketch, selection, mending } = useMapTool();
  const { dragging } = useToolShape();
  const snap = useCentreSnap(view, dragging ? null : snapper);
  const last = useMemo(() => openRing(sketch)[drawnCount(sketch) - 1], [sketch]);
  if (dragging) return null;

  const lead = last && !selection && !mending && leadTo(view, last, snap?.place ?? view);
  return (
    <>
      {lead && <ThinLine {...lead} />}
      {lead && <Length {...lead.label} next />}
      <SnapMarks snapper={snapper} around={view} snap={snap} />
      <View accessible role="img" aria-label="Crosshair" style={centredAt(middleOf(view), SIZE_PX)}>
        {CROSS}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ line: { backgroundColor: colors.onDark, boxShadow: `0 0 0 0.5px ${colors.ink}` } });
