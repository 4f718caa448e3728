import { simplifyParts } from '@/domain/geodesy/simplify';
import type { LatLon } from '@/types/geometry';
import type { ProfiledShape, TerrainReading } from '@/types/terrain';
import { gridInside } from './inside';
import { profileLines, stationsAlong } from './stations';
import { summarise } from './summary';

type ReadTerrain = (places: LatLon[]) => Promise<TerrainReading>;

export type SpotHeight = LatLon & { elevM: number };

/** The chart's 200 samples can straddle a peak, so the lowest and highest ground are looked for in finer steps. */
const FINE_STEPS = 5000;
const LEAST_FINE_STEP_M = 2;
const OUTLINE_POINTS = 1000;
/** Heights are shown to a tenth of a metre. */
const SHOWN_STEP_M = 0.1;

const withHeights = <T extends LatLon>(places: T[], heightsM: (number | null)[]) =>
  places.map((place, index) => ({ ...place, elevM: heightsM[index] ?? null }));

const known = <T extends { elevM: number | null }>(places: T[]) =>
  places.filter((place): place is T & { elevM: number } => place.elevM !== null);

function extremesOf<T extends SpotHeight>(spots: T[]) {
  if (spots.length === 0) return null;
  return {
    lowest: spots.reduce((lowest, spot) => (spot.elevM < lowest.elevM ? spot : lowest)),
    highest: spots.reduce((highest, spot) => (spot.elevM > highest.elevM ? spot : highest)),
  };
}

/** The heights that terrain has within an area, and the share of the area that they cover. */
async function readInside({ parts }: ProfiledShape, read: ReadTerrain) {
  const grid = gridInside(simplifyParts(parts, OUTLINE_POINTS).map(({ outline }) => outline));
  const { heightsM, gapCause } = await read(grid.places);
  const spots = known(withHeights(grid.places, heightsM));
  const closer = Object.values(extremesOf(spots) ?? {}).flatMap((spot) => grid.around(spot));
  const refined = closer.length > 0 ? known(withHeights(closer, (await read(closer)).heightsM)) : [];
  return {
    spots: spots.concat(refined),
    covered: gapCause ? spots.length / Math.max(1, grid.places.length) : 1,
    gapCause,
  };
}

/**
 * The profile of a line, or of the way round an area. The points' own heights stand in only where there is no terrain
 * at all: the two differ by metres, so a profile of both would show steps that are not there.
 */
export async function readProfile(shape: ProfiledShape, read: ReadTerrain) {
  const lines = profileLines(shape.kind, shape.parts);
  const regular = stationsAlong(lines);
  const stations = regular.concat(stationsAlong(lines, FINE_STEPS, LEAST_FINE_STEP_M));
  const [terrain, within] = await Promise.all([read(stations), shape.kind === 'area' ? readInside(shape, read) : null]);

  const recordedM = stations.map((station) => station.recordedM);
  const isBlank = (heightsM: (number | null)[]) => heightsM.every((heightM) => heightM === null);
  const fromPoints = isBlank(terrain.heightsM) && !isBlank(recordedM);
  const heights = withHeights(stations, fromPoints ? recordedM : terrain.heightsM);
  const samples = heights.slice(0, regular.length);
  const summary = summarise(samples);
  const sampled = extremesOf(known(heights));
  const along = fromPoints ? extremesOf(known(lines.flat())) : sampled;
  const straddled = Object.values(sampled ?? {}).filter(
    ({ elevM }) => summary && (elevM < summary.minM - SHOWN_STEP_M || elevM > summary.maxM + SHOWN_STEP_M),
  );

  const rim = fromPoints || !along ? [] : [along.lowest, along.highest];
  const inside = within && extremesOf(within.spots.concat(rim));
  return {
    /** With the lowest and highest ground if they lie between two samples. Ascent and slope leave those out. */
    samples: samples.concat(straddled).sort((a, b) => a.distM - b.distM),
    summary: summary && along && { ...summary, minM: along.lowest.elevM, maxM: along.highest.elevM },
    /** The lowest and highest ground within an area or on its boundary, and the share of it that terrain covers. */
    inside: inside && { ...inside, covered: within.covered },
    /** What the map marks. An area's boundary alone would mislead, so without terrain it has none. */
    extremes: within ? inside : along,
    gapCause: terrain.gapCause ?? within?.gapCause ?? null,
    fromPoints,
  };
}

export type Profile = Awaited<ReturnType<typeof readProfile>>;
