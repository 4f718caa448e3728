import fc from 'fast-check';
import { box, partsByHand } from '@test/rings';
import { byHand, lap, lobed, noisyTrack, ORIGIN, passes, repeated } from '@test/tracks';
import { measure } from './measure';
import { onePart } from './parts';
import { planeAt } from './stereographic';

/**
 * The area of parts given as [outline, ...cutouts], slowly, by slab decomposition: between two neighbouring corners
 * or crossings in x, the edges keep their order.
 */
function slabArea(parts) {
  const edges = parts.flat().flatMap((ring) =>
    ring.flatMap(([ax, ay], i) => {
      const [bx, by] = ring[(i + 1) % ring.length];
      const slope = (by - ay) / (bx - ax);
      const spans = (x) => x > Math.min(ax, bx) && x <= Math.max(ax, bx);
      return ax === bx ? [] : [{ ring, slope, offset: ay - slope * ax, sign: Math.sign(bx - ax), spans }];
    }),
  );
  const meetings = edges.flatMap((a) =>
    edges.map((b) => (b.offset - a.offset) / (a.slope - b.slope)).filter((x, j) => a.spans(x) && edges[j].spans(x)),
  );
  const xs = [...new Set([...parts.flat(2).map(([x]) => x), ...meetings])].sort((a, b) => a - b);
  let area = 0;
  for (let k = 1; k < xs.length; k++) {
    const x = (xs[k - 1] + xs[k]) / 2;
    const levels = edges.filter(({ spans }) => spans(x)).map((edge) => [edge.slope * x + edge.offset, edge]);
    const windings = new Map();
    const covers = ([outline, ...cutouts]) => windings.get(outline) && !cutouts.some((ring) => windings.get(ring));
    levels
      .sort(([a], [b]) => a - b)
      .forEach(([y, { ring, sign }], i) => {
        if (parts.some(covers)) area += (y - levels[i - 1][0]) * (xs[k] - xs[k - 1]);
        windings.set(ring, (windings.get(ring) ?? 0) + sign);
      });
  }
  return area;
}

const areaOf = (points) => measure('area', onePart(points)).figures.areaM2;

/** So few places make corners repeat and edges overlap. */
const corner = fc.tuple(fc.nat(4), fc.nat(4)).map(([x, y]) => [25 * x, 25 * y]);

test('a tangle of repeated corners and overlapping edges has the right area, however often it is gone round', () => {
  fc.assert(
    fc.property(fc.array(corner, { minLength: 3, maxLength: 50, size: 'max' }), fc.nat(2), (route, extraLaps) => {
      expect(areaOf(byHand(repeated(route, 1 + extraLaps)))).toBeCloseTo(slabArea([[route]]), 1);
    }),
    { seed: 3, numRuns: 40 },
  );
});

test.each([
  ['laps', repeated(lap(30), 20), {}],
  ['laps with a 2 cm receiver', repeated(lobed(12, 8), 16), { receiver: 'rtk' }],
  [
    'figures of eight',
    repeated(
      [0, 2, 1, 3].map((corner) => lap(30)[corner]),
      20,
    ),
    {},
  ],
  ['laps and then laps in reverse', [...repeated(lap(30), 10), ...repeated(lap(30), 10).reverse()], {}],
  ['passes closer than the noise', passes(40, 60, 1), {}],
  ['standing still', [[0, 0]], { stands: { 0: 300 } }],
])('%s have the right area', (_, route, options) => {
  const fixes = noisyTrack(route, { speedMs: 8, ...options });
  const flat = fixes.map(planeAt(ORIGIN).project).map(({ x, y }) => [x, y]);
  expect(areaOf(fixes.map((fix) => ({ ...fix, t: null })))).toBeCloseTo(slabArea([[flat]]), 1);
});

test('a receiver that flips between two places encloses nothing', () => {
  expect(areaOf(byHand(repeated(lap(30).slice(1, 3), 60)))).toBe(0);
});

test('any parts with any cut-outs have the right net and gross area', () => {
  const part = fc.array(fc.array(corner, { maxLength: 8 }), { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(fc.array(part, { minLength: 1, maxLength: 4 }), (parts) => {
      const { areaM2, grossAreaM2 } = measure('area', partsByHand(parts)).figures;
      expect(areaM2).toBeCloseTo(slabArea(parts), 1);
      expect(grossAreaM2).toBeCloseTo(slabArea(parts.map(([outline]) => [outline])), 1);
    }),
    { seed: 4, numRuns: Number(process.env.RUNS ?? 300) },
  );
});

test.each([
  ['neighbours that share an edge', [[box(0, 0, 50, 100)], [box(50, 0, 100, 100)]], 10_000, [0]],
  ['a cut-out along the boundary', [[box(0, 0, 100, 100), box(0, 20, 30, 40)]], 9400, [0]],
  ['cut-outs that share an edge', [[box(0, 0, 100, 100), box(20, 20, 40, 40), box(40, 20, 60, 40)]], 9200, [1]],
  ['a road right across', [[box(0, 0, 100, 100), box(40, 0, 50, 100)]], 9000, [0, 0]],
  ['an island in a pond', [[box(0, 0, 100, 100), box(20, 20, 80, 80)], [box(40, 40, 60, 60)]], 6800, [1, 0]],
  ['a cut-out of the very outline', [[box(0, 0, 100, 100), box(0, 0, 100, 100)]], 0, []],
  ['the same part 300 times', Array.from({ length: 300 }, () => [box(0, 0, 100, 100)]), 10_000, [0]],
])('%s: no crack or thread is left', (_, parts, areaM2, holesByPatch) => {
  const { figures, ground } = measure('area', partsByHand(parts));
  expect(figures.areaM2).toBeCloseTo(areaM2, 1);
  expect(ground.map(({ holes }) => holes.length)).toEqual(holesByPatch);
});
