import { tileInfoSchema, type TileInfo } from '@field-mapping/contract/tiles';
import { z } from 'zod';
import { publicApi } from '@/api/client';
import { readDeviceValue, writeDeviceValue } from '@/services/storage/preferences';

const KEY = 'tileInfo';

/** What the backend last said about its tiles, or null if it was never reached. */
export function rememberedTileInfo(): Promise<TileInfo | null> {
  return readDeviceValue(KEY, tileInfoSchema);
}

/** Asks the backend and remembers its answer. Rejects offline. */
export async function fetchTileInfo(): Promise<TileInfo> {
  const info = tileInfoSchema.parse((await publicApi.get('/tiles/info')).data);
  if (JSON.stringify(info) !== JSON.stringify(await rememberedTileInfo())) await writeDeviceValue(KEY, info);
  return info;
}

const HINT_KEY = 'imageryHintRead';

export const wasImageryHintRead = async (): Promise<boolean> => (await readDeviceValue(HINT_KEY, z.boolean())) === true;

export const markImageryHintRead = (): Promise<void> => writeDeviceValue(HINT_KEY, true);
