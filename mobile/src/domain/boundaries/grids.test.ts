// GDAL writes a field in a country's grid, and the reader must put it back where it was.
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { feature, geoJson } from '@test/boundaryFiles';
import { readWhole } from '@test/readBoundaries';
import { distanceM } from '../geodesy/geodesic';

const withGdal = spawnSync('ogr2ogr', ['--version']).error ? test.skip : test;

withGdal.each([
  ['SAD69 in UTM', 29192, -17.8, -50.9, 10],
  ['State Plane in feet', 2264, 35.5, -79, 2],
  ["the Netherlands' grid", 28992, 52.2, 5.6, 2],
  ['Web Mercator', 3857, 60, 25, 0.01],
])('%s comes back from a shapefile and from GeoJSON', async (_, code, lat, lon, toleranceM) => {
  const folder = mkdtempSync(join(tmpdir(), 'field-mapping-'));
  const ring = [
    [lon, lat],
    [lon, lat + 0.003],
    [lon + 0.004, lat],
    [lon, lat],
  ];
  const input = geoJson([feature({ name: 'Várzea' }, [ring])]);
  const [original] = (await readWhole(input)).shapes;
  for (const path of ['field.shp.zip', 'field.geojson'].map((name) => join(folder, name))) {
    execFileSync('ogr2ogr', ['-t_srs', `EPSG:${code}`, path, '/vsistdin/'], { input });
    const [{ name, size, parts }] = (await readWhole(readFileSync(path))).shapes;
    expect(name).toBe('Várzea');
    expect(size / original.size).toBeCloseTo(1, 4);
    expect(distanceM(parts[0].outline[0], { lat, lon })).toBeLessThan(toleranceM);
  }
  rmSync(folder, { recursive: true });
});
