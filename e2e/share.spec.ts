import { readFileSync } from 'node:fs';
import { expectAccessible } from './support/axe';
import { downloadKml } from './support/detail';
import { expect, test } from './support/fixtures';
import { offset } from './support/map';
import type { Phone } from './support/phone';
import { withStorage } from './support/storage';
import { doubleTapOn } from './support/tap';

test.use({ viewport: { width: 360, height: 640 } });

const ring = (westM: number, southM: number, sideM: number) =>
  [
    offset(westM, southM),
    offset(westM + sideM, southM),
    offset(westM + sideM, southM + sideM),
    offset(westM, southM + sideM),
  ].map((place) => ({ ...place, elevM: 500, accuracyM: null, t: null, afterGap: false }));

const TREE = {
  'São João/': {
    '2026/': { 'Поле 1': { parts: [{ outline: ring(0, 0, 100), cutouts: [ring(10, 10, 20)] }] } },
    '2027/': { '=1+1': { parts: [{ outline: ring(50, 0, 100), cutouts: [] }] } },
    Fence: { kind: 'distance' },
  },
  Road: { kind: 'distance' },
  'Поле 2': {},
};

async function openLibrary(phone: Phone, email: string) {
  await withStorage(phone, (storage) => storage.addTree(email, TREE));
  await phone.openTab('Library');
  await phone.setOffline(true);
}

test("a folder's menu and its table give the ground that two seasons cover", async ({ phone, email }, testInfo) => {
  await openLibrary(phone, email);
  await phone.press('Actions for São João');
  await expect(phone.text('Areas overlap. Ground covered: 1.46 ha')).toBeVisible();
  await phone.page.screenshot({ path: testInfo.outputPath('menu.png') });
  await phone.press('Share');
  await expectAccessible(phone.page);
  await phone.page.screenshot({ path: testInfo.outputPath('share.png') });

  const downloads = [];
  phone.page.on('download', (download) => downloads.push(download));
  await doubleTapOn(phone.button('Share table'));
  await expect.poll(() => downloads.map((download) => download.suggestedFilename())).toEqual(['Sao-Joao.csv']);
  await expect(phone.button('Share table')).toBeHidden();
  const rows = readFileSync(await downloads[0].path(), 'utf8')
    .trim()
    .split('\r\n')
    .slice(1);
  expect(
    rows.map((row) => row.split(',')).map(([folder, name, , net]) => [folder, name, Number(net).toFixed(2)]),
  ).toEqual([
    ['São João › 2026', 'Поле 1', '0.96'],
    ['São João › 2027', "'=1+1", '1.00'],
    ['São João', 'Fence', '0.00'],
    ['Total', '', '1.96'],
    ['Ground covered', '', '1.46'],
  ]);
});

test('a measurement, a folder and a selection each share as one KML', async ({ phone, email }) => {
  async function shared() {
    await phone.press('Share');
    const { fileName, placemarks } = await downloadKml(phone);
    return [fileName, ...placemarks.map(({ folders, name, paths }) => [...folders, name, paths.length].join('/'))];
  }
  const farm = ['São João/2026/Поле 1/2', 'São João/2027/=1+1/1', 'São João/Fence/1'];
  await openLibrary(phone, email);

  await phone.press('Actions for Поле 2');
  expect(await shared()).toEqual(['Pole-2.kml', 'Поле 2/1']);
  await phone.press('Actions for São João');
  expect(await shared()).toEqual(['Sao-Joao.kml', ...farm]);

  await phone.press('Actions for São João');
  await phone.press('Select');
  await phone.press(/^Road/);
  expect(await shared()).toEqual(['Library.kml', ...farm, 'Road/1']);
});
