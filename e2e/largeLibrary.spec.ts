// In a large library, what is shown is what is acted on, and nothing that is stored is out of sight.
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { act, enterName, hideFolder, hold, openLibraryWith, row, snackbar, walkTo } from './support/library';
import { FARM, mapView } from './support/map';
import { withStorage } from './support/storage';
import { tapOn } from './support/tap';

test.use({ viewport: { width: 360, height: 640 } });

const plots = (count) => Object.fromEntries(Array.from({ length: count }, (_, index) => [`Plot ${index + 1}`, {}]));

test('Select all takes the plots that were searched for, and a range leaves an unticked one alone', async ({
  phone,
  email,
}) => {
  const farms = Array.from({ length: 6 }, (_, index) => [`Farm ${index + 1}/`, plots(index === 1 ? 100 : 30)]);
  await openLibraryWith(phone, email, Object.fromEntries(farms));
  await phone.field('Search').fill('plot37');
  await expect(phone.page.getByTestId('name')).toHaveText(['Plot 37']);
  await phone.field('Search').fill('plot 2');
  await expect(row(phone, 'Plot 2')).toHaveCount(6);
  await tapOn(phone.button('Actions for Plot 2').first());
  await phone.press('Select');
  await phone.press('Select all');
  await expect(phone.text('6 selected')).toBeVisible();
  await phone.press('Clear selection');

  await phone.field('Search').fill('');
  await act(phone, 'Farm 1', 'Open');
  await hold(phone, 'Plot 1');
  await hold(phone, 'Plot 3');
  await tapOn(row(phone, 'Plot 3'));
  await expect(phone.text('2 selected')).toBeVisible();
  await hold(phone, 'Plot 10');
  await expect(phone.text('9 selected')).toBeVisible();
});

test('a hidden folder is marked wherever it shows, and a new folder comes into view', async ({ phone, email }) => {
  const others = Array.from({ length: 11 }, (_, index) => [`Client ${index + 1}/`, {}]);
  await openLibraryWith(phone, email, { 'Archive/': { '2025/': plots(1) }, ...Object.fromEntries(others.slice(1)) });
  await hideFolder(phone, 'Archive');
  await act(phone, 'Client 2', 'Move');
  await expect(phone.button('Archive, 1 item, hidden')).toBeVisible();
  await walkTo(phone, 'Archive');
  await expect(phone.text('The map will not show it: “Archive” is hidden.')).toBeInViewport();
  await expectAccessible(phone.page);
  await phone.press('Cancel');

  await tapOn(row(phone, 'Archive'));
  await phone.press('Actions for 2025');
  await tapOn(phone.page.getByRole('switch', { name: 'Visible', checked: false }));
  await expect(phone.text(/^Hidden/)).toHaveCount(0);

  await phone.press('New folder');
  await enterName(phone, 'Zeller', 'Create');
  await expect(row(phone, 'Zeller')).toBeInViewport({ ratio: 1 });
});

test('each of 900 fields is drawn, and snackbars leave the buttons and the list in sight', async ({ phone, email }) => {
  await withStorage(phone, async (storage) => {
    await storage.fillLibrary(email, { measurements: 900, folders: 30, origin: FARM });
    await storage.addTree(email, plots(3));
  });
  await phone.openTab('Library');
  await act(phone, 'Client 2', 'Show on map');
  // The map itself draws 200 of them.
  const drawn = phone.page.getByTestId('small-shapes').locator('path[stroke-linecap]');
  const pathCount = async () =>
    (await drawn.evaluateAll((paths) => paths.map((path) => path.getAttribute('d')).join(''))).split('M').length - 1;
  await expect.poll(pathCount).toBe(2 * 700);

  await phone.openTab('Library');
  for (const name of ['Plot 3', 'Plot 2', 'Plot 1']) await act(phone, name, 'Delete');
  await hold(phone, 'Client 1');
  await expect(phone.text('2 more waiting')).toBeVisible();
  await phone.openTab('Map');
  await phone.press('Measure manual');
  for (const viewport of [
    { width: 320, height: 568 },
    { width: 740, height: 360 },
  ]) {
    await phone.page.setViewportSize(viewport);
    await expect(async () => {
      const bar = await snackbar(phone, 'Plot 1').boundingBox();
      const map = await mapView(phone).boundingBox();
      expect(bar.y).toBeGreaterThan(map.y);
      for (const name of ['Recentre', 'Undo vertex', 'Clear', 'Cut out'])
        expect((await phone.button(name).boundingBox()).x).toBeGreaterThan(bar.x + bar.width);
    }).toPass({ timeout: 3000 });
  }
});
