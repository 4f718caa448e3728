import { createReadStream } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { json, text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { S4_MAX_DELAY_MS, S4_WINDOW_MS, type Place } from '@field-mapping/contract/conditions';
import { RADIANS } from '@field-mapping/contract/mercator';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { S4Source, Warn } from '../sources';
import { parseIsmr, type S4Reading } from './ismr';

const REACH_M = 500_000;
/** How far a station's clock may run ahead. */
const CLOCK_SLACK_MS = 2 * 60_000;
const REUSE_MS = 30_000;
/** Holds 15 minutes of 150 signals, with room to spare. */
const TAIL_BYTES = 2 * 2 ** 20;
const MAX_UNZIPPED_BYTES = 64 * 2 ** 20;
/** A file this long with no usable row is in a wrong format. A shorter one may only have begun. */
const MANY_ROWS_BYTES = 20_000;
const ISMR_NAME = /\.ismr(\.gz)?$/i;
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
  /** The highest of its newest 15 minutes of data. */
  peak: S4Reading;
  /** Has reported within the last 15 minutes. */
  live: boolean;
}

/** On a sphere, to 0.5 %. */
function apartM(a: Place, b: Place): number {
  const [latA, latB, lonGap] = [a.lat, b.lat, b.lon - a.lon].map((angle) => angle * RADIANS);
  const cosine = Math.sin(latA!) * Math.sin(latB!) + Math.cos(latA!) * Math.cos(latB!) * Math.cos(lonGap!);
  return EARTH_RADIUS_M * Math.acos(Math.min(1, cosine));
}

async function readTail(file: string, sizeBytes: number): Promise<string> {
  if (!/\.gz$/i.test(file)) return text(createReadStream(file, { start: Math.max(0, sizeBytes - TAIL_BYTES) }));
  const whole = await promisify(gunzip)(await readFile(file), { maxOutputLength: MAX_UNZIPPED_BYTES }).catch(() => {
    throw new Error(`${basename(file)} is not a whole gzip file of at most 64 MB`);
  });
  return whole.subarray(-TAIL_BYTES).toString();
}

/** The readings at the end of a file, if it was written to lately. */
async function readRecent(file: string, sinceMs: number): Promise<S4Reading[]> {
  const { mtimeMs, size } = await stat(file);
  if (mtimeMs < sinceMs) return [];
  const tail = await readTail(file, size);
  const readings = parseIsmr(tail);
  if (readings.length === 0 && tail.length > MANY_ROWS_BYTES)
    throw new Error(`${basename(file)} has no usable ISMR row`);
  return readings;
}

/** A station's peak, unless its data is too old. A file that cannot be read, as while it is moved, is passed over. */
async function readLatest(folder: string, onUnreadable: (error: unknown) => void) {
  const [fromMs, toMs] = [Date.now() - S4_MAX_DELAY_MS - S4_WINDOW_MS, Date.now() + CLOCK_SLACK_MS];
  const names = (await readdir(folder, { recursive: true })).filter((name) => ISMR_NAME.test(name));
  const files = await Promise.all(names.map((name) => readRecent(join(folder, name), fromMs).catch(onUnreadable)));
  const readings = files.flatMap((each) => each ?? []).filter(({ timeMs }) => timeMs <= toMs);
  const newestMs = readings.reduce((newest, { timeMs }) => Math.max(newest, timeMs), 0);
  const [peak] = readings.filter(({ timeMs }) => newestMs - timeMs < S4_WINDOW_MS).sort((a, b) => b.value - a.value);
  const delayMs = Date.now() - newestMs;
  return peak && delayMs <= S4_MAX_DELAY_MS ? { peak, live: delayMs <= S4_WINDOW_MS } : undefined;
}

async function readPosition(folder: string): Promise<Place> {
  const { data } = position.safeParse(await json(createReadStream(join(folder, 'station.json'))).catch(() => null));
  if (!data) throw new Error('It needs a station.json in UTF-8, such as {"lat": -22.12, "lon": -51.41}');
  return data;
}

/** Each folder is a station: its ISMR files, and its position in `station.json`. One with no recent data is left out. */
async function readStations(ismrDir: string, warn: Warn): Promise<Station[]> {
  const stations: Station[] = [];
  for (const name of await readdir(ismrDir)) {
    const folder = join(ismrDir, name);
    const complain = (error: unknown) => warn(`S4 station ${name}`, error);
    try {
      if ((await stat(folder)).isDirectory()) {
        const place = await readPosition(folder);
        const latest = await readLatest(folder, complain);
        if (latest) stations.push({ ...place, name, ...latest });
      } else if (ISMR_NAME.test(name)) {
        throw new Error('Not a folder: each station needs one of its own');
      }
    } catch (error) {
      complain(error);
    }
  }
  return stations;
}

/**
 * S4 at the nearest station within 500 km. If the nearest live station reads higher, that one is given, so that late
 * data cannot hide a disturbance.
 */
export function ismrSource(ismrDir: string, warn: Warn): S4Source {
  const stations = new LRUCache<string, Station[]>({
    max: 1,
    ttl: REUSE_MS,
    fetchMethod: (folder) => readStations(folder, warn),
  });
  return async (place) => {
    const inReach = (await stations.forceFetch(ismrDir))
      .filter((station) => apartM(station, place) <= REACH_M)
      .sort((a, b) => apartM(a, place) - apartM(b, place));
    const [nearest] = inReach;
    if (!nearest) return null;
    const live = inReach.find((station) => station.live);
    const { name, peak } = live && live.peak.value > nearest.peak.value ? live : nearest;
    return { value: Number(peak.value.toFixed(3)), station: name, time: new Date(peak.timeMs).toISOString() };
  };
}
