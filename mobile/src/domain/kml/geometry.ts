import { lonNear } from '@field-mapping/contract/mercator';
import { measure } from '@/domain/geodesy/measure';
import { ringOf } from '@/domain/geodesy/ring';
import type { LatLon, Patch } from '@/types/geometry';
import type { Figures, Point } from '@/types/measurement';

type Vertex = LatLon & { elevM?: number | null };

/** How far another program's area may stray from ours before the outline is replaced by the ground it encloses. */
const AREA_TOLERANCE = 0.005;

/** Viewers drape the shape on their own terrain, so a height that is unknown or a little off never buries it. */
const ON_GROUND = '<tessellate>1</tessellate><altitudeMode>clampToGround</altitudeMode>';

/** Eight decimals of a degree are about a millimetre. */
const tuple = ({ lat, lon, elevM }: Vertex) => `${lonNear(lon).toFixed(8)},${lat.toFixed(8)},${elevM?.toFixed(2) ?? 0}`;

/** Joined a run at a time, so that a long walk's many small texts are freed young. */
const RUN = 1000;

function coordinates(vertices: Vertex[]): string {
  const runs: string[] = [];
  for (let from = 0; from < vertices.length; from += RUN)
    runs.push(
      vertices
        .slice(from, from + RUN)
        .map(tuple)
        .join(' '),
    );
  return `<coordinates>${runs.join(' ')}</coordinates>`;
}

/** Closed on its first point, whichever way it runs. */
function linearRing(vertices: Vertex[], reversed: boolean): string {
  const closed = vertices.concat(vertices[0]!);
  return `<LinearRing>${coordinates(reversed ? closed.reverse() : closed)}</LinearRing>`;
}

/** The outer ring runs anticlockwise, and holes clockwise. */
function polygon({ outer, holes }: Patch, outerAreaM2 = ringOf(outer).signedAreaM2): string {
  const inner = holes.map(
    (hole) => `<innerBoundaryIs>${linearRing(hole, ringOf(hole).signedAreaM2 > 0)}</innerBoundaryIs>`,
  );
  return `<Polygon>${ON_GROUND}<outerBoundaryIs>${linearRing(outer, outerAreaM2 < 0)}</outerBoundaryIs>${inner.join('')}</Polygon>`;
}

/** `asRecorded` is false where the enclosed ground stands in for the points. */
export function kmlGeometry({ areaM2, selfCrossing }: Figures, points: Point[]): { xml: string; asRecorded: boolean } {
  if (areaM2 === null) return { xml: `<LineString>${ON_GROUND}${coordinates(points)}</LineString>`, asRecorded: true };

  const { signedAreaM2 } = ringOf(points);
  if (!selfCrossing || Math.abs(Math.abs(signedAreaM2) - areaM2) <= AREA_TOLERANCE * areaM2) {
    return { xml: polygon({ outer: points, holes: [] }, signedAreaM2), asRecorded: true };
  }
  const polygons = measure('area', points).ground.map((patch) => polygon(patch));
  return {
    xml: polygons.length === 1 ? polygons[0]! : `<MultiGeometry>${polygons.join('')}</MultiGeometry>`,
    asRecorded: false,
  };
}
