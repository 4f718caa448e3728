import type { FolderPath } from '@/types/library';
import type { Measurement } from '@/types/measurement';
import { groupBy } from '@/utils/groups';
import { sortKey } from './library/keys';

/** A measurement with the folders that lead to it. */
export type Filed = Measurement & { path: FolderPath };

export interface FolderGroup {
  /** By name. */
  folders: (FolderGroup & { name: string })[];
  /** In the order given. */
  measurements: Filed[];
}

/** Sorts measurements into their folders, leaving out the first `level` folders of each path. */
export function groupByFolder(measurements: Filed[], level = 0): FolderGroup {
  const folders = groupBy(measurements, ({ path }) => (path[level] ? [path[level].id] : []));
  return {
    folders: [...folders.values()]
      .map((contents) => ({ contents, name: contents[0]!.path[level]!.name }))
      .map((folder) => ({ ...folder, key: sortKey(folder.name) }))
      .sort((a, b) => (a.key < b.key ? -1 : 1))
      .map(({ name, contents }) => ({ name, ...groupByFolder(contents, level + 1) })),
    measurements: measurements.filter(({ path }) => path.length === level),
  };
}

/** Subfolders first, as the Library lists them. */
export const inFolderOrder = ({ folders, measurements }: FolderGroup): Filed[] =>
  folders.flatMap(inFolderOrder).concat(measurements);
