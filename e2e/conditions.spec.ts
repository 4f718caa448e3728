import { ismrRow, writeStation } from '../server/conditions/test/ismr';
import { expectAccessible } from './support/axe';
import { openStored } from './support/detail';
import { expect, lend, test as withStandIns } from './support/fixtures';
import { FARM, goTo, square } from './support/map';
import { startBackendWithNoaa } from './support/noaa';
import { PASSWORD, Phone } from './support/phone';
import { beside, pointerOf } from './support/pointer';
import { centreOf } from './support/tap';

const HOUR_MS = 3_600_000;

const test = withStandIns.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  sources: async ({}, use) => {
    const sources = await startBackendWithNoaa();
    await use(sources);
    await sources.stop();
  },
  freshPhone: ({ sources, viewport }, use) => lend(new Phone(sources.url, viewport), use),
  email: async ({ freshPhone }, use) => use(await freshPhone.signUp()),
  phone: async ({ freshPhone, email: _ }, use) => use(freshPhone),
});

const group = (phone, name) => phone.page.getByRole('group', { name, exact: true });
const summary = (phone) => group(phone, 'Flight summary');
const weatherMap = (phone) => phone.page.frameLocator('iframe[title="Weather map"]');
const slider = (phone) => phone.page.getByRole('slider', { name: 'Time' });

async function openAnimation(phone, place = FARM) {
  await goTo(phone, place);
  await phone.openTab('Conditions');
  await phone.press('Animated map');
  const picture = weatherMap(phone).getByRole('img', { name: 'Forecast of rain' });
  await expect(picture).toBeInViewport();
  return picture;
}

test('acceptance check 9: Kp is labelled "fallback" when the primary returns 500', async ({ phone, sources }) => {
  sources.noaa.faults.primary = 500;
  await phone.openTab('Conditions');
  await expect(group(phone, 'Kp 2.33')).toBeVisible();
  await expect(group(phone, 'Space weather')).toContainText('Source: NOAA fallback');
  await expect(summary(phone).getByRole('heading')).toHaveText('Go');
  await expect(phone.text(/Sample data|S4/)).toHaveCount(0);
  await expectAccessible(phone.page);
});

test('acceptance check 10: Kp 7 with a wind of 3 m/s is High and No-go, because of Kp', async ({ phone, sources }) => {
  sources.noaa.kp.primary = 7;
  await phone.openTab('Conditions');
  await expect(group(phone, 'GNSS risk High')).toBeVisible();
  await expect(group(phone, 'Wind 3.0 m/s')).toBeVisible();
  await expect(summary(phone)).toHaveText(/No-goAdvisory onlyKp 7.00 has reached your limit of 7$/);
  await expectAccessible(phone.page);
});

test('acceptance check 12: the animation steps hourly, in full screen too', async ({ phone, sources }) => {
  sources.noaa.weather = ({ lon, hour }) => ({ rainMmH: 5 * Math.max(0, Math.sin(lon - hour / 2)) });
  const picture = await openAnimation(phone);
  await expectAccessible(phone.page);
  const height = async () => (await phone.page.locator('iframe[title="Weather map"]').boundingBox()).height;
  const usualHeight = await height();

  // What the page holds at each paint.
  await picture.evaluate(() => {
    window.painted = [];
    (function watch() {
      const pictures = [...document.querySelectorAll('img.leaflet-image-layer')];
      const state = pictures.length === 1 && pictures[0].naturalWidth > 0 ? pictures[0].src : 'flicker';
      if (state !== window.painted.at(-1)) window.painted.push(state);
      requestAnimationFrame(watch);
    })();
  });
  await slider(phone).evaluate((element) => {
    window.times = [element.ariaValueText];
    new MutationObserver(() => window.times.push(element.ariaValueText)).observe(element, {
      attributeFilter: ['aria-valuetext'],
    });
  });

  await phone.press('Play');
  await phone.press('Full screen');
  await expect(phone.text('Weather animation')).toBeHidden();
  expect(await height()).toBeGreaterThan(usualHeight + 50);
  await expect.poll(() => picture.evaluate(() => new Set(window.painted).size), { timeout: 60_000 }).toBeGreaterThan(4);
  await phone.press('Pause');

  expect(await picture.evaluate(() => window.painted)).not.toContain('flicker');
  const hours = (await phone.page.evaluate(() => window.times)).map((time) => +/(\d\d):\d\d$/.exec(time)[1]);
  expect(hours.length).toBeGreaterThan(4);
  expect(hours).toEqual(hours.map((_, step) => (hours[0] + step) % 24));

  await phone.press('Exit full screen');
  await phone.press('Wind');
  await expect(weatherMap(phone).getByRole('img', { name: 'Forecast of wind' })).toBeInViewport();
  await expect(phone.page.getByRole('img', { name: /^Legend: wind in m\/s/ })).toBeVisible();
  const { width } = await slider(phone).boundingBox();
  await slider(phone).click({ position: { x: width - 1, y: 24 } });
  await expect(phone.text('In 47 h')).toBeVisible();
});

test('Play works straight after a flick of the time slider', async ({ phone }) => {
  await openAnimation(phone);
  const finger = await pointerOf(phone, 'touch');
  const play = await centreOf(phone.button('Play'));
  await finger.flick(beside(await centreOf(slider(phone)), -60, 0), 120, 0);
  await finger.tap(play);
  await expect(phone.button('Pause')).toBeVisible();
});

test('the position gives its own weather and S4, judged by limits that the user set', async ({ phone, sources }) => {
  sources.noaa.weather = ({ lat }) => ({ eastwardMs: lat > 40 ? 8 : 3 });
  writeStation(sources.ismrDir, 'Carrington', FARM, ismrRow({ total: 0.5 }));
  await phone.standAt(FARM);
  await phone.openTab('Conditions');
  await phone.press('My position');
  await expect(phone.text('47.02° N, 99.15° W')).toBeVisible();
  await expect(summary(phone)).toHaveText(/CautionAdvisory onlyS4 0.50 has reached your limit of 0.4$/);
  await expect(group(phone, 'Space weather')).toContainText('Carrington');

  await phone.openTab('Settings');
  await phone.field('Max wind (m/s)').fill('7.5');
  await phone.press(/^Save/);
  await phone.openTab('Conditions');
  await expect(summary(phone)).toContainText(/No-go.*Wind 8.0 m\/s is over your 7.5 m\/s limit/);
});

test("a measurement's detail leads to the conditions at that field", async ({ phone, email, sources }) => {
  sources.noaa.weather = ({ lat }) => ({ eastwardMs: lat < 0 ? 15 : 3 });
  await goTo(phone);
  await openStored(phone, email, 'area', square(200, { lat: -15.83, lon: -47.91 }));
  await phone.press('More');
  await phone.press('Conditions');
  await expect(phone.page.getByRole('heading', { name: 'Conditions at Plot A' })).toBeVisible();
  await expect(phone.text('15.83° S, 47.91° W')).toBeVisible();
  await expect(summary(phone)).toContainText(/No-go.*Wind 15.0 m\/s/);
  await expectAccessible(phone.page);
});

test('S4 from an hourly gzipped file counts, and shows its age', async ({ phone, sources }) => {
  writeStation(sources.ismrDir, 'Carrington', FARM, ismrRow({ total: 0.8, minutesAgo: 70 }), { gzipped: true });
  await goTo(phone);
  await phone.openTab('Conditions');
  await expect(group(phone, 'GNSS risk High')).toBeVisible();
  await expect(group(phone, 'Space weather')).toContainText('Measured 1 hour ago');
});

test('offline, the saved conditions age, and say how far away they were fetched', async ({ phone }) => {
  await goTo(phone);
  await phone.openTab('Conditions');
  await expect(phone.text(/^Updated less than a minute ago$/)).toBeVisible({ timeout: 60_000 });

  await phone.setOffline(true);
  await phone.context.clock.install({ time: Date.now() + 10 * HOUR_MS });
  await phone.page.reload();
  await phone.openTab('Conditions');
  await expect(phone.text('Updated 10 hours ago')).toBeVisible();
  await expect(phone.text('No connection')).toBeVisible();
  await expect(summary(phone)).toContainText(/Caution.*Current Kp is missing/);
  await expect(group(phone, 'GNSS risk Unknown')).toBeVisible();

  await phone.standAt({ lat: 45, lon: -95 });
  await phone.press('My position');
  await expect(phone.text('Saved for a place 392 km away')).toBeVisible();
  await expect(summary(phone)).toContainText(/Caution.*The saved weather is from too far away/);
  await expect(group(phone, 'Kp 2.67')).toBeVisible();
  await expectAccessible(phone.page);
});

test('with NOAA down, the summary names what is missing and the map says so', async ({ phone, sources }) => {
  sources.noaa.faults = { primary: 500, fallback: 'html', gfs: 500 };
  await phone.openTab('Conditions');
  await expect(summary(phone)).toHaveText(/Caution.*Wind, gust and rain chance are missingKp is missing$/);
  await expect(group(phone, 'Kp Unavailable')).toBeVisible();
  await phone.press('Animated map');
  await expect(phone.text('There is no forecast for this hour.')).toBeVisible();
});

withStandIns('says "Sample data" on both screens, and draws across the antimeridian', async ({ phone }) => {
  await openAnimation(phone, { lat: -17, lon: -179.9 });
  await expect(phone.text('Sample data')).toHaveCount(1);
  await phone.press('Back');
  await expect(summary(phone)).toBeVisible();
  await expect(phone.text('Sample data')).toHaveCount(1);
});

withStandIns('a token that the server has ended is explained, and signing in again mends it', async ({ phone }) => {
  const asked = phone.page.waitForRequest(/\/conditions\?/);
  await phone.openTab('Conditions');
  const { authorization } = await (await asked).allHeaders();
  await expect(summary(phone)).toBeVisible();
  await phone.page.request.post('/auth/logout', { headers: { authorization } });

  await phone.press('Refresh');
  await phone.press('Sign in again');
  await phone.page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  const answered = phone.page.waitForResponse(/\/conditions\?/);
  await phone.press('Sign in');
  expect((await answered).status()).toBe(200);
  await expect(phone.button('Sign in again')).toBeHidden();
});
