// Areas whose imagery and terrain a device keeps for use with no signal.
import { extentSchema, TILE_LAYERS, type Extent, type TileInfo, type TileLayer } from '@field-mapping/contract/tiles';
import { z } from 'zod';
import { formatNumber } from '@/domain/units';
import type { Bounds } from '@/types/geometry';
import { Refusal } from '@/utils/refusal';
import { sumOf } from '@/utils/sumOf';
import { clipBounds, tileCount } from './pyramid';

const MAX_AREA_BYTES = 2e9;
/** Left free for the records, however much room an area needs. */
export const SPARE_BYTES = 50e6;
const DISK_BLOCK_BYTES = 4096;

const tileSetSchema = extentSchema.extend({
  id: z.string(),
  layer: z.enum(TILE_LAYERS),
  revision: z.string(),
  attribution: z.string(),
  /** The mean size of a few of its tiles, from which the whole is estimated. */
  tileBytes: z.number(),
  /** How many of its tiles, in the pyramid's order, are stored, and the room that they take. */
  storedCount: z.int(),
  storedBytes: z.number(),
});
/** One layer of an area, from one source. */
export type TileSet = z.infer<typeof tileSetSchema>;

const areaSchema = z.object({
  id: z.string(),
  account: z.string(),
  name: z.string(),
  bounds: extentSchema.shape.bounds,
  /** Sets that are fully downloaded. The map keeps using them during a refresh. */
  kept: z.array(tileSetSchema),
  keptAt: z.string().nullable(),
  /** Sets that are being downloaded. */
  coming: z.array(tileSetSchema),
  /** Why the last download was given up. */
  problem: z.string().nullable(),
});
export type KeptArea = z.infer<typeof areaSchema>;

/** The device's areas, and the sets whose files have yet to be deleted. */
export const keptListSchema = z.object({ areas: z.array(areaSchema), dropped: z.array(tileSetSchema) });
export type KeptList = z.infer<typeof keptListSchema>;

/** Sets from one source share a folder, so a tile of overlapping areas is one file. */
export const folderOf = ({ layer, revision }: Pick<TileSet, 'layer' | 'revision'>): string => `${layer}-${revision}`;

export const setsOf = (areas: KeptArea[]): TileSet[] => areas.flatMap(({ kept, coming }) => [...kept, ...coming]);

/** The whole sets of a layer, the latest first. */
export const keptSets = (areas: KeptArea[], layer: TileLayer): TileSet[] =>
  [...areas]
    .sort((a, b) => ((a.keptAt ?? '') < (b.keptAt ?? '') ? 1 : -1))
    .flatMap(({ kept }) => kept.filter((set) => set.layer === layer));

/** A map layer for each source of kept imagery, from the bottom up. Its id changes when it needs drawing anew. */
export function keptLayers(areas: KeptArea[]) {
  const whole = keptSets(areas, 'base');
  const sets = [...whole, ...areas.flatMap(({ coming }) => coming.filter(({ layer }) => layer === 'base'))];
  return [...new Set(sets.map(folderOf))].reverse().map((folder) => {
    const own = sets.filter((set) => folderOf(set) === folder);
    const edges = (side: keyof Bounds) => own.map(({ bounds }) => bounds[side]);
    return {
      id: own.map((set) => (whole.includes(set) ? set.id : `${set.id} so far`)).join(),
      folder,
      maxZoom: own[0]!.maxZoom,
      bounds: {
        north: Math.max(...edges('north')),
        south: Math.min(...edges('south')),
        east: Math.max(...edges('east')),
        west: Math.min(...edges('west')),
      },
    };
  });
}

/** The list with `areas` for its own. Sets that no area has any more are noted as dropped. */
export function withAreas(list: KeptList, areas: KeptArea[]): KeptList {
  const held = new Set(setsOf(areas).map(({ id }) => id));
  return { areas, dropped: [...list.dropped, ...setsOf(list.areas).filter(({ id }) => !held.has(id))] };
}

/** The area once its download is whole. A layer of which the backend had no tile stays as it was. */
export function completed(area: KeptArea, keptAt: string): KeptArea {
  const found = area.coming.filter((set) => set.storedBytes > 0);
  if (found.length === 0) return { ...area, coming: [], problem: area.coming.map(noneHere).join(' ') };
  const unreplaced = area.kept.filter(({ layer }) => !found.some((set) => set.layer === layer));
  return { ...area, kept: [...found, ...unreplaced], coming: [], keptAt };
}

export const diskBytes = (fileBytes: number): number => Math.ceil(fileBytes / DISK_BLOCK_BYTES) * DISK_BLOCK_BYTES;

export const expectedBytes = (sets: TileSet[]): number => sumOf(sets, (set) => tileCount(set) * set.tileBytes);

export const storedBytes = (sets: TileSet[]): number => sumOf(sets, (set) => set.storedBytes);

export const percentStored = (sets: TileSet[]): number =>
  Math.floor((100 * sumOf(sets, (set) => set.storedCount)) / sumOf(sets, tileCount));

const NOUNS = { base: 'imagery', terrain: 'terrain' };

export const noneHere = ({ layer }: { layer: TileLayer }): string => `Your server has no ${NOUNS[layer]} here.`;

export const formatLayers = (sets: TileSet[]): string =>
  sets
    .map(({ layer }) => NOUNS[layer])
    .sort()
    .join(' and ');

/** In the decimal units that a phone's settings use. */
export function formatBytes(bytes: number): string {
  const [size, unit] = bytes >= 1e12 ? [1e12, 'TB'] : bytes >= 1e9 ? [1e9, 'GB'] : [1e6, 'MB'];
  return `${formatNumber(Math.max(0.1, bytes / size), bytes < 10 * size ? 1 : 0)} ${unit}`;
}

export function refuseTooLarge(bytes: number, freeBytes: number): void {
  const roomBytes = Math.max(0, freeBytes - SPARE_BYTES);
  const need = `This area would take about ${formatBytes(bytes)}`;
  if (bytes > MAX_AREA_BYTES) {
    throw new Refusal(`${need}, and the limit is ${formatBytes(MAX_AREA_BYTES)}. Zoom in, and keep it in parts.`);
  }
  if (bytes > roomBytes) {
    throw new Refusal(`${need}, and this device has room for ${formatBytes(roomBytes)}. Zoom in, or free some space.`);
  }
}

export type OfferedSet = Extent & Pick<TileSet, 'layer' | 'revision' | 'attribution'>;

/** For each layer, what the backend lets a device keep within `view`, or a sentence that says why it offers nothing. */
export function offerFor({ base, terrain }: TileInfo, view: Bounds): (OfferedSet | string)[] {
  if (!base.imagery && !terrain) throw new Refusal('Your server has no imagery and no terrain to keep.');
  const imagery = base.imagery && base.extent ? { ...base, ...base.extent } : null;
  return TILE_LAYERS.map((layer) => {
    const [source, noun] = [layer === 'base' ? imagery : terrain, NOUNS[layer]];
    if (!source) return `Your server has no ${noun}.`;
    const { keepable, revision, attribution, minZoom, maxZoom } = source;
    if (!keepable) return `Your server does not allow its ${noun} to be kept.`;
    const bounds = clipBounds(view, source.bounds);
    if (!bounds) return noneHere({ layer });
    return { layer, revision, attribution, bounds, minZoom, maxZoom };
  });
}
