import { TILE_PX } from '@field-mapping/contract/mercator';
import type { TileId } from '@field-mapping/contract/tiles';

/** In world coordinates. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const ancestorAt = (zoom: number, { z, x, y }: TileId): TileId => ({
  z: zoom,
  x: x >> (z - zoom),
  y: y >> (z - zoom),
});

/** The tile in world coordinates, widened by `marginPx` on each side. */
export function boxOf({ z, x, y }: TileId, marginPx = 0): Box {
  const [size, margin] = [2 ** -z, marginPx / TILE_PX];
  return {
    left: (x - margin) * size,
    top: (y - margin) * size,
    right: (x + 1 + margin) * size,
    bottom: (y + 1 + margin) * size,
  };
}

/** A world coordinate as pixels from the edge of the tile in that column or row. */
export const pixelIn = (index: number, z: number, world: number): number => (world * 2 ** z - index) * TILE_PX;
