// Geometry on a flat surface: a map projection, a page or a screen.

export interface XY {
  x: number;
  y: number;
}

/** The cross product, which is twice the signed area of the triangle: positive when `c` lies left of the way from `a` to `b`. */
export const cross = (a: XY, b: XY, c: XY): number => (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);

export function distance(a: XY, b: XY): number {
  const x = b.x - a.x;
  const y = b.y - a.y;
  return Math.sqrt(x * x + y * y);
}

/** Linear interpolation from `a`, at 0, to `b`, at 1. */
export const lerp = (a: XY, b: XY, share: number): XY => ({
  x: a.x + (b.x - a.x) * share,
  y: a.y + (b.y - a.y) * share,
});

/** How far `p` lies from the nearest point of the edge from `a` to `b`. */
export function distanceToSegment(p: XY, a: XY, b: XY): number {
  const x = b.x - a.x;
  const y = b.y - a.y;
  const along = (p.x - a.x) * x + (p.y - a.y) * y;
  const squared = x * x + y * y;
  if (along <= 0) return distance(p, a);
  return along >= squared ? distance(p, b) : Math.abs(cross(a, b, p)) / Math.sqrt(squared);
}

/** One step of a scanline fill: where rings cross the row `y`, from the left, and what each adds to the winding number. */
export function crossingsOfRow(rings: XY[][], y: number): { x: number; turn: number }[] {
  const crossings = [];
  for (const ring of rings) {
    let from = ring.at(-1)!;
    for (const to of ring) {
      if (from.y <= y !== to.y <= y)
        crossings.push({ x: lerp(from, to, (y - from.y) / (to.y - from.y)).x, turn: Math.sign(to.y - from.y) });
      from = to;
    }
  }
  return crossings.sort((a, b) => a.x - b.x);
}

/** A point as PDF files and proj4 write it. */
export type Pair = [x: number, y: number];

export interface Box {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** As in PDF and canvas: x' = a x + c y + e, y' = b x + d y + f. */
export type Affine = [a: number, b: number, c: number, d: number, e: number, f: number];

export const applyAffine = ([a, b, c, d, e, f]: Affine, [x, y]: Pair): Pair => [a * x + c * y + e, b * x + d * y + f];

export function invertAffine([a, b, c, d, e, f]: Affine): Affine {
  const det = a * d - b * c;
  return [d / det, -b / det, -c / det, a / det, (c * f - d * e) / det, (b * e - a * f) / det];
}

export const gap = (p: Pair, q: Pair): number => Math.hypot(p[0] - q[0], p[1] - q[1]);

export const isFinitePoint = ([x, y]: Pair): boolean => Number.isFinite(x) && Number.isFinite(y);

export const pairsOf = (values: number[]): Pair[] =>
  Array.from({ length: Math.floor(values.length / 2) }, (_, i) => [values[2 * i]!, values[2 * i + 1]!]);

export function boxOf(points: Pair[]): Box {
  const box = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const [x, y] of points) {
    box.minX = Math.min(box.minX, x);
    box.minY = Math.min(box.minY, y);
    box.maxX = Math.max(box.maxX, x);
    box.maxY = Math.max(box.maxY, y);
  }
  return box;
}

/** Where two boxes overlap; `null` if they do not. */
export function overlap(p: Box, q: Box): Box | null {
  const [minX, minY] = [Math.max(p.minX, q.minX), Math.max(p.minY, q.minY)];
  const [maxX, maxY] = [Math.min(p.maxX, q.maxX), Math.min(p.maxY, q.maxY)];
  return minX < maxX && minY < maxY ? { minX, minY, maxX, maxY } : null;
}

/** Out to whole numbers, and by `margin` more. */
export const grown = ({ minX, minY, maxX, maxY }: Box, margin: number): Box => ({
  minX: Math.floor(minX) - margin,
  minY: Math.floor(minY) - margin,
  maxX: Math.ceil(maxX) + margin,
  maxY: Math.ceil(maxY) + margin,
});

export const boxSize = (box: Box): Pair => [box.maxX - box.minX, box.maxY - box.minY];

export const areaOf = (box: Box): number => (box.maxX - box.minX) * (box.maxY - box.minY);

export const centreOf = (box: Box): Pair => [(box.minX + box.maxX) / 2, (box.minY + box.maxY) / 2];

/** With y upwards, as on a page: top left, top right, bottom right, bottom left. */
export const cornersOf = ({ minX, minY, maxX, maxY }: Box): Pair[] => [
  [minX, maxY],
  [maxX, maxY],
  [maxX, minY],
  [minX, minY],
];

/** The ring's corners and points between them, `steps` to an edge. */
export const alongRing = (ring: Pair[], steps: number): Pair[] =>
  ring.flatMap(([x, y], i) => {
    const [nextX, nextY] = ring[(i + 1) % ring.length]!;
    return Array.from({ length: steps }, (_, k): Pair => [
      x + ((nextX - x) * k) / steps,
      y + ((nextY - y) * k) / steps,
    ]);
  });
