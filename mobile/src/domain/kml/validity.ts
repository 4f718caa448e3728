import { lonNear, RADIANS } from '@field-mapping/contract/mercator';
import { boundsOf } from '@/domain/geodesy/bounds';
import { POSITIVE } from '@/domain/geodesy/crossings';
import { edgesMayMeet } from '@/domain/geodesy/edges';
import { canEnclose, onGrid, type Vertex } from '@/domain/geodesy/grid';
import { HAIR } from '@/domain/geodesy/overlay';
import { offset } from '@/domain/geodesy/perturbation';
import { bordersOf } from '@/domain/geodesy/ring';
import type { Plane } from '@/domain/geodesy/stereographic';
import { trace } from '@/domain/geodesy/tracer';
import type { LatLon, Patch } from '@/types/geometry';

const DEGREE_M = 111_000;
/** Keeps a small plot's grid far coarser than the decimals that are written. */
const LEAST_REACH_M = 1000;

function equirectangularAt(origin: LatLon): Plane {
  const eastM = DEGREE_M * Math.cos(origin.lat * RADIANS);
  return {
    project: ({ lat, lon }) => ({ x: eastM * lonNear(lon - origin.lon), y: DEGREE_M * (lat - origin.lat) }),
    unproject: ({ x, y }) => ({ lat: origin.lat + y / DEGREE_M, lon: origin.lon + x / eastM }),
  };
}

function circlesPole(ring: LatLon[]): boolean {
  const { east, west } = boundsOf(ring);
  return east - west >= 180;
}

/**
 * A GIS joins points by straight lines in longitude and latitude, and calls a polygon invalid if its rings meet there,
 * which rings that touch or all but touch on the globe can. Such ground is shrunk by a hair and traced on that map.
 */
export function validOnFlatMap(ground: Patch[]): Patch[] {
  const borders = ground.flatMap(bordersOf);
  if (!borders[0] || borders.some(circlesPole)) return ground;
  const grid = onGrid(borders, equirectangularAt(borders[0][0]!), LEAST_REACH_M);
  const rings = grid.rings.filter(canEnclose);
  const pointsMerged = rings.flat().length < borders.flat().length;
  if (!pointsMerged && !edgesMayMeet(rings)) return ground;

  const { polygons } = trace((size) => rings.map((ring) => offset(ring, -HAIR * size)), POSITIVE);
  const placesOf = (loop: Vertex[]) => loop.map((vertex) => ({ ...vertex.place, ...grid.placeAt(vertex) }));
  return polygons.map(({ outer, holes }) => ({ outer: placesOf(outer), holes: holes.map(placesOf) }));
}
