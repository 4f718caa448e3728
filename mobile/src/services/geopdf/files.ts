import type { TileId } from '@field-mapping/contract/tiles';
import { Directory, File, Paths } from 'expo-file-system';
// Only these calls read a range as base64, and delete a folder, off the JavaScript thread.
import { deleteAsync, readAsStringAsync, writeAsStringAsync } from 'expo-file-system/legacy';
import type { PickedFile } from '@/types/files';
import type { EncodedTile } from '@/types/geoPdf';
import type { TileOverlay } from '@/types/map';
import { mapFolder, MAPS_FOLDER, sourcePath, tileName, tilesFolder } from './paths';

export const uriOf = (path: string) => `${Paths.document.uri.replace(/\/$/, '')}/${path}`;

/** Takes the picked file into the folder that already holds the map's tiles. */
export const keepSource = (id: string, picked: PickedFile): Promise<void> =>
  new File(picked.uri).move(new File(uriOf(sourcePath(id))));

export const readBase64 = (picked: PickedFile, start: number, length: number): Promise<string> =>
  readAsStringAsync(picked.uri, { encoding: 'base64', position: start, length });

export async function storeTiles(id: string, tiles: EncodedTile[]): Promise<void> {
  new Directory(uriOf(tilesFolder(id))).create({ intermediates: true, idempotent: true });
  for (const { z, x, y, base64 } of tiles) {
    await writeAsStringAsync(uriOf(`${tilesFolder(id)}/${tileName(z, x, y)}`), base64, { encoding: 'base64' });
  }
}

/** `null` where the map has no such tile. */
export async function readTileBase64(rasterUri: string, { z, x, y }: TileId): Promise<string | null> {
  const file = new File(uriOf(`${rasterUri}/${tileName(z, x, y)}`));
  return file.exists ? file.base64() : null;
}

export const tileSource = (rasterUri: string): TileOverlay['source'] =>
  uriOf(`${rasterUri}/${tileName('{z}', '{x}', '{y}')}`);

/** The ids of all maps that have files, whoever owns them. */
export async function listStoredMaps(): Promise<string[]> {
  const folder = new Directory(uriOf(MAPS_FOLDER));
  return folder.exists ? folder.list().map((entry) => entry.name) : [];
}

export const moveStoredMap = async (fromId: string, toId: string): Promise<void> =>
  new Directory(uriOf(mapFolder(fromId))).rename(toId);

export const removeStoredMap = (id: string): Promise<void> => deleteAsync(uriOf(mapFolder(id)), { idempotent: true });
