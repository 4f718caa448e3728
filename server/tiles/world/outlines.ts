import { keyOf, type TileId } from '@field-mapping/contract/tiles';
import { LRUCache } from 'lru-cache';
import { ancestorAt, boxOf, type Box } from '../grid';
import { extentOf, readAtlas, type Outlines, type Path } from './atlas';

/** Keeps the strokes along a cut outside the tile. */
const MARGIN_PX = 4;
const MAX_CACHED_NUMBERS = 6_000_000;

/** The part of a ring on one side of a line (Sutherland–Hodgman). `axis` is 0 for x and 1 for y. */
function cutRing(ring: Path, axis: 0 | 1, edge: number, side: 1 | -1): Path {
  const kept: Path = [];
  for (let from = ring.length - 2, to = 0; to < ring.length; from = to, to += 2) {
    const before = side * (ring[from + axis]! - edge);
    const after = side * (ring[to + axis]! - edge);
    if (before < 0 !== after < 0) {
      const share = before / (before - after);
      kept.push(
        ring[from]! + share * (ring[to]! - ring[from]!),
        ring[from + 1]! + share * (ring[to + 1]! - ring[from + 1]!),
      );
    }
    if (after >= 0) kept.push(ring[to]!, ring[to + 1]!);
  }
  return kept;
}

/** Most rings are islands, wholly in the box or out of it, and need no cut. */
function ringWithin(ring: Path, { left, top, right, bottom }: Box): Path {
  const extent = extentOf(ring);
  if (extent.right < left || extent.left > right || extent.bottom < top || extent.top > bottom) return [];
  let kept = ring;
  if (extent.left < left) kept = cutRing(kept, 0, left, 1);
  if (extent.right > right) kept = cutRing(kept, 0, right, -1);
  if (extent.top < top) kept = cutRing(kept, 1, top, 1);
  return extent.bottom > bottom ? cutRing(kept, 1, bottom, -1) : kept;
}

/** The runs of a line's segments that may touch the box. */
function runsWithin(line: Path, { left, top, right, bottom }: Box): Path[] {
  const overlaps = (index: number, least: number, most: number) =>
    Math.max(line[index]!, line[index + 2]!) >= least && Math.min(line[index]!, line[index + 2]!) <= most;
  const runs: Path[] = [];
  let start = 0;
  for (let index = 0; index < line.length; index += 2) {
    if (index + 2 < line.length && overlaps(index, left, right) && overlaps(index + 1, top, bottom)) continue;
    if (index > start) runs.push(line.slice(start, index + 2));
    start = index + 2;
  }
  return runs;
}

let atlas: Outlines | undefined;

const cache = new LRUCache<string, Outlines>({
  maxSize: MAX_CACHED_NUMBERS,
  sizeCalculation: ({ coasts, borders }) => [...coasts, ...borders].reduce((sum, path) => sum + path.length + 8, 64),
});

/** Each tile is cut from its parent's outlines, so a tile at field zoom handles a few points and not the world's. */
export function outlinesIn(tile: TileId): Outlines {
  if (tile.z === 0) return (atlas ??= readAtlas());
  let outlines = cache.get(keyOf(tile));
  if (!outlines) {
    const { coasts, borders } = outlinesIn(ancestorAt(tile.z - 1, tile));
    const box = boxOf(tile, MARGIN_PX);
    outlines = {
      coasts: coasts.map((ring) => ringWithin(ring, box)).filter((ring) => ring.length > 0),
      borders: borders.flatMap((line) => runsWithin(line, box)),
    };
    cache.set(keyOf(tile), outlines);
  }
  return outlines;
}
