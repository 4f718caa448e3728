// Split, Merge and Offset.
import { execFileSync } from 'node:child_process';
import { expectAccessible } from './support/axe';
import { openDetail } from './support/detail';
import { expect, test } from './support/fixtures';
import { act, expand, expectListed, hold, openLibraryWith, row, snackbar, undo } from './support/library';
import { expectPoints, goTo, liveSize, mapView, offset } from './support/map';
import type { Phone } from './support/phone';
import { beside, pointerOf } from './support/pointer';
import { centreOf, pauseBeforeTap, tapOn } from './support/tap';
import { route, walk } from './support/walk';

test.use({ viewport: { width: 360, height: 640 } });

const shoot = (phone: Phone, name: string) => phone.page.screenshot({ path: test.info().outputPath(`${name}.png`) });
const labels = (phone: Phone) => phone.page.getByTestId('piece-label');
const vertex = (phone: Phone, number: number) => phone.page.getByLabel(`Vertex ${number}`, { exact: true });

/** A rectangle around the farm. */
const ring = (halfWidthM: number, halfHeightM: number) =>
  [-1, 1, 1, -1].map((east, k) => ({
    ...offset(east * halfWidthM, k < 2 ? -halfHeightM : halfHeightM),
    ...{ elevM: 500, accuracyM: null, t: null, afterGap: false },
  }));

/** Opens the detail of 40 ha less a pond of 1 ha. */
async function openField(phone: Phone, email: string) {
  const parts = [{ outline: ring(400, 250), cutouts: [ring(50, 50)] }];
  await openLibraryWith(phone, email, { 'Silva/': { North: { parts, notes: 'Limed' } } });
  await expand(phone, 'Silva');
  await openDetail(phone, 'North');
}

/** Four taps: More, Split, and a line from north to south, `eastPx` from the middle. */
async function drawCut(phone: Phone, eastPx: number) {
  await phone.press('More');
  await phone.press('Split');
  await expect(labels(phone)).toHaveText(['39.00 ha']);
  const middle = await centreOf(mapView(phone));
  for (const southPx of [-130, 130]) {
    const { x, y } = beside(middle, eastPx, southPx);
    await pauseBeforeTap(phone.page, { x, y });
    await phone.page.mouse.click(x, y);
  }
  await expect(labels(phone)).toHaveCount(2);
}

async function finishAndSave(phone: Phone) {
  await phone.press('Finish');
  await phone.press('Save');
  await expect(snackbar(phone, 'Split “North”')).toBeVisible();
}

test('exactly 10 ha are cut off, GDAL finds no gap or overlap, and Merge and Undo give the field back', async ({
  phone,
  email,
}) => {
  await openField(phone, email);
  await drawCut(phone, 40);
  await shoot(phone, 'cut');
  await phone.press('Size or parts');
  await phone.field('Size (ha)').fill('45');
  await phone.press('Apply');
  await expect(phone.text('Enter less than the whole field, which is 39.00 ha')).toBeVisible();
  await shoot(phone, 'size');
  await expectAccessible(phone.page);
  await phone.field('Size (ha)').fill('30');
  await phone.press('Apply');
  await expect(labels(phone)).toHaveText(['19.00 ha', '230.00 ha']);
  // A corrected size stays on its side, though that is now the larger one.
  await phone.press('Size or parts');
  await phone.field('Size (ha)').fill('10');
  await phone.press('Apply');
  await expect(labels(phone)).toHaveText(['129.00 ha', '210.00 ha']);
  await finishAndSave(phone);

  await phone.openTab('Library');
  await expectListed(phone, ['Silva', 'North-1', 'North-2']);
  await expect(row(phone, 'Silva')).toContainText('39.00 ha');
  await expect(row(phone, 'North-2')).toContainText('10.00 ha');
  await act(phone, 'Silva', 'Share');
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.press('Share KML')]);
  const file = test.info().outputPath('pieces.kml');
  await download.saveAs(file);
  const query = `SELECT min(ST_IsValid(geometry)), ST_NumGeometries(ST_Union(geometry)), NumInteriorRings(ST_Union(geometry)),
    round(1e9 * (sum(ST_Area(geometry)) / ST_Area(ST_Union(geometry)) - 1)) FROM Silva`;
  const listing = execFileSync('ogrinfo', ['-ro', '-q', '-dialect', 'sqlite', '-sql', query, file], {
    encoding: 'utf8',
  });
  expect([...listing.matchAll(/\) = (.*)$/gm)].map(([, value]) => Math.abs(Number(value)))).toEqual([1, 1, 1, 0]);

  await hold(phone, 'North-1');
  await expect(phone.button('Merge')).toBeDisabled();
  await tapOn(row(phone, 'North-2'));
  await shoot(phone, 'selection');
  await phone.press('Merge');
  await expect(phone.field('Notes')).toHaveValue('Limed');
  await shoot(phone, 'merge');
  await phone.field('Notes').fill('Limed twice');
  await phone.page.keyboard.press('Escape');
  await phone.press('Keep editing');
  await expect(phone.field('Notes')).toHaveValue('Limed twice');
  await tapOn(phone.page.getByRole('dialog').getByRole('button', { name: 'Merge' }));
  await expectListed(phone, ['Silva', 'North']);
  await expect(row(phone, 'North')).toContainText('39.00 ha');
  await undo(phone, 'Merged 2 areas into “North”');
  await expectListed(phone, ['Silva', 'North-1', 'North-2']);
});

test('areas follow a drag, equal parts outlive a kill, an end can be found, and Undo gives the field back', async ({
  phone,
  email,
}) => {
  await openField(phone, email);
  await drawCut(phone, -40);
  const before = await labels(phone).allInnerTexts();
  const finger = await pointerOf(phone, 'touch');
  await finger.drag(await centreOf(vertex(phone, 1)), 50, 0);
  await expect.poll(() => labels(phone).allInnerTexts()).not.toEqual(before);
  await finger.up();

  await phone.press('Size or parts');
  await phone.press('Equal parts');
  await phone.field('Number of parts').fill('5');
  await phone.press('Apply');
  await expectPoints(phone, 8);
  await phone.press('Finish');
  await phone.field('Piece 1: 7.80 ha').fill('');
  await expect(phone.text('Check the name of piece 1.')).toBeVisible();
  await phone.field('Piece 1: 7.80 ha').fill('Maize');
  await shoot(phone, 'save');
  await phone.restart();
  await expect(labels(phone)).toHaveText([1, 2, 3, 4, 5].map((number) => `${number}7.80 ha`));

  await phone.standAt(offset(-400, -250));
  await tapOn(vertex(phone, 1));
  await expect(phone.page.getByTestId('place-guide')).toHaveText(/^47\.01815\d\d, -99\.1\d{6}\d+\.\d m east \(90°\)/);
  await shoot(phone, 'parts');
  await finishAndSave(phone);
  await phone.openTab('Library');
  await expectListed(phone, ['Silva', 'Maize', 'North-2', 'North-3', 'North-4', 'North-5']);
  await undo(phone, 'Split “North” into 5 pieces');
  await expectListed(phone, ['Silva', 'North']);
});

test('a walked cut that stops halfway divides nothing, and one that stops just short does', async ({
  phone,
  email,
}) => {
  await openField(phone, email);
  await phone.press('More');
  await phone.press('Split');
  await goTo(phone, offset(200, -240));
  await phone.press('Measure GPS');
  await phone.press('Start');
  await walk(
    phone,
    route(
      [
        [200, -240],
        [200, 0],
      ],
      20,
    ),
  );
  await phone.press('Finish');
  await expect(phone.text('This line divides nothing')).toBeVisible();
  await phone.press('Back to the map');
  await phone.press('Resume');
  await walk(
    phone,
    route(
      [
        [200, 0],
        [200, 240],
      ],
      20,
    ),
  );
  await phone.press('Finish');
  await expect(phone.field('Piece 2: 10.00 ha')).toHaveValue('North-2');
});

test('Offset shows both areas, leaves the pond, and is one step of Undo vertex', async ({ phone, email }) => {
  await openField(phone, email);
  await phone.press('Edit shape');
  await phone.press('Offset');
  await phone.field('Distance (m)').fill('3');
  await expect(phone.page.getByRole('group', { name: 'After 39.78 ha' })).toBeVisible();
  await phone.press('Inwards');
  await expect(phone.page.getByRole('group', { name: 'Before 39.00 ha' })).toBeVisible();
  await shoot(phone, 'offset');
  await phone.press('Apply');
  await expect(liveSize(phone)).toHaveText('38.22 ha');
  await expectPoints(phone, 8);
  await phone.press('Undo vertex');
  await expect(liveSize(phone)).toHaveText('39.00 ha');
});
