// Decides what a backup adds to a library. Rows that are already there keep their place, and no edit made here is lost.
import { MAX_LEVELS } from '@/domain/library/folderTree';
import { identityKey } from '@/domain/library/keys';
import type { NodeKind } from '@/types/library';
import type { BackupIndex, BackupRecord } from './format';

/** A row of the library that is restored into. */
export interface LocalRow extends Omit<BackupRecord, 'folder'> {
  id: string;
  folderId: string | null;
  kind: NodeKind;
  /** The operation that deleted it, while that can be undone. */
  deletedBy: number | null;
}

/** A record with the row that it becomes. */
type Placed<T> = T & { id: string; folderId: string | null };

type NewId = (record: BackupRecord) => string;
type Folder = BackupIndex['folders'][number];

/** Finds the row that a record is, among the rows of these kinds. No row is given out twice. */
function createMatcher(rows: LocalRow[], ...kinds: NodeKind[]) {
  const unmatched = new Set(rows.filter(({ kind }) => kinds.includes(kind)));
  const byId = new Map([...unmatched].flatMap((row) => [row.id, ...row.ids].map((id) => [id, row])));
  return ({ ids }: BackupRecord) => ids.map((id) => byId.get(id)).find((row) => row && unmatched.delete(row));
}

function mergeFolders(folders: Folder[], rows: LocalRow[], newId: NewId) {
  const match = createMatcher(rows, 'folder');
  const existing = rows.filter(({ kind }) => kind === 'folder');
  const slot = (folderId: string | null, name: string) => `${folderId}/${identityKey(name)}`;
  const bySlot = new Map<string, Pick<LocalRow, 'id' | 'ids'>>(
    existing.map((row) => [slot(row.folderId, row.name), row]),
  );
  const parents = new Map(existing.map(({ id, folderId }) => [id, folderId]));
  const levelOf = (id: string | null): number => (id === null ? 0 : 1 + levelOf(parents.get(id) ?? null));

  const targets: (string | null)[] = [];
  const homeOf = ({ folder }: BackupRecord) => (folder === null ? null : targets[folder]!);
  const added: Placed<Folder>[] = [];
  /** These take on the ids of their namesakes, so that they are still found after a rename. */
  const merged = new Map<string, Placed<Folder>>();

  function place(folder: Folder): string | null {
    const same = match(folder);
    if (same) return same.id;
    const folderId = homeOf(folder);
    const namesake = bySlot.get(slot(folderId, folder.name));
    if (namesake) {
      const { id, ids } = merged.get(namesake.id) ?? namesake;
      merged.set(id, { ...folder, id, folderId, ids: [...new Set([...ids, ...folder.ids])] });
      return id;
    }
    if (levelOf(folderId) >= MAX_LEVELS) return folderId;
    const made = { ...folder, id: newId(folder), folderId };
    added.push(made);
    bySlot.set(slot(folderId, folder.name), made);
    parents.set(made.id, folderId);
    return made.id;
  }
  for (const folder of folders) targets.push(place(folder));
  return { added, merged: [...merged.values()], homeOf };
}

/** `conflict`: it was changed both here and in the backup, and stays as it is here. */
type Outcome = 'add' | 'update' | 'keep' | 'conflict';

/** Whether the backup's version is stored. */
export const isTaken = ({ outcome }: { outcome: Outcome }): boolean => outcome === 'add' || outcome === 'update';

function outcomeOf(record: BackupRecord, row: LocalRow | undefined): Outcome {
  if (!row) return 'add';
  if (record.updatedAt <= row.updatedAt) return 'keep';
  const untouchedHere = row.updatedAt === row.baseUpdatedAt;
  const builtOnOurs = row.updatedAt <= record.baseUpdatedAt;
  return untouchedHere || builtOnOurs ? 'update' : 'conflict';
}

/** The deletions whose rows all come back from the backup, so that their Undo would only give each a twin. */
function findRedundantUndos({ folders, measurements, geoPdfs }: BackupIndex, rows: LocalRow[]): number[] {
  const records = [...folders, ...measurements, ...geoPdfs];
  const versions = new Map(records.flatMap(({ ids, updatedAt }) => ids.map((id) => [id, updatedAt])));
  const comesBack = ({ ids, updatedAt }: LocalRow) => ids.some((id) => (versions.get(id) ?? '') >= updatedAt);
  const redundant = new Set(rows.map(({ deletedBy }) => deletedBy));
  for (const row of rows) if (!comesBack(row)) redundant.delete(row.deletedBy);
  return [...redundant].filter((id) => id !== null);
}

/** New rows get ids of their own, since another account on the device may hold the same records. */
export function planMerge(index: BackupIndex, rows: LocalRow[], newId: NewId) {
  const live = rows.filter(({ deletedBy }) => deletedBy === null);
  const { added, merged, homeOf } = mergeFolders(index.folders, live, newId);

  function placeItems<T extends BackupRecord>(records: T[], ...kinds: NodeKind[]) {
    const match = createMatcher(live, ...kinds);
    return records.map((record): Placed<T> & { outcome: Outcome } => {
      const row = match(record);
      const { id, folderId } = row ?? { id: newId(record), folderId: homeOf(record) };
      return { ...record, id, folderId, outcome: outcomeOf(record, row) };
    });
  }

  return {
    newFolders: added,
    mergedFolders: merged,
    measurements: placeItems(index.measurements, 'area', 'distance'),
    geoPdfs: placeItems(index.geoPdfs, 'geopdf'),
    redundantUndos: findRedundantUndos(index, rows),
  };
}

export type MergePlan = ReturnType<typeof planMerge>;
