import { lap, noisyTrack, START_MS } from '@test/tracks';
import { closureOf } from './closure';
import { newDraft } from './draft';
import { edited } from './edits';
import { shapeOfSketch } from './liveShape';
import { withTapped } from './selection';
import { FIRST_OUTLINE as ring, openRing } from './sketch';
import { paused, started, withFixes } from './walk';

function walked(route, seed = 1) {
  const blank = newDraft({ id: 'draft', kind: 'area', tool: 'gps', createdAt: '' });
  return paused(withFixes(started(blank, START_MS), noisyTrack(route, { seed }), START_MS), START_MS).sketch;
}

function expectHectare(sketch) {
  const { areaM2, perimeterM } = shapeOfSketch('area', sketch).figures;
  expect(Math.abs(areaM2 / 10_000 - 1)).toBeLessThan(0.1);
  expect(Math.abs(perimeterM / 400 - 1)).toBeLessThan(0.1);
}

const path = (...metres) => Array.from({ length: metres.length / 2 }, (_, k) => metres.slice(2 * k, 2 * k + 2));
const HOME = path(-300, -50, -400, -600);

describe.each([1, 2, 3])('with the noise of seed %d', (seed) => {
  test.each([
    ['drove home', [...lap(100), ...HOME]],
    ['stopped 8 m short and drove home', [...lap(100).slice(0, 4), [0, 8], ...HOME]],
    ['went round again', [...lap(100), ...lap(100).slice(1)]],
  ])('a walk that %s closed after its first lap', (_, route) => {
    const sketch = walked(route, seed);
    expectHectare(edited(sketch, { type: 'removeAfter', ring, index: closureOf(openRing(sketch)) }));
  });

  test.each([
    ['one lap', lap(100)],
    ['a lap and a few steps', [...lap(100), [10, 0]]],
    ['three sides', lap(100).slice(0, 4)],
    ['out, back and away', path(0, 0, 200, 0, 0, 0, -200, 0)],
    ['a lap that passes near its start halfway', path(0, 0, 300, 0, 300, 300, 15, 25, -300, 300, -300, 0, 0, 0)],
  ])('%s did not go on after closing', (_, route) => expect(closureOf(openRing(walked(route, seed)))).toBeNull());
});

test('each obvious pair of points removes the drive home and keeps the field', () => {
  const sketch = walked([...lap(100), ...HOME]);
  const [closure, last] = [closureOf(openRing(sketch)), openRing(sketch).length - 1];
  for (const pair of path(0, closure, closure - 3, 2, closure, last, last, closure - 3)) {
    const selection = pair.reduce((before, index) => withTapped('area', sketch.parts, before, { ring, index }), null);
    expectHectare(edited(sketch, { type: 'removeBetween', selection }));
  }
});

test('Remove all after keeps the field from a point that the walk passed again, and cuts at any other', () => {
  const after = (sketch, index) => edited(sketch, { type: 'removeAfter', ring, index });
  const home = walked([...lap(100), ...HOME]);
  const closure = closureOf(openRing(home));
  const [halfway, short] = [closure >> 1, closure - 2];
  for (const index of [0, 2]) expectHectare(after(home, index));
  for (const index of [halfway, short, closure + 9]) expect(openRing(after(home, index))).toHaveLength(index + 1);
  expectHectare(after(walked([...lap(100), ...lap(100).slice(1)]), halfway));
});

test('a point put on the closing edge by hand does not hide where the walk closed', () => {
  const sketch = walked([...lap(100), ...HOME]);
  const { lat, lon } = openRing(sketch).at(-1);
  const mended = edited(sketch, { type: 'add', place: { lat: lat + 0.001, lon } });
  expect(closureOf(openRing(mended))).toBe(closureOf(openRing(sketch)));
});
