import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import {
  act,
  enterName,
  expand,
  expectListed,
  hold,
  openLibraryWith,
  row,
  snackbar,
  undo,
  walkTo,
} from './support/library';
import { withStorage } from './support/storage';
import { tapOn } from './support/tap';

const dump = (phone) => withStorage(phone, (storage) => storage.dumpTables());

const secondsLeft = async (phone, text) =>
  parseInt(
    await snackbar(phone, text)
      .getByText(/^\d+ s$/)
      .innerText(),
  );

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
  await phone.press('Sort');
  await setVisibility(phone, 'visible');
  await expectStopped();
  await phone.page.keyboard.press('Escape');

  await phone.page.evaluate('{ const now = Date.now; Date.now = () => now() + 3_600_000; }');
  await phone.openTab('Map');
  await expect(snackbar(phone, 'Deleted')).toContainText(/[23] s/, { timeout: 30_000 });
  await expect(snackbar(phone, 'Deleted')).toBeHidden();
  // The list is read through the same queue, so the purge has committed once a search has answered.
  await phone.openTab('Library');
  await phone.field('Search').fill('plot');
  await expect(phone.text('Nothing matches')).toBeVisible();
  expect(Object.values(await dump(phone)).flat()).toEqual([]);
});

test('after a kill or a sign-out the offer returns in full, to its own account', async ({ phone, email }) => {
  await openLibraryWith(phone, email, { 'Plot 1': {} });
  const signOut = async () => {
    await phone.openTab('Settings');
    await phone.press('Sign out');
  };
  await act(phone, 'Plot 1', 'Delete');
  await expect(snackbar(phone, 'Deleted')).toContainText(/[56] s/);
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

test('each deletion has its own Undo, and the user is told what came back changed', async ({ phone, email }) => {
  await openLibraryWith(phone, email, { 'Silva/': { '2026/': { a: {}, b: {}, c: {} } } });
  await expand(phone, 'Silva', '2026');
  await setVisibility(phone, 'hidden');
  await act(phone, 'a', 'Delete');
  await act(phone, 'b', 'Delete');
  await act(phone, '2026', 'Delete');
  await undo(phone, 'Deleted “a”');
  await expect(phone.text('“a” went to “Silva”: its folder is gone.')).toBeVisible();
  await phone.press('OK');

  await act(phone, 'Silva', 'New subfolder');
  await enterName(phone, '2026', 'Create');
  await undo(phone, 'Deleted “2026”: 1 measurement');
  await expect(phone.text('“2026” is now “2026 (2)”: its name was taken.')).toBeVisible();
  await expectListed(phone, ['Silva', '2026', '2026 (2)', 'c', 'a']);
  await undo(phone, 'Deleted “b”');
  await expectListed(phone, ['Silva', '2026', '2026 (2)', 'b', 'c', 'a']);
});

test('moves and renames are undone, and an undo that would make a cycle is refused', async ({ phone, email }) => {
  await openLibraryWith(phone, email, { 'A/': { 'B/': { b: {} }, a: {} } });
  await expand(phone, 'A', 'B');
  await setVisibility(phone, 'hidden');
  await hold(phone, 'a');
  await tapOn(row(phone, 'b'));
  await phone.press('Move');
  await walkTo(phone);
  await phone.press('Move here');
  await act(phone, 'a', 'Rename');
  await enterName(phone, 'z', 'Save');
  await expectListed(phone, ['A', 'B', 'b', 'z']);
  await undo(phone, 'Moved 2 items');
  await undo(phone, 'Renamed “a” to “z”');
  await expectListed(phone, ['A', 'B', 'b', 'a']);
  await expect(row(phone, 'A')).toContainText('2 items');

  await act(phone, 'B', 'Move');
  await walkTo(phone);
  await phone.press('Move here');
  await act(phone, 'A', 'Move');
  await walkTo(phone, 'B');
  await phone.press('Move here');
  await undo(phone, 'Moved “B”');
  await expect(phone.text('Cannot undo: the folder that “B” came from is now inside it')).toBeVisible();
  await expectListed(phone, ['B', 'A', 'a', 'b']);
});

test('a double tap on Undo takes back one operation', async ({ phone, email }) => {
  await openLibraryWith(phone, email, { a: {}, b: {} });
  await setVisibility(phone, 'hidden');
  await act(phone, 'a', 'Delete');
  await act(phone, 'b', 'Delete');
  await snackbar(phone, 'Deleted “b”').getByRole('button', { name: 'Undo' }).dblclick({ delay: 60 });
  await expectListed(phone, ['b']);
  await expect(phone.button('Undo')).toBeEnabled();
  await expectListed(phone, ['b']);
});
