import fc from 'fast-check';
import {
  FARM_KML,
  kml,
  line,
  manyFields,
  PIN,
  placemark,
  polygon,
  ring,
  squareTuples,
  tag,
  tuple,
  zipOf,
} from '@test/kmlFiles';
import { readWhole } from '@test/readBoundaries';
import { BoundaryRefusal } from './refusals';

const only = async (...content) => (await readWhole(kml(tag('Placemark', ...content)))).shapes[0];
const about = (size) => expect.closeTo(size, -0.5);
const refusalOf = (file) =>
  readWhole(file).then(
    () => null,
    (error) => (error instanceof BoundaryRefusal ? error.reason : error),
  );

test('folders, holes, parts and lines come in, and pins are counted', async () => {
  expect(await readWhole(FARM_KML)).toMatchObject({
    shapes: [
      { folders: ['São João', '2027'], name: 'Talhão 1', notes: 'Soy', kind: 'area', size: about(39_100) },
      { folders: ['São João'], name: 'Fence', kind: 'distance', size: about(250) },
      { folders: [], name: 'Paddocks', kind: 'area', size: about(20_000) },
    ],
    totals: { pins: 2, tooFewPoints: 0 },
  });
});

test.each([
  ['a byte-order mark, a blank line and CRLF', `\ufeff\r\n${FARM_KML.replaceAll('\n', '\r\n')}`],
  ['Latin-1', Buffer.from(FARM_KML.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
  ['UTF-16', Buffer.from(`\ufeff${FARM_KML}`, 'utf16le')],
  ['an undeclared prefix on every tag', FARM_KML.replace(/<(\/?)(?=\w)/g, '<$1k:')],
  ['spaces round the commas', FARM_KML.replaceAll(',', ' , ')],
  ['a comma after each tuple', FARM_KML.replace(/,0(?=[ <])/g, ',0,')],
  ['a comma in place of each height', FARM_KML.replace(/,0(?=[ <])/g, ',')],
  ['pairs on lines of their own', FARM_KML.replace(/,0(?=[ <])/g, '\n\t')],
  [
    'empty elements and comments',
    FARM_KML.replaceAll('<Polygon>', '<Style id="a"/><open /><!-- <Polygon> --><Polygon>'),
  ],
  ["an author's name", FARM_KML.replaceAll('</name>', '</name><atom:author><atom:name>Ana</atom:name></atom:author>')],
  ["a folder's name after its contents", FARM_KML.replace(/(<name>2027<\/name>)(.*?)(<\/Folder>)/, '$2$1$3')],
  ['a KMZ from a Mac', zipOf({ '__MACOSX/a/._f.kml': '\0\x05', 'a/icon.png': 'png', 'a/F.KML': FARM_KML })],
  ['a KMZ in a zip', zipOf({ 'farm.kmz': zipOf({ '/doc.kml': FARM_KML }) })],
  [
    'linked files in a KMZ',
    zipOf({ 'doc.kml': kml(tag('NetworkLink', tag('Link', tag('href', 'a.kml')))), 'a.kml': FARM_KML }),
  ],
])('%s gives the same result', async (_, file) => {
  expect(await readWhole(file)).toEqual(await readWhole(FARM_KML));
});

test('the result does not depend on where the file is cut into pieces', async () => {
  const body = FARM_KML.replace('Soy', '<![CDATA[<b>Soy</b>]]> &amp;amp; 圃場').replace(
    '<Polygon>',
    '<open/><Polygon>',
  );
  const whole = await readWhole(body);
  for (let before = 100; before < 400; before++) {
    expect(await readWhole(body.replace('<Folder>', `${' '.repeat(2 ** 16 - before)}<Folder>`))).toEqual(whole);
  }
  expect((await readWhole(zipOf({ 'doc.kml': manyFields(200) }))).shapes).toHaveLength(200);
});

test.each([
  ['an unclosed ring', polygon(squareTuples(100).replace(/ \S+$/, '')), 'area', 10_000],
  ['a hole that pokes outside', polygon(squareTuples(100), squareTuples(20, 90, 10)), 'area', 9800],
  [
    'two holes in one tag',
    polygon(squareTuples(100), squareTuples(10, 5, 5)).replace('</inner', `${ring(squareTuples(10, 50, 5))}</inner`),
    'area',
    9800,
  ],
  ['a bow tie', polygon([tuple(0, 0), tuple(100, 100), tuple(100, 0), tuple(0, 100)].join(' ')), 'area', 5000],
  ['a closed path', line(squareTuples(100)), 'distance', 400],
  ['a bare ring', ring(squareTuples(100)), 'distance', 400],
  ['two lines, with no edge between them', tag('MultiGeometry', line(), line(squareTuples(10, 900))), 'distance', 290],
  [
    'a track with a lost position',
    tag('gx:Track', ...[tuple(0, 0), '', tuple(30, 40)].map((at) => tag('gx:coord', at.replaceAll(',', ' ')))),
    'distance',
    50,
  ],
  ['a line past the antimeridian', line('179.999,0 180.001,0'), 'distance', 222.6],
])('%s is measured', async (_, geometry, kind, size) => {
  expect(await only(geometry)).toMatchObject({ kind, size: about(size) });
});

test('whatever gives no measurement is counted', async () => {
  const twoPoints = polygon([tuple(0, 0), tuple(9, 9), tuple(9, 9), tuple(0, 0)].join(' '));
  const file = kml(
    placemark('A', twoPoints),
    placemark('B'),
    tag('GroundOverlay'),
    placemark('C', tag('MultiGeometry', polygon(), line())),
  );
  expect((await readWhole(file)).totals).toMatchObject({ pins: 0, tooFewPoints: 2, pictures: 1, linesInAreas: 1 });
});

test('a height of 0, or one above the ground, is unknown', async () => {
  const path = line(`${tuple(0, 0, 612.5)} ${tuple(0, 9)}`);
  const heights = async (geometry) => (await only(geometry)).parts[0].outline.map(({ elevM }) => elevM);
  expect(await heights(path)).toEqual([612.5, null]);
  expect(await heights(path.replace('<coord', '<altitudeMode>relativeToGround</altitudeMode><coord'))).toEqual([
    null,
    null,
  ]);
});

test('an unnamed shape takes the likeliest attribute, or else its number', async () => {
  const data = (key, value) => `<Data name="${key}"><value>${value}</value></Data>`;
  const nameWith = async (...attributes) =>
    (await only(tag('name', ' '), tag('ExtendedData', ...attributes), polygon())).name;
  expect(await nameWith(data('id', 7), '<SimpleData name="NOME_TALHAO">Baixada</SimpleData>')).toBe('Baixada');
  expect(await nameWith(data('farm_name', 'Silva'), data('Name', ''), data('field_name', 'North'))).toBe('North');
  expect(await nameWith(data('id', 7))).toBe('Area 1');
});

test.each([
  ['pH &lt; 5\nLime &amp; gypsum', 'pH < 5\nLime & gypsum'],
  ['One<br>Two</i> <b>Three', 'One\nTwo Three'],
  [
    '<![CDATA[<style>td{}</style><table>\n<tr><td>Crop</td>\n<td>Feij&atilde;o</td></tr><tr><th>ha</th><td>12</td></table>]]>',
    'Crop Feijão\nha 12',
  ],
])('the description %j becomes plain notes', async (description, notes) => {
  expect((await only(tag('description', description), polygon())).notes).toBe(notes);
});

test('a long name and long notes are shortened', async () => {
  expect(await only(tag('name', '🌾'.repeat(81)), tag('description', 'x'.repeat(9000)), polygon())).toMatchObject({
    name: '🌾'.repeat(80),
    notes: 'x'.repeat(500),
    shortened: true,
  });
});

test('an entity that the file declares stays as it is written', async () => {
  const doctype = '<!DOCTYPE kml [<!ENTITY a "laugh"><!ENTITY b SYSTEM "other.txt">]><kml';
  expect((await readWhole(kml(placemark('&a;&b;', polygon())).replace('<kml', doctype))).shapes[0].name).toBe('&a;&b;');
});

test.each([
  ['an empty file', '', 'not_kml'],
  ['a web page', '<!DOCTYPE html><html></html>', 'not_kml'],
  ['a zip of other files', zipOf({ 'a.txt': 'text' }), 'not_kml'],
  ['pins alone', kml(placemark('Well', PIN)), 'no_shapes'],
  ['grid metres', kml(placemark('A', line('510000,8032000 510400,8032000'))), 'bad_coordinates'],
  ['decimal commas', kml(placemark('A', line('-50,8,-17,8 -50,7,-17,7'))), 'bad_coordinates'],
  ['spaces for commas', kml(placemark('A', line('-50.8 -17.8 -50.7 -17.7'))), 'bad_coordinates'],
  ['a lost start tag', FARM_KML.replace('<innerBoundaryIs>', ''), 'damaged'],
  ['a lost end tag', FARM_KML.replace('</Placemark>', ''), 'damaged'],
  ['a zip that holds more than it says', zipOf({ 'doc.kml': FARM_KML }, 200), 'damaged'],
  ['a zip that says 101 MB', zipOf({ 'doc.kml': FARM_KML }, 101 * 2 ** 20), 'too_large'],
])('%s is refused by name', async (_, file, reason) => {
  expect(await refusalOf(file)).toBe(reason);
});

describe('damaged files', () => {
  const [KML, KMZ] = [Buffer.from(FARM_KML), zipOf({ 'doc.kml': FARM_KML })];
  const check = (arbitrary, predicate) =>
    fc.assert(fc.asyncProperty(arbitrary, predicate), { seed: 16, numRuns: 300, unbiased: true });
  const corrupted = (file) =>
    fc.array(fc.tuple(fc.nat(file.length - 1), fc.nat(255)), { minLength: 1, maxLength: 3 }).map((changes) => {
      const bytes = Buffer.from(file);
      for (const [at, value] of changes) bytes[at] = value;
      return bytes;
    });

  test.each([
    ['KML', KML],
    ['KMZ', KMZ],
  ])('a %s that is cut off is refused whole', (_, file) =>
    check(fc.integer({ min: 90, max: file.length - 1 }), async (length) => {
      expect(await refusalOf(file.subarray(0, length))).toBe('damaged');
    }),
  );

  test('a KMZ with changed bytes is refused, or gives all that it held', async () => {
    const whole = await readWhole(KMZ);
    await check(corrupted(KMZ), (file) =>
      readWhole(file).then(
        (result) => expect(result).toEqual(whole),
        (error) => expect(error).toBeInstanceOf(BoundaryRefusal),
      ),
    );
  });

  // Plain text has no checksum, so a changed digit cannot be known.
  test('a KML with changed bytes is refused, or gives every shape', () =>
    check(corrupted(KML), (file) =>
      readWhole(file).then(
        ({ shapes }) => expect(shapes).toHaveLength(3),
        (error) => expect(error).toBeInstanceOf(BoundaryRefusal),
      ),
    ));
});
