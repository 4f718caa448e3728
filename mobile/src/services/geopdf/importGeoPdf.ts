import { randomUUID } from 'expo-crypto';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { MAX_FILE_BYTES, MAX_FILE_MB } from '@/domain/georeference/limits';
import { fitName, nameProblem } from '@/domain/library/names';
import type { FromRenderer, PlacedSheet, ToRenderer } from '@/types/geoPdf';
import type { Mailbox } from '@/utils/mailbox';
import { Refusal } from '@/utils/refusal';
import { keepSource, readSourceBase64, releasePick, storeTiles } from './files';
import { insertGeoPdf } from './records';
import { whileImporting } from './sweep';

/** The page that reads and draws the PDF. Closing its mailbox ends the import. */
export interface Renderer {
  send(message: ToRenderer): void;
  mailbox: Mailbox<FromRenderer>;
}

export const RENDERER_STOPPED = 'The map could not be drawn. This device may be short of memory, or need an update.';

/** `null` if the user closes the picker. */
export async function pickPdf(): Promise<DocumentPickerAsset | null> {
  // Messengers and cloud drives often hand a PDF over with no type of its own.
  const type = ['application/pdf', 'application/octet-stream'];
  // By default the picker would copy the file before its size could be checked.
  const { assets } = await getDocumentAsync({ type, copyToCacheDirectory: false, base64: false });
  return assets?.[0] ?? null;
}

export function mapNameOf(picked: DocumentPickerAsset): string {
  const name = fitName(picked.name.replace(/\.pdf$/i, ''));
  return nameProblem(name) ? 'Map' : name;
}

function checkSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) throw new Refusal(`This file is larger than ${MAX_FILE_MB} MB`);
}

async function serve(
  id: string,
  { send, mailbox }: Renderer,
  onProgress: (share: number) => void,
): Promise<PlacedSheet> {
  for (;;) {
    const message = await mailbox.take();
    switch (message.type) {
      case 'read':
        send({ type: 'bytes', base64: await readSourceBase64(id, message.start, message.length) });
        break;
      case 'tiles':
        await storeTiles(id, message.tiles);
        send({ type: 'stored' });
        break;
      case 'done':
        return message.sheet;
      case 'refused':
        throw new Refusal(message.message);
      case 'failed':
        throw new Refusal(RENDERER_STOPPED);
    }
    onProgress(message.progress);
  }
}

interface Import {
  account: string;
  folderId: string | null;
  picked: DocumentPickerAsset;
  /** Starts the page, which a file that is too large never needs. */
  openRenderer(): Promise<Renderer>;
  onProgress(share: number): void;
}

/** The record is written last, so an import that ends in any other way leaves nothing that a sweep will not take. */
export async function importGeoPdf({ account, folderId, picked, openRenderer, onProgress }: Import): Promise<void> {
  const id = randomUUID();
  try {
    checkSize(picked.size ?? 0);
    await whileImporting(id, async () => {
      const sizeBytes = await keepSource(id, picked);
      // Some of Android's providers do not tell a file's size.
      checkSize(sizeBytes);
      const renderer = await openRenderer();
      renderer.send({ type: 'start', sizeBytes });
      const sheet = await serve(id, renderer, onProgress);
      await insertGeoPdf(account, { id, folderId, name: mapNameOf(picked), ...sheet });
    });
  } finally {
    await releasePick(picked);
  }
}
