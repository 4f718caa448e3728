import { areaOf, boxOf, centreOf, crossingsOfRow, type Pair } from '@/domain/plane';
import type { Point } from '@/types/measurement';
import type { Part } from '@/types/shape';
import { sumOf } from '@/utils/sumOf';

function describe(points: Point[]) {
  const pairs = points.map(({ lon, lat }): Pair => [lon, lat]);
  const box = boxOf(pairs);
  const lat = centreOf(box)[1];
  const flat = pairs.map(([x, y]) => ({ x, y }));
  const [west = NaN, east = NaN] = crossingsOfRow([flat], lat).map(({ x }) => x);
  // The shoelace formula.
  const turns = pairs.map(([x, y], index) => (x - pairs.at(index - 1)![0]) * (y + pairs.at(index - 1)![1] - 2 * lat));
  const clockwise = sumOf(turns, (turn) => turn) > 0;
  // A vertex would not do as the point inside, since a hole may touch its outline.
  return { points, flat, box, clockwise, inside: { lon: (west + east) / 2, lat }, part: null as Part | null };
}

type Ring = ReturnType<typeof describe>;

/** By ray casting. */
function holds({ flat, box }: Ring, { lon, lat }: Ring['inside']): boolean {
  const inBox = lon > box.minX && lon < box.maxX && lat > box.minY && lat < box.maxY;
  return inBox && crossingsOfRow([flat], lat).filter(({ x }) => x < lon).length % 2 === 1;
}

/**
 * A shapefile lists a polygon's rings in any order. A ring is a cut-out if the smallest ring round it is an outline
 * that runs the other way. The format wants outlines clockwise, but not every program writes them so.
 */
export function partsOfRings(outlinesAndHoles: Point[][]): Part[] {
  if (outlinesAndHoles.length === 1) return [{ outline: outlinesAndHoles[0]!, cutouts: [] }];
  const rings = outlinesAndHoles.map(describe);
  const larger: Ring[] = [];
  for (const ring of [...rings].sort((a, b) => areaOf(b.box) - areaOf(a.box))) {
    const around = larger.findLast((other) => holds(other, ring.inside));
    if (around?.part && around.clockwise !== ring.clockwise) around.part.cutouts.push(ring.points);
    else ring.part = { outline: ring.points, cutouts: [] };
    larger.push(ring);
  }
  return rings.flatMap(({ part }) => part ?? []);
}
