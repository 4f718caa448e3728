// A farm kept for a day with no signal, and the browser app that starts without its backend.
import { test as base, expect } from '@playwright/test';
import { cpSync, readdirSync, readFileSync, renameSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { buildServiceWorker } from '../scripts/buildServiceWorker';
import { expectAccessible } from './support/axe';
import { removeFolder, startBackend, tempFolder, type Backend } from './support/backend';
import { buildPdf, importMap, utmSheet } from './support/geoPdf';
import { expectKept, installed, keptTileCount, layers, mapColour, plainTile, writeImagery } from './support/imagery';
import { act, openLibraryWith } from './support/library';
import { expectPoints, FARM, finishAndSave, goTo, mapView, offset, pill, square, tapPlaces } from './support/map';
import { Phone } from './support/phone';
import { tapOn } from './support/tap';
import { writeRidge } from './support/terrain';
import { route, start, walk } from './support/walk';

const EXTENT = { sideM: 3000, minZoom: 12, maxZoom: 18 };
const PACKS = /\/tiles\/base\/pack/;
const NO_IMAGERY = 'Offline, and no imagery is kept here.';

/** Each zoom of each survey has a colour of its own. */
const colourOf = (survey: number, zoom: number) => [40 + 100 * survey, 10 * zoom, 60];
const writeSurvey = (folder: string, survey: number) =>
  writeImagery(folder, `Survey ${survey}`, EXTENT, (zoom) => plainTile(colourOf(survey, zoom)));
const expectImagery = (phone: Phone, survey: number, zoom: number) =>
  expect.poll(() => mapColour(phone)).toEqual(colourOf(survey, zoom));

/** A backend that can be stopped, or started anew with other settings, at one address. */
class Site {
  readonly folder = tempFolder();
  phone: Phone;
  private backend?: Backend;

  async serve(env: Record<string, string>, command?: string) {
    await this.stop();
    const PORT = this.phone ? new URL(this.phone.url).port : '0';
    this.backend = await startBackend({ ...env, PORT, DATA_DIR: this.folder }, command);
  }

  async stop() {
    await this.backend?.stop();
    this.backend = undefined;
  }

  async open(serviceWorkers: 'allow' | 'block', viewport?) {
    this.phone = await Object.assign(new Phone(this.backend.url, viewport), { serviceWorkers }).launch();
    return { phone: this.phone, email: await this.phone.signUp() };
  }
}

const test = base.extend<{ site: Site }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  site: async ({}, use) => {
    const site = new Site();
    await use(site);
    await site.phone.close();
    await site.stop();
    removeFolder(site.folder);
    expect(site.phone.errors).toEqual([]);
  },
});

async function askToKeep(phone: Phone) {
  if (!(await layers(phone).isVisible())) await phone.press('Layers');
  await phone.press('Keep offline');
  return phone.page.getByRole('dialog');
}

async function keep(phone: Phone, name: string) {
  await askToKeep(phone);
  await phone.field('Name').fill(name);
  await phone.press('Keep');
}

const zoomBy = (phone: Phone, key: 'Equal' | 'Minus') => mapView(phone).press(key);

test('a kept farm serves with no backend and an empty browser cache', async ({ site }, { outputDir }) => {
  await site.serve({ BASEMAP: await writeSurvey(site.folder, 0), TERRAIN: writeRidge(site.folder) });
  const { phone, email } = await site.open('allow');
  await installed(phone);
  const browser = await phone.context.newCDPSession(phone.page);
  expect((await browser.send('Page.getInstallabilityErrors')).installabilityErrors).toEqual([]);

  await expect(await askToKeep(phone)).toContainText(/would take about [\d.]+ GB, and the limit is 2.0 GB/);
  await expect(phone.button('Keep')).toBeDisabled();
  await phone.press('Cancel');
  await openLibraryWith(phone, email, { 'Silva/': { North: { ...FARM, radiusDeg: 0.004 } } });
  await act(phone, 'Silva', 'Show on map');
  await expect(await askToKeep(phone)).toContainText(/About [\d.]+ MB of imagery and terrain/);
  await expect(phone.field('Name')).toHaveValue('Silva');
  await phone.page.screenshot({ path: `${outputDir}/keep.png` });
  await phone.field('Name').fill('Silva east');
  await phone.page.keyboard.press('Escape');
  await phone.press('Keep editing');
  await expect(phone.field('Name')).toHaveValue('Silva east');
  await phone.field('Name').fill('Silva');
  await phone.press('Keep');
  await expectKept(phone, 'Silva');
  await expectAccessible(phone.page);
  await phone.page.screenshot({ path: `${outputDir}/kept.png` });
  await phone.openTab('Library');
  await act(phone, 'Silva', 'Delete');

  await site.stop();
  await browser.send('Network.clearBrowserCache');
  await phone.restart();
  await goTo(phone);
  await expectImagery(phone, 0, 16);
  for (const zoom of [17, 18, 18]) await zoomBy(phone, 'Equal').then(() => expectImagery(phone, 0, zoom));
  for (const zoom of [18, 17, 16]) await zoomBy(phone, 'Minus').then(() => expectImagery(phone, 0, zoom));
  await expect(phone.text(NO_IMAGERY)).toBeHidden();

  await phone.press('Measure manual');
  await tapPlaces(phone, square(200));
  await finishAndSave(phone, 'Plot A');
  await phone.press('Profile');
  await tapPlaces(phone, [offset(-200, 0), offset(0, 0)]);
  await phone.press('Elevation profile');
  await expect(pill(phone, 'Total ascent')).toHaveAccessibleName(/ (19|20)(\.\d)? m$/);

  await phone.press('Back');
  await goTo(phone, offset(20_000, 0));
  await expect(phone.text(NO_IMAGERY)).toBeVisible();
  await expect(phone.page.getByRole('img', { name: /^Scale/ })).toBeVisible();
  await phone.page.screenshot({ path: `${outputDir}/outside.png` });

  await importMap(phone, 'Soil', buildPdf({ entries: utmSheet().iso }));
  await expect(phone.button('Actions for Plot A')).toBeVisible();
  expect(await phone.page.evaluate("fetch('/tiles/info').then(() => 'answered', () => 'failed')")).toBe('failed');
});

test('areas carry on after a kill, share tiles, outlast their source and are erased', async ({ site }, {
  outputDir,
}) => {
  await site.serve({ BASEMAP: await writeSurvey(site.folder, 0) });
  const { phone } = await site.open('block', { width: 360, height: 640 });
  await goTo(phone);

  const asked: string[] = [];
  const tilesOf = (url: string) => new URL(url).searchParams.get('tiles').split(',');
  await phone.context.route(PACKS, (route) => {
    if (asked.length > 60) return route.abort();
    // The sample for the size is no part of the download.
    if (tilesOf(route.request().url()).length > 8) asked.push(...tilesOf(route.request().url()));
    return route.continue();
  });
  await keep(phone, 'Silva');
  await expect(layers(phone)).toContainText(/\d+ % of about [\d.]+ MB · Waiting for your server/);
  await phone.page.screenshot({ path: `${outputDir}/waiting.png` });
  await phone.setOffline(true);
  await phone.restart();
  await expect(phone.text('Offline, and this area is not fully kept yet.')).toBeVisible();
  phone.page.on('requestfinished', (request) => PACKS.test(request.url()) && asked.push(...tilesOf(request.url())));
  await phone.setOffline(false);
  await phone.press('Layers');
  await expectKept(phone, 'Silva');
  const count = await keptTileCount(phone);
  expect([asked.length, new Set(asked).size]).toEqual([count, count]);

  await zoomBy(phone, 'Equal');
  await keep(phone, 'Yard');
  await expectKept(phone, 'Yard');
  expect(await keptTileCount(phone)).toBe(count);
  await phone.press('Remove Silva');
  await phone.press('Remove');
  await expect.poll(() => keptTileCount(phone)).toBeLessThan(count / 2);

  await site.serve({ BASEMAP: await writeSurvey(site.folder, 1) });
  await phone.page.reload();
  await expect(phone.text('Survey 0 · Natural Earth · Survey 1')).toBeVisible();
  await expectImagery(phone, 0, 17);
  await phone.press('Layers');
  await phone.press('Refresh Yard');
  await expectImagery(phone, 1, 17);
  await expect(phone.text('Survey 0')).toBeHidden();

  await zoomBy(phone, 'Minus');
  await expectImagery(phone, 1, 16);
  const tile = await mapView(phone).locator('img.leaflet-tile-loaded').first().getAttribute('src');
  const isCached = `fetch('${tile}', { cache: 'only-if-cached', mode: 'same-origin' }).then(({ ok }) => ok, () => false)`;
  expect(await phone.page.evaluate(isCached)).toBe(true);
  await phone.openTab('Settings');
  await phone.press('Request data deletion');
  await tapOn(phone.page.getByRole('switch', { name: 'I understand' }));
  await phone.press('Delete account and records');
  await expect.poll(() => phone.page.evaluate(isCached)).toBe(false);
  await expect.poll(() => phone.page.evaluate('caches.keys()')).toEqual([]);
});

test('when storage fills up, the download gives its room back and a walk goes on', async ({ site }) => {
  const noise = await plainTile([0, 90, 0]).then((png) => Buffer.concat([png, Buffer.alloc(100_000)]));
  await site.serve({ BASEMAP: await writeImagery(site.folder, 'Heavy', { ...EXTENT, sideM: 1000 }, () => noise) });
  const { phone } = await site.open('block');
  await start(phone, 'Distance');
  await askToKeep(phone);
  await expect(phone.button('Keep')).toBeEnabled();

  // As a browser does whose disk is fuller than it says.
  await phone.page.evaluate('navigator.storage.estimate = async () => ({ quota: 1e10, usage: 0 })');
  const browser = await phone.context.newCDPSession(phone.page);
  const usage = async () => (await browser.send('Storage.getUsageAndQuota', { origin: phone.url })).usage;
  const before = await usage();
  await browser.send('Storage.overrideQuotaForOrigin', { origin: phone.url, quotaSize: before + 4e6 });
  await phone.press('Keep');
  await expect(layers(phone)).toContainText('Space ran short');
  await expect(layers(phone)).toContainText('Not available offline');
  await expect.poll(usage).toBeLessThan(before + 1e6);

  await phone.press('Close');
  await walk(
    phone,
    route(
      [
        [0, 0],
        [0, 50],
      ],
      10,
    ),
  );
  await expectPoints(phone, 6);
  await finishAndSave(phone, 'Track');
});

test('a new release takes over at the next start, and the open walk is whole', async ({ site }) => {
  const web = join(site.folder, 'web');
  cpSync('dist', site.folder, { recursive: true, filter: (path) => !/\.(gz|br)$/.test(path) });
  cpSync('package.json', join(site.folder, 'package.json'));
  symlinkSync(resolve('node_modules'), join(site.folder, 'node_modules'));
  await site.serve({}, join(site.folder, 'field-mapping.js'));
  const { phone } = await site.open('allow');
  await installed(phone);
  const places = route(
    [
      [0, 0],
      [0, 100],
    ],
    10,
  );
  await start(phone, 'Distance');
  await walk(phone, places.slice(0, 4));

  // The next release has another script, and no longer has this one's page for GeoPDFs.
  const find = (pattern: RegExp) => `/${readdirSync(web, { recursive: true }).find((name) => pattern.test(name))}`;
  const [script, renderer] = [find(/index-\w+\.js$/), find(/geopdf\.\w+\.html$/)];
  const nextScript = script.replace(/-\w+\.js$/, `-${'0'.repeat(32)}.js`);
  renameSync(web + script, web + nextScript);
  writeFileSync(web + nextScript, ';globalThis.isNextRelease = true', { flag: 'a' });
  writeFileSync(`${web}/index.html`, readFileSync(`${web}/index.html`, 'utf8').replace(script, nextScript));
  rmSync(web + renderer);
  await buildServiceWorker(web);

  const answers = (path: string) => phone.page.evaluate(`fetch('${path}', { cache: 'no-store' }).then(({ ok }) => ok)`);
  const isWaiting = 'navigator.serviceWorker.ready.then((worker) => worker.update()).then(({ waiting }) => !!waiting)';
  await expect.poll(() => phone.page.evaluate(isWaiting), { timeout: 60_000 }).toBe(true);
  await walk(phone, places.slice(4));
  await expectPoints(phone, 11);
  expect([await phone.page.evaluate('globalThis.isNextRelease'), await answers(renderer)]).toEqual([undefined, true]);

  await phone.page.reload();
  await expectPoints(phone, 11);
  expect([await phone.page.evaluate('globalThis.isNextRelease'), await answers(renderer)]).toEqual([true, false]);

  await site.stop();
  await phone.restart();
  await expectPoints(phone, 11);
  expect(await phone.page.evaluate('globalThis.isNextRelease')).toBe(true);
  await finishAndSave(phone, 'Track');
});
