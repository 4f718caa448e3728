import { read, truncateLog, writeWithReserve } from '../database';
import { purged } from './undo';

export interface RecordCounts {
  folders: number;
  measurements: number;
  geoPdfs: number;
  drafts: number;
}

/** What the account has on this device, leaving out what it has just deleted. */
export async function countAccountRecords(account: string): Promise<RecordCounts> {
  const [counts] = await read((sql) =>
    sql.all<RecordCounts>(
      `SELECT count(*) FILTER (WHERE kind = 'folder') AS folders,
         count(*) FILTER (WHERE kind IN ('area', 'distance')) AS measurements,
         count(*) FILTER (WHERE kind = 'geopdf') AS geoPdfs,
         (SELECT count(*) FROM drafts WHERE account = ?1 AND discarded_by IS NULL) AS drafts
       FROM nodes WHERE account = ?1 AND deleted_at IS NULL`,
      [account],
    ),
  );
  return counts as RecordCounts;
}

/** Removes all of the account's rows for good, with no Undo. */
export async function eraseAccountRecords(account: string): Promise<void> {
  await writeWithReserve(['library'], async (sql) => {
    // Saved shapes and their points go with the nodes.
    for (const table of ['nodes', 'operations', 'purged_folders', 'drafts', 'preferences']) {
      await sql.run(`DELETE FROM ${table} WHERE account = ?`, [account]);
    }
  });
  purged.emit();
  // The rows are overwritten in the database, but their earlier versions are still in its log.
  await truncateLog();
}
