import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { act, enterName, expand, expectListed, openLibraryWith, row, snackbar, undo, walkTo } from './support/library';
import { withStorage } from './support/storage';
import { doubleTapOn } from './support/tap';

const dump = (phone) => withStorage(phone, (storage) => storage.dumpTables());

const secondsLeft = async (phone, text) =>
  parseInt(await snackbar(phone, text).getByRole('timer').getAttribute('aria-label'));

const setVisibility = (phone, value) =>
  phone.page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

test('acceptance check 8: Undo brings back a folder and both of its items', async ({ phone, email }) => {
  await openLibraryWith(phone, email, { 'Silva/': { 'Plot 1': {}, 'Plot 2': {} } });
  await expand(phone, 'Silva');
  const before = await dump(phone);
  await phone.openTab('Library');
  await act(phone, 'Silva', 'Delete');
  await expect(phone.page.getByRole('alert')).toHaveText('Deleted “Silva”: 2 measurements');
  await expect(phone.text('No maps or measurements yet')).toBeVisible();
  await expect(phone.field('Search').or(phone.button('Sort'))).toBeHidden();
  await phone.press('Undo');
  await expectListed(phone, ['Silva', 'Plot 1', 'Plot 2']);
  expect(await dump(phone)).toEqual(before);
});

test('the clock runs on any screen, but only while the snackbar can be seen; then the points go', async ({
  phone,
  email,
}) => {
  await openLibraryWith(phone, email, { 'Plot 1': {} });
  await act(phone, 'Plot 1', 'Delete');
  await expect(snackbar(phone, 'Deleted')).toBeVisible();

  async function expectStopped() {
    await phone.page.waitForTimeout(300);
    const before = await secondsLeft(phone, 'Deleted');
    await phone.page.waitForTimeout(1500);
    expect(await secondsLeft(phone, 'Deleted')).toBe(before);
  }
  await setVisibility(phone, 'hidden');
  await expectStopped();
  await expectAccessible(phone.page);
  await phone.press('New folder');
  await setVisibility(phone, 'visible');
  await expectStopped();
  await phone.page.keyboard.press('Escape');

  await phone.openTab('Conditions');
  await phone.press('Animated map');
  await expect(phone.button('Play')).toBeVisible();
  await expect(snackbar(phone, 'Deleted')).toBeHidden();
  await phone.press('Back');

  await phone.page.evaluate('{ const now = Date.now; Date.now = () => now() + 3_600_000; }');
  await phone.openTab('Map');
  await expect.poll(() => secondsLeft(phone, 'Deleted'), { timeout: 30_000, intervals: [200] }).toBeLessThan(4);
  await expect(snackbar(phone, 'Deleted')).toBeHidden();
  // The picker reads through the same queue, so the purge has committed once it has answered.
  await phone.press('Filing in Library');
  await expect(phone.text('No folders in here')).toBeVisible();
  expect(Object.values(await dump(phone)).flat()).toEqual([]);
});

test('after a kill or a sign-out the offer returns in full, to its own account', async ({ phone, email }) => {
  await openLibraryWith(phone, email, { 'Plot 1': {} });
  const signOut = async () => {
    await phone.openTab('Settings');
    await phone.press('Sign out');
  };
  await act(phone, 'Plot 1', 'Delete');
  await expect.poll(() => secondsLeft(phone, 'Deleted'), { intervals: [200] }).toBeLessThan(7);
  await phone.restart();
  expect(await secondsLeft(phone, 'Deleted')).toBeGreaterThan(6);

  await signOut();
  await phone.signUp();
  await phone.openTab('Library');
  await expect(phone.text('No maps or measurements yet')).toBeVisible();
  await expect(phone.button('Undo')).toBeHidden();
  await signOut();
  await phone.signIn(email);
  expect(await secondsLeft(phone, 'Deleted')).toBeGreaterThan(6);
  await phone.press('Undo');
  await phone.openTab('Library');
  await expectListed(phone, ['Plot 1']);
});

async function rename(phone, name, newName) {
  await act(phone, name, 'Rename');
  await enterName(phone, newName, 'Save');
}

async function move(phone, name, ...path) {
  await act(phone, name, 'Move');
  await walkTo(phone, ...path);
  await phone.press('Move here');
}

test('the top Undo takes back a second rename or move too, and says so', async ({ phone, email }) => {
  await openLibraryWith(phone, email, { 'A/': {}, 'B/': {}, North: {} });
  await expand(phone, 'A');
  await setVisibility(phone, 'hidden');
  await rename(phone, 'North', 'Nort');
  await rename(phone, 'Nort', 'Norte');
  await expect(snackbar(phone, 'Renamed “North”')).toContainText('Also undoes: Renamed “Nort” to “Norte”');
  await expectAccessible(phone.page);
  await undo(phone, 'Renamed “North”');
  await expectListed(phone, ['A', 'B', 'North']);

  await move(phone, 'North', 'A');
  await expectListed(phone, ['A', 'North', 'B']);
  await move(phone, 'North', 'B');
  await expect(snackbar(phone, 'to “A”')).toContainText('Also undoes: Moved “North” to “B”');
  await undo(phone, 'to “A”');
  await expectListed(phone, ['A', 'B', 'North']);
  await expect(phone.button('Undo')).toBeHidden();
});

test('a plot that was deleted before its client returns with the client, whose total is whole', async ({
  phone,
  email,
}) => {
  await openLibraryWith(phone, email, { 'Silva/': { '2027/': { a: { areaM2: 10_000 }, b: { areaM2: 20_000 } } } });
  await expand(phone, 'Silva', '2027');
  await setVisibility(phone, 'hidden');
  await act(phone, 'a', 'Delete');
  await act(phone, 'Silva', 'Delete');
  await expect(snackbar(phone, 'Deleted “a” from “Silva › 2027”')).toContainText('Also undoes: Deleted “Silva”');
  await undo(phone, 'Deleted “a”');
  await expectListed(phone, ['Silva', '2027', 'a', 'b']);
  await expect(row(phone, 'Silva')).toContainText('2 items · 3.00 ha');
});

test('unrelated operations keep their own Undo, and a name that was taken is reported', async ({ phone, email }) => {
  await openLibraryWith(phone, email, { '2026/': { a: {} }, b: {} });
  await setVisibility(phone, 'hidden');
  await act(phone, '2026', 'Delete');
  await rename(phone, 'b', 'z');
  await phone.press('New folder');
  await enterName(phone, '2026', 'Create');
  await undo(phone, 'Deleted “2026”: 1 measurement');
  await expect(phone.text('“2026” is now “2026 (2)”: its name was taken.')).toBeVisible();
  await expectListed(phone, ['2026', '2026 (2)', 'z']);
  await phone.press('OK');
  await undo(phone, 'Renamed');
  await expectListed(phone, ['2026', '2026 (2)', 'b']);
});

test('a double tap on Undo or on ✕ does not reach the offer that takes its place', async ({ phone, email }) => {
  await openLibraryWith(phone, email, { a: {}, b: {}, c: {} });
  await setVisibility(phone, 'hidden');
  for (const name of 'abc') await rename(phone, name, `${name}2`);
  await expect(phone.button('Undo')).toHaveCount(3);
  await doubleTapOn(phone.button('Undo').last(), 400);
  await expect(phone.button('Undo')).toHaveCount(2);
  await doubleTapOn(phone.button('Dismiss').last(), 400);
  await expectListed(phone, ['a2', 'b2', 'c']);
  await undo(phone, 'Renamed “a”');
  await expectListed(phone, ['a', 'b2', 'c']);
});
