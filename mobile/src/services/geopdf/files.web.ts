// The browser has no documents folder. Each map's folder is a cache of that name, whose keys are the files' paths.
import type { DocumentPickerAsset } from 'expo-document-picker';
import type { EncodedTile } from '@/types/geoPdf';
import type { TileOverlay } from '@/types/map';
import { decodeBase64 } from '@/utils/base64';
import { mapFolder, sourcePath, tileName, tilesFolder } from './paths';

async function readFile(path: string): Promise<Blob | undefined> {
  const cacheName = path.split('/', 2).join('/');
  return (await caches.match(`/${path}`, { cacheName }))?.blob();
}

export async function keepSource(id: string, { file }: DocumentPickerAsset): Promise<number> {
  await (await caches.open(mapFolder(id))).put(`/${sourcePath(id)}`, new Response(file));
  return file!.size;
}

export const releasePick = async (picked: DocumentPickerAsset): Promise<void> => URL.revokeObjectURL(picked.uri);

export async function readSourceBase64(id: string, start: number, length: number): Promise<string> {
  const range = (await readFile(sourcePath(id)))!.slice(start, start + length);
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
      cache.put(`/${tilesFolder(id)}/${tileName(z, x, y)}`, new Response(decodeBase64(base64))),
    ),
  );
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

export async function removeStoredMap(id: string): Promise<void> {
  await caches.delete(mapFolder(id));
}
