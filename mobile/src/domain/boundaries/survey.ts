import { isWorldSized, measure, type Measured } from '@/domain/geodesy/measure';
import type { ByteSource } from '@/types/files';
import { labelsOf, type Labels } from './labels';
import type { FileFolder } from './feature';
import { readBoundaries, type FileShape, type OnShapes } from './read';
import { noShapes } from './refusals';
import { addToTotals, emptyTotals } from './summary';

export type MeasuredShape = Pick<FileShape, 'folder' | 'kind' | 'parts'> & Labels & { measured: Measured };

/**
 * Reads a file through without measuring, so that a bad one is refused quickly and every folder has its name.
 * `measureAll` then reads it again, and hands over its measured shapes a few at a time.
 */
export async function surveyBoundaries(source: ByteSource, onPiece?: (share: number) => Promise<void>) {
  const folders = new Map<number, FileFolder>();
  let shapeCount = 0;
  const leftOut = await readBoundaries(source, (shapes, share) => {
    for (const { folder } of shapes) if (folder) folders.set(folder.index, folder);
    shapeCount += shapes.length;
    return onPiece?.(share);
  });

  async function measureAll(onShapes: OnShapes<MeasuredShape>) {
    const totals = { ...emptyTotals(), ...leftOut };
    await readBoundaries(source, (shapes, share) => {
      const kept: MeasuredShape[] = [];
      for (const shape of shapes) {
        const { kind, parts } = shape;
        const measured = measure(kind, parts);
        const folder = shape.folder && folders.get(shape.folder.index)!;
        if (isWorldSized(parts, measured.figures)) totals.worldSized++;
        else if (measured.figures.areaM2 === 0) totals.noGround++;
        else kept.push({ folder, kind, parts, measured, ...labelsOf(shape) });
      }
      for (const shape of kept) addToTotals(totals, shape, shape.measured.figures);
      return onShapes(kept, share);
    });
    if (totals.areas + totals.distances === 0) throw noShapes();
    return totals;
  }

  return { shapeCount, measureAll };
}
