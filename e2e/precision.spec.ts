// Putting a point exactly where it belongs: drags, close taps, the crosshair, snapping and lengths.
import type { Locator } from '@playwright/test';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { draw, expectPoints, FARM, finishAndSave, goTo, liveSize, offset, pixelOf, square } from './support/map';
import type { Phone } from './support/phone';
import { beside, pointerOf, type Pixel } from './support/pointer';
import { withStorage } from './support/storage';
import { centreOf, pauseBeforeTap } from './support/tap';
import { route } from './support/walk';

test.use({ viewport: { width: 360, height: 640 } });

const mark = (phone: Phone, name: string) => phone.page.getByRole('img', { name });
const vertex = (phone: Phone, number: number) => phone.button(`Vertex ${number}`);
const lengths = async (phone: Phone, of = 'edge') =>
  (await phone.page.getByTestId(`${of}-length`).allInnerTexts()).map(parseFloat);

const expectAt = (target: Locator, { x, y }: Pixel) =>
  expect.poll(() => centreOf(target).then((at) => Math.hypot(at.x - x, at.y - y))).toBeLessThan(1.5);

for (const kind of ['touch', 'mouse'] as const) {
  /** How far a drag of this length slides its point out from under a finger. */
  const liftPx = (dx: number, dy: number) =>
    kind === 'touch' ? Math.max(0, Math.min((Math.hypot(dx, dy) - 60) / 2, 44)) : 0;

  test(`${kind}: slow and brisk drags keep the point in sight, and save what they show`, async ({ phone }) => {
    await draw(phone, square(200));
    const pointer = await pointerOf(phone, kind);
    let shown = await liveSize(phone).innerText();
    for (const [number, dx, dy, stepPx] of [
      [1, -30, -40, 3],
      [2, 20, -60, 15],
      [3, 30, 110, 25],
      [4, -60, 90, 200],
    ]) {
      const [from, before] = [await centreOf(vertex(phone, number)), await lengths(phone)];
      await pointer.drag(from, dx, dy, stepPx);
      await expectAt(mark(phone, 'Dragged point'), beside(from, dx, dy - liftPx(dx, dy)));
      await expect(liveSize(phone)).not.toHaveText(shown);
      shown = await liveSize(phone).innerText();
      const during = await lengths(phone);
      expect(during.filter((length) => !before.includes(length))).toHaveLength(2);
      await pointer.up();
      await expectAt(vertex(phone, number), beside(from, dx, dy - liftPx(dx, dy)));
      await expect(liveSize(phone)).toHaveText(shown);
      expect((await lengths(phone)).sort()).toEqual(during.sort());
    }
    await expectPoints(phone, 4);
    await finishAndSave(phone, 'Dragged');
    await expect(phone.page.getByTestId('shown-label')).toHaveText(`Dragged${shown}`);
  });

  test(`${kind}: ten taps 18 px apart give ten points, and only a tap on a dot selects`, async ({ phone }) => {
    await draw(phone, []);
    const pointer = await pointerOf(phone, kind);
    const first = await pixelOf(phone, offset(-200, -100));
    for (let index = 0; index < 10; index++) await pointer.tap(beside(first, 18 * index, 0));
    await expectPoints(phone, 10);

    const third = beside(first, 36, 0);
    await pointer.tap(beside(third, 3, 3));
    await expect(phone.button('Remove vertex')).toBeVisible();
    await pauseBeforeTap(phone.page, third);
    await pointer.tap(beside(third, 0, 18));
    await expectAt(vertex(phone, 11), beside(third, 0, 18));

    await pointer.drag(beside(first, 90, 0), 0, -60);
    await pointer.up();
    await expectAt(vertex(phone, 6), beside(first, 90, -60));
    await expectPoints(phone, 11);
  });

  test(`${kind}: a tap that slides by a few pixels adds its point, and a nudge or a short pan adds none`, async ({
    phone,
  }) => {
    await draw(phone, []);
    const pointer = await pointerOf(phone, kind);
    const spot = await pixelOf(phone, offset(-200, -100));
    await pointer.flick(spot, 4, 2);
    await expectPoints(phone, 1);
    const before = await centreOf(vertex(phone, 1));
    await pointer.pan(beside(spot, 150, 0), 20, 0);
    await expectAt(vertex(phone, 1), beside(before, 20, 0));
    await pointer.flick(beside(spot, 150, 80), 5, 0, 500);
    await pointer.flick(beside(spot, 150, 160), 12, 0, 500);
    await expectPoints(phone, 1);
  });

  test(`${kind}: Add point puts a point under the crosshair, at the length that it showed`, async ({ phone }) => {
    await draw(phone, []);
    const pointer = await pointerOf(phone, kind);
    const grip = await pixelOf(phone, offset(-100, -150));
    await phone.press('Distance');
    await pointer.pan(grip, 40, 0);
    await phone.press('Add point');
    await expectPoints(phone, 1);
    await pointer.pan(beside(await centreOf(mark(phone, 'Crosshair')), 5, 5), -60, -80);
    await expect.poll(async () => Math.round((await lengths(phone, 'next'))[0] / 10)).toBe(16);
    const ahead = await phone.page.getByTestId('next-length').innerText();
    await expectAccessible(phone.page);
    await phone.press('Add point');
    await expect(liveSize(phone)).toHaveText(ahead.replace('+', ''));
    await expectAt(vertex(phone, 2), await centreOf(mark(phone, 'Crosshair')));
  });

  test(`${kind}: a paused walk of 3,000 points has its points moved, inserted and selected`, async ({
    phone,
    email,
  }) => {
    const points = route(
      [
        [-150, -150],
        [150, -150],
        [150, 100],
        [-150, 100],
      ],
      0.28,
    ).map(({ lat, lon }, index) => ({
      ...{ lat, lon, elevM: 500, accuracyM: 3, t: new Date(index * 2000).toISOString(), afterGap: false },
    }));
    await withStorage(phone, (storage) => storage.storeDraftOf(email, 'area', points, 'paused'), ['@test/drafts']);
    await goTo(phone);
    const pointer = await pointerOf(phone, kind);
    await pointer.drag(await centreOf(phone.button(`Midpoint after vertex ${points.length}`)), -60, 0, 20);
    await pointer.up();
    await expectPoints(phone, points.length + 1);
    // The triangle is 250 m by 60 px of 1.63 m.
    expect(parseFloat(await liveSize(phone).innerText())).toBeCloseTo(7.5 + 1.22, 1);

    const corner = await pixelOf(phone, offset(150, -150));
    await pointer.drag(corner, 20, 50, 20);
    await expectAt(mark(phone, 'Dragged point'), beside(corner, 20, 50));
    const shown = await liveSize(phone).innerText();
    await pointer.up();
    await expect(mark(phone, 'Dragged point')).toBeHidden();
    await expect(liveSize(phone)).toHaveText(shown.replace('≈ ', ''));
    await pointer.tap(beside(corner, 20, 50));
    await phone.press('Remove vertex');
    await expectPoints(phone, points.length);
  });
}

test('a drag that the system interrupts is taken back, on the map and in the figure', async ({ phone }) => {
  await draw(phone, square(200));
  const finger = await pointerOf(phone, 'touch');
  const [corner, size] = [await centreOf(vertex(phone, 3)), await liveSize(phone).innerText()];
  await finger.drag(corner, 30, 100, 20);
  await expect(liveSize(phone)).not.toHaveText(size);
  await finger.cancel();
  await expect(liveSize(phone)).toHaveText(size);
  await expectAt(vertex(phone, 3), corner);
});

test('a tap straight after a flick counts, on the map and on a button', async ({ phone }) => {
  await draw(phone, square(200));
  const finger = await pointerOf(phone, 'touch');
  const [spot, undo] = [await pixelOf(phone, offset(-230, 0)), await centreOf(phone.button('Undo vertex'))];
  await finger.flick(await centreOf(vertex(phone, 3)), 20, 120);
  await finger.tap(spot);
  await expectPoints(phone, 5);

  await finger.flick(await pixelOf(phone, FARM), 120, 0);
  await finger.tap(undo);
  await expectPoints(phone, 4);
});

test('the wheel zooms in on the corner under the mouse, and the keyboard selects it', async ({ phone }) => {
  await draw(phone, square(200));
  await vertex(phone, 1).hover();
  await phone.page.mouse.wheel(0, -120);
  await expect(mark(phone, 'Scale 200 m')).toBeHidden();
  await vertex(phone, 1).press('Enter');
  await expect(phone.button('Remove vertex')).toBeVisible();
});

test('the map follows the user from corner to corner for Add my position', async ({ phone }) => {
  await draw(phone, []);
  for (const [index, corner] of [FARM, offset(600, 0), offset(600, 500), offset(0, 500)].entries()) {
    await phone.standAt(corner);
    if (index > 0) await expect.poll(async () => (await lengths(phone, 'next'))[0] ?? 0).toBeGreaterThan(490);
    await expectAt(mark(phone, 'Your position'), await centreOf(mark(phone, 'Crosshair')));
    await expect(phone.text('GPS ± 3 m')).toBeVisible();
    await phone.press('Add my position');
    await expectPoints(phone, index + 1);
  }
  await expect(liveSize(phone)).toHaveText('30.00 ha');
  await expect(phone.text(/± 0\.\d+ ha/)).toBeVisible();
});

test('one fix takes the map from the world view to the user', async ({ freshPhone: phone }) => {
  await phone.standAt(FARM);
  await phone.signUp();
  await expect(mark(phone, 'Scale 200 m')).toBeVisible();
  await expectAt(mark(phone, 'Your position'), await pixelOf(phone, FARM));
});

test('after Save the map shows the whole of a shape that reached beyond it', async ({ phone }) => {
  await draw(phone, [offset(-200, 100), offset(-200, -100)]);
  const mouse = await pointerOf(phone, 'mouse');
  for (let pans = 0; pans < 4; pans++) await mouse.pan(await pixelOf(phone, offset(150, -150)), -250, 0);
  await phone.press('Add point');
  await finishAndSave(phone, 'Long');
  await expect(mark(phone, 'Scale 500 m')).toBeVisible();
  await expect(phone.page.getByTestId('shown-label')).toBeInViewport();
});
