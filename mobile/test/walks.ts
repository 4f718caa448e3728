import type { Fix } from '../src/types/measurement';
import { lap, noisyTrack, placeAt, START_MS, straight, type Route } from './tracks';

export const WITH_MIDDLE: Route = [0, 250, 500].map((y) => [0, y]);

const withSpeed = (fixes: Fix[], speedMs: number | null) => fixes.map((fix) => ({ ...fix, speedMs }));

export const moved = (fixes: Fix[], indexes: number[], place: Partial<Fix>) =>
  fixes.map((fix, i) => (indexes.includes(i) ? { ...fix, ...place } : fix));

/** As a simulator sends a track: no speed, and a few uneven hundredths of a second between fixes. */
export const spedUp = (fixes: Fix[]) =>
  withSpeed(fixes, null).map((fix, i) => ({ ...fix, t: START_MS + 40 * i + ((i * 17) % 37) }));

const walk = (seed: number, options = {}) => noisyTrack(straight(500), { seed, ...options });
const stand = (seed: number) => noisyTrack(WITH_MIDDLE, { seed, stands: { 1: 600 } });
const way = (name: string, mostErrorPct: number, track: (seed: number) => Fix[]) => ({ name, mostErrorPct, track });

/** Ways of covering 500 m, each with the mean length error that the recorder has to stay under. */
export const NOISY_500_M = [
  way('walked', 1, (seed) => walk(seed)),
  way('walked with a poor receiver', 2, (seed) => walk(seed, { receiver: 'poor' })),
  way('crept', 2, (seed) => walk(seed, { speedMs: 0.3 })),
  way('driven', 1, (seed) => walk(seed, { speedMs: 14 })),
  way('round a square', 1.5, (seed) => noisyTrack(lap(125), { seed })),
  way('with ten minutes of standing', 2.5, stand),
  way('with that standing and no speed', 2.5, (seed) => withSpeed(stand(seed), null)),
  way('with speed always 0', 1, (seed) => withSpeed(walk(seed), 0)),
  way('with a fix every 6 s', 1, (seed) => walk(seed).filter((_, i) => i % 6 === 0)),
  way('with a minute of blocked sky', 5, (seed) => walk(seed, { blockedS: [150, 210] })),
  way('with one fix 80 m off', 1, (seed) => moved(walk(seed), [200], placeAt(80, 260))),
  way('sped up by a simulator', 1, (seed) => spedUp(walk(seed))),
];
