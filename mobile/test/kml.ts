import { DOMParser } from '@xmldom/xmldom';
import geographiclib from 'geographiclib-geodesic';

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

/** The area of closed [lon, lat] rings as other programs sum it: anticlockwise adds, and clockwise takes away. */
export function signedAreaM2(rings) {
  const areas = rings.map((ring) => {
    const polygon = geographiclib.Geodesic.WGS84.Polygon(false);
    ring.forEach(([lon, lat]) => polygon.AddPoint(lat, lon));
    return polygon.Compute(false, true).area;
  });
  return areas.reduce((sum, area) => sum + area);
}
