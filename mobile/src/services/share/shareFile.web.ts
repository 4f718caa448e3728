import type { OutgoingFile } from './outgoingFile';

let lastUrl = '';

export function emptyOutbox(): void {
  URL.revokeObjectURL(lastUrl);
}

/** Downloads the file. */
export async function shareFile({ name, mimeType, compose }: OutgoingFile): Promise<void> {
  emptyOutbox();
  const parts: BlobPart[] = [];
  await compose((piece) => parts.push(piece as BlobPart));
  lastUrl = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  Object.assign(document.createElement('a'), { href: lastUrl, download: name }).click();
}
