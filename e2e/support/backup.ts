import { expect } from '@playwright/test';
import type { Phone } from './phone';

/** Presses `button`, and resolves to the file that the browser downloads. */
export async function downloadBackup(phone: Phone, button = 'Back up') {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download', { timeout: 120_000 }),
    phone.press(button),
  ]);
  return { name: download.suggestedFilename(), path: await download.path() };
}

/** Presses `button`, and picks a path or a file's bytes. */
export async function pickBackup(phone: Phone, file: string | Buffer, button = 'Restore') {
  const [picker] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.press(button)]);
  await picker.setFiles(
    typeof file === 'string' ? file : { name: 'backup.zip', mimeType: 'application/zip', buffer: file },
  );
}

export async function closeReport(phone: Phone, words: string | RegExp) {
  await expect(phone.text(words)).toBeVisible({ timeout: 120_000 });
  await phone.press('Close');
}
