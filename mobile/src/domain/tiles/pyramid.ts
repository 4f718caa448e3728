// The tiles that cover some ground at each of a range of zooms, numbered from the coarsest so that no list is needed.
import { lonNear, worldX, worldY } from '@field-mapping/contract/mercator';
import type { Extent, TileId } from '@field-mapping/contract/tiles';
import type { Bounds, LatLon } from '@/types/geometry';
import { sumOf } from '@/utils/sumOf';

const cellOf = (world: number, z: number) => Math.floor(world * 2 ** z);
const rowOf = (lat: number, z: number) => Math.max(0, Math.min(2 ** z - 1, cellOf(worldY(lat), z)));

export const tileAt = ({ lat, lon }: LatLon, z: number): TileId => ({
  z,
  x: cellOf(worldX(lonNear(lon)), z),
  y: rowOf(lat, z),
});

/** Its columns may run on past the antimeridian. */
function levelOf({ north, south, east, west }: Bounds, z: number) {
  const [left, top] = [cellOf(worldX(west), z), rowOf(north, z)];
  const columns = Math.min(2 ** z, cellOf(worldX(east), z) - left + 1);
  return { z, left, top, columns, rows: rowOf(south, z) - top + 1 };
}

const levelsOf = ({ bounds, minZoom, maxZoom }: Extent) =>
  Array.from({ length: maxZoom - minZoom + 1 }, (_, index) => levelOf(bounds, minZoom + index));

export const tileCount = (extent: Extent): number => sumOf(levelsOf(extent), ({ columns, rows }) => columns * rows);

/** Up to `count` tiles, starting at number `first`. */
export function tilesFrom(extent: Extent, first: number, count: number): TileId[] {
  const tiles: TileId[] = [];
  let index = first;
  for (const { z, left, top, columns, rows } of levelsOf(extent)) {
    for (; index < columns * rows && tiles.length < count; index++) {
      tiles.push({ z, x: (left + (index % columns)) % 2 ** z, y: top + Math.floor(index / columns) });
    }
    index -= columns * rows;
  }
  return tiles;
}

/** Up to `count` tiles from all over the pyramid. Steps by the golden ratio keep them off any one column. */
export function spreadTiles(extent: Extent, count: number): TileId[] {
  const all = tileCount(extent);
  if (all <= count) return tilesFrom(extent, 0, all);
  const shares = Array.from({ length: count }, (_, index) => ((index + 1) * 0.618034) % 1);
  return shares.flatMap((share) => tilesFrom(extent, Math.floor(share * all), 1));
}

export function holdsTile({ bounds, minZoom, maxZoom }: Extent, { z, x, y }: TileId): boolean {
  if (z < minZoom || z > maxZoom) return false;
  const { left, top, columns, rows } = levelOf(bounds, z);
  return (x - left + 2 ** z) % 2 ** z < columns && y >= top && y < top + rows;
}

/** Whether the place lies on a tile of the deepest zoom. */
export const holdsPlace = (extent: Extent, place: LatLon): boolean => holdsTile(extent, tileAt(place, extent.maxZoom));

/** The part of `view` that lies within `limit`, or `null`. If that is two pieces, a box that holds both. */
export function clipBounds(view: Bounds, limit: Bounds): Bounds | null {
  const [north, south] = [Math.min(view.north, limit.north), Math.max(view.south, limit.south)];
  const spans = [-360, 0, 360]
    .map((turn) => ({ west: Math.max(view.west, limit.west + turn), east: Math.min(view.east, limit.east + turn) }))
    .filter(({ west, east }) => west < east);
  const [first, last] = [spans[0], spans.at(-1)];
  if (north <= south || !first || !last) return null;
  const west = lonNear(first.west);
  return { north, south, west, east: west + last.east - first.west };
}
