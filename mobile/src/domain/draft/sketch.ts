// A shape in progress is built by applying a list of steps. That list is what is stored, and is also the undo history.
import type { LatLon } from '@/types/geometry';
import type { Point } from '@/types/measurement';
import type { Part, RingRef } from '@/types/shape';
import { sumOf } from '@/utils/sumOf';
import { eachRing, findRing, onePart, ringAt, ringsOf, sameRing, withRing } from '../geodesy/parts';

/** In one ring, `count` points from `index` on give way to `points`. */
export interface Splice {
  ring: RingRef;
  index: number;
  count: number;
  points: Point[];
}

/**
 * `copy` brings in the saved shape that is being edited, and cannot be undone. `trimmedWalk` is a walk that Undo has
 * shortened. `corner` is one position added by a tap. `ring` only opens or closes a cut-out. `follow` takes a
 * neighbour's corners into an edge. `closing` does so for the open ring's closing edge, until the next point is added.
 */
export const STEP_SOURCES = [
  'copy',
  'walk',
  'trimmedWalk',
  'corner',
  'hand',
  'follow',
  'closing',
  'ring',
  'clear',
] as const;

export interface Step {
  source: (typeof STEP_SOURCES)[number];
  /** The splices of one ring do not overlap, and are ordered from its end towards its start. */
  splices: Splice[];
  /** The ring that takes new points after this step. */
  open: RingRef;
}

export interface Sketch {
  /** A removed ring stays as an empty one, so that the others keep their numbers. */
  parts: Part[];
  open: RingRef;
  steps: (Step & { inverse: Splice[] })[];
}

const RECENT_STEPS = 6;

export const FIRST_OUTLINE: RingRef = { part: 0, ring: 0 };

export const EMPTY_SKETCH: Sketch = { parts: onePart([]), open: FIRST_OUTLINE, steps: [] };

export const vertexAt = ({ lat, lon }: LatLon): Point => ({
  lat,
  lon,
  elevM: null,
  accuracyM: null,
  t: null,
  afterGap: false,
});

export const openRing = ({ parts, open }: Sketch): Point[] => ringAt(parts, open);

export const isCutting = ({ open }: Sketch): boolean => open.ring > 0;

export const pointCountOf = ({ parts }: Sketch): number => sumOf(ringsOf('area', parts), ({ length }) => length);

export const canUndo = ({ steps }: Sketch): boolean => (steps.at(-1)?.source ?? 'copy') !== 'copy';

export const ringRefsOf = (parts: Part[]): RingRef[] => eachRing(parts).map(({ part, ring }) => ({ part, ring }));

/** How many points of the open ring the next one comes after: all but those that only bend its closing edge. */
export function drawnCount(sketch: Sketch): number {
  const points = openRing(sketch);
  const closing = sketch.steps.findLast(({ source, open }) => source === 'closing' && sameRing(open, sketch.open));
  const bends = closing?.splices[0]!.points ?? [];
  const count = points.length - bends.length;
  return bends.every((bend, index) => bend === points[count + index]) ? count : points.length;
}

/** The open outline's last point, if a cut-out has been walked since the outline was. */
export function leftForCutout(sketch: Sketch): Point | undefined {
  const walked = sketch.steps.findLast(({ source }) => source === 'walk' || source === 'trimmedWalk');
  return walked && walked.open.ring > 0 && !isCutting(sketch) ? openRing(sketch).at(-1) : undefined;
}

/** The points that the last few steps placed one at a time and that are still there, latest first. */
export const latelyPlaced = ({ parts, steps }: Sketch): Point[] =>
  steps
    .slice(-RECENT_STEPS)
    .reverse()
    .flatMap(({ source, splices }) => (source === 'hand' || source === 'corner' ? splices : []))
    .flatMap(({ ring, points }) => (points.length === 1 && ringAt(parts, ring).includes(points[0]!) ? points : []));

/** Replaces each ring that differs. */
export const splicesBetween = (before: Part[], after: Part[]): Splice[] =>
  [...ringRefsOf(after), ...ringRefsOf(before).filter((ring) => !findRing(after, ring))]
    .map((ring) => ({ ring, index: 0, count: ringAt(before, ring).length, points: ringAt(after, ring) }))
    .filter(({ ring, points }) => points !== ringAt(before, ring));

const inverseOf = (parts: Part[], { ring, index, count, points }: Splice): Splice => ({
  ring,
  index,
  count: points.length,
  points: ringAt(parts, ring).slice(index, index + count),
});

export function spliced(parts: Part[], { ring, index, count, points }: Splice): Part[] {
  const before = ringAt(parts, ring);
  const head = index === before.length ? before : before.slice(0, index);
  return withRing(parts, ring, head.concat(points, before.slice(index + count)));
}

export const withStep = ({ parts, steps }: Sketch, step: Step): Sketch => ({
  parts: step.splices.reduce(spliced, parts),
  open: step.open,
  steps: steps.concat({ ...step, inverse: step.splices.map((splice) => inverseOf(parts, splice)) }),
});

/** The sketch with its closing edge straight again, for when that edge is about to go. */
export function withoutClosingBends(sketch: Sketch): Sketch {
  const { open } = sketch;
  const index = drawnCount(sketch);
  const count = openRing(sketch).length - index;
  return count > 0
    ? withStep(sketch, { source: 'follow', open, splices: [{ ring: open, index, count, points: [] }] })
    : sketch;
}

/** Adds points to the end of the open ring. */
export function withPoints(sketch: Sketch, source: Step['source'], points: Point[]): Sketch {
  if (points.length === 0) return sketch;
  const { open } = sketch;
  return withStep(sketch, {
    source,
    open,
    splices: [{ ring: open, index: openRing(sketch).length, count: 0, points }],
  });
}

/** The same as `withStep` for each, but a ring is added to in place: a day's walk has thousands of steps. */
export function replaySteps(stored: Step[]): Sketch {
  let { parts } = EMPTY_SKETCH;
  const steps = stored.map((step) => {
    const inverse = step.splices.map((splice) => inverseOf(parts, splice));
    for (const splice of step.splices) {
      const ring = ringAt(parts, splice.ring);
      if (ring.length > 0 && splice.index === ring.length) splice.points.forEach((point) => ring.push(point));
      else parts = spliced(parts, splice);
    }
    return { ...step, inverse };
  });
  return { parts, open: steps.at(-1)?.open ?? FIRST_OUTLINE, steps };
}

export function sketchOf(parts: Part[]): Sketch {
  return withStep(EMPTY_SKETCH, { source: 'copy', splices: splicesBetween([], parts), open: FIRST_OUTLINE });
}

function withoutLastStep({ parts, steps }: Sketch): Sketch {
  const open = steps.at(-2)?.open ?? FIRST_OUTLINE;
  return { parts: steps.at(-1)!.inverse.reduceRight(spliced, parts), open, steps: steps.slice(0, -1) };
}

/** Takes `count` points off the last step, or gives `null` if that step was not walked. */
function trimmedWalk(sketch: Sketch, count: number): Sketch | null {
  const last = sketch.steps.at(-1);
  if (last?.source !== 'walk' && last?.source !== 'trimmedWalk') return null;
  const { points } = last.splices[0]!;
  return withPoints(withoutLastStep(sketch), 'trimmedWalk', points.slice(0, points.length - count));
}

/** Takes back the last step, or one point of a walk. */
export function undone(sketch: Sketch): Sketch {
  if (!canUndo(sketch)) return sketch;
  const shorter = trimmedWalk(sketch, 1);
  if (!shorter) return withoutLastStep(sketch);
  // If that removed the whole step, the step before it is marked as a trimmed walk instead.
  return trimmedWalk(shorter, 0) ?? shorter;
}
