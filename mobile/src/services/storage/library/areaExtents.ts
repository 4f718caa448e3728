import type { AreaExtent } from '@/domain/geodesy/groundCovered';
import type { Sql } from '../database';
import { SUBTREE } from './tree';

/** The areas among the rows `outermostIds`, and at every level inside them. */
export const readAreaExtents = (sql: Sql, account: string, outermostIds: string[]): Promise<AreaExtent[]> =>
  sql.all(
    `WITH RECURSIVE ${SUBTREE}
     SELECT s.id AS shapeId, n.area_m2 AS areaM2, figures ->> 'pointCount' AS pointCount, north, south, east, west
     FROM subtree CROSS JOIN nodes n ON n.rowid = subtree.row AND n.kind = 'area'
     CROSS JOIN measurements m ON m.id = n.id CROSS JOIN shapes s ON s.id = m.shape_id`,
    [account, JSON.stringify(outermostIds)],
  );
