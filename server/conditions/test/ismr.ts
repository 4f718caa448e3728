import { mkdirSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

export function ismrRow({ minutesAgo = 1, total, correction = 0, elevation = 45, lockS = 900 }) {
  const gpsS = Math.round((Date.now() - Date.UTC(1980, 0, 6)) / 1000) + 18 - minutesAgo * 60;
  const cells = [Math.floor(gpsS / 604_800), gpsS % 604_800, 12, 628, 140, elevation, 46.1, total, correction];
  return [...cells, ...Array(15).fill('nan'), lockS, 'nan', 0.5].map((cell) => `${cell}`.padStart(6)).join(',');
}

export function writeStation(ismrDir, name, place, text, { gzipped = false } = {}) {
  mkdirSync(join(ismrDir, name, 'today'), { recursive: true });
  writeFileSync(join(ismrDir, name, 'station.json'), typeof place === 'string' ? place : JSON.stringify(place));
  const file = join(ismrDir, name, 'today', gzipped ? 'hour.ismr.gz' : 'hour.ismr');
  writeFileSync(file, gzipped ? gzipSync(text) : text);
  utimesSync(file, new Date(), new Date());
}
