import { foldersTo } from '@/domain/kmlImport/labels';
import { surveyKml } from '@/domain/kmlImport/survey';
import { bytesSource } from '@/domain/zip';

export const sourceOf = (file: string | Uint8Array) => bytesSource(new Uint8Array(Buffer.from(file)));

export async function readWhole(file: string | Uint8Array) {
  const found = [];
  const totals = await (await surveyKml(sourceOf(file))).measureAll((shapes) => void found.push(...shapes));
  const shapes = found.map(({ folder, measured: { figures }, ...shape }) => ({
    ...shape,
    folders: foldersTo(folder),
    size: figures.areaM2 ?? figures.lengthM,
  }));
  return { shapes, totals };
}
