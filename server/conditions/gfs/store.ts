import { mkdirSync, readdirSync, statSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { hourAt } from '@field-mapping/contract/conditions';
import { LRUCache } from 'lru-cache';
import type { HourGrids, Warn } from '../sources';
import { readHour, usableCycles } from './nomads';

const MEGABYTE = 2 ** 20;
/** What a file takes on disk beyond its length, at most. */
const BLOCK_BYTES = 4096;

interface StoredHour {
  name: string;
  hour: number;
  cycle: number;
}

/** The newest download of each hour of each region: on disk as NOAA sent it, and decoded in memory. */
export class HourStore {
  private readonly files: LRUCache<string, StoredHour>;
  private readonly decoded: LRUCache<string, HourGrids, StoredHour>;

  constructor(
    private readonly folder: string,
    private readonly warn: Warn,
    { diskBytes = 512 * MEGABYTE, memoryBytes = 128 * MEGABYTE } = {},
  ) {
    this.decoded = new LRUCache({
      maxSize: memoryBytes,
      sizeCalculation: (grids) => Object.values(grids).reduce((sum, { values }) => sum + values.byteLength, 0),
      ignoreFetchAbort: true,
      fetchMethod: async (name, _, { context }) => readHour(await readFile(join(folder, name)), context.hour),
    });
    this.files = new LRUCache({
      maxSize: diskBytes,
      dispose: ({ name }) => {
        this.decoded.delete(name);
        rm(join(folder, name), { force: true }).catch((error) => warn('GFS cache', error));
      },
    });

    mkdirSync(folder, { recursive: true });
    for (const name of readdirSync(folder).sort()) {
      const [, regionId, hour, cycle] = /^(.+)_(\d+)_(\d+)\.grib2$/.exec(name) ?? [];
      if (regionId) this.index(regionId, { name, hour: +hour!, cycle: +cycle! }, statSync(join(folder, name)).size);
    }
    this.sweep();
  }

  /** The cycle that an hour comes from, if it is held and not too old to serve. */
  cycleOf(regionId: string, hour: number): number | undefined {
    const cycle = this.files.peek(`${regionId}_${hour}`)?.cycle;
    return cycle !== undefined && cycle >= usableCycles(Date.now())[2] ? cycle : undefined;
  }

  async read(regionId: string, hour: number): Promise<HourGrids | undefined> {
    const key = `${regionId}_${hour}`;
    const stored = this.files.get(key);
    if (!stored || this.cycleOf(regionId, hour) === undefined) return undefined;
    try {
      return this.decoded.get(stored.name) ?? (await this.decoded.fetch(stored.name, { context: stored }));
    } catch (error) {
      // Forgetting a damaged or lost file has it downloaded again.
      this.warn('GFS cache', error);
      if (this.files.peek(key) === stored) this.files.delete(key);
      return undefined;
    }
  }

  /** Rejects a file that is not a whole copy of that hour. On a full disk the hour still serves from memory. */
  async write(regionId: string, hour: number, cycle: number, file: Buffer): Promise<void> {
    const grids = readHour(file, hour);
    const name = `${regionId}_${hour}_${cycle}.grib2`;
    // The operator may delete the cache at any time.
    await mkdir(this.folder, { recursive: true })
      .then(() => writeFile(join(this.folder, name), file))
      .catch((error) => this.warn('GFS cache', error));
    this.index(regionId, { name, hour, cycle }, file.length);
    this.decoded.set(name, grids);
  }

  /** Removes old cycles and hours that have passed. */
  sweep(): void {
    const [, , oldestCycle] = usableCycles(Date.now());
    for (const [key, { hour, cycle }] of [...this.files]) {
      if (cycle < oldestCycle || hour < hourAt(Date.now()) - 1) this.files.delete(key);
    }
  }

  private index(regionId: string, stored: StoredHour, bytes: number): void {
    this.files.set(`${regionId}_${stored.hour}`, stored, { size: bytes + BLOCK_BYTES });
  }
}
