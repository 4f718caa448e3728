// A selection is a set of ids. A folder's id stands for the folder and for all that it holds.
import type { LibraryRow } from '@/types/library';

type Row = Pick<LibraryRow, 'id' | 'path'>;

const liesIn = (row: Row, folder: Row) => row.path.some(({ id }) => id === folder.id);

export const isTicked = (selection: ReadonlySet<string>, row: Row): boolean =>
  selection.has(row.id) || row.path.some(({ id }) => selection.has(id));

/**
 * The ids of the listed rows from one to another, or of `to` alone when `fromId` is not listed. A folder that the range
 * ends inside is left out, since its tick would take in more than the range. So is all that the user has `unticked`.
 */
export function rangeOf(rows: Row[], fromId: string | undefined, to: Row, unticked: Row[]): string[] {
  const ends = [fromId, to.id].map((id) => rows.findIndex((row) => row.id === id));
  if (ends.includes(-1)) return [to.id];
  const [first, last] = [Math.min(...ends), Math.max(...ends)];
  const lowest = rows[last]!;
  const wasUnticked = (row: Row) =>
    row.id !== to.id && unticked.some((other) => other.id === row.id || liesIn(other, row) || liesIn(row, other));
  return rows.slice(first, last + 1).flatMap((row) => (liesIn(lowest, row) || wasUnticked(row) ? [] : row.id));
}
