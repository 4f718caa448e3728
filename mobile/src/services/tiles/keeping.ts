// Downloads and deletes the tiles of kept areas. The stored list says what is due, so a kill loses at most one pack.
import { MAX_PACK_TILES, type TileId } from '@field-mapping/contract/tiles';
import { randomUUID } from 'expo-crypto';
import { statusOf } from '@/api/client';
import { fetchPack } from '@/api/tiles';
import { validName } from '@/domain/library/names';
import {
  completed,
  diskBytes,
  folderOf,
  setsOf,
  SPARE_BYTES,
  withAreas,
  type KeptArea,
  type TileSet,
} from '@/domain/tiles/keptAreas';
import { holdsTile, tileCount, tilesFrom } from '@/domain/tiles/pyramid';
import { Refusal } from '@/utils/refusal';
import { createSerial } from '@/utils/serial';
import { sumOf } from '@/utils/sumOf';
import { freeBytes, hasFolder, keptTileBytes, removeFolder, removeKeptTiles, writeKeptTiles } from './keptFiles';
import { editKeptList, keptListChanged, readKeptAreas, readKeptList } from './keptList';
import { planArea, type AreaPlan } from './planArea';

/** Large enough to hide a link's delay, and small enough for a phone to take in between two frames. */
const PACK_BYTES = 500_000;
const RETRY_MS = 5000;
/** The backend's answers once keeping is no longer allowed (403), or its source has changed (409). */
const PLAN_OUTDATED: (number | undefined)[] = [403, 409];

const noRoom = () => new Refusal('Space ran short, so the download was given up. Free some space, then refresh.');

const inTurn = createSerial();
const waiting = new Set<string>();
let signedIn: string | null = null;
let run = new AbortController();
let retry: ReturnType<typeof setTimeout> | undefined;

/** Whether an area's download failed at its last try. */
export const isWaiting = (id: string): boolean => waiting.has(id);

const editAreas = (edit: (areas: KeptArea[]) => KeptArea[]) =>
  editKeptList((list) => withAreas(list, edit(list.areas)));

/** Changes nothing if the user has cancelled or restarted the download meanwhile. */
const editDownload = ({ coming }: KeptArea, edit: (area: KeptArea) => KeptArea) =>
  editAreas((areas) => areas.map((area) => (area.coming[0]?.id === coming[0]?.id ? edit(area) : area)));

/** The sets that store their tiles in the same folder as `set`. */
const sharersOf = (set: TileSet, areas: KeptArea[]) =>
  setsOf(areas).filter((other) => other.id !== set.id && folderOf(other) === folderOf(set));

const anyHolds = (sets: TileSet[], tile: TileId) => sets.some((set) => holdsTile(set, tile));

/** The pack that starts at the set's tile number `first`, less the tiles that `sharers` have stored. */
async function fetchFrom(set: TileSet, first: number, sharers: TileSet[], signal: AbortSignal) {
  const tiles = tilesFrom(set, first, Math.min(MAX_PACK_TILES, Math.ceil(PACK_BYTES / set.tileBytes)));
  const sizes = await Promise.all(
    tiles.map((tile) => (anyHolds(sharers, tile) ? keptTileBytes(folderOf(set), tile) : null)),
  );
  const wanted = tiles.filter((_, index) => !sizes[index]);
  const pack = wanted.length > 0 ? await fetchPack(set, wanted, signal) : [];
  const files = pack.flatMap((bytes, index) => (bytes ? [{ tile: wanted[index]!, bytes }] : []));
  const addedBytes = sumOf([...sizes, ...files.map(({ bytes }) => bytes.length)], (size) => diskBytes(size ?? 0));
  return { files, end: first + tiles.length, addedBytes };
}

async function download(area: KeptArea, signal: AbortSignal): Promise<void> {
  const coming = [...area.coming];
  for (const [index, set] of area.coming.entries()) {
    // A refresh fetches every tile again.
    const sharers = area.kept.length > 0 ? [] : sharersOf(set, await readKeptAreas());
    let next = fetchFrom(set, set.storedCount, sharers, signal);
    while (coming[index]!.storedCount < tileCount(set)) {
      const { files, end, addedBytes } = await next;
      if (signal.aborted) return;
      // The next pack comes in while this one is stored. If it fails, the await above throws.
      next = fetchFrom(set, end, sharers, signal);
      next.catch(() => undefined);

      if ((await freeBytes()) < SPARE_BYTES) throw noRoom();
      await writeKeptTiles(folderOf(set), files).catch(() => Promise.reject(noRoom()));
      coming[index] = { ...set, storedCount: end, storedBytes: coming[index]!.storedBytes + addedBytes };
      waiting.delete(area.id);
      await editDownload(area, (now) => ({ ...now, coming }));
    }
  }
  await editDownload(area, (now) => completed(now, new Date().toISOString()));
}

/** A lost connection leaves the area waiting. A refusal gives the download up, which frees its room for the records. */
async function attempt(area: KeptArea, signal: AbortSignal): Promise<void> {
  try {
    await download(area, signal).catch(async (error: unknown) => {
      if (!PLAN_OUTDATED.includes(statusOf(error))) throw error;
      const { sets } = await planArea(area.bounds, area.kept);
      await editDownload(area, (now) => ({ ...now, coming: sets }));
      await sweep();
      await download({ ...area, coming: sets }, signal);
    });
  } catch (error) {
    if (error instanceof Refusal) {
      await editAreas((areas) =>
        areas.map((each) => (each.id === area.id ? { ...each, coming: [], problem: error.message } : each)),
      );
      await sweep();
    } else if (!signal.aborted) {
      waiting.add(area.id);
      keptListChanged.emit();
    }
  }
}

/** Deletes the tiles of dropped sets, except those that another set holds. */
async function sweep(): Promise<void> {
  const { areas, dropped } = await readKeptList();
  for (const set of dropped) {
    const folder = folderOf(set);
    const sharers = sharersOf(set, areas);
    const isUnwanted = (tile: TileId) => !anyHolds(sharers, tile);
    // Even a folder that goes as a whole is emptied first, since a browser is slow to give its room back otherwise.
    const count = sharers.length > 0 ? tileCount(set) : set.storedCount + MAX_PACK_TILES;
    for (let first = 0; first < count; first += MAX_PACK_TILES) {
      await removeKeptTiles(folder, tilesFrom(set, first, MAX_PACK_TILES).filter(isUnwanted));
    }
    if (sharers.length === 0) await removeFolder(folder);
    await editKeptList((list) => ({ ...list, dropped: list.dropped.filter(({ id }) => id !== set.id) }));
  }
}

/** The system's backup brings the list to a new phone, but no tile. */
async function noteLostTiles(): Promise<void> {
  for (const area of await readKeptAreas()) {
    const begun = setsOf([area]).filter(({ storedCount }) => storedCount > 0);
    if ((await Promise.all(begun.map((set) => hasFolder(folderOf(set))))).every(Boolean)) continue;
    const lost = { ...area, kept: [], coming: [], problem: 'Its tiles are not on this device. Refresh it.' };
    await editAreas((areas) => areas.map((each) => (each.id === area.id ? lost : each)));
  }
}

/** Stops the running download, then deletes and downloads whatever the stored list calls for. */
function restart(): void {
  run.abort();
  clearTimeout(retry);
  const { signal } = (run = new AbortController());
  const downloads = async () =>
    (await readKeptAreas()).filter(({ account, coming }) => account === signedIn && coming.length > 0);

  async function work(): Promise<boolean> {
    if (signal.aborted) return true;
    await noteLostTiles();
    await sweep();
    for (const area of await downloads()) await attempt(area, signal);
    await sweep();
    return (await downloads()).length === 0;
  }
  void inTurn(work)
    .catch(() => false)
    .then((finished) => {
      if (!finished && !signal.aborted) retry = setTimeout(restart, RETRY_MS);
    });
}

/** Carries on with the account's downloads. Returns the call that stops them. */
export function carryOnKeeping(account: string): () => void {
  signedIn = account;
  restart();
  return () => {
    signedIn = null;
    run.abort();
    clearTimeout(retry);
  };
}

const change = (edit: (areas: KeptArea[]) => KeptArea[]) => editAreas(edit).then(restart);

export async function keepArea(account: string, name: string, { bounds, sets }: AreaPlan): Promise<void> {
  const area = { id: randomUUID(), account, name: validName(name), bounds, kept: [], keptAt: null, problem: null };
  await change((areas) => [{ ...area, coming: sets }, ...areas]);
}

/** Downloads the area again. What is kept serves until that is whole. */
export async function refreshArea({ id, bounds, kept }: KeptArea): Promise<void> {
  const { sets } = await planArea(bounds, kept);
  await change((areas) => areas.map((area) => (area.id === id ? { ...area, coming: sets, problem: null } : area)));
}

/** An area that was never whole goes with its download. */
export const cancelDownload = (id: string): Promise<void> =>
  change((areas) =>
    areas.flatMap((area) => (area.id !== id ? [area] : area.kept.length > 0 ? [{ ...area, coming: [] }] : [])),
  );

export const removeArea = (id: string): Promise<void> => change((areas) => areas.filter((area) => area.id !== id));

/** Resolves once the tiles are gone, apart from those that another account keeps. */
export async function eraseKeptAreas(account: string): Promise<void> {
  await editAreas((areas) => areas.filter((area) => area.account !== account));
  run.abort();
  await inTurn(sweep).finally(restart);
}
