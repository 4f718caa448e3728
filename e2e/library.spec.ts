import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import {
  act,
  addSubfolder,
  enterName,
  expand,
  expectListed,
  hideFolder,
  openLibraryWith,
  row,
  snackbar,
  walkTo,
} from './support/library';
import { expectPoints, goTo, mapView, square, tapPlaces } from './support/map';
import { withStorage } from './support/storage';
import { tapOn } from './support/tap';

const nested = (levels, level = 1) => (level > levels ? {} : { [`L${level}/`]: nested(levels, level + 1) });

async function drawSquare(phone) {
  await phone.openTab('Map');
  await goTo(phone);
  await phone.press('Measure manual');
  await tapPlaces(phone, square(200));
  await expectPoints(phone, 4);
}

test('acceptance check 1: an empty Library welcomes with both buttons', async ({ phone }) => {
  await phone.openTab('Library');
  await expect(phone.text('No maps or measurements yet')).toBeVisible();
  await expectAccessible(phone.page);
  const picker = phone.page.waitForEvent('filechooser');
  await tapOn(phone.button('Import').last());
  await (await picker).element().dispatchEvent('cancel');
  await phone.press('Measure');
  await expect(phone.button('Undo vertex')).toBeVisible();
});

test('folders nest, keep their names apart, and stay open through a kill', async ({ phone }) => {
  await phone.openTab('Library');
  await phone.press('New folder');
  await enterName(phone, '  ', 'Create');
  await expect(phone.text('Enter a name')).toBeVisible();
  await enterName(phone, ' São João ', 'Create');
  await addSubfolder(phone, 'São João', '水田');
  await expectListed(phone, ['São João', '水田']);

  await phone.press('New folder');
  await enterName(phone, 'SA\u0303O JOA\u0303O', 'Create');
  await expect(phone.text('There is already a folder named “São João” here')).toBeVisible();
  await expectAccessible(phone.page);
  await phone.page.keyboard.press('Escape');
  await phone.press('Keep editing');
  await expect(phone.field('Name')).toHaveValue('SA\u0303O JOA\u0303O');
  await enterName(phone, 'Almeida', 'Create');

  await act(phone, 'Almeida', 'Rename');
  await enterName(phone, 'são joão', 'Save');
  await expect(phone.text('There is already a folder named')).toBeVisible();
  await phone.press('Cancel');
  await phone.restart();
  await phone.openTab('Library');
  await expectListed(phone, ['Almeida', 'São João', '水田']);
  await expect(row(phone, '水田')).toContainText('0 items');
});

test('the twenty-first level is refused, and a deep folder can be opened by itself', async ({ phone, email }) => {
  await openLibraryWith(phone, email, nested(20));
  await phone.field('Search').fill('L19');
  await tapOn(row(phone, 'L19'));
  await expectListed(phone, ['L20']);
  await act(phone, 'L20', 'Open');
  await expect(phone.text('Nothing in this folder yet')).toBeVisible();
  await phone.press('New folder');
  await enterName(phone, 'L21', 'Create');
  await expect(phone.text('Folders nest at most 20 levels deep')).toBeVisible();
  await phone.press('Cancel');
  await phone.press('Go to L18');
  await expectListed(phone, ['L19']);
});

test('totals, search and the three orders', async ({ phone, email }) => {
  await openLibraryWith(phone, email, {
    'Almeida/': {},
    'São João/': {
      '2026/': { Fence: { lengthM: 1320, notes: '50% rebuilt' } },
      'Plot 10': { areaM2: 517_100, createdAt: '2026-03-01T12:00:00.000Z' },
      'Plot 2': { areaM2: 94_400, createdAt: '2026-01-01T12:00:00.000Z' },
      Plot_3: { areaM2: 100_000, createdAt: '2026-06-01T12:00:00.000Z' },
    },
  });
  await expect(row(phone, 'São João')).toContainText('4 items · 71.15 ha · 1.32 km');
  await expand(phone, 'São João');
  await expectListed(phone, ['Almeida', 'São João', '2026', 'Plot 2', 'Plot 10', 'Plot_3']);
  await expect(row(phone, 'Plot 2')).toContainText('9.44 ha · Manual · 1 Jan 2026');
  await expectAccessible(phone.page);

  await phone.press('Sort');
  await expectAccessible(phone.page);
  await tapOn(phone.page.getByRole('radio', { name: 'Date' }));
  await expect(phone.page.getByTestId('name').filter({ hasText: 'Plot' })).toHaveText(['Plot_3', 'Plot 10', 'Plot 2']);
  await phone.press('Sort');
  await tapOn(phone.page.getByRole('radio', { name: 'Size' }));
  await expectListed(phone, ['São João', '2026', 'Plot 10', 'Plot_3', 'Plot 2', 'Almeida']);
  await act(phone, 'Plot 2', 'Move');
  await walkTo(phone);
  await expect(phone.page.getByRole('dialog').getByText(/^(São João|Almeida)$/)).toHaveText(['São João', 'Almeida']);
  await phone.press('Cancel');

  for (const [text, name] of Object.entries({ 'sao joao': 'São João', _: 'Plot_3', '%': 'Fence' })) {
    await phone.field('Search').fill(text);
    await expectListed(phone, [name]);
  }
  await expect(row(phone, 'Fence')).toContainText('in São João › 2026');
  await phone.field('Search').fill('maize');
  await expect(phone.text('Nothing matches “maize”')).toBeVisible();
});

test('a note elsewhere does not hide the plot that a search names', async ({ phone, email }) => {
  const notes = 'Sandy along the stream and wet in March, towards Costa, plot fenced in 2025';
  await openLibraryWith(phone, email, {
    'Almeida/': { Meadow: { notes }, Orchard: { notes: 'Borders Costa plot 2' } },
    'Costa/': { 'Plot 2': {}, 'Plot 12': {} },
  });
  await phone.field('Search').fill('costa plot 2');
  await expectListed(phone, ['Plot 2', 'Orchard']);
  await phone.field('Search').fill('fenced');
  await expect(row(phone, 'Meadow')).toContainText('…Costa, plot fenced in 2025');
  await expectAccessible(phone.page);
});

test("going to a hit's folder scrolls to the hit, and the list stays there when it is deleted", async ({
  phone,
  email,
}) => {
  await withStorage(phone, (storage) => storage.fillLibrary(email, { measurements: 300 }));
  await phone.openTab('Library');
  for (const name of ['Plot 30', 'Plot 250']) {
    await phone.field('Search').fill(name);
    await expectListed(phone, [name]);
    await act(phone, name, 'Go to its folder');
    await expect(row(phone, name)).not.toContainText('in Library');
    await expect(row(phone, name)).toBeInViewport({ ratio: 1 });
  }
  await act(phone, 'Plot 250', 'Delete');
  await expect(row(phone, 'Plot 250')).toBeHidden();
  await expect(row(phone, 'Plot 251')).toBeInViewport();
  await row(phone, 'Plot 251').hover();
  await phone.page.mouse.wheel(0, -10_000);
  await phone.press('Go to the top, 199 rows up');
  await expect(row(phone, 'Plot 1')).toBeInViewport();
});

test("a folder's menu has nine actions, and a long name takes two lines", async ({ phone, email }) => {
  const name = 'Almeida talhão norte junto à estrada velha de Piracicaba, parte de baixo, lado 2';
  await openLibraryWith(phone, email, { 'Silva/': { [name]: {} } });
  await expand(phone, 'Silva');
  const heightOf = async (text) => (await row(phone, text).getByTestId('name').boundingBox()).height;
  expect(await heightOf(name)).toBeCloseTo(2 * (await heightOf('Silva')), 0);
  await phone.press('Actions for Silva');
  const menu = phone.page.getByRole('dialog');
  await expect(menu.getByRole('button').or(menu.getByRole('switch'))).toHaveCount(9);
  await expectAccessible(phone.page);
});

test('the Save sheet follows the last save, and falls back when its folder is gone', async ({ phone, email }) => {
  await openLibraryWith(phone, email, { 'Silva/': { '2027/': { 'Plot 2': {} } } });
  const openSaveSheet = async () => {
    await phone.openTab('Map');
    await phone.press('Finish');
    await expect(phone.field('Name')).toHaveValue('Plot 3');
  };
  await drawSquare(phone);
  await openSaveSheet();
  await expect(phone.page.getByTestId('folder-path')).toContainText('Silva › 2027');
  await phone.press('Cancel');

  await phone.openTab('Library');
  await expand(phone, 'Silva');
  await act(phone, '2027', 'Delete');
  await openSaveSheet();
  await expect(phone.text('The last folder was deleted')).toBeVisible();
  await phone.press('Folder');
  await phone.press('New folder');
  await enterName(phone, '2028', 'Create');
  await phone.press('Choose');
  await expect(phone.page.getByTestId('folder-path')).toContainText('Silva › 2028');
  await phone.press('Save');
  await phone.openTab('Library');
  await expect(row(phone, '2028')).toContainText('1 item · ');
});

test('rows under a hidden folder are marked, and showing one says that it unhides the others', async ({
  phone,
  email,
}) => {
  await openLibraryWith(phone, email, { 'Silva/': { '2027/': { 'Far field': { lat: 10, lon: 20 }, a: {}, b: {} } } });
  const label = mapView(phone).locator('..').getByText('Far field');
  await expand(phone, 'Silva', '2027');
  await act(phone, 'Far field', 'Show on map');
  await expect(label).toBeInViewport();

  await phone.openTab('Library');
  await hideFolder(phone, 'Silva');
  await expect(row(phone, 'Far field')).toContainText('Hidden with “Silva”');
  await phone.openTab('Map');
  await expect(label).toHaveCount(0);
  await phone.openTab('Library');
  await act(phone, 'Far field', 'Show on map');
  await expect(label).toBeInViewport();
  await expect(snackbar(phone, '“Silva” was hidden. It is visible again, with 2 other items.')).toBeVisible();
});

test('the Save sheet says that its folder is hidden, and can unhide it', async ({ phone, email }) => {
  await openLibraryWith(phone, email, { 'Silva/': { 'Plot 2': { lat: 10, lon: 20 } } });
  await hideFolder(phone, 'Silva');
  await drawSquare(phone);
  await phone.press('Finish');
  await expect(phone.text('The map will not show it: “Silva” is hidden.')).toBeVisible();
  await phone.press('Unhide');
  await expect(phone.button('Unhide')).toBeHidden();
  await phone.press('Save');
  await expect(mapView(phone).locator('..').getByText('Plot 3').first()).toBeInViewport();
});
