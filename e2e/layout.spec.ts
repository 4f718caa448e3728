// No two controls overlap, and none is out of reach, on any screen of any phone.
import { openDetail } from './support/detail';
import { expect } from './support/fixtures';
import { startImport } from './support/geoPdf';
import { expectControlsApart } from './support/layout';
import { hold, openLibraryWith } from './support/library';
import { draw, FARM, goTo, mapView, offset, square } from './support/map';
import type { Phone } from './support/phone';
import { centreOf, tapOn } from './support/tap';
import { onRidge as test } from './support/terrain';
import { start, walk } from './support/walk';

const LIBRARY = { 'Silva/': { 'Plot 1': {} }, 'Plot A': { ...FARM }, 'Plot B': { ...offset(300, 0) } };

/** Presses a button, checks what it opens, and leaves that by Escape or by `leave`. */
async function visit(phone: Phone, button: string, leave?: string) {
  await phone.press(button);
  await expectControlsApart(phone, button);
  await (leave ? phone.press(leave) : phone.page.keyboard.press('Escape'));
}

test('the map and its sheets', async ({ phone, email }) => {
  await openLibraryWith(phone, email, LIBRARY);
  await phone.openTab('Map');
  await goTo(phone);
  await expectControlsApart(phone, 'the map');
  await visit(phone, 'Go to coordinates');
  await visit(phone, 'Profile', 'Close');

  await draw(phone, square(300, offset(-60, 0)));
  await expectControlsApart(phone, 'drawing');
  const { width } = await mapView(phone).boundingBox();
  const rail = await mapView(phone).evaluate(
    (map, left) =>
      [...map.parentElement.querySelectorAll('[role=button]')].filter(
        (button) => button.getBoundingClientRect().left > left,
      ).length,
    width - 64,
  );
  expect(rail).toBe(5);
  await visit(phone, 'Layers', 'Keep offline');
  await expectControlsApart(phone, 'Keep offline');
  await phone.press('Keep');
  await expect(phone.button('Keep')).toBeHidden();
  await expectControlsApart(phone, 'a kept area');
  await phone.press('Layers');
  await visit(phone, 'Offset', 'Cancel');
  await visit(phone, 'Cut out', 'Done');
  await visit(phone, 'Finish', 'Cancel');
  await tapOn(phone.page.getByLabel('Vertex 1', { exact: true }));
  await expectControlsApart(phone, 'a selected point');
  await phone.press('Discard');

  await start(phone, 'Area');
  await walk(phone, [offset(20, 0), offset(20, 20), offset(0, 20)]);
  await expectControlsApart(phone, 'walking, under an Undo');
  await phone.press('Profile');
  await expectControlsApart(phone, 'a profile during a walk');
  await phone.press('Close');
  for (const tab of ['Library', 'Conditions', 'Settings'] as const) {
    await phone.openTab(tab);
    await expect(phone.text(/^Recording · /).last()).toBeInViewport();
  }
  await phone.openTab('Map');
  await visit(phone, 'Pause', 'Discard');
});

test('the Library, the detail and a split', async ({ phone, email }) => {
  await openLibraryWith(phone, email, LIBRARY);
  await expectControlsApart(phone, 'Library');
  for (const button of ['Sort', 'New folder', 'Actions for Silva']) await visit(phone, button);
  for (const action of ['Move', 'Share']) {
    await phone.press('Actions for Silva');
    await visit(phone, action);
  }
  await hold(phone, 'Plot A');
  await hold(phone, 'Plot B');
  await expectControlsApart(phone, 'a selection');
  await visit(phone, 'Merge');
  await phone.page.reload();

  await phone.page.setViewportSize({ width: 360, height: 568 });
  await openDetail(phone, 'Plot A');
  await expect(phone.page.getByRole('button').filter({ visible: true })).toHaveCount(8);
  for (const name of [
    'Back',
    'More',
    'Edit name',
    'Elevation profile',
    'Delete',
    'Edit shape',
    'Show on map',
    'Share KML',
  ])
    await expect(phone.button(name)).toBeInViewport({ ratio: 1 });
  await expectControlsApart(phone, 'the detail');
  await visit(phone, 'More');
  await visit(phone, 'Elevation profile', 'Back');

  await phone.press('More');
  await phone.press('Split');
  await expect(phone.text('Tap a line across the field')).toBeVisible();
  await expectControlsApart(phone, 'a field to split');
  const { x, y } = await centreOf(mapView(phone));
  for (const downPx of [-130, 130]) await phone.page.mouse.click(x + 30, y + downPx);
  await expectControlsApart(phone, 'a cut line');
  await visit(phone, 'Size or parts', 'Cancel');
  await phone.press('Finish');
  await expectControlsApart(phone, 'the pieces');
  await phone.press('Save');
  await expect(phone.button('Undo')).toBeVisible();
  await expectControlsApart(phone, 'an Undo over the map');
});

test('an import that asks which version to keep', async ({ phone }) => {
  const kml = (east: number) =>
    `<kml><Placemark><name>North</name><Polygon><outerBoundaryIs><LinearRing><coordinates>0,0 ${east},0 0,0.001</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark></kml>`;
  await startImport(phone, { name: 'Silva.kml', buffer: Buffer.from(kml(0.001)) });
  await expect(phone.button('Show on map')).toBeVisible();
  await expectControlsApart(phone, 'a report');
  await phone.press('Close');
  await startImport(phone, { name: 'Silva.kml', buffer: Buffer.from(kml(0.002)) });
  await expect(phone.button("Take the file's")).toBeVisible();
  await expectControlsApart(phone, 'two versions');
});

test('sign-in, Conditions and Settings', async ({ freshPhone: phone }) => {
  await expect(phone.button('Sign in')).toBeVisible();
  await expectControlsApart(phone, 'sign-in');
  await phone.signUp();
  await goTo(phone);
  await phone.openTab('Conditions');
  await expect(phone.button('Animated map')).toBeVisible();
  await expectControlsApart(phone, 'Conditions');
  await visit(phone, 'Animated map', 'Full screen');
  await expectControlsApart(phone, 'full screen');
  await phone.press('Exit full screen');
  await phone.press('Back');
  await phone.openTab('Settings');
  await expectControlsApart(phone, 'Settings');
  await phone.press('Other');
  await visit(phone, 'Kp and S4 limits', 'Kp and S4 limits');
  await visit(phone, 'Request data deletion');
});
