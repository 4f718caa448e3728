import type { Bounds } from '@/types/geometry';
import type { NamedNode } from '@/types/library';
import type { Sql } from '../database';
import { BAND, BANDS_PER_DEGREE, LARGE } from '../schema/v3/areaBands';

const bandOf = (lat: number) => Math.floor((lat + 90) * BANDS_PER_DEGREE);

/** The areas directly in a folder whose boxes meet `bounds`. */
export function readAreasMeeting(
  sql: Sql,
  account: string,
  folderId: string | null,
  { north, south, east, west }: Bounds,
) {
  // A small area reaches at most one band north and east of its south-west corner.
  const first = Math.max(0, bandOf(south) - 1);
  const bands = Array.from({ length: bandOf(north) - first + 1 }, (_, index) => first + index);
  // Either box may pass the antimeridian.
  const searches = [-360, 0, 360].flatMap((turn) =>
    [LARGE, ...bands].map((band) => [
      band,
      west + turn - (band === LARGE ? 360 : 1 / BANDS_PER_DEGREE),
      west + turn,
      east + turn,
    ]),
  );
  return sql.all<NamedNode & { shapeId: string }>(
    `SELECT DISTINCT n.id, n.name, s.id AS shapeId FROM json_each(?)
     CROSS JOIN shapes s INDEXED BY areas_by_band ON s.kind = 'area' AND ${BAND} = value ->> 0
       AND west BETWEEN value ->> 1 AND value ->> 3 AND south <= ? AND north >= ? AND east >= value ->> 2
     CROSS JOIN measurements m ON m.shape_id = s.id
     CROSS JOIN nodes n ON n.id = m.id AND n.account = ? AND +n.parent_id IS ? AND n.deleted_at IS NULL`,
    [JSON.stringify(searches), north, south, account, folderId],
  );
}
