import type { Figures, MeasurementKind, Point } from '@/types/measurement';
import type { Enclosure } from './enclosure';
import { createRingSum } from './ring';
import { createAreaError } from './uncertainty';

const SIGMAS_IN_95_PCT = 1.96;
/** Drift alone gives one doubled-back walk in twenty more area than 1.96 σ, and under one in a thousand more than this. */
const SIGMAS_BEYOND_DRIFT = 3.5;
/** Area over perimeter squared, of a strip five times as long as it is wide. A walk that doubles back has less. */
const STRIP_PLUMPNESS = 0.035;
/** Below this an area is round-off: the points lie in a line. */
const LEAST_AREA_M2 = 0.05;
/** The outermost of n noisy laps lies about this × accuracy × ln(n) outside the true boundary. */
const LAP_SPREAD = 0.53;

/** The running sums behind every figure. A point costs the same however many came before it. */
export function createTally(kind: MeasurementKind) {
  const ring = createRingSum();
  const error = createAreaError();
  let pointCount = 0;
  let bridgedM = 0;

  /** Noise only ever adds to the ground of an outline that runs over its own track, so it does not average out. */
  function retracingBiasM2({ areaM2, sliverM2 }: Enclosure, windingM2: number, perimeterM: number): number {
    const laps = windingM2 / Math.max(areaM2, LEAST_AREA_M2);
    if (laps > 1) return (LAP_SPREAD * error.meanAccuracyM() * Math.log(laps) * perimeterM) / laps;
    return Math.min(sliverM2, 2 * Math.max(0, areaM2 - windingM2));
  }

  function uncertaintyM2(enclosure: Enclosure | null, windingM2: number, perimeterM: number): number | null {
    const sigmaM2 = error.sigmaM2();
    if (sigmaM2 === null) return null;
    const biasM2 = enclosure ? retracingBiasM2(enclosure, windingM2, perimeterM) : 0;
    const areaM2 = enclosure?.areaM2 ?? windingM2;
    // A thin area that drift alone could have drawn, with no broad piece to show otherwise, is in doubt as a whole.
    const mayBeDrift =
      areaM2 < Math.min(SIGMAS_BEYOND_DRIFT * sigmaM2 + biasM2, STRIP_PLUMPNESS * perimeterM ** 2) &&
      (!enclosure || areaM2 - enclosure.sliverM2 < SIGMAS_IN_95_PCT * sigmaM2);
    return (mayBeDrift ? SIGMAS_BEYOND_DRIFT : SIGMAS_IN_95_PCT) * sigmaM2 + biasM2;
  }

  return {
    add(point: Point): void {
      const edgeM = ring.add(point);
      if (point.afterGap) bridgedM += edgeM;
      if (kind === 'area') error.add(point);
      pointCount++;
    },

    signedAreaM2: (): number => ring.close().signedAreaM2,
    meanAccuracyM: error.meanAccuracyM,

    /** `enclosure` is `null` for an outline that does not cross itself. */
    figures(enclosure: Enclosure | null): Figures {
      const { lengthM, closingM, signedAreaM2 } = ring.close();
      const line = { pointCount, lengthM, bridgedM };
      if (kind === 'distance') {
        return { ...line, perimeterM: null, areaM2: null, areaUncertaintyM2: null, selfCrossing: null, closingM: null };
      }
      const perimeterM = lengthM + closingM;
      const windingM2 = Math.abs(signedAreaM2);
      const areaM2 = enclosure?.areaM2 ?? windingM2;
      const encloses = pointCount >= 3 && areaM2 >= LEAST_AREA_M2;
      return {
        ...line,
        perimeterM,
        closingM,
        areaM2: encloses ? areaM2 : 0,
        areaUncertaintyM2: uncertaintyM2(enclosure, windingM2, perimeterM),
        selfCrossing: encloses && enclosure !== null,
      };
    },
  };
}
