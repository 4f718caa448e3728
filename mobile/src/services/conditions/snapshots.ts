import { getConditions } from '@/api/conditions';
import { snapshotSchema, type Snapshot } from '@/domain/flight/snapshot';
import { readAccountValue, writeAccountValue } from '@/services/storage/accountValues';

export { getConditions };

const NAME = 'conditions';

/** None if the stored copy is damaged, so that the next reply replaces it. */
export async function readSnapshots(account: string): Promise<Snapshot[]> {
  return (await readAccountValue(account, NAME, snapshotSchema.array()).catch(() => null)) ?? [];
}

/** A full disk costs the offline copy, not the answer. */
export const storeSnapshots = (account: string, snapshots: Snapshot[]): Promise<void> =>
  writeAccountValue(account, NAME, snapshots).catch(() => undefined);
