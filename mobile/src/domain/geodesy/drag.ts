import type { LatLon } from '@/types/geometry';
import type { Figures, MeasurementKind, Point } from '@/types/measurement';
import type { Part, RingRef } from '@/types/shape';
import { sumOf } from '@/utils/sumOf';
import { distanceM } from './geodesic';
import { createLiveTrack, type LiveSnapshot } from './liveTrack';
import { mapRings, ringAt, ringsOf, withRing } from './parts';
import { createThinner } from './simplify';

const COPY_POINTS = 400;
/** This many points on each side of the finger are never thinned, since they are the ones in view. */
const NEAR_POINTS = 50;
/** Between neighbours this close, as a walk's are, a dragged point draws only a thin spike, not worth a trace. */
const SPIKE_BASE_M = 25;

const SUMS = ['pointCount', 'lengthM', 'bridgedM', 'closingM', 'perimeterM', 'areaM2', 'grossAreaM2'] as const;

interface Grip {
  ring: RingRef;
  index: number;
  /** The dragged point is a new one, which goes before `index`. */
  inserts: boolean;
}

function withChange(figures: Figures, from: Figures, to: Figures): Figures {
  const changed = { ...figures };
  for (const key of SUMS) {
    if (figures[key] !== null) changed[key] = Math.max(0, figures[key] + to[key]! - from[key]!);
  }
  return changed;
}

/**
 * The figures while one point is dragged, at a cost per move that does not grow with the shape. A thinned copy is
 * followed as a track that is unsettled from that point on, and its change is added to the exact figures from `before`.
 */
export function startDrag(
  kind: MeasurementKind,
  parts: Part[],
  { ring, index, inserts }: Grip,
  before: Figures,
): (point: Point) => LiveSnapshot {
  const rings = ringsOf(kind, parts);
  const thin = createThinner(rings, COPY_POINTS);
  const others = mapRings('area', withRing(parts, ring, []), thin);
  const points = ringAt(parts, ring);
  const next = inserts ? index : index + 1;
  const nearFrom = Math.max(0, index - NEAR_POINTS);
  const nearTo = next + NEAR_POINTS;
  const head = thin(points.slice(0, nearFrom)).concat(points.slice(nearFrom, index));
  const held = points.slice(index, next);
  const tail = points.slice(next, nearTo).concat(thin(points.slice(nearTo)));
  const copyWith = (middle: Point[]) => withRing(others, ring, head.concat(middle, tail));
  const isWhole = sumOf(ringsOf(kind, copyWith(held)), ({ length }) => length) === before.pointCount;
  const [left, right] = [head.at(-1), tail[0]];
  const isSpike = !isWhole && !!left && !!right && distanceM(left, right) < SPIKE_BASE_M;

  // A spike adds the same wherever its ring starts. So the ring is turned to end there, and a move sums only two points.
  const unsettled = isSpike ? [right] : tail;
  const track = createLiveTrack(kind, withRing(others, ring, tail.slice(unsettled.length).concat(head)), ring);
  if (isWhole) return (point) => track.snapshot([point, ...tail], true);

  const atStart = track.snapshot(held.concat(unsettled)).figures;
  return (point) => {
    const { figures, ground, crossings } = track.snapshot([point, ...unsettled], !isSpike);
    const { selfCrossing } = figures;
    const follow = (border: LatLon[]) => border.map((place) => (place === held[0] ? point : place));
    return {
      figures: withChange({ ...before, selfCrossing }, atStart, figures),
      ground: ground.map(({ outer, holes }) => ({ outer: follow(outer), holes: holes.map(follow) })),
      crossings,
      parts: copyWith([point]),
      approximate: kind === 'area' && (isSpike || selfCrossing || rings.length > 1),
    };
  };
}
