import { formatCount } from '@/domain/units';
import type { FolderPath, NodeKind } from '@/types/library';

/** What the place outside every folder is called. */
export const TOP_LEVEL = 'Library';

/** A long name loses its middle, so that no message pushes another off the screen. */
export function quoted(name: string): string {
  const letters = [...name];
  return `“${letters.length > 48 ? [...letters.slice(0, 28), '…', ...letters.slice(-16)].join('') : name}”`;
}

export const formatPath = (path: { name: string }[]): string => path.map(({ name }) => name).join(' › ') || TOP_LEVEL;

/** A folder with the one that holds it, since every client has a "2027". */
export const placeName = (path: FolderPath): string =>
  path.length > 0 ? quoted(formatPath(path.slice(-2))) : `the ${TOP_LEVEL}`;

type Census = Partial<Record<NodeKind, number>>;

/** "2 folders, 62 measurements", or nothing for none. */
function formatCensus({ folder = 0, area = 0, distance = 0, geopdf = 0 }: Census): string {
  return Object.entries({ folder, measurement: area + distance, GeoPDF: geopdf })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(', ');
}

/** One row by its name, several by their number. */
export const formatRows = ([first, ...others]: { name: string }[]): string =>
  first && others.length === 0 ? quoted(first.name) : formatCount(others.length + 1, 'item');

/** `gone` counts all that went, the chosen rows included. */
export function deletionSummary(chosen: { name: string; kind: NodeKind }[], gone: Census): string {
  const [only] = chosen;
  if (!only || chosen.length > 1) return `Deleted ${formatCensus(gone)}`;
  const contents = formatCensus({ ...gone, [only.kind]: (gone[only.kind] ?? 1) - 1 });
  return `Deleted ${quoted(only.name)}${contents && `: ${contents}`}`;
}
