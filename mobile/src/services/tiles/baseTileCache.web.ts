// The browser keeps the tiles that it has shown in its HTTP cache, which the backend's reply to a deletion empties.
import { keyOf, type TileId } from '@field-mapping/contract/tiles';
import type { BaseTiles } from '@/types/map';

/** The browser's map draws its grid itself. */
export const gridFile = (): undefined => undefined;

export const baseTileFolder = (): undefined => undefined;

export async function readCachedTile({ url }: BaseTiles, tile: TileId): Promise<Uint8Array | null> {
  const address = url.replace('{z}/{x}/{y}', keyOf(tile));
  const reply = await fetch(address, { cache: 'only-if-cached', mode: 'same-origin' }).catch(() => null);
  return reply?.ok ? new Uint8Array(await reply.arrayBuffer()) : null;
}

export const eraseBaseTiles = async (): Promise<void> => undefined;
