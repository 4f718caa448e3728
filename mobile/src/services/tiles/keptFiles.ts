// Kept tiles are files, as those of a GeoPDF are, since the phones' map reads nothing else.
// plugins/withSystemBackup.ts keeps their root folder out of the system's backup.
import type { TileId } from '@field-mapping/contract/tiles';
import { Directory, File, Paths } from 'expo-file-system';
// Only this call deletes off the JavaScript thread.
import { deleteAsync } from 'expo-file-system/legacy';
import { uriOf } from '@/services/geopdf/files';
import { tileName } from '@/services/geopdf/paths';
import type { TileFile, TileOverlay } from '@/types/map';

const folderUri = (folder: string) => uriOf(`kept-tiles/${folder}`);
const tileUri = (folder: string, { z, x, y }: TileId) => `${folderUri(folder)}/${tileName(z, x, y)}`;

export const freeBytes = async (): Promise<number> => Paths.availableDiskSpace;

export const hasFolder = async (folder: string): Promise<boolean> => new Directory(folderUri(folder)).exists;

/** `null` for a tile that is not there. */
export async function keptTileBytes(folder: string, tile: TileId): Promise<number | null> {
  const file = new File(tileUri(folder, tile));
  return file.exists ? file.size : null;
}

export async function readKeptTile(folder: string, tile: TileId): Promise<Uint8Array | null> {
  const file = new File(tileUri(folder, tile));
  return file.exists ? file.bytes() : null;
}

/** Each file gets its name once it is whole, so that half a tile is never read. */
export async function writeKeptTiles(folder: string, files: TileFile[]): Promise<void> {
  new Directory(folderUri(folder)).create({ intermediates: true, idempotent: true });
  for (const { tile, bytes } of files) {
    const partial = new File(`${folderUri(folder)}/partial`);
    partial.write(bytes);
    await partial.move(new File(tileUri(folder, tile)), { overwrite: true });
  }
}

export async function removeKeptTiles(folder: string, tiles: TileId[]): Promise<void> {
  await Promise.all(tiles.map((tile) => deleteAsync(tileUri(folder, tile), { idempotent: true })));
}

export const removeFolder = (folder: string): Promise<void> => deleteAsync(folderUri(folder), { idempotent: true });

export const keptSource = (folder: string): TileOverlay['source'] =>
  `${folderUri(folder)}/${tileName('{z}', '{x}', '{y}')}`;
