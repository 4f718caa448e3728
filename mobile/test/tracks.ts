import geographiclib from 'geographiclib-geodesic';
import type { Fix, Point } from '../src/types/measurement';

/** Metres east and north of the origin. */
export type Route = [number, number][];

export const ORIGIN = { lat: -15.6, lon: -47.7 };
export const START_MS = Date.UTC(2027, 0, 6, 12);

/** Each axis's error is a slow drift (100 s) plus a quick jitter (3 s), given as standard deviations. */
const RECEIVERS = {
  perfect: { driftM: 0, jitterM: 0, accuracyM: 5 },
  rtk: { driftM: 0.012, jitterM: 0.005, accuracyM: 0.02 },
  good: { driftM: 2, jitterM: 0.3, accuracyM: 3 },
  poor: { driftM: 4, jitterM: 0.5, accuracyM: 6 },
};

export function placeAt(eastM: number, northM: number, origin = ORIGIN) {
  const azimuth = (Math.atan2(eastM, northM) * 180) / Math.PI;
  const { lat2, lon2 } = geographiclib.Geodesic.WGS84.Direct(
    origin.lat,
    origin.lon,
    azimuth,
    Math.hypot(eastM, northM),
  );
  return { lat: lat2!, lon: lon2! };
}

export const byHand = (route: Route, origin = ORIGIN): Point[] =>
  route.map(([x, y]) => ({ ...placeAt(x, y, origin), elevM: null, accuracyM: null, t: null, afterGap: false }));

export const straight = (lengthM: number): Route => [
  [0, 0],
  [0, lengthM],
];

/** Anticlockwise from the origin, and back to it. */
export const lap = (widthM: number, heightM = widthM): Route => [
  [0, 0],
  [widthM, 0],
  [widthM, heightM],
  [0, heightM],
  [0, 0],
];

export const repeated = (route: Route, times: number): Route => Array.from({ length: times }, () => route).flat();

/** East and back again, as a tractor works a field, each pass `spacingM` north of the last. */
export const passes = (count: number, lengthM: number, spacingM: number): Route =>
  Array.from({ length: 2 * count }, (_, i) => [lengthM * (Math.ceil(i / 2) % 2), spacingM * Math.floor(i / 2)]);

/** An irregular field about the origin, a little over 9 radii round. */
export const lobed = (radiusM: number, corners = 200): Route =>
  Array.from({ length: corners + 1 }, (_, i) => {
    const angle = (2 * Math.PI * (i % corners)) / corners;
    const outM = radiusM * (1 + 0.3 * Math.sin(5 * angle) + 0.1 * Math.sin(17 * angle));
    return [outM * Math.cos(angle), outM * Math.sin(angle)];
  });

export function normalsFrom(seed: number): () => number {
  let state = (Math.imul(seed + 1, 0x9e3779b1) >>> 1) % 2147483646 || 1;
  const uniform = () => (state = (state * 48271) % 2147483647) / 2147483647;
  return () => Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
}

/** A first-order Gauss-Markov process, one step a second. */
function wander(normal: () => number, sigmaM: number, memoryS: number): () => number {
  const kept = Math.exp(-1 / memoryS);
  let value = sigmaM * normal();
  return () => (value = kept * value + sigmaM * Math.sqrt(1 - kept * kept) * normal());
}

interface TrackOptions {
  seed?: number;
  receiver?: keyof typeof RECEIVERS;
  speedMs?: number;
  /** Seconds spent standing, by the index of the route's corner. */
  stands?: Record<number, number>;
  /** From and to which second the sky is blocked: up to 20 m more error, which the accuracy owns up to. */
  blockedS?: [number, number];
  origin?: typeof ORIGIN;
  startMs?: number;
}

/** What a receiver reports, once a second, when it is carried along `route`. The same seed gives the same track. */
export function noisyTrack(route: Route, options: TrackOptions = {}): Fix[] {
  const { seed = 1, receiver = 'good', speedMs = 1.3, stands = {}, origin = ORIGIN, startMs = START_MS } = options;
  const truth: Route = [];
  let aheadM = 0;
  route.forEach(([x, y], i) => {
    for (let s = 0; s < (stands[i] ?? 0); s++) truth.push([x, y]);
    const next = route[i + 1];
    if (!next) return truth.push([x, y]);
    const legM = Math.hypot(next[0] - x, next[1] - y);
    for (; aheadM < legM; aheadM += speedMs) {
      truth.push([x + ((next[0] - x) * aheadM) / legM, y + ((next[1] - y) * aheadM) / legM]);
    }
    aheadM -= legM;
  });

  const { driftM, jitterM, accuracyM } = RECEIVERS[receiver];
  const normal = normalsFrom(seed);
  const [blockedFromS, blockedToS] = options.blockedS ?? [0, 0];
  const blockedM = (s: number) => 20 * Math.max(0, Math.min(1, (s - blockedFromS) / 10, (blockedToS - s) / 10));
  const axis = () => {
    const [drift, jitter] = [wander(normal, driftM, 100), wander(normal, jitterM, 3)];
    const echo = options.blockedS ? wander(normal, 1, 15) : () => 0;
    return (s: number) => drift() + jitter() + blockedM(s) * echo();
  };
  const [east, north] = [axis(), axis()];
  const blur = () => (driftM > 0 ? 0.15 * normal() : 0);
  return truth.map(([x, y], s) => ({
    t: startMs + s * 1000,
    ...placeAt(x + east(s), y + north(s), origin),
    elevM: 1000 + y / 50,
    accuracyM: Math.hypot(accuracyM, 1.51 * blockedM(s)) * Math.exp(blur()),
  }));
}
