import { decodeXML } from 'entities';
import type { Point } from '@/types/measurement';
import { readCoordinates, readTrackPoint } from './kmlCoordinates';
import type { Feature, FileFolder, Geometry, Listener } from './feature';
import { asLine, asRing } from './points';
import { MAX_SHAPE_POINTS, tooManyPoints } from './refusals';
import type { XmlVisitor } from './xml';

/** Far more than the Library holds. Deeper folders count as the one around them. */
const MAX_FOLDER_DEPTH = 64;

const isContainer = (element?: string) => element === 'folder' || element === 'document';

const isOff = (visibility: string) => /^\s*(0|false)\s*$/.test(visibility);

/** Fills `placemark` from the elements inside it. Rings and lines of too few points are left out. */
function visitPlacemark(placemark: Feature): XmlVisitor {
  const geometry: Geometry = { polygons: [], lines: [] };
  let key = '';
  let pointCount = 0;
  // Of the geometry that is open.
  let points: Point[] = [];
  let outer: Point[][] = [];
  let inner: Point[][] = [];
  let aboveGround = false;

  function keep(run: Point[] | null, among: Point[][]) {
    points = [];
    if (!run) return;
    pointCount += run.length;
    if (pointCount > MAX_SHAPE_POINTS) throw tooManyPoints();
    among.push(run);
  }

  function endGeometry() {
    // A height above the ground, such as a drone's, says nothing of the height above the sea.
    if (aboveGround) for (const point of [...outer, ...inner].flat()) point.elevM = null;
    [points, outer, inner, aboveGround] = [[], [], [], false];
  }

  function endLine() {
    keep(asLine(points), outer);
    geometry.lines.push(...outer);
    endGeometry();
  }

  return {
    open(element, parent, attributes) {
      switch (element) {
        case 'point':
          placemark.isPin = true;
          return false;
        case 'data':
        case 'simpledata':
          key = decodeXML(attributes.name);
          return element === 'simpledata';
        case 'coordinates':
          return parent === 'linearring' || parent === 'linestring';
        default:
          return element === 'coord' || element === 'value' || element === 'altitudemode';
      }
    },
    close(element, parent, text) {
      switch (element) {
        case 'name':
        case 'description':
          if (parent === 'placemark') placemark[element] = text;
          break;
        case 'visibility':
          placemark.hidden = isOff(text);
          break;
        case 'value':
        case 'simpledata':
          if (parent !== 'simplearraydata') placemark.attributes.set(key, text);
          break;
        case 'altitudemode':
          aboveGround = text.includes('relative');
          break;
        case 'coordinates':
          points = readCoordinates(text);
          break;
        case 'coord': {
          const point = readTrackPoint(text);
          if (point && points.push(point) > MAX_SHAPE_POINTS) throw tooManyPoints();
          break;
        }
        case 'linearring':
          if (parent === 'placemark' || parent === 'multigeometry') endLine();
          else keep(asRing(points), parent === 'innerboundaryis' ? inner : outer);
          break;
        case 'linestring':
        case 'track':
          endLine();
          break;
        case 'polygon':
          // KML allows one outer ring. If there are several, a hole could lie in any of them, so each gets all the
          // holes.
          pointCount += outer.length > 1 ? (outer.length - 1) * inner.flat().length : 0;
          if (pointCount > MAX_SHAPE_POINTS) throw tooManyPoints();
          for (const outline of outer) geometry.polygons.push({ outline, cutouts: inner });
          endGeometry();
          break;
        case 'point':
          endGeometry();
          break;
        case 'placemark':
          if (geometry.polygons.length + geometry.lines.length > 0) placemark.geometry = () => geometry;
      }
    },
  };
}

/** Free text, in which markup need not pair up. */
const PROSE = new Set(['name', 'description', 'snippet', 'text']);

export function visitKml({ onFeature, onPicture, onLink }: Listener): XmlVisitor {
  /** For each container that is open, the folder that its contents go in. */
  const folders: (FileFolder | null)[] = [];
  let folderCount = 0;
  let inside: { placemark: Feature; visitor: XmlVisitor } | null = null;

  return {
    open(element, parent, attributes) {
      if (PROSE.has(element) || element === 'visibility') return true;
      if (inside) return inside.visitor.open(element, parent, attributes);
      const folder = folders.at(-1) ?? null;
      if (element === 'placemark') {
        const placemark = { folder, attributes: new Map(), isPin: false, geometry: null };
        inside = { placemark, visitor: visitPlacemark(placemark) };
      } else if (isContainer(element)) {
        const isFolder = folders.length === 0 ? element === 'folder' : folders.length < MAX_FOLDER_DEPTH;
        folders.push(isFolder ? { index: folderCount++, name: '', hidden: false, parent: folder } : folder);
      } else if (element === 'groundoverlay') onPicture();
      return element === 'href' && (parent === 'link' || parent === 'url');
    },
    close(element, parent, text) {
      if (inside) {
        inside.visitor.close(element, parent, text);
        if (element !== 'placemark') return;
        onFeature(inside.placemark);
        inside = null;
      } else if (isContainer(element)) folders.pop();
      else if (element === 'href' && text) onLink(text.trim());
      else if (isContainer(parent)) {
        const folder = folders.at(-1);
        if (!folder || folder === folders.at(-2)) return;
        if (element === 'name') folder.name = text;
        else if (element === 'visibility') folder.hidden = isOff(text);
      }
    },
  };
}
