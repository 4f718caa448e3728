// The browser has no documents folder. Each folder of kept tiles is a cache, as that of a GeoPDF is.
import { keyOf, type TileId } from '@field-mapping/contract/tiles';
import type { TileFile, TileOverlay } from '@/types/map';

const cacheOf = (folder: string) => `kept-tiles/${folder}`;
const addressOf = (tile: TileId) => `/kept/${keyOf(tile)}`;

const readBlob = async (folder: string, tile: TileId) =>
  (await caches.match(addressOf(tile), { cacheName: cacheOf(folder) }))?.blob();

/** A browser may claim more room than the disk has, so a write can still fail. */
export async function freeBytes(): Promise<number> {
  const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
  return quota - usage;
}

export const hasFolder = (folder: string): Promise<boolean> => caches.has(cacheOf(folder));

export const keptTileBytes = async (folder: string, tile: TileId): Promise<number | null> =>
  (await readBlob(folder, tile))?.size ?? null;

export async function readKeptTile(folder: string, tile: TileId): Promise<Uint8Array | null> {
  const blob = await readBlob(folder, tile);
  return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
}

export async function writeKeptTiles(folder: string, files: TileFile[]): Promise<void> {
  const cache = await caches.open(cacheOf(folder));
  const writes = files.map(({ tile, bytes }) => cache.put(addressOf(tile), new Response(bytes)));
  // If one write fails, the others are still awaited, so that none finishes after the clean-up.
  await Promise.allSettled(writes);
  await Promise.all(writes);
}

export async function removeKeptTiles(folder: string, tiles: TileId[]): Promise<void> {
  const cache = await caches.open(cacheOf(folder));
  await Promise.all(tiles.map((tile) => cache.delete(addressOf(tile))));
}

export async function removeFolder(folder: string): Promise<void> {
  await caches.delete(cacheOf(folder));
}

export const keptSource =
  (folder: string): TileOverlay['source'] =>
  (z, x, y) =>
    readBlob(folder, { z, x, y });
