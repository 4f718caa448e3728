// A new field takes its neighbour's boundary, so that the two meet exactly.
import { execFileSync, spawnSync } from 'node:child_process';
import { expectAccessible } from './support/axe';
import { openDetail } from './support/detail';
import { expect, test } from './support/fixtures';
import { expectPoints, finishAndSave, goTo, mapView, offset, pixelOf } from './support/map';
import type { Phone } from './support/phone';
import { beside, pointerOf } from './support/pointer';
import { withStorage } from './support/storage';

test.use({ viewport: { width: 360, height: 640 } });

/** Shares a measurement, and gives its geometry in metres as an expression of GDAL's SQL. */
async function sharedGeometry(phone: Phone, name: string) {
  await openDetail(phone, name);
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.press('Share KML')]);
  const file = test.info().outputPath(`${name}.kml`);
  await download.saveAs(file);
  await phone.press('Back');
  const [wkt] = /POLYGON.*/.exec(execFileSync('ogrinfo', ['-ro', '-al', '-q', file], { encoding: 'utf8' }));
  return `ST_Transform(CastToXY(ST_GeomFromText('${wkt}', 4326)), 32614)`;
}

for (const [side, swingM] of [
  ['gently bent', 10],
  ['winding', 45],
] as const) {
  test(`four taps meet a ${side} side of 130 points, and GDAL finds no gap and no overlap`, async ({
    phone,
    email,
  }) => {
    test.skip(!!spawnSync('ogrinfo', ['--version']).error, 'GDAL is not installed');
    const creek = Array.from({ length: 130 }, (_, k) =>
      offset(-40 + swingM * Math.sin((5 * Math.PI * k) / 129), 150 - (350 * k) / 129),
    );
    const west = [...creek, offset(-240, -200), offset(-240, 150)];
    await withStorage(phone, (storage) => storage.storeMeasurement(email, 'area', west, { name: 'West' }), [
      '@test/measurements',
    ]);
    await goTo(phone);
    await phone.press('Measure manual');
    const finger = await pointerOf(phone, 'touch');
    for (const place of [creek[0], offset(150, 150), offset(150, -200)]) await finger.tap(await pixelOf(phone, place));
    await expectPoints(phone, 3);
    const map = await mapView(phone).boundingBox();
    await finger.tap(beside(await pixelOf(phone, creek.at(-1)), -3, 6));
    await expect(phone.page.getByRole('img', { name: 'Snapped to a saved shape’s corner' }).last()).toBeVisible();
    if (side === 'gently bent') {
      await expectPoints(phone, 132);
      await phone.press('Undo vertex');
    }
    await expectPoints(phone, 4);
    await expect(phone.button('Follow boundary')).toBeVisible();
    expect(await mapView(phone).boundingBox()).toEqual(map);
    await phone.page.screenshot({ path: test.info().outputPath('offer.png') });
    await expectAccessible(phone.page);
    await phone.press('Follow boundary');
    await expectPoints(phone, 132);
    await phone.page.screenshot({ path: test.info().outputPath('followed.png') });
    await finishAndSave(phone, 'East');

    const [a, b] = [await sharedGeometry(phone, 'West'), await sharedGeometry(phone, 'East')];
    const sql = `SELECT coalesce(ST_Area(ST_Intersection(a, b)), 0.0) AS overlapM2,
      ST_NumGeometries(ST_Union(a, b)) AS pieces, ST_NumInteriorRing(ST_Union(a, b)) AS gaps,
      ST_NPoints(ST_Union(a, b)) - 1 AS corners FROM (SELECT ${a} AS a, ${b} AS b)`;
    const listing = execFileSync(
      'ogrinfo',
      ['-ro', '-q', '-dialect', 'SQLite', '-sql', sql, test.info().outputPath('West.kml')],
      { encoding: 'utf8' },
    );
    expect([...listing.matchAll(/\) = (.+)/g)].map(([, value]) => Number(value))).toEqual([0, 1, 0, 6]);
  });
}
