import { groundCoveredM2, type AreaExtent } from '@/domain/geodesy/groundCovered';
import { read, type Sql } from '@/services/storage/database';
import { readShapes } from '@/services/storage/shapes';
import { createTimeSlicer } from '@/utils/timeSlices';
import { SUBTREE } from '../storage/library/tree';

/** The areas among the rows `outermostIds`, and at every level inside them. */
const readAreaExtents = (sql: Sql, account: string, outermostIds: string[]): Promise<AreaExtent[]> =>
  sql.all(
    `WITH RECURSIVE ${SUBTREE}
     SELECT s.id AS shapeId, n.area_m2 AS areaM2, figures ->> 'pointCount' AS pointCount, north, south, east, west
     FROM subtree CROSS JOIN nodes n ON n.rowid = subtree.row AND n.kind = 'area'
     CROSS JOIN measurements m ON m.id = n.id CROSS JOIN shapes s ON s.id = m.shape_id`,
    [account, JSON.stringify(outermostIds)],
  );

/** `null` unless the areas in these rows overlap. Its many short reads never hold up a recording. */
export async function findGroundCoveredM2(account: string, outermostIds: string[], signal?: AbortSignal) {
  return groundCoveredM2(await read((sql) => readAreaExtents(sql, account, outermostIds)), {
    readParts: async (ids) => (await read((sql) => readShapes(sql, ids))).map(({ parts }) => parts),
    pause: createTimeSlicer(signal),
  });
}
