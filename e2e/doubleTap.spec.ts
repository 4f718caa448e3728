// A day's work in which every tap bounces. The second half of each must leave the screen as the first half made it.
import type { Locator } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { hold, row, snackbar } from './support/library';
import { expectPoints, goTo, offset, pixelOf, square } from './support/map';
import type { Phone, Place } from './support/phone';
import { pointerOf } from './support/pointer';
import { doubleTapOn } from './support/tap';
import { route, walk } from './support/walk';

test.use({ viewport: { width: 360, height: 640 } });

const GAPS_MS = [120, 250, 400];

/** Every sheet, control and point count in sight, with its state. Snackbars are left out, since they time out. */
const screenOf = async ({ page }: Phone) =>
  (await page.locator('body').ariaSnapshot())
    .split('\n')
    .filter((line) => /(dialog|button|tab|link|switch|radio) "(?!Undo"|Dismiss")|group "Points/.test(line));

async function settledScreenOf(phone: Phone) {
  let screen: string[];
  await expect(async () => {
    screen = await screenOf(phone);
    await phone.page.waitForTimeout(200);
    expect(await screenOf(phone)).toEqual(screen);
  }).toPass();
  return screen;
}

for (const pointer of ['touch', 'mouse'] as const) {
  test(`a double tap by ${pointer} counts once, wherever the first half changes what lies under it`, async ({
    phone,
  }) => {
    test.slow();
    let count = 0;
    const control = (target: string | Locator) => (typeof target === 'string' ? phone.button(target) : target);
    const twice = (target: string | Locator, leadsTo: string | Locator) =>
      test.step(String(target), async () => {
        let afterFirst: string[];
        await doubleTapOn(control(target), GAPS_MS[count++ % GAPS_MS.length], pointer, async () => {
          await expect(control(leadsTo)).toBeVisible();
          afterFirst = await settledScreenOf(phone);
        });
        expect(await screenOf(phone)).toEqual(afterFirst);
      });
    const { tap } = await pointerOf(phone, pointer);
    async function tapPlaces(places: Place[]) {
      for (const place of places) await tap(await pixelOf(phone, place));
    }
    const inOffer = (text: string, name: string) => snackbar(phone, text).getByRole('button', { name });

    await test.step('the map', async () => {
      await goTo(phone);
      await twice('Dismiss notice', 'Recentre');
      await twice('Go to coordinates', 'Go');
      await twice('Cancel', 'Recentre');
      await twice(phone.button(/^Filing in/), 'Choose');
      await twice('Choose', 'Recentre');

      await phone.press('Measure GPS');
      await twice('Start', 'Pause');
      await walk(
        phone,
        route(
          [
            [0, 0],
            [100, 0],
            [100, 100],
          ],
          25,
        ),
      );
      await twice('Pause', 'Resume');
      await twice('Resume', 'Pause');
      await twice('Discard', inOffer('Discarded', 'Undo'));
      await expect(snackbar(phone, 'Discarded')).toBeHidden();

      await goTo(phone);
      await phone.press('Measure manual');
      await tapPlaces(square(300));
      await twice('Cut out', 'Done');
      await tapPlaces([...square(120), offset(-110, 0)]);
      await twice('Done', 'Distance');
      await tapPlaces([offset(-110, 0)]);
      await twice('Remove vertex', 'Distance');
      await expectPoints(phone, 8);
      await twice('Finish', 'Save');
      await phone.field('Name').fill('Plot 1');
      await twice('Folder', 'Choose');
      await twice('New folder', 'Create');
      await phone.field('Name').fill('Silva');
      await twice('Create', 'Go to Silva');
      await twice('Choose', 'Save');
      await twice('Save', phone.text('Plot 1'));
    });

    await test.step('the Library', async () => {
      await phone.openTab('Library');
      await twice('Sort', phone.page.getByRole('radio', { name: 'Size' }));
      await twice(phone.page.getByRole('radio', { name: 'Size' }), 'Sort');
      await twice('New folder', 'Create');
      await twice('Cancel', 'Sort');
      await twice(row(phone, 'Silva'), row(phone, 'Plot 1'));
      for (const [action, leadsTo] of Object.entries({ Rename: 'Save', Move: 'Move here', Share: 'Share table' })) {
        await twice('Actions for Plot 1', action);
        await twice(action, leadsTo);
        await twice('Cancel', 'Sort');
      }
      await phone.press('Actions for Plot 1');
      await twice('Duplicate', inOffer('Duplicated', 'Undo'));
      await twice(inOffer('Duplicated', 'Dismiss'), 'Sort');
      await expect(phone.page.getByTestId('library-row')).toHaveCount(3);
      await hold(phone, 'Plot 1');
      await twice('Delete', inOffer('Deleted', 'Undo'));
      await twice(inOffer('Deleted', 'Undo'), row(phone, 'Plot 1'));
    });

    await test.step('the detail', async () => {
      await twice(row(phone, 'Plot 1'), 'Edit shape');
      for (const [action, leadsTo] of Object.entries({
        'Edit name': 'Save',
        'Edit notes': 'Save',
        Move: 'Move here',
      })) {
        if (action !== 'Edit name') await twice('More', action);
        await twice(action, leadsTo);
        await twice('Cancel', 'Back');
      }
      await twice('Elevation profile', phone.page.getByRole('heading', { name: /profile/i }));
      await twice('Back', 'Edit shape');
      await twice('Edit shape', 'Finish');
      await expectPoints(phone, 8);
    });

    await test.step('Conditions and Settings', async () => {
      await phone.openTab('Conditions');
      await twice('Animated map', 'Full screen');
      await twice('Full screen', 'Exit full screen');
      await twice('Exit full screen', 'Full screen');
      await twice('Play', 'Pause');
      await twice('Back', 'Animated map');
      await phone.openTab('Settings');
      await twice('Request data deletion', 'Delete account and records');
      await twice('Cancel', 'Sign out');
      await twice('Sign out', 'Sign in');
      await twice('Show characters', 'Hide characters');
      await twice(phone.page.getByRole('link', { name: 'Create account' }), 'Create account');
    });
  });
}
