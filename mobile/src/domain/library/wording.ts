import { formatCount } from '@/domain/units';
import type { FolderPath, NodeKind } from '@/types/library';

/** What the place outside every folder is called. */
export const TOP_LEVEL = 'Library';

/** A long name loses its middle, so that no message pushes another off the screen. */
export function quoted(name: string): string {
  const letters = [...name];
  return `“${letters.length > 36 ? [...letters.slice(0, 18), '…', ...letters.slice(-13)].join('') : name}”`;
}

export const formatPath = (path: { name: string }[]): string => path.map(({ name }) => name).join(' › ') || TOP_LEVEL;

/** A folder with the one that holds it, since every client has a "2027". */
export const placeName = (path: FolderPath): string =>
  path.length > 0 ? quoted(formatPath(path.slice(-2))) : `the ${TOP_LEVEL}`;

export type Census = Partial<Record<NodeKind, number>>;

/** "2 folders, 62 measurements", or nothing for none. */
export function formatCensus({ folder = 0, area = 0, distance = 0, geopdf = 0 }: Census): string {
  return Object.entries({ folder, measurement: area + distance, GeoPDF: geopdf })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(', ');
}

/** One row by its name, several by their number. */
export const formatRows = ([first, ...others]: { name: string }[]): string =>
  first && others.length === 0 ? quoted(first.name) : formatCount(others.length + 1, 'item');

/**
 * The words for chosen rows, on the selection bar, its sheets and the snackbars alike. `census` counts the rows with
 * all that they hold, and `where` is a phrase such as " to “Silva”".
 */
export function describeRows(chosen: { name: string; kind: NodeKind }[], census: Census, where = ''): string {
  const [only] = chosen;
  if (!only || chosen.length > 1) return formatCensus(census) + where;
  const contents = formatCensus({ ...census, [only.kind]: (census[only.kind] ?? 1) - 1 });
  return `${quoted(only.name)}${where}${contents && `: ${contents}`}`;
}

/** What a snackbar says of the later operations that its Undo takes back too. */
export function describeLater(summaries: string[]): string {
  if (summaries.length === 0) return '';
  const count = summaries.length > 1 ? ` ${formatCount(summaries.length, 'later change')}` : '';
  return `Also undoes${count}: ${summaries.join('; ')}`;
}
