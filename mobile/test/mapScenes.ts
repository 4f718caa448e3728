// Shapes given in a view's pixels, for the tests of what lies on the map.
import { onePart } from '@/domain/geodesy/parts';
import { toPlace } from '@/domain/map/viewport';
import { summaryOf } from '@/domain/shapeSummary';

export const VIEW = { lat: 47, lon: 8, zoom: 16, width: 400, height: 600 };

export const box = (left, top, right, bottom) => [
  [left, top],
  [right, top],
  [right, bottom],
  [left, bottom],
];

export const pointsAt = (pixels, view = VIEW) =>
  pixels.map(([x, y]) => ({ ...toPlace(view, { x, y }), elevM: null, accuracyM: null, t: null, afterGap: false }));

/** A ring through `corners`, with `steps` points to each side. */
export const dense = (corners, steps) =>
  corners.flatMap(([x, y], side) => {
    const [toX, toY] = corners[(side + 1) % corners.length];
    return Array.from({ length: steps }, (_, step) => [x + ((toX - x) * step) / steps, y + ((toY - y) * step) / steps]);
  });

/** A measurement as the map reads it, with its true `parts` beside it. */
export function savedAt(name, kind, [outline, ...cutouts]: number[][][], view = VIEW) {
  const parts = onePart(
    pointsAt(outline, view),
    cutouts.map((ring) => pointsAt(ring, view)),
  );
  const { figures, ...summary } = summaryOf({ id: name, kind, method: 'manual', parts });
  return { ...summary, shapeId: name, name, folderId: null, areaM2: figures.areaM2, lengthM: figures.lengthM, parts };
}
