// What the Save sheet offers: the last folder, and the next free name.
import { z } from 'zod';
import { endOf } from '@/domain/library/folderTree';
import { sortKey } from '@/domain/library/keys';
import { cleanName, nameAfter } from '@/domain/library/names';
import type { MeasurementKind } from '@/types/measurement';
import { write, type Sql } from '../database';
import { readPreference, writePreference } from '../preferences';
import { readPath } from './tree';

const NAMES_PER_LOOKUP = 50;

const lastSaveSchema = z.object({ folderId: z.string().nullable(), name: z.string() });

const readLastSave = async (sql: Sql, account: string) =>
  (await readPreference(sql, account, 'lastSave', lastSaveSchema)) ?? { folderId: null, name: '' };

export const rememberSave = (sql: Sql, account: string, folderId: string | null, name: string): Promise<void> =>
  writePreference(sql, account, 'lastSave', { folderId, name: cleanName(name) });

export const chooseSaveFolder = (account: string, folderId: string | null): Promise<void> =>
  write(['library'], async (sql) => rememberSave(sql, account, folderId, (await readLastSave(sql, account)).name));

/** Looks the names of the series up by index, so that a full folder costs no more than an empty one. */
async function firstFreeName(sql: Sql, account: string, folderId: string | null, last: string, kind: MeasurementKind) {
  for (let name = last; ;) {
    const names = Array.from({ length: NAMES_PER_LOOKUP }, () => (name = nameAfter(name, kind)));
    const free = await sql.first<{ key: number }>(
      `SELECT key FROM json_each(?) WHERE NOT EXISTS (
         SELECT 1 FROM nodes INDEXED BY nodes_by_name
         WHERE parent_id IS ? AND account = ? AND is_item = 1 AND sort_key = value AND deleted_at IS NULL
       ) LIMIT 1`,
      [JSON.stringify(names.map(sortKey)), folderId, account],
    );
    if (free) return names[free.key]!;
  }
}

/** `fellBack` says that the last folder is gone, and that `folderId` is the nearest one left. */
export async function readSaveDefaults(sql: Sql, account: string, kind: MeasurementKind) {
  const last = await readLastSave(sql, account);
  const path = await readPath(sql, account, last.folderId);
  const folderId = endOf(path);
  const name = await firstFreeName(sql, account, folderId, last.name, kind);
  return { folderId, path, name, fellBack: folderId !== last.folderId };
}
