// Carries out a merge, inside the caller's transaction.
import { randomUUID } from 'expo-crypto';
import type { BackupShape } from '@/domain/backup/format';
import { isTaken, type MergePlan } from '@/domain/backup/merge';
import type { Backup } from '@/domain/backup/openBackup';
import { shapeWork } from '@/domain/backup/work';
import { unpackPoint } from '@/domain/packedPoint';
import { insertGeoPdfRow } from '@/services/geopdf/records';
import type { Sql } from '@/services/storage/database';
import { insertNodes, nameColumns } from '@/services/storage/library/nodes';
import { withdrawChanges } from '@/services/storage/library/offers';
import { writeOrigins } from '@/services/storage/library/origins';
import { attachMeasurements, sizeOf } from '@/services/storage/library/shapeRows';
import { countOut } from '@/services/storage/library/totals';
import { idsOf } from '@/services/storage/library/tree';
import { adoptPreference } from '@/services/storage/preferences';
import { writeShapes } from '@/services/storage/shapes';
import type { Advance } from '@/utils/progress';
import { sumOf } from '@/utils/sumOf';

const outdatedOf = (rows: { id: string; outcome: string }[]) =>
  idsOf(rows.filter(({ outcome }) => outcome === 'update'));

const unpackShape = ({ parts, ...summary }: BackupShape) => ({
  ...summary,
  id: randomUUID(),
  parts: parts.map(({ outline, cutouts }) => ({
    outline: outline.map(unpackPoint),
    cutouts: cutouts.map((ring) => ring.map(unpackPoint)),
  })),
});

async function storeMeasurements(sql: Sql, account: string, planned: MergePlan['measurements'], shapes: BackupShape[]) {
  const rows = planned.flatMap((row, position) => {
    if (!isTaken(row)) return [];
    const shape = unpackShape(shapes[position]!);
    return { ...row, ...sizeOf(shape), kind: shape.kind, shape };
  });
  if (rows.length === 0) return;
  // An updated measurement is made anew, under its own id and in its own folder.
  const outdated = outdatedOf(rows);
  await countOut(sql, outdated);
  await sql.run('DELETE FROM nodes WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(outdated)]);
  await insertNodes(sql, account, rows);
  await writeShapes(
    sql,
    rows.map(({ shape }) => shape),
  );
  await attachMeasurements(sql, rows);
  await writeOrigins(sql, rows);
}

async function storeGeoPdfs(sql: Sql, account: string, planned: MergePlan['geoPdfs']): Promise<void> {
  const rows = planned.filter(isTaken);
  for (const row of rows) {
    if (row.outcome === 'add') {
      await insertNodes(sql, account, [{ ...row, kind: 'geopdf' }]);
      await insertGeoPdfRow(sql, row);
    } else {
      // Renaming is the only edit of a GeoPDF.
      await sql.run(
        'UPDATE nodes SET (name, name_key, sort_key, search_key, updated_at) = (?, ?, ?, ?, ?) WHERE id = ?',
        [...nameColumns(row.name), row.updatedAt, row.id],
      );
    }
  }
  await writeOrigins(sql, rows);
}

export async function storeRecords(sql: Sql, account: string, backup: Backup, plan: MergePlan, advance: Advance) {
  const folders = plan.newFolders.map((folder) => ({ ...folder, kind: 'folder' as const }));
  await insertNodes(sql, account, folders);
  await writeOrigins(sql, [...folders, ...plan.mergedFolders]);
  await backup.readShapes(async (shapes, first) => {
    const planned = plan.measurements.slice(first, first + shapes.length);
    await storeMeasurements(sql, account, planned, shapes);
    await advance(sumOf(planned, shapeWork));
  });
  await storeGeoPdfs(sql, account, plan.geoPdfs);
  await withdrawChanges(sql, outdatedOf([...plan.measurements, ...plan.geoPdfs]));
  if (backup.index.sortOrder) await adoptPreference(sql, account, 'sortOrder', backup.index.sortOrder);
}
