import { booleanOpWithPolyTree, ClipType, FillRule, PolyTree64, type PolyPath64 } from 'clipper2-ts';
import type { LatLon, Patch } from '@/types/geometry';
import { findCrossings } from './crossings';
import { distanceM, pointAlong } from './geodesic';
import { planeAt, type XY } from './plane';
import { ringOf } from './ring';

/** Whole numbers up to this size multiply without rounding, so no test of sides is ever in doubt. */
const GRID_REACH = 2 ** 24;
/** The grid is turned, because clipping is slowest along its x axis and so many boundaries run east to west. */
const [COS, SIN] = [0.8, 0.6];
/** A geodesic up to this long is as good as straight in the plane. */
const STRAIGHT_DEG = 0.25;
const STRAIGHT_M = 50_000;
/** A walk's noise draws loops and slivers up to about this many times its accuracy wide. */
const BLUR_PER_ACCURACY = 2;

/** What an outline that crosses itself encloses. */
export interface Enclosure {
  areaM2: number;
  /** The part of the area that lies in pieces no wider than the noise. */
  sliverM2: number;
  ground: Patch[];
  crossingCount: number;
  /** The crossings worth showing. */
  marks: LatLon[];
}

function withLongEdgesSplit(places: LatLon[]): LatLon[] {
  const split: LatLon[] = [];
  places.forEach((a, i) => {
    const b = places[i + 1] ?? places[0]!;
    split.push(a);
    if (Math.abs(b.lat - a.lat) + Math.abs(b.lon - a.lon) < STRAIGHT_DEG) return;
    const lengthM = distanceM(a, b);
    const pieces = Math.min(Math.ceil(lengthM / STRAIGHT_M), 32);
    for (let k = 1; k < pieces; k++) split.push(pointAlong(a, b, (lengthM * k) / pieces));
  });
  return split;
}

/** The outline in whole units of a fine grid, with no point repeating the one before it. */
function onGrid(places: LatLon[]) {
  const plane = planeAt(places[0]!);
  const metres = withLongEdgesSplit(places).map(plane.project);
  const unitM = metres.reduce((reach, { x, y }) => Math.max(reach, Math.abs(x), Math.abs(y)), 1) / GRID_REACH;
  const ring = metres
    .map(({ x, y }) => ({ x: Math.round((COS * x - SIN * y) / unitM), y: Math.round((SIN * x + COS * y) / unitM) }))
    .filter(({ x, y }, i, all) => {
      const next = all[i + 1] ?? all[0]!;
      return x !== next.x || y !== next.y;
    });
  return {
    ring,
    unitM,
    placeOf: ({ x, y }: XY) => plane.unproject({ x: (COS * x + SIN * y) * unitM, y: (COS * y - SIN * x) * unitM }),
  };
}

const childrenOf = (node: PolyPath64): PolyPath64[] => Array.from({ length: node.count }, (_, i) => node.child(i));

/** Every outer ring, islands inside holes included. */
const outersOf = (parent: PolyPath64): PolyPath64[] =>
  childrenOf(parent).flatMap((outer) => [outer, ...childrenOf(outer).flatMap(outersOf)]);

function sizeOf({ outer, holes }: Patch): { areaM2: number; widthM: number } {
  const rings = [outer, ...holes].map(ringOf);
  // Holes run against their outer ring, so the signed sum takes them out.
  const areaM2 = Math.abs(rings.reduce((sum, ring) => sum + ring.signedAreaM2, 0));
  return { areaM2, widthM: (2 * areaM2) / rings.reduce((sum, ring) => sum + ring.lengthM + ring.closingM, 0) };
}

/**
 * The ground that an outline winds around at least once, or `null` when the outline never meets itself.
 * `accuracyM` is 0 for points placed by hand.
 */
export function enclose(places: LatLon[], accuracyM: number): Enclosure | null {
  if (places.length < 4) return null;
  const blurM = BLUR_PER_ACCURACY * accuracyM;
  const { ring, unitM, placeOf } = onGrid(places);
  if (ring.length < 4) return null;
  const { count, marks } = findCrossings(ring, blurM / unitM);
  if (count === 0) return null;

  const tree = new PolyTree64();
  booleanOpWithPolyTree(ClipType.Union, [ring], null, tree, FillRule.NonZero);
  const placesOf = (node: PolyPath64) => node.polygon!.map(placeOf);
  const ground = outersOf(tree).map((outer) => ({ outer: placesOf(outer), holes: childrenOf(outer).map(placesOf) }));
  const sizes = ground.map(sizeOf);
  return {
    areaM2: sizes.reduce((sum, { areaM2 }) => sum + areaM2, 0),
    sliverM2: sizes.reduce((sum, { areaM2, widthM }) => (widthM < blurM ? sum + areaM2 : sum), 0),
    ground,
    crossingCount: count,
    marks: marks.map(placeOf),
  };
}
