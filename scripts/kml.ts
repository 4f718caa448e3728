// Reads files of boundaries as Import does: npm run -s kml -- FILE
// It needs --conditions=import, since Node takes the app's code for CommonJS and the zip library has no such build.
import { openAsBlob } from 'node:fs';
import { foldersTo } from '@/domain/boundaries/labels';
import type { BoundaryRefusal } from '@/domain/boundaries/refusals';
import { summaryLines } from '@/domain/boundaries/summary';
import { surveyBoundaries } from '@/domain/boundaries/survey';
import { boundsOf } from '@/domain/geodesy/bounds';
import { blobSource } from '@/utils/blobSource';
import { answerEach } from './answerEach';

async function measurementsIn(file: string) {
  const { measureAll } = await surveyBoundaries(blobSource(await openAsBlob(file)));
  const measurements: object[] = [];
  const totals = await measureAll((shapes) => {
    for (const { folder, name, notes, kind, parts, measured } of shapes) {
      const { areaM2, lengthM } = measured.figures;
      const { south, west, north, east } = boundsOf(parts.flatMap(({ outline }) => outline));
      const bounds = [south, west, north, east];
      measurements.push({ folders: foldersTo(folder), name, notes, kind, areaM2, lengthM, bounds });
    }
  });
  const skipped = totals.pins + totals.tooFewPoints + totals.noGround + totals.worldSized;
  return { measurements, skipped, summary: summaryLines(totals, 'metric') };
}

await answerEach('kml', '{"file": "farm.kmz"}', ({ file }: { file: string }) =>
  measurementsIn(file).catch(({ reason, message }: BoundaryRefusal) => {
    if (!reason) throw new Error(`${file}: ${message}`);
    return { refusal: reason, message };
  }),
);
