// A row of the library, or a record of a file, in the one form in which the two are compared.
import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { Placed } from '@/domain/library/folderTree';
import { identityKey } from '@/domain/library/keys';
import type { Bounds } from '@/types/geometry';
import type { MeasurementKind } from '@/types/measurement';
import type { Part } from '@/types/shape';
import { groupBy } from '@/utils/groups';

/** A record's `id` is the one that its row would get, and its `folderId` is another record's or a row's. */
export interface Entry extends Placed {
  /** What identifies it on every device: its first id, the ids of what it was split or merged from, and import tags. */
  ids: string[];
  notes: string;
  /** Equal for equal points, or for equal frames of GeoPDFs. A folder's is empty. */
  digest: string;
  /** A folder has none. */
  bounds?: Bounds;
  /** A measurement's area, or else its length. */
  size?: number;
}

export interface LocalEntry extends Entry {
  /** Its Undo can still bring it back. */
  deleted: boolean;
  imported: boolean;
}

/**
 * A tag says from which file, and under which name in it, a row was imported. Other files have the same names, so a tag
 * tells only together with the ground.
 */
export const tagOf = (...names: string[]): string => `file:${JSON.stringify(names)}`;
export const isTag = (id: string): boolean => id.startsWith('file:');

/** To the centimetre, since another phone's arithmetic may differ in the last digits. */
const rounded = (degrees: number) => Math.round(degrees * 1e7);

/** Heights are left out, since they are filled in later. */
export function digestOf(kind: MeasurementKind, parts: Part[]): string {
  const numbers = [Number(kind === 'area')];
  for (const { outline, cutouts } of parts) {
    const rings = [outline, ...cutouts].filter(({ length }) => length > 0);
    numbers.push(rings.length);
    for (const ring of rings) {
      numbers.push(ring.length);
      for (const { lat, lon } of ring) numbers.push(rounded(lat), rounded(lon));
    }
  }
  return bytesToHex(md5(new Uint8Array(Int32Array.from(numbers).buffer)));
}

/** Shapes with different boxes differ, so their points need not be read. */
export const boxKey = ({ north, south, east, west }: Bounds): string => [north, south, east, west].map(rounded).join();

/** Widens a box, so that a line running due north, whose box has no width, still matches after a small move. */
const MARGIN = 0.1;

function holdsCentreOf(box: Bounds, other: Bounds): boolean {
  const [height, width] = [box.north - box.south, box.east - box.west];
  const margin = MARGIN * Math.max(height, width);
  return (
    Math.abs(other.north + other.south - box.north - box.south) / 2 <= height / 2 + margin &&
    Math.abs(other.east + other.west - box.east - box.west) / 2 <= width / 2 + margin
  );
}

/** True of two versions of a field, and not of neighbours. */
export const onSameGround = ({ bounds: one }: Entry, { bounds: other }: Entry): boolean =>
  !!one && !!other && (holdsCentreOf(one, other) || holdsCentreOf(other, one));

/** What a field keeps when a client files it anew: its points, or its name. Either tells only on the same ground. */
export const traitsOf = ({ digest, name }: Entry): string[] => [digest, `name:${identityKey(name)}`];

/** Whether `other` has the same points as `version` and includes its notes, so that it can replace it with no loss. */
export const covers = (other: Entry, version: Entry): boolean =>
  other.digest === version.digest && other.notes.includes(version.notes);

/** Gives the entries that have any of the keys asked for. */
export function indexBy<T>(entries: T[], keysOf: (entry: T) => string[]): (keys: string[]) => T[] {
  const byKey = groupBy(entries, keysOf);
  return (keys) => keys.flatMap((key) => byKey.get(key) ?? []);
}

/** Gives the folders around an entry, outermost first. */
export function pathsIn<T extends Entry>(folders: T[]): (entry: Pick<Entry, 'folderId'>) => T[] {
  const byId = new Map<string | null, T>(folders.map((folder) => [folder.id, folder]));
  return function pathOf({ folderId }): T[] {
    const folder = byId.get(folderId);
    return folder ? [...pathOf(folder), folder] : [];
  };
}
