import { useMemo } from 'react';
import { View } from 'react-native';
import { useDraft } from '@/contexts/DraftContext';
import { useMapTool, useToolShape } from '@/contexts/MapToolContext';
import { latelyPlaced } from '@/domain/draft/sketch';
import { ringAt } from '@/domain/geodesy/parts';
import { lengthLabelsDuring, lengthLabelsOf, sameGrip } from '@/domain/map/edges';
import { DOT_PX, editedRings, layoutOf, withCrosshairFree } from '@/domain/map/handles';
import { useGrip } from '@/hooks/map/useGrip';
import type { Viewport } from '@/types/map';
import { Anchored } from '../Surface/Anchored';
import { Pin } from '../Surface/Pin';
import { useSettledViewport } from '../Surface/ViewportContext';
import { discs } from './discs';
import { HandleView } from './HandleView';
import { Length } from './Length';
import { SnapMarks } from './SnapMarks';
import { useHolds, type MapLinks } from './useHolds';

/** The handles and edge lengths: ordinary views above the map, so that they are the same on every platform. */
export function Editor({ pinchedFrom, ...links }: MapLinks & { pinchedFrom: Viewport | null }) {
  const settled = useSettledViewport();
  // The handle under a pinching finger must stay mounted, or its touch would end.
  const view = pinchedFrom ?? settled;
  const pinching = pinchedFrom !== null;
  const { tool, kind, sketch, selection, tapsAdd } = useMapTool();
  // The lengths of a cut would cover the areas of its pieces.
  const showsLengths = !useDraft().draft?.split || tool === 'profile';
  const { parts, open } = sketch;
  const latest = tapsAdd ? latelyPlaced(sketch)[0] : undefined;
  const { dragging } = useToolShape();
  const grip = useGrip();
  const closed = kind === 'area';
  const { handles, edges } = useMemo(() => {
    const layout = layoutOf(view, editedRings(kind, parts), { closed, open, selection });
    return { ...layout, handles: withCrosshairFree(view, layout.handles, latest) };
  }, [view, kind, parts, closed, open, selection, latest]);
  const { takeHold, activate, snap } = useHolds(view, handles, links);
  const atRest = useMemo(
    () => (pinching ? [] : lengthLabelsOf(view, edges, handles)),
    [pinching, view, edges, handles],
  );
  const lengths = dragging ? lengthLabelsDuring(view, atRest, dragging, ringAt(parts, dragging.ring), closed) : atRest;

  const handleViews = useMemo(
    () =>
      handles.map((handle) => {
        const { type, x, y, dot, number, gripPx } = handle;
        const unseen = grip !== null && (type === 'insert' || sameGrip(grip, handle));
        return (
          <HandleView
            key={`${type} ${number}`}
            {...{ x, y, dot, number, gripPx, takeHold, activate, unseen, pinching }}
          />
        );
      }),
    [handles, grip, takeHold, activate, pinching],
  );

  return (
    <>
      <Anchored>
        {showsLengths && lengths.map(({ x, y, lengthM }, index) => <Length key={index} {...{ x, y, lengthM }} />)}
        {handleViews}
      </Anchored>
      {dragging && <SnapMarks snapper={links.snapper} around={dragging.place} snap={snap} />}
      {dragging && (
        <Pin place={dragging.place} label="Dragged point" sizePx={DOT_PX.vertex}>
          <View style={discs.carried} />
        </Pin>
      )}
    </>
  );
}
