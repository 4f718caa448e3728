// The pictures under a report's map: the base imagery, and over it the GeoPDFs that the Map tab shows.
import { toBase64 } from '@exodus/bytes/base64.js';
import { keyOf, type TileId } from '@field-mapping/contract/tiles';
import { boundsInView } from '@/domain/map/viewport';
import { keptSets } from '@/domain/tiles/keptAreas';
import { clipBounds, holdsPlace, tilesFrom } from '@/domain/tiles/pyramid';
import { readTileBase64 } from '@/services/geopdf/files';
import { readLayers } from '@/services/geopdf/records';
import { read } from '@/services/storage/database';
import { readKeptAreas } from '@/services/tiles/keptList';
import { deepestBaseZoom, readBaseTile } from '@/services/tiles/readBaseTile';
import { rememberedTileInfo } from '@/services/tiles/tileInfo';
import type { Bounds } from '@/types/geometry';
import type { Viewport } from '@/types/map';
import type { ImageryTile } from '@/types/report';
import { batches } from '@/utils/batches';
import { inTime } from '@/utils/inTime';

const TILES_AT_ONCE = 6;
/** After one stall, only what is on the device is waited for, since sharing needs no connection. */
const WAIT_MS = { connected: 6000, stalled: 250 };
/** In zoom levels. Imagery that is enlarged any more is a smear, and a clean drawing is better. */
const MOST_ENLARGEMENT = 5;
/** On a map of a whole region, even the backend's outline of the world says where the farms lie. */
const REGION_ZOOM = 7;

/** Paper is sharper than a screen: this gives 100 to 200 dots an inch. */
const printZoom = ({ zoom }: Viewport) => Math.ceil(zoom + 0.5);

const tilesOver = (bounds: Bounds, z: number) => tilesFrom({ bounds, minZoom: z, maxZoom: z }, 0, Infinity);

const parentOf = ({ z, x, y }: TileId): TileId => ({ z: z - 1, x: x >> 1, y: y >> 1 });

async function baseCredit(view: Viewport): Promise<string> {
  const kept = keptSets(await readKeptAreas(), 'base').find((set) => holdsPlace(set, view));
  return (kept ?? (await rememberedTileInfo())?.base)?.attribution ?? '';
}

/** The reader gives `take` each tile from the bottom up, and resolves to their credit. `pause` cancels by throwing. */
export function createImageryReader(account: string, pause: () => Promise<void>) {
  let waitMs = WAIT_MS.connected;

  /** Coarser tiles stand in for those that are missing, and come first. */
  async function readBase(tiles: TileId[], leastZoom: number): Promise<ImageryTile[]> {
    if (!tiles[0] || tiles[0].z < leastZoom) return [];
    const found: ImageryTile[] = [];
    const parents = new Map<string, TileId>();
    async function readOne(tile: TileId) {
      const answer = await inTime(Promise.all([readBaseTile(tile)]), waitMs);
      if (!answer) waitMs = WAIT_MS.stalled;
      if (answer?.[0]) found.push({ ...tile, base64: toBase64(answer[0]), opacity: 1 });
      else parents.set(keyOf(parentOf(tile)), parentOf(tile));
    }
    for (const batch of batches(tiles, TILES_AT_ONCE)) {
      await Promise.all(batch.map(readOne));
      await pause();
    }
    return [...(await readBase([...parents.values()], leastZoom)), ...found];
  }

  return async (view: Viewport, take: (tile: ImageryTile) => void): Promise<string> => {
    const bounds = boundsInView(view);
    const credits = new Set<string>();

    const deepest = view.zoom < REGION_ZOOM ? Infinity : await deepestBaseZoom(view);
    const wanted = deepest === null ? [] : tilesOver(bounds, Math.min(deepest, printZoom(view)));
    const base = await readBase(wanted, Math.max(0, view.zoom - MOST_ENLARGEMENT));
    base.forEach(take);
    if (base.length > 0) credits.add(await baseCredit(view));

    const layers = await read((sql) => readLayers(sql, account));
    for (const { name, rasterUri, maxZoom, opacity, ...layer } of layers.reverse()) {
      const shown = layer.visible && !layer.inHiddenFolder && opacity > 0 && clipBounds(bounds, layer.bounds);
      for (const tile of shown ? tilesOver(shown, Math.min(maxZoom, printZoom(view))) : []) {
        const base64 = await readTileBase64(rasterUri, tile);
        await pause();
        if (!base64) continue;
        take({ ...tile, base64, opacity });
        credits.add(name);
      }
    }
    return [...credits].filter(Boolean).join(' · ');
  };
}
