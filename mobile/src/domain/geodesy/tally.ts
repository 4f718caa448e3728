import type { MeasurementKind, Point } from '@/types/measurement';
import type { Enclosure } from './enclosure';
import { createRingSum, type Ring } from './ring';
import { createAreaError } from './uncertainty';

const SIGMAS_IN_95_PCT = 1.96;
/** A walk out and back encloses only what GPS drift adds. In under one such walk in a thousand, that exceeds this many σ. */
const SIGMAS_BEYOND_DRIFT = 3.5;
/** Area over perimeter squared, of a strip five times as long as it is wide. A walk that doubles back has less. */
const STRIP_PLUMPNESS = 0.035;
/** Below this an area is round-off: the points lie in a line. */
export const LEAST_AREA_M2 = 0.05;
/** The outermost of n noisy laps lies about this × accuracy × ln(n) outside the true boundary. */
const LAP_SPREAD = 0.53;

export interface RingSums extends Ring {
  pointCount: number;
  bridgedM: number;
}

/** The running sums behind one ring's figures. A point costs the same however many came before it. */
export interface Tally {
  add(point: Point): void;
  copy(): Tally;
  sums(): RingSums;
  meanAccuracyM(): number;
  /** `enclosure` is `null` for a ring that does not cross itself. */
  uncertaintyM2(enclosure: Enclosure | null): number | null;
}

function createTally(
  kind: MeasurementKind,
  ring = createRingSum(),
  error = createAreaError(),
  pointCount = 0,
  bridgedM = 0,
): Tally {
  let closed: RingSums | null = null;
  const sums = () => (closed ??= { ...ring.close(), pointCount, bridgedM });

  /** Noise only ever adds to the ground of an outline that runs over its own track, so it does not average out. */
  function retracingBiasM2({ areaM2, sliverM2 }: Enclosure, windingM2: number, perimeterM: number): number {
    const laps = windingM2 / Math.max(areaM2, LEAST_AREA_M2);
    if (laps > 1) return (LAP_SPREAD * error.meanAccuracyM() * Math.log(laps) * perimeterM) / laps;
    return Math.min(sliverM2, 2 * Math.max(0, areaM2 - windingM2));
  }

  function uncertaintyM2(enclosure: Enclosure | null): number | null {
    const sigmaM2 = error.sigmaM2();
    if (sigmaM2 === null) return null;
    const { signedAreaM2, lengthM, closingM } = sums();
    const windingM2 = Math.abs(signedAreaM2);
    const perimeterM = lengthM + closingM;
    const biasM2 = enclosure ? retracingBiasM2(enclosure, windingM2, perimeterM) : 0;
    const areaM2 = enclosure?.areaM2 ?? windingM2;
    // If the area is thin, has no broad piece and is small enough to come from drift alone, the ± covers all of it.
    const mayBeDrift =
      areaM2 < Math.min(SIGMAS_BEYOND_DRIFT * sigmaM2 + biasM2, STRIP_PLUMPNESS * perimeterM ** 2) &&
      (!enclosure || areaM2 - enclosure.sliverM2 < SIGMAS_IN_95_PCT * sigmaM2);
    return (mayBeDrift ? SIGMAS_BEYOND_DRIFT : SIGMAS_IN_95_PCT) * sigmaM2 + biasM2;
  }

  return {
    add(point) {
      const edgeM = ring.add(point);
      if (point.afterGap) bridgedM += edgeM;
      if (kind === 'area') error.add(point);
      pointCount++;
      closed = null;
    },
    copy: () => createTally(kind, ring.copy(), error.copy(), pointCount, bridgedM),
    sums,
    meanAccuracyM: () => error.meanAccuracyM(),
    uncertaintyM2,
  };
}

export function tallyOf(kind: MeasurementKind, points: Point[]): Tally {
  const tally = createTally(kind);
  points.forEach(tally.add);
  return tally;
}
