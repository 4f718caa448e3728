import { encode } from 'fast-png';
import sqlite from 'node-sqlite3-wasm';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { worldX, worldY } from '@field-mapping/contract/mercator';
import { withBackend } from './fixtures';
import { FARM } from './map';

const { terrainTile } = createRequire(import.meta.url)('../../mobile/test/terrain');

const ZOOM = 14;
const METRES_PER_DEGREE_EAST = 76_027;

/** A ridge of 600 m that runs north through the farm, with sides of 10 %, and no data from 120 m to 160 m east of it. */
function ridge({ lon }: { lon: number }) {
  const eastM = (lon - FARM.lon) * METRES_PER_DEGREE_EAST;
  return eastM > 120 && eastM < 160 ? null : 600 - Math.abs(eastM) / 10;
}

/** Writes the ridge into `folder` as a `TERRAIN` file of 3 × 3 tiles, about 5 km across, and returns its path. */
export function writeRidge(folder: string): string {
  const path = join(folder, 'ridge.mbtiles');
  const db = new sqlite.Database(path);
  db.exec(`CREATE TABLE metadata (name, value); CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data);
    INSERT INTO metadata VALUES ('format', 'png'), ('attribution', 'Ridge survey')`);
  const [column, row] = [worldX(FARM.lon), worldY(FARM.lat)].map((world) => Math.floor(world * 2 ** ZOOM));
  for (const x of [column - 1, column, column + 1]) {
    for (const y of [row - 1, row, row + 1]) {
      const png = encode(terrainTile(`${ZOOM}/${x}/${y}`, ridge));
      db.run('INSERT INTO tiles VALUES (?, ?, ?, ?)', [ZOOM, x, 2 ** ZOOM - 1 - y, png]);
    }
  }
  db.close();
  return path;
}

/** Tests against a backend whose terrain is the ridge. */
export const onRidge = withBackend((folder) => ({ TERRAIN: writeRidge(folder) }));
