import { expect } from '@playwright/test';
import { createRequire } from 'node:module';
import { snackbar } from './library';
import type { Phone } from './phone';
import { tapOn } from './tap';

export const { buildPdf, FRAME, lgiDict, utmSheet } = createRequire(import.meta.url)('../../mobile/test/geoPdfs');

/** Taps Import in the Library and picks `file`: a path, or a name and its bytes. */
export async function startImport(phone: Phone, file: string | { name: string; buffer: Buffer }) {
  await phone.openTab('Library');
  const picker = phone.page.waitForEvent('filechooser');
  await tapOn(phone.button('Import').first());
  await (await picker).setFiles(typeof file === 'string' ? file : { ...file, mimeType: 'application/pdf' });
}

export const importSheet = (phone: Phone) => phone.page.getByRole('dialog', { name: 'Import' });

/** Imports a sheet, which the Library then lists as `name`, and puts its report and its Undo away. */
export async function importMap(phone: Phone, name: string, file: string | Buffer) {
  await startImport(phone, typeof file === 'string' ? file : { name: `${name}.pdf`, buffer: file });
  await expect(importSheet(phone).getByRole('button', { name: 'Show on map' })).toBeVisible({ timeout: 300_000 });
  await phone.press('Close');
  await expect(phone.button(`Actions for ${name}`).first()).toBeVisible();
  const offer = snackbar(phone, `Imported “${name}”`);
  await tapOn(offer.getByRole('button', { name: 'Dismiss' }));
  await expect(offer).toBeHidden();
}

/** For each map that has files in the browser, the names of its tiles. */
export const storedMaps = (phone: Phone): Promise<string[][]> =>
  phone.page.evaluate(`(async () => Promise.all((await caches.keys())
    .filter((name) => name.startsWith('geopdfs/'))
    .map(async (name) => (await (await caches.open(name)).keys()).flatMap(({ url }) => url.split('/tiles/')[1] ?? []))))()`);
