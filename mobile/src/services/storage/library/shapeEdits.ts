// An edit swaps a measurement's shape for another. The old shape is kept for as long as the edit can be undone.
import { quoted } from '@/domain/library/wording';
import { figuresSchema } from '@/domain/shapeSchemas';
import type { Step } from '@/types/library';
import type { ShapeSummary } from '@/types/shape';
import { Refusal } from '@/utils/refusal';
import type { Sql } from '../database';
import { offerUndo } from './offers';
import { insertShapeRows, sizeOf } from './shapeRows';
import { countIn, countOut } from './totals';

interface Edited {
  id: string;
  name: string;
  shapeId: string;
  updatedAt: string;
}

const readEdited = (sql: Sql, account: string, id: string) =>
  sql.first<Edited>(
    `SELECT id, name, shape_id AS shapeId, updated_at AS updatedAt
     FROM nodes JOIN measurements USING (id) WHERE id = ? AND account = ? AND deleted_at IS NULL`,
    [id, account],
  );

async function pointAt(
  sql: Sql,
  { id }: Edited,
  shape: Pick<ShapeSummary, 'id' | 'kind' | 'figures'>,
  updatedAt: string,
): Promise<void> {
  const { areaM2, lengthM } = sizeOf(shape);
  await countOut(sql, [id]);
  await sql.run('UPDATE measurements SET shape_id = ? WHERE id = ?', [shape.id, id]);
  await sql.run('UPDATE nodes SET (kind, area_m2, length_m, updated_at) = (?, ?, ?, ?) WHERE id = ?', [
    ...[shape.kind, areaM2, lengthM, updatedAt],
    id,
  ]);
  await countIn(sql, [id]);
}

/** The new shape's points are already stored. Returns false, and changes nothing, if the measurement was deleted. */
export async function replaceShape(sql: Sql, account: string, id: string, shape: ShapeSummary): Promise<boolean> {
  const edited = await readEdited(sql, account, id);
  if (!edited) return false;
  const step = { id, updatedAt: edited.updatedAt, newShapeId: shape.id };
  const operationId = await offerUndo(sql, account, 'edit', `Changed the shape of ${quoted(edited.name)}`, [step]);
  await sql.run('UPDATE shapes SET replaced_by = ? WHERE id = ?', [operationId, edited.shapeId]);
  await insertShapeRows(sql, [{ id, shape }]);
  await pointAt(sql, edited, shape, new Date().toISOString());
  return true;
}

/** Brings back the shape that the operation replaced, and frees the one that it made. The caller ends the operation. */
export async function undoEdit(sql: Sql, account: string, operationId: number, step: Step): Promise<void> {
  const edited = await readEdited(sql, account, step.id);
  if (!edited) throw new Refusal('Cannot undo: it was deleted since.');
  if (edited.shapeId !== step.newShapeId) throw new Refusal('Cannot undo: its shape was changed again since.');
  const old = (await sql.first<Pick<ShapeSummary, 'id' | 'kind'> & { figures: string }>(
    'SELECT id, kind, figures FROM shapes WHERE replaced_by = ?',
    [operationId],
  ))!;
  await sql.run('UPDATE shapes SET replaced_by = NULL WHERE id = ?', [old.id]);
  const figures = figuresSchema.parse(JSON.parse(old.figures));
  await pointAt(sql, edited, { ...old, figures }, step.updatedAt ?? edited.updatedAt);
  await sql.run('DELETE FROM shapes WHERE id = ?', [edited.shapeId]);
}
