// Walks up and down the tree. Each is one statement, however many rows it visits.
import type { Placed } from '@/domain/library/folderTree';
import type { Census } from '@/domain/library/wording';
import type { NodeKind, PathStep } from '@/types/library';
import { sumOf } from '@/utils/sumOf';
import type { Sql } from '../database';

export const PLACED = 'n.id, n.name, n.kind, n.parent_id AS folderId';

/** `subtree`: the live rows of account ?1 whose ids are in the JSON array ?2, and all that they hold. */
export const SUBTREE = `
  subtree (id, is_item, row) AS (
    SELECT n.id, n.is_item, n.rowid FROM json_each(?2) chosen
    CROSS JOIN nodes n ON n.id = chosen.value AND n.account = ?1 AND n.deleted_at IS NULL
    UNION ALL
    SELECT n.id, n.is_item, n.rowid FROM subtree s
    CROSS JOIN nodes n INDEXED BY nodes_by_name ON n.parent_id = s.id AND n.deleted_at IS NULL WHERE NOT s.is_item
  )`;

/** `ancestry`: the ids in the JSON array ?2, and those of every folder above them, deleted and purged ones too. */
export const ANCESTRY = `
  ancestry (id) AS (
    SELECT value FROM json_each(?2)
    UNION
    SELECT ifnull(n.parent_id, p.parent_id) FROM ancestry
    LEFT JOIN nodes n USING (id) LEFT JOIN purged_folders p USING (id)
  )`;

export interface Located extends Placed {
  path: PathStep[];
}

/** The path to the nearest live folder at or above each of `folderIds`, which may be deleted or purged. */
export async function readPaths(
  sql: Sql,
  account: string,
  folderIds: (string | null)[],
): Promise<(folderId: string | null) => PathStep[]> {
  const steps = await sql.all<{
    id: string;
    parentId: string | null;
    liveName: string | null;
    open: number;
    hidden: number;
  }>(
    `WITH RECURSIVE ${ANCESTRY}
     SELECT id, ifnull(n.parent_id, p.parent_id) AS parentId, open, hidden,
       iif(n.account = ?1 AND n.kind = 'folder' AND n.deleted_at IS NULL, n.name, NULL) AS liveName
     FROM ancestry LEFT JOIN nodes n USING (id) LEFT JOIN purged_folders p USING (id) WHERE id IS NOT NULL`,
    [account, JSON.stringify([...new Set(folderIds)])],
  );
  const byId = new Map<string | null, (typeof steps)[number]>(steps.map((step) => [step.id, step]));
  return (folderId) => {
    const path: PathStep[] = [];
    for (let step = byId.get(folderId); step; step = byId.get(step.parentId)) {
      if (step.liveName !== null)
        path.unshift({ id: step.id, name: step.liveName, open: !!step.open, hidden: !!step.hidden });
    }
    return path;
  };
}

export async function readPath(sql: Sql, account: string, folderId: string | null): Promise<PathStep[]> {
  return (await readPaths(sql, account, [folderId]))(folderId);
}

/** The live rows among `ids`, without those that lie inside another of them. */
export async function readOutermost(sql: Sql, account: string, ids: string[]): Promise<Located[]> {
  const chosen = new Set(ids);
  const rows = await sql.all<Placed>(
    `SELECT ${PLACED} FROM json_each(?2) chosen
     CROSS JOIN nodes n ON n.id = chosen.value AND n.account = ?1 AND n.deleted_at IS NULL`,
    [account, JSON.stringify([...chosen])],
  );
  const pathTo = await readPaths(sql, account, parentsOf(rows));
  return rows
    .map((row) => ({ ...row, path: pathTo(row.folderId) }))
    .filter(({ path }) => !path.some(({ id }) => chosen.has(id)));
}

export async function readSubtreeIds(sql: Sql, account: string, ids: string[]): Promise<string[]> {
  return idsOf(await sql.all(`WITH RECURSIVE ${SUBTREE} SELECT id FROM subtree`, [account, JSON.stringify(ids)]));
}

/** Counts `outermost` rows with all that they hold, and adds up their areas. */
export async function readContents(sql: Sql, account: string, outermost: Placed[]) {
  const kinds = await sql.all<{ kind: NodeKind; count: number; areaM2: number }>(
    `WITH RECURSIVE ${SUBTREE}
     SELECT kind, count(*) AS count, total(area_m2) AS areaM2 FROM subtree CROSS JOIN nodes n ON n.rowid = row GROUP BY kind`,
    [account, JSON.stringify(idsOf(outermost))],
  );
  return {
    census: Object.fromEntries(kinds.map(({ kind, count }) => [kind, count])) as Census,
    count: sumOf(kinds, ({ count }) => count),
    areaM2: kinds.find(({ kind }) => kind === 'area')?.areaM2 ?? 0,
  };
}

export const idsOf = (rows: { id: string }[]): string[] => rows.map((row) => row.id);
export const parentsOf = (rows: { folderId: string | null }[]): (string | null)[] => rows.map((row) => row.folderId);

/**
 * Reads what is needed to check a move of `folders`: their subfolders, and the folders above and in each destination.
 */
export function readFoldersAround(sql: Sql, account: string, folders: Placed[]): Promise<Placed[]> {
  const subfolders = 'CROSS JOIN nodes n INDEXED BY nodes_by_name ON n.account = ?1 AND n.is_item = 0';
  return sql.all(
    `WITH RECURSIVE ${ANCESTRY},
       inside (id, deleted_by) AS (
         SELECT n.id, n.deleted_by FROM json_each(?3) CROSS JOIN nodes n ON n.id = value
         UNION ALL
         SELECT n.id, n.deleted_by FROM inside ${subfolders} AND n.parent_id = inside.id AND n.deleted_by IS inside.deleted_by
       )
     SELECT ${PLACED} FROM inside CROSS JOIN nodes n USING (id) WHERE kind = 'folder'
     UNION SELECT ${PLACED} FROM ancestry ${subfolders} AND n.parent_id IS ancestry.id AND n.deleted_at IS NULL`,
    [account, JSON.stringify([...new Set(parentsOf(folders))]), JSON.stringify(idsOf(folders))],
  );
}
