// A new user's first day, as one run. A picture of each step is left in test-results/.
import { createRequire } from 'node:module';
import { expectAccessible } from './support/axe';
import { downloadBackup } from './support/backup';
import { downloadKml, openDetail } from './support/detail';
import { expect } from './support/fixtures';
import { buildPdf, importMap, startImport, utmSheet } from './support/geoPdf';
import { act, enterName, expand, expectListed, hold, row, snackbar, undo, walkTo } from './support/library';
import { expectPoints, finishAndSave, goTo, offset, pill, square, tapPlaces } from './support/map';
import { onRidge as test } from './support/terrain';
import { route, start, walk } from './support/walk';
import { tapOn } from './support/tap';

const { FARM_KML } = createRequire(import.meta.url)('../mobile/test/kmlFiles');

/** Away from the walked boundary, whose bends a paddock beside it would follow. */
const YARD = offset(0, -400);

const PADDOCKS = Array.from({ length: 10 }, (_, index) => ({
  name: `Paddock ${index + 1}`,
  corners: square(100, offset((index % 4) * 110 - 230, 110 - Math.floor(index / 4) * 110, YARD)),
}));

const POND = offset(100, 50);

const KEYBOARD_PX = 300;

const leg = (from, to) => route([from, to], 10);

for (const viewport of [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
]) {
  test.describe(`${viewport.width} x ${viewport.height}`, () => {
    test.use({ viewport });

    test('walk, mend, draw, file, undo, import, check the weather, share and back up', async ({
      freshPhone: phone,
    }, info) => {
      test.slow();
      let steps = 0;
      async function look(name) {
        await expectAccessible(phone.page);
        await phone.page.screenshot({ path: info.outputPath(`${String(++steps).padStart(2, '0')} ${name}.png`) });
      }

      await expect(phone.button('Sign in')).toBeVisible();
      await look('sign-in');
      await phone.signUp();
      await expect(phone.text('No imagery yet')).toBeVisible();
      await look('first map');

      await test.step('walk a boundary of 200 m by 100 m, with a pause and a kill', async () => {
        await start(phone, 'Area');
        await walk(phone, [...leg([0, 0], [200, 0]), ...leg([200, 0], [200, 40])]);
        await look('recording');
        await phone.press('Pause');
        await phone.standAt(offset(200, 60));
        await look('paused');
        await phone.press('Resume');
        await expect(phone.button('Pause')).toBeVisible();
        await walk(phone, [...leg([200, 60], [200, 100]), ...leg([200, 100], [100, 100])]);
        await expect(pill(phone, 'Perimeter')).toHaveAccessibleName(/ 5[34]\d\.\d m$/);
        await phone.restart();
        await expect(phone.text('Recording was interrupted')).toBeVisible();
        await look('interrupted');
        await phone.standAt(offset(100, 100));
        await phone.press('Resume');
        await expect(phone.button('Pause')).toBeVisible();
        await walk(phone, [...leg([100, 100], [0, 100]), ...leg([0, 100], [0, 0])]);
        await phone.press('Finish');
        await expect(phone.page.getByRole('heading', { name: /^Save (1\.9[6-9]|2\.0[0-4]) ha$/ })).toBeVisible();
        await look('save');
        await phone.field('Notes').fill('Wet corner by the gate');
        await phone.page.setViewportSize({ ...viewport, height: viewport.height - KEYBOARD_PX });
        for (const control of [phone.field('Notes'), phone.button('Save')])
          await expect(control).toBeInViewport({ ratio: 1 });
        await look('save with a keyboard');
        await phone.page.setViewportSize(viewport);
        await phone.field('Name').fill('Boundary');
        await phone.press('Folder');
        await phone.press('New folder');
        await enterName(phone, 'Silva', 'Create');
        await expect(phone.button('Go to Silva')).toBeVisible();
        await look('folder picker');
        await phone.press('Choose');
        await phone.press('Save');
        await expect(phone.button('Save')).toBeHidden();
        await expect(phone.page.getByTestId('shown-label')).toContainText('Boundary');
        await look('saved');
      });

      await test.step('cut a pond out of it', async () => {
        await phone.press('Dismiss notice');
        await goTo(phone, POND);
        await tapPlaces(phone, [offset(160, 50)], POND);
        await phone.press('Edit shape');
        await expect(phone.button('Cut out')).toBeEnabled();
        await look('editing');
        await phone.press('Cut out');
        await tapPlaces(phone, square(70, POND), POND);
        await look('cutting out');
        await phone.press('Done');
        await phone.press('Finish');
        await expect(pill(phone, 'After')).toHaveAccessibleName(/^After 1\.[5-9]\d ha/);
        await look('before and after');
        await phone.press('Save');
        await tapOn(snackbar(phone, 'Changed the shape').getByRole('button', { name: 'Dismiss' }));
      });

      await test.step('draw ten paddocks, which name themselves after the first', async () => {
        await goTo(phone, YARD);
        for (const { name, corners } of PADDOCKS) {
          await phone.press('Measure manual');
          await tapPlaces(phone, corners, YARD);
          await expectPoints(phone, 4);
          if (name === 'Paddock 1') {
            await finishAndSave(phone, name);
            continue;
          }
          if (name === 'Paddock 10') await look('tenth paddock');
          await phone.press('Finish');
          await expect(phone.field('Name')).toHaveValue(name);
          await phone.press('Save');
          await expect(phone.button('Save')).toBeHidden();
        }
        await look('all paddocks');
      });

      const names = PADDOCKS.map(({ name }) => name);
      await test.step('file them', async () => {
        await phone.openTab('Library');
        await expand(phone, 'Silva');
        await look('library');
        await phone.press('Actions for Silva');
        await look('folder menu');
        await phone.press('Open');
        await expect(phone.button('Go to Silva')).toBeVisible();
        await phone.press('New folder');
        await enterName(phone, '2027', 'Create');
        await phone.press('Go to Library');
        await expect(row(phone, 'Silva')).toBeVisible();
        await hold(phone, 'Paddock 1');
        await hold(phone, 'Paddock 10');
        await expect(phone.text('10 selected')).toBeVisible();
        await look('selection');
        await phone.press('Move');
        await walkTo(phone, 'Silva', '2027');
        await phone.press('Move here');
        await expectListed(phone, ['Silva', '2027', 'Boundary']);
        await look('moved');
        await tapOn(snackbar(phone, 'Moved').getByRole('button', { name: 'Dismiss' }));
      });

      await test.step('delete the wrong folder, and undo that', async () => {
        await act(phone, 'Silva', 'Delete');
        await expect(snackbar(phone, 'Deleted “Silva”: 1 folder, 11 measurements')).toBeVisible();
        await look('deleted');
        await undo(phone, 'Deleted');
        await expand(phone, '2027');
        await expectListed(phone, ['Silva', '2027', ...names, 'Boundary']);
      });

      await test.step('import a sheet', async () => {
        await importMap(phone, 'Soils', buildPdf({ entries: utmSheet().iso, content: '.8 .7 .5 rg 0 0 690 540 re f' }));
        await tapOn(row(phone, 'Soils'));
        await phone.press('Layers');
        await expect(phone.page.getByRole('switch', { name: 'Soils' })).toBeChecked();
        await look('layers');
        await phone.press('Close');
        await look('sheet');
      });

      await test.step('check the weather', async () => {
        await phone.openTab('Conditions');
        await expect(phone.text('Advisory only')).toBeVisible();
        await look('conditions');
        await phone.press('Animated map');
        await expect(phone.button('Play')).toBeEnabled();
        await look('weather map');
        await phone.press('Back');
        await phone.openTab('Settings');
        await look('settings');
      });

      await test.step('share', async () => {
        await openDetail(phone, 'Boundary');
        await look('detail');
        const { fileName, placemarks } = await downloadKml(phone);
        expect([fileName, placemarks.length]).toEqual(['Boundary.kml', 1]);
        await phone.press('Elevation profile');
        await expect(phone.text('Maximum slope')).toBeVisible();
        await look('profile');
        await phone.press('Back');
        await phone.press('Back');
        await phone.press('Actions for Silva');
        await phone.press('Share');
        await look('share');
        expect((await downloadKml(phone)).placemarks).toHaveLength(11);
      });

      await test.step('import a client’s boundaries, and back up', async () => {
        await startImport(phone, { name: 'Costa.kml', buffer: Buffer.from(FARM_KML) });
        await expect(phone.text('5.91 ha').last()).toBeVisible();
        await look('imported');
        await phone.press('Show on map');
        await phone.openTab('Settings');
        await downloadBackup(phone);
        await expect(phone.text('14 measurements, 1 GeoPDF')).toBeVisible();
        await look('backed up');
      });
    });
  });
}
