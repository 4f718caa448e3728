// The list of kept areas. It is small, so it is one stored value, and each change to it is one transaction.
import { keptListSchema, type KeptArea, type KeptList } from '@/domain/tiles/keptAreas';
import { read, writeWithReserve, type Sql } from '@/services/storage/database';
import { readPreference, writePreference } from '@/services/storage/preferences';
import { createSignal } from '@/utils/signal';

/** It belongs to the device, since the tiles serve every account. */
const PLACE = ['', 'keptAreas'] as const;

export const keptListChanged = createSignal();

const listIn = async (sql: Sql): Promise<KeptList> =>
  (await readPreference(sql, ...PLACE, keptListSchema)) ?? { areas: [], dropped: [] };

export const readKeptList = (): Promise<KeptList> => read(listIn);

export const readKeptAreas = async (): Promise<KeptArea[]> => (await readKeptList()).areas;

/** Works on a full disk too, since removing an area is how room is made. */
export async function editKeptList(edit: (list: KeptList) => KeptList): Promise<void> {
  await writeWithReserve([], async (sql) => writePreference(sql, ...PLACE, edit(await listIn(sql))));
  keptListChanged.emit();
}
