import { expect, test } from './support/fixtures';
import { act, enterName, expectListed, snackbar } from './support/library';
import { draw, finishAndSave, liveSize } from './support/map';
import type { Phone } from './support/phone';
import { withStorage } from './support/storage';
import { route, start, walk } from './support/walk';

/** Leaves the site no more room than it uses now. */
async function fillStorage({ context, page, url }: Phone) {
  const origin = new URL(url).origin;
  // While a file is open, the browser counts some room ahead for it.
  await page.goto('/health');
  const browser = await context.newCDPSession(await context.newPage());
  const { usage } = await browser.send('Storage.getUsageAndQuota', { origin });
  await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage });
  await page.bringToFront();
  await page.goto('/');
}

async function createFolder(phone: Phone, name: string) {
  await phone.press('New folder');
  await enterName(phone, name, 'Create');
}

test('on full storage a walk opens, a failed save blames space, and deleting frees it', async ({ phone, email }) => {
  await withStorage(phone, (storage) => storage.addTree(email, { 'Old walk': { pointCount: 40_000 } }));
  await start(phone, 'Distance');
  await walk(
    phone,
    route(
      [
        [0, 0],
        [200, 0],
      ],
      10,
    ),
  );
  await phone.press('Pause');
  await expect(phone.button('Resume')).toBeVisible();
  await expect(liveSize(phone)).toContainText('200.0 m');
  await phone.openTab('Library');
  await expectListed(phone, ['Old walk']);

  await fillStorage(phone);
  await expect(liveSize(phone)).toContainText('200.0 m');
  await phone.openTab('Library');
  await createFolder(phone, 'Silva');
  await expect(phone.text('Space is short')).toBeVisible();
  await phone.page.reload();

  await phone.openTab('Library');
  await act(phone, 'Old walk', 'Delete');
  await expect(snackbar(phone, 'Deleted')).toBeVisible();
  await expect(snackbar(phone, 'Deleted')).toBeHidden({ timeout: 30_000 });
  const folders = ['A', 'B', 'C', 'D', 'E', 'F'];
  for (const name of folders) await createFolder(phone, name);
  await expectListed(phone, folders);
  await phone.page.reload();
  await phone.press('Resume');
  await expect(phone.button('Pause')).toBeVisible();
  await walk(
    phone,
    route(
      [
        [200, 0],
        [400, 0],
      ],
      10,
    ),
  );
  await phone.press('Pause');
  await expect(phone.button('Resume')).toBeVisible();
  await expect(phone.text('could not be stored')).toBeHidden();
  await finishAndSave(phone, 'Track');
  await phone.openTab('Library');
  await expectListed(phone, [...folders, 'Track']);
  const { points } = await withStorage<any>(phone, (storage) => storage.dumpTables(['points']));
  expect(points.length).toBeLessThan(50);
});

test('on full storage a drawing that could not be stored is discarded, brought back and saved', async ({ phone }) => {
  await draw(phone);
  await phone.openTab('Library');
  await expect(phone.text('No maps or measurements yet')).toBeVisible();
  await fillStorage(phone);
  await phone.press('Undo vertex');
  await expect(phone.text('could not be stored')).toBeVisible();
  const size = await liveSize(phone).innerText();
  await phone.press('Discard');
  await expect(liveSize(phone)).toBeHidden();
  await phone.press('Undo');
  await finishAndSave(phone, 'North');
  await phone.page.reload();
  await phone.openTab('Library');
  await expect(phone.text(`${size} · Manual`)).toBeVisible();
});
