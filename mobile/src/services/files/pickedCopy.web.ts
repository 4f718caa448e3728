import type { DocumentPickerAsset } from 'expo-document-picker';
import type { ByteSource } from '@/types/files';

/** A browser reads the user's own file by range, through the address that the picker made for it. */
export const takeCopy = async ({ uri }: DocumentPickerAsset): Promise<string> => uri;

export const releaseCopy = (uri: string): void => URL.revokeObjectURL(uri);

export async function fileSource(uri: string): Promise<ByteSource> {
  const blob = await (await fetch(uri)).blob();
  return {
    sizeBytes: blob.size,
    read: async (start, length) => new Uint8Array(await blob.slice(start, start + length).arrayBuffer()),
  };
}
