import { groundCoveredM2 } from '@/domain/geodesy/groundCovered';
import { read } from '@/services/storage/database';
import { readAreaExtents } from '@/services/storage/library/areaExtents';
import { readShapes } from '@/services/storage/shapes';
import { createTimeSlicer } from '@/utils/timeSlices';

/** `null` unless the areas in these rows overlap. Its many short reads never hold up a recording. */
export async function findGroundCoveredM2(account: string, outermostIds: string[], signal?: AbortSignal) {
  return groundCoveredM2(await read((sql) => readAreaExtents(sql, account, outermostIds)), {
    readParts: async (ids) => (await read((sql) => readShapes(sql, ids))).map(({ parts }) => parts),
    pause: createTimeSlicer(signal),
  });
}
