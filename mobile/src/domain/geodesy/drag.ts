import type { LatLon } from '@/types/geometry';
import type { Figures, MeasurementKind, Point } from '@/types/measurement';
import type { Part, RingRef } from '@/types/shape';
import type { LiveSnapshot } from '../recording/liveTrack';
import { distanceM } from './geodesic';
import { measure } from './measure';
import { mapRings, ringAt, ringsOf, withRing } from './parts';
import { ringOf } from './ring';
import { createThinner } from './simplify';
import { tallyOf } from './tally';

const COPY_POINTS = 400;
/** This many points on each side of the finger are never thinned, since they are the ones in view. */
const NEAR_POINTS = 50;
/** Between neighbours this close, as a walk's are, a dragged point draws only a thin spike. */
const SPIKE_BASE_M = 25;

const SUMS = ['pointCount', 'lengthM', 'bridgedM', 'closingM', 'perimeterM', 'areaM2', 'grossAreaM2'] as const;
type Sums = Pick<Figures, (typeof SUMS)[number]>;

interface Grip {
  ring: RingRef;
  index: number;
  /** The dragged point is a new one, which goes before `index`. */
  inserts: boolean;
}

function withChange(figures: Figures, from: Sums, to: Sums): Figures {
  const changed = { ...figures };
  for (const key of SUMS) {
    if (figures[key] !== null) changed[key] = Math.max(0, figures[key] + to[key]! - from[key]!);
  }
  return changed;
}

/** What a spike adds to a shape if it crosses nothing. `direction` is 1 in an anticlockwise ring, and else -1. */
function spikeSums(spike: Point[], direction: number, { ring }: RingRef): Sums {
  const { signedAreaM2, ...sums } = tallyOf('distance', spike).sums();
  const gainM2 = direction * signedAreaM2;
  return ring === 0
    ? { ...sums, closingM: 0, perimeterM: sums.lengthM, areaM2: gainM2, grossAreaM2: gainM2 }
    : { ...sums, lengthM: 0, bridgedM: 0, closingM: 0, perimeterM: 0, areaM2: -gainM2, grossAreaM2: 0 };
}

/**
 * The figures while one point is dragged, at a cost per move that does not grow with the shape. The change in a thinned
 * copy, or in a thin spike alone, is added to the exact figures from before the drag. That is exact unless lines cross.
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
  const atStart = measure(kind, copyWith(held));
  const isWhole = atStart.figures.pointCount === before.pointCount;

  const [left, right] = [head.at(-1), tail[0]];
  if (!isWhole && left && right && distanceM(left, right) < SPIKE_BASE_M) {
    const direction = Math.sign(ringOf(head.concat(held, tail)).signedAreaM2);
    const from = spikeSums([left, ...held, right], direction, ring);
    return (point) => {
      const follow = (border: LatLon[]) => border.map((place) => (place === held[0] ? point : place));
      return {
        figures: withChange(before, from, spikeSums([left, point, right], direction, ring)),
        ground: atStart.ground.map(({ outer, holes }) => ({ outer: follow(outer), holes: holes.map(follow) })),
        crossings: atStart.crossings,
        parts: copyWith([point]),
        approximate: kind === 'area',
      };
    };
  }

  return (point) => {
    const copy = copyWith([point]);
    const moved = measure(kind, copy);
    if (isWhole) return { ...moved, parts: copy, approximate: false };

    const { selfCrossing } = moved.figures;
    const figures = withChange({ ...before, selfCrossing }, atStart.figures, moved.figures);
    return { ...moved, figures, parts: copy, approximate: kind === 'area' && (selfCrossing || rings.length > 1) };
  };
}
