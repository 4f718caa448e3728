import type { Figures, MeasurementKind } from '@/types/measurement';

export const LEAST_POINTS = { area: 3, distance: 2 };
/** Area over perimeter squared. A strip 1 m by 5 km has 5e-5; taps along a straight line on the map have less. */
const LEAST_PLUMPNESS = 2e-5;

export interface FinishProblem {
  /** After `noArea` and `uncertain`, the points would still make a distance. */
  reason: 'tooFewPoints' | 'noLength' | 'allCutOut' | 'noArea' | 'uncertain';
  message: string;
}

export const tooFewPoints = (kind: MeasurementKind): FinishProblem => ({
  reason: 'tooFewPoints',
  message: `Need at least ${LEAST_POINTS[kind]} points`,
});

/** Why a shape cannot be saved as it is, or `null`. */
export function finishProblem(kind: MeasurementKind, figures: Figures): FinishProblem | null {
  const { pointCount, lengthM, areaM2, grossAreaM2, perimeterM, areaUncertaintyM2 } = figures;
  if (pointCount < LEAST_POINTS[kind]) return tooFewPoints(kind);
  if (lengthM === 0) return { reason: 'noLength', message: 'The points are all in the same place' };
  if (areaM2 === null || grossAreaM2 === null || perimeterM === null) return null;
  const leastM2 = LEAST_PLUMPNESS * perimeterM ** 2;
  if (grossAreaM2 < leastM2) return { reason: 'noArea', message: 'The points lie in a line and enclose no area' };
  if (areaM2 < leastM2) return { reason: 'allCutOut', message: 'The cut-outs remove the whole area' };
  if (areaUncertaintyM2 !== null && areaM2 < areaUncertaintyM2) {
    return { reason: 'uncertain', message: 'The area is smaller than its own uncertainty' };
  }
  return null;
}
