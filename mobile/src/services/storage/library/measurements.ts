import type { Filed } from '@/domain/folderGroups';
import { endOf } from '@/domain/library/folderTree';
import { searchKey } from '@/domain/library/keys';
import { validNotes } from '@/domain/library/names';
import { figuresSchema } from '@/domain/shapeSchemas';
import type { FolderPath } from '@/types/library';
import type { Measurement } from '@/types/measurement';
import type { ShapeSummary } from '@/types/shape';
import { Refusal } from '@/utils/refusal';
import { write, type Sql } from '../database';
import { insertNode } from './nodes';
import { protectChange } from './offers';
import { rememberSave } from './saveDefaults';
import { attachMeasurements, sizeOf } from './shapeRows';
import { parentsOf, readPaths, SUBTREE } from './tree';

export interface NewMeasurement extends Pick<Measurement, 'id' | 'folderId' | 'name' | 'notes' | 'createdAt'> {
  /** Its points are already stored under its id. */
  shape: ShapeSummary;
}

/** Files a measurement. Returns the path to where it went. */
export async function insertMeasurement(sql: Sql, account: string, measurement: NewMeasurement): Promise<FolderPath> {
  const { id, shape } = measurement;
  const notes = validNotes(measurement.notes);
  const path = await insertNode(sql, account, { ...measurement, notes, kind: shape.kind, ...sizeOf(shape) });
  await attachMeasurements(sql, [{ id, notes, shape }]);
  await rememberSave(sql, account, endOf(path), measurement.name);
  return path;
}

const MEASUREMENT = `n.id, n.parent_id AS folderId, n.name, m.notes, s.id AS shapeId, s.kind, s.method, s.figures,
  n.created_at AS createdAt, n.updated_at AS updatedAt`;
const WITH_SHAPE = 'CROSS JOIN measurements m ON m.id = n.id CROSS JOIN shapes s ON s.id = m.shape_id';

type StoredMeasurement = Omit<Measurement, 'figures'> & { figures: string };

const unpack = (row: StoredMeasurement): Measurement => ({
  ...row,
  figures: figuresSchema.parse(JSON.parse(row.figures)),
});

/** `null` once it has been deleted. */
export async function readMeasurement(sql: Sql, account: string, id: string): Promise<Measurement | null> {
  const row = await sql.first<StoredMeasurement>(
    `SELECT ${MEASUREMENT} FROM nodes n ${WITH_SHAPE}
     WHERE n.id = ? AND n.account = ? AND n.deleted_at IS NULL`,
    [id, account],
  );
  return row && unpack(row);
}

/** The measurements among the rows `outermostIds` and at every level inside them, by name. */
export async function readFiledMeasurements(sql: Sql, account: string, outermostIds: string[]): Promise<Filed[]> {
  const rows = await sql.all<StoredMeasurement>(
    `WITH RECURSIVE ${SUBTREE} SELECT ${MEASUREMENT} FROM subtree
     CROSS JOIN nodes n ON n.rowid = subtree.row ${WITH_SHAPE} ORDER BY n.sort_key, n.rowid`,
    [account, JSON.stringify(outermostIds)],
  );
  const pathTo = await readPaths(sql, account, parentsOf(rows));
  return rows.map((row) => ({ ...unpack(row), path: pathTo(row.folderId) }));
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
    await protectChange(sql, id);
  });
}
