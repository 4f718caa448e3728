// Finding the field and reading the map: coordinates, notices, and numbers as the device writes them.
import { expectAccessible } from './support/axe';
import { downloadKml, openDetail } from './support/detail';
import { expect, test } from './support/fixtures';
import { expectPoints, finishAndSave, goTo, liveSize, square, tapPlaces } from './support/map';
import type { Phone } from './support/phone';
import { tapOn } from './support/tap';

test.use({ viewport: { width: 360, height: 640 } });

const BRASILIA = { lat: -15.7939, lon: -47.8828 };

const notices = (phone: Phone) => phone.page.getByRole('alert').filter({ visible: true });

async function goToText(phone: Phone, text: string) {
  await phone.field('Coordinates').fill(text);
  await phone.press('Go');
}

test('a map with no imagery says so, until the user has dismissed that once', async ({ phone }) => {
  await expect(notices(phone)).toHaveText(/No imagery.*GeoPDF.*BASEMAP/);
  await expectAccessible(phone.page);
  await phone.press('Dismiss notice');
  await expect(notices(phone)).toHaveCount(0);

  await phone.page.reload();
  await goTo(phone);
  await expect(notices(phone)).toHaveCount(0);
});

test('typed coordinates lead to the field offline, and an unclear entry is kept with its cause', async ({ phone }) => {
  await goTo(phone);
  await phone.setOffline(true);
  await phone.press('Go to coordinates');
  await goToText(phone, '-15.7939');
  await expect(phone.page.getByRole('dialog').getByRole('alert')).toContainText('one coordinate');
  await expect(phone.field('Coordinates')).toHaveValue('-15.7939');
  await expectAccessible(phone.page);

  await goToText(phone, `15°47'38.04"S 47°52'58.08"W`);
  await phone.standAt({ lat: 47.03, lon: -99.15 });
  await phone.press('Measure manual');
  await tapPlaces(phone, square(200, BRASILIA), BRASILIA);
  await finishAndSave(phone, 'Typed');
  await openDetail(phone, 'Typed');
  const { placemarks } = await downloadKml(phone);
  const corners = placemarks[0].paths[0].slice(1);
  const mean = (axis: number) => corners.reduce((sum, corner) => sum + corner[axis], 0) / corners.length;
  expect(mean(1)).toBeCloseTo(BRASILIA.lat, 4);
  expect(mean(0)).toBeCloseTo(BRASILIA.lon, 4);
});

test('a typed place is marked and stored as typed, and pasted corners are one step', async ({ phone }) => {
  const guide = phone.page.getByTestId('place-guide');
  async function addCorners(...lines: string[]) {
    await phone.field('Coordinates').fill(lines.join('\n'));
    await phone.press('Add corners');
  }
  await goTo(phone, { lat: -15.79, lon: -47.8828 });
  await phone.press('Go to coordinates');
  await goToText(phone, '47.02, -99.15\n47.03, -99.15');
  await expect(phone.page.getByRole('dialog').getByRole('alert')).toContainText('Press Add corners');
  await addCorners('Corner\tE\tN', 'P1\t191100\t8251700', 'P2\t1913');
  await expect(phone.page.getByRole('dialog').getByRole('alert')).toContainText('Line 3');
  await addCorners(
    'Corner\tE\tN',
    ...[0, 1, 3, 2, 0].map((n) => `P${n}\t${191100 + 200 * (n & 1)},5\t${8251700 + 50 * (n & 2)}`),
  );
  await phone.field('UTM zone').fill('23S');
  await phone.press('Add corners');
  await expect(phone.page.getByText(/South of the equator: -15.794.*North of the equator: 74/s)).toBeVisible();
  await phone.press('South of the equator');
  await expectPoints(phone, 4);
  await expect(liveSize(phone)).toContainText('2.00 ha');
  await expect(phone.button('Vertex 3')).toBeInViewport();
  await phone.press('Undo vertex');
  await expectPoints(phone, 0);

  const typed = [
    [-15.7939123, -47.8828456],
    [-15.7949876, -47.8828123],
    [-15.7949321, -47.8811987],
  ];
  for (const [lat, lon] of typed) {
    await phone.press('Go to coordinates');
    await goToText(phone, `Farm gate: ${lat}, ${lon}`);
    await expect(guide).toContainText(`${lat}, ${lon}`);
    await phone.press('Add point');
  }
  await expect(guide).toContainText('572.1 m south (163°) of you');
  await expectAccessible(phone.page);
  // The snackbar leaves the readout and its button free.
  await phone.press('Discard');
  await expect(phone.button('Undo')).toBeVisible();
  await expect(async () => {
    const [readout, undo] = [await guide.boundingBox(), await phone.button('Undo').boundingBox()];
    expect(readout.y + readout.height).toBeLessThan(undo.y);
  }).toPass({ timeout: 5000 });
  await phone.press('Undo');
  await phone.press('Dismiss marked place');
  await expect(phone.page.getByLabel('Marked place')).toHaveCount(0);
  await finishAndSave(phone, 'Exact');
  await openDetail(phone, 'Exact');
  const { placemarks } = await downloadKml(phone);
  expect(placemarks[0].paths[0].slice(0, 3).map(([lon, lat]) => [lat, lon])).toEqual(typed);
});

test('a notice takes the taps on it, shows alone, and stays dismissed', async ({ phone }) => {
  const [first, second, third, fourth] = square(200);
  await goTo(phone);
  await phone.press('Measure manual');
  await tapPlaces(phone, [first, third, second, fourth]);
  await expect(notices(phone)).toHaveText([/crosses itself/]);
  const size = await liveSize(phone).innerText();

  await tapOn(notices(phone));
  await phone.press('Dismiss notice');
  await expect(notices(phone)).toHaveCount(0);
  await expectPoints(phone, 4);
  await expect(liveSize(phone)).toHaveText(size);

  await phone.press('Undo vertex');
  await tapPlaces(phone, [fourth]);
  await expect(liveSize(phone)).toHaveText(size);
  await expect(notices(phone)).toHaveCount(0);
});

test.describe('on a Brazilian phone', () => {
  test.use({ locale: 'pt-BR' });

  test('figures have a decimal comma, and a file’s coordinates keep the point', async ({ phone }) => {
    await goTo(phone);
    await phone.press('Measure manual');
    await tapPlaces(phone, square(210));
    await expect(liveSize(phone)).toHaveText(/^4,\d\d ha$/);
    await expect(phone.text(/\b4\d\.\d{3} m²/)).toBeVisible();
    await finishAndSave(phone, 'Gleba');
    await openDetail(phone, 'Gleba');
    await expect(phone.text(/\d\.\d\d ha/)).toHaveCount(0);

    const { placemarks } = await downloadKml(phone);
    expect(placemarks[0].description).toMatch(/4,\d\d ha/);
    expect(placemarks[0].paths[0][0][1]).toBeCloseTo(47.02, 2);
    await phone.press('Back');
    await phone.openTab('Settings');
    await phone.press('Kp and S4 limits');
    await expect(phone.field('S4 caution')).toHaveValue('0,4');
  });
});
