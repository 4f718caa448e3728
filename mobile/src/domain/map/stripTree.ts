// A strip tree: a line is halved again and again, and each stretch knows how far it strays from its chord. Drawing,
// handles and snapping open only the stretches that matter to them, so their cost does not grow with the line.
import { lonNear, worldX, worldY } from '@field-mapping/contract/mercator';
import type { LatLon } from '@/types/geometry';
import type { ScreenPoint, Viewport } from '@/types/map';
import { oncePer } from '@/utils/once';
import { sumOf } from '@/utils/sumOf';
import { distance, distanceToSegment, type XY } from '../plane';
import { toScreen, worldPx } from './viewport';

/** A stretch of the line on screen, all of which lies within `strayPx` of the chord from `from` to `to`. */
export interface Strip {
  from: ScreenPoint;
  to: ScreenPoint;
  strayPx: number;
}

/** No point of the strip is nearer to `at` than this. */
export const clearancePx = ({ from, to, strayPx }: Strip, at: ScreenPoint): number =>
  distanceToSegment(at, from, to) - strayPx;

export const extentPx = ({ from, to, strayPx }: Strip): number => distance(from, to) + 2 * strayPx;

interface StripTree {
  /** Web Mercator, with no jump at the antimeridian. */
  world: XY[];
  /** How far each stretch strays from its chord, stored at the index of its middle point. */
  strays: Float64Array;
}

const treeOf = oncePer((line: LatLon[]): StripTree => {
  let lon = line[0]?.lon ?? 0;
  const world = line.map((place) => ({ x: worldX((lon = lonNear(place.lon, lon))), y: worldY(place.lat) }));
  const strays = new Float64Array(line.length);
  function strayOf(first: number, last: number): number {
    if (last - first < 2) return 0;
    const middle = (first + last) >> 1;
    const ofHalves = Math.max(strayOf(first, middle), strayOf(middle, last));
    return (strays[middle] = ofHalves + distanceToSegment(world[middle]!, world[first]!, world[last]!));
  }
  strayOf(0, line.length - 1);
  return { world, strays };
});

/** A line of one or more points as `view` shows it. The tree is built once for each array. */
export function onScreen(view: Viewport, line: LatLon[]) {
  const { world, strays } = treeOf(line);
  const scale = worldPx(view.zoom);
  const start = toScreen(view, line[0]!);
  const left = start.x - world[0]!.x * scale;
  const top = start.y - world[0]!.y * scale;
  const end = line.length - 1;

  const at = (index: number): ScreenPoint => ({ x: left + world[index]!.x * scale, y: top + world[index]!.y * scale });
  const strip = (first: number, last: number): Strip => ({
    from: at(first),
    to: at(last),
    strayPx: last - first < 2 ? 0 : strays[(first + last) >> 1]! * scale,
  });

  /** Both ends and the middle of each strip that `opens`, in order. It gives up once it has more than `most`. */
  function indexes(opens: (strip: Strip) => boolean, most = Infinity): number[] {
    const found = [0];
    function visit(first: number, last: number) {
      if (found.length > most) return;
      if (last - first < 2 || !opens(strip(first, last))) return void found.push(last);
      visit(first, (first + last) >> 1);
      visit((first + last) >> 1, last);
    }
    if (end > 0) visit(0, end);
    return found;
  }

  return {
    at,
    whole: strip(0, end),
    /** Enough points to hold every edge within `reachPx` of `point`. */
    near: (point: ScreenPoint, reachPx: number) => indexes((each) => clearancePx(each, point) <= reachPx),
    /**
     * Splits each strip whose weight is over a limit. The limit starts at 1, and doubles until `most` points are
     * enough.
     */
    thinned(weightOf: (strip: Strip) => number, most: number): number[] {
      for (let limit = 1; ; limit *= 2) {
        const found = indexes((each) => weightOf(each) > limit, most);
        if (found.length <= most) return found;
      }
    },
  };
}

/** Shares `total` points out among lines by their length. */
export function budgetsFor(lines: LatLon[][], total: number): (line: LatLon[]) => number {
  const count = sumOf(lines, ({ length }) => length);
  return ({ length }) => Math.max(32, Math.ceil((total * length) / count));
}
