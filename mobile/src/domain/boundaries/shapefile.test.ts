import { clockwise, dbfOf, FARM_GEOJSON, FARM_LAYER, layerOf, square, WGS84_PRJ } from '@test/boundaryFiles';
import { zipOf } from '@test/kmlFiles';
import { about, readWhole, refusalIn } from '@test/readBoundaries';

const without = (...names) => Object.fromEntries(Object.entries(FARM_LAYER).filter(([name]) => !names.includes(name)));
const renamed = (rename) =>
  Object.fromEntries(Object.entries(FARM_LAYER).map(([name, bytes]) => [rename(name), bytes]));
const shapesIn = async (files) => (await readWhole(zipOf(files))).shapes;

test('a layer gives named areas with their attributes, as the same fields in GeoJSON do', async () => {
  const expected = [
    { folders: [], name: 'Talhão 1', notes: 'CLIENT: Hansen\nCROP: Feijão', size: about(39_100) },
    { folders: [], name: 'Creek', notes: 'CLIENT: Hansen\nCROP: Soy', size: about(10_000) },
  ];
  expect(await shapesIn(FARM_LAYER)).toMatchObject(expected);
  expect((await readWhole(FARM_GEOJSON)).shapes).toMatchObject(expected);
});

test.each([
  ['no index', without('farm.shx')],
  ['no .prj', without('farm.prj')],
  ['an empty .prj', { ...FARM_LAYER, 'farm.prj': '' }],
  ['a byte-order mark in the .prj', { ...FARM_LAYER, 'farm.prj': `\ufeff${WGS84_PRJ}\r\n` }],
  ['capitals, backslashes and litter', { ...renamed((name) => `a\\${name.toUpperCase()}`), '__MACOSX/a/._F.SHP': 'x' }],
  ["a GIS's indexes", { ...FARM_LAYER, 'farm.sbn': 'x', 'farm.shp.xml': '<metadata/>' }],
  ['a zip in the zip', { 'Imovel.zip': zipOf(FARM_LAYER) }],
])('%s gives the same result', async (_, files) => {
  expect(await readWhole(zipOf(files))).toEqual(await readWhole(zipOf(FARM_LAYER)));
});

test('several layers get a folder each, and one layer in two formats comes in once', async () => {
  const { shapes, totals } = await readWhole(
    zipOf({
      ...FARM_LAYER,
      'farm.geojson': FARM_GEOJSON,
      ...layerOf('fences', [[square()], null], undefined, 3),
      ...layerOf('wells', [[[[1, 1]]]], undefined, 1),
      'settings.json': '{"machine": "sprayer"}',
    }),
  );
  expect(shapes.map(({ folders, kind }) => `${folders} ${kind}`)).toEqual([
    'farm area',
    'farm area',
    'fences distance',
  ]);
  expect(totals).toMatchObject({ pins: 1, tooFewPoints: 1, otherFiles: ['farm.geojson', 'settings.json'] });
  const twins = await shapesIn({ 'North.zip': zipOf(FARM_LAYER), 'South.zip': zipOf(FARM_LAYER) });
  expect(twins.map(({ folders }) => folders[0])).toEqual(['North/farm', 'North/farm', 'South/farm', 'South/farm']);
});

describe('rings', () => {
  const [[west, south], [east], [, north]] = square(100);
  const at = (x, y) => [west + (x * (east - west)) / 100, south + (y * (north - south)) / 100];
  const corner = [at(0, 0), at(0, 100), at(10, 100), at(10, 10), at(100, 10), at(100, 0), at(0, 0)];
  test.each([
    ['a pond with an island', [clockwise(square(10, 40, 40)), square(50, 20, 20), clockwise(square(100))], 7600],
    ['a hole that touches its outline', [clockwise(square(100)), [at(0, 0), at(40, 20), at(20, 40), at(0, 0)]], 9400],
    ["a part in another's bend", [corner, square(20, 50, 50)], 2300],
    ['parts that overlap', [clockwise(square(100)), clockwise(square(50, 60, 10))], 10_500],
  ])('%s is measured, whichever way the rings run', async (_, rings, areaM2) => {
    const shapes = await shapesIn(layerOf('a', [rings, rings.map(clockwise)]));
    expect(shapes.map(({ size }) => size)).toEqual([about(areaM2), about(areaM2)]);
  });
});

test('heights are kept', async () => {
  const ring = square().map((point, index) => [...point, 500 + (index % 4)]);
  const [{ parts }] = await shapesIn(layerOf('a', [[ring]], undefined, 15));
  expect(parts[0].outline.map(({ elevM }) => elevM)).toEqual([500, 501, 502, 503]);
});

test('numbers and dates read as people write them, and a deleted row takes its shape along', async () => {
  const row = {
    'ha:N': '7.530000000',
    'key:N': '123456789012345678',
    'ph:N': '*****',
    'sown:D': '20270314',
    'wet:L': 'T',
  };
  const shapes = await shapesIn(layerOf('a', [[square()], [square()]], [row, { ...row, deleted: true }]));
  expect(shapes).toMatchObject([{ notes: 'ha: 7.53\nkey: 123456789012345678\nsown: 2027-03-14\nwet: true' }]);
});

describe('text', () => {
  const cyrillic = (text) => Buffer.from([...text].map((letter) => letter.charCodeAt(0) - (letter > 'z' ? 0x350 : 0)));
  const latin = (text) => Buffer.from(text, 'latin1');
  test.each([
    ['1251 in a .cpg', 'Поле', cyrillic, { 'a.cpg': '1251' }],
    ['ANSI 1251 in a .cpg', 'Поле', cyrillic, { 'a.cpg': 'ANSI 1251\r\n' }],
    ['88591 in a .cpg', 'Åker', latin, { 'a.cpg': '88591' }],
    ['a .cst', 'Поле', cyrillic, { 'a.cst': 'windows-1251' }],
    ['Latin-1 that nothing names', 'Talhão da Várzea', latin, {}],
    ['UTF-8 that nothing names', '圃場', undefined, { 'a.cpg': 'System' }],
  ])('%s is read', async (_, name, encode, others) => {
    const files = { ...layerOf('a', [[square()]]), 'a.dbf': dbfOf([{ name }], encode), ...others };
    expect(await shapesIn(files)).toMatchObject([{ name }]);
  });

  test("the table's own header may name the code page", async () => {
    const table = dbfOf([{ name: 'Луг' }], cyrillic).fill(0xc9, 29, 30);
    expect(await shapesIn({ ...layerOf('a', [[square()]]), 'a.dbf': table })).toMatchObject([{ name: 'Луг' }]);
  });
});

const repeatingIndex = layerOf('a', Array(9).fill([square()]))['a.shx'];
repeatingIndex.fill(FARM_LAYER['farm.shx'].subarray(100, 108), 100);

const inMetres = (prj) => zipOf({ ...layerOf('a', [[square().map(([x, y]) => [1e4 * x, 1e4 * y])]]), 'a.prj': prj });

test.each([
  ['a lone .shp', FARM_LAYER['farm.shp'], 'Zip the .shp, .shx, .dbf and .prj'],
  ['a lone .dbf', FARM_LAYER['farm.dbf'], 'Zip the .shp, .shx, .dbf and .prj'],
  ['a zip with no .shp', zipOf(without('farm.shp')), 'Zip the .shp, .shx, .dbf and .prj'],
  ["another layer's table", zipOf({ ...FARM_LAYER, 'farm.dbf': dbfOf([{ name: 'A' }]) }), 'damaged'],
  ['an index that repeats a record', zipOf({ ...without('farm.dbf'), 'farm.shx': repeatingIndex }), 'damaged'],
  ['metres with no .prj', inMetres(''), 'there is no .prj file'],
  ['metres with a .prj of degrees', inMetres(WGS84_PRJ), 'lie outside the coordinate system'],
  ['a local grid', inMetres('LOCAL_CS["Site",UNIT["metre",1]]'), 'no system on the Earth'],
  ['an unknown projection', inMetres(`PROJCS["A",${WGS84_PRJ},PROJECTION["Fuller"]]`), 'its projection, “Fuller”'],
  [
    'an unknown datum',
    zipOf({ ...FARM_LAYER, 'farm.prj': 'GEOGCS["A",DATUM["Home",SPHEROID["B",6378388,297]]]' }),
    'its datum, “Home”',
  ],
])('%s is refused with the cause', async (_, file, words) => {
  expect((await refusalIn(file)).message).toContain(words);
});
