// No two controls overlap, and none is out of reach, on any screen of any phone.
import { openDetail } from './support/detail';
import { expect } from './support/fixtures';
import { expectControlsApart } from './support/layout';
import { hold, openLibraryWith } from './support/library';
import { draw, FARM, goTo, mapView, offset, square } from './support/map';
import type { Phone } from './support/phone';
import { tapOn } from './support/tap';
import { withTerrain, writeRidge } from './support/terrain';
import { route, start, walk } from './support/walk';

const test = withTerrain(writeRidge);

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
  expect(rail).toBeGreaterThanOrEqual(4);
  expect(rail).toBeLessThanOrEqual(5);
  await visit(phone, 'Layers', 'Layers');
  await visit(phone, 'Cut out', 'Done');
  await visit(phone, 'Finish', 'Cancel');
  await tapOn(phone.page.getByLabel('Vertex 1', { exact: true }));
  await expectControlsApart(phone, 'a selected point');
  await phone.press('Discard');

  await start(phone, 'Area');
  await walk(
    phone,
    route(
      [
        [0, 0],
        [60, 0],
        [60, 60],
      ],
      10,
    ),
  );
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

test('the Library and the detail', async ({ phone, email }) => {
  await openLibraryWith(phone, email, LIBRARY);
  await expectControlsApart(phone, 'Library');
  for (const button of ['Sort', 'New folder', 'Actions for Silva']) await visit(phone, button);
  for (const action of ['Move', 'Share']) {
    await phone.press('Actions for Silva');
    await visit(phone, action);
  }
  await hold(phone, 'Plot A');
  await expectControlsApart(phone, 'a selection');
  await phone.page.reload();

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
    await expect(phone.button(name)).toBeVisible();
  await expectControlsApart(phone, 'the detail');
  await visit(phone, 'More');
  await visit(phone, 'Elevation profile', 'Back');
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
  await visit(phone, 'Kp and S4 limits', 'Kp and S4 limits');
  await visit(phone, 'Request data deletion');
});
