import { decodeXML } from 'entities';
import type { Point } from '@/types/measurement';
import type { Feature, Listener } from './feature';
import { asLine, pointAt } from './points';
import { badCoordinates, MAX_SHAPE_POINTS, tooManyPoints } from './refusals';
import type { XmlAttributes, XmlVisitor } from './xml';

const isPath = (element?: string) => element === 'trk' || element === 'rte';
const isPoint = (element?: string) => element === 'trkpt' || element === 'rtept';

/** The elements of a track or a route that go into its notes, and their keys there. */
const NOTED = new Map([
  ['cmt', 'comment'],
  ['type', 'type'],
  ['src', 'source'],
  ['url', 'link'],
]);

/** Each track and each route is one line. A straight edge joins a track's segments, as it does a paused walk's. */
export function visitGpx({ onFeature }: Listener): XmlVisitor {
  let path: Feature | null = null;
  let points: Point[] = [];
  let afterGap = false;
  /** Of the point that is open. */
  let place: XmlAttributes | null = null;
  let heightM = NaN;

  function endPoint({ lon, lat }: XmlAttributes) {
    const point = pointAt(Number(lon || NaN), Number(lat || NaN), heightM);
    if (!point) throw badCoordinates(`${lon},${lat}`);
    // Receivers log 0, 0 until they have a fix.
    if (point.lat === 0 && point.lon === 0) return;
    point.afterGap = afterGap;
    afterGap = false;
    if (points.push(point) > MAX_SHAPE_POINTS) throw tooManyPoints();
  }

  function endPath(ended: Feature) {
    const line = asLine(points);
    onFeature({ ...ended, geometry: line && (() => ({ polygons: [], lines: [line] })) });
    [path, points, afterGap] = [null, [], false];
  }

  return {
    open(element, parent, attributes) {
      if (place) return element === 'ele';
      if (path && isPoint(element)) {
        place = attributes;
        heightM = NaN;
      } else if (parent === 'gpx' && isPath(element)) path = { attributes: new Map(), isPin: false, geometry: null };
      else if (element === 'wpt') onFeature({ attributes: new Map(), isPin: true, geometry: null });
      else if (element === 'trkseg') afterGap = points.length > 0;
      else if (element === 'link' && isPath(parent)) path?.attributes.set('link', decodeXML(attributes.href));
      return element === 'name' || element === 'desc' || NOTED.has(element) || parent === 'extensions';
    },
    close(element, parent, text) {
      if (!path) return;
      if (place) {
        if (element === 'ele') heightM = Number(text);
        if (!isPoint(element)) return;
        endPoint(place);
        place = null;
      } else if (parent === 'gpx') endPath(path);
      // GDAL writes attributes as extensions of plain text. Those with markup are a receiver's settings.
      else if (parent === 'extensions' && !text.includes('</')) path.attributes.set(element, text);
      else if (!isPath(parent)) return;
      else if (element === 'name') path.name = text;
      else if (element === 'desc') path.description = text;
      else if (NOTED.has(element)) path.attributes.set(NOTED.get(element)!, text);
    },
  };
}
