// How a file that is imported again finds what it made before.
import { identityKey } from '@/domain/library/keys';
import { copyStem, freeName } from '@/domain/library/names';
import { indexBy, onSameGround, pathsIn, tagOf, traitsOf, type Entry, type LocalEntry } from './entry';

/** The number in "Silva (1)" is a phone's way to save a second download. */
const titleKey = (title: string) => identityKey(copyStem(title));

/**
 * Tags a file's records. Their outermost folder, if they have one, becomes the one that an earlier import of the same
 * ground made, whatever it is called now. That lies at this place, or is the place itself. Otherwise it gets a free name.
 */
export function recogniseImport(local: LocalEntry[], records: Entry[], placeId: string | null, title: string): Entry[] {
  const live = local.filter(({ deleted }) => !deleted);
  const folderRows = live.filter(({ kind }) => kind === 'folder');
  const [rowPath, recordPath] = [pathsIn(folderRows), pathsIn(records.filter(({ kind }) => kind === 'folder'))];
  const fileKey = titleKey(title);
  const wrapper = records.find(({ kind, folderId }) => kind === 'folder' && folderId === placeId);

  /** The records as an import into `parentId` tags them, and the folder of `candidates` that such an import made. */
  function importedInto(parentId: string | null, candidates: LocalEntry[]) {
    const parentKey = folderRows.find(({ id }) => id === parentId)?.ids[0] ?? '';
    const tag = (path: Entry[]) => tagOf(parentKey, fileKey, ...path.map(({ name }) => name));
    const tagged = records.map((record) => {
      if (record === wrapper) return { ...record, ids: [record.id, tag([])] };
      return record.kind === 'folder'
        ? record
        : { ...record, ids: [record.id, tag([...recordPath(record).slice(1), record])] };
    });
    // An import from before there were tags is known by its folder's name.
    const earlier = new Set(
      candidates.filter(
        ({ ids, folderId, name }) => ids.includes(tag([])) || (folderId === parentId && titleKey(name) === fileKey),
      ),
    );
    if (!wrapper || earlier.size === 0) return { tagged };

    const recordsWith = indexBy(tagged, (record) => [...record.ids, ...traitsOf(record)]);
    for (const row of live) {
      const folder = rowPath(row).find((step) => earlier.has(step));
      const alike = folder ? recordsWith([...row.ids, ...(row.imported ? traitsOf(row) : [])]) : [];
      if (alike.some((record) => onSameGround(record, row))) return { tagged, folder, tag: tag([]) };
    }
    return { tagged };
  }

  const place = folderRows.find(({ id }) => id === placeId);
  const here = importedInto(placeId, folderRows);
  const around = place && !here.folder ? importedInto(place.folderId, [place]) : undefined;
  const { tagged, folder, tag } = around?.folder ? around : here;
  if (!wrapper) return tagged;

  const taken = new Set(folderRows.filter(({ folderId }) => folderId === placeId).map(({ name }) => identityKey(name)));
  const change = folder
    ? { ids: [...folder.ids, tag] }
    : { name: freeName(wrapper.name, (name) => taken.has(identityKey(name))) };
  return tagged.map((record) => (record.id === wrapper.id ? { ...record, ...change } : record));
}
