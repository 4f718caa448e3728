import { expect, test } from './support/fixtures';
import { importSheet } from './support/geoPdf';
import { FARM_GPX, FARM_LAYER, feature, geoJson, zipOf } from './support/kmlFiles';
import { expand, row } from './support/library';
import { liveSize } from './support/map';
import type { Phone } from './support/phone';
import { route, start, walk } from './support/walk';

async function drop(phone: Phone, files: Record<string, string | Buffer>) {
  const dataTransfer = await phone.page.evaluateHandle(
    (named) => {
      const transfer = new DataTransfer();
      for (const { name, bytes } of named) transfer.items.add(new File([new Uint8Array(bytes)], name));
      return transfer;
    },
    Object.entries(files).map(([name, content]) => ({ name, bytes: [...Buffer.from(content)] })),
  );
  await phone.page.dispatchEvent('body', 'drop', { dataTransfer });
}

async function expectOutcome(phone: Phone, words: string) {
  await expect(importSheet(phone).getByRole('alert')).toContainText(words);
  await phone.press('Close');
}

test('dropped files wait for a sign-in, come in one by one, and are found by an attribute', async ({ freshPhone }) => {
  const phone = freshPhone;
  await expect(phone.button('Sign in')).toBeVisible();
  // SAD69's shift and the grid's definition both come from the packed catalogue.
  const corners = [
    [0, 0],
    [200, 0],
    [200, 100],
    [0, 100],
  ].map(([x, y]) => [510_000 + x, 8_032_000 + y]);
  const crs = { type: 'name', properties: { name: 'EPSG:29192' } };
  const inGrid = geoJson([feature({ Nombre: 'Lote 3' }, [corners])], { crs });
  await drop(phone, { 'Hansen.zip': zipOf(FARM_LAYER), 'Lote.geojson': inGrid });
  await phone.signUp();
  await expectOutcome(phone, '2 areas, 4.91 ha');
  await expectOutcome(phone, '1 area, 2.00 ha');

  await drop(phone, FARM_LAYER);
  await expectOutcome(phone, 'Zip the .shp, .shx, .dbf and .prj');
  await expect(importSheet(phone)).toBeHidden();

  await phone.openTab('Library');
  await expand(phone, 'Hansen');
  await expect(row(phone, 'Creek')).toBeVisible();
  await phone.field('Search').fill('feijao');
  await expect(row(phone, 'Creek')).toBeHidden();
  await expect(row(phone, 'Talhão 1')).toBeVisible();
});

test('a dropped file leaves a walk running, and waits for the Save sheet', async ({ phone }) => {
  const leg = (fromM, toM) =>
    walk(
      phone,
      route(
        [
          [fromM, 0],
          [toM, 0],
        ],
        10,
      ),
    );
  await start(phone, 'Distance');
  await leg(0, 50);
  await drop(phone, { 'Fences.gpx': FARM_GPX });
  await expectOutcome(phone, '2 distances');
  await leg(50, 100);
  await expect(liveSize(phone)).toContainText(/^(9\d|10\d)\.\d m/);

  await phone.press('Finish');
  await phone.field('Name').fill('Track');
  await drop(phone, { 'Hansen.zip': zipOf(FARM_LAYER) });
  await phone.press('Save');
  await expect(importSheet(phone).getByRole('alert')).toContainText('2 areas');
  await phone.press('Show on map');
  await expect(phone.text('Talhão 1').first()).toBeVisible();
});
