import fc from 'fast-check';
import { box, partsByHand } from '@test/rings';
import { slabArea } from '@test/slabArea';
import { tangledPart } from '@test/tangles';
import { ORIGIN } from '@test/tracks';
import { summaryOf } from '../shapeSummary';
import { groundCoveredM2 } from './groundCovered';

/** Each field is given as [outline, ...cutouts]. */
async function coverOf(fields, origin?) {
  const parts = partsByHand(fields, origin);
  const areas = parts.map((part, shapeId) => {
    const { figures, bounds } = summaryOf({ kind: 'area', parts: [part] });
    return { shapeId, ...figures, ...bounds };
  });
  const readParts = jest.fn(async (ids) => ids.map((id) => [parts[id]]));
  return { coveredM2: await groundCoveredM2(areas, { readParts, pause: async () => {} }), readParts };
}

test.each([ORIGIN, { lat: -17, lon: 179.9996 }])('any fields at %j cover the area of their union', (origin) =>
  fc.assert(
    fc.asyncProperty(fc.array(tangledPart, { maxLength: 5 }), async (fields) => {
      const twice = [...fields, [box(0, 0, 50, 50)], [box(0, 0, 50, 50)]];
      expect((await coverOf(twice, origin)).coveredM2).toBeCloseTo(slabArea(twice), 0);
    }),
    { seed: 2, numRuns: 50 },
  ),
);

test.each([
  ['share an edge', [box(100, 0, 200, 100)], null],
  ['overlap by 0.4 %', [box(99.2, 0, 199.2, 100)], null],
  ['overlap by 0.6 %', [box(98.8, 0, 198.8, 100)], expect.closeTo(19_780, 0)],
  ['lie one in the other’s cut-out', [box(40, 40, 50, 50)], null],
])('two fields that %s', async (_, second, coveredM2) => {
  expect(await coverOf([[box(0, 0, 100, 100), box(40, 40, 50, 50)], second])).toMatchObject({ coveredM2 });
});

test('the points of fields that lie apart are never read', async () => {
  const { coveredM2, readParts } = await coverOf([[box(0, 0, 90, 90)], [box(100, 0, 190, 90)], [box(0, 100, 90, 190)]]);
  expect([coveredM2, readParts.mock.calls]).toEqual([null, []]);
});
