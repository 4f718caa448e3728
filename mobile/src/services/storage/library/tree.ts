// Walks up and down the tree. Each is one statement, however many rows it visits.
import type { Placed } from '@/domain/library/folderTree';
import type { FolderPath } from '@/types/library';
import type { Sql } from '../database';

export const PLACED = 'n.id, n.name, n.kind, n.parent_id AS folderId';

/** The children of the row called `parent`, as `n`. */
export const childrenOf = (parent: string): string =>
  `CROSS JOIN nodes n INDEXED BY nodes_by_name ON n.parent_id = ${parent}.id AND n.deleted_at IS NULL`;

/** `subtree`: the live rows of account ?1 whose ids are in the JSON array ?2, and all that they hold. */
export const SUBTREE = `
  subtree (id, is_item, row) AS (
    SELECT n.id, n.is_item, n.rowid FROM json_each(?2) chosen
    CROSS JOIN nodes n ON n.id = chosen.value AND n.account = ?1 AND n.deleted_at IS NULL
    UNION ALL
    SELECT n.id, n.is_item, n.rowid FROM subtree s ${childrenOf('s')} WHERE NOT s.is_item
  )`;

/** The path to the nearest live folder at or above each of `folderIds`, which may be deleted or purged. */
export async function readPaths(
  sql: Sql,
  account: string,
  folderIds: (string | null)[],
): Promise<(folderId: string | null) => FolderPath> {
  const steps = await sql.all<{ id: string; parentId: string | null; liveName: string | null }>(
    `WITH RECURSIVE climb (id) AS (
       SELECT value FROM json_each(?2)
       UNION
       SELECT ifnull(n.parent_id, p.parent_id) FROM climb
       LEFT JOIN nodes n USING (id) LEFT JOIN purged_folders p USING (id)
     )
     SELECT id, ifnull(n.parent_id, p.parent_id) AS parentId,
       iif(n.account = ?1 AND n.kind = 'folder' AND n.deleted_at IS NULL, n.name, NULL) AS liveName
     FROM climb LEFT JOIN nodes n USING (id) LEFT JOIN purged_folders p USING (id) WHERE id IS NOT NULL`,
    [account, JSON.stringify([...new Set(folderIds)])],
  );
  const byId = new Map<string | null, (typeof steps)[number]>(steps.map((step) => [step.id, step]));
  return (folderId) => {
    const path: FolderPath = [];
    for (let step = byId.get(folderId); step; step = byId.get(step.parentId)) {
      if (step.liveName !== null) path.unshift({ id: step.id, name: step.liveName });
    }
    return path;
  };
}

export async function readPath(sql: Sql, account: string, folderId: string | null): Promise<FolderPath> {
  return (await readPaths(sql, account, [folderId]))(folderId);
}

/** The live rows among `ids`, without those that lie inside another of them. */
export async function readOutermost(sql: Sql, account: string, ids: string[]): Promise<Placed[]> {
  const chosen = new Set(ids);
  const rows = await sql.all<Placed>(
    `SELECT ${PLACED} FROM json_each(?2) chosen
     CROSS JOIN nodes n ON n.id = chosen.value AND n.account = ?1 AND n.deleted_at IS NULL`,
    [account, JSON.stringify([...chosen])],
  );
  const pathTo = await readPaths(sql, account, parentsOf(rows));
  return rows.filter((row) => !pathTo(row.folderId).some((folder) => chosen.has(folder.id)));
}

export const idsOf = (rows: { id: string }[]): string[] => rows.map((row) => row.id);
export const parentsOf = (rows: { folderId: string | null }[]): (string | null)[] => rows.map((row) => row.folderId);

/** The live folders, and those that the operation `deletedBy` deleted. */
export function readFolders(sql: Sql, account: string, deletedBy: number | null = null): Promise<Placed[]> {
  return sql.all(
    `SELECT ${PLACED} FROM nodes n WHERE account = ? AND kind = 'folder' AND deleted_at IS NULL
     UNION ALL SELECT ${PLACED} FROM nodes n WHERE deleted_by = ? AND kind = 'folder'`,
    [account, deletedBy],
  );
}

/**
 * Adds up the totals of `folderIds` and of every folder above them afresh, from their children's.
 * Nothing is ever subtracted, so rounding cannot build up. A deleted folder keeps the totals that it will return with.
 */
export async function refreshTotals(sql: Sql, folderIds: (string | null)[]): Promise<void> {
  await sql.run(
    `WITH RECURSIVE
       stale (id) AS (
         SELECT n.id FROM json_each(?) CROSS JOIN nodes n ON n.id = value AND n.deleted_at IS NULL
         UNION
         SELECT parent_id FROM stale JOIN nodes USING (id) WHERE parent_id IS NOT NULL
       ),
       shares (id, items, area, length) AS (
         SELECT stale.id, total(n.item_count), total(n.area_m2), total(n.length_m) FROM stale
         LEFT JOIN nodes n ON n.parent_id = stale.id AND n.deleted_at IS NULL AND (n.is_item OR n.id NOT IN stale)
         GROUP BY stale.id
         UNION ALL
         SELECT parent_id, items, area, length FROM shares JOIN nodes USING (id) WHERE parent_id IS NOT NULL
       )
     UPDATE nodes SET item_count = sums.items, area_m2 = sums.area, length_m = sums.length
     FROM (SELECT id, total(items) AS items, total(area) AS area, total(length) AS length FROM shares GROUP BY id) sums
     WHERE nodes.id = sums.id`,
    [JSON.stringify([...new Set(folderIds)])],
  );
}
