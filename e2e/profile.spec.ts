import { expectAccessible } from './support/axe';
import { downloadKml, openDetail, openStored, pointRow, showPoints } from './support/detail';
import { expect, test as withoutTerrain } from './support/fixtures';
import { drawAndSave, goTo, mapView, offset, pill, square, tapPlaces } from './support/map';
import type { Phone } from './support/phone';
import { onRidge as test } from './support/terrain';
import { tapOn } from './support/tap';

const OVER_THE_RIDGE = [offset(-400, 0), offset(100, 0)];

const chart = (phone: Phone) => phone.page.getByRole('slider', { name: 'Elevation chart' });
const curves = (phone: Phone) => phone.page.getByTestId('terrain-curve');
const highlight = (phone: Phone) => phone.page.getByRole('img', { name: 'Highlighted point' });

/** The ridge's crest lies between pixels, which rounds it off by up to 0.3 m. */
async function expectFigures(phone: Phone, unit: string, figures: Record<string, number>, tolerance = 0.5) {
  for (const [label, expected] of Object.entries(figures)) {
    const figure = phone.page.getByRole('group', { name: new RegExp(`^${label} [\\d,.]+ ${unit}$`) });
    const value = Number((await figure.getAttribute('aria-label')).replace(/[^\d.]/g, ''));
    expect(Math.abs(value - expected), `${label} is ${value}`).toBeLessThanOrEqual(tolerance);
  }
}

test('a profile gives its figures, and a tap, a drag or a key on the chart marks the place on the map', async ({
  phone,
  email,
}) => {
  await openStored(phone, email, 'distance', OVER_THE_RIDGE);
  await phone.press('Elevation profile');
  await expectFigures(phone, 'm', { Minimum: 560, Maximum: 600, 'Total ascent': 40, 'Total descent': 10, Length: 500 });
  await expectFigures(phone, '%', { 'Maximum slope': 10 }, 0.1);
  await expect(phone.text('Terrain: Ridge survey')).toBeVisible();
  await expect(highlight(phone)).toBeHidden();

  const { x, y, width, height } = await curves(phone).boundingBox();
  const along = (share: number) => [x + width * share, y + height / 2] as const;
  await phone.page.touchscreen.tap(...along(0.5));
  await expect(phone.text('At 250.0 m: elevation 585.0 m')).toBeVisible();
  const middle = await highlight(phone).boundingBox();
  expect(middle.x + middle.width / 2).toBeCloseTo(phone.page.viewportSize().width / 2, -0.5);

  await phone.page.mouse.move(...along(0.3));
  await phone.page.mouse.down();
  await phone.page.mouse.move(...along(1.05), { steps: 5 });
  await expect(chart(phone)).toHaveAttribute('aria-valuetext', 'At 500.0 m: elevation 590.0 m');
  await phone.page.mouse.up();
  const end = await highlight(phone).boundingBox();
  expect(end.x).toBeGreaterThan(middle.x + 50);
  expect(end.y).toBeCloseTo(middle.y, -0.5);

  for (const key of ['Home', 'ArrowRight', 'ArrowRight', 'ArrowLeft']) await chart(phone).press(key);
  await expect(phone.text('At 25.0 m: elevation 562.5 m')).toBeVisible();
  await expectAccessible(phone.page);
});

test("the map's Profile tool leads to the profile of the drawn line, in imperial units", async ({ phone }) => {
  await phone.openTab('Settings');
  await phone.press('Imperial');
  await phone.openTab('Map');
  await goTo(phone);
  await phone.press('Profile');
  await tapPlaces(phone, [offset(-200, 0), offset(100, 0)]);
  await phone.press('Elevation profile');

  await expectFigures(
    phone,
    'ft',
    { Minimum: 1902.9, Maximum: 1968.5, 'Total ascent': 65.6, 'Total descent': 32.8 },
    2,
  );
  await expect(chart(phone)).toContainText('1,900 ft');
  await tapOn(chart(phone));
  await expect(phone.text(/^At [\d.]+ ft: elevation 1,9[\d.]+ ft$/)).toBeVisible();
});

test("an area's profile runs round its closed outline, and marks the highest ground inside", async ({
  phone,
  email,
}) => {
  await openStored(phone, email, 'area', square(200));
  await phone.press('Elevation profile');
  await expectFigures(phone, 'm', { Length: 800, 'Total ascent': 20, 'Total descent': 20 }, 0.8);
  await expectFigures(phone, 'm', { 'Lowest inside': 590, 'Highest inside': 600 });
  await expect(phone.page.getByRole('img', { name: 'Highest ground' })).toBeInViewport();
});

test('missing terrain leaves a gap, and nothing is summed across it', async ({ phone, email }) => {
  await openStored(phone, email, 'distance', [offset(20, 0), offset(320, 0)]);
  await phone.press('Elevation profile');
  await expect(curves(phone)).toHaveCount(2);
  await expect(phone.text('No terrain data for the gaps')).toBeVisible();
  // Of the 30 m that the ground falls, 4 m lie in the gap, and up to 1 m in the steps that lead into it.
  await expectFigures(phone, 'm', { Minimum: 568, Maximum: 598, 'Total ascent': 0, 'Total descent': 25.4 }, 0.7);

  const [before, after] = await Promise.all((await curves(phone).all()).map((curve) => curve.boundingBox()));
  await phone.page.mouse.click((before.x + before.width + after.x) / 2, after.y);
  await expect(phone.text(/^At 1\d\d\.0 m: elevation unknown$/)).toBeVisible();
  await expectAccessible(phone.page);
});

test('terrain that was read once works offline after a restart', async ({ phone }) => {
  await goTo(phone);
  await drawAndSave(phone, { name: 'Plot A' });
  await openDetail(phone, 'Plot A');
  await phone.press('Elevation profile');
  const online = await pill(phone, 'Total ascent').getAttribute('aria-label');

  await phone.setOffline(true);
  await phone.restart();
  await openDetail(phone, 'Plot A');
  await showPoints(phone);
  await expect(pointRow(phone, 1)).toHaveAccessibleName(/elevation 5(89|90)\.\d m$/);
  await phone.press('Elevation profile');
  await expect(pill(phone, 'Total ascent')).toHaveAccessibleName(online);
  await expect(phone.page.getByRole('alert')).toBeHidden();
});

test('a line saved offline gets its heights and its profile once terrain is in reach', async ({ phone, email }) => {
  await phone.setOffline(true);
  await openStored(phone, email, 'distance', OVER_THE_RIDGE);
  await showPoints(phone);
  await expect(pointRow(phone, 1)).toHaveAccessibleName('Point 1, elevation Unknown');
  await phone.press('Elevation profile');
  await expect(phone.text(/No terrain data for this line.*could not be downloaded/)).toBeVisible();
  await expect(chart(phone)).toBeHidden();

  await phone.setOffline(false);
  await phone.press('Try again');
  await expect(curves(phone)).toHaveCount(1);

  await phone.page.goto('/');
  await openDetail(phone, 'Plot A');
  await showPoints(phone);
  await expect(pointRow(phone, 1)).toHaveAccessibleName('Point 1, elevation 560.0 m');
  const [line] = (await downloadKml(phone)).placemarks[0].paths;
  expect(line.map(([, , heightM]) => heightM)).toEqual([expect.closeTo(560, 1), expect.closeTo(590, 1)]);
});

test('the whole line stays in view when slow terrain makes the map smaller', async ({ phone, email }) => {
  const held = [];
  await phone.page.route('**/tiles/terrain/**', (route) => void held.push(route));
  await openStored(phone, email, 'distance', [offset(-100, -500), offset(-100, 500)], { method: 'gps' });
  await phone.press('Elevation profile');
  await expect(mapView(phone)).toBeVisible();
  await expect.poll(() => held.length).toBeGreaterThan(0);
  await phone.page.unroute('**/tiles/terrain/**');

  await chart(phone).click({ position: { x: 1, y: 50 } });
  const map = await mapView(phone).boundingBox();
  await expect.poll(async () => (await highlight(phone).boundingBox()).y).toBeLessThan(map.y + map.height - 22);
});

withoutTerrain('with no terrain at all the profile says so, and draws no line', async ({ phone, email }) => {
  await openStored(phone, email, 'distance', OVER_THE_RIDGE);
  await phone.press('Elevation profile');
  await expect(phone.text(/No terrain data for this line.*None is set up on the server/)).toBeVisible();
  await expect(chart(phone)).toBeHidden();
  await expect(pill(phone, 'Minimum')).toBeHidden();
  await expectAccessible(phone.page);
});

test("the line's start is flagged, and the map follows a mark that is out of view", async ({ phone, email }) => {
  await openStored(phone, email, 'distance', OVER_THE_RIDGE);
  await phone.press('Elevation profile');
  await chart(phone).press('Home');
  const start = phone.page.getByRole('img', { name: 'Start of the line' });
  expect((await start.boundingBox()).x).toBeCloseTo((await highlight(phone).boundingBox()).x, -1);

  await expect(async () => {
    await mapView(phone).press('+');
    await expect(start).toBeHidden({ timeout: 1000 });
  }).toPass();
  await expect(mapView(phone).locator('.leaflet-zoom-anim')).toHaveCount(0);
  await chart(phone).press('End');
  await expect(highlight(phone)).toBeInViewport({ ratio: 1 });
});

test('terrain that the operator adds is used without a restart', async ({ phone, email }) => {
  await phone.page.route('**/tiles/info', async (route) => {
    await route.fulfill({ json: { ...(await (await route.fetch()).json()), terrain: null } });
  });
  await openStored(phone, email, 'distance', OVER_THE_RIDGE);
  await phone.press('Elevation profile');
  await expect(phone.text('None is set up on the server')).toBeVisible();
  await phone.page.unrouteAll({ behavior: 'wait' });
  await phone.press('Try again');
  await expect(curves(phone)).toHaveCount(1);
});

withoutTerrain('with no terrain a walk is profiled by its own heights, and says so', async ({ phone, email }) => {
  const places = [500, 512, 508].map((elevM, index) => ({ ...offset(100 * index, 0), elevM, accuracyM: 3 }));
  await openStored(phone, email, 'distance', places, { method: 'gps' });
  await phone.press('Elevation profile');
  await expect(phone.text('these are the points’ own heights')).toBeVisible();
  await expect(phone.button('Try again')).toBeHidden();
  await expectFigures(phone, 'm', { Minimum: 500, Maximum: 512, 'Total ascent': 12, 'Total descent': 4 }, 0);
});

withoutTerrain('the Profile tool says that there is no terrain before a line is drawn', async ({ phone }) => {
  await phone.press('Profile');
  await expect(phone.text('No terrain is set up on the server')).toBeVisible();
});
