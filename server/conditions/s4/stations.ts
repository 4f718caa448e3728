import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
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
const MANY_ROWS_BYTES = 20_000;
const ISMR_NAME = /\.ismr$/i;
const EARTH_RADIUS_M = 6_371_009;

/** A number, or one in quotes, where a decimal comma may stand. */
const degrees = (least: number, most: number) =>
  z.preprocess(
    (value) => (typeof value === 'string' && value.trim() ? Number(value.replace(',', '.')) : value),
    z.number().min(least).max(most),
  );
const position = z.object({ lat: degrees(-90, 90), lon: degrees(-180, 360) });

interface Station extends Place {
  name: string;
  /** The highest of the last 15 minutes. */
  peak: S4Reading;
}

/** On a sphere, to 0.5 %. */
function apartM(a: Place, b: Place): number {
  const [latA, latB, lonGap] = [a.lat, b.lat, b.lon - a.lon].map((angle) => (angle * Math.PI) / 180);
  const cosine = Math.sin(latA!) * Math.sin(latB!) + Math.cos(latA!) * Math.cos(latB!) * Math.cos(lonGap!);
  return EARTH_RADIUS_M * Math.acos(Math.min(1, cosine));
}

/** The readings at the end of a file, if it was written to lately. */
async function readRecent(file: string, sinceMs: number): Promise<S4Reading[]> {
  const { mtimeMs, size } = await stat(file);
  if (mtimeMs < sinceMs) return [];
  const readings = parseIsmr(await text(createReadStream(file, { start: Math.max(0, size - TAIL_BYTES) })));
  if (readings.length === 0 && size > MANY_ROWS_BYTES) throw new Error(`${basename(file)} has no usable ISMR row`);
  return readings;
}

/** A file that cannot be read, such as one that is being moved away, does not silence the station's others. */
async function readPeak(folder: string, onUnreadable: (error: unknown) => void): Promise<S4Reading | undefined> {
  const [fromMs, toMs] = [Date.now() - WINDOW_MS, Date.now() + CLOCK_SLACK_MS];
  const names = (await readdir(folder, { recursive: true })).filter((name) => ISMR_NAME.test(name));
  const files = await Promise.all(names.map((name) => readRecent(join(folder, name), fromMs).catch(onUnreadable)));
  return files
    .flatMap((readings) => readings ?? [])
    .filter(({ timeMs }) => timeMs >= fromMs && timeMs <= toMs)
    .sort((a, b) => b.value - a.value)[0];
}

async function readPosition(folder: string): Promise<Place> {
  const { data } = position.safeParse(await json(createReadStream(join(folder, 'station.json'))).catch(() => null));
  if (!data) throw new Error('It needs a station.json in UTF-8, such as {"lat": -22.12, "lon": -51.41}');
  return data;
}

/** Each folder is a station: its ISMR files, and its position in `station.json`. Silent ones are left out. */
async function readStations(ismrDir: string, warn: Warn): Promise<Station[]> {
  const stations: Station[] = [];
  for (const name of await readdir(ismrDir)) {
    const folder = join(ismrDir, name);
    const complain = (error: unknown) => warn(`S4 station ${name}`, error);
    try {
      if ((await stat(folder)).isDirectory()) {
        const place = await readPosition(folder);
        const peak = await readPeak(folder, complain);
        if (peak) stations.push({ ...place, name, peak });
      } else if (ISMR_NAME.test(name)) {
        throw new Error('Not a folder: each station needs one of its own');
      }
    } catch (error) {
      complain(error);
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
