import { endOf } from '@/domain/library/folderTree';
import { searchKey } from '@/domain/library/keys';
import { cleanName, nextName, validNotes } from '@/domain/library/names';
import type { Bounds } from '@/types/geometry';
import type { FolderPath, Outline, SavedOutline } from '@/types/library';
import type { Measurement } from '@/types/measurement';
import { Refusal } from '@/utils/refusal';
import { write, type Sql } from '../database';
import { readPreference, writePreference } from '../preferences';
import { insertNode } from './nodes';
import { readPath, readPaths, SUBTREE } from './tree';

interface NewMeasurement extends Omit<Measurement, 'updatedAt'> {
  bounds: Bounds;
  outline: Outline;
}

interface LastSave {
  folderId: string | null;
  name: string;
}

/** Files a measurement whose points are already stored under its id. Returns the path to where it went. */
export async function insertMeasurement(sql: Sql, account: string, measurement: NewMeasurement): Promise<FolderPath> {
  const { id, kind, method, figures, bounds, outline } = measurement;
  const notes = validNotes(measurement.notes);
  const size = kind === 'area' ? { areaM2: figures.areaM2 ?? 0 } : { lengthM: figures.lengthM };
  const path = await insertNode(sql, account, { ...measurement, notes, ...size });
  await sql.run('INSERT INTO measurements VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)', [
    ...[id, method, bounds.north, bounds.south, bounds.east, bounds.west],
    ...[notes, JSON.stringify(figures), JSON.stringify(outline)],
  ]);
  await writePreference<LastSave>(sql, account, 'lastSave', {
    folderId: endOf(path),
    name: cleanName(measurement.name),
  });
  return path;
}

interface SaveDefaults {
  folderId: string | null;
  path: FolderPath;
  /** The next name in the series, or '' when the last one had no number. */
  name: string;
  /** The last folder is gone, and `folderId` is the nearest one left. */
  fellBack: boolean;
}

export async function readSaveDefaults(sql: Sql, account: string): Promise<SaveDefaults> {
  const last = (await readPreference<LastSave>(sql, account, 'lastSave')) ?? { folderId: null, name: '' };
  const path = await readPath(sql, account, last.folderId);
  const folderId = endOf(path);
  const siblings = await sql.all<{ key: string }>(
    'SELECT search_key AS key FROM nodes WHERE parent_id IS ? AND account = ? AND is_item = 1 AND deleted_at IS NULL',
    [folderId, account],
  );
  const taken = new Set(siblings.map(({ key }) => key));
  let name = nextName(last.name);
  while (name && taken.has(searchKey(name))) name = nextName(name);
  return { folderId, path, name, fellBack: folderId !== last.folderId };
}

const MEASUREMENT = `n.id, n.parent_id AS folderId, n.name, m.notes, n.kind, m.method, m.figures,
  n.created_at AS createdAt, n.updated_at AS updatedAt`;

type StoredMeasurement = Omit<Measurement, 'figures'> & { figures: string };

const unpack = (row: StoredMeasurement): Measurement => ({ ...row, figures: JSON.parse(row.figures) });

/** `null` once it has been deleted. */
export async function readMeasurement(sql: Sql, account: string, id: string): Promise<Measurement | null> {
  const row = await sql.first<StoredMeasurement>(
    `SELECT ${MEASUREMENT} FROM nodes n JOIN measurements m USING (id)
     WHERE id = ? AND n.account = ? AND n.deleted_at IS NULL`,
    [id, account],
  );
  return row && unpack(row);
}

/** The measurements at every level of a folder, by name, each with the folders between that one and itself. */
export async function readFolderMeasurements(
  sql: Sql,
  account: string,
  folderId: string,
): Promise<(Measurement & { path: FolderPath })[]> {
  const rows = await sql.all<StoredMeasurement>(
    `WITH RECURSIVE ${SUBTREE} SELECT ${MEASUREMENT} FROM subtree
     CROSS JOIN nodes n ON n.rowid = subtree.row CROSS JOIN measurements m ON m.id = n.id ORDER BY n.sort_key, n.rowid`,
    [account, JSON.stringify([folderId])],
  );
  const pathTo = await readPaths(sql, account, [folderId, ...rows.map((row) => row.folderId)]);
  const levels = pathTo(folderId).length;
  return rows.map((row) => ({ ...unpack(row), path: pathTo(row.folderId).slice(levels) }));
}

/**
 * The measurements that the map shows within `view`: the `limit` widest, where there are more.
 * An outline never changes, so those in `known`, by id, are not read again.
 */
export async function readOutlinesInView(
  sql: Sql,
  account: string,
  view: Bounds,
  limit: number,
  known = new Map<string, Outline>(),
): Promise<SavedOutline[]> {
  const rows = await sql.all<Omit<SavedOutline, 'bounds' | 'outline'> & Bounds & { outline: string }>(
    `SELECT name, kind, m.id, north, south, east, west,
       iif(m.id IN (SELECT value FROM json_each(?7)), '', outline) AS outline
     FROM (
       SELECT m.rowid AS row, n.name, n.kind
       FROM measurements m INDEXED BY measurements_by_place CROSS JOIN nodes_on_map n USING (id)
       WHERE n.account = ?1 AND south <= ?2 AND north >= ?3 AND (
         west <= ?4 AND east >= ?5 OR west + 360 <= ?4 AND east + 360 >= ?5 OR west - 360 <= ?4 AND east - 360 >= ?5)
       ORDER BY north - south + east - west DESC LIMIT ?6
     ) CROSS JOIN measurements m ON m.rowid = row`,
    [account, view.north, view.south, view.east, view.west, limit, JSON.stringify([...known.keys()])],
  );
  return rows.map(({ id, name, kind, outline, ...bounds }) => ({
    id,
    name,
    kind,
    bounds,
    outline: known.get(id) ?? JSON.parse(outline),
  }));
}

export function saveNotes(account: string, id: string, typed: string): Promise<void> {
  return write(['library'], async (sql) => {
    const notes = validNotes(typed);
    const { changes } = await sql.run(
      'UPDATE nodes SET notes_key = ?, updated_at = ? WHERE id = ? AND account = ? AND deleted_at IS NULL',
      [searchKey(notes), new Date().toISOString(), id, account],
    );
    if (changes === 0) throw new Refusal('This measurement has been deleted.');
    await sql.run('UPDATE measurements SET notes = ? WHERE id = ?', [notes, id]);
  });
}
