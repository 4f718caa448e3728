import { FARM_GEOJSON, feature, geoJson, square } from '@test/boundaryFiles';
import { zipOf } from '@test/kmlFiles';
import { about, readWhole, refusalIn } from '@test/readBoundaries';

const FARM = JSON.parse(FARM_GEOJSON);
const crsNamed = (name) => ({ type: 'name', properties: { name } });

test.each([
  ['a byte-order mark, indents and CRLF', `\ufeff${JSON.stringify(FARM, null, 2).replaceAll('\n', '\r\n')}`],
  ['UTF-16', Buffer.from(`\ufeff${FARM_GEOJSON}`, 'utf16le')],
  ['other members around the features', JSON.stringify({ meta: { features: [{}] }, ...FARM, links: [{ a: '{' }] })],
  ['CRS84', geoJson(FARM.features, { crs: crsNamed('urn:ogc:def:crs:OGC:1.3:CRS84') })],
  ['accents as letters of their own', FARM_GEOJSON.normalize('NFD')],
  ["Python's NaN for an empty cell", FARM_GEOJSON.replace('"CROP"', '"PH": NaN, "CROP"')],
  ['a list of features', JSON.stringify(FARM.features)],
  ['a zip', zipOf({ 'farm.geojson': FARM_GEOJSON })],
])('%s gives the same result', async (_, file) => {
  expect(await readWhole(file)).toEqual(await readWhole(FARM_GEOJSON));
});

test('the result does not depend on where the file is cut into pieces', async () => {
  const body = geoJson([feature({ name: 'A "}" \\', crop: '圃場 {' }), feature({ name: 'B' })]).slice(1);
  const whole = await readWhole(`{${body}`);
  expect(whole.shapes).toMatchObject([{ name: 'A "}" \\', notes: 'crop: 圃場 {' }, { name: 'B' }]);
  for (let before = 0; before < 130; before++) {
    expect(await readWhole(`{${' '.repeat(2 ** 16 - before)}${body}`)).toEqual(whole);
  }
});

test('every kind of geometry is measured or counted, also with no collection round it', async () => {
  const geometries = [feature({}).geometry, feature({}, square(), 'LineString').geometry];
  const features = [
    feature({}, [[square()], [square(100, 200)]], 'MultiPolygon'),
    feature({}, [square(), square(100, 200)], 'MultiLineString'),
    { type: 'Feature', properties: null, geometry: { type: 'GeometryCollection', geometries } },
    feature({}, [1, 1], 'Point'),
    feature({}, [square().slice(0, 2)]),
    feature({}, []),
    { type: 'Feature', geometry: null },
  ];
  expect(await readWhole(geoJson(features))).toMatchObject({
    shapes: [{ size: about(20_000) }, { size: about(800) }, { size: about(10_000) }],
    totals: { pins: 1, tooFewPoints: 3, linesInAreas: 1 },
  });
  for (const alone of [features[0], features[0].geometry]) {
    expect((await readWhole(JSON.stringify(alone))).shapes).toMatchObject([{ name: 'Area 1', size: about(20_000) }]);
  }
});

describe('a grid', () => {
  // On its central meridian, UTM's metres are 0.9996 of the ground's.
  const LINE = feature(
    {},
    [
      [500_000, 0],
      [500_000, 999.6],
    ],
    'LineString',
  );
  const crs = crsNamed('urn:ogc:def:crs:EPSG::32631');

  test.each([
    ['after the features, as GeoServer writes it', geoJson([LINE], { crs })],
    ['in the geometry, as PostGIS writes it', JSON.stringify({ ...LINE.geometry, crs })],
    ['by its address', geoJson([LINE], { crs: crsNamed('http://www.opengis.net/def/crs/EPSG/0/32631') })],
    ['by its code', geoJson([LINE], { crs: { type: 'EPSG', properties: { code: 32631 } } })],
  ])('may be named %s', async (_, file) => {
    const [{ size, parts }] = (await readWhole(file)).shapes;
    expect(size).toBeCloseTo(1000, 2);
    expect(parts[0].outline[0]).toMatchObject({ lat: expect.closeTo(0, 8), lon: expect.closeTo(3, 8) });
  });

  test.each([
    [undefined, 'there is no “crs” member'],
    [crsNamed('EPSG:99999'), '“EPSG:99999”, is not known'],
  ])('that is not known is refused with the cause', async (crs, words) => {
    expect(await refusalIn(geoJson([LINE], { crs }))).toMatchObject({ message: expect.stringContaining(words) });
  });
});

test.each([
  ['other JSON', '{"name": "field-mapping"}', 'not_kml'],
  ["Esri's JSON", '{"features": [{"attributes": {}, "geometry": {"rings": []}}]}', 'not_kml'],
  ['no features', geoJson([]), 'no_shapes'],
  ['a position with no latitude', geoJson([feature({}, [[1, 1], [2]], 'LineString')]), 'bad_coordinates'],
])('%s is refused by name', async (_, file, reason) => {
  expect((await refusalIn(file)).reason).toBe(reason);
});
