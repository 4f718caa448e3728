import { expect } from '@playwright/test';
import type { Phone } from './phone';
import { withStorage } from './storage';
import { tapOn } from './tap';

/** Files `tree`, as `addTree` takes it, and opens the Library. Returns the ids by name. */
export async function openLibraryWith(phone: Phone, email: string, tree: object): Promise<Record<string, string>> {
  const ids = await withStorage(phone, (storage) => storage.addTree(email, tree));
  await phone.openTab('Library');
  return ids as Record<string, string>;
}

const rows = (phone: Phone) => phone.page.getByTestId('library-row');

export const row = (phone: Phone, name: string) =>
  rows(phone).filter({ has: phone.page.getByTestId('name').getByText(name, { exact: true }) });

export const expectListed = (phone: Phone, names: string[]) =>
  expect(rows(phone).getByTestId('name')).toHaveText(names);

export async function expand(phone: Phone, ...names: string[]) {
  for (const name of names) {
    await tapOn(row(phone, name));
    await expect(row(phone, name)).toHaveAttribute('aria-expanded', 'true');
  }
}

/** A long press. */
export async function hold(phone: Phone, name: string) {
  await row(phone, name).hover();
  const { x, y } = await row(phone, name).boundingBox();
  const finger = await phone.context.newCDPSession(phone.page);
  await finger.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: x + 60, y: y + 20 }] });
  await expect(row(phone, name)).toHaveAttribute('aria-pressed', 'true');
  await finger.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function act(phone: Phone, name: string, action: string) {
  await phone.press(`Actions for ${name}`);
  await phone.press(action);
}

export async function enterName(phone: Phone, name: string, button: 'Create' | 'Save') {
  await phone.field('Name').fill(name);
  await phone.press(button);
}

/** Ends at the top level. */
export async function addSubfolder(phone: Phone, parent: string, name: string) {
  await act(phone, parent, 'Open');
  await expect(phone.button(`Go to ${parent}`)).toBeVisible();
  await phone.press('New folder');
  await enterName(phone, name, 'Create');
  await expect(row(phone, name)).toBeVisible();
  await phone.press('Go to Library');
}

export async function hideFolder(phone: Phone, name: string) {
  await phone.press(`Actions for ${name}`);
  await tapOn(phone.page.getByRole('switch', { name: 'Visible', checked: true }));
  await expect(row(phone, name)).toContainText('Hidden from the map');
}

/** Walks the open picker down from the top level. */
export async function walkTo(phone: Phone, ...names: string[]) {
  await phone.press('Go to Library');
  for (const name of names) {
    await tapOn(phone.page.getByRole('dialog').getByRole('button', { name: `${name}, ` }));
    await expect(phone.button(`Go to ${name}`)).toBeVisible();
  }
}

export const snackbar = (phone: Phone, text: string) => phone.page.getByRole('group', { name: text });

/** Waits until the offer has gone or has added its refusal. A tap before that would count as a double tap. */
export async function undo(phone: Phone, text: string) {
  const lines = snackbar(phone, text).getByRole('alert');
  await lines.first().waitFor();
  const lineCount = await lines.count();
  await tapOn(snackbar(phone, text).getByRole('button', { name: 'Undo' }));
  await expect(lines).not.toHaveCount(lineCount);
}
