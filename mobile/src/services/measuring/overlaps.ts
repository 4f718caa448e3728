import type { Finished } from '@/domain/draft/finish';
import { checkOverlaps } from '@/domain/draft/neighbours';
import { boundsOf } from '@/domain/geodesy/bounds';
import { read } from '../storage/database';
import { readAreasMeeting } from '../storage/library/areasMeeting';
import { readShapes } from '../storage/shapes';

/** Checks an area against those in a folder, apart from the measurement `ownId` that it is or replaces. */
export async function findOverlaps(
  account: string,
  folderId: string | null,
  ownId: string,
  { parts, figures }: Pick<Finished, 'parts' | 'figures'>,
) {
  const bounds = boundsOf(parts.flatMap(({ outline }) => outline));
  const others = await read(async (sql) => {
    const areas = (await readAreasMeeting(sql, account, folderId, bounds)).filter(({ id }) => id !== ownId);
    const shapes = await readShapes(
      sql,
      areas.map(({ shapeId }) => shapeId),
    );
    return areas.map(({ name }, index) => ({ name, parts: shapes[index]!.parts }));
  });
  return checkOverlaps(parts, figures.areaM2 ?? 0, others);
}
