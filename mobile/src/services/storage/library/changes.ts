// One operation that adds, moves, renames and removes rows under one Undo.
//
// New rows are staged first: stored as deleted rows, which nothing shows or counts. That can be spread over many short
// transactions. Publishing then makes them live in one.
import type { Placed } from '@/domain/library/folderTree';
import { validNotes } from '@/domain/library/names';
import type { Step } from '@/types/library';
import type { ChosenSettings } from '@/types/settings';
import { read, write, writeWithReserve, type Sql } from '../database';
import type { NewMeasurement } from './measurements';
import { insertNodes } from './nodes';
import { offerUndo } from './offers';
import { readOrigins, writeOrigins } from './origins';
import { lift, setDown } from './refile';
import { attachMeasurements, sizeOf } from './shapeRows';
import { countIn } from './totals';
import { idsOf, PLACED } from './tree';
import { purged } from './undo';

export interface Change {
  /** For the snackbar. */
  summary: string;
  /** The staged rows. One that `standsIn` takes the place of another row, so Undo must not leave both in a total. */
  added: { id: string; folderId: string | null; standsIn?: boolean }[];
  /** Live rows, with their new names and folders. */
  refiled?: Placed[];
  /** Live measurements. */
  removedIds?: string[];
  /** Deleted rows that the added ones stand in for. The Undo of such a deletion will take this change back first. */
  deletedTwinIds?: string[];
  /** Settings that come with it, for its Undo to drop. They are not kept in the database, so the caller stores them. */
  settings?: ChosenSettings;
}

/** Returns the id under which rows are staged. */
const beginStaging = (sql: Sql, account: string): Promise<number> => offerUndo(sql, account, 'staging', '');

const ROWS_PER_DROP = 100;
const underWay = new Set<number>();

/** Removes the rows of changes that were cancelled, failed or were killed before they were published. */
export async function dropStaged(): Promise<void> {
  const stagings = await read((sql) => sql.all<{ id: number }>("SELECT id FROM operations WHERE kind = 'staging'"));
  for (const { id } of stagings.filter((staging) => !underWay.has(staging.id))) {
    const dropSome = (sql: Sql) =>
      sql.run(`DELETE FROM nodes WHERE id IN (SELECT id FROM nodes WHERE deleted_by = ? LIMIT ${ROWS_PER_DROP})`, [id]);
    while ((await writeWithReserve([], dropSome)).changes > 0) await new Promise((resolve) => setTimeout(resolve));
    await writeWithReserve([], (sql) => sql.run('DELETE FROM operations WHERE id = ?', [id]));
    purged.emit();
  }
}

/** `work` stages rows under the id that it is given, and publishes them. If it fails, they are removed. */
export async function whileStaging(account: string, work: (stagingId: number) => Promise<void>): Promise<void> {
  const stagingId = await write([], async (sql) => {
    const id = await beginStaging(sql, account);
    underWay.add(id);
    return id;
  });
  try {
    await work(stagingId);
  } finally {
    underWay.delete(stagingId);
    // What cannot be removed now is tried again at the next start.
    await dropStaged().catch(() => undefined);
  }
}

export async function publish(sql: Sql, account: string, stagingId: number, change: Change): Promise<void> {
  const { summary, added, refiled = [], removedIds = [], deletedTwinIds = [], settings } = change;
  const before = await sql.all<Placed>(`SELECT ${PLACED} FROM json_each(?) CROSS JOIN nodes n ON n.id = value`, [
    JSON.stringify(idsOf(refiled)),
  ]);
  const addedIds = new Set<string | null>(idsOf(added));
  const steps: Step[] = [
    ...added.filter((row) => row.standsIn || !addedIds.has(row.folderId)).map(({ id, standsIn }) => ({ id, standsIn })),
    ...before.map(({ id, name, folderId }) => ({ id, name, folderId })),
    ...[...removedIds, ...deletedTwinIds].map((id) => ({ id })),
    ...(settings ? [{ id: 'settings', settings }] : []),
  ];
  const operationId = await offerUndo(sql, account, 'change', summary, steps);
  const now = new Date().toISOString();

  await lift(sql, [...refiled, ...removedIds.map((id) => ({ id, kind: 'area' as const }))]);
  await sql.run('UPDATE nodes SET deleted_at = ?, deleted_by = ? WHERE id IN (SELECT value FROM json_each(?))', [
    now,
    operationId,
    JSON.stringify(removedIds),
  ]);
  await setDown(sql, refiled);
  await sql.run('UPDATE nodes SET deleted_at = NULL, deleted_by = NULL, added_by = ? WHERE deleted_by = ?', [
    operationId,
    stagingId,
  ]);
  await countIn(sql, idsOf([...added, ...refiled]));
  await sql.run('DELETE FROM operations WHERE id = ?', [stagingId]);
}

/**
 * Puts new measurements in the place of live ones, in the caller's transaction. They go into live folders, and a restore
 * will know them as another version of those that they replace.
 */
export async function replaceMeasurements(
  sql: Sql,
  account: string,
  { summary, removedIds, added }: { summary: string; removedIds: string[]; added: NewMeasurement[] },
): Promise<void> {
  const stagingId = await beginStaging(sql, account);
  const inherited = await readOrigins(sql, removedIds);
  const rows = added.map((row) => ({
    ...row,
    ...sizeOf(row.shape),
    kind: row.shape.kind,
    notes: validNotes(row.notes),
    ids: [row.id, ...inherited],
    standsIn: removedIds.length > 0,
  }));
  await insertNodes(sql, account, rows, stagingId);
  await attachMeasurements(sql, rows);
  await writeOrigins(sql, rows);
  await publish(sql, account, stagingId, { summary, added: rows, removedIds });
}
