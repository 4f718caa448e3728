import { buildPdf, utmSheet } from '@test/geoPdfs';
import fc from 'fast-check';
import { deflateSync } from 'node:zlib';
import { createExcerpter, needsExcerpts } from './excerpts';
import { createCropper } from '@/domain/georeference/picture';
import { boxOf } from '@/domain/plane';
import { readSheet } from '@test/firstSheet';

const sheetOf = (pictures, entries = '') => readSheet(buildPdf({ entries: `${utmSheet().iso} ${entries}`, pictures }));
const picture = (side, filter, text = 'pixels') => ({ width: side, height: side, filter, data: Buffer.from(text) });

test.each([
  [false, 'few pixels', Array(3).fill(picture(4000, 'DCTDecode'))],
  [true, 'many pictures', Array(4).fill(picture(4000, 'DCTDecode'))],
  [true, 'one large deflated picture', [picture(5000, 'FlateDecode')]],
  [false, 'one large JPEG, which every piece would decode again', [picture(5000, 'DCTDecode')]],
])('excerpts are made (%s) for %s', async (wanted, _, pictures) =>
  expect(needsExcerpts(await sheetOf(pictures))).toBe(wanted),
);

test('an excerpt holds the pictures in its region and those with no known place, and keeps every decimal', async () => {
  const pictures = ['West', 'East', 'Pattern'].map((name) => picture(3000, 'DCTDecode', name));
  const placings = [[[100, 0, 0, 100, 0, 0]], [[100, 0, 0, 100, 100, 0]]];
  const excerptFor = createExcerpter(await sheetOf(pictures, '/Scale 0.00000125'), placings);
  const between = async (minX, maxX) => {
    const bytes = await excerptFor({ minX, maxX, minY: 0, maxY: 50 });
    return (
      bytes &&
      Buffer.from(bytes)
        .toString()
        .match(/West|East|Pattern|0\.00000125/g)
        .sort()
    );
  };
  expect(await between(110, 150)).toEqual(['0.00000125', 'East', 'Pattern']);
  expect(await between(150, 190)).toBeNull();
  expect(await between(50, 99.9)).toEqual(['0.00000125', 'East', 'Pattern', 'West']);
});

test('crops have the pixels of their boxes, in any order', async () => {
  const SIDE = 150;
  const raw = Buffer.from(fc.sample(fc.nat(255), { seed: 1, numRuns: 3 * SIDE ** 2 }));
  const { content } = await sheetOf([{ ...picture(SIDE, 'FlateDecode'), data: deflateSync(raw) }]);
  const crop = createCropper(content.pictures[0]);
  const corner = fc.tuple(fc.nat(SIDE), fc.nat(SIDE));
  await fc.assert(
    fc.asyncProperty(corner, corner, async (...corners) => {
      const { minX, minY, maxX, maxY } = boxOf(corners);
      const rows = Array.from({ length: maxY - minY }, (_, y) => raw.subarray(3 * SIDE * (minY + y)));
      const wanted = Buffer.concat(rows.map((row) => row.subarray(3 * minX, 3 * maxX)));
      expect(wanted.equals((await crop(boxOf(corners))).data)).toBe(true);
    }),
    { seed: 1 },
  );
});
