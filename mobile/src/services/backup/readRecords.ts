// An account's records, in the form that a backup holds them.
import { indexSchema, type BackupRecord, type BackupShape } from '@/domain/backup/format';
import { groupByFolder, inFolderOrder } from '@/domain/folderGroups';
import { mapRings } from '@/domain/geodesy/parts';
import type { Placed } from '@/domain/library/folderTree';
import { packPoint } from '@/domain/packedPoint';
import { outlineSchema } from '@/domain/shapeSchemas';
import type { Sql } from '@/services/storage/database';
import { readFiledMeasurements } from '@/services/storage/library/measurements';
import { ORIGIN_IDS, parseIds } from '@/services/storage/library/origins';
import { idsOf, PLACED, readPaths } from '@/services/storage/library/tree';
import { readPreference } from '@/services/storage/preferences';
import { readShapes } from '@/services/storage/shapes';
import type { Bounds } from '@/types/geometry';
import type { Measurement } from '@/types/measurement';
import type { Shape, ShapeSummary } from '@/types/shape';
import { Refusal } from '@/utils/refusal';

const { sortOrder: sortOrderSchema, geoPdfs: geoPdfsSchema } = indexSchema.shape;

/** Everything but the shapes and the files. Rows that have just been deleted are left out. */
export async function readRecords(sql: Sql, account: string) {
  const nodes = await sql.all<Placed & { ids: string; createdAt: string; updatedAt: string }>(
    `SELECT ${PLACED}, ${ORIGIN_IDS}, created_at AS createdAt, updated_at AS updatedAt
     FROM nodes n LEFT JOIN origins USING (id) WHERE account = ? AND deleted_at IS NULL`,
    [account],
  );
  const rows = new Map(nodes.map((row) => [row.id, row]));
  const topLevel = idsOf(nodes.filter(({ folderId }) => folderId === null));
  const measurements = inFolderOrder(groupByFolder(await readFiledMeasurements(sql, account, topLevel)));
  const folders = await sql.all<{ id: string; open: number; hidden: number }>(
    "SELECT id, open, hidden FROM nodes WHERE account = ? AND kind = 'folder' AND deleted_at IS NULL ORDER BY rowid",
    [account],
  );
  const geoPdfs = await sql.all<
    Bounds & { id: string; corners: string; maxZoom: number; opacity: number; visible: number }
  >(
    `SELECT id, north, south, east, west, corner_coords AS corners, max_zoom AS maxZoom, opacity, visible
     FROM geopdfs CROSS JOIN nodes USING (id) WHERE account = ? AND deleted_at IS NULL ORDER BY geopdfs.rowid`,
    [account],
  );

  const pathTo = await readPaths(sql, account, idsOf(folders));
  folders.sort((a, b) => pathTo(a.id).length - pathTo(b.id).length);
  const positions = new Map<string | null, number>(folders.map(({ id }, position) => [id, position]));
  function recordOf(id: string): BackupRecord {
    const { ids, folderId, name, createdAt, updatedAt } = rows.get(id)!;
    return { ids: parseIds(ids), folder: positions.get(folderId) ?? null, name, createdAt, updatedAt };
  }

  return {
    measurements,
    geoPdfIds: idsOf(geoPdfs),
    listed: {
      sortOrder: await readPreference(sql, account, 'sortOrder', sortOrderSchema),
      folders: folders.map(({ id, open, hidden }) => ({ ...recordOf(id), open: !!open, hidden: !!hidden })),
      measurements: measurements.map(({ id, notes, figures }) => ({
        ...recordOf(id),
        notes,
        pointCount: figures.pointCount,
      })),
      geoPdfs: geoPdfs.map(({ id, corners, maxZoom, opacity, visible, ...bounds }) => {
        const cornerCoords = geoPdfsSchema.element.shape.cornerCoords.parse(JSON.parse(corners));
        return { ...recordOf(id), bounds, cornerCoords, maxZoom, opacity, visible: !!visible };
      }),
    },
  };
}

export function packShape({ kind, method, parts, figures, bounds, outline }: Shape & ShapeSummary): BackupShape {
  return { kind, method, parts: mapRings('area', parts, (ring) => ring.map(packPoint)), figures, bounds, outline };
}

/** In the order of `measurements`. */
export async function readBackupShapes(sql: Sql, measurements: Measurement[]): Promise<BackupShape[]> {
  const ids = measurements.map(({ shapeId }) => shapeId);
  const rows = await sql.all<Bounds & { outline: string }>(
    'SELECT north, south, east, west, outline FROM json_each(?) CROSS JOIN shapes s ON s.id = value ORDER BY key',
    [JSON.stringify(ids)],
  );
  if (rows.length < ids.length) throw new Refusal('A measurement was deleted meanwhile. Back up again.');
  const shapes = await readShapes(sql, ids);
  return measurements.map((measurement, position) => {
    const { outline, ...bounds } = rows[position]!;
    return packShape({
      ...measurement,
      ...shapes[position]!,
      bounds,
      outline: outlineSchema.parse(JSON.parse(outline)),
    });
  });
}
