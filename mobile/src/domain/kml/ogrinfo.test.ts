import { signedAreaM2 } from '@test/kml';
import { kmlOf, measurementOf } from '@test/measurements';
import { box, partsByHand } from '@test/rings';
import { tangledPart } from '@test/tangles';
import { byHand, lap } from '@test/tracks';
import fc from 'fast-check';
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const SQUARE = lap(100).slice(0, 4);
const withOgrinfo = spawnSync('ogrinfo', ['--version']).error ? describe.skip : describe;

async function ogrinfo(measurements, ...options) {
  const folder = mkdtempSync(join(tmpdir(), 'field-mapping-'));
  const file = join(folder, 'export.kml');
  writeFileSync(file, await kmlOf(measurements));
  const listing = execFileSync('ogrinfo', [...options, '-ro', '-q', file], { encoding: 'utf8' });
  rmSync(folder, { recursive: true });
  return listing;
}

withOgrinfo('in SQL', () => {
  async function select(measurements, query) {
    const listing = await ogrinfo(measurements, '-dialect', 'sqlite', '-sql', `SELECT ${query}`);
    return [...listing.matchAll(/\) = (.*)$/gm)].map(([, value]) => value);
  }

  test('GDAL reads a cut-out as an inner boundary, and the data fields as numbers', async () => {
    const path = ['A & B', 'Season'].map((name) => ({ id: name, name }));
    const field = measurementOf('area', byHand(SQUARE), { path, cutouts: [byHand(box(20, 20, 40, 40))] });
    const fence = measurementOf('distance', byHand(SQUARE), { path });
    const query =
      'folder, typeof(max(area_ha)), sum(area_ha), sum(length_m), sum(NumInteriorRings(geometry)) FROM Season';
    expect(await select([fence, field, field], query)).toEqual(['A & B › Season', 'real', '1.92', '300', '2']);
  });

  test('GDAL finds a field valid and of the same area, however its cut-outs cross and touch', async () => {
    const fields = [[SQUARE, box(90, 40, 120, 60)], ...fc.sample(tangledPart, { seed: 5, numRuns: 300 })]
      .flatMap((part) => partsByHand([part]))
      .map(({ outline, cutouts }) => measurementOf('area', outline, { name: 'fields', cutouts }))
      .filter(({ figures, cutouts }) => figures.areaM2 > 0 && cutouts.length > 0);
    const query = 'count(*) FROM fields WHERE ST_IsValid(geometry) = 1 AND abs(ST_Area(geometry, 1) - area_m2) < 1';
    expect(await select(fields, query)).toEqual([`${fields.length}`]);
  });
});

// GDAL has two readers of KML: Google's libkml and its own.
withOgrinfo.each(['LIBKML', 'KML'])("GDAL's %s driver", (driver) => {
  /** The features that ogrinfo lists, with their layer, and their rings or line as [lon, lat, height]. */
  async function features(measurements) {
    const skipped = driver === 'KML' ? 'LIBKML' : 'KML';
    const listing = await ogrinfo(measurements, '--config', 'GDAL_SKIP', skipped, '-al');
    return listing
      .split('OGRFeature')
      .slice(1)
      .map((feature) => {
        const [, type, wkt] = /^ {2}([A-Z]+) Z (\(.*\))$/m.exec(feature);
        return {
          layer: /^\((.*)\):\d+/.exec(feature)[1],
          name: /^ {2}Name \(String\) = (.*)$/m.exec(feature)[1],
          type,
          paths: wkt.match(/[^()]+(?=\))/g).map((path) => path.split(',').map((tuple) => tuple.split(' ').map(Number))),
        };
      });
  }

  test('agrees on the name, corners and area of a field', async () => {
    const name = 'A & B <norte> "São João"';
    const field = measurementOf('area', byHand(SQUARE), { name, notes: '<b>wet</b> & low' });
    const found = await features([field]);
    expect(found).toMatchObject([{ name, type: 'POLYGON', paths: [{ length: 5 }] }]);
    expect(signedAreaM2(found[0].paths)).toBeCloseTo(field.figures.areaM2, 0);
  });

  test('reads a line with unknown heights', async () => {
    const points = byHand(SQUARE).map((point, index) => ({ ...point, elevM: index % 2 ? null : 571.5 }));
    const path = points.map(({ lon, lat, elevM }) => [expect.closeTo(lon, 7), expect.closeTo(lat, 7), elevM ?? 0]);
    expect(await features([measurementOf('distance', points)])).toMatchObject([{ type: 'LINESTRING', paths: [path] }]);
  });

  test('reads a folder as layers, and a bow tie as its two halves', async () => {
    const [farm, season] = ['Silva', 'Season'].map((name) => ({ id: name, name }));
    const found = await features([
      measurementOf('distance', byHand(SQUARE), { name: 'Fence', path: [farm] }),
      measurementOf('area', byHand([0, 2, 1, 3].map((index) => SQUARE[index])), {
        name: 'Bow tie',
        path: [farm, season],
      }),
    ]);
    expect(found.map(({ layer, name, type }) => [layer, name, type]).sort()).toEqual([
      ['Season', 'Bow tie', 'MULTIPOLYGON'],
      ['Silva', 'Fence', 'LINESTRING'],
    ]);
    expect(signedAreaM2(found.find(({ name }) => name === 'Bow tie').paths)).toBeCloseTo(5000, 0);
  });
});
