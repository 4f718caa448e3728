import type { LatLon } from '@/types/geometry';
import type { Point } from '@/types/measurement';

/** One edit: `count` points from `index` on give way to `points`. */
export interface Splice {
  index: number;
  count: number;
  points: Point[];
}

/** A shape placed by hand, with the edits that take it back step by step, latest last. */
export interface Sketch {
  points: Point[];
  undoSteps: Splice[];
}

export const EMPTY_SKETCH: Sketch = { points: [], undoSteps: [] };

export const vertexAt = ({ lat, lon }: LatLon): Point => ({
  lat,
  lon,
  elevM: null,
  accuracyM: null,
  t: null,
  afterGap: false,
});

export type Edit =
  | { type: 'add'; place: LatLon }
  | { type: 'insert' | 'move'; index: number; place: LatLon }
  | { type: 'remove'; index: number }
  | { type: 'clear' }
  | { type: 'undo' };

function spliceFor({ points }: Sketch, edit: Exclude<Edit, { type: 'undo' }>): Splice {
  switch (edit.type) {
    case 'add':
      return { index: points.length, count: 0, points: [vertexAt(edit.place)] };
    case 'insert':
    case 'move':
      return { index: edit.index, count: edit.type === 'move' ? 1 : 0, points: [vertexAt(edit.place)] };
    case 'remove':
      return { index: edit.index, count: 1, points: [] };
    case 'clear':
      return { index: 0, count: points.length, points: [] };
  }
}

const spliced = (points: Point[], splice: Splice): Point[] =>
  points.slice(0, splice.index).concat(splice.points, points.slice(splice.index + splice.count));

export function edited(sketch: Sketch, edit: Edit): Sketch {
  const { points, undoSteps } = sketch;
  if (edit.type === 'undo') {
    const step = undoSteps.at(-1);
    return step ? { points: spliced(points, step), undoSteps: undoSteps.slice(0, -1) } : sketch;
  }
  const splice = spliceFor(sketch, edit);
  const removed = points.slice(splice.index, splice.index + splice.count);
  if (removed.length === 0 && splice.points.length === 0) return sketch;
  const inverse = { index: splice.index, count: splice.points.length, points: removed };
  return { points: spliced(points, splice), undoSteps: [...undoSteps, inverse] };
}

/** Gives vertices the heights found for them. That is no edit, so Undo passes over it. */
export function withElevations(sketch: Sketch, found: Map<Point, number>): Sketch {
  const points = sketch.points.map((point) => {
    const elevM = found.get(point);
    return elevM === undefined ? point : { ...point, elevM };
  });
  return { ...sketch, points };
}
