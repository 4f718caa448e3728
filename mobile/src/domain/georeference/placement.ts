import { lonNear } from '@field-mapping/contract/mercator';
import { boundsOf } from '@/domain/geodesy/bounds';
import type { Bounds, LatLon } from '@/types/geometry';
import { shiftToWgs84 } from './datum';
import type { Frame } from './frame';
import {
  alongRing,
  boxOf,
  centreOf,
  cornersOf,
  gap,
  isFinitePoint,
  overlap,
  boxSize,
  type Box,
  type Pair,
} from '@/domain/plane';
import { PdfRefusal } from './refusals';

/** Ties a page's default user space to WGS84, through the map's own projection and datum. */
export interface Placement {
  /** The map frame, which can reach past what the page shows. */
  outline: Pair[];
  /** Around the part of the frame that the page shows. */
  box: Box;
  bounds: Bounds;
  toWgs84(page: Pair): LatLon;
  toPage(place: LatLon): Pair;
}

/** How far a point may land from itself after the trip to WGS84 and back, as a share of the frame's diagonal. */
const ROUND_TRIP_SHARE = 1e-4;
const EDGE_POINTS = 128;

/** Points along the shown frame, a hair inside it, since a map of the world has the antimeridian on both sides. */
function edgeOf(outline: Pair[], box: Box): Pair[] {
  const [middleX, middleY] = centreOf(box);
  const inside = (value: number, least: number, most: number, middle: number) =>
    middle + (Math.min(most, Math.max(least, value)) - middle) * (1 - 1e-9);
  return alongRing(outline, Math.ceil(EDGE_POINTS / outline.length)).map(([x, y]) => [
    inside(x, box.minX, box.maxX, middleX),
    inside(y, box.minY, box.maxY, middleY),
  ]);
}

/** Only a ring around a pole comes back a whole turn from where it began. */
function circlesPole(ring: LatLon[]): boolean {
  const startLon = ring.at(-1)!.lon;
  return Math.abs(ring.reduce((lon, place) => lonNear(place.lon, lon), startLon) - startLon) > 180;
}

/** Refuses a frame that reaches where its projection, or the map, does not. */
function boundsOnEarth({ outline, box, toWgs84, toPage }: Omit<Placement, 'bounds'>): Bounds {
  const edge = edgeOf(outline, box);
  const places = edge.map(toWgs84);
  const slack = ROUND_TRIP_SHARE * Math.hypot(...boxSize(box));
  const returns = edge.every((point, i) => gap(toPage(places[i]!), point) <= slack);
  const hasCorners = cornersOf(box).every((corner) => Number.isFinite(toWgs84(corner).lat));
  if (!returns || !hasCorners || circlesPole(places)) throw new PdfRefusal('off_the_map');
  return boundsOf(places);
}

export function placeFrame({ outline, georeference }: Frame, pageBox: Box): Placement {
  const { system, fit } = georeference();
  const box = overlap(boxOf(outline), pageBox);
  if (!box) throw new PdfRefusal('bad_coordinates');
  const centre = system.unproject(fit.toGrid(centreOf(box)));
  if (!isFinitePoint(centre) || Math.abs(centre[0]) > 360 || Math.abs(centre[1]) > 90)
    throw new PdfRefusal('bad_coordinates');
  const shift = shiftToWgs84(system.datum, centre);

  /** proj4 throws on what is no place, which here is only a point outside the projection. */
  const shifted = (direction: keyof typeof shift, [lon, lat]: Pair): Pair =>
    Number.isFinite(lon) && Math.abs(lat) <= 90.001 ? shift[direction]([lonNear(lon), lat]) : [NaN, NaN];

  function toWgs84(page: Pair): LatLon {
    const [lon, lat] = shifted('forward', system.unproject(fit.toGrid(page)));
    return { lat, lon: lonNear(lon) };
  }

  function toPage(place: LatLon): Pair {
    const [lon, lat] = shifted('inverse', [place.lon, place.lat]);
    return fit.toPage(system.project([lonNear(lon, centre[0]), lat]));
  }

  const transform = { outline, box, toWgs84, toPage };
  return { ...transform, bounds: boundsOnEarth(transform) };
}
