import { FARM_GPX, gpx, gpxPoints, positionsOf, segment, square } from '@test/boundaryFiles';
import { tag, tuple } from '@test/kmlFiles';
import { about, readWhole, refusalIn } from '@test/readBoundaries';

const north = (metres, heightM?) => [...positionsOf(tuple(0, metres))[0], heightM];

test('a track and a route are a distance each, and waypoints are counted', async () => {
  const file = FARM_GPX.replace(
    '<trk>',
    `${tag('metadata', tag('name', 'Trip'))}${gpxPoints('wpt', [[1, 1, 9]])}<trk>`,
  );
  expect(await readWhole(file)).toMatchObject({
    shapes: [
      { name: 'Talhão 1', kind: 'distance', size: about(800) },
      { name: 'Creek', kind: 'distance', size: about(400) },
    ],
    totals: { pins: 1 },
  });
});

test('a straight edge joins segments, heights are kept, and a fix at 0, 0 is none', async () => {
  const segments = [[north(0, 612.5), [0, 0], north(100)], [], [north(300, -12), north(350, 640)]].map(segment);
  const [{ size, parts }] = (await readWhole(gpx(tag('trk', ...segments)))).shapes;
  expect(size).toEqual(about(350));
  expect(parts[0].outline.map(({ elevM, afterGap }) => [elevM, afterGap])).toEqual([
    [612.5, false],
    [null, false],
    [-12, true],
    [640, false],
  ]);
});

test("a track's own texts become its notes, and those of its points do not", async () => {
  const points = square().map(
    ([lon, lat]) => `<rtept lon=' ${lon}' lat='${lat}'><name>P</name><cmt>Turn</cmt></rtept>`,
  );
  const route = tag(
    'rte',
    tag('desc', 'P&lt;K'),
    tag('cmt', 'Wet'),
    '<link href="https://farm.test/?a=1&amp;b=2"><text>Lab</text><type>text/html</type></link>',
    tag('extensions', tag('ogr:crop', 'Soy'), tag('gpxx:RouteExtension', tag('gpxx:DisplayColor', 'Red'))),
    ...points,
  );
  expect((await readWhole(gpx(route))).shapes).toMatchObject([
    { name: 'Distance 1', notes: 'P<K\ncomment: Wet\nlink: https://farm.test/?a=1&b=2\ncrop: Soy', size: about(400) },
  ]);
});

test.each([
  ['waypoints alone', gpx(gpxPoints('wpt', square())), 'no_shapes'],
  ['decimal commas', FARM_GPX.replaceAll('47.', '47,'), 'bad_coordinates'],
])('%s is refused by name', async (_, file, reason) => {
  expect((await refusalIn(file)).reason).toBe(reason);
});
