import { randomUUID } from 'expo-crypto';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import type { ByteSource } from '@/types/files';

const inbox = () => new Directory(Paths.cache, 'inbox');

/** Removes the copy, which may be a whole backup, that a killed import left. Call it only before any import begins. */
export async function emptyInbox(): Promise<void> {
  if (inbox().exists) inbox().delete();
}

export function releaseCopy(uri: string): void {
  const copy = new File(uri);
  if (copy.exists) copy.delete();
}

/**
 * iOS hands over a temporary copy. Android hands over the user's own file, which may be a stream with no ranges.
 * A file from another app was copied as it arrived.
 */
export async function takeCopy({ uri }: DocumentPickerAsset): Promise<string> {
  if (uri.startsWith(inbox().uri)) return uri;
  const to = new File(inbox(), randomUUID()).uri;
  try {
    inbox().create({ idempotent: true });
    if (Platform.OS === 'ios') await new File(uri).move(new File(to));
    // `File.copy` takes a provider's stream, as from a network share or an archive, for an empty file.
    else await copyAsync({ from: uri, to });
    return to;
  } catch (error) {
    releaseCopy(to);
    throw error;
  }
}

/** For a file that will not be read. */
export function dropPicked({ uri }: DocumentPickerAsset): void {
  if (Platform.OS === 'ios') releaseCopy(uri);
}

export async function fileSource(uri: string): Promise<ByteSource> {
  const file = new File(uri);
  const sizeBytes = file.size;
  async function read(start: number, length: number) {
    if (start >= sizeBytes) return new Uint8Array();
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = start;
      return handle.readBytes(Math.min(length, sizeBytes - start));
    } finally {
      handle.close();
    }
  }
  return { sizeBytes, read };
}
