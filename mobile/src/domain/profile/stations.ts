import { distanceM, pointAlong } from '@/domain/geodesy/geodesic';
import type { LatLon } from '@/types/geometry';

/** A place where the profile is sampled, `distM` along the line. */
export interface Station extends LatLon {
  distM: number;
}

const STEPS = 200;
const LEAST_STEP_M = 5;
/** A last step shorter than this is round-off, and joins the one before it. */
const ROUND_OFF_M = 0.001;

/** Every max(length / 200, 5 m) along the geodesics, and the line's end. None for a line with no length. */
export function stationsAlong(line: LatLon[]): Station[] {
  const reachedM = [0];
  for (let i = 1; i < line.length; i++) reachedM.push(reachedM[i - 1]! + distanceM(line[i - 1]!, line[i]!));
  const lengthM = reachedM[reachedM.length - 1]!;
  if (lengthM <= ROUND_OFF_M) return [];

  const stepM = Math.max(lengthM / STEPS, LEAST_STEP_M);
  const stepCount = Math.ceil((lengthM - ROUND_OFF_M) / stepM);
  let edge = 0;
  return Array.from({ length: stepCount + 1 }, (_, step) => {
    const distM = step === stepCount ? lengthM : step * stepM;
    while (reachedM[edge + 1]! < distM) edge++;
    return { ...pointAlong(line[edge]!, line[edge + 1]!, distM - reachedM[edge]!), distM };
  });
}
