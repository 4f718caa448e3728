// Turns a comparison and the user's answer into the changes to make. No shape or note of either side is dropped.
import { OTHER_VERSIONS, planReturn } from '@/domain/library/folderTree';
import type { MergeAnswer } from '@/types/import';
import { isOtherVersions, type Comparison, type Conflict } from './compare';
import { covers, indexBy, pathsIn, type Entry } from './entry';

/** `standsIn`: it takes the place of a row. */
export type Added = Entry & { standsIn?: boolean; hidden?: boolean };

const byDigest = (entries: Entry[]) => indexBy(entries, ({ digest }) => [digest]);

/** `asideId` is for the folder of other versions, if that has to be made. */
function resolveItems(comparison: Comparison, answer: MergeAnswer, asideId: string) {
  const { source, missing, conflicts, itemRows, asideRows, asideRecords, deletedVersionsOf } = comparison;
  const added: Added[] = [];
  const refiled: Entry[] = [];
  const removed = new Set<Entry>();
  /** Records that a row stands for, with that row. */
  const pairs = [...comparison.equal];
  const deletedTwins: Entry[] = [];

  const asideWith = byDigest(asideRows);
  const losesOwnWork = (loser: Entry, winners: Entry[]) =>
    ![...winners, ...asideWith([loser.digest])].some((other) => !removed.has(other) && covers(other, loser));

  function file(record: Entry, replaces: boolean) {
    const twins = deletedVersionsOf(record);
    deletedTwins.push(...twins);
    added.push({ ...record, standsIn: replaces || twins.length > 0 });
  }

  function keep({ rows, records }: Conflict) {
    for (const record of records) {
      if (rows.length === 1 && records.length === 1) pairs.push([record, rows[0]!]);
      if (losesOwnWork(record, rows)) added.push({ ...record, folderId: asideId });
    }
  }

  function take({ rows, records }: Conflict) {
    const losers = new Set(rows);
    const only = rows.length === 1 && records.length === 1 ? rows[0] : undefined;
    for (const record of records) {
      const { name, folderId } = source === 'file' && only ? only : record;
      const same = [...losers].find((row) => covers(row, record) && covers(record, row));
      if (same) {
        losers.delete(same);
        pairs.push([record, same]);
        refiled.push({ ...same, name, folderId });
        continue;
      }
      file({ ...record, name, folderId, ids: [...new Set([...record.ids, ...(only?.ids ?? [])])] }, true);
      // An earlier restore or import may have put this same version in the folder of other versions.
      for (const copy of asideWith([record.digest])) {
        if (copy.kind !== 'geopdf' && copy.name === record.name && covers(record, copy)) removed.add(copy);
      }
    }
    for (const row of losers) {
      if (row.kind === 'geopdf' || losesOwnWork(row, records)) refiled.push({ ...row, folderId: asideId });
      else removed.add(row);
    }
  }

  for (const record of missing) file(record, false);
  conflicts.forEach(answer === 'keep' ? keep : take);
  const rowsWith = byDigest(itemRows);
  added.push(...asideRecords.filter((record) => !rowsWith([record.digest]).some((row) => covers(row, record))));
  return { added, refiled, removed: [...removed], pairs, deletedTwins };
}

export function resolve(comparison: Comparison, answer: MergeAnswer, newId: () => string) {
  const { source, folderRows, folderPairs, folderConflicts, newFolders } = comparison;
  const existingAside = [...folderRows, ...newFolders].find(isOtherVersions);
  const asideId = existingAside?.id ?? newId();
  const aside: Added = { ...OTHER_VERSIONS, id: asideId, ids: [asideId], notes: '', digest: '' };
  const items = resolveItems(comparison, answer, asideId);

  const moved =
    answer === 'take' ? folderConflicts.map(([{ name, folderId }, row]) => ({ ...row, name, folderId })) : [];
  const arriving: Added[] = [...(existingAside ? [] : [aside]), ...moved, ...newFolders];
  const { placed, remarks } = planReturn(
    folderRows,
    arriving.map((folder) => ({ ...folder, homeGone: false })),
  );
  const folders = arriving.map((folder, at) => ({ ...folder, name: placed[at]!.name, folderId: placed[at]!.folderId }));

  // A backup's folders come back even if empty. Any other folder is made only for what it will hold.
  const pathOf = pathsIn([...folderRows, ...folders]);
  const filledIds = new Set([...items.added, ...items.refiled].map(({ folderId }) => folderId));
  const neededIds = new Set([...filledIds].flatMap((folderId) => pathOf({ folderId }).map(({ id }) => id)));
  if (source === 'backup') newFolders.forEach(({ id }) => neededIds.add(id));
  const movedIds = new Set(moved.map(({ id }) => id));

  return {
    ...items,
    asideId,
    remarks,
    addedFolders: folders.filter(({ id }) => neededIds.has(id) && !movedIds.has(id)),
    refiled: [...folders.filter(({ id }) => movedIds.has(id)), ...items.refiled],
    pairs: [...folderPairs, ...items.pairs],
  };
}

export type Resolution = ReturnType<typeof resolve>;
