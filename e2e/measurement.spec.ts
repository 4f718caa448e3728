import { expectAccessible } from './support/axe';
import { downloadKml, openDetail, openStored, pointRow, showPoints, signedAreaM2 } from './support/detail';
import { expect, test } from './support/fixtures';
import { row } from './support/library';
import { drawAndSave, expectPoints, goTo, mapView, offset, pill, square } from './support/map';
import { withStorage } from './support/storage';
import { tapOn } from './support/tap';

test('acceptance check 11: Share KML gives a valid .kml with a Polygon of the right point count', async ({ phone }) => {
  await goTo(phone);
  await drawAndSave(phone, { name: 'Plot A', notes: 'Wet <corner>' });
  await openDetail(phone, 'Plot A');
  await phone.setOffline(true);
  const { fileName, placemarks } = await downloadKml(phone);

  expect(fileName).toBe('Plot-A.kml');
  expect(placemarks).toMatchObject([{ name: 'Plot A', geometry: 'Polygon' }]);
  const [{ paths, description }] = placemarks;
  expect(paths.map((ring) => ring.length)).toEqual([5]);
  expect(paths[0][4]).toEqual(paths[0][0]);
  const hectares = `${(signedAreaM2(paths) / 10_000).toFixed(2)} ha`;
  await expect(phone.text(hectares)).toBeVisible();
  expect(description).toMatch(new RegExp(`^Area: ${hectares} .*Method: Manual.*Wet &lt;corner&gt;$`));
});

test("the detail states a walk's figures and heights, in either units", async ({ phone, email }) => {
  const walk = square(400).map((place, index) => ({
    ...place,
    ...{ elevM: index === 3 ? null : 304.8 + index, accuracyM: 3, afterGap: index === 2 },
    t: new Date(index * 300_000).toISOString(),
  }));
  await openStored(phone, email, 'area', walk, { method: 'gps', notes: 'Limed in March' });

  await expect(phone.text(/^16\.00 ha ± 0\.\d\d ha$/)).toBeVisible();
  for (const text of ['160,000 m²', 'Limed in March']) await expect(phone.text(text)).toBeVisible();
  const facts = [
    'Perimeter 1.60 km',
    'Points 4',
    'Not walked 400.0 m',
    'Method GPS',
    'Created 6 Jan 2027',
    'Folder Library',
  ];
  for (const name of facts) await expect(phone.page.getByRole('group', { name })).toBeVisible();
  await showPoints(phone);
  await expect(pointRow(phone, 4)).toBeInViewport();
  await expect(pointRow(phone, 1)).toHaveAccessibleName('Point 1, elevation 304.8 m');
  await expect(pointRow(phone, 4)).toHaveAccessibleName('Point 4, elevation Unknown');
  await expect(phone.text('crosses itself')).toBeHidden();
  await expectAccessible(phone.page);

  await phone.press('Back');
  await phone.openTab('Settings');
  await phone.press('Imperial');
  await openDetail(phone, 'Plot A');
  await expect(phone.text(/^39\.54 ac ± 0\.\d\d ac$/)).toBeVisible();
  await expect(phone.text('1,722,226 ft²')).toBeVisible();
  await expect(pill(phone, 'Perimeter')).toHaveAccessibleName('Perimeter 5,249.3 ft');
  await showPoints(phone);
  await expect(pointRow(phone, 1)).toHaveAccessibleName('Point 1, elevation 1,000.0 ft');
  expect((await downloadKml(phone)).placemarks[0].description).toMatch(/^Area: 39\.54 ac/);
});

test('an outline that crosses itself says so, and is shared as the ground that it encloses', async ({
  phone,
  email,
}) => {
  const [a, b, c, d] = square(200);
  await openStored(phone, email, 'area', [a, c, b, d]);
  await expect(phone.text('The outline crosses itself')).toBeVisible();
  await expect(phone.text('2.00 ha')).toBeVisible();
  expect(signedAreaM2((await downloadKml(phone)).placemarks[0].paths)).toBeCloseTo(20_000, 0);
});

test('the detail renames, annotates, moves and deletes, and Undo brings the measurement back', async ({
  phone,
  email,
}) => {
  await withStorage(phone, (storage) => storage.addTree(email, { 'Silva/': {}, 'Plot A': {} }));
  await openDetail(phone, 'Plot A');

  await phone.press('Edit name');
  await phone.field('Name').fill('Plot B');
  await phone.press('Save');
  await expect(phone.page.getByRole('heading', { name: 'Plot B' })).toBeVisible();

  await phone.press('More');
  await phone.press('Edit notes');
  await phone.field('Notes').fill('Sown late');
  await phone.press('Save');
  await expect(phone.field('Notes')).toBeHidden();
  await expect(phone.text('Sown late')).toBeVisible();

  await phone.press('More');
  await phone.press('Move');
  await tapOn(phone.page.getByRole('dialog').getByRole('button', { name: 'Silva' }));
  await phone.press('Move here');
  await expect(pill(phone, 'Folder')).toHaveAccessibleName('Folder Silva');

  await phone.press('Delete');
  await expect(phone.button('Share KML')).toBeHidden();
  await expect(phone.text(/^Deleted “Plot B”/)).toBeVisible();
  await expect(row(phone, 'Silva')).toContainText('0 items');
  await tapOn(phone.button('Undo').last());
  await expect(row(phone, 'Silva')).toContainText('1 item');
  await phone.field('Search').fill('sown');
  await expect(row(phone, 'Plot B')).toContainText('in Silva');
});

test('a long walk lists only the points in view, down to its last', async ({ phone, email }) => {
  const walk = Array.from({ length: 20_000 }, (_, index) => ({ ...offset(index * 2, 0), elevM: index / 10 }));
  await openStored(phone, email, 'distance', walk, { method: 'gps' });
  await showPoints(phone);
  await pointRow(phone, 1).hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 1e6);
    await expect(pointRow(phone, 20_000)).toHaveAccessibleName('Point 20,000, elevation 1,999.9 m', { timeout: 500 });
  }).toPass();
  expect(await phone.page.getByRole('group', { name: /^Point \d/ }).count()).toBeLessThan(200);
});

test('a mended field with a pond states gross, cut out and net, and lists each ring', async ({
  phone,
  email,
}, info) => {
  await phone.page.setViewportSize({ width: 360, height: 640 });
  const pond = square(100, offset(50, 50)).map((place) => ({
    ...place,
    elevM: 1,
    accuracyM: null,
    t: null,
    afterGap: false,
  }));
  await openStored(phone, email, 'area', square(400), { method: 'gpsEdited', cutouts: [pond] });
  for (const name of ['Gross area 16.00 ha', 'Cut out 1.00 ha', 'Net area 15.00 ha', 'Method GPS, edited']) {
    await expect(phone.page.getByRole('group', { name })).toBeVisible();
  }
  for (const name of ['Edit shape', 'Show on map', 'Share KML'])
    await expect(phone.button(name)).toBeInViewport({ ratio: 1 });
  await phone.page.screenshot({ path: info.outputPath('detail.png') });
  await showPoints(phone);
  await expect(phone.text('Cut-out 1')).toBeInViewport();
  await expect(pointRow(phone, 8)).toBeVisible();
  await phone.page.screenshot({ path: info.outputPath('points.png') });
});

test('long names and notes with no spaces do not widen the detail', async ({ phone, email }, info) => {
  const [name, notes] = ['W'.repeat(80), 'x'.repeat(500)];
  await withStorage(phone, (storage) =>
    storage.addTree(email, { [`${'M'.repeat(80)}/`]: { [name]: { notes, method: 'imported' } } }),
  );
  await phone.openTab('Library');
  await tapOn(phone.page.getByTestId('library-row'));
  await openDetail(phone, name);
  await expect(pill(phone, 'Method')).toHaveAccessibleName('Method Imported');
  await expect(pill(phone, 'Folder')).toContainText('MMM');
  await phone.page.screenshot({ path: info.outputPath('long.png') });
  for (const text of ['WWW', 'MMM', 'xxx']) {
    const right = await phone.text(text).evaluate((node) => node.getBoundingClientRect().left + node.scrollWidth);
    expect(right).toBeLessThanOrEqual(390);
  }
});

test('the detail leads to the map and to the editor, and refuses an edit while other work is open', async ({
  phone,
  email,
}) => {
  await openStored(phone, email, 'area', square(100));
  await phone.press('Show on map');
  await expect(mapView(phone)).toBeVisible();
  await expect(phone.page.getByTestId('shown-label')).toContainText('Plot A');
  await phone.press('Measure manual');
  await phone.press('Add point');

  await openDetail(phone, 'Plot A');
  await phone.press('Edit shape');
  await expect(phone.text('Another measurement is in progress')).toBeVisible();
  await phone.press('Show on map');
  await expectPoints(phone, 1);
  await phone.press('Discard');
  await openDetail(phone, 'Plot A');
  await phone.press('Edit shape');
  await expectPoints(phone, 4);
});
