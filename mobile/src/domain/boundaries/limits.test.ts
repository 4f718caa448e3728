// Files at and past the limits, each read by the script in a process that is short of memory and of time.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { kml, line, placemark, polygon, tag, tuple, zipOf } from '@test/kmlFiles';

const folder = mkdtempSync(join(tmpdir(), 'field-mapping-'));
afterAll(() => rmSync(folder, { recursive: true }));

function replyTo(content: string | Buffer) {
  const [file, questions] = [join(folder, 'file'), join(folder, 'questions.json')];
  writeFileSync(file, content);
  writeFileSync(questions, JSON.stringify([{ file }]));
  const command = ['--max-old-space-size=200', '--conditions=import', '--import', 'tsx', 'scripts/kml.ts', questions];
  return JSON.parse(execFileSync(process.execPath, command, { cwd: '..', timeout: 50_000, maxBuffer: 2 ** 26 }))[0];
}

const lines = (count) => kml(placemark('A', line('0,0 0.001,0')).repeat(count));
const zigzag = (count) => kml(placemark('A', line('0,0 0.001,0 '.repeat(count / 2))));
const scattered = (count) =>
  Array.from({ length: count }, (_, at) => tuple((at * 389) % 997, (at * 601) % 991)).join(' ');

test('the largest files that are allowed are read', () => {
  expect(replyTo(lines(50_000)).measurements).toHaveLength(50_000);
  expect(replyTo(zigzag(100_000)).measurements[0].lengthM).toBeCloseTo(99_999 * 111.3195, -1);
});

test.each([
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
])('%s is refused', (_, content, words) => {
  expect(replyTo(content()).message).toContain(words);
});
