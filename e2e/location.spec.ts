import { expect, test } from './support/fixtures';
import { expectPoints, FARM, goTo, pill } from './support/map';
import { route, start, walk } from './support/walk';

const east = (fromM: number, toM: number) =>
  route(
    [fromM, toM].map((eastM) => [eastM, 0]),
    10,
  );

for (const [name, awayMs] of [
  ['a moment', 100],
  ['a while', 4000],
] as const) {
  test(`a walk records again after location was withdrawn for ${name}`, async ({ phone }) => {
    await start(phone, 'Distance');
    await walk(phone, east(0, 50));
    await expectPoints(phone, 6);
    await phone.allowLocation(false);
    await phone.page.waitForTimeout(awayMs);
    await phone.allowLocation(true);

    // The walk goes on by itself, unless the app saw the loss and says so.
    await walk(phone, east(50, 60));
    await expect(async () => {
      if (await phone.text('Recording was interrupted').isVisible()) await phone.press('Resume');
      await expect(pill(phone, 'Points')).toHaveAccessibleName('Points 7', { timeout: 500 });
    }).toPass();
    await walk(phone, east(60, 100));
    await expectPoints(phone, 11);
  });
}

test('a browser that goes offline before its first use of GPS still has heights', async ({ phone }) => {
  await goTo(phone, { ...FARM, elevM: 500 });
  await phone.context.setOffline(true);
  await phone.press('Measure GPS');
  await phone.press('Start');
  await walk(phone, east(0, 30));
  await expect(pill(phone, 'Elevation')).toHaveAccessibleName(/^Elevation 5\d\d m$/);
});
