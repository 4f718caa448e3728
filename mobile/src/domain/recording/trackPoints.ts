import { planeAt } from '@/domain/geodesy/stereographic';
import { distance } from '@/domain/plane';
import type { LatLon } from '@/types/geometry';
import type { Point } from '@/types/measurement';
import { isSilence, LEAST_GAP_M, median, spanS, type HeldFix } from './heldFix';
import { spacePoints, type Moment } from './pointSpacing';
import { smoothPath } from './smoothPath';
import { screenFixes, type Screening } from './wildFixes';

/** The signal was lost when this many fixes in a row are missed, however short the time. */
const LOST_FIXES = 10;

interface TrackPoints extends Screening {
  points: Point[];
  /** The index of each point's fix. */
  sources: number[];
}

/**
 * Works out the points of raw fixes: leaves out the wild ones, smooths the rest, and spaces points along the result.
 * The first `settled` fixes have given their points, which end at `last`, and serve only to judge the others by.
 */
export function trackPoints(all: HeldFix[], settled: number, last: (LatLon & { t?: number }) | null): TrackPoints {
  if (all.length === 0) return { believed: [], jumps: [], inDoubt: false, points: [], sources: [] };
  const intervalS = median(all.slice(1).map((fix) => fix.elapsedS));
  // The median, since the first or the last fix may be on another continent.
  const middleLat = median(all.map(({ lat }) => lat));
  const plane = planeAt(all.find(({ lat }) => lat === middleLat)!);
  const allPlaces = all.map(plane.project);
  const screening = screenFixes(all, allPlaces, settled, intervalS);
  const { believed, jumps } = screening;
  const track: TrackPoints = { ...screening, points: [], sources: [] };
  if (believed.length === settled) return track;

  const fixes = believed.map((i) => all[i]!);
  const places = believed.map((i) => allPlaces[i]!);
  const endsGap = fixes.map(({ missed }, i) => {
    if (i === 0) return last !== null;
    const lost =
      missed + believed[i]! - believed[i - 1]! - 1 >= LOST_FIXES ||
      isSilence(spanS(fixes, i), intervalS) ||
      jumps.includes(believed[i]!);
    return lost && distance(places[i - 1]!, places[i]!) > LEAST_GAP_M;
  });
  const { path, driftsMs, removedM } = smoothPath(fixes, places, endsGap, intervalS);

  let from: Moment | null = last && { ...plane.project(last), t: last.t ?? fixes[settled]!.t };
  /** Adds the points of a stretch with no gap in it. Its ends need only the 2 m, so that the line reaches them. */
  function addStretch(first: number, end: number): void {
    let afterGap = endsGap[first]!;
    const stretch = fixes.slice(first, end).map(({ t, accuracyM }, k) => {
      const i = first + k;
      const { x, y } = path[i]!;
      return { x, y, t, accuracyM, driftMs: i === end - 1 || endsGap[i] ? 0 : driftsMs[i]! };
    });
    for (const k of spacePoints(stretch, from)) {
      const fix = fixes[first + k]!;
      from = stretch[k]!;
      const { lat, lon } = plane.unproject(from);
      // Take the jitter's variance out of the claimed error. Smoothing cannot remove drift, so at least half stays.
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
