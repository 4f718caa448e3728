// A phone's cloud backup brings a GeoPDF's record, but not its files.
import { read } from '@/services/storage/database';
import { moveStoredMap } from './files';
import { readLayers, type NewGeoPdf } from './records';

/** A centimetre: another phone's arithmetic may differ in the last digits. */
const SAME_DEG = 1e-7;
const SIDES = ['north', 'south', 'east', 'west'] as const;

/**
 * Gives each map's files to the record that lacks them, which thereby keeps its name, folder and opacity. Returns the
 * maps
 * that have no such record. The place alone does not settle it, since a farm's soil and yield maps share one frame.
 */
export async function refillMissing(account: string, maps: NewGeoPdf[], pickedForId?: string): Promise<NewGeoPdf[]> {
  const missing = new Set((await read((sql) => readLayers(sql, account))).filter((layer) => layer.missing));
  const fresh: NewGeoPdf[] = [];
  for (const map of maps) {
    const alike = [...missing].filter(
      ({ bounds, maxZoom }) =>
        maxZoom === map.maxZoom && SIDES.every((side) => Math.abs(bounds[side] - map.bounds[side]) < SAME_DEG),
    );
    const owner =
      alike.find(({ name }) => name === map.name) ??
      alike.find(({ id, name }) => id === pickedForId && !maps.some((other) => other.name === name));
    if (owner) {
      missing.delete(owner);
      await moveStoredMap(map.id, owner.id);
    } else fresh.push(map);
  }
  return fresh;
}
