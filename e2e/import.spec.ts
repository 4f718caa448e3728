import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { buildPdf, importSheet, startImport, utmSheet } from './support/geoPdf';
import { FARM_KML, kml, line, manyFields, PIN, placemark, squareTuples, tag, zipOf } from './support/kmlFiles';
import { expand, expectListed, hideFolder, row } from './support/library';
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

test('a file imported again fills its folder and asks about what changed, and every import has its own Undo', async ({
  phone,
}, info) => {
  const plot = (name: string, side: number, east: number) =>
    placemark(
      name,
      tag('Polygon', tag('outerBoundaryIs', tag('LinearRing', tag('coordinates', squareTuples(side, east))))),
    );
  const first = kml(plot('North', 100, 0), plot('South', 100, 200));
  for (const words of ['2 areas, 2.00 ha', 'No new records to add']) {
    await pick(phone, 'Silva.kml', first);
    await expect(outcome(phone)).toHaveText(words);
    await phone.press('Close');
  }
  await hideFolder(phone, 'Silva');
  await pick(phone, 'Silva.kml', kml(plot('North', 200, 0), plot('South', 100, 200), plot('New', 100, 400)));
  await phone.press("Take the file's");
  await expect(phone.text('The map will not show it: “Silva” is hidden.')).toBeVisible();
  await phone.page.screenshot({ path: info.outputPath('report.png') });
  await phone.press('Close');
  await expectListed(phone, ['Other versions', 'Silva']);
  await expect(row(phone, 'Silva')).toContainText('6.00 ha');

  await pick(phone, 'Soil.pdf', buildPdf({ entries: utmSheet().iso }));
  await expect(outcome(phone)).toHaveText('1 map imported', { timeout: 60_000 });
  await phone.press('Close');
  for (const listed of [['Other versions', 'Silva'], ['Silva']]) {
    await tapOn(phone.button('Undo').last());
    await expectListed(phone, listed);
  }
  await expect(row(phone, 'Silva')).toContainText('2.00 ha');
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
