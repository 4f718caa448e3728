import { execFileSync } from 'node:child_process';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { drawAndSave, goTo } from './support/map';
import { PASSWORD, type Phone } from './support/phone';
import { tapOn } from './support/tap';

const passwordField = (phone: Phone) => phone.page.getByLabel('Password', { exact: true });

async function submit(phone: Phone, button: string, email: string, password = PASSWORD) {
  await phone.field('E-mail').fill(email);
  await passwordField(phone).fill(password);
  await phone.press(button);
}

async function savePlot(phone: Phone, name: string) {
  await goTo(phone);
  await drawAndSave(phone, { name });
}

async function signOut(phone: Phone) {
  await phone.openTab('Settings');
  await phone.press('Sign out');
}

async function askForDeletion(phone: Phone) {
  await phone.openTab('Settings');
  await phone.press('Request data deletion');
}

async function expectInLibrary(phone: Phone, name: string) {
  await phone.openTab('Library');
  await expect(phone.button(`Actions for ${name}`)).toBeVisible();
}

const canLogIn = async ({ page }: Phone, email: string) =>
  (await page.request.post('/auth/login', { data: { email, password: PASSWORD } })).ok();

test('sign-in says what is wrong, and keeps what was typed', async ({ freshPhone: phone }) => {
  const email = 'ana@farm.test';
  await phone.page.request.post('/auth/signup', { data: { email, password: PASSWORD } });
  await submit(phone, 'Sign in', 'ana@farm', 'short');
  await expect(phone.page.getByRole('alert')).toHaveText([/^Enter an e-mail address/, /at least 8 characters/]);
  await submit(phone, 'Sign in', email, 'not her password');
  await expect(phone.page.getByRole('alert')).toHaveText('Wrong e-mail or password');
  await expectAccessible(phone.page);

  await tapOn(phone.page.getByRole('link', { name: 'Create account' }));
  await submit(phone, 'Create account', ' Ana@Farm.test ');
  await expect(phone.page.getByRole('alert')).toHaveText('Account already exists');

  await tapOn(phone.page.getByRole('link', { name: 'Sign in' }));
  await phone.setOffline(true);
  await phone.press('Sign in');
  await expect(phone.page.getByRole('alert')).toHaveText('No connection – try again');
  await phone.setOffline(false);
  await passwordField(phone).press('Enter');
  await expect(phone.button('Measure manual')).toBeVisible();
});

test('starts offline after a kill, and warns before signing out there', async ({ phone }) => {
  await phone.setOffline(true);
  await phone.restart();
  await savePlot(phone, 'Drawn offline');
  await signOut(phone);
  await expect(phone.text(/Signing in again needs a connection/)).toBeVisible();
  await phone.press('Cancel');
  await expectInLibrary(phone, 'Drawn offline');
  await signOut(phone);
  await phone.press('Sign out anyway');
  await expect(phone.button('Sign in')).toBeVisible();
});

test('after the operator sets a password, local work goes on and a server call offers sign-in', async ({
  phone,
  email,
  backend,
}) => {
  const options = { input: 'a new password\n', env: { DATA_DIR: backend.dataDir } };
  execFileSync(process.execPath, ['dist/field-mapping.js', 'set-password', email], options);
  await phone.openTab('Conditions');
  await expect(phone.button('Sign in again')).toBeVisible();
  await phone.openTab('Map');
  await savePlot(phone, 'Still mine');

  await phone.openTab('Conditions');
  await phone.press('Sign in again');
  await expectAccessible(phone.page);
  await passwordField(phone).fill('a new password');
  await phone.press('Sign in');
  await expect(phone.text(/Sample data/)).toBeVisible();
  await expect(phone.button('Sign in again')).toBeHidden();
});

test('deleting the account and its records spares another account', async ({ phone, email: other }) => {
  await savePlot(phone, 'Other plot');
  await signOut(phone);
  const email = await phone.signUp();
  await savePlot(phone, 'Doomed plot');
  await phone.openTab('Settings');
  await phone.press('Imperial');
  await askForDeletion(phone);
  await expect(phone.text('On this device: 1 measurement, 0 maps, 0 folders.')).toBeVisible();
  await expectAccessible(phone.page);
  await phone.press('Delete account and records');
  await expect(phone.text('Your account has been deleted.')).toBeVisible();
  expect(await canLogIn(phone, email)).toBe(false);
  expect(await phone.page.evaluate(() => Object.keys(localStorage).join())).not.toContain(email);

  await phone.signUp(email);
  await phone.openTab('Library');
  await expect(phone.text('No maps or measurements yet')).toBeVisible();
  await signOut(phone);
  await phone.signIn(other);
  await expectInLibrary(phone, 'Other plot');
});

test('a deletion made offline survives a kill, and is sent once there is a connection', async ({ phone, email }) => {
  await savePlot(phone, 'Kept plot');
  await phone.setOffline(true);
  await askForDeletion(phone);
  await phone.press('Delete account only');
  await expect(phone.button('Sign in')).toBeVisible();
  await phone.restart();
  await expect(phone.text(/Your deletion request is saved/)).toBeVisible();
  expect(await canLogIn(phone, email)).toBe(true);

  await phone.setOffline(false);
  await expect(phone.text('Your account has been deleted.')).toBeVisible({ timeout: 30_000 });
  expect(await canLogIn(phone, email)).toBe(false);
  await phone.signUp(email);
  await expectInLibrary(phone, 'Kept plot');
});
