import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { importSheet, startImport } from './support/geoPdf';
import { FARM_KML, kml, line, manyFields, PIN, placemark, squareTuples, tag, zipOf } from './support/kmlFiles';
import { expand, expectListed, row } from './support/library';
import { mapView } from './support/map';
import type { Phone } from './support/phone';
import { tapOn } from './support/tap';

const pick = (phone: Phone, name: string, content) => startImport(phone, { name, buffer: Buffer.from(content) });
const outcome = (phone: Phone) => importSheet(phone).getByRole('alert');
const expectEmpty = (phone: Phone) => expect(phone.text('No maps or measurements yet')).toBeVisible();

test("a client's KMZ comes in under any name, with nothing fetched, and leads to the map", async ({ phone }) => {
  const asked = [];
  phone.page.on('request', (request) => asked.push(request.url()));
  const link = tag('NetworkLink', tag('Link', tag('href', `${phone.url}/linked.kml`)));
  const file = FARM_KML.replace('<Folder>', `${link}<Folder>`).replace(
    'Soy',
    `<![CDATA[<img src="${phone.url}/linked.png">Soy]]>`,
  );
  await pick(phone, 'Silva.pdf', zipOf({ 'doc.kml': file }));
  await expect(outcome(phone)).toHaveText(
    '2 areas, 5.91 ha; 1 distance, 250.0 m; 2 pins, 1 link to other files left out',
  );
  await expectAccessible(phone.page);
  await phone.press('Show on map');
  await expect(mapView(phone)).toBeVisible();
  await expect(phone.text('Talhão 1')).toBeVisible();

  await phone.restart();
  await phone.openTab('Library');
  await expand(phone, 'Silva', 'São João', '2027');
  await tapOn(row(phone, 'Talhão 1'));
  await expect(phone.button('Share KML')).toBeVisible();
  for (const text of [/^3\.91 ha/, /^Imported$/, /^Soy$/]) await expect(phone.text(text).first()).toBeVisible();
  expect(asked.filter((url) => url.includes('linked'))).toEqual([]);
});

test('a file imported twice gives two folders, and each Undo takes one away', async ({ phone }) => {
  for (const listed of [['Silva'], ['Silva', 'Silva (2)']]) {
    await pick(phone, 'Silva.kml', FARM_KML);
    await phone.press('Close');
    await expectListed(phone, listed);
  }
  await tapOn(phone.button('Undo').last());
  await expect(phone.page.getByTestId('library-row')).toHaveCount(1);
  await phone.press('Undo');
  await expectEmpty(phone);
});

test('a KML that is refused, cancelled or killed leaves nothing', async ({ phone }) => {
  for (const [content, words] of [
    [FARM_KML.slice(0, -30), 'damaged or incomplete'],
    [kml(placemark('Well', PIN)), 'no areas or lines'],
    [FARM_KML.replace(/(?<=<coordinates>)\S+/, '510000,8032000'), '“510000,8032000”'],
  ]) {
    await pick(phone, 'Silva.kml', content);
    await expect(outcome(phone)).toContainText(words);
    await phone.press('Close');
  }

  const large = manyFields(5000);
  for (const interrupt of [() => phone.press('Cancel'), () => phone.restart()]) {
    await pick(phone, 'County.kml', large);
    await phone.page.waitForFunction('document.querySelector("[role=dialog] [role=progressbar]")?.ariaValueNow > 20');
    await interrupt();
    await phone.openTab('Library');
    await expectEmpty(phone);
  }
});

test('a boundary that was drawn as a path is switched to an area', async ({ phone }) => {
  await pick(phone, 'Silva.kml', kml(placemark('Boundary', line(squareTuples(200)))));
  await expect(outcome(phone)).toHaveText('1 distance, 800.0 m');
  await phone.press('Close');
  await tapOn(row(phone, 'Boundary'));
  for (const button of ['Edit shape', 'Area', 'Finish', 'Save']) await phone.press(button);
  await phone.openTab('Library');
  await expect(row(phone, 'Boundary')).toContainText('4.00 ha · Imported');
});
