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

/** `work` calls `spare` before it makes a map's files. They are removed when it ends, unless it has made their record. */
export async function whileImporting<T>(work: (spare: (id: string) => string) => Promise<T>): Promise<T> {
  const ids: string[] = [];
  try {
    return await work((id) => {
      ids.push(id);
      importing.add(id);
      return id;
    });
  } finally {
    for (const id of ids) importing.delete(id);
    await trySweep();
  }
}
