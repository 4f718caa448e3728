import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { json, text } from 'node:stream/consumers';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Place, S4Source, Warn } from '../sources';
import { parseIsmr, type S4Reading } from './ismr';

const REACH_M = 500_000;
const WINDOW_MS = 15 * 60_000;
const CLOCK_SLACK_MS = 2 * 60_000;
const REUSE_MS = 30_000;
/** Holds 15 minutes of 150 signals, with room to spare. */
const TAIL_BYTES = 2 * 2 ** 20;
const EARTH_RADIUS_M = 6_371_009;

const position = z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(360) });

interface Station extends Place {
  name: string;
  /** The highest of the last 15 minutes. */
  peak: S4Reading;
}

/** On a sphere, to 0.5 %. */
function apartM(a: Place, b: Place): number {
  const [latA, latB, lonGap] = [a.lat, b.lat, b.lon - a.lon].map((degrees) => (degrees * Math.PI) / 180);
  const cosine = Math.sin(latA!) * Math.sin(latB!) + Math.cos(latA!) * Math.cos(latB!) * Math.cos(lonGap!);
  return EARTH_RADIUS_M * Math.acos(Math.min(1, cosine));
}

async function readPeak(folder: string): Promise<S4Reading | undefined> {
  const nowMs = Date.now();
  const names = (await readdir(folder, { recursive: true })).filter((name) => /\.ismr$/i.test(name));
  const files = await Promise.all(names.map(async (name) => ({ name, stats: await stat(join(folder, name)) })));
  let peak: S4Reading | undefined;
  for (const {
    name,
    stats: { mtimeMs, size },
  } of files) {
    if (mtimeMs < nowMs - WINDOW_MS) continue;
    const tail = await text(createReadStream(join(folder, name), { start: Math.max(0, size - TAIL_BYTES) }));
    for (const reading of parseIsmr(tail)) {
      const recent = reading.timeMs >= nowMs - WINDOW_MS && reading.timeMs <= nowMs + CLOCK_SLACK_MS;
      if (recent && (!peak || reading.value > peak.value)) peak = reading;
    }
  }
  return peak;
}

/** Each folder is a station: its ISMR files, and its position in `station.json`. Silent ones are left out. */
async function readStations(ismrDir: string, warn: Warn): Promise<Station[]> {
  const stations: Station[] = [];
  for (const name of await readdir(ismrDir)) {
    const folder = join(ismrDir, name);
    try {
      if (!(await stat(folder)).isDirectory()) throw new Error('Not a folder: each station needs one of its own');
      const place = position.parse(await json(createReadStream(join(folder, 'station.json'))));
      const peak = await readPeak(folder);
      if (peak) stations.push({ ...place, name, peak });
    } catch (error) {
      warn(`S4 station ${name}`, error);
    }
  }
  return stations;
}

/** The highest S4 of the last 15 minutes at the nearest station within 500 km that is reporting. */
export function ismrSource(ismrDir: string, warn: Warn): S4Source {
  const stations = new LRUCache<string, Station[]>({
    max: 1,
    ttl: REUSE_MS,
    fetchMethod: (folder) => readStations(folder, warn),
  });
  return async (place) => {
    const [nearest] = (await stations.forceFetch(ismrDir))
      .filter((station) => apartM(station, place) <= REACH_M)
      .sort((a, b) => apartM(a, place) - apartM(b, place));
    if (!nearest) return null;
    const { value, timeMs } = nearest.peak;
    return { value: Number(value.toFixed(3)), station: nearest.name, time: new Date(timeMs).toISOString() };
  };
}
