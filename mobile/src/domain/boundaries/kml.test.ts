import {
  FARM_KML,
  folder,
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
import { about, readWhole, refusalIn } from '@test/readBoundaries';
import { summaryLines } from './summary';

const only = async (...content) => (await readWhole(kml(tag('Placemark', ...content)))).shapes[0];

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
  const track = tag('gx:Track', tag('gx:coord', '-99.1 47 612.5'), tag('gx:coord', '-99.1 47.1 640'));
  expect(await heights(track)).toEqual([612.5, 640]);
  expect(await heights(path.replace('<coord', '<altitudeMode>relativeToGround</altitudeMode><coord'))).toEqual([
    null,
    null,
  ]);
});

test('links to files elsewhere, other files in the zip and hidden shapes are reported', async () => {
  const link = (address) => tag('NetworkLink', tag('Link', tag('href', address)));
  const off = tag('visibility', '0');
  const doc = kml(
    link('https://example.com/a.kml'),
    link('files/a.kml'),
    placemark('Old', off, polygon()),
    folder('2025', off, folder('Spring', placemark('Older', polygon()))),
    placemark('Now', tag('visibility', '1'), polygon()),
  );
  const kmz = zipOf({ 'doc.kml': doc, 'files/a.kml': kml(), 'files/icon.png': 'png' });
  const { totals } = await readWhole(zipOf({ 'farm.kmz': kmz, 'maps/Soil map.pdf': '%PDF-1.7' }));
  expect(summaryLines(totals, 'metric')).toEqual([
    '3 areas, 3.00 ha; 1 link to other files, 1 other file left out',
    'Not read from the zip: “Soil map.pdf”.',
    'The sender had hidden 2 shapes. Hidden shapes are imported, and add to the total.',
  ]);
});

test('ExtendedData names an unnamed shape, and joins the description once', async () => {
  const data = tag(
    'ExtendedData',
    '<Data name="crop"><value>Soy</value></Data><Data name="P &amp; K"><value>low</value></Data>',
    tag('SchemaData', '<SimpleData name="NOME_TALHAO">Baixada</SimpleData>'),
  );
  expect(await only(tag('name', ' '), tag('description', 'Limed<br>crop: Soy'), data, polygon())).toMatchObject({
    name: 'Baixada',
    notes: 'Limed\ncrop: Soy\nP & K: low',
  });
});

test.each([
  ['pH &lt; 5\nLime &amp; gypsum', 'pH < 5\nLime & gypsum'],
  ['P&lt;K in the south\na&lt;b and c&gt;d', 'P<K in the south\na<b and c>d'],
  [
    '<![CDATA[Ask Ana <ana@farm.test>\nhttps://farm.test/?a=1&copy=2]]>',
    'Ask Ana <ana@farm.test>\nhttps://farm.test/?a=1&copy=2',
  ],
  ['<![CDATA[P<K here<br>Ana <ana@farm.test>]]>', 'P<K here\nAna <ana@farm.test>'],
  ['See <a href="https://farm.test/?a=1&amp;b=2">the lab</a>', 'See the lab (https://farm.test/?a=1&b=2)'],
  ['<![CDATA[<a href="mailto:ana@farm.test">ana@farm.test</a>]]>', 'ana@farm.test'],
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
  expect((await refusalIn(file)).reason).toBe(reason);
});
