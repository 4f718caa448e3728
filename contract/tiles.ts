import { z } from 'zod';

/** A Web Mercator tile, with rows counted from the north. */
export interface TileId {
  z: number;
  x: number;
  y: number;
}

export const keyOf = ({ z, x, y }: TileId): string => `${z}/${x}/${y}`;

export function tileOf(key: string): TileId {
  const [z = NaN, x = NaN, y = NaN] = key.split('/').map(Number);
  return { z, x, y };
}

export const TILE_LAYERS = ['terrain', 'base'] as const;
export type TileLayer = (typeof TILE_LAYERS)[number];

/** Degrees; `east` passes 180 across the antimeridian. */
export const boundsSchema = z.object({ north: z.number(), south: z.number(), east: z.number(), west: z.number() });

export const extentSchema = z.object({ minZoom: z.int(), maxZoom: z.int(), bounds: boundsSchema });
/** The ground and the zooms that a set of tiles covers. */
export type Extent = z.infer<typeof extentSchema>;

const layer = {
  /** Plain text, possibly empty. */
  attribution: z.string(),
  /** Changes when the backend is given another source, which outdates the tiles that a device has cached. */
  revision: z.string(),
  /** Whether a device may download the layer in bulk. */
  keepable: z.boolean().optional(),
};

export const tileInfoSchema = z.object({
  base: z.object({
    ...layer,
    /** False when the base map is only the built-in outline and grid. */
    imagery: z.boolean().optional(),
    /** Of the imagery. Past its zooms, tiles are only enlarged. */
    extent: extentSchema.optional(),
  }),
  /** Terrarium tiles: 8-bit PNG, in the source's own size. Null when the backend has no terrain. */
  terrain: extentSchema.extend(layer).nullable(),
});
export type TileInfo = z.infer<typeof tileInfoSchema>;

export const MAX_PACK_TILES = 32;

/** A pack is several tiles in one reply: for each, its length in four bytes and then its bytes. Length 0 is no tile. */
export function packParts(tiles: (Uint8Array | null)[]): Uint8Array[] {
  return tiles.flatMap((tile) => {
    const length = new Uint8Array(4);
    new DataView(length.buffer).setUint32(0, tile?.length ?? 0);
    return tile ? [length, tile] : [length];
  });
}

/** Throws unless the bytes are exactly `count` tiles, which a Wi-Fi portal's page or half a reply is not. */
export function unpack(pack: ArrayBuffer, count: number): (Uint8Array<ArrayBuffer> | null)[] {
  const lengths = new DataView(pack);
  let end = 0;
  const tiles = Array.from({ length: count }, () => {
    const start = end + 4;
    end = start + lengths.getUint32(end);
    return end > start ? new Uint8Array(pack, start, end - start) : null;
  });
  if (end !== pack.byteLength) throw new RangeError('Not a pack of tiles');
  return tiles;
}
