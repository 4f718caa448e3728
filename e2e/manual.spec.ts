import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import {
  draw,
  drawAndSave,
  expectPoints,
  FARM,
  finishAndSave,
  goTo,
  liveSize,
  offset,
  pixelOf,
  square,
} from './support/map';
import { beside, pointerOf } from './support/pointer';
import { centreOf } from './support/tap';

test('acceptance check 2: four taps around 100 m × 100 m save as about a hectare', async ({ phone }) => {
  await draw(phone, square(100));
  const shown = await liveSize(phone).innerText();
  // A pixel is 1.6 m here.
  expect(Math.abs(parseFloat(shown) - 1)).toBeLessThan(0.04);
  await expectAccessible(phone.page);
  await phone.press('Finish');
  await expect(phone.page.getByRole('heading', { name: `Save ${shown}` })).toBeVisible();
  await expectAccessible(phone.page);
  await phone.field('Name').fill('Plot A');
  await phone.press('Save');
  await phone.openTab('Library');
  await expect(phone.text('Plot A')).toBeVisible();
  await expect(phone.text(`${shown} · Manual`)).toBeVisible();
});

test('acceptance check 3: an area of two points is not saved', async ({ phone }) => {
  await draw(phone, square(100).slice(0, 2));
  await phone.press('Finish');
  await expect(phone.text('Need at least 3 points')).toBeVisible();
  await expect(phone.button('Save')).toBeHidden();
  await phone.openTab('Library');
  await expect(phone.text('No maps or measurements yet')).toBeVisible();
});

test('points in a straight line are a distance but no area', async ({ phone }) => {
  await draw(phone, [offset(0, -150), FARM, offset(0, 150)]);
  await phone.press('Finish');
  await expect(phone.text('enclose no area')).toBeVisible();
  await phone.press('Distance');
  expect(Math.abs(parseFloat(await liveSize(phone).innerText()) - 300)).toBeLessThan(3);
  await finishAndSave(phone, 'Fence');
});

test('the figures follow a drag, and Undo vertex steps back through every edit, also after a kill', async ({
  phone,
}) => {
  await draw(phone);
  const mouse = await pointerOf(phone, 'mouse');
  const sizes = [await liveSize(phone).innerText()];
  async function expectNewSize() {
    await expect(liveSize(phone)).not.toHaveText(sizes.at(-1));
    sizes.push(await liveSize(phone).innerText());
  }

  const corner = await centreOf(phone.button('Vertex 3'));
  await mouse.drag(corner, 30, 40);
  await expect(liveSize(phone)).not.toHaveText(sizes[0]);
  await mouse.up();
  await expect.poll(async () => (await centreOf(phone.button('Vertex 3'))).y).toBeCloseTo(corner.y + 40, 0);
  await expectNewSize();

  await mouse.drag(await centreOf(phone.button('Midpoint after vertex 4')), -40, 0);
  await mouse.up();
  await expectPoints(phone, 5);
  await expectNewSize();

  await phone.press('Vertex 2');
  await phone.press('Remove vertex');
  await expectPoints(phone, 4);
  await expectNewSize();

  await phone.press('Clear');
  await expectPoints(phone, 0);
  // The Library reads through the same queue, so the last edit is stored once it shows.
  await phone.openTab('Library');
  await expect(phone.text('No maps or measurements yet')).toBeVisible();
  await phone.restart();
  for (const size of sizes.reverse()) {
    await phone.press('Undo vertex');
    await expect(liveSize(phone)).toHaveText(size);
  }
});

test('a drag that starts 15 px off a handle moves it and adds nothing', async ({ phone }) => {
  await draw(phone, square(110));
  const mouse = await pointerOf(phone, 'mouse');
  for (const [dx, dy] of [
    [15, 0],
    [0, 15],
    [-11, -11],
  ]) {
    const before = await centreOf(phone.button('Vertex 1'));
    await mouse.drag(beside(before, dx, dy), -20, 0);
    await mouse.up();
    await expect.poll(async () => (await centreOf(phone.button('Vertex 1'))).x).toBeCloseTo(before.x - 20, 0);
    await expectPoints(phone, 4);
  }
});

test('a pinch that falls on a vertex leaves it in place and zooms the map', async ({ phone }) => {
  await draw(phone, square(200));
  const vertexAt = (number: number) => centreOf(phone.button(`Vertex ${number}`));
  const size = await liveSize(phone).innerText();
  const cdp = await phone.context.newCDPSession(phone.page);
  async function spread(fingers: { x: number; y: number }[]) {
    const at = (px: number) => fingers.map(({ x, y }, id) => ({ id, x, y: y + (id ? -px : px) }));
    await cdp.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
    for (const px of [10, 20, 30])
      await cdp.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(px) });
    await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  const sidePx = async () => (await vertexAt(4)).y - (await vertexAt(1)).y;
  const before = await sidePx();
  await spread([await vertexAt(4), await vertexAt(1)]);
  await expect.poll(sidePx).toBeGreaterThan(1.3 * before);
  await expect(liveSize(phone)).toHaveText(size);
});

test('a bow tie counts both of its halves and marks the crossing, which is named only at Finish', async ({ phone }) => {
  const [a, b, c, d] = square(300);
  await draw(phone, [a, b, d, c]);
  expect(parseFloat(await liveSize(phone).innerText())).toBeCloseTo(4.5, 0);
  await expect(phone.page.getByRole('img', { name: 'Crossing' })).toHaveCount(1);
  await expect(phone.text('crosses itself')).toBeHidden();
  await phone.press('Finish');
  await expect(phone.text('crosses itself')).toBeVisible();
});

test('Cancel and a kill on the Save sheet keep the draft, and a double tap saves once', async ({ phone }) => {
  await draw(phone);
  await phone.press('Finish');
  await phone.field('Name').clear();
  await phone.press('Save');
  await expect(phone.text('Enter a name')).toBeVisible();
  await phone.field('Name').fill('North');
  await phone.press('Cancel');
  await phone.press('Finish');
  await expect(phone.field('Name')).toHaveValue('North');

  await phone.restart();
  await expectPoints(phone, 4);
  await phone.press('Finish');
  await phone.field('Name').fill('North');
  await phone.button('Save').evaluate((button: HTMLElement) => [button.click(), button.click()]);
  await expect(phone.button('Save')).toBeHidden();
  await phone.openTab('Library');
  await expect(phone.text('North')).toHaveCount(1);
});

test('the camera comes back, and a tap on a saved shape opens it', async ({ phone }) => {
  await goTo(phone);
  await drawAndSave(phone, { name: 'Plot 2' });
  await phone.restart();
  await expect(phone.text('Plot 2')).toBeVisible();
  const { x, y } = await pixelOf(phone, offset(60, -60));
  await phone.page.mouse.click(x, y);
  await expect(phone.page.getByRole('heading', { name: 'Plot 2' })).toBeVisible();
});

test('a second account sees neither the records nor the draft of the first', async ({ phone, email }) => {
  await goTo(phone);
  await drawAndSave(phone, { name: 'Private plot' });
  await draw(phone);
  await phone.signOut();
  await phone.signUp();
  await goTo(phone);
  await phone.press('Measure manual');
  await expectPoints(phone, 0);
  await expect(phone.text('Private plot')).toBeHidden();
  await phone.openTab('Library');
  await expect(phone.text('No maps or measurements yet')).toBeVisible();

  await phone.signOut();
  await phone.signIn(email);
  await expectPoints(phone, 4);
  await expect(phone.text('Private plot')).toBeVisible();
});

test('a field is measured and saved after starting offline', async ({ phone }) => {
  await phone.setOffline(true);
  await phone.restart();
  await goTo(phone);
  await drawAndSave(phone, { name: 'No signal' });
  await phone.openTab('Library');
  await expect(phone.text('No signal')).toBeVisible();
});

test('a second tab says that the app is open elsewhere', async ({ phone }) => {
  const second = await phone.context.newPage();
  await second.goto('/');
  await expect(second.getByText('open in another tab')).toBeVisible();
});
