import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { drawAndSave, goTo } from './support/map';

test('thresholds start at their defaults, take a comma, and refuse caution above no-go', async ({ phone }) => {
  await phone.openTab('Settings');
  const values = () => phone.page.getByRole('textbox').evaluateAll((fields) => fields.map(({ value }) => value));
  await expect.poll(values).toEqual(['10', '12', '40']);
  await phone.press('Kp and S4 limits');
  await expect.poll(values).toEqual(['10', '12', '40', '5', '7', '0.4', '0.7']);

  await phone.field('S4 caution').fill('0,8');
  await phone.field('Max wind (m/s)').fill('strong');
  await phone.press('Save thresholds');
  await expect(phone.page.getByRole('alert')).toHaveText([/number from 0 to 50/, 'Caution cannot be above no-go']);
  await expectAccessible(phone.page);

  await phone.field('S4 caution').fill('0,5');
  await phone.field('Max wind (m/s)').fill('8');
  // What was typed in m/s stays in m/s.
  await phone.press('Imperial');
  await phone.press('Save thresholds');
  await expect(phone.text('Thresholds saved.')).toBeVisible();
  await phone.page.reload();
  await phone.openTab('Settings');
  await phone.press('Kp and S4 limits');
  await expect(phone.field('Max wind (mph)')).toBeVisible();
  expect(await values()).toEqual(['17.9', '26.84', '40', '5', '7', '0.5', '0.7']);
});

test('imperial units reach the other screens, for this account only', async ({ phone }) => {
  await goTo(phone);
  await drawAndSave(phone, { name: 'Plot A' });
  await phone.openTab('Settings');
  await phone.press('Imperial');
  await phone.openTab('Library');
  await expect(phone.text(/\d ac\b/)).toBeVisible();
  await phone.openTab('Conditions');
  await expect(phone.text(/°F/).first()).toBeVisible();

  await phone.openTab('Settings');
  await phone.press('Sign out');
  await phone.signUp();
  await phone.openTab('Settings');
  await expect(phone.field('Max wind (m/s)')).toHaveValue('10');
});
