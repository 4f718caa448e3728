import { endOf, planReturn, type Placed } from '@/domain/library/folderTree';
import { formatCount } from '@/domain/units';
import type { UndoOffer } from '@/types/library';
import { Refusal } from '@/utils/refusal';
import { createSignal } from '@/utils/signal';
import { write, type Sql } from '../database';
import { nameColumns } from './nodes';
import { stepSchema } from './operations';
import { undoEdit } from './shapeEdits';
import { parentsOf, PLACED, readFolders, readPaths, refreshTotals } from './tree';

/** Fires once rows are gone for good, so that their files can be freed. */
export const purged = createSignal();

/** Oldest first. */
export function readUndoOffers(sql: Sql, account: string): Promise<UndoOffer[]> {
  return sql.all('SELECT id, kind, summary FROM operations WHERE account = ? ORDER BY id', [account]);
}

/** Takes an operation back. Returns what the user should know about rows that could not return as they were. */
export function undoOperation(account: string, operationId: number): Promise<string[]> {
  return write(['library'], async (sql) => {
    const operation = await sql.first<{ kind: UndoOffer['kind']; steps: string }>(
      'SELECT kind, steps FROM operations WHERE id = ? AND account = ?',
      [operationId, account],
    );
    if (!operation) return [];
    const stored = stepSchema.array().parse(JSON.parse(operation.steps));
    if (operation.kind === 'edit') {
      await undoEdit(sql, account, operationId, stored[0]!);
      await sql.run('DELETE FROM operations WHERE id = ?', [operationId]);
      return [];
    }
    const steps = new Map(stored.map((step) => [step.id, step]));

    // A row that another operation has deleted since belongs to that operation's Undo.
    const rows = await sql.all<Placed>(
      `SELECT ${PLACED} FROM json_each(?1) step
       CROSS JOIN nodes n ON n.id = step.value AND ifnull(n.deleted_by, ?2) = ?2`,
      [JSON.stringify([...steps.keys()]), operationId],
    );
    if (rows.length === 0) throw new Refusal(`Cannot undo: ${steps.size > 1 ? 'they were' : 'it was'} deleted since.`);

    const wanted = rows.map((row) => ({ ...row, ...steps.get(row.id) }));
    const pathTo = await readPaths(sql, account, parentsOf(wanted));
    const returning = wanted.map((row) => {
      const folderId = endOf(pathTo(row.folderId));
      return { ...row, folderId, homeGone: folderId !== row.folderId };
    });
    // Items that go straight home can meet no cycle, no depth and no rival name.
    const plain = returning.every((row) => row.kind !== 'folder' && !row.homeGone);
    const { placed, remarks } = planReturn(plain ? [] : await readFolders(sql, account, operationId), returning);

    const changed = placed.flatMap(({ id, folderId, name }, index) =>
      folderId === rows[index]?.folderId && name === rows[index]?.name
        ? []
        : [[id, folderId, steps.get(id)?.updatedAt, ...nameColumns(name)]],
    );
    await sql.run(
      `UPDATE nodes SET (parent_id, updated_at, name, name_key, sort_key, search_key) =
         (value ->> 1, ifnull(value ->> 2, updated_at), value ->> 3, value ->> 4, value ->> 5, value ->> 6)
       FROM json_each(?) WHERE nodes.id = value ->> 0`,
      [JSON.stringify(changed)],
    );
    await sql.run('UPDATE nodes SET deleted_at = NULL, deleted_by = NULL WHERE deleted_by = ?', [operationId]);
    await sql.run('DELETE FROM operations WHERE id = ?', [operationId]);
    await refreshTotals(sql, [...parentsOf(rows), ...parentsOf(placed)]);

    const missing = steps.size - rows.length;
    return missing > 0 ? [...remarks, `${formatCount(missing, 'item')} stayed deleted.`] : remarks;
  });
}

/** Ends the offer. What the operation deleted or replaced, and nothing else, is purged. Shapes go by cascade. */
export async function expireOperation(account: string, operationId: number): Promise<void> {
  const itsRows = 'FROM nodes WHERE deleted_by = ? AND account = ?';
  const params = [operationId, account];
  // Nothing that is shown changes but the offer, so no topic is announced.
  const purgedCount = await write([], async (sql) => {
    await sql.run(`INSERT INTO purged_folders SELECT id, account, parent_id ${itsRows} AND NOT is_item`, params);
    const { changes } = await sql.run(`DELETE ${itsRows}`, params);
    await sql.run('DELETE FROM operations WHERE id = ? AND account = ?', params);
    return changes;
  });
  if (purgedCount > 0) purged.emit();
}
