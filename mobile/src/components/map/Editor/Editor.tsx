import { useMemo } from 'react';
import { View } from 'react-native';
import { useMapTool, useToolShape } from '@/contexts/MapToolContext';
import { ringAt } from '@/domain/geodesy/parts';
import { lengthLabelsDuring, lengthLabelsOf, sameGrip } from '@/domain/map/edges';
import { DOT_PX, editedRings, layoutOf } from '@/domain/map/handles';
import { useGrip } from '@/hooks/map/useGrip';
import { Anchored } from '../Surface/Anchored';
import { Pin } from '../Surface/Pin';
import { useSettledViewport } from '../Surface/ViewportContext';
import { discs } from './discs';
import { HandleView } from './HandleView';
import { Length } from './Length';
import { SnapRing } from './SnapRing';
import { useHolds, type Surroundings } from './useHolds';

/** The handles and edge lengths: ordinary views above the map, so that they are the same on every platform. */
export function Editor(surroundings: Surroundings) {
  const view = useSettledViewport();
  const {
    kind,
    sketch: { parts, open },
    selection,
  } = useMapTool();
  const { dragging } = useToolShape();
  const grip = useGrip();
  const closed = kind === 'area';
  const { handles, edges } = useMemo(
    () => layoutOf(view, editedRings(kind, parts), { closed, open, selection }),
    [view, kind, parts, closed, open, selection],
  );
  const { takeHold, snapped } = useHolds(view, handles, surroundings);
  const atRest = useMemo(() => lengthLabelsOf(view, edges, handles), [view, edges, handles]);
  const lengths = dragging ? lengthLabelsDuring(view, atRest, dragging, ringAt(parts, dragging.ring), closed) : atRest;

  const handleViews = useMemo(
    () =>
      handles.map((handle) => {
        const { type, x, y, dot, number } = handle;
        const unseen = grip !== null && (type === 'insert' || sameGrip(grip, handle));
        return <HandleView key={`${type} ${number}`} {...{ x, y, dot, number, takeHold, unseen }} />;
      }),
    [handles, grip, takeHold],
  );

  return (
    <>
      <Anchored>
        {lengths.map(({ x, y, lengthM }, index) => (
          <Length key={index} {...{ x, y, lengthM }} />
        ))}
        {handleViews}
      </Anchored>
      {dragging && snapped && <SnapRing place={dragging.place} />}
      {dragging && (
        <Pin place={dragging.place} label="Dragged point" sizePx={DOT_PX.vertex}>
          <View style={discs.carried} />
        </Pin>
      )}
    </>
  );
}
