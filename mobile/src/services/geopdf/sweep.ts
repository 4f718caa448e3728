import { purged } from '@/services/storage/library/undo';
import { listStoredMaps, removeStoredMap } from './files';
import { readAllGeoPdfIds } from './records';

const importing = new Set<string>();

/** Removes the files that no record owns: those of purged maps, and of imports that did not finish. */
async function sweep(): Promise<void> {
  // An import leaves the set only after its record has committed, so the records are read last.
  const settled = (await listStoredMaps()).filter((id) => !importing.has(id));
  if (settled.length === 0) return;
  const owned = new Set(await readAllGeoPdfIds());
  await Promise.all(settled.filter((id) => !owned.has(id)).map(removeStoredMap));
}

/** What cannot be removed now is tried again at the next start. */
const trySweep = () => sweep().catch(() => undefined);

/** Sweeps now and after each purge. Returns the call that stops it. */
export function keepSwept(): () => void {
  void trySweep();
  return purged.subscribe(trySweep);
}

/** Spares a map's files while `work` makes them, and removes them afterwards unless it has made their record. */
export async function whileImporting(id: string, work: () => Promise<void>): Promise<void> {
  importing.add(id);
  try {
    await work();
  } finally {
    importing.delete(id);
    await trySweep();
  }
}
