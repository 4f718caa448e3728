import { randomUUID } from 'expo-crypto';
import { boundsAround } from '@/domain/geodesy/bounds';
import { MAX_FILE_BYTES } from '@/domain/georeference/limits';
import { leftOutLines, pageName } from '@/domain/georeference/pages';
import { pdfTooLarge } from '@/domain/georeference/refusals';
import { formatCount } from '@/domain/units';
import { titleOf } from '@/services/files/pickedFile';
import type { DrawnPages, FromRenderer, ToRenderer } from '@/types/geoPdf';
import type { ImportJob, ImportReport } from '@/types/import';
import { Refusal } from '@/utils/refusal';
import { keepSource, readBase64, storeTiles } from './files';
import { refillMissing } from './missing';
import { insertGeoPdfs } from './records';
import { whileImporting } from './sweep';

/** The page that reads and draws the PDF. */
export interface Renderer {
  send(message: ToRenderer): void;
  /** Rejects once the page has stopped, or the import is cancelled. */
  take(): Promise<FromRenderer>;
}

export interface GeoPdfOptions {
  /** Starts the page, which only a PDF needs. */
  openRenderer(): Promise<Renderer>;
  /** The GeoPDF without files that the user picked this file for. */
  missingId?: string;
}

export const RENDERER_STOPPED = 'The map could not be drawn. This device may be short of memory, or need an update.';

async function serve(
  { file, onProgress }: ImportJob,
  { send, take }: Renderer,
  idOf: (pageNumber: number) => string,
): Promise<DrawnPages> {
  send({ type: 'start', sizeBytes: file.sizeBytes });
  for (;;) {
    const message = await take();
    switch (message.type) {
      case 'read':
        send({ type: 'bytes', base64: await readBase64(file, message.start, message.length) });
        break;
      case 'tiles':
        await storeTiles(idOf(message.pageNumber), message.tiles);
        send({ type: 'stored' });
        break;
      case 'done':
        return message;
      case 'refused':
        throw new Refusal(message.message);
      case 'failed':
        throw new Refusal(RENDERER_STOPPED);
    }
    onProgress(message.progress);
  }
}

/** The records are written last. An import that fails or is cancelled leaves only files, which the sweep removes. */
export async function importGeoPdf(job: ImportJob, { openRenderer, missingId }: GeoPdfOptions): Promise<ImportReport> {
  const { account, folderId, file } = job;
  if (file.sizeBytes > MAX_FILE_BYTES) throw pdfTooLarge();

  return whileImporting(async (spare) => {
    const ids: string[] = [];
    const idOf = (pageNumber: number) => (ids[pageNumber] ??= spare(randomUUID()));
    const { maps, leftOut } = await serve(job, await openRenderer(), idOf);
    const title = titleOf(file);
    const drawn = maps.map(({ pageNumber, ...sheet }) => ({
      ...sheet,
      id: idOf(pageNumber),
      name: maps.length > 1 ? pageName(title, pageNumber) : title,
    }));
    await keepSource(drawn[0]!.id, file);
    job.onProgress(1);
    const fresh = await refillMissing(account, drawn, missingId);
    const added = await insertGeoPdfs(account, { folderId, title }, fresh);
    const refilled = drawn.length - fresh.length;
    const lines = [
      fresh.length > 0 && `${formatCount(fresh.length, 'map')} imported`,
      refilled > 0 && `Brought back the files of ${formatCount(refilled, 'GeoPDF')}`,
      ...leftOutLines(leftOut),
    ].filter((line) => line !== false);
    return { lines, shown: added ?? { fit: boundsAround(drawn.map(({ bounds }) => bounds)) } };
  });
}
