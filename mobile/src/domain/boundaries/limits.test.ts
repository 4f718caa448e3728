// Files at and past the limits, each read by the script in a process that is short of memory and of time.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { feature, geoJson, gpx, layerOf, segment, square } from '@test/boundaryFiles';
import { kml, line, placemark, polygon, tag, tuple, zipOf } from '@test/kmlFiles';

const folder = mkdtempSync(join(tmpdir(), 'field-mapping-'));
afterAll(() => rmSync(folder, { recursive: true }));

/** One process answers for all, since it takes longer to start than to refuse. */
function repliesTo(contents: (() => string | Buffer)[]) {
  const files = contents.map((content, index) => {
    writeFileSync(join(folder, `${index}`), content());
    return { file: join(folder, `${index}`) };
  });
  const questions = join(folder, 'questions.json');
  writeFileSync(questions, JSON.stringify(files));
  const command = ['--max-old-space-size=200', '--conditions=import', '--import', 'tsx', 'scripts/kml.ts', questions];
  return JSON.parse(execFileSync(process.execPath, command, { cwd: '..', timeout: 50_000, maxBuffer: 2 ** 26 }));
}

const lines = (count) => kml(placemark('A', line('0,0 0.001,0')).repeat(count));
const zigzag = (count) => kml(placemark('A', line('0,0 0.001,0 '.repeat(count / 2))));
const scattered = (count) =>
  Array.from({ length: count }, (_, at) => tuple((at * 389) % 997, (at * 601) % 991)).join(' ');

test('the largest files that are allowed are read', () => {
  const [many, long] = repliesTo([() => lines(50_000), () => zigzag(100_000)]);
  expect(many.measurements).toHaveLength(50_000);
  expect(long.measurements[0].lengthM).toBeCloseTo(99_999 * 111.3195, -1);
});

const KML_CASES = [
  ['a KMZ that unzips to 101 MB', () => zipOf({ 'doc.kml': kml(' '.repeat(101 * 2 ** 20)) }), '100 MB'],
  ['50,001 shapes', () => lines(50_001), '50,000 shapes'],
  ['100,002 points', () => zigzag(100_002), '100,000 points'],
  ['15 million points in one line', () => zigzag(15_000_000), '100,000 points'],
  [
    'points spread over many parts',
    () => kml(placemark('A', tag('MultiGeometry', line().repeat(500_000)))),
    '100,000 points',
  ],
  ['a description of 90 MB', () => kml(placemark('A', tag('description', `<![CDATA[${'&'.repeat(9e7)}]]>`))), '16 MB'],
  ['90,000 points in no order', () => kml(placemark('A', polygon(scattered(90_000)))), 'crosses itself too often'],
  ['tags that never close', () => kml('<Folder>'.repeat(10_000_000)), 'damaged'],
] as const;

const toAndFro = (count) => Array.from({ length: count }, (_, at) => [0.001 * (1 + (at % 2)), 0]);
const lineOfText = (positions) =>
  geoJson([feature({}, 'POSITIONS', 'LineString')]).replace('"POSITIONS"', `[${positions}]`);
const zeros = (megabytes) => Buffer.alloc(megabytes * 2 ** 20);

const zipOfMany = (count, extension, content) =>
  zipOf(Object.fromEntries(Array.from({ length: count }, (_, at) => [`${at}.${extension}`, content])));

const OTHER_CASES = [
  ['a zip in a zip, of 101 MB', () => zipOf({ 'a.zip': zipOf({ 'a.shp': zeros(101) }) }), '100 MB'],
  ['zips in a zip, of 5 GB together', () => zipOfMany(500, 'zip', zipOf({ 'a.shp': zeros(10) })), '100 MB'],
  ['zips in a zip, of 250,000 files together', () => zipOfMany(500, 'zip', zipOfMany(500, 'gpx', '')), '20,000 files'],
  ['zips three deep', () => zipOf({ 'a.zip': zipOf({ 'b.zip': zipOf(layerOf('a', [[square()]])) }) }), 'Unzip it'],
  ['a shapefile of 50,001 shapes', () => zipOf(layerOf('a', Array(50_001).fill([square()]))), '50,000 shapes'],
  ['a shape of 100,001 points', () => zipOf(layerOf('a', [[toAndFro(100_001)]], undefined, 3)), '100,000 points'],
  ['a GeoJSON of 50,001 shapes', () => geoJson(Array(50_001).fill(feature({}))), '50,000 shapes'],
  ['a GeoJSON line of 2.5 million points', () => lineOfText(`${'[0,0],'.repeat(2_500_000)}[0,1]`), '100,000 points'],
  ['a GeoJSON feature of 90 MB', () => geoJson([feature({ notes: 'x'.repeat(9e7) })]), '16 MB'],
  ['a track of 100,001 points', () => gpx(tag('trk', segment(toAndFro(100_001)))), '100,000 points'],
] as const;

test.each([
  ['KML', KML_CASES],
  ['the other formats', OTHER_CASES],
])('files past the limits are refused: %s', (_, cases) => {
  const replies = repliesTo(cases.map(([, content]) => content));
  expect(cases.map(([name], index) => [name, replies[index].message])).toEqual(
    cases.map(([name, , words]) => [name, expect.stringContaining(words)]),
  );
});
