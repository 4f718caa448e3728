import { planeAt } from '@/domain/geodesy/stereographic';
import { distance } from '@/domain/plane';
import type { LatLon } from '@/types/geometry';
import type { Point } from '@/types/measurement';
import { isSilence, type HeldFix } from './heldFix';
import { LEAST_STEP_M, spacePoints } from './pointSpacing';
import { smoothPath } from './smoothPath';
import { findFrozenHops } from './standing';
import { median } from './statistics';
import { screenFixes, type Screening } from './wildFixes';

/** A standing receiver drifts within this many times its accuracy. */
const DRIFT_PER_ACCURACY = 3;
const MOST_DRIFT_M = 20;
/** The signal was lost when this many fixes in a row are missed, however short the time. */
const LOST_FIXES = 10;
/** A gap over which the user moved less than this hid nothing: some phones fall silent when standing. */
const LEAST_GAP_M = 10;

interface TrackPoints extends Screening {
  points: Point[];
  /** The index of each point's fix. */
  sources: number[];
}

/**
 * Works out the points of raw fixes: leaves out the wild ones, smooths the rest, and spaces points along the result.
 * The first `settled` fixes have given their points, which end at `last`, and serve only to judge the others by.
 */
export function trackPoints(all: HeldFix[], settled: number, last: LatLon | null): TrackPoints {
  const intervalS = median(all.slice(1).map((fix) => fix.elapsedS));
  const screening = screenFixes(all, settled, intervalS);
  const { believed, jumps } = screening;
  const track: TrackPoints = { ...screening, points: [], sources: [] };
  if (believed.length === settled) return track;

  const fixes = believed.map((i) => all[i]!);
  const plane = planeAt(fixes[settled]!);
  const places = fixes.map(plane.project);
  const endsGap = fixes.map(({ t, missed }, i) => {
    if (i === 0) return last !== null;
    const lost =
      missed + believed[i]! - believed[i - 1]! - 1 >= LOST_FIXES ||
      isSilence((t - fixes[i - 1]!.t) / 1000, intervalS) ||
      jumps.includes(believed[i]!);
    return lost && distance(places[i - 1]!, places[i]!) > LEAST_GAP_M;
  });
  const { path, standing, removedM } = smoothPath(fixes, places, endsGap, intervalS);
  const hopping = findFrozenHops(fixes, places);

  let from = last && plane.project(last);
  /** Adds the points of a stretch with no gap in it. */
  function addStretch(first: number, end: number): void {
    let afterGap = endsGap[first]!;
    const stepsM = fixes.slice(first, end).map(({ accuracyM }, k) => {
      const atEnd = first + k === end - 1 || (k === 0 && afterGap);
      if (atEnd || !(standing[first + k] || hopping[first + k])) return LEAST_STEP_M;
      return Math.max(LEAST_STEP_M, Math.min(DRIFT_PER_ACCURACY * accuracyM, MOST_DRIFT_M));
    });
    for (const k of spacePoints(path.slice(first, end), stepsM, from)) {
      const fix = fixes[first + k]!;
      from = path[first + k]!;
      const { lat, lon } = path === places ? fix : plane.unproject(from);
      // Variances subtract. Smoothing cannot remove drift, so at least half of the claimed error stays.
      const accuracyM = Math.sqrt(Math.max(fix.accuracyM ** 2 - removedM ** 2, (fix.accuracyM / 2) ** 2));
      track.points.push({ lat, lon, elevM: fix.elevM, accuracyM, t: new Date(fix.t).toISOString(), afterGap });
      track.sources.push(believed[first + k]!);
      afterGap = false;
    }
  }

  let first = settled;
  for (let end = first + 1; end <= fixes.length; end++) {
    if (end < fixes.length && !endsGap[end]) continue;
    addStretch(first, end);
    first = end;
  }
  return track;
}
