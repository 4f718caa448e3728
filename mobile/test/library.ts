// Builds libraries for tests and benches, through the app's own storage code.
import { randomUUID } from 'node:crypto';
import { summaryOf } from '@/domain/shapeSummary';
import { read, write } from '@/services/storage/database';
import { insertMeasurement } from '@/services/storage/library/measurements';
import { insertNode } from '@/services/storage/library/nodes';
import { replaceShape } from '@/services/storage/library/shapeEdits';
import { writeShapes } from '@/services/storage/shapes';

/** A ring of `pointCount` points around a place. */
function ring({ lat, lon, radiusDeg, pointCount }) {
  return Array.from({ length: pointCount }, (_, index) => ({
    lat: lat + radiusDeg * Math.sin((2 * Math.PI * (index + 0.5)) / pointCount),
    lon: lon + radiusDeg * Math.cos((2 * Math.PI * (index + 0.5)) / pointCount),
    ...{ elevM: null, accuracyM: null, t: null, afterGap: false },
  }));
}

/** `areaM2` and `lengthM` stand in for the ring's own figures, so that a test's sums are plain to see. */
export async function storeRing(sql, given) {
  const kind = given.kind ?? (given.lengthM ? 'distance' : 'area');
  const outline = ring({ lat: -22.7, lon: -47.6, radiusDeg: 0.001, pointCount: 4, ...given });
  const shape = {
    id: randomUUID(),
    kind,
    method: given.method ?? 'manual',
    parts: given.parts ?? [{ outline, cutouts: [] }],
  };
  await writeShapes(sql, [shape]);
  const { figures, ...summary } = summaryOf(shape);
  const { areaM2 = figures.areaM2, lengthM = figures.lengthM } = given;
  return { ...summary, figures: { ...figures, areaM2, lengthM } };
}

async function insertRing(sql, account, given) {
  const { id = randomUUID(), name, folderId = null, notes = '', createdAt = new Date().toISOString() } = given;
  await insertMeasurement(sql, account, { id, folderId, name, notes, createdAt, shape: await storeRing(sql, given) });
  return id;
}

async function insertFolder(sql, account, folderId, name) {
  const id = randomUUID();
  await insertNode(sql, account, { id, kind: 'folder', name, folderId });
  return id;
}

export const addMeasurement = (account, given) => write(['library'], (sql) => insertRing(sql, account, given));

/** Saves an edit that gives the measurement another ring. Resolves to false if the measurement is gone. */
export const editMeasurement = (account, id, given) =>
  write(['library'], async (sql) => {
    const shape = await storeRing(sql, given);
    const replaced = await replaceShape(sql, account, id, shape);
    if (!replaced) await sql.run('DELETE FROM points WHERE shape_id = ?', [shape.id]);
    return replaced;
  });

/**
 * Files a tree such as `{ 'Silva/': { 'Plot 1': { areaM2: 10_000 } } }`, in which a folder's name ends in a slash.
 * Returns the ids by name.
 */
export async function addTree(account, tree) {
  const ids: Record<string, string> = {};
  async function add(sql, level, folderId) {
    for (const [key, inside] of Object.entries<object>(level)) {
      const name = key.replace(/\/$/, '');
      if (name === key) ids[name] = await insertRing(sql, account, { ...inside, name, folderId });
      else await add(sql, inside, (ids[name] = await insertFolder(sql, account, folderId, name)));
    }
  }
  await write(['library'], (sql) => add(sql, tree, null));
  return ids;
}

/**
 * "Plot 1" to "Plot N" on a grid 0.003° apart that runs north and east from `origin`, dealt out over clients, farms
 * and seasons, ten folders to a client. With no folders they lie at the top level.
 */
export function fillLibrary(
  account,
  { measurements, folders = 0, pointCount = 8, origin = { lat: -22.7, lon: -47.6 } },
) {
  return write(['library'], async (sql) => {
    const [clients, seasons, plots] = [[], [], []] as string[][];
    for (let client = 1; client <= folders / 10; client++) {
      clients.push(await insertFolder(sql, account, null, `Client ${client}`));
      for (const farm of ['Boa Vista', 'Santa Rita', 'São João']) {
        const farmId = await insertFolder(sql, account, clients.at(-1), farm);
        for (const season of ['2026', '2027']) seasons.push(await insertFolder(sql, account, farmId, season));
      }
    }
    const side = Math.ceil(Math.sqrt(measurements));
    for (let index = 0; index < measurements; index++) {
      const plot = {
        name: `Plot ${index + 1}`,
        folderId: seasons[index % seasons.length],
        kind: index % 5 === 4 ? 'distance' : 'area',
        notes: ['Soybean after maize', 'Limed in March', ''][index % 3],
        lat: origin.lat + Math.floor(index / side) * 0.003,
        lon: origin.lon + (index % side) * 0.003,
        radiusDeg: 0.0006 + ((index * 37) % 80) * 1e-5,
        pointCount,
      };
      plots.push(await insertRing(sql, account, plot));
    }
    return { clients, plots };
  });
}

/** Every row of the tables that the library's operations may touch. */
export const dumpTables = (tables = ['nodes', 'measurements', 'shapes', 'points', 'operations', 'purged_folders']) =>
  read(async (sql) => {
    const dump = {};
    for (const table of tables) dump[table] = await sql.all(`SELECT * FROM ${table} ORDER BY 1, 2`);
    return dump;
  });
