// How a file that is imported again finds what it made before.
import { identityKey } from '@/domain/library/keys';
import { copyStem, freeName } from '@/domain/library/names';
import { indexBy, onSameGround, pathsIn, tagOf, type Entry, type LocalEntry } from './entry';

/** The number in "Silva (1)" is a phone's way to save a second download. */
const titleKey = (title: string) => identityKey(copyStem(title));

/**
 * Tags a file's records. Their outermost folder, if they have one, becomes the one that an earlier import of the same
 * ground made at this place, whatever it is called now. Otherwise it gets a name that is free.
 */
export function recogniseImport(local: LocalEntry[], records: Entry[], placeId: string | null, title: string): Entry[] {
  const live = local.filter(({ deleted }) => !deleted);
  const folderRows = live.filter(({ kind }) => kind === 'folder');
  const placeKey = folderRows.find(({ id }) => id === placeId)?.ids[0] ?? '';
  const [rowPath, recordPath] = [pathsIn(folderRows), pathsIn(records.filter(({ kind }) => kind === 'folder'))];
  const fileKey = titleKey(title);
  /** `entries` lead from inside the outermost folder to the one that is tagged. */
  const tag = (entries: Entry[]) => tagOf(placeKey, fileKey, ...entries.map(({ name }) => name));

  const wrapper = records.find(({ kind, folderId }) => kind === 'folder' && folderId === placeId);
  const tagged = records.map((record) => {
    if (record === wrapper) return { ...record, ids: [record.id, tag([])] };
    return record.kind === 'folder'
      ? record
      : { ...record, ids: [record.id, tag([...recordPath(record).slice(1), record])] };
  });
  if (!wrapper) return tagged;

  // An import from before there were tags is known by its folder's name.
  const siblings = folderRows.filter(({ folderId }) => folderId === placeId);
  const earlier = new Set([
    ...folderRows.filter(({ ids }) => ids.includes(tag([]))),
    ...siblings.filter(({ name }) => titleKey(name) === fileKey),
  ]);
  const recordsWith = indexBy(tagged, ({ ids }) => ids);
  function folderOfKnownRow(row: LocalEntry): LocalEntry | undefined {
    const path = rowPath(row);
    const folder = path.find((step) => earlier.has(step));
    if (!folder) return undefined;
    const tags = [...row.ids, ...(row.imported ? [tag([...path.slice(path.indexOf(folder) + 1), row])] : [])];
    return recordsWith(tags).some((record) => onSameGround(record, row)) ? folder : undefined;
  }
  const known = earlier.size > 0 ? live.find(folderOfKnownRow) : undefined;

  const taken = new Set(siblings.map(({ name }) => identityKey(name)));
  const change = known
    ? { ids: [...folderOfKnownRow(known)!.ids, tag([])] }
    : { name: freeName(wrapper.name, (name) => taken.has(identityKey(name))) };
  return tagged.map((record) => (record.id === wrapper.id ? { ...record, ...change } : record));
}
