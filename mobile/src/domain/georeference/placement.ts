import { lonNear } from '@field-mapping/contract/mercator';
import { boundsOf } from '@/domain/geodesy/bounds';
import type { Bounds, LatLon } from '@/types/geometry';
import { shiftToWgs84 } from './datum';
import type { Frame } from './frame';
import { alongRing, boxOf, centreOf, cornersOf, gap, isFinitePoint, overlap, sizeOf, type Box, type Xy } from './plane';
import { PdfRefusal } from './refusals';

/** Ties a page's default user space to WGS84, through the map's own projection and datum. */
export interface Placement {
  /** The map frame, which can reach past what the page shows. */
  outline: Xy[];
  /** Around the part of the frame that the page shows. */
  box: Box;
  bounds: Bounds;
  toWgs84(page: Xy): LatLon;
  toPage(place: LatLon): Xy;
}

/** How far a point may land from itself after the trip to WGS84 and back, as a share of the frame's diagonal. */
const ROUND_TRIP_SHARE = 1e-4;

export function placeFrame({ outline, georeference }: Frame, pageBox: Box): Placement {
  const { system, fit } = georeference();
  const box = overlap(boxOf(outline), pageBox);
  if (!box) throw new PdfRefusal('bad_coordinates');
  const centre = system.unproject(fit.toGrid(centreOf(box)));
  if (!isFinitePoint(centre) || Math.abs(centre[0]) > 360 || Math.abs(centre[1]) > 90)
    throw new PdfRefusal('bad_coordinates');
  const shift = shiftToWgs84(system.datum, centre);

  /** proj4 throws on what is no place, which here is only a point outside the projection. */
  const shifted = (direction: keyof typeof shift, [lon, lat]: Xy): Xy =>
    Number.isFinite(lon) && Math.abs(lat) <= 90.001 ? shift[direction]([lonNear(lon), lat]) : [NaN, NaN];

  function toWgs84(page: Xy): LatLon {
    const [lon, lat] = shifted('forward', system.unproject(fit.toGrid(page)));
    return { lat, lon: lonNear(lon) };
  }

  function toPage(place: LatLon): Xy {
    const [lon, lat] = shifted('inverse', [place.lon, place.lat]);
    return fit.toPage(system.project([lonNear(lon, centre[0]), lat]));
  }

  // A hair inside the edge, which on a map of the world is the antimeridian on both sides.
  const [middleX, middleY] = centreOf(box);
  const inside = (value: number, least: number, most: number, middle: number) =>
    middle + (Math.min(most, Math.max(least, value)) - middle) * (1 - 1e-9);
  const edge = alongRing(outline, Math.ceil(128 / outline.length)).map(([x, y]): Xy => [
    inside(x, box.minX, box.maxX, middleX),
    inside(y, box.minY, box.maxY, middleY),
  ]);
  const slack = ROUND_TRIP_SHARE * Math.hypot(...sizeOf(box));
  if (![...edge, ...cornersOf(box)].every((point) => Number.isFinite(toWgs84(point).lat)))
    throw new PdfRefusal('off_the_map');
  if (!edge.every((point) => gap(toPage(toWgs84(point)), point) <= slack)) throw new PdfRefusal('off_the_map');

  const places = edge.map(toWgs84);
  // Only a ring around a pole comes back a whole turn from where it began.
  const turnedDeg =
    [...places, places[0]!].reduce((lon, place) => lonNear(place.lon, lon), places[0]!.lon) - places[0]!.lon;
  if (Math.abs(turnedDeg) > 180) throw new PdfRefusal('off_the_map');
  return { outline, box, bounds: boundsOf(places), toWgs84, toPage };
}
