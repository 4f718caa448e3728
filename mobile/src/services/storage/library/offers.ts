// The record of the operations that can still be undone.
import { z } from 'zod';
import { findDependencies, type TrackedRow } from '@/domain/library/dependencies';
import { settingsSchema } from '@/domain/settingsSchema';
import type { Operation, Step } from '@/types/library';
import type { Sql } from '../database';
import { ANCESTRY, PLACED, SUBTREE } from './tree';

const stepsSchema: z.ZodType<Step[]> = z.array(
  z.object({
    id: z.string(),
    folderId: z.string().nullable().optional(),
    name: z.string().optional(),
    newShapeId: z.string().optional(),
    updatedAt: z.string().optional(),
    standsIn: z.boolean().optional(),
    settings: settingsSchema.partial().optional(),
  }),
);

/** Records an operation, which puts its snackbar on the screen. Returns its id. */
export async function offerUndo(
  sql: Sql,
  account: string,
  kind: Operation['kind'],
  summary: string,
  steps: Step[] = [],
) {
  const [operation] = await sql.all<{ id: number }>(
    'INSERT INTO operations (account, kind, summary, steps) VALUES (?, ?, ?, ?) RETURNING id',
    [account, kind, summary, JSON.stringify(steps)],
  );
  return operation!.id;
}

/** Offers one Undo that removes the new rows `outermostIds` and all that they hold now. */
export async function offerRemoval(sql: Sql, account: string, summary: string, outermostIds: string[]): Promise<void> {
  const steps = outermostIds.map((id) => ({ id }));
  const operationId = await offerUndo(sql, account, 'add', summary, steps);
  await sql.run(`WITH RECURSIVE ${SUBTREE} UPDATE nodes SET added_by = ?3 WHERE rowid IN (SELECT row FROM subtree)`, [
    account,
    JSON.stringify(outermostIds),
    operationId,
  ]);
}

/** For a change that has no Undo of its own: no earlier Undo will remove the row, or set back its time of change. */
export async function protectChange(sql: Sql, id: string): Promise<void> {
  await sql.run('UPDATE nodes SET added_by = NULL WHERE id = ?', [id]);
  await sql.run("UPDATE operations SET steps = json_remove(steps, '$[0].updatedAt') WHERE steps ->> '$[0].id' = ?", [
    id,
  ]);
}

function readTrackedRows(sql: Sql, account: string, operations: Operation[]): Promise<TrackedRow[]> {
  const ids = new Set(operations.flatMap(({ steps }) => steps.flatMap(({ id, folderId }) => [id, folderId])));
  return sql.all(
    `WITH RECURSIVE ${ANCESTRY}
     SELECT ${PLACED}, added_by AS addedBy, deleted_by AS deletedBy
     FROM ancestry CROSS JOIN nodes n USING (id) WHERE account = ?1`,
    [account, JSON.stringify([...ids])],
  );
}

/** The operations, oldest first. Each comes with the later ones that its Undo takes back too, newest first. */
export async function readHistory(sql: Sql, account: string): Promise<(Operation & { later: Operation[] })[]> {
  const rows = await sql.all<Omit<Operation, 'steps' | 'ended'> & { steps: string; ended: number }>(
    "SELECT id, kind, summary, steps, ended FROM operations WHERE account = ? AND kind <> 'staging' ORDER BY id",
    [account],
  );
  const operations = rows.map((row) => ({
    ...row,
    ended: !!row.ended,
    steps: stepsSchema.parse(JSON.parse(row.steps)),
  }));
  const tracked = operations.length > 1 ? await readTrackedRows(sql, account, operations) : [];
  const dependencies = findDependencies(operations, tracked);
  return operations.map((operation) => ({
    ...operation,
    later: operations.filter(({ id }) => dependencies.get(operation.id)?.has(id)).reverse(),
  }));
}
