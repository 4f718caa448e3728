import type { LatLon } from '@/types/geometry';
import type { Outline, SavedOutline } from '@/types/library';
import type { ScreenPoint, Viewport } from '@/types/map';
import type { Shape } from '@/types/shape';
import { ringsOf } from '../geodesy/parts';
import { distance } from '../plane';
import { cornersAround, SHOWN_PX, SNAP_PX, snapAt, type Snap, type SnapTarget } from './snap';
import { diagonalPx, shapesNear, toPlace, toScreen } from './viewport';
import { wayFinderOf } from './ways';

/** Shapes' full points are read this far around the pointer, and again when it has moved half as far. */
const READ_AHEAD_PX = 96;

/** Kept for as long as the map holds the shape's simplified copy. */
const targets = new WeakMap<Outline, SnapTarget>();

const NOTHING_TO_READ = Promise.resolve();

interface Neighbourhood {
  centre: LatLon;
  zoom: number;
  targets: SnapTarget[];
  read: Promise<void>;
}

export type Snapper = ReturnType<typeof createSnapper>;

/** Snaps to the true points of `outlines`. Only those near the pointer are read, however many the map shows. */
export function createSnapper(outlines: SavedOutline[], readShapes: (ids: string[]) => Promise<Shape[]>) {
  let latest: Neighbourhood | undefined;

  async function readTargets(unread: SavedOutline[]) {
    const shapes = await readShapes(unread.map(({ shapeId }) => shapeId));
    unread.forEach(({ outline, bounds, kind }, index) => {
      const rings = ringsOf(kind, shapes[index]!.parts).filter((ring) => ring.length > 0);
      targets.set(outline, { bounds, closed: kind === 'area', rings });
    });
  }

  function around(view: Viewport, at: ScreenPoint): Neighbourhood {
    const sameScale = latest && Math.abs(latest.zoom - view.zoom) < 0.5;
    if (latest && sameScale && distance(toScreen(view, latest.centre), at) < READ_AHEAD_PX / 2) return latest;

    // A shape that is smaller on screen than the snap distance is skipped: its corners cannot be told apart.
    const near = shapesNear(view, at, READ_AHEAD_PX, outlines).filter(
      ({ bounds }) => diagonalPx(view, bounds) >= SNAP_PX,
    );
    const known = () => near.flatMap(({ outline }) => targets.get(outline) ?? []);
    const unread = near.filter(({ outline }) => !targets.has(outline));
    const next: Neighbourhood = {
      centre: toPlace(view, at),
      zoom: view.zoom,
      targets: known(),
      read: NOTHING_TO_READ,
    };
    if (unread.length > 0) {
      // If they cannot be read, the point goes where the finger is, and shows no ring.
      next.read = readTargets(unread).then(
        () => void (next.targets = known()),
        () => undefined,
      );
    }
    return (latest = next);
  }

  function within(view: Viewport, at: ScreenPoint, reachPx: number): SnapTarget[] {
    const near = around(view, at).targets;
    return near.length > 0 ? shapesNear(view, at, reachPx, near) : near;
  }

  return {
    /** Resolves once the points near `at` have been read. Until then, the methods below may miss them. */
    ready: (view: Viewport, at: ScreenPoint): Promise<void> => around(view, at).read,
    snap: (view: Viewport, at: ScreenPoint): Snap | null => snapAt(view, at, within(view, at, SNAP_PX)),
    corners: (view: Viewport, at: ScreenPoint) => cornersAround(view, at, within(view, at, SHOWN_PX)),
    /** Finds ways along saved outlines for the edges that end at `at`, or at the place that it snaps to. */
    wayFinder: (view: Viewport, at: ScreenPoint) => wayFinderOf(view, within(view, at, SNAP_PX)),
  };
}
