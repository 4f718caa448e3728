import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
// Only these calls read a range as base64, and delete a folder, off the JavaScript thread.
import { copyAsync, deleteAsync, readAsStringAsync, writeAsStringAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import type { EncodedTile } from '@/types/geoPdf';
import type { TileOverlay } from '@/types/map';
import { mapFolder, MAPS_FOLDER, sourcePath, tileName, tilesFolder } from './paths';

const uriOf = (path: string) => `${Paths.document.uri.replace(/\/$/, '')}/${path}`;

/** iOS hands over a temporary copy. Android hands over the user's own file, which is only ever read. */
const pickIsOurs = () => Platform.OS === 'ios';

/** Takes the picked file into the map's folder, and returns its size in bytes. */
export async function keepSource(id: string, picked: DocumentPickerAsset): Promise<number> {
  new Directory(uriOf(tilesFolder(id))).create({ intermediates: true });
  const kept = new File(uriOf(sourcePath(id)));
  // `File.copy` takes a provider's stream, as from a network share or an archive, for an empty file.
  await (pickIsOurs() ? new File(picked.uri).move(kept) : copyAsync({ from: picked.uri, to: kept.uri }));
  return kept.size;
}

export async function releasePick(picked: DocumentPickerAsset): Promise<void> {
  if (pickIsOurs() && new File(picked.uri).exists) new File(picked.uri).delete();
}

export const readSourceBase64 = (id: string, start: number, length: number): Promise<string> =>
  readAsStringAsync(uriOf(sourcePath(id)), { encoding: 'base64', position: start, length });

export async function storeTiles(id: string, tiles: EncodedTile[]): Promise<void> {
  for (const { z, x, y, base64 } of tiles) {
    await writeAsStringAsync(uriOf(`${tilesFolder(id)}/${tileName(z, x, y)}`), base64, { encoding: 'base64' });
  }
}

export const tileSource = (rasterUri: string): TileOverlay['source'] =>
  uriOf(`${rasterUri}/${tileName('{z}', '{x}', '{y}')}`);

/** The ids of all maps that have files, whoever owns them. */
export async function listStoredMaps(): Promise<string[]> {
  const folder = new Directory(uriOf(MAPS_FOLDER));
  return folder.exists ? folder.list().map((entry) => entry.name) : [];
}

export const removeStoredMap = (id: string): Promise<void> => deleteAsync(uriOf(mapFolder(id)), { idempotent: true });
