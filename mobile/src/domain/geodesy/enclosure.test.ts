import fc from 'fast-check';
import { byHand, lap, lobed, noisyTrack, ORIGIN, passes, repeated } from '@test/tracks';
import { enclose } from './enclosure';
import { planeAt } from './stereographic';
import { ringOf } from './ring';

/** The enclosed area, slowly: between two neighbouring corners or crossings in x, the edges keep their order. */
function slabArea(route) {
  const edges = route.flatMap(([ax, ay], i) => {
    const [bx, by] = route[(i + 1) % route.length];
    const slope = (by - ay) / (bx - ax);
    const edge = { slope, offset: ay - slope * ax, sign: Math.sign(bx - ax) };
    return ax === bx ? [] : [{ ...edge, spans: (x) => x > ax !== x > bx }];
  });
  const meetings = edges.flatMap((a) =>
    edges.map((b) => (b.offset - a.offset) / (a.slope - b.slope)).filter((x, j) => a.spans(x) && edges[j].spans(x)),
  );
  const xs = [...new Set([...route.map(([x]) => x), ...meetings])].sort((a, b) => a - b);
  let area = 0;
  for (let k = 1; k < xs.length; k++) {
    const x = (xs[k - 1] + xs[k]) / 2;
    const levels = edges.filter(({ spans }) => spans(x)).map(({ slope, offset, sign }) => [slope * x + offset, sign]);
    let winding = 0;
    levels
      .sort(([a], [b]) => a - b)
      .forEach(([y, sign], i) => {
        if (winding !== 0) area += (y - levels[i - 1][0]) * (xs[k] - xs[k - 1]);
        winding += sign;
      });
  }
  return area;
}

const areaOf = (points) => enclose(points, 0)?.areaM2 ?? Math.abs(ringOf(points).signedAreaM2);

test('a tangle of repeated corners and overlapping edges has the right area, however often it is gone round', () => {
  const corner = fc.tuple(fc.nat(4), fc.nat(4)).map(([x, y]) => [25 * x, 25 * y]);
  fc.assert(
    fc.property(fc.array(corner, { minLength: 3, maxLength: 50, size: 'max' }), fc.nat(2), (route, extraLaps) => {
      expect(areaOf(byHand(repeated(route, 1 + extraLaps)))).toBeCloseTo(slabArea(route), 1);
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
  expect(areaOf(fixes)).toBeCloseTo(slabArea(flat), 1);
});

test('a receiver that flips between two places encloses nothing', () => {
  expect(areaOf(byHand(repeated(lap(30).slice(1, 3), 60)))).toBe(0);
});
