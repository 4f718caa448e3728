// Which maps a report needs, and what each shows.
import { lonNear, worldY } from '@field-mapping/contract/mercator';
import { boundsAround } from '@/domain/geodesy/bounds';
import { centreOf, diagonalPx, zoomFor } from '@/domain/map/viewport';
import type { Bounds } from '@/types/geometry';
import type { Size, Viewport } from '@/types/map';

/** The viewport's pixels are points of the page. At this zoom one is 4 cm of ground, so a garden bed fills a map. */
const CLOSEST_ZOOM = 22;
/** The share of the frame that the shapes may fill. */
const FILL = 0.86;
/** A shape that is smaller across is a speck: it shows no form, and cannot hold a number. */
export const SPECK_PT = 20;
/** A map can have this many specks, or this share of its shapes if that is more. Their numbers stand beside them. */
const MOST_SPECKS = { count: 12, share: 0.25 };
/** One for each letter. */
const MOST_CLOSE_UPS = 26;

interface Placed {
  bounds: Bounds;
}

export const extentOf = (shapes: Placed[]): Bounds => boundsAround(shapes.map(({ bounds }) => bounds));

export const isSpeck = (view: Viewport, { bounds }: Placed): boolean => diagonalPx(view, bounds) < SPECK_PT;

/** The closest view that shows them all, and is never wider than the world. */
export function viewOf(shapes: Placed[], { width, height }: Size): Viewport {
  const bounds = extentOf(shapes);
  const across = zoomFor(bounds.east - bounds.west, width * FILL);
  const down = zoomFor((worldY(bounds.south) - worldY(bounds.north)) * 360, height * FILL);
  const zoom = Math.max(Math.min(across, down, CLOSEST_ZOOM), zoomFor(359, width));
  return { ...centreOf(bounds), zoom, width, height };
}

/** How many are specks, or 0 if the map will do as it is. */
function crowding(shapes: Placed[], frame: Size): number {
  const view = viewOf(shapes, frame);
  const specks = shapes.filter((shape) => isSpeck(view, shape)).length;
  const tooMany = specks === shapes.length || specks > Math.max(MOST_SPECKS.count, MOST_SPECKS.share * shapes.length);
  return shapes.length > 1 && tooMany ? specks : 0;
}

/**
 * Divides the shapes by a north–south or east–west line. It prefers a wide gap, an even division and the longer axis.
 * `null` if they all lie in one place.
 */
function bisect<T extends Placed>(shapes: T[]): [T[], T[]] | null {
  const middle = centreOf(extentOf(shapes));
  const axes = [
    ({ bounds }: T) => lonNear(centreOf(bounds).lon - middle.lon) / 360,
    ({ bounds }: T) => worldY(centreOf(bounds).lat),
  ];
  let best: { score: number; isBefore(shape: T): boolean } | undefined;
  for (const placeOf of axes) {
    const places = shapes.map(placeOf).sort((a, b) => a - b);
    const extent = places.at(-1)! - places[0]!;
    places.forEach((place, index) => {
      const score = (place - (places[index - 1] ?? place)) * Math.min(index, places.length - index) * extent;
      if (score > (best?.score ?? 0)) best = { score, isBefore: (shape) => placeOf(shape) < place };
    });
  }
  return best ? [shapes.filter(best.isBefore), shapes.filter((shape) => !best!.isBefore(shape))] : null;
}

/**
 * The groups that get a page each, because the first page's map shows their shapes as specks: farms far apart, or
 * too many fields. The most crowded group is bisected until none is. They come in the order of their first shapes.
 */
export function closeUpsOf<T extends Placed>(shapes: T[], firstFrame: Size, fullFrame: Size): T[][] {
  if (crowding(shapes, firstFrame) === 0) return [];
  const groupOf = (members: T[]) => ({ members, specks: crowding(members, fullFrame) });
  const groups = [groupOf(shapes)];
  while (groups.length < MOST_CLOSE_UPS) {
    const worst = groups.reduce((a, b) => (b.specks > a.specks ? b : a));
    if (worst.specks === 0) break;
    const halves = bisect(worst.members);
    if (halves) groups.splice(groups.indexOf(worst), 1, ...halves.map(groupOf));
    else worst.specks = 0;
  }
  return groups.map(({ members }) => members).sort((a, b) => shapes.indexOf(a[0]!) - shapes.indexOf(b[0]!));
}
