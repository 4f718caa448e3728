import type { Figures, MeasurementKind, Point } from '@/types/measurement';
import type { Part, RingRef } from '@/types/shape';
import type { LiveSnapshot } from '../recording/liveTrack';
import { measure } from './measure';
import { mapRings, ringAt, ringsOf, withRing } from './parts';
import { createThinner } from './simplify';

const COPY_POINTS = 400;
/** This many points on each side of the finger are never thinned, since they are the ones in view. */
const NEAR_POINTS = 50;

const SUMS = ['pointCount', 'lengthM', 'bridgedM', 'closingM', 'perimeterM', 'areaM2', 'grossAreaM2'] as const;

interface Grip {
  ring: RingRef;
  index: number;
  /** The dragged point is a new one, which goes before `index`. */
  inserts: boolean;
}

/**
 * The figures while one point is dragged, at a cost per move that does not grow with the shape. A thinned copy is
 * measured, and its change is added to the exact figures from before the drag. That is exact unless rings cross.
 */
export function startDrag(kind: MeasurementKind, parts: Part[], { ring, index, inserts }: Grip, before: Figures) {
  const thin = createThinner(ringsOf(kind, parts), COPY_POINTS);
  const others = mapRings('area', withRing(parts, ring, []), thin);
  const points = ringAt(parts, ring);
  const next = inserts ? index : index + 1;
  const nearFrom = Math.max(0, index - NEAR_POINTS);
  const nearTo = next + NEAR_POINTS;
  const head = thin(points.slice(0, nearFrom)).concat(points.slice(nearFrom, index));
  const tail = points.slice(next, nearTo).concat(thin(points.slice(nearTo)));
  const copyWith = (held: Point[]) => withRing(others, ring, head.concat(held, tail));
  const atStart = measure(kind, copyWith(points.slice(index, next))).figures;

  return (point: Point): LiveSnapshot => {
    const copy = copyWith([point]);
    const moved = measure(kind, copy);
    if (atStart.pointCount === before.pointCount) return { ...moved, parts: copy, approximate: false };

    const figures = { ...moved.figures, areaUncertaintyM2: before.areaUncertaintyM2 };
    for (const key of SUMS) {
      if (figures[key] !== null) figures[key] = Math.max(0, before[key]! + figures[key] - atStart[key]!);
    }
    const approximate = kind === 'area' && (figures.selfCrossing || ringsOf(kind, parts).length > 1);
    return { ...moved, figures, parts: copy, approximate };
  };
}
