import { lonNear, worldX, worldY } from '@field-mapping/contract/mercator';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { feature, mesh } from 'topojson-client';
import type { Box } from '../grid';

/** World coordinates, flat: x, y, x, y… */
export type Path = number[];

export interface Outlines {
  /** Closed rings, to be filled by the even-odd rule. */
  coasts: Path[];
  borders: Path[];
}

type Topology = Parameters<typeof mesh>[0];
type Collection = Extract<Parameters<typeof mesh>[1], { type: 'GeometryCollection' }>;

/** The atlas is spherical. On the flat map, a line over the antimeridian carries on past the edge. */
function flatten(positions: number[][]): Path {
  const path: Path = [];
  let lon = 0;
  for (const position of positions) {
    lon = lonNear(position[0]!, lon);
    path.push(worldX(lon), worldY(position[1]!));
  }
  return path;
}

/** Antarctica's coast goes once round the world, and is closed along the map's lower edge. */
function closeRoundPole(ring: Path): Path {
  const [startX, endX] = [ring[0]!, ring.at(-2)!];
  return Math.abs(endX - startX) > 0.5 ? ring.concat(endX, 2, startX, 2) : ring;
}

export function extentOf(path: Path): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let index = 0; index < path.length; index += 2) {
    left = Math.min(left, path[index]!);
    right = Math.max(right, path[index]!);
    top = Math.min(top, path[index + 1]!);
    bottom = Math.max(bottom, path[index + 1]!);
  }
  return { left, top, right, bottom };
}

/** What passes one edge of the map comes in at the other. */
function withWrappedCopies(path: Path): Path[] {
  const shifted = (by: number) => path.map((value, index) => (index % 2 ? value : value + by));
  const { left, right } = extentOf(path);
  return [path, ...(right > 1 ? [shifted(-1)] : []), ...(left < 0 ? [shifted(1)] : [])];
}

/** Natural Earth's coasts and borders at 1:10 million. */
export function readAtlas(): Outlines {
  const file = createRequire(import.meta.url).resolve('world-atlas/countries-10m.json');
  const topology = JSON.parse(readFileSync(file, 'utf8')) as Topology;
  const { land, countries } = topology.objects as Record<'land' | 'countries', Collection>;
  const rings = feature(topology, land).features.flatMap(({ geometry }) =>
    geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : [],
  );
  const lines = mesh(topology, countries, (one, other) => one !== other).coordinates;
  return {
    coasts: rings.map(flatten).map(closeRoundPole).flatMap(withWrappedCopies),
    borders: lines.map(flatten).flatMap(withWrappedCopies),
  };
}
