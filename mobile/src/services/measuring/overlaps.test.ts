import { addMeasurement, editMeasurement } from '@test/library';
import { box, partsByHand, shifted } from '@test/rings';
import { lap, noisyTrack, ORIGIN } from '@test/tracks';
import fc from 'fast-check';
import { describeOverlaps } from '@/domain/draft/neighbours';
import { newDraft, withEdit } from '@/domain/draft/draft';
import { finished } from '@/domain/draft/finish';
import { measure } from '@/domain/geodesy/measure';
import { createFolder } from '../storage/library/nodes';
import { deleteNodes } from '../storage/library/operations';
import { findOverlaps } from './overlaps';

let [account, accounts] = ['', 0];
const renew = () => void (account = `user${accounts++}@farm.test`);
beforeEach(renew);

const HECTARE = box(0, 0, 100, 100);
const shape = (route, origin = ORIGIN) => partsByHand([[route]], origin);
const save = (name, route, { origin, ...rest } = {}) =>
  addMeasurement(account, { name, parts: shape(route, origin), ...rest });
const check = (parts, ownId = 'new', folderId = null) =>
  findOverlaps(account, folderId, ownId, { parts, ...measure('area', parts) });
const words = async (route) => describeOverlaps(await check(shape(route)), 'metric');

test('names each overlap with its size, and the trimmed area overlaps nothing', async () => {
  await save('East', box(95, -10, 200, 110));
  await save('West', box(-100, -10, 20, 110));
  await save('North', box(20, 100, 95, 200));
  expect(await words(HECTARE)).toBe('Overlaps “West” by 0.20 ha, “East” by 500 m². Trimmed, it is 0.75 ha.');
  expect((await check((await check(shape(HECTARE))).trim.parts)).overlaps).toEqual([]);
});

test.each([1, 2])(
  'of two walks that criss-cross, the trimmed one can be saved and overlaps no more (seed %i)',
  async (seed) => {
    const walked = (eastM, seed) => {
      const fixes = noisyTrack(shifted(lap(300), eastM, 0), { seed, speedMs: 3 });
      return [
        {
          outline: fixes.map(({ speedMs, t, ...fix }) => ({ ...fix, t: new Date(t).toISOString(), afterGap: false })),
          cutouts: [],
        },
      ];
    };
    await addMeasurement(account, { name: 'West', parts: walked(0, seed) });
    // With these seeds the receivers drift about 4 m apart.
    const east = walked(296, seed + 100);
    const { overlaps, trim } = await check(east);
    const draft = withEdit(newDraft({ id: 'new', kind: 'area', tool: 'gps', createdAt: '' }), {
      type: 'reshape',
      parts: trim.parts,
    });
    const { problem, parts, figures } = finished(draft, 0).report;
    expect([problem, (await check(parts)).overlaps]).toEqual([null, []]);
    expect(figures.areaM2 + overlaps[0].commonM2).toBeCloseTo(measure('area', east).figures.areaM2, -1);
  },
);

test('passes over other folders and accounts, lines, deleted and replaced shapes, and the area itself', async () => {
  const folderId = await createFolder(account, null, '2026');
  await save('Last season', HECTARE, { folderId });
  await addMeasurement('other@farm.test', { name: 'Theirs', parts: shape(HECTARE) });
  await save('Fence', HECTARE, { kind: 'distance' });
  await deleteNodes(account, [await save('Deleted', HECTARE)]);
  await editMeasurement(account, await save('Moved', HECTARE), { parts: shape(shifted(HECTARE, 500, 0)) });
  const own = await save('Own', HECTARE);
  expect((await check(shape(HECTARE), own)).overlaps).toEqual([]);
  expect((await check(shape(HECTARE), own, folderId)).overlaps).toMatchObject([{ name: 'Last season' }]);
});

test('a second walk of the same field is named, and only its neighbours trim it', async () => {
  await save('Copy', shifted(HECTARE, 2, 2));
  expect(await words(HECTARE)).toMatch(/^Overlaps “Copy” by 0.96\d* ha \(the same ground\)\. The folder’s total/);
  await save('East', box(90, -10, 200, 110));
  expect((await check(shape(HECTARE))).trim.areaM2).toBeCloseTo(9000, 0);
});

test('a field is not trimmed to nothing by its own pieces', async () => {
  for (const westM of [1, 26, 51, 76]) await save(`Strip ${westM}`, box(westM, 0, westM + 25, 100));
  expect(await words(HECTARE)).toMatch(/, and 1 other area\. The folder’s total will count that twice\.$/);
});

test('finds an overlap between areas of any size, anywhere', () => {
  const origin = fc.constantFrom(ORIGIN, { lat: -17, lon: 179.999 }, { lat: -17, lon: -179.999 }, { lat: 70, lon: 0 });
  const [side, way] = [fc.constantFrom(50, 1100, 3300, 9000), fc.constantFrom(-1, 1)];
  return fc.assert(
    fc.asyncProperty(origin, side, side, way, way, async (origin, savedM, ownM, east, north) => {
      renew();
      const corner = (sideM, sign) => box(-10, -10, sideM, sideM).map(([x, y]) => [sign * east * x, sign * north * y]);
      await save('Saved', corner(savedM, 1), { origin });
      expect((await check(shape(corner(ownM, -1), origin))).overlaps).toMatchObject([
        { commonM2: expect.closeTo(400, -1) },
      ]);
    }),
    { seed: 3, numRuns: 80 },
  );
});
