// What is ticked is what is acted on.
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { act, enterName, expand, expectListed, hold, openLibraryWith, row, snackbar, undo } from './support/library';
import { withStorage } from './support/storage';
import { tapOn } from './support/tap';

const plots = (...names) => Object.fromEntries(names.map((name) => [name, { areaM2: 15_000 }]));
const bar = (phone) => phone.page.getByRole('toolbar', { name: 'Selection' });
const expectTicked = (phone, names) =>
  expect(phone.page.getByRole('button', { pressed: true }).getByTestId('name')).toHaveText(names);

const SEASONS = { '2026/': plots('a', 'b', 'c'), '2027/': plots('d', 'e', 'f', 'g') };

test('a range across two seasons takes the three plots that it ticks, and no folder', async ({ phone, email }) => {
  await openLibraryWith(phone, email, SEASONS);
  await expand(phone, '2027', '2026');
  await hold(phone, 'b');
  await hold(phone, 'd');
  await expectTicked(phone, ['b', 'c', 'd']);
  await expect(phone.text('3 selected')).toBeVisible();
  await expect(bar(phone)).toContainText('3 measurements4.50 ha');
  await expectAccessible(phone.page);
  await phone.press('Move');
  await expect(phone.page.getByRole('heading', { name: 'Move 3 measurements' })).toBeVisible();
  await phone.press('Cancel');
  await phone.press('Delete');
  await expect(snackbar(phone, 'Deleted 3 measurements')).toBeVisible();
  await expectListed(phone, ['2026', 'a', '2027', 'e', 'f', 'g']);
});

test('a ticked folder ticks its contents, and unticking one plot saves it and the folder', async ({ phone, email }) => {
  await openLibraryWith(phone, email, SEASONS);
  await act(phone, '2027', 'Select');
  await phone.press('Expand 2027');
  await expectTicked(phone, ['2027', 'd', 'e', 'f', 'g']);
  await expect(bar(phone)).toContainText('“2027”: 4 measurements6.00 ha');
  await tapOn(row(phone, 'e'));
  await expectTicked(phone, ['d', 'f', 'g']);

  await phone.press('Move');
  await expect(phone.button('Go to 2027')).toBeVisible();
  await expect(phone.button('Move here')).toBeDisabled();
  await phone.press('Cancel');
  await phone.press('Delete');
  await expect(snackbar(phone, 'Deleted 3 measurements from “2027”')).toBeVisible();
  await expectListed(phone, ['2026', '2027', 'e']);
});

test('a search stays in the opened folder, and rows selected out of sight are announced', async ({ phone, email }) => {
  const tree = {
    'Almeida/': plots('Plot 1'),
    'Costa/': plots('Plot 2', 'Plot 3'),
    'Silva/': plots('Plot 4', 'Plot 5'),
  };
  await openLibraryWith(phone, email, tree);
  await act(phone, 'Costa', 'Open');
  await phone.field('Search').fill('plot');
  await expect(phone.text('Only in “Costa”')).toBeVisible();
  await hold(phone, 'Plot 2');
  await phone.press('Select all');
  await expectTicked(phone, ['Plot 2', 'Plot 3']);
  await phone.press('Clear search');
  await phone.press('Delete');
  await undo(phone, 'Deleted 2 measurements from “Costa”');

  await phone.field('Search').fill('plot');
  await phone.press('Search everywhere');
  await hold(phone, 'Plot 1');
  await phone.press('Select all');
  await expect(phone.text('5 selected')).toBeVisible();
  await expect(phone.text('out of sight')).toBeHidden();
  await phone.press('Clear search');
  await phone.press('Expand Costa');
  await expect(phone.page.getByRole('alert')).toHaveText('3 of these are out of sight');
  await expectAccessible(phone.page);
});

test('a selection is moved at once, never into itself', async ({ phone, email }) => {
  await openLibraryWith(phone, email, { 'Old/': { 'Sub/': {}, a: {}, b: {} }, c: {}, d: {}, e: {}, f: {} });
  await expand(phone, 'Old');
  await hold(phone, 'c');
  await hold(phone, 'e');
  await tapOn(row(phone, 'Old'));
  await expect(phone.text('7 selected')).toBeVisible();

  await phone.press('Move');
  await expect(phone.button('Old, Being moved')).toBeDisabled();
  await expectAccessible(phone.page);
  await tapOn(phone.page.getByRole('dialog').getByRole('button', { name: 'New folder' }));
  await enterName(phone, 'Archive', 'Create');
  await expect(phone.button('Go to Archive')).toBeVisible();
  await phone.press('Move here');
  await expect(snackbar(phone, 'Moved 2 folders, 5 measurements to “Archive”')).toBeVisible();
  await expand(phone, 'Archive');
  await expectListed(phone, ['Archive', 'Old', 'Sub', 'a', 'b', 'c', 'd', 'e', 'f']);
});

test('a season, and then a selection, is duplicated with one Undo each', async ({ phone, email }) => {
  await withStorage(phone, async (storage) => {
    const ids = await storage.addTree(email, { '2026/': plots('a', 'b') });
    const sheet = { id: 'soils', kind: 'geopdf', name: 'Soils', folderId: ids['2026'] };
    await storage.write([], (sql) => storage.insertNode(sql, email, sheet));
  });
  await phone.openTab('Library');
  await act(phone, '2026', 'Duplicate');
  await expect(row(phone, '2026 (2)')).toContainText('2 items · 3.00 ha');
  await undo(phone, 'Duplicated “2026”: 2 measurements. 1 GeoPDF left out');
  await expectListed(phone, ['2026']);

  await expand(phone, '2026');
  await hold(phone, 'a');
  await hold(phone, 'b');
  await phone.press('Duplicate');
  await expectListed(phone, ['2026', 'a', 'a (2)', 'b', 'b (2)', 'Soils']);
  await undo(phone, 'Duplicated 2 measurements');
  await expect(row(phone, '2026')).toContainText('3 items · 3.00 ha');
});

test('a long list scrolls to its end, and Select all takes rows that were never shown', async ({ phone, email }) => {
  await withStorage(phone, (storage) => storage.fillLibrary(email, { measurements: 300 }));
  await phone.openTab('Library');
  await phone.field('Search').fill('limed');
  await expect(row(phone, 'Plot 2')).toContainText('Limed');
  await hold(phone, 'Plot 2');
  await phone.press('Select all');
  await expect(phone.text('100 selected')).toBeVisible();
  await phone.press('Delete');
  await expect(snackbar(phone, 'Deleted 100 measurements')).toBeVisible();
  await phone.press('Clear search');
  await row(phone, 'Plot 1').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 5000);
    await expect(row(phone, 'Plot 300')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });
});
