// Finds out which of a file's records the library has, lacks, or has in another version. No date plays a part.
import { OTHER_VERSIONS, slotOf, type Placed } from '@/domain/library/folderTree';
import { identityKey } from '@/domain/library/keys';
import { createUnionFind } from '@/utils/groups';
import { covers, indexBy, isTag, onSameGround, pathsIn, traitsOf, type Entry, type LocalEntry } from './entry';

/** A backup holds the user's own filing, so its names and places count. An imported file's do not. */
export type Source = 'backup' | 'file';

/** Versions of the same ground. Usually one of each, but a field may face its pieces. */
export interface Conflict {
  rows: Entry[];
  records: Entry[];
}

type Pair = [record: Entry, row: Entry];

const isFolder = ({ kind }: Entry) => kind === 'folder';
export const isOtherVersions = (folder: Placed): boolean =>
  folder.folderId === null && identityKey(folder.name) === identityKey(OTHER_VERSIONS.name);

/** Pairs records with rows that share a key, each at most once, and takes the pairs out of both sets. */
function pairOff(records: Set<Entry>, rows: Set<Entry>, keysOf: (entry: Entry) => string[]): Pair[] {
  const rowsWith = indexBy([...rows], keysOf);
  return [...records].flatMap((record): Pair[] => {
    const row = rowsWith(keysOf(record)).find((candidate) => rows.has(candidate));
    if (!row) return [];
    rows.delete(row);
    records.delete(record);
    return [[record, row]];
  });
}

/** A folder is known by its id, or else by its name and place. `records` come after the folders that hold them. */
function matchFolders(rows: Entry[], records: Entry[]): Map<string | null, Entry> {
  const freeRows = new Set(rows);
  const trueIds = (folder: Entry) => (isOtherVersions(folder) ? [] : folder.ids.filter((id) => !isTag(id)));
  const rowOf = new Map<string | null, Entry>(
    pairOff(new Set(records), freeRows, trueIds).map(([record, row]) => [record.id, row]),
  );
  const bySlot = new Map([...freeRows].map((row) => [slotOf(row), row]));
  for (const record of records.filter(({ id }) => !rowOf.has(id))) {
    const namesake = bySlot.get(slotOf({ ...record, folderId: rowOf.get(record.folderId)?.id ?? record.folderId }));
    if (namesake && freeRows.delete(namesake)) rowOf.set(record.id, namesake);
  }
  return rowOf;
}

/** Gives the rows that are versions of a record. A name counts only on the same ground, unless `nameIsEnough`. */
function versionsIn(rows: Entry[], nameIsEnough: (record: Entry) => boolean): (record: Entry) => Entry[] {
  const isMap = ({ kind }: Entry) => kind === 'geopdf';
  // A farm's soil and yield maps share one frame, so a GeoPDF is not known by that.
  const proofs = (entry: Entry) => [
    ...entry.ids.filter((id) => !isTag(id)),
    ...(isMap(entry) ? [] : [`${entry.folderId}/${entry.digest}`]),
  ];
  const [proven, tagged, named] = [
    indexBy(rows, proofs),
    indexBy(rows, ({ ids }) => ids.filter(isTag)),
    indexBy(rows, (row) => [slotOf(row)]),
  ];
  return (record) => {
    const namesakes = named([slotOf(record)]);
    return [
      ...proven(proofs(record)),
      ...tagged(record.ids).filter((row) => onSameGround(row, record)),
      ...namesakes.filter((row) => onSameGround(row, record) || (namesakes.length === 1 && nameIsEnough(record))),
    ].filter((row) => isMap(row) === isMap(record));
  };
}

/** The connected components of the records and their versions. */
function group(records: Entry[], versionsOf: (record: Entry) => Entry[]): Conflict[] {
  const { join, groupsOf } = createUnionFind<Entry>();
  const rows = new Set<Entry>();
  for (const record of records) {
    for (const row of versionsOf(record)) {
      rows.add(row);
      join(record, row);
    }
  }
  return groupsOf([...records, ...rows]).map((entries) => ({
    rows: entries.filter((entry) => rows.has(entry)),
    records: entries.filter((entry) => !rows.has(entry)),
  }));
}

/** Returns a test for whether an entry lies, at any depth, in the folder of other versions. */
function asideIn(folders: Entry[]): (entry: Entry) => boolean {
  const pathOf = pathsIn(folders);
  const ids = new Set(folders.filter((folder) => isOtherVersions(pathOf(folder)[0] ?? folder)).map(({ id }) => id));
  return ({ folderId }) => folderId !== null && ids.has(folderId);
}

/** In the result, a record whose folder is here already has that row's id as its `folderId`. */
export function compare(local: LocalEntry[], given: Entry[], source: Source) {
  const live = local.filter(({ deleted }) => !deleted);
  const folderRows = live.filter(isFolder);
  const folderOf = matchFolders(folderRows, given.filter(isFolder));
  const [rowIsAside, recordIsAside] = [asideIn(folderRows), asideIn(given.filter(isFolder))];
  const atHome = (record: Entry) => ({ ...record, folderId: folderOf.get(record.folderId)?.id ?? record.folderId });

  const folders = given.filter(isFolder).map(atHome);
  const folderPairs = folders.flatMap((record): Pair[] =>
    folderOf.has(record.id) ? [[record, folderOf.get(record.id)!]] : [],
  );
  const isRefiled = ([record, row]: Pair) => record.name !== row.name || record.folderId !== row.folderId;

  const [itemRows, itemRecords] = [live.filter((row) => !isFolder(row)), given.filter((record) => !isFolder(record))];
  const rows = new Set<Entry>(itemRows.filter((row) => !rowIsAside(row)));
  const records = new Set(itemRecords.filter((record) => !recordIsAside(record)).map(atHome));
  const equal = pairOff(records, rows, ({ folderId, name, digest, notes }) => [
    `${folderId}/${digest}/${name}\n${notes}`,
  ]);

  const fileFolderIds = new Set<string | null>(source === 'file' ? folderPairs.map(([, row]) => row.id) : []);
  const inOwnFolder = ({ folderId }: Entry) => fileFolderIds.has(folderId);
  const versionsOf = versionsIn([...rows], inOwnFolder);

  // A client may have renamed or rearranged the file's folders. So a record that seems new is looked for once more, among
  // the rows of the earlier import that no other record stands for.
  const pathOf = pathsIn(folderRows);
  const claimed = new Set([...records].flatMap(versionsOf));
  const leftOver = itemRows.filter(
    (row) => row.imported && rows.has(row) && !claimed.has(row) && pathOf(row).some(({ id }) => fileFolderIds.has(id)),
  );
  const leftOverWith = indexBy(leftOver, traitsOf);
  const groups = group([...records], (record) => {
    const versions = versionsOf(record);
    return versions.length > 0 ? versions : leftOverWith(traitsOf(record)).filter((row) => onSameGround(row, record));
  });
  const grouped = new Set(groups.flatMap(({ rows }) => rows));
  const bringsNothing = ({ rows, records }: Conflict) =>
    source === 'file' && records.every((record) => rows.some((row) => covers(row, record)));

  return {
    source,
    folderRows,
    folderPairs,
    newFolders: folders.filter(({ id }) => !folderOf.has(id)),
    folderConflicts: source === 'backup' ? folderPairs.filter(isRefiled) : [],
    itemRows,
    equal,
    alreadyHere: equal.length + groups.filter(bringsNothing).flatMap(({ records }) => records).length,
    missing: groups.flatMap(({ rows, records }) => (rows.length === 0 ? records : [])),
    conflicts: groups.filter((versions) => versions.rows.length > 0 && !bringsNothing(versions)),
    /** What lies in an imported file's folder from an earlier import, and is not in the file now. */
    notInFile: leftOver.filter((row) => !grouped.has(row)),
    asideRows: itemRows.filter(rowIsAside),
    asideRecords: itemRecords.filter(recordIsAside).map(atHome),
    deletedVersionsOf: versionsIn(
      local.filter((row) => row.deleted && !isFolder(row)),
      inOwnFolder,
    ),
  };
}

export type Comparison = ReturnType<typeof compare>;
