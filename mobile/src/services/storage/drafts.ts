import type { DraftHead } from '@/domain/draft/draft';
import type { Splice } from '@/domain/draft/sketch';
import type { Walk } from '@/domain/draft/walk';
import type { Sql } from './database';

export interface StoredDraft extends DraftHead {
  /** `null` for a shape placed by hand. */
  walk: Walk | null;
}

async function readWhere(sql: Sql, condition: string, value: string): Promise<StoredDraft | null> {
  const row = await sql.first<DraftHead & { walk: string | null }>(
    `SELECT id, kind, method, walk, created_at AS createdAt FROM drafts WHERE ${condition} = ?`,
    [value],
  );
  return row && { ...row, walk: row.walk === null ? null : JSON.parse(row.walk) };
}

export const readDraft = (sql: Sql, account: string) => readWhere(sql, 'account', account);

/** Signing out pauses a walk, so at most one on the phone is recording. */
export const readRecordingDraft = (sql: Sql) => readWhere(sql, "walk ->> 'state'", 'recording');

/** Fails, rather than overwrite, when the account has another draft. */
export async function writeDraft(sql: Sql, account: string, { id, kind, method, walk, createdAt }: StoredDraft) {
  await sql.run(
    `INSERT INTO drafts (account, id, kind, method, walk, created_at) VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET kind = excluded.kind`,
    [account, id, kind, method, walk && JSON.stringify(walk), createdAt],
  );
}

export async function writeWalk(sql: Sql, id: string, walk: Walk): Promise<void> {
  await sql.run('UPDATE drafts SET walk = ? WHERE id = ?', [JSON.stringify(walk), id]);
}

export async function readUndoSteps(sql: Sql, id: string): Promise<Splice[]> {
  const rows = await sql.all<{ splice: string }>(
    'SELECT splice FROM draft_undo_steps WHERE draft_id = ? ORDER BY seq',
    [id],
  );
  return rows.map(({ splice }) => JSON.parse(splice));
}

/** Stores `steps` from position `firstSeq` on, in place of whatever stood there and after it. */
export async function writeUndoSteps(sql: Sql, id: string, firstSeq: number, steps: Splice[]): Promise<void> {
  await sql.run('DELETE FROM draft_undo_steps WHERE draft_id = ? AND seq >= ?', [id, firstSeq]);
  await sql.run('INSERT INTO draft_undo_steps SELECT ?, ? + key, value FROM json_each(?)', [
    id,
    firstSeq,
    JSON.stringify(steps),
  ]);
}

/** Leaves the points, which a saved measurement takes over. */
export async function deleteDraft(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM drafts WHERE id = ?', [id]);
}
