// Finds where a walk came back to its start, for a user who forgot Finish and drove home, or went round again.
import type { Point } from '@/types/measurement';
import { oncePer } from '@/utils/once';
import { planeAt } from '../geodesy/stereographic';
import { cross, distance, distanceToSegment, type XY } from '../plane';

/** A walk is back when it is nearer to its start than this share of the way walked. */
const BACK_SHARE = 0.04;
/** A pass this close to the start is preferred to any earlier pass that was farther from it. */
const SURELY_BACK_M = 15;

const START = { x: 0, y: 0 };

/** The point nearest to the start, on the first pass within `mostM` of it that has gone round some ground. */
function firstReturn(path: XY[], accuracyM: number, mostM: number): { index: number; reachM: number } | null {
  let [walkedM, twiceAreaM2] = [0, 0];
  for (let index = 1; index < path.length; index++) {
    const [from, to] = [path[index - 1]!, path[index]!];
    walkedM += distance(from, to);
    twiceAreaM2 += cross(START, from, to);
    const reachM = Math.max(accuracyM, Math.min(BACK_SHARE * walkedM, mostM));
    // Standing still, or going out and back, draws loops no wider than the noise.
    const isLoop = Math.abs(twiceAreaM2) / walkedM > 2 * accuracyM;
    if (!isLoop || distanceToSegment(START, from, to) > reachM) continue;

    let nearest = index - 1;
    for (let next = index; next < path.length; next++) {
      if (distance(START, path[next]!) < distance(START, path[nearest]!)) nearest = next;
      if (distance(START, path[next]!) > reachM) break;
    }
    return { index: nearest, reachM };
  }
  return null;
}

/** The index of the point at which a walked ring closed, if it then went on. */
export const closureOf = oncePer((points: Point[]): number | null => {
  const first = points[0];
  if (!first?.t) return null;
  const path = points.map(planeAt(first).project);
  const accuracyM = first.accuracyM ?? 1;
  const back = firstReturn(path, accuracyM, SURELY_BACK_M) ?? firstReturn(path, accuracyM, Infinity);
  if (!back) return null;
  // Points that were placed by hand were meant.
  const wentOn = path.some(
    (at, index) => index > back.index && points[index]!.t && distance(START, at) > 2 * back.reachM,
  );
  return wentOn ? back.index : null;
});

/**
 * The last point that Remove all after keeps. Where a walk passed again after it closed, as at its start, the two
 * passes share one dot. A point of the first then means the end of the loop, since cutting there would lose the field.
 */
export function lastKept(points: Point[], index: number): number {
  const closure = closureOf(points);
  if (closure === null || index >= closure) return index;
  const { project } = planeAt(points[index]!);
  const isNear = (point: Point) => distance(START, project(point)) <= SURELY_BACK_M;
  const stopsJustShort = index > closure / 2 && isNear(points[closure]!);
  return index === 0 || (!stopsJustShort && points.slice(closure).some(isNear)) ? closure : index;
}
