import { readPlacemarks, signedAreaM2 } from '@test/kml';
import { kmlOf, measurementOf } from '@test/measurements';
import { box } from '@test/rings';
import { byHand, lap, straight } from '@test/tracks';
import fc from 'fast-check';

const SQUARE = lap(100).slice(0, 4);

async function exported(kind, points, fields?, units?) {
  const placemarks = readPlacemarks(await kmlOf([measurementOf(kind, points, fields)], units));
  expect(placemarks).toHaveLength(1);
  return placemarks[0];
}

const tupleOf = ({ lon, lat, elevM }) => [expect.closeTo(lon, 7), expect.closeTo(lat, 7), elevM ?? 0];

describe('geometry', () => {
  test('an area is one ring of lon,lat,elev that repeats its first point', async () => {
    const points = byHand(SQUARE).map((point, index) => ({ ...point, elevM: 570.25 + index }));
    expect(await exported('area', points)).toMatchObject({
      geometry: 'Polygon',
      paths: [[...points, points[0]].map(tupleOf)],
    });
  });

  test('a clockwise outline is written anticlockwise from the same first point', async () => {
    const points = byHand(SQUARE.toReversed());
    expect((await exported('area', points)).paths).toEqual([[0, 3, 2, 1, 0].map((index) => tupleOf(points[index]))]);
  });

  test('a line keeps its order, with 0 for an unknown height, and is clamped to the ground', async () => {
    const points = byHand(SQUARE.toReversed()).map((point, index) => ({ ...point, elevM: [null, -3.5, 0, 12][index] }));
    expect(await exported('distance', points)).toMatchObject({ geometry: 'LineString', paths: [points.map(tupleOf)] });
    expect(await kmlOf([measurementOf('distance', points)])).toContain('<altitudeMode>clampToGround</altitudeMode>');
  });

  test.each([1000, 1001, 2500])('a line of %i points keeps each one, in order', async (count) => {
    const points = byHand(Array.from({ length: count }, (_, index) => [3 * index, index % 7]));
    expect((await exported('distance', points)).paths).toEqual([points.map(tupleOf)]);
  });

  test('coordinates next to zero are plain decimals, and longitudes stay within 180°', async () => {
    const [point] = byHand(SQUARE);
    const points = [
      { ...point, lat: 1e-7, lon: 180.5 },
      { ...point, lat: 0, lon: -2e-7 },
    ];
    expect(await kmlOf([measurementOf('distance', points)])).toContain(
      '>-179.500000000000,0.000000100000,0 -0.000000200000,0.000000000000,0<',
    );
  });

  test('the small overlap where a walk closes leaves the recorded points', async () => {
    const points = byHand([
      [-3, 0],
      [100, 0],
      [100, 100],
      [0, 100],
      [0, -3],
    ]);
    const { paths, description } = await exported('area', points);
    expect(paths).toEqual([[...points, points[0]].map(tupleOf)]);
    expect(description).not.toContain('crosses');
  });

  test.each([
    [
      'a bow tie',
      [
        [0, 0],
        [100, 100],
        [100, 0],
        [0, 100],
      ],
      'MultiGeometry',
      2,
      5000,
    ],
    ['two laps', [...SQUARE, [-1, -1], [101, -1], [101, 101], [-1, 101]], 'Polygon', 1, 102 * 102 - 25.5],
    [
      'a ring round a pond, with ends that overlap',
      [
        [0, 0],
        [100, 0],
        [100, 100],
        [0, 100],
        [0, 10],
        [20, 10],
        [20, 80],
        [80, 80],
        [80, 20],
        [-10, 20],
        [-10, 0],
      ],
      'Polygon',
      2,
      6600,
    ],
  ])('%s is written as the ground that it encloses', async (_, route, geometry, rings, areaM2) => {
    const { paths, ...placemark } = await exported('area', byHand(route));
    expect(placemark.description).toContain('lines cross or touch');
    expect([placemark.geometry, paths.length]).toEqual([geometry, rings]);
    expect(signedAreaM2(paths)).toBeCloseTo(areaM2, -1);
  });

  test("any outline's area in another program is within 0.5 % of ours", async () => {
    const corner = fc.tuple(fc.integer({ min: -500, max: 500 }), fc.integer({ min: -500, max: 500 }));
    const origin = fc.constantFrom({ lat: -15.6, lon: -47.7 }, { lat: -16.8, lon: 180 }, { lat: 69, lon: 19 });
    await fc.assert(
      fc.asyncProperty(fc.array(corner, { minLength: 3, maxLength: 9 }), origin, async (route, place) => {
        const { points, figures } = measurementOf('area', byHand(route, place));
        fc.pre(figures.areaM2 > 500);
        const { paths } = await exported('area', points);
        expect(Math.abs(signedAreaM2(paths) / figures.areaM2 - 1)).toBeLessThan(0.0051);
      }),
      { seed: 5 },
    );
  });
});

describe('text', () => {
  test('the description gives the figures, method, date and notes', async () => {
    const { description } = await exported('area', byHand(SQUARE), { notes: 'Soy\r\nwet corner' });
    expect(description.split('<br>')).toEqual([
      ...['Area: 1.00 ha (10,000 m²)', 'Perimeter: 400.0 m', 'Points: 4', 'Method: Manual', 'Created: 6 Jan 2027'],
      ...['', 'No heights are known: 0 stands in for them.'],
      ...['', 'Soy', 'wet corner'],
    ]);
  });

  test("a walk's description states its uncertainty and the edges that were not walked", async () => {
    const points = byHand(SQUARE).map((point, index) => ({ ...point, afterGap: index === 2 }));
    const figures = { ...measurementOf('area', points).figures, areaUncertaintyM2: 1800 };
    const { description } = await exported('area', points, { figures, method: 'gps' });
    expect(description).toMatch(
      /^Area: 1.00 ha ± 0.18 ha .*Not walked: 100.0 m<br>Closing edge: 100.0 m<br>Method: GPS/,
    );
  });

  test('the description tells a height of 0 from an unknown one', async () => {
    const withHeights = (...heightsM) => byHand(SQUARE).map((point, index) => ({ ...point, elevM: heightsM[index] }));
    expect((await exported('area', withHeights(0, 0, 0, 0))).description).not.toContain('height');
    expect((await exported('area', withHeights(0, null, 3, null))).description).toContain('height of 2 of the points');
  });

  test('figures follow the chosen units', async () => {
    expect((await exported('distance', byHand(straight(3218.688)), {}, 'imperial')).description).toMatch(
      /^Length: 2.00 mi<br>/,
    );
  });

  test('notes stay text in a viewer that renders HTML', async () => {
    const { description } = await exported('area', byHand(SQUARE), { notes: '<img src=x onerror=alert(1)> ]]> &amp;' });
    expect(description).toMatch(/<br>&lt;img src=x onerror=alert\(1\)&gt; ]]&gt; &amp;amp;$/);
  });

  test('what XML cannot hold is dropped, and every script is kept', async () => {
    const name = 'a\u0000\u001b\u0085\uffffb\ud83c 🌱 田 حقل';
    expect((await exported('area', byHand(SQUARE), { name })).name).toBe('ab 🌱 田 حقل');
  });

  test('any printable name comes back as it was typed', async () => {
    await fc.assert(
      fc.asyncProperty(fc.string({ minLength: 1 }), async (name) => {
        expect((await exported('distance', byHand(straight(9)), { name, notes: name })).name).toBe(name);
      }),
      { seed: 5 },
    );
  });
});

test('folders nest, each written once, in the order of their names', async () => {
  const folder = (name) => ({ id: name, name });
  const filed = (name, ...path) => measurementOf('area', byHand(SQUARE), { name, path: path.map(folder) });
  const kml = await kmlOf([
    filed('a', 'Silva', 'Farm 10'),
    filed('b', 'Silva'),
    filed('c', 'Silva', 'Farm 2', '<2027>'),
    filed('d', 'Silva', 'Farm 10'),
  ]);
  expect(readPlacemarks(kml).map(({ folders, name }) => [...folders, name].join('/'))).toEqual([
    'Silva/Farm 2/<2027>/c',
    'Silva/Farm 10/a',
    'Silva/Farm 10/d',
    'Silva/b',
  ]);
  expect(kml.match(/<Folder>/g)).toHaveLength(4);
});

test('a field with a pond states its gross, cut-out and net area, and has the pond as a hole', async () => {
  const field = measurementOf('area', byHand(SQUARE), { cutouts: [byHand(box(20, 20, 60, 70))] });
  const [{ description, paths }] = readPlacemarks(await kmlOf([field]));
  expect(description).toContain('Gross area: 1.00 ha<br>Cut out: 0.20 ha<br>Net area: 0.80 ha<br>Perimeter: 400.0 m');
  expect(description).not.toContain('cross or touch');
  expect(paths.map((ring) => [ring.length, Math.round(signedAreaM2([ring]))])).toEqual([
    [5, 10_000],
    [5, -2000],
  ]);
});
