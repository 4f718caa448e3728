// Lays out a report that the app has worded, and hands back the PDF.
import { toBase64 } from '@exodus/bytes/base64.js';
import type { FromReportPage, ToReportPage } from '@/types/report';
import { converseWithApp } from '../bridge';
import { writeReport, type ImageryReader } from './document';
import { figureOf, type Figure } from './figure';
import { createMosaic } from './imagery';

const BYTES_PER_MESSAGE = 2 ** 18;
/** The part of the progress bar that reading the shapes fills. */
const READING_SHARE = 0.2;

const { send, receive } = converseWithApp<ToReportPage, FromReportPage>();

let sentPercent = 0;
function tellProgress(share: number): void {
  const percent = Math.floor(100 * share);
  if (percent !== sentPercent) send({ type: 'progress', percent });
  sentPercent = percent;
}

const readImagery: ImageryReader = async (view, mostBytes) => {
  const mosaic = createMosaic(view);
  send({ type: 'imagery', view });
  let message;
  while ((message = await receive('tile', 'credit')).type === 'tile') await mosaic.add(message);
  const jpeg = mosaic.toJpeg(mostBytes);
  return jpeg && { jpeg, credit: message.text };
};

async function makeFile(): Promise<void> {
  const { report } = await receive('start');
  const figures: Figure[] = [];
  while (figures.length < report.items.length) {
    send({ type: 'nextShapes' });
    for (const parts of (await receive('shapes')).shapes) figures.push(figureOf(report.items[figures.length]!, parts));
    tellProgress((READING_SHARE * figures.length) / report.items.length);
  }
  const onProgress = (share: number) => tellProgress(READING_SHARE + (1 - READING_SHARE) * share);
  const bytes = await writeReport(report, figures, { readImagery, onProgress });
  for (let start = 0; start < bytes.length; start += BYTES_PER_MESSAGE) {
    send({ type: 'bytes', base64: toBase64(bytes.subarray(start, start + BYTES_PER_MESSAGE)) });
  }
}

makeFile().then(
  () => send({ type: 'done' }),
  () => send({ type: 'failed' }),
);
