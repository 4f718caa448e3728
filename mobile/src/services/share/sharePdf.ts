import { fromBase64 } from '@exodus/bytes/base64.js';
import { fileNameOf } from '@/domain/fileName';
import { groupByFolder, inFolderOrder } from '@/domain/folderGroups';
import { paperOf, reportOf } from '@/domain/report';
import { createPartsReader, inShortReads } from '@/services/storage/partsReader';
import type { FromReportPage, ToReportPage } from '@/types/report';
import type { PageLink } from '@/utils/pageLink';
import { Refusal } from '@/utils/refusal';
import { createTimeSlicer } from '@/utils/timeSlices';
import { readChosenRows, type ShareRequest } from './chosenRows';
import { findGroundCoveredM2 } from './groundCovered';
import { createImageryReader } from './reportImagery';
import { shareFile } from './shareFile';

export const PDF_STOPPED = 'The PDF could not be made. Try again, or share fewer measurements at a time.';

interface Maker {
  /** To the page in mobile/pages/report, which may still be starting. */
  link: PageLink<ToReportPage, FromReportPage>;
  onProgress(percent: number): void;
}

export async function sharePdf(request: ShareRequest, { link, onProgress }: Maker): Promise<void> {
  const { account, units, signal } = request;
  const { name, level, outermostIds, measurements: chosen } = await readChosenRows(request);
  const measurements = inFolderOrder(groupByFolder(chosen, level));
  const partsOf = createPartsReader(measurements);
  const parts = outermostIds[0] === chosen[0]!.id && chosen.length === 1 ? await partsOf(chosen[0]!) : null;
  const coveredM2 = await findGroundCoveredM2(account, outermostIds, signal);
  const paper = paperOf(new Intl.NumberFormat().resolvedOptions().locale);
  const report = reportOf({ name, level, measurements, units, coveredM2, parts }, paper, Date.now());

  const unsent = inShortReads(measurements);
  const readImagery = createImageryReader(account, createTimeSlicer(signal));
  const send = await link.connected();

  async function compose(append: (piece: Uint8Array) => void) {
    send({ type: 'start', report });
    for (;;) {
      const message = await link.take();
      switch (message.type) {
        case 'nextShapes': {
          const shapes = [];
          for (const measurement of unsent.shift()!) shapes.push(await partsOf(measurement));
          send({ type: 'shapes', shapes });
          break;
        }
        case 'imagery':
          send({ type: 'credit', text: await readImagery(message.view, (tile) => send({ type: 'tile', ...tile })) });
          break;
        case 'progress':
          onProgress(message.percent);
          break;
        case 'bytes':
          append(fromBase64(message.base64));
          break;
        case 'failed':
          throw new Refusal(PDF_STOPPED);
        case 'done':
          return;
      }
    }
  }

  await shareFile({ name: fileNameOf(name, 'pdf'), mimeType: 'application/pdf', uti: 'com.adobe.pdf', compose });
}
