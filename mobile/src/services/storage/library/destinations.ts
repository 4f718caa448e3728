import { z } from 'zod';
import { endOf } from '@/domain/library/folderTree';
import type { FolderPath } from '@/types/library';
import type { Sql } from '../database';
import { readPreference, writePreference } from '../preferences';
import { readPaths } from './tree';

const KEPT = 3;

const readIds = async (sql: Sql, account: string) =>
  (await readPreference(sql, account, 'destinations', z.array(z.string()))) ?? [];

export async function rememberDestination(sql: Sql, account: string, folderId: string | null): Promise<void> {
  if (folderId === null) return;
  const ids = new Set([folderId, ...(await readIds(sql, account))]);
  await writePreference(sql, account, 'destinations', [...ids].slice(0, KEPT));
}

/** The live folders that things were last moved to, the latest first. */
export async function readRecentDestinations(sql: Sql, account: string): Promise<FolderPath[]> {
  const ids = await readIds(sql, account);
  const pathTo = await readPaths(sql, account, ids);
  return ids.filter((id) => endOf(pathTo(id)) === id).map(pathTo);
}
