// Correcting a measurement: one draft for drawing and walking, Remove between, cut-outs, Edit shape and Discard.
import fc from 'fast-check';
import { expectAccessible } from './support/axe';
import { downloadKml, openDetail, openStored } from './support/detail';
import { expect, test } from './support/fixtures';
import { act, enterName, snackbar, undo } from './support/library';
import {
  drawAndSave,
  expectPoints,
  finishAndSave,
  goTo,
  liveSize,
  mapView,
  offset,
  square,
  tapPlaces,
} from './support/map';
import type { Phone } from './support/phone';
import { beside, pointerOf, type Pixel } from './support/pointer';
import { withStorage } from './support/storage';
import { centreOf, pauseBeforeTap, tapOn } from './support/tap';
import { route, start, walk } from './support/walk';

test.use({ viewport: { width: 360, height: 640 } });

const through = (...corners: number[][]) => route(corners, 25);
const shoot = (phone: Phone, name: string) => phone.page.screenshot({ path: test.info().outputPath(`${name}.png`) });

/** A tap lands on a whole pixel, which is 1.6 m here. */
const expectSize = (phone: Phone, size: number) =>
  expect.poll(async () => Math.abs(parseFloat(await liveSize(phone).innerText()) / size - 1)).toBeLessThan(0.03);

async function draw(phone: Phone, places = square(300)) {
  await goTo(phone);
  await phone.press('Measure manual');
  await tapPlaces(phone, places);
  await expectPoints(phone, places.length);
}

async function cutOut(phone: Phone, places = square(100)) {
  await phone.press('Cut out');
  await tapPlaces(phone, places);
  await phone.press('Done');
}

/** Opens the app on a paused walk along `corners`, with a point every `stepM`. */
async function openWalk(phone: Phone, email: string, corners: number[][], stepM: number) {
  const points = [offset(corners[0][0], corners[0][1]), ...route(corners, stepM)].map(({ lat, lon }, index) => ({
    ...{ lat, lon, elevM: 500, accuracyM: 3, t: new Date(index * 2000).toISOString(), afterGap: false },
  }));
  await withStorage(phone, (storage) => storage.storeDraftOf(email, 'area', points, 'paused'), ['@test/drafts']);
  await goTo(phone);
}

test('two sides are walked and the last corner is drawn, in one draft', async ({ phone }) => {
  await start(phone, 'Area');
  await walk(phone, through([0, 0], [200, 0], [200, 200]));
  await expectSize(phone, 2);
  await shoot(phone, 'walking');
  await phone.press('Measure manual');
  await expect(phone.text(/^Paused/)).toBeVisible();
  await goTo(phone, offset(100, 100));
  await tapPlaces(phone, [offset(0, 200)], offset(100, 100));
  await expectSize(phone, 4);
  await phone.press('Measure GPS');
  await expect(phone.button('Resume')).toBeEnabled();
  await shoot(phone, 'paused');
  await finishAndSave(phone, 'Swamp');
  await openDetail(phone, 'Swamp');
  await expect(phone.text(/^GPS, edited$/)).toBeVisible();
  await expect(phone.text(/ha ± 0\.\d+ ha/)).toBeVisible();
});

test('a paused walk is undone point by point, and a bent line walked as an area is saved as a distance', async ({
  phone,
}) => {
  await start(phone, 'Area');
  await walk(phone, through([0, 0], [100, 0], [100, 100]));
  await phone.press('Distance');
  await expectSize(phone, 200);
  await expect(phone.button('Undo vertex')).toBeDisabled();
  await phone.press('Pause');
  await phone.press('Undo vertex');
  await expectSize(phone, 175);
  await finishAndSave(phone, 'Ditch');
  await phone.openTab('Library');
  await expect(phone.text(/^17\d\.\d m · GPS, edited/)).toBeVisible();
});

test('Remove between takes out the drive home, whichever way round it starts', async ({ phone, email }) => {
  const field = [
    [-100, -100],
    [100, -100],
    [100, 100],
    [-100, 100],
  ];
  await openWalk(phone, email, [...field, [-300, 300], [-2000, 300], [-2000, -300]], 2);
  expect(parseFloat(await liveSize(phone).innerText())).toBeGreaterThan(50);
  await phone.press('Vertex 1');
  await shoot(phone, 'selected');
  await phone.press('Vertex 301');
  await expect(phone.text('299 points in the stretch')).toBeVisible();
  await phone.press('Other way');
  await expect(phone.text(/^1,\d\d\d points in the stretch/)).toBeVisible();
  await expect(phone.text('4.00 ha without them')).toBeVisible();
  await shoot(phone, 'stretch');
  await expectAccessible(phone.page);
  await phone.press('Remove between');
  await expect(liveSize(phone)).toHaveText('4.00 ha');
  await phone.press('Undo vertex');
  await expect(liveSize(phone)).not.toHaveText('4.00 ha');
});

test('Pause and Finish offer to end a walk where it closed, and a selected point to remove all after it', async ({
  phone,
  email,
}) => {
  const lap = [
    [-100, -100],
    [100, -100],
    [100, 100],
    [-100, 100],
    [-100, -100],
  ];
  await openWalk(phone, email, [...lap, [-200, -200], [2000, -300]], 2);
  await expect(phone.button('End where it closed: 4.00 ha')).toBeVisible();
  expect((await phone.button('End where it closed: 4.00 ha').locator('../..').boundingBox()).height).toBeLessThan(70);
  await shoot(phone, 'went on');
  await phone.press('End where it closed: 4.00 ha');
  await expectPoints(phone, 401);
  await phone.press('Undo vertex');

  await phone.press('Dismiss notice');
  await phone.press('Vertex 301');
  await phone.press('Remove all after');
  await expectPoints(phone, 301);
  await phone.press('Undo vertex');

  await phone.press('Finish');
  await expect(phone.button('Save')).toBeVisible();
  await shoot(phone, 'went on at Finish');
  await phone.press('End where it closed: 4.00 ha');
  await expect(phone.text('Save 4.00 ha')).toBeVisible();
});

test('the same repairs save the same shape when every touch is up to 15 px off', async ({ phone, email }) => {
  const finger = await pointerOf(phone, 'touch');
  const walked = route(
    [
      [-150, -150],
      [150, -150],
      [150, -40],
      [230, 0],
      [150, 50],
      [150, 150],
      [-150, 150],
    ],
    3,
  );
  const shapes = { Drawn: [...square(300), offset(-230, 0)], Walked: walked };

  async function repaired(name: string, places: object[], misses: number[][]) {
    await openStored(phone, email, 'area', places, { name });
    await phone.press('Edit shape');
    await expectPoints(phone, places.length);
    const near = async (target: string | Pixel) => {
      const at = typeof target === 'string' ? await centreOf(phone.button(target)) : target;
      const [angle, px] = misses.pop() ?? [0, 0];
      return beside(
        { x: Math.round(at.x), y: Math.round(at.y) },
        Math.trunc(px * Math.cos(angle)),
        Math.trunc(px * Math.sin(angle)),
      );
    };
    async function tap(target: string | Pixel) {
      const at = await near(target);
      await pauseBeforeTap(phone.page, at);
      await finger.tap(at);
    }
    async function drag(target: string, dx: number, dy: number) {
      const size = await liveSize(phone).innerText();
      await finger.drag(await near(target), dx, dy);
      await finger.up();
      await expect(liveSize(phone)).not.toHaveText(size);
    }

    await tap('Vertex 1');
    await expect(phone.button('Deselect')).toBeVisible();
    await tap(await centreOf(mapView(phone)));
    await expect(phone.button('Deselect')).toBeHidden();
    if (places === walked) {
      await finger.pan(beside(await centreOf(phone.button('Vertex 100')), 0, 20), -20, 0);
      await tap('Vertex 137');
      await tap('Vertex 198');
      await phone.press('Remove between');
      await tap('Vertex 100');
      await expect(phone.button('Deselect')).toBeVisible();
      await drag('Vertex 100', 0, 30);
    } else {
      await drag('Vertex 2', -20, 30);
      await drag('Midpoint after vertex 3', 0, -40);
      await tap('Vertex 6');
      await phone.press('Remove vertex');
      await tap('Midpoint after vertex 1');
      await expectPoints(phone, 6);
    }
    await phone.press('Finish');
    await phone.press('Save');
    await openDetail(phone, name);
    const [{ paths }] = (await downloadKml(phone)).placemarks;
    await phone.press('Back');
    // A saved field would catch the next one's points.
    await act(phone, name, 'Delete');
    await expect(snackbar(phone, `Deleted “${name}”`)).toBeVisible();
    return paths;
  }

  const anyMiss = fc.tuple(fc.double({ min: 0, max: 2 * Math.PI, noNaN: true }), fc.integer({ min: 10, max: 15 }));
  for (const [name, places] of Object.entries(shapes)) {
    const exact = await repaired(`${name} exactly`, places, []);
    expect(exact).toHaveLength(1);
    expect(await repaired(`${name} roughly`, places, fc.sample(anyMiss, { seed: places.length, numRuns: 8 }))).toEqual(
      exact,
    );
  }
});

test('a pond is cut out by hand, mended and removed, and the map keeps 60 % of a small phone', async ({ phone }) => {
  const mapHeight = async () => (await mapView(phone).boundingBox()).height;
  await draw(phone);
  const height = await mapHeight();
  expect(height).toBeGreaterThanOrEqual(0.6 * 640);
  await shoot(phone, 'drawing');
  await phone.press('Cut out');
  await tapPlaces(phone, square(100).slice(0, 2));
  await phone.press('Done');
  await expect(phone.text('Need at least 3 points')).toBeVisible();
  await tapPlaces(phone, square(100).slice(2));
  await shoot(phone, 'cutting');
  await phone.press('Done');
  await expectSize(phone, 8);
  await expect(phone.text(/[89]\.\d\d ha gross − [01]\.\d\d ha cut out/)).toBeVisible();

  await phone.press('Distance');
  await expectSize(phone, 900);
  await phone.press('Area');
  await tapPlaces(phone, square(100).slice(0, 1));
  await shoot(phone, 'cut-out selected');
  expect(await mapHeight()).toBe(height);
  await phone.press('Remove vertex');
  await expectSize(phone, 8.5);
  await tapPlaces(phone, square(100).slice(1, 2));
  await phone.press('Remove cut-out');
  await expectSize(phone, 9);
  await phone.press('Undo vertex');
  await phone.press('Undo vertex');
  await expectSize(phone, 8);

  const net = await liveSize(phone).innerText();
  await phone.press('Finish');
  await expect(phone.page.getByRole('heading', { name: `Save ${net}` })).toBeVisible();
  await shoot(phone, 'save');
  await phone.press('Save');
  await phone.openTab('Library');
  await expect(phone.text(`${net} · Manual`)).toBeVisible();
});

test('a cut-out that removes nothing, or everything, gets a message', async ({ phone }) => {
  await draw(phone, square(100));
  await cutOut(phone, square(100, offset(-150, -150)));
  await expect(phone.text('This cut-out removes nothing')).toBeVisible();
  await cutOut(phone, square(300));
  await expect(phone.text('This cut-out removes the whole area')).toBeVisible();
  await phone.press('Finish');
  await expect(phone.text('The cut-outs remove the whole area')).toBeVisible();
  await expect(phone.button('Save')).toBeHidden();
});

test('a pond is walked round, through a kill, and the way to it counts for nothing', async ({ phone }) => {
  await start(phone, 'Area');
  await walk(phone, through([0, 0], [200, 0], [200, 200], [0, 200], [0, 0]));
  await phone.press('Cut out');
  await expect(phone.button('Start')).toBeVisible();
  await walk(phone, through([0, 0], [50, 50]));
  await phone.press('Start');
  await expect(phone.button('Pause')).toBeVisible();
  await walk(phone, through([50, 50], [150, 50], [150, 150]));
  await expectSize(phone, 3.5);
  await shoot(phone, 'walking a cut-out');
  // The Library reads through the same queue, so the last fix is stored once it shows.
  await phone.openTab('Library');
  await expect(phone.text('No maps or measurements yet')).toBeVisible();
  await phone.restart();
  await goTo(phone, offset(150, 150));
  await phone.press('Resume');
  await expect(phone.button('Pause')).toBeVisible();
  await walk(phone, through([150, 150], [50, 150]));
  await phone.press('Done');
  await expectSize(phone, 3);
  await phone.press('Resume');
  await expect(phone.text(/where you left the boundary, 158 m away/)).toBeVisible();
  await shoot(phone, 'resume after a pond');
  await phone.press('Cancel');
  await finishAndSave(phone, 'Pond field');
  await phone.openTab('Library');
  await expect(phone.text(/^3\.00 ha · GPS ·/)).toBeVisible();
});

test('Edit shape works on a copy, shows the old and the new figure, and Undo swaps the shape back', async ({
  phone,
}) => {
  await draw(phone);
  const before = await liveSize(phone).innerText();
  await finishAndSave(phone, 'North');
  await openDetail(phone, 'North');
  await phone.press('Edit shape');
  await phone.press('Vertex 4');
  await phone.press('Remove vertex');
  await expectSize(phone, 4.5);
  await shoot(phone, 'editing');
  const after = await liveSize(phone).innerText();
  await phone.openTab('Library');
  await expect(phone.text(`${before} · Manual`)).toBeVisible();

  await phone.restart();
  await phone.press('Finish');
  for (const name of [`Before ${before}`, `After ${after}`])
    await expect(phone.page.getByRole('group', { name })).toBeVisible();
  await shoot(phone, 'save an edit');
  await expectAccessible(phone.page);
  await phone.press('Save');
  await phone.openTab('Library');
  await expect(phone.text(`${after} · Manual`)).toHaveCount(1);
  await undo(phone, 'Changed the shape of “North”');
  await expect(phone.text(`${before} · Manual`)).toHaveCount(1);
});

test('a corner that is let go only after Finish is in the figure that is saved', async ({ phone }) => {
  await draw(phone);
  const finger = await pointerOf(phone, 'touch');
  await finger.drag(await centreOf(phone.button('Vertex 1')), 90, 0);
  await expectSize(phone, 7.15);
  await phone.button('Finish').dispatchEvent('click');
  await expect(phone.button('Save')).toBeVisible();
  await finger.up();
  const size = await liveSize(phone).innerText();
  await expect(phone.text(`Save ${size}`)).toBeVisible();
  await phone.press('Save');
  await phone.openTab('Library');
  await expect(phone.text(`${size} · Manual`)).toBeVisible();
});

test('Edit shape waits for another draft, and an edit outlives the deletion of its measurement', async ({ phone }) => {
  await goTo(phone);
  await drawAndSave(phone, { name: 'North' });
  await draw(phone, square(100));
  await openDetail(phone, 'North');
  await phone.press('Edit shape');
  await expect(phone.text('Another measurement is in progress')).toBeVisible();
  await phone.press('Back');
  await phone.openTab('Map');
  await finishAndSave(phone, 'South');

  await openDetail(phone, 'North');
  await phone.press('Edit shape');
  await phone.press('Distance');
  await phone.openTab('Library');
  await act(phone, 'North', 'Delete');
  await phone.openTab('Map');
  await phone.press('Finish');
  await expect(phone.text('This saves as a new one')).toBeVisible();
  await expect(phone.field('Name')).toHaveValue('North');
  await phone.press('Save');
  await phone.openTab('Library');
  await expect(phone.text(/^(59|60)\d\.\d m · Manual/)).toBeVisible();
});

test('Discard asks nothing, and its Undo brings back the walk with its name, also after a kill', async ({ phone }) => {
  await start(phone, 'Distance');
  await walk(phone, through([0, 0], [100, 0]));
  await phone.press('Finish');
  await phone.field('Name').fill('Fence');
  await phone.field('Notes').fill('Two gates');
  await phone.press('Cancel');
  await phone.press('Profile');
  await phone.press('Close');
  await phone.press('Discard');
  await expect(snackbar(phone, 'Discarded “Fence”')).toBeVisible();
  await expect(liveSize(phone)).toBeHidden();
  await shoot(phone, 'discarded');

  await phone.restart();
  await undo(phone, 'Discarded “Fence”');
  await expectSize(phone, 100);
  await phone.press('Finish');
  await expect(phone.field('Name')).toHaveValue('Fence');
  await expect(phone.field('Notes')).toHaveValue('Two gates');
});

test('Profile keeps a running walk in view, with its buttons and Weak GPS', async ({ phone }) => {
  await start(phone, 'Distance');
  await phone.press('Profile');
  await walk(phone, [...through([0, 0], [100, 0]), { ...offset(110, 0), accuracyM: 30 }]);
  await expect(phone.text('100.0 m')).toBeVisible();
  await expect(phone.text('Weak GPS')).toBeVisible();
  await shoot(phone, 'profile');
  await phone.press('Pause');
  await expect(phone.button('Resume')).toBeVisible();
  await finishAndSave(phone, 'Track');
});

test('the header chooses the folder, and the Save sheet offers a name and warns of a hidden folder', async ({
  phone,
}) => {
  await phone.press('Filing in Library');
  await phone.press('New folder');
  await enterName(phone, 'Silva', 'Create');
  await expect(phone.button('Go to Silva')).toBeVisible();
  await phone.press('Choose');
  await expect(phone.button('Filing in Silva')).toBeVisible();
  await phone.openTab('Library');
  await phone.press('Actions for Silva');
  await tapOn(phone.page.getByRole('switch', { name: 'Visible' }));
  await phone.openTab('Map');
  await draw(phone);
  await phone.press('Finish');
  await expect(phone.field('Name')).toHaveValue('Area 1');
  await expect(phone.text('“Silva” is hidden')).toBeVisible();
  await shoot(phone, 'hidden folder');
});
