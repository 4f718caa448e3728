import { lonNear } from '@field-mapping/contract/mercator';
import { measure } from '@/domain/geodesy/measure';
import { ringsOf } from '@/domain/geodesy/parts';
import { bordersOf, ringOf } from '@/domain/geodesy/ring';
import { runsClockwise } from '@/domain/map/keyhole';
import type { LatLon, Patch } from '@/types/geometry';
import type { Measurement } from '@/types/measurement';
import type { Part } from '@/types/shape';
import { validOnFlatMap } from './validity';

export type Vertex = LatLon & { elevM?: number | null };

/** How far another program's area may stray from ours before the outline is replaced by the ground it encloses. */
const AREA_TOLERANCE = 0.005;

/** Viewers drape the shape on their own terrain, so a height that is unknown or a little off never buries it. */
const ON_GROUND = '<tessellate>1</tessellate><altitudeMode>clampToGround</altitudeMode>';

/** A tenth of a micrometre, so that rounding neither parts snapped neighbours nor makes close rings cross. */
const DECIMALS = 12;

const tuple = ({ lat, lon, elevM }: Vertex) =>
  `${lonNear(lon).toFixed(DECIMALS)},${lat.toFixed(DECIMALS)},${Math.round((elevM ?? 0) * 100) / 100}`;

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
function polygon({ outer, holes }: Patch): string {
  const inner = holes.map((hole) => `<innerBoundaryIs>${linearRing(hole, !runsClockwise(hole))}</innerBoundaryIs>`);
  return `<Polygon>${ON_GROUND}<outerBoundaryIs>${linearRing(outer, runsClockwise(outer))}</outerBoundaryIs>${inner.join('')}</Polygon>`;
}

const lineString = (vertices: Vertex[]) => `<LineString>${ON_GROUND}${coordinates(vertices)}</LineString>`;

const joined = (geometries: string[]): string =>
  geometries.length === 1 ? geometries[0]! : `<MultiGeometry>${geometries.join('')}</MultiGeometry>`;

interface Geometry {
  xml: string;
  /** The lines or rings that were written. */
  paths: Vertex[][];
  /** False where the ground that counts stands in for the recorded rings. */
  asRecorded: boolean;
}

export function kmlGeometry({ kind, figures }: Measurement, parts: Part[]): Geometry {
  const rings = ringsOf(kind, parts);
  if (figures.areaM2 === null) return { xml: joined(rings.map(lineString)), paths: rings, asRecorded: true };

  if (rings.length === 1) {
    const outer = rings[0]!;
    const offM2 = figures.selfCrossing ? Math.abs(ringOf(outer).signedAreaM2) - figures.areaM2 : 0;
    if (Math.abs(offM2) <= AREA_TOLERANCE * figures.areaM2)
      return { xml: polygon({ outer, holes: [] }), paths: rings, asRecorded: true };
  }
  const ground = validOnFlatMap(measure(kind, parts).ground);
  const paths = ground.flatMap(bordersOf);
  const recorded = new Set<Vertex>(rings.flat());
  const asRecorded = paths.length === rings.length && paths.flat().every((vertex) => recorded.has(vertex));
  return { xml: joined(ground.map((patch) => polygon(patch))), paths, asRecorded };
}
