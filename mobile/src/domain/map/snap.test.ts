import { box, dense, savedAt, VIEW } from '@test/mapScenes';
import fc from 'fast-check';
import { distance, distanceToSegment } from '../plane';
import { isNewSnap, SNAP_PX } from './snap';
import { createSnapper } from './snapper';
import { toScreen } from './viewport';

function snapperOf(outlines) {
  const asked = [];
  const snapper = createSnapper(outlines, async (ids) => {
    asked.push(...ids);
    return ids.map((id) => outlines.find(({ shapeId }) => shapeId === id));
  });
  const at = (x, y, view = VIEW) => snapper.ready(view, { x, y }).then(() => snapper.snap(view, { x, y }));
  return { at, asked };
}

test.each([8, 180])('at longitude %d, a snap is what a search of every corner and edge finds', async (lon) => {
  const view = { ...VIEW, lon };
  const pixel = fc.tuple(fc.integer({ min: 100, max: 300 }), fc.integer({ min: 200, max: 400 }));
  const line = fc.array(pixel, { minLength: 1, maxLength: 40 }).map((more) => [[90, 190], [310, 410], ...more]);
  const property = fc.asyncProperty(fc.constantFrom('area', 'distance'), line, pixel, async (kind, pixels, [x, y]) => {
    const at = { x: x + 0.31, y: y + 0.17 };
    const corners = pixels.map(([x, y]) => ({ x, y }));
    const ends = kind === 'area' ? [...corners, corners[0]] : corners;
    const cornerPx = Math.min(...corners.map((corner) => distance(at, corner)));
    const edgePx = Math.min(...ends.slice(1).map((to, index) => distanceToSegment(at, ends[index], to)));

    const snap = await snapperOf([savedAt('a', kind, [pixels], view)]).at(at.x, at.y, view);
    const found = snap && [snap.to, distance(at, toScreen(view, snap.place))];
    if (cornerPx < SNAP_PX) expect(found).toEqual(['corner', expect.closeTo(cornerPx, 4)]);
    else expect(found).toEqual(edgePx < SNAP_PX ? ['edge', expect.closeTo(edgePx, 1)] : null);
  });
  await fc.assert(property, { seed: 1, numRuns: 150 });
});

test("a point lands on a walk's true point, which the map's copy leaves out", async () => {
  const walk = savedAt('walk', 'area', [dense(box(100, 100, 300, 300), 2000)]);
  const { lat, lon } = walk.parts[0].outline[777];
  expect((await snapperOf([walk]).at(177.7, 95)).place).toEqual({ lat, lon });
});

test("a tap beside a walked field's corner lands on that corner, not on a nearer point of the walk", async () => {
  const walk = savedAt('walk', 'area', [dense(box(100, 100, 300, 300), 130)]);
  const { at } = snapperOf([walk]);
  const off = fc.integer({ min: -8, max: 8 });
  const property = fc.asyncProperty(fc.nat(3), off, off, async (side, dx, dy) => {
    const { lat, lon } = walk.parts[0].outline[130 * side];
    const { x, y } = toScreen(VIEW, { lat, lon });
    expect((await at(x + dx, y + dy)).place).toEqual({ lat, lon });
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});

test('a cut-out catches a point too, and zooming in lets it go', async () => {
  const { at } = snapperOf([savedAt('field', 'area', [box(50, 50, 350, 550), box(208, 300, 260, 360)])]);
  expect(await at(200, 300)).toMatchObject({ to: 'corner' });
  expect(await at(200, 300, { ...VIEW, zoom: 17 })).toBeNull();
});

test('only shapes near the pointer are read, once each', async () => {
  const { at, asked } = snapperOf([
    savedAt('near', 'area', [box(20, 20, 80, 80)]),
    savedAt('far', 'area', [box(300, 500, 380, 580)]),
  ]);
  for (const y of [20, 30, 90, 150, 20]) await at(20, y);
  expect(asked).toEqual(['near']);
});

test('points that cannot be read give no snap and no error', async () => {
  const snapper = createSnapper([savedAt('a', 'area', [box(20, 20, 80, 80)])], () => Promise.reject(new Error('busy')));
  await snapper.ready(VIEW, { x: 20, y: 20 });
  expect(snapper.snap(VIEW, { x: 20, y: 20 })).toBeNull();
});

test('a point that slides along an edge into a corner catches twice', async () => {
  const { at } = snapperOf([savedAt('a', 'area', [box(100, 100, 300, 300)])]);
  const snaps = [null];
  for (const x of [200, 240, 280, 295, 299]) snaps.push(await at(x, 96));
  expect(snaps.slice(1).map((snap, index) => isNewSnap(snap, snaps[index]))).toEqual([true, false, false, true, false]);
});
