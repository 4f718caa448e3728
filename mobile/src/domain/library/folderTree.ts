import type { FolderPath, NamedNode, NodeKind } from '@/types/library';
import { Refusal } from '@/utils/refusal';
import { identityKey } from './keys';
import { freeName } from './names';
import { formatRows, placeName, quoted } from './wording';

export const MAX_LEVELS = 20;
const DEPTH_RULE = `nest at most ${MAX_LEVELS} levels deep`;
export const TOO_DEEP = `Folders ${DEPTH_RULE}.`;

/** Holds the versions of records that are not filed, outside every client's total. It is known by its name and place. */
export const OTHER_VERSIONS = { kind: 'folder', name: 'Other versions', folderId: null, hidden: true } as const;

export interface Placed extends NamedNode {
  kind: NodeKind;
  folderId: string | null;
}

/** The folder that a path leads to. */
export const endOf = (path: FolderPath): string | null => path.at(-1)?.id ?? null;

export const nameTaken = (name: string): string => `There is already a folder named ${quoted(name)} here.`;

/** Equal for two folders that cannot both exist. */
export const slotOf = ({ folderId, name }: Placed) => `${folderId}/${identityKey(name)}`;
const isFolder = (row: Placed) => row.kind === 'folder';

/** The folders that hold `row`, nearest first. In a cycle, each comes once. */
export function foldersAbove(byId: Map<string, Placed>, row: Placed): Placed[] {
  const found = new Set<Placed>();
  for (let at = byId.get(row.folderId ?? ''); at && !found.has(at); at = byId.get(at.folderId ?? '')) found.add(at);
  return [...found];
}

/** The folders as they would stand with `changes` made. A cycle is refused. */
function arrange(folders: Placed[], changes: Placed[]) {
  const byId = new Map([...folders, ...changes.filter(isFolder)].map((folder) => [folder.id, folder]));
  const get = (id: string | null) => (id === null ? undefined : byId.get(id));
  const above = (row: Placed) => foldersAbove(byId, row);

  /** Each folder that nests too deep, followed by those that hold it. */
  const overlong = () => [...byId.values()].map((row) => [row, ...above(row)]).filter((c) => c.length > MAX_LEVELS);

  const looped = changes.find((row) => isFolder(row) && above(row).includes(row));
  if (looped) throw new Refusal(`${quoted(looped.name)} cannot be moved into itself.`);
  return { get, above, overlong };
}

/** Tracks which rows have which name in the folders that `arrivals` go to. */
function nameRegister(folders: Placed[], arrivals: Placed[]) {
  const holders = new Map<string, string[]>();
  const holdersOf = (row: Placed) => holders.get(slotOf(row)) ?? [];
  const claim = (row: Placed) => void holders.set(slotOf(row), [...holdersOf(row), row.id]);
  const destinations = new Set(arrivals.map((row) => row.folderId));
  const arriving = new Set(arrivals.map((row) => row.id));
  folders.filter(({ id, folderId }) => destinations.has(folderId) && !arriving.has(id)).forEach(claim);
  return { claim, rivalOf: (row: Placed) => holdersOf(row).find((id) => id !== row.id) };
}

/** Refuses to put the `moved` folders where they would make a cycle, nest too deep or meet a folder of the same name. */
export function checkMove(folders: Placed[], moved: Placed[]): void {
  const tree = arrange(folders, moved);
  if (tree.overlong().length > 0) throw new Refusal(TOO_DEEP);

  const names = nameRegister(folders, moved);
  for (const row of moved) {
    const rivalId = names.rivalOf(row);
    if (rivalId && moved.some(({ id }) => id === rivalId)) {
      throw new Refusal(`Two of these folders are named ${quoted(row.name)}. Rename one first.`);
    }
    if (rivalId) throw new Refusal(nameTaken(row.name));
    names.claim(row);
  }
}

/** A row on its way back. `folderId` is the nearest folder left, and `homeGone` says that this is not its own. */
interface Returning extends Placed {
  homeGone: boolean;
}

/** Numbers each of `rows` whose name is taken where it goes, and says so. */
function giveFreeNames(folders: Placed[], rows: Placed[]): string[] {
  const names = nameRegister(folders, rows);
  const renamed: string[] = [];
  for (const row of rows) {
    const name = freeName(row.name, (candidate) => !!names.rivalOf({ ...row, name: candidate }));
    if (name !== row.name) renamed.push(`${quoted(row.name)} is now ${quoted(name)}`);
    row.name = name;
    names.claim(row);
  }
  if (renamed.length > 1)
    return [`${renamed[0]}, and ${renamed.length - 1} more got a number: their names were taken.`];
  return renamed.map((change) => `${change}: its name was taken.`);
}

/**
 * Where the rows of an Undo go and what they are called, with a sentence for each way in which that differs from
 * before. `folders` are those in and around the rows' old places.
 */
export function planReturn(folders: Placed[], rows: Returning[]): { placed: Placed[]; remarks: string[] } {
  const placed = rows.map((row) => ({ ...row }));
  const tree = arrange(folders, placed);

  const returning = new Set<Placed>(placed.filter(isFolder));
  const lifted = new Set<Placed>();
  for (let chain; (chain = tree.overlong()[0]);) {
    const row = chain.find((folder) => returning.has(folder));
    if (!row?.folderId) throw new Refusal(TOO_DEEP);
    row.folderId = tree.get(row.folderId)?.folderId ?? null;
    lifted.add(row);
  }

  function displaced([first, ...others]: Placed[], reason: string): string[] {
    if (!first) return [];
    const together = others.every((row) => row.folderId === first.folderId);
    const place = together ? placeName(tree.above(first).reverse()) : 'the nearest folders left';
    return [`${formatRows([first, ...others])} went to ${place}: ${reason}.`];
  }

  const homeless = placed.filter((row) => row.homeGone);
  const remarks = [
    ...displaced(homeless, homeless.length > 1 ? 'the folders they were in are gone' : 'its folder is gone'),
    ...displaced([...lifted], `folders ${DEPTH_RULE}`),
    ...giveFreeNames(folders, [...returning]),
  ];
  return { placed, remarks };
}
