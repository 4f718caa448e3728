import { z } from 'zod';
import { FILE_STEM } from '@/domain/backup/format';
import { shareFile } from '@/services/share/shareFile';
import { write, type Sql } from '@/services/storage/database';
import { readPreference, writePreference } from '@/services/storage/preferences';
import { formatIsoDate } from '@/utils/formatDate';
import { writeBackup } from './writeBackup';

const LAST_BACKUP = 'lastBackup';

/** When the last backup was made. The share sheet does not tell whether it was then saved anywhere. */
export const readLastBackup = (sql: Sql, account: string) =>
  readPreference(sql, account, LAST_BACKUP, z.iso.datetime());

export const backupFileName = (): string => `${FILE_STEM}-${formatIsoDate(Date.now())}.zip`;

/** Resolves, once the share sheet has closed, to the lines of its report. */
export async function shareBackup(account: string, onProgress: (share: number) => void): Promise<string[]> {
  let lines: string[] = [];
  await shareFile({
    name: backupFileName(),
    mimeType: 'application/zip',
    uti: 'public.zip-archive',
    compose: async (append) => void (lines = await writeBackup(account, append, onProgress)),
  });
  // The backup is good even if there is no room left to note its date.
  await write(['library'], (sql) => writePreference(sql, account, LAST_BACKUP, new Date().toISOString())).catch(
    () => undefined,
  );
  return lines;
}
