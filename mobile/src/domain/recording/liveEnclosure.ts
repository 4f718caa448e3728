import { enclose, type Enclosure } from '@/domain/geodesy/enclosure';
import { between, planeAt, spanOf, turnOf, type XY } from '@/domain/geodesy/plane';
import { ringOf } from '@/domain/geodesy/ring';
import type { LatLon } from '@/types/geometry';

/** Each new point pays for this many vertices of a fresh search, so a larger outline is searched less often. */
const VERTICES_PER_POINT = 40;
const ALWAYS_SEARCHED = 250;
const CROSSING_IN_VERTICES = 2;
/** The fan of a longer edge is too wide for two rays to stand for. */
const LONGEST_SWEPT_EDGE_M = 50;
/** Doubt about this share of the area calls for a search at once. */
const NOTICED_SHARE = 0.0005;
const START: XY = { x: 0, y: 0 };

/**
 * The ground gained, or lost, when `path` goes on to `next` and its closing edge sweeps a thin triangle. How often the
 * path winds round each part of that triangle is read along one ray from the start, which meets the new edge `along` its length.
 */
function sweptM2(path: XY[], next: XY, along: number): number {
  const last = path.at(-1)!;
  const aim = between(last, next, along);
  const reach = aim.x * aim.x + aim.y * aim.y;
  const sweep = turnOf(START, last, next) / 2;
  if (sweep === 0) return 0;

  // `at` runs from 0 at the start to 1 at the new edge.
  const passes = [{ at: 0, winding: 0 }];
  let side = 0;
  for (let i = 1; i < path.length; i++) {
    const b = path[i]!;
    const nextSide = aim.x * b.y - aim.y * b.x;
    if (side > 0 !== nextSide > 0) {
      const { x, y } = between(path[i - 1]!, b, side / (side - nextSide));
      const at = (x * aim.x + y * aim.y) / reach;
      if (at > 0) passes.push({ at: Math.min(at, 1), winding: nextSide > 0 ? 1 : -1 });
    }
    side = nextSide;
  }

  let [share, winding, outer] = [0, 0, 1];
  for (const pass of passes.sort((a, b) => b.at - a.at)) {
    const gain = Number(winding + Math.sign(sweep) !== 0) - Number(winding !== 0);
    share += gain * (outer * outer - pass.at * pass.at);
    winding += pass.winding;
    outer = pass.at;
  }
  return share * Math.abs(sweep);
}

/** Follows the ground that a growing outline encloses, at a cost per point that does not grow with it. */
export function createLiveEnclosure() {
  let path: XY[] = [];
  let added: LatLon[] = [];
  let dueAtLength = 0;
  let enclosure: Enclosure | null = null;
  let areaM2 = 0;

  function search(outline: LatLon[], signedAreaM2: number, accuracyM: number): void {
    enclosure = enclose(outline, accuracyM);
    path = outline.map(planeAt(outline[0]!).project);
    const effort = outline.length + CROSSING_IN_VERTICES * (enclosure?.crossingCount ?? 0);
    dueAtLength = outline.length + (effort - ALWAYS_SEARCHED) / VERTICES_PER_POINT;
    areaM2 = enclosure?.areaM2 ?? Math.abs(signedAreaM2);
    if (!enclosure?.areaM2) return;
    // Give back what simplifying shaved off the outline, once however many laps were shaved.
    const simplifiedM2 = ringOf(outline).signedAreaM2;
    const laps = simplifiedM2 / areaM2;
    areaM2 += (signedAreaM2 - simplifiedM2) * (Math.abs(laps) > 1 ? 1 / laps : laps);
  }

  /** Takes in the added points without a search, and says whether that will do. */
  function sweep(start: LatLon, signedAreaM2: number): boolean {
    if (path.length + added.length >= dueAtLength) return false;
    for (const next of added.map(planeAt(start).project)) {
      if (spanOf(path.at(-1)!, next) > LONGEST_SWEPT_EDGE_M) return false;
      const [earlyM2, lateM2] = [sweptM2(path, next, 0.05), sweptM2(path, next, 0.95)];
      // The rays disagree where the track runs between them. A walk that is still a mere line is not worth searches.
      if (Math.abs(earlyM2 - lateM2) > NOTICED_SHARE * Math.max(areaM2, spanOf(START, next) ** 2 / 4)) return false;
      areaM2 += (earlyM2 + lateM2) / 2;
      path.push(next);
    }
    // An outline whose ground parts from its signed area has begun to cross itself.
    return enclosure !== null || Math.abs(areaM2 - Math.abs(signedAreaM2)) <= NOTICED_SHARE * areaM2;
  }

  return {
    add: (place: LatLon): void => void added.push(place),

    /** `outline` is a simplified copy of all the places added, and `signedAreaM2` is theirs exactly. */
    read(outline: LatLon[], signedAreaM2: number, accuracyM: number): Enclosure | null {
      if (added.length > 0 && !sweep(outline[0]!, signedAreaM2)) search(outline, signedAreaM2, accuracyM);
      added = [];
      return enclosure && { ...enclosure, areaM2 };
    },
  };
}
