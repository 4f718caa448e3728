// Places points of GeoPDFs on WGS84, through the transform that the overlay uses: npm run -s georef -- FILE
import { readFile } from 'node:fs/promises';
import type { Pair } from '@/domain/plane';
import { readSheets } from '@/domain/georeference/readSheet';
import type { PdfRefusal } from '@/domain/georeference/refusals';
import { answerEach } from './answerEach';

interface Question {
  file: string;
  at?: Pair[];
}

async function answer({ file, at = [] }: Question) {
  const bytes = await readFile(file);
  try {
    const { pageNumber, placement } = (await readSheets(bytes)).sheets[0]!;
    return { page: pageNumber, points: at.map(placement.toWgs84).map(({ lat, lon }) => [lat, lon]) };
  } catch (error) {
    const { reason, message } = error as PdfRefusal;
    return { refusal: reason, message };
  }
}

await answerEach('georef', '{"file": "map.pdf", "at": [[x, y]]}', answer);
