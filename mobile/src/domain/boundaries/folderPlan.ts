import { identityKey } from '@/domain/library/keys';
import { isShortened, nameIn } from './labels';
import type { FileFolder } from './feature';

interface NewFolder {
  id: string;
  name: string;
  folderId: string | null;
}

interface Place {
  id: string | null;
  /** How many more levels of folders it can hold. */
  room: number;
}

/**
 * Turns a file's folders into the Library's as shapes ask for them, inside a folder `wrapperName` in `top`.
 * Folders side by side that share a name become one. A folder with no name, or with no room left, hands its contents
 * to the one around it.
 */
export function createFolderPlan(top: Place, wrapperName: string, newId: () => string) {
  const places = new Map<FileFolder, Place>();
  const byName = new Map<string, Place>();
  const plan = {
    /** Parents first. */
    folders: [] as NewFolder[],
    shortened: 0,
    tooDeep: 0,
    idOf: (folder: FileFolder | null) => placeOf(folder).id,
  };

  function placeIn(around: Place, text: string): Place {
    const name = nameIn(text);
    if (name && around.room === 0) plan.tooDeep++;
    if (!name || around.room === 0) return around;
    if (isShortened(text)) plan.shortened++;
    const key = `${around.id}/${identityKey(name)}`;
    if (!byName.has(key)) {
      const id = newId();
      plan.folders.push({ id, name, folderId: around.id });
      byName.set(key, { id, room: around.room - 1 });
    }
    return byName.get(key)!;
  }

  function placeOf(folder: FileFolder | null): Place {
    if (!folder) return root;
    if (!places.has(folder)) places.set(folder, placeIn(placeOf(folder.parent), folder.name));
    return places.get(folder)!;
  }

  const root = placeIn(top, wrapperName);
  return plan;
}
