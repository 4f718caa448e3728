import fastq from 'fastq';
import { setImmediate, setTimeout } from 'node:timers/promises';

/** A map counts as in use for this long after it asked for a tile. */
const MAP_IN_USE_MS = 1000;
/** Meanwhile a download rests this many times as long as it worked, which leaves maps three quarters of the time. */
const REST_PER_WORK = 3;

/** Makes the tiles of bulk downloads, `width` at a time, and gives way to maps. */
export function createBulkQueue<T>(width: number) {
  let mapAskedAtMs = -Infinity;
  const queue = fastq.promise(async (make: () => Promise<T>) => {
    const startMs = performance.now();
    const made = await make();
    const endMs = performance.now();
    await (endMs - mapAskedAtMs < MAP_IN_USE_MS ? setTimeout(REST_PER_WORK * (endMs - startMs)) : setImmediate());
    return made;
  }, width);
  return { push: queue.push, giveWay: () => void (mapAskedAtMs = performance.now()) };
}
