// Parallel cuts that leave given areas between them.
import type { LatLon, Patch } from '@/types/geometry';
import { sumOf } from '@/utils/sumOf';
import { edgesOf, type Edge } from '../geodesy/edges';
import { GRID_REACH, type Grid } from '../geodesy/grid';
import { cutAlong, groundOf, type Ground } from '../geodesy/overlay';
import { gridAlong, middleX } from './split';

/** A strip's area is this near to what was asked for. */
const TOLERANCE_M2 = 0.1;
const MOST_ROUNDS = 3;
/** In grid units: under a billionth of the field's width. */
const NARROWEST_SEARCH = 0.01;

/** By Green's theorem, an edge's share of the ground between two values of x. */
function areaBetween({ a, b }: Edge, low: number, high: number): number {
  const from = a.x < low ? low : a.x > high ? high : a.x;
  const to = b.x < low ? low : b.x > high ? high : b.x;
  return from === to ? 0 : (from - to) * (a.y + ((b.y - a.y) * ((from + to) / 2 - a.x)) / (b.x - a.x));
}

/**
 * For each of the ascending `areas`, the x that has so much ground to its left, by bisection. Each half is searched with
 * only the edges that reach into it, so all the cuts together cost a few passes over the edges.
 */
function cutPositions(edges: Edge[], low: number, high: number, areas: number[]): number[] {
  const middle = (low + high) / 2;
  if (areas.length === 0 || high - low < NARROWEST_SEARCH) return areas.map(() => middle);
  const [left, right]: [Edge[], Edge[]] = [[], []];
  let leftArea = 0;
  for (let k = 0; k < edges.length; k++) {
    const edge = edges[k]!;
    if (edge.a.x > middle || edge.b.x > middle) right.push(edge);
    if (edge.a.x >= middle && edge.b.x >= middle) continue;
    left.push(edge);
    leftArea += areaBetween(edge, low, middle);
  }
  const before = areas.filter((area) => area <= leftArea);
  const beyond = areas.slice(before.length).map((area) => area - leftArea);
  return cutPositions(left, low, middle, before).concat(cutPositions(right, middle, high, beyond));
}

function stripsAt(xs: number[], grid: Grid, reach: number): Ground[] {
  const lineAt = (x: number) => [-reach, reach].map((y) => grid.placeAt({ x, y }));
  const patches: Patch[][] = [[], ...xs.map(() => [])];
  for (const patch of cutAlong(grid, xs.map(lineAt))) {
    const middle = middleX(patch, grid);
    patches[xs.filter((x) => x < middle).length]!.push(patch);
  }
  return patches.map(groundOf);
}

/**
 * Strips parallel to the straight `line`, from its left to its right: one of each of `sizesM2`, and then the rest. A strip
 * may have several patches. Sizes that leave no rest give the one ground back.
 */
export function strips(ground: Ground, line: LatLon[], sizesM2: number[]): Ground[] {
  if (sizesM2.length === 0 || sizesM2[0]! <= 0 || sumOf(sizesM2, Number) > ground.areaM2 - TOLERANCE_M2)
    return [ground];
  const grid = gridAlong(ground.patches, line);
  const edges = grid.rings.flatMap(edgesOf);
  const reach = 1.1 * GRID_REACH;
  const unitsPerM2 = sumOf(edges, (edge) => areaBetween(edge, -reach, reach)) / ground.areaM2;
  let sum = 0;
  let areas = sizesM2.map((sizeM2) => (sum += sizeM2) * unitsPerM2);

  // The plane is not quite equal-area. In a large field that shows, and the cuts are moved by what they missed.
  for (let round = 1; ; round++) {
    const result = stripsAt(cutPositions(edges, -reach, reach, areas), grid, reach);
    const missedM2 = sizesM2.map((sizeM2, k) => sizeM2 - result[k]!.areaM2);
    if (round === MOST_ROUNDS || missedM2.every((m2) => Math.abs(m2) < TOLERANCE_M2)) return result;
    sum = 0;
    areas = areas.map((area, k) => area + (sum += missedM2[k]!) * unitsPerM2);
  }
}

export const equalStrips = (ground: Ground, line: LatLon[], count: number): Ground[] =>
  strips(ground, line, Array<number>(count - 1).fill(ground.areaM2 / count));

/** About how much ground lies to the left of a straight line, however short it is drawn. */
export function areaLeftOf({ patches }: Ground, line: LatLon[]): number {
  const grid = gridAlong(patches, line);
  const { x } = grid.vertexAt(line[0]!);
  return sumOf(grid.rings.flatMap(edgesOf), (edge) => areaBetween(edge, -Infinity, x)) * grid.unitM ** 2;
}
