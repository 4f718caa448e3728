// A folder's totals change by the figures of what enters or leaves it, so the cost does not depend on what else it holds.
import type { Sql } from '../database';

/** Multiples of 2⁻¹⁶ add and subtract without rounding up to 13 million hectares, so a total does not drift. */
const exact = (column: string) => `round(${column} * 65536) / 65536`;

async function addToFoldersAbove(sql: Sql, ids: string[], sign: 1 | -1): Promise<void> {
  await sql.run(
    `WITH RECURSIVE chosen (id) AS (SELECT value FROM json_each(?1)),
       shares (id, items, area, length) AS (
         SELECT parent_id, total(item_count), total(${exact('area_m2')}), total(${exact('length_m')})
         FROM chosen CROSS JOIN nodes USING (id) GROUP BY parent_id
         UNION ALL
         -- A folder that leaves takes its whole total along, so a row that leaves from inside it counts only up to it.
         SELECT parent_id, items, area, length FROM shares CROSS JOIN nodes USING (id) WHERE ?2 > 0 OR id NOT IN chosen
       )
     UPDATE nodes SET item_count = item_count + ?2 * sums.items, area_m2 = area_m2 + ?2 * sums.area,
       length_m = length_m + ?2 * sums.length
     FROM (SELECT id, total(items) AS items, total(area) AS area, total(length) AS length FROM shares GROUP BY id) sums
     WHERE nodes.id = sums.id`,
    [JSON.stringify(ids), sign],
  );
}

/** Takes rows out of the totals of every folder above them. Call it before they move, change size or go. */
export const countOut = (sql: Sql, ids: string[]) => addToFoldersAbove(sql, ids, -1);

/** Adds rows to the totals of every folder above them, once they are in place. */
export const countIn = (sql: Sql, ids: string[]) => addToFoldersAbove(sql, ids, 1);
