import { execFileSync } from 'node:child_process';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { drawAndSave, goTo } from './support/map';
import { PASSWORD, type Phone } from './support/phone';
import { centreOf, pauseBeforeTap, tapOn } from './support/tap';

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

async function confirm(phone: Phone, choice: string) {
  await tapOn(phone.page.getByRole('switch', { name: 'I understand' }));
  await phone.press(choice);
}

async function expectInLibrary(phone: Phone, name: string) {
  await phone.openTab('Library');
  await expect(phone.button(`Actions for ${name}`)).toBeVisible();
}

/** As the operator does. It ends the account's sign-ins. */
function setPassword({ dataDir }, email: string, password: string) {
  const options = { input: `${password}\n`, env: { DATA_DIR: dataDir } };
  execFileSync(process.execPath, ['dist/field-mapping.js', 'set-password', email], options);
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
  setPassword(backend, email, 'a new password');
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
  await confirm(phone, 'Delete account and records');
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

test('a deletion made offline survives a kill and a new password, and is sent once there is a connection', async ({
  phone,
  email,
  backend,
}) => {
  await savePlot(phone, 'Kept plot');
  await phone.setOffline(true);
  await askForDeletion(phone);
  await confirm(phone, 'Delete account only');
  await expect(phone.button('Sign in')).toBeVisible();
  await phone.restart();
  await expect(phone.text(/Your deletion request is saved/)).toBeVisible();
  expect(await canLogIn(phone, email)).toBe(true);
  setPassword(backend, email, PASSWORD);

  await phone.setOffline(false);
  await expect(phone.text('Your account has been deleted.')).toBeVisible({ timeout: 30_000 });
  expect(await canLogIn(phone, email)).toBe(false);
  await phone.signUp(email);
  await expectInLibrary(phone, 'Kept plot');
});

test('with an ended sign-in, nothing is deleted before the password is given', async ({ phone, email, backend }) => {
  setPassword(backend, email, PASSWORD);
  await askForDeletion(phone);
  await confirm(phone, 'Delete account and records');
  await expect(phone.text(/needs your password first/)).toBeVisible();
  await passwordField(phone).fill(PASSWORD);
  await phone.press('Sign in');
  await expect(phone.button('Delete account and records')).toBeDisabled();

  await confirm(phone, 'Delete account and records');
  await expect(phone.text('Your account has been deleted.')).toBeVisible();
  expect(await canLogIn(phone, email)).toBe(false);
});

test('a deletion is sent while the next user is signed in, who is told nothing of it', async ({ phone, email }) => {
  await phone.page.route('**/account/deletion', (route) => route.abort());
  await askForDeletion(phone);
  await confirm(phone, 'Delete account only');
  await phone.signUp();
  await phone.page.unroute('**/account/deletion');
  await signOut(phone);
  await expect.poll(() => canLogIn(phone, email), { timeout: 30_000 }).toBe(false);
  await expect(phone.text(/delet/i)).toHaveCount(0);
});

test('a sign-out made offline ends the token once there is a connection, even after a kill', async ({ phone }) => {
  const asked = phone.page.waitForRequest(/\/conditions\?/);
  await phone.openTab('Conditions');
  const { authorization } = await (await asked).allHeaders();
  const status = async () =>
    (await phone.page.request.get('/conditions?lat=0&lon=0', { headers: { authorization } })).status();

  await phone.setOffline(true);
  await signOut(phone);
  await phone.press('Sign out anyway');
  await expect(phone.button('Sign in')).toBeVisible();
  expect(await status()).toBe(200);
  await phone.setOffline(false);
  await phone.restart();
  await expect.poll(status).toBe(401);
});

test('on any screen the warning shows first, and repeated taps on "Request data deletion" erase nothing', async ({
  phone,
  email,
}) => {
  await phone.openTab('Settings');
  for (const [width, height] of [
    [320, 496],
    [360, 640],
    [640, 336],
    [390, 1100],
  ]) {
    await phone.page.setViewportSize({ width, height });
    const finger = await centreOf(phone.button('Request data deletion'));
    await phone.press('Request data deletion');
    await expect(phone.text(/This cannot be undone/)).toBeInViewport({ ratio: 1 });
    if (width < height) await expect(phone.button('Back up first')).toBeInViewport({ ratio: 1 });
    await expect(phone.text('More below')).toHaveCount(height < 640 ? 1 : 0);
    for (let taps = 0; taps < 2 && (await phone.button('Cancel').isVisible()); taps++) {
      await pauseBeforeTap(phone.page, finger);
      await phone.page.touchscreen.tap(finger.x, finger.y);
    }
    await phone.page.reload();
    await phone.openTab('Settings');
  }
  expect(await canLogIn(phone, email)).toBe(true);
});
