import { getConditions } from '@/api/conditions';
import { snapshotSchema, withReply, type Snapshot } from '@/domain/flight/snapshot';
import { readAccountValue, writeAccountValue } from '@/services/storage/accountValues';
import type { LatLon } from '@/types/geometry';

const NAME = 'conditions';

export async function readSnapshots(account: string): Promise<Snapshot[]> {
  return (await readAccountValue(account, NAME, snapshotSchema.array())) ?? [];
}

/** Fetches a place's conditions and keeps them. Returns all the snapshots now held. */
export async function refreshSnapshots(
  account: string,
  held: Snapshot[],
  place: LatLon,
  signal: AbortSignal,
): Promise<Snapshot[]> {
  const reply = await getConditions(place, signal);
  const snapshots = withReply(held, reply, place, Date.now());
  // A full disk costs the offline copy, not the answer.
  await writeAccountValue(account, NAME, snapshots).catch(() => undefined);
  return snapshots;
}
