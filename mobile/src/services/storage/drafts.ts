// A draft is one row, and a row for each of its steps. An edit adds a step and Undo drops one, whatever the shape's size.
import type { ZodType } from 'zod';
import { newDraft, type Draft } from '@/domain/draft/draft';
import { replaySteps, type Step } from '@/domain/draft/sketch';
import { quoted } from '@/domain/library/wording';
import type { Sql } from './database';
import { headSchema, packStep, stepSchema, walkSchema } from './draftSchemas';
import { offerUndo } from './library/offers';
import { writePreference } from './preferences';

const OPEN = 'discarded_by IS NULL';

/** The stored text is at fault, so reading it again will not help. */
export class UnreadableDraft extends Error {}

async function readOpenRow(sql: Sql, account: string) {
  const row = await sql.first<{ id: string; head: string; walk: string }>(
    `SELECT id, head, walk FROM drafts WHERE account = ? AND ${OPEN}`,
    [account],
  );
  if (!row) return null;
  const steps = await sql.all<{ step: string }>('SELECT step FROM draft_steps WHERE draft_id = ? ORDER BY seq', [
    row.id,
  ]);
  return { ...row, steps: steps.map(({ step }) => step) };
}

/** `undefined` if the text does not fit. */
function parsed<T>(text: string, schema: ZodType<T>): T | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export async function readDraft(sql: Sql, account: string): Promise<Draft | null> {
  const row = await readOpenRow(sql, account);
  if (!row) return null;
  const [head, walk] = [parsed(row.head, headSchema), parsed(row.walk, walkSchema.nullable())];
  const steps = row.steps.flatMap((step) => parsed(step, stepSchema) ?? []);
  if (!head || walk === undefined || steps.length < row.steps.length) throw new UnreadableDraft();
  return { id: row.id, ...head, walk, sketch: replaySteps(steps) };
}

/** Keeps an unreadable draft's text out of the way, and opens in its place the steps before the first bad one, if any. */
export async function salvageDraft(sql: Sql, account: string): Promise<Draft | null> {
  const row = (await readOpenRow(sql, account))!;
  await writePreference(sql, account, `unreadableDraft:${row.id}`, row);
  await deleteDraft(sql, row.id);
  const steps = row.steps.map((step) => parsed(step, stepSchema));
  const readable = steps.slice(0, [...steps, undefined].indexOf(undefined)) as Step[];
  if (readable.length === 0) return null;
  const blank = newDraft({ id: row.id, kind: 'area', tool: 'manual', createdAt: new Date().toISOString() });
  const draft = { ...blank, ...parsed(row.head, headSchema), sketch: replaySteps(readable) };
  await writeDraft(sql, account, draft, null);
  return draft;
}

/** Signing out pauses a walk, so at most one on the phone is recording. */
export async function readRecordingAccount(sql: Sql): Promise<string | null> {
  const row = await sql.first<{ account: string }>(
    "SELECT account FROM drafts WHERE json_valid(walk) AND walk ->> 'state' = 'recording'",
  );
  return row?.account ?? null;
}

/** Steps come and go only at the end, so two lists agree up to the last step that they share. */
function sharedStepCount(before: Step[], after: Step[]): number {
  let count = Math.min(before.length, after.length);
  while (count > 0 && before[count - 1] !== after[count - 1]) count--;
  return count;
}

export async function deleteDraft(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM drafts WHERE id = ?', [id]);
}

/** Makes `draft` the account's open one, writing only what differs from `stored`, which the database holds now. */
export async function writeDraft(sql: Sql, account: string, draft: Draft | null, stored: Draft | null): Promise<void> {
  if (stored && stored.id !== draft?.id) await deleteDraft(sql, stored.id);
  if (!draft) return;
  const { id, sketch, walk, ...head } = draft;
  await sql.run(
    `INSERT INTO drafts (id, account, head, walk) VALUES (?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET head = excluded.head, walk = excluded.walk`,
    [id, account, JSON.stringify(head), JSON.stringify(walk)],
  );
  const storedSteps = stored?.id === id ? stored.sketch.steps : [];
  if (storedSteps === sketch.steps) return;
  const kept = sharedStepCount(storedSteps, sketch.steps);
  const added = JSON.stringify(sketch.steps.slice(kept).map(packStep));
  await sql.run('DELETE FROM draft_steps WHERE draft_id = ? AND seq >= ?', [id, kept]);
  await sql.run('INSERT INTO draft_steps SELECT ?, ? + key, value FROM json_each(?)', [id, kept, added]);
}

/** Keeps a stored draft only for as long as its Undo is on offer. */
export async function setDraftAside(sql: Sql, account: string, { id, details, original, split }: Draft): Promise<void> {
  const name = details.name?.trim();
  const what = `${original ? 'the changes to ' : split ? 'the cut through ' : ''}${name ? quoted(name) : 'a measurement'}`;
  const operationId = await offerUndo(sql, account, 'discard', `Discarded ${what}`, []);
  await sql.run('UPDATE drafts SET discarded_by = ? WHERE id = ?', [operationId, id]);
}

export async function isSetAside(sql: Sql, operationId: number): Promise<boolean> {
  return (await sql.first('SELECT 1 FROM drafts WHERE discarded_by = ?', [operationId])) !== null;
}

/** Opens the draft that an operation set aside, and ends that offer. The account must have no other open. */
export async function bringDraftBack(sql: Sql, operationId: number): Promise<void> {
  await sql.run('UPDATE drafts SET discarded_by = NULL WHERE discarded_by = ?', [operationId]);
  await sql.run('DELETE FROM operations WHERE id = ?', [operationId]);
}
