import { worldX, worldY } from '@field-mapping/contract/mercator';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { meshArcs } from 'topojson-client';
import type { Box } from '../grid';

/** World coordinates, flat: x, y, x, y… */
export type Path = number[];

export interface Outlines {
  /** Closed rings, to be filled by the even-odd rule. */
  coasts: Path[];
  borders: Path[];
}

type Topology = Parameters<typeof meshArcs>[0];
type Collection = Extract<Parameters<typeof meshArcs>[1], { type: 'GeometryCollection' }>;

/**
 * Joins arcs, which hold steps on a grid, into one path. The library's own decoding makes an array of each of the half
 * a million points, which is slow. On the flat map, a line over the antimeridian carries on past the edge.
 */
function joinArcs({ arcs, transform }: Topology, indices: number[]): Path {
  const { scale, translate } = transform!;
  const path: Path = [];
  let lastX = 0.5;
  for (const index of indices) {
    const steps = arcs[index < 0 ? ~index : index]!;
    const points = new Float64Array(2 * steps.length);
    for (let step = 0, column = 0, row = 0; step < steps.length; step++) {
      const at = 2 * (index < 0 ? steps.length - 1 - step : step);
      points[at] = worldX((column += steps[step]![0]!) * scale[0] + translate[0]);
      points[at + 1] = worldY((row += steps[step]![1]!) * scale[1] + translate[1]);
    }
    for (let at = 0; at < points.length; at += 2) {
      lastX = points[at]! + Math.round(lastX - points[at]!);
      path.push(lastX, points[at + 1]!);
    }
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
  const rings = land.geometries.flatMap((geometry) => (geometry.type === 'MultiPolygon' ? geometry.arcs.flat() : []));
  const lines = meshArcs(topology, countries, (one, other) => one !== other).arcs;
  const pathOf = (indices: number[]) => joinArcs(topology, indices);
  return {
    coasts: rings.map(pathOf).map(closeRoundPole).flatMap(withWrappedCopies),
    borders: lines.map(pathOf).flatMap(withWrappedCopies),
  };
}
