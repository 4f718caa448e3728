// The browser has no documents folder. Each map's folder is a cache of that name, whose keys are the files' paths.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { TileId } from '@field-mapping/contract/tiles';
import type { PickedFile } from '@/types/files';
import type { EncodedTile } from '@/types/geoPdf';
import type { TileOverlay } from '@/types/map';
import { mapFolder, sourcePath, tileName, tilesFolder } from './paths';

async function readFile(path: string): Promise<Blob | undefined> {
  const cacheName = path.split('/', 2).join('/');
  return (await caches.match(`/${path}`, { cacheName }))?.blob();
}

export async function keepSource(id: string, picked: PickedFile): Promise<void> {
  const file = await (await fetch(picked.uri)).blob();
  await (await caches.open(mapFolder(id))).put(`/${sourcePath(id)}`, new Response(file));
}

export async function readBase64(picked: PickedFile, start: number, length: number): Promise<string> {
  const range = new Blob([(await picked.read(start, length)) as BlobPart]);
  const reader = new FileReader();
  await new Promise((resolve, reject) => {
    reader.onload = resolve;
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(range);
  });
  const url = reader.result as string;
  return url.slice(url.indexOf(',') + 1);
}

export async function storeTiles(id: string, tiles: EncodedTile[]): Promise<void> {
  const cache = await caches.open(mapFolder(id));
  await Promise.all(
    tiles.map(({ z, x, y, base64 }) =>
      cache.put(`/${tilesFolder(id)}/${tileName(z, x, y)}`, new Response(fromBase64(base64))),
    ),
  );
}

export async function readTileBase64(rasterUri: string, { z, x, y }: TileId): Promise<string | null> {
  const file = await readFile(`${rasterUri}/${tileName(z, x, y)}`);
  return file ? toBase64(new Uint8Array(await file.arrayBuffer())) : null;
}

/** The same reader each time, so that the map keeps the layer when only its opacity changes. */
const readers = new Map<string, TileOverlay['source']>();

export function tileSource(rasterUri: string): TileOverlay['source'] {
  if (!readers.has(rasterUri)) readers.set(rasterUri, (z, x, y) => readFile(`${rasterUri}/${tileName(z, x, y)}`));
  return readers.get(rasterUri)!;
}

export async function listStoredMaps(): Promise<string[]> {
  const prefix = mapFolder('');
  return (await caches.keys()).filter((name) => name.startsWith(prefix)).map((name) => name.slice(prefix.length));
}

export async function moveStoredMap(fromId: string, toId: string): Promise<void> {
  const [from, to] = [await caches.open(mapFolder(fromId)), await caches.open(mapFolder(toId))];
  try {
    for (const key of await from.keys()) await to.put(key.url.replace(fromId, toId), (await from.match(key))!);
  } catch (error) {
    // Half of a map would pass for the whole.
    await removeStoredMap(toId);
    throw error;
  }
  await removeStoredMap(fromId);
}

export async function removeStoredMap(id: string): Promise<void> {
  await caches.delete(mapFolder(id));
}
