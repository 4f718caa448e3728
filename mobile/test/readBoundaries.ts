import { foldersTo } from '@/domain/boundaries/labels';
import { BoundaryRefusal } from '@/domain/boundaries/refusals';
import { surveyBoundaries } from '@/domain/boundaries/survey';
import { bytesSource } from '@/domain/zip';

export const sourceOf = (file: string | Uint8Array) => bytesSource(new Uint8Array(Buffer.from(file)));

export async function readWhole(file: string | Uint8Array) {
  const found = [];
  const totals = await (await surveyBoundaries(sourceOf(file))).measureAll((shapes) => void found.push(...shapes));
  const shapes = found.map(({ folder, measured: { figures }, ...shape }) => ({
    ...shape,
    folders: foldersTo(folder),
    size: figures.areaM2 ?? figures.lengthM,
  }));
  return { shapes, totals };
}

/** Why a file is refused, or `null`. */
export const refusalIn = (file: string | Uint8Array) =>
  readWhole(file).then(
    () => null,
    (error) => (error instanceof BoundaryRefusal ? error : Promise.reject(error)),
  );

/** To 1.6 m or m². */
export const about = (size: number) => expect.closeTo(size, -0.5);
