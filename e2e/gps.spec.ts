import { createRequire } from 'node:module';
import { expectAccessible } from './support/axe';
import { showPoints } from './support/detail';
import { expect, test } from './support/fixtures';
import { drawAndSave, expectPoints, FARM, finishAndSave, goTo, liveSize, offset, pill } from './support/map';
import type { Phone } from './support/phone';
import { withStorage } from './support/storage';
import { route, start, walk } from './support/walk';
import { tapOn } from './support/tap';

// The app's folder is CommonJS.
const { lap, noisyTrack, straight } = createRequire(import.meta.url)('../mobile/test/tracks.ts');

const through = (...corners: number[][]) => route(corners, 10);

/** The browser stamps each position with the present, so minutes of walking are handed over with their own times. */
async function recordNoisily(phone: Phone, kind: string, corners: number[][], spoil = (fix, _index) => fix) {
  await phone.context.addInitScript(() => {
    navigator.geolocation.watchPosition = (listener) => Object.assign(window, { deliver: listener }) && 1;
  });
  await phone.page.reload();
  await phone.press('Measure GPS');
  await phone.press(kind);
  await phone.press('Start');
  await expect(phone.button('Pause')).toBeVisible();
  await phone.page.evaluate(
    (fixes) => {
      for (const { t, lat, lon, elevM, accuracyM } of fixes) {
        const coords = { latitude: lat, longitude: lon, altitude: elevM, accuracy: accuracyM };
        window['deliver']({ timestamp: t, coords });
      }
    },
    noisyTrack(corners, { seed: 4, receiver: 'good', startMs: Date.now() }).map(spoil),
  );
}

async function sizeOnSaveSheet(phone: Phone) {
  await phone.press('Finish');
  return parseFloat((await phone.page.getByRole('heading', { name: /^Save / }).innerText()).slice('Save '.length));
}

test('acceptance check 4: a 500 m track measures 500 m, with an elevation for each point', async ({ phone }) => {
  await start(phone, 'Distance');
  await walk(phone, through([0, 0], [500, 0]));
  await expect(pill(phone, 'Elevation')).toHaveAccessibleName(/^Elevation 5\d\d m$/);
  await expectAccessible(phone.page);
  expect(Math.abs((await sizeOnSaveSheet(phone)) - 500)).toBeLessThan(2);
  await phone.field('Name').fill('Track');
  await phone.press('Save');
  await phone.openTab('Library');
  await tapOn(phone.text('Track'));
  await showPoints(phone);
  await expect.poll(() => phone.text(/^5\d\d\.\d m$/).count()).toBeGreaterThan(5);
});

test('acceptance check 4 on a noisy track', async ({ phone }) => {
  await recordNoisily(phone, 'Distance', straight(500));
  expect(Math.abs((await sizeOnSaveSheet(phone)) - 500)).toBeLessThan(10);
});

test('acceptance check 5: with location denied, GPS is explained and measuring by hand works', async ({ phone }) => {
  await goTo(phone);
  await phone.allowLocation(false);
  await phone.page.reload();
  await phone.press('Measure GPS');
  await expect(phone.text('Location is not allowed')).toBeVisible();
  await expect(phone.button('Start')).toBeDisabled();
  await expectAccessible(phone.page);
  await phone.press('Settings');
  await expect(phone.text('site’s settings')).toBeVisible();
  await drawAndSave(phone, { name: 'By hand' });
});

test('400 accepted points outlive a kill, and the walk comes back paused', async ({ phone }) => {
  test.slow();
  await start(phone, 'Distance');
  const places = through([0, 0], [6000, 0]);
  const count = async () => Number((await pill(phone, 'Points').getAttribute('aria-label')).split(' ')[1]);
  await walk(phone, places.splice(0, 380));
  while ((await count()) < 400) {
    await walk(phone, places.splice(0, 1));
    await phone.page.waitForTimeout(200);
  }
  await phone.page.waitForTimeout(1000);
  const [points, size] = [await count(), await liveSize(phone).innerText()];

  await phone.restart();
  await expectPoints(phone, points);
  await expect(liveSize(phone)).toHaveText(size);
  await expect(phone.text('Recording was interrupted')).toBeVisible();
  for (const name of ['Resume', 'Finish', 'Discard']) await expect(phone.button(name)).toBeEnabled();
  await phone.press('Dismiss notice');
  await expect(phone.text('Recording was interrupted')).toBeHidden();
  await finishAndSave(phone, 'Long walk');
});

test('a walk pauses at 100,000 points, says why, and is saved whole', async ({ phone, email }) => {
  test.slow();
  const count = 99_997;
  const points = Array.from({ length: count }, (_, index) => ({
    ...offset(0, 3 * (index - count)),
    ...{ elevM: 500, accuracyM: 3, t: new Date(index * 2000).toISOString(), afterGap: false },
  }));
  await withStorage(phone, (storage) => storage.storeDraftOf(email, 'distance', points, 'recording'), ['@test/drafts']);
  await expect(phone.text('Recording was interrupted')).toBeVisible({ timeout: 60_000 });
  await phone.standAt(FARM);
  await phone.press('Resume');
  await expect(phone.button('Pause')).toBeVisible();
  await walk(phone, through([0, 0], [0, 100]));

  await expect(phone.text('Recording paused at 100,000 points')).toBeVisible();
  await expect(phone.button('Resume')).toBeDisabled();
  const size = await liveSize(phone).innerText();
  expect(size).toMatch(/^300\.0\d* km$/);
  await finishAndSave(phone, 'All day');
  await phone.openTab('Library');
  await tapOn(phone.text('All day'));
  await expect(phone.text(size).first()).toBeVisible();
  await expect(phone.text('100,000').first()).toBeVisible();
});

test('after a kill, Resume goes on from the very place where the user stands', async ({ phone }) => {
  await start(phone, 'Distance');
  await walk(phone, through([0, 0], [100, 0]));
  await expect(liveSize(phone)).toHaveText('100.0 m');
  await phone.restart();
  await expect(phone.text('Recording was interrupted')).toBeVisible();
  await phone.standAt(offset(100, 30));
  await expect(pill(phone, 'Accuracy')).toHaveAccessibleName('Accuracy 3 m');
  await phone.press('Resume');
  await expect(phone.button('Pause')).toBeVisible();
  await walk(phone, through([100, 30], [200, 30]));
  await expect(phone.text('30 m not walked')).toBeVisible();
  await expect(liveSize(phone)).toHaveText('230.0 m');
});

test('a pause is bridged and stated, and so is a long closing edge', async ({ phone }) => {
  await start(phone, 'Area');
  await walk(phone, through([0, 0], [200, 0], [200, 50]));
  await phone.press('Pause');
  await expect(phone.text(/^Paused/)).toBeVisible();
  await walk(phone, [offset(300, 75), offset(400, 100), offset(200, 150)]);
  await phone.press('Resume');
  await expect(phone.button('Pause')).toBeVisible();
  await walk(phone, through([200, 150], [200, 200], [0, 200]));
  await expect(phone.text('100 m not walked')).toBeVisible();
  await expect(phone.text(/^± 0\.\d+ ha/)).toBeVisible();
  expect(await sizeOnSaveSheet(phone)).toBeCloseTo(4, 1);
  await expect(phone.text(/The walk ends (200\.0|199\.9) m from its start/)).toBeVisible();
});

test('poor or missing fixes show Weak GPS and add nothing, and too few points keep the walk going', async ({
  phone,
}) => {
  await start(phone, 'Area');
  await walk(
    phone,
    through([0, 0], [50, 0]).map((place) => ({ ...place, accuracyM: 24 })),
  );
  await expect(phone.text('Weak GPS')).toBeVisible();
  const { x: textX } = await phone.text('Weak GPS').boundingBox();
  expect(textX, 'the words stand beside the icon, not under it').toBeGreaterThan(40);
  await expect(pill(phone, 'Accuracy')).toHaveAccessibleName('Accuracy 24 m');
  await phone.press('Finish');
  await expect(phone.text('Need at least 3 points')).toBeVisible();
  await expect(phone.button('Pause')).toBeVisible();
  await phone.standAt(offset(10, 0));
  await expect(phone.text('Weak GPS')).toBeHidden();
  await expect(phone.text('Weak GPS')).toBeVisible({ timeout: 20_000 });
});

test('a lap and a lap in reverse can be kept as a distance', async ({ phone }) => {
  const corners = [
    [0, 0],
    [100, 0],
    [100, 100],
    [0, 100],
    [0, 0],
  ];
  await start(phone, 'Area');
  await walk(phone, route([...corners, ...corners.toReversed().slice(1)], 20));
  await phone.press('Finish');
  await phone.press('Go on recording');
  await expect(phone.button('Pause')).toBeVisible();
  await phone.press('Finish');
  await phone.press('Keep as a distance');
  await expect(phone.page.getByRole('heading', { name: /^Save (79|80)\d\.\d m$/ })).toBeVisible();
});

test('a strip too narrow for the receiver is questioned, and can be kept as an area', async ({ phone }) => {
  await recordNoisily(phone, 'Area', lap(200, 3));
  await phone.press('Finish');
  await expect(phone.text('smaller than its own uncertainty')).toBeVisible();
  await phone.press('Keep as an area');
  await phone.field('Name').fill('Strip');
  await phone.press('Save');
  await phone.openTab('Library');
  await tapOn(phone.text('Strip'));
  await expect(phone.text(/^0\.0\d+ ha ± 0\.\d+ ha$/)).toBeVisible();
});

test('signing out pauses a walk, which waits for its owner', async ({ phone, email }) => {
  await start(phone, 'Distance');
  await walk(phone, through([0, 0], [100, 0]));
  await phone.signOut();
  await walk(phone, through([100, 0], [300, 0]));
  await phone.signIn(email);
  await expect(phone.button('Resume')).toBeEnabled();
  await expect(liveSize(phone)).toHaveText('100.0 m');
});

test('a wild stretch leaves the live figure and the saved one, and the Save sheet says so', async ({ phone }) => {
  const wild = (fix, index) => (index >= 100 && index < 112 ? { ...fix, lat: fix.lat + 0.003 } : fix);
  await recordNoisily(phone, 'Distance', straight(500), wild);
  await expect(liveSize(phone)).toHaveText(/^(49|50)\d\.\d m$/);
  expect(Math.abs((await sizeOnSaveSheet(phone)) - 500)).toBeLessThan(10);
  await expect(phone.text('left out as impossible')).toBeVisible();
});

test('a walk whose location is withdrawn shows as interrupted, and resumes once it is allowed again', async ({
  phone,
}) => {
  await start(phone, 'Distance');
  await walk(phone, through([0, 0], [100, 0]));
  await phone.allowLocation(false);
  await expect(phone.button('Resume')).toBeDisabled();
  await phone.allowLocation(true);
  await expect(phone.text('Recording was interrupted')).toBeVisible();
  await phone.press('Resume');
  await expect(phone.button('Pause')).toBeVisible();
  await walk(phone, through([100, 0], [200, 0]));
  await expect(liveSize(phone)).toHaveText('200.0 m');
});

test('two laps show an estimate, which is within 1 % of the exact figure at Pause', async ({ phone }) => {
  await recordNoisily(phone, 'Area', [...lap(400), ...lap(400)]);
  await expect(liveSize(phone)).toHaveText(/^≈ 16\.\d\d ha$/);
  const estimate = parseFloat((await liveSize(phone).innerText()).slice(2));
  await phone.press('Pause');
  await expect(liveSize(phone)).toHaveText(/^16\.\d\d ha$/);
  expect(Math.abs(estimate / parseFloat(await liveSize(phone).innerText()) - 1)).toBeLessThan(0.01);
});
