import type { UndoOffer } from '@/types/library';
import type { ChosenSettings } from '@/types/settings';
import { createSignal } from '@/utils/signal';
import { write, writeWithReserve, type Sql } from '../database';
import { readHistory } from './offers';
import { purgeRows, takeBack } from './takeBack';

/** Fires once rows are gone for good, so that their files can be freed. */
export const purged = createSignal();

/** Oldest first. */
export async function readUndoOffers(sql: Sql, account: string): Promise<UndoOffer[]> {
  return (await readHistory(sql, account))
    .filter(({ ended }) => !ended)
    .map(({ id, kind, summary, later }) => ({ id, kind, summary, alsoUndoes: later.map((other) => other.summary) }));
}

/**
 * Takes an operation back, after the later ones that it depends on. Returns what the user should be told. Settings are
 * not kept in the database, so those that a restore brought are handed to `dropSettings`.
 */
export async function undoOperation(
  account: string,
  operationId: number,
  dropSettings?: (account: string, settings: ChosenSettings) => Promise<void>,
): Promise<string[]> {
  const remarks: string[] = [];
  const takenBack = await write(['library'], async (sql) => {
    const asked = (await readHistory(sql, account)).find(({ id, ended }) => id === operationId && !ended);
    const operations = asked ? [...asked.later, asked] : [];
    for (const operation of operations) {
      remarks.push(...(await takeBack(sql, account, operation)));
      await sql.run('DELETE FROM operations WHERE id = ?', [operation.id]);
    }
    return operations;
  });
  if (takenBack.some(({ kind }) => kind === 'add' || kind === 'change')) purged.emit();
  for (const { settings } of takenBack.flatMap(({ steps }) => steps))
    if (settings) await dropSettings?.(account, settings);
  return remarks;
}

/**
 * Ends an offer, and purges what its operation deleted or replaced. If an earlier offer depends on the operation, the
 * purge waits until that offer has ended too.
 */
export async function expireOperation(account: string, operationId: number): Promise<void> {
  let purgedCount = 0;
  // Nothing that is shown changes but the offer, so no topic is announced.
  await writeWithReserve([], async (sql) => {
    await sql.run('UPDATE operations SET ended = 1 WHERE id = ? AND account = ?', [operationId, account]);
    const history = await readHistory(sql, account);
    const needed = new Set(
      history.flatMap((offer) => (offer.ended ? [] : [offer, ...offer.later])).map(({ id }) => id),
    );
    for (const { id } of history) {
      if (needed.has(id)) continue;
      purgedCount += await purgeRows(sql, id);
      await sql.run('DELETE FROM operations WHERE id = ?', [id]);
    }
  });
  if (purgedCount > 0) purged.emit();
}
