import type { ByteSource } from '@/types/files';

export const blobSource = (blob: Blob): ByteSource => ({
  sizeBytes: blob.size,
  read: async (start, length) => new Uint8Array(await blob.slice(start, start + length).arrayBuffer()),
});
