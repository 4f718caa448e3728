import { expect, test } from './support/fixtures';
import { act, expand, hold, openLibraryWith, row } from './support/library';
import { expectPoints, square, tapPlaces } from './support/map';
import type { Phone } from './support/phone';
import { tapOn } from './support/tap';

test.use({ viewport: { width: 360, height: 640 } });

const [FOLDER, PLOT] = ['M', 'W'].map((letter) => letter.repeat(80));

/** Runs in the page. The map and the breadcrumbs move sideways on purpose. */
function pastTheEdge() {
  const scrollsSideways = (element: Element) =>
    !!element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('button, [role=heading], [role=group], [role=dialog] [dir], input')]
    .filter((element) => !element.closest('[role=application]') && !scrollsSideways(element.parentElement))
    .filter(
      (element) => element.getBoundingClientRect().left < -1 || element.getBoundingClientRect().right > innerWidth + 1,
    )
    .map((element) => element.ariaLabel ?? element.textContent);
}

async function expectFits({ page }: Phone, screen: string) {
  await page.screenshot({ path: test.info().outputPath(`${screen}.png`) });
  expect(await page.evaluate(pastTheEdge), screen).toEqual([]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth), screen).toBe(360);
}

test('the longest names and notes, with no spaces, widen no page', async ({ freshPhone: phone }) => {
  const email = await phone.signUp(`${'w'.repeat(60)}@${'m'.repeat(40)}.test`);
  await openLibraryWith(phone, email, { [`${FOLDER}/`]: { [PLOT]: { notes: 'N'.repeat(500) } } });
  await expand(phone, FOLDER);
  await expectFits(phone, 'Library');
  for (const action of ['Rename', 'Move', 'Share']) {
    await phone.press(`Actions for ${PLOT}`);
    await expectFits(phone, 'Menu');
    await phone.press(action);
    await expect(phone.button('Cancel')).toBeVisible();
    await expectFits(phone, action);
    await phone.press('Cancel');
  }
  await hold(phone, PLOT);
  await expectFits(phone, 'Selection');
  await phone.press('Delete');
  await expect(phone.button('Undo')).toBeVisible();
  await expectFits(phone, 'Snackbar');
  await phone.press('Undo');

  await tapOn(row(phone, PLOT));
  await expect(phone.button('Share KML')).toBeInViewport({ ratio: 1 });
  await expectFits(phone, 'Detail');
  for (const page of ['Elevation profile', 'Conditions']) {
    if (page === 'Conditions') await phone.press('More');
    await phone.press(page);
    await expect(phone.button('Share KML')).toBeHidden();
    await expectFits(phone, page);
    await phone.press('Back');
  }
  await phone.press('Back');

  await act(phone, PLOT, 'Show on map');
  await phone.press(/^Filing in/);
  await expect(phone.button(`Go to ${FOLDER}`)).toBeVisible();
  await expectFits(phone, 'Picker');
  await phone.press('Choose');
  await phone.press('Measure manual');
  await tapPlaces(phone, square(150));
  await expectPoints(phone, 4);
  await expectFits(phone, 'Map');
  await phone.press('Finish');
  await expect(phone.button('Save')).toBeVisible();
  await expectFits(phone, 'Save');
  await phone.press('Cancel');

  await phone.openTab('Settings');
  await expectFits(phone, 'Settings');
  await phone.press('Request data deletion');
  await expect(phone.button('Cancel')).toBeVisible();
  await expectFits(phone, 'Deletion');
});
