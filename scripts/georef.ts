// Places points of GeoPDFs on WGS84, through the transform that the overlay uses: npm run -s georef -- FILE
import { readFile } from 'node:fs/promises';
import type { Xy } from '@/domain/plane';
import { readSheet } from '@/domain/georeference/readSheet';
import type { PdfRefusal } from '@/domain/georeference/refusals';

interface Question {
  file: string;
  at?: Xy[];
}

async function answer({ file, at = [] }: Question) {
  const bytes = await readFile(file);
  try {
    const { pageNumber, placement } = await readSheet(bytes);
    return { page: pageNumber, points: at.map(placement.toWgs84).map(({ lat, lon }) => [lat, lon]) };
  } catch (error) {
    const { reason, message } = error as PdfRefusal;
    return { refusal: reason, message };
  }
}

try {
  const [, , path] = process.argv;
  if (!path) throw new Error('Usage: npm run -s georef -- FILE, a JSON array of {"file": "map.pdf", "at": [[x, y]]}');
  const replies = [];
  for (const question of JSON.parse(await readFile(path, 'utf8')) as Question[]) replies.push(await answer(question));
  console.log(JSON.stringify(replies));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
