import { distanceM } from '../src/domain/geodesy/geodesic';
import { measure } from '../src/domain/geodesy/measure';
import { onePart } from '../src/domain/geodesy/parts';
import { cornerOf, isUsable } from '../src/domain/recording/goodFix';
import type { Fix, MeasurementKind, Point } from '../src/types/measurement';
import { lap, noisyTrack, normalsFrom, passes, placeAt, START_MS, straight, type Route } from './tracks';

export const WITH_MIDDLE: Route = [0, 250, 500].map((y) => [0, y]);

/** A point for each fix of 20 m or better that lies 2 m from the last point. */
export function plainRule(fixes: Fix[]): Point[] {
  const points: Point[] = [];
  for (const fix of fixes.filter(isUsable)) {
    if (points.length === 0 || distanceM(points.at(-1)!, fix) >= 2) points.push(cornerOf(fix));
  }
  return points;
}

export const moved = (fixes: Fix[], indexes: number[], place: Partial<Fix>) =>
  fixes.map((fix, i) => (indexes.includes(i) ? { ...fix, ...place } : fix));

const changed = (fixes: Fix[], first: number, count: number, change: (fix: Fix, i: number) => Partial<Fix>) =>
  fixes.map((fix, i) => (i >= first && i < first + count ? { ...fix, ...change(fix, i) } : fix));

/** So many fixes are stuck within a metre of a place `eastM` off. */
export const thrown = (fixes: Fix[], first: number, count: number, eastM: number) =>
  changed(fixes, first, count, (_, i) => placeAt(eastM + Math.sin(i * i), Math.cos(i * i * i), fixes[first]));

/** As a simulator sends a track: a few uneven hundredths of a second between fixes. */
export const spedUp = (fixes: Fix[]) => fixes.map((fix, i) => ({ ...fix, t: START_MS + 40 * i + ((i * 17) % 37) }));

/** As a receiver gives them that does no smoothing of its own. */
function jittery(route: Route, seed: number): Fix[] {
  const normal = normalsFrom(seed);
  return noisyTrack(route, { receiver: 'perfect' }).map((fix) => ({ ...fix, ...placeAt(normal(), normal(), fix) }));
}

/** 200 m walked, 2 km driven in 100 s, and 100 m walked. */
function withDrive(seed: number): Fix[] {
  const leg = (fromM: number, lengthM: number, speedMs: number) =>
    noisyTrack(straight(lengthM), { seed: seed + fromM, speedMs, origin: placeAt(0, fromM) });
  const fixes = [...leg(0, 200, 1.3), ...leg(200, 2000, 20), ...leg(2200, 100, 1.3)];
  return fixes.map((fix, i) => ({ ...fix, t: START_MS + 1000 * i }));
}

/** These fixes give the position of the one before. */
export const repeating = (fixes: Fix[], repeats: (i: number) => boolean) => {
  let held = fixes[0];
  return fixes.map((fix, i) => (repeats(i) ? { ...fix, lat: held.lat, lon: held.lon } : (held = fix)));
};

export const rounded = (fixes: Fix[], decimals: number) =>
  fixes.map((fix) => ({ ...fix, lat: +fix.lat.toFixed(decimals), lon: +fix.lon.toFixed(decimals) }));

/** In every 50 fixes, so many in a row lie 10 to 45 m to one side. */
const spiking = (fixes: Fix[], count: number) =>
  changed(fixes, 20, fixes.length, (fix, i) => {
    const [awayM, turn] = [10 + ((Math.floor(i / 50) * 13) % 36), Math.floor(i / 50)];
    return i % 50 < count ? placeAt(awayM * Math.cos(turn), awayM * Math.sin(turn), fix) : {};
  });

/** Five fixes for each: on the way to the next, give or take 20 cm. */
function fiveASecond(fixes: Fix[], seed: number): Fix[] {
  const normal = normalsFrom(seed);
  return fixes.slice(1).flatMap((next, i) =>
    [0, 0.2, 0.4, 0.6, 0.8].map((share) => {
      const between = (key: 'lat' | 'lon' | 't') => fixes[i][key] + share * (next[key] - fixes[i][key]);
      const place = { lat: between('lat'), lon: between('lon') };
      return { ...next, t: between('t'), ...placeAt(0.2 * normal(), 0.2 * normal(), place) };
    }),
  );
}

const every = (seconds: number, fixes: Fix[]) => fixes.filter((_, i) => i % seconds === 0 || i === fixes.length - 1);
const walk = (seed: number, options = {}) => noisyTrack(straight(500), { seed, ...options });
const longWalk = (seed: number) => noisyTrack(straight(1000), { seed });
const stand = (seed: number, corner = 1) => noisyTrack(WITH_MIDDLE, { seed, stands: { [corner]: 600 } });

interface Walk {
  name: string;
  kind: MeasurementKind;
  /** In metres or square metres. */
  truth: number;
  mostErrorPct: number;
  track: (seed: number) => Fix[];
}

const measuring =
  (kind: MeasurementKind, truth: number) =>
  (name: string, mostErrorPct: number, track: Walk['track']): Walk => ({ name, kind, truth, mostErrorPct, track });
const line = (lengthM: number) => measuring('distance', lengthM);
const [way, plot] = [line(500), measuring('area', 400)];

export function meanErrorPct({ kind, truth }: Walk, results: Point[][]): number {
  const sizes = results.map((points) => measure(kind, onePart(points)).figures).map((f) => f.areaM2 ?? f.lengthM);
  return sizes.reduce((sum, size) => sum + Math.abs(size / truth - 1), 0) * (100 / sizes.length);
}

/** Kinds of walk, 500 m long unless said, each with the mean error that the recorder has to stay under. */
export const WALKS = [
  way('walked', 1.5, (seed) => walk(seed)),
  way('walked with a poor receiver', 3, (seed) => walk(seed, { receiver: 'poor' })),
  way('walked with a jittery receiver', 1, (seed) => jittery(straight(500), seed)),
  way('crept at 0.3 m/s', 8, (seed) => walk(seed, { speedMs: 0.3 })),
  way('driven', 1, (seed) => walk(seed, { speedMs: 14 })),
  way('round a square', 1.5, (seed) => noisyTrack(lap(125), { seed })),
  way('across the antimeridian', 1.5, (seed) => noisyTrack(lap(125), { seed, origin: { lat: -17, lon: 179.9995 } })),
  way('over the pole', 1.5, (seed) => walk(seed, { origin: { lat: 89.998, lon: 10 } })),
  way('ten minutes of standing', 2.5, (seed) => stand(seed)),
  way('that standing, a new position every 3 s', 2.5, (seed) => repeating(stand(seed), (i) => i % 3 > 0)),
  way('that standing, frozen but for hops', 2.5, (seed) =>
    repeating(stand(seed), (i) => i > 193 && i < 793 && i % 40 > 0),
  ),
  way('that standing, to five decimals', 2.5, (seed) => rounded(stand(seed), 5)),
  way('that standing, five fixes a second', 2.5, (seed) => fiveASecond(stand(seed), seed)),
  way('that standing, with spikes', 2.5, (seed) => spiking(stand(seed), 1)),
  way('spikes of 10 to 45 m', 1.5, (seed) => spiking(walk(seed), 1)),
  way('those spikes, four fixes long', 1.5, (seed) => spiking(walk(seed), 4)),
  way('those spikes, a fix every 3 s', 1.5, (seed) => spiking(every(3, walk(seed)), 1)),
  way('every fifth fix from a coarser source', 1.5, (seed) =>
    changed(walk(seed), 1, 380, (fix, i) => (i % 5 ? {} : { ...placeAt(15, 10 * Math.sin(i), fix), accuracyM: 18 })),
  ),
  way('one far position repeated for two minutes at the start', 1.5, (seed) =>
    changed(noisyTrack(WITH_MIDDLE, { seed, stands: { 0: 120 } }), 0, 120, () => placeAt(800, 0)),
  ),
  way('ten minutes adrift far off at the start', 1.5, (seed) =>
    changed(stand(seed, 0), 0, 600, (fix) => ({ ...placeAt(3000, 0, fix), accuracyM: 5 })),
  ),
  way('no accuracy on every third fix', 1.5, (seed) =>
    walk(seed).map((fix, i) => (i % 3 === 2 ? { ...fix, accuracyM: null } : fix)),
  ),
  way('a fix every 6 s', 1, (seed) => every(6, walk(seed))),
  way('a minute of blocked sky', 8, (seed) => walk(seed, { blockedS: [150, 210] })),
  way('sped up by a simulator', 1.5, (seed) => spedUp(walk(seed))),
  way('one fix 80 m off', 1.5, (seed) => thrown(walk(seed), 200, 1, 80)),
  way('12 fixes 300 m off', 1.5, (seed) => thrown(walk(seed), 200, 12, 300)),
  way('every seventh fix 100 m off', 1.5, (seed) =>
    changed(walk(seed), 1, 380, (fix, i) => (i % 7 ? {} : placeAt(100, 0, fix))),
  ),
  way('40 fixes scattered 400 m off', 1.5, (seed) =>
    changed(walk(seed), 150, 40, (fix, i) => placeAt(400 * Math.sin(i * i), 400 * Math.cos(i * i), fix)),
  ),
  way('two minutes shifted by 200 m', 1.5, (seed) => changed(walk(seed), 120, 120, (fix) => placeAt(200, 0, fix))),
  way('ten minutes far off at the start', 1.5, (seed) => thrown(stand(seed, 0), 0, 600, 3000)),
  way('ten minutes far off at the end', 1.5, (seed) => thrown(stand(seed, 2), 386, 600, 300)),
  way('frozen in a tunnel until near the end', 1.5, (seed) => {
    const fixes = walk(seed, { speedMs: 8 });
    return changed(fixes, 25, 33, ({ t }) => ({ ...fixes[25], t }));
  }),
  line(1000)('1 km, eight minutes of it far off', 1.5, (seed) => thrown(longWalk(seed), 150, 480, 300)),
  line(2300)('a drive between two walks', 1, withDrive),
  line(2300)('that drive in a tunnel', 1, (seed) => withDrive(seed).toSpliced(154, 100)),
  line(2300)('that tunnel, with wild fixes at its end', 1, (seed) =>
    thrown(withDrive(seed).toSpliced(154, 100), 154, 5, 400),
  ),
  line(138)('ten rows of 12 m', 8, (seed) => noisyTrack(passes(10, 12, 2), { seed })),
  plot('a 20 m plot', 15, (seed) => noisyTrack(lap(20), { seed })),
  plot('a 20 m plot, crept', 25, (seed) => noisyTrack(lap(20), { seed, speedMs: 0.4 })),
  plot('a 20 m plot, driven', 10, (seed) => noisyTrack(lap(20), { seed, speedMs: 4.5 })),
  plot('a 20 m plot, jittery receiver', 5, (seed) => jittery(lap(20), seed)),
  plot('a 20 m plot, a fix every 7 s', 18, (seed) => every(7, noisyTrack(lap(20), { seed }))),
];
