import { DOMParser } from '@xmldom/xmldom';
import geographiclib from 'geographiclib-geodesic';
import { randomUUID } from 'node:crypto';
import { measure } from '@/domain/geodesy/measure';
import { writeKml } from '@/domain/kml/document';

const all = (element, tag) => Array.from(element.getElementsByTagName(tag));
const children = (element, tag) => Array.from(element.childNodes).filter((child) => child.nodeName === tag);
const textOf = (element, tag) => children(element, tag)[0].textContent;

function foldersAbove({ parentNode }) {
  return parentNode.nodeName === 'Folder' ? [...foldersAbove(parentNode), textOf(parentNode, 'name')] : [];
}

/** Each Placemark of a KML text, with its rings or its line as [lon, lat, height]. Throws unless the XML is well formed. */
export function readPlacemarks(kml) {
  const errorHandler = (_, message) => {
    throw new Error(message);
  };
  return all(new DOMParser({ errorHandler }).parseFromString(kml, 'text/xml'), 'Placemark').map((placemark) => ({
    name: textOf(placemark, 'name'),
    description: textOf(placemark, 'description'),
    folders: foldersAbove(placemark),
    geometry: Array.from(placemark.childNodes).findLast((child) => child.tagName).tagName,
    paths: all(placemark, 'coordinates').map(({ textContent }) =>
      textContent.split(' ').map((tuple) => tuple.split(',').map(Number)),
    ),
  }));
}

/** A measurement of `points` as it would be saved, with the points beside it. */
export function measurementOf(kind, points, fields = {}) {
  const createdAt = '2027-01-06T12:00:00.000Z';
  const plain = { id: randomUUID(), folderId: null, name: 'Plot A', notes: '', method: 'manual', path: [] };
  return { ...plain, kind, points, figures: measure(kind, points).figures, createdAt, updatedAt: createdAt, ...fields };
}

export async function kmlOf(measurements, units = 'metric') {
  const points = new Map(measurements.map((each) => [each.id, each.points]));
  let kml = '';
  const pointsOf = async (id) => points.get(id);
  await writeKml({ name: measurements[0].name, measurements, units, pointsOf }, (text) => (kml += text));
  return kml;
}

/** The area of closed [lon, lat] rings as other programs sum it: anticlockwise adds, and clockwise takes away. */
export function signedAreaM2(rings) {
  const areas = rings.map((ring) => {
    const polygon = geographiclib.Geodesic.WGS84.Polygon(false);
    ring.forEach(([lon, lat]) => polygon.AddPoint(lat, lon));
    return polygon.Compute(false, true).area;
  });
  return areas.reduce((sum, area) => sum + area);
}
