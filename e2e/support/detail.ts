import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Phone } from './phone';
import { withStorage } from './storage';
import { tapOn } from './tap';

export const { readPlacemarks, signedAreaM2 } = createRequire(import.meta.url)('../../mobile/test/kml');

export async function openDetail(phone: Phone, name: string) {
  await phone.openTab('Library');
  await tapOn(phone.page.getByRole('button', { name: new RegExp(`^${name}\\b`) }));
  await expect(phone.page.getByRole('heading', { name, exact: true })).toBeVisible();
}

/** Saves a measurement of exactly these places, without the screens, and opens it. */
export async function openStored(
  phone: Phone,
  account: string,
  kind: string,
  places: object[],
  fields: Record<string, any> = {},
) {
  await withStorage(phone, (storage) => storage.storeMeasurement(account, kind, places, fields), [
    '@test/measurements',
  ]);
  await openDetail(phone, fields.name ?? 'Plot A');
}

export const showPoints = (phone: Phone) =>
  phone.page.getByRole('heading', { name: 'Points and elevations' }).evaluate((title) => title.scrollIntoView());

export const pointRow = (phone: Phone, number: number) =>
  phone.page.getByRole('group', { name: `Point ${number.toLocaleString('en')}, ` });

/** Presses Share KML, and reads the file that the browser downloads. */
export async function downloadKml(phone: Phone) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.press('Share KML')]);
  const placemarks = readPlacemarks(readFileSync(await download.path(), 'utf8'));
  return { fileName: download.suggestedFilename(), placemarks };
}
