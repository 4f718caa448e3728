import { setTimeout as sleep } from 'node:timers/promises';
import { conditionsReply, HOUR_MS } from '@field-mapping/contract/conditions';
import Fastify from 'fastify';
import { scratchFolder } from '../../test/backend';
import { conditionsPlugin } from '../plugin';
import { startNoaaMock } from './noaaMock';

export { HOUR_MS };
/** The newest cycle is that of 06:00. */
export const NOW_MS = Date.parse('2030-03-14T12:20:00Z');
export const NOW_HOUR = Math.floor(NOW_MS / HOUR_MS);
export const FARM = { lat: -15.83, lon: -47.91 };
/** A place in each of 252 regions, none of them the farm's. */
export const MANY_REGIONS = Array.from({ length: 252 }, (_, i) => ({
  lat: (i % 7) * 10,
  lon: Math.floor(i / 7) * 10 - 180,
}));

export async function until(holds) {
  for (let tries = 0; !(await holds()); tries++) {
    if (tries > 3000) throw new Error(`Never held: ${holds}`);
    await sleep(10);
  }
}

/**
 * Returns the call that runs the timers of about `ms` now, as if that time had passed, so that a test need not wait
 * for a timeout. It first waits for there to be one.
 */
export function watchTimers(t) {
  const [set, cleared] = ['setTimeout', 'clearTimeout'].map((name) => t.mock.method(globalThis, name).mock);
  const pending = (ms) =>
    set.calls.filter(
      ({ arguments: [, delayMs], result }) =>
        ms - 500 < delayMs && delayMs <= ms && !cleared.calls.some((call) => call.arguments[0] === result),
    );
  return async function expire(ms) {
    await until(() => pending(ms).length > 0);
    for (const { arguments: call, result } of pending(ms)) {
      clearTimeout(result);
      call[0](...call.slice(2));
    }
  };
}

/** The routes against a mock of NOAA, with a clock that stands still until `advance`. */
export async function setUp(t, options = {}) {
  t.mock.timers.enable({ apis: ['Date'], now: NOW_MS });
  const noaa = await startNoaaMock();
  t.after(() => app.close().then(noaa.close));
  const dataDir = scratchFolder(t);
  const logged = [];
  const stream = { write: (line) => logged.push(JSON.parse(line).msg) };
  const open = () =>
    Fastify({ logger: { level: 'warn', stream } }).register(conditionsPlugin, {
      dataDir,
      swpcUrl: noaa.url,
      nomadsUrl: noaa.url,
      standIns: false,
      requireUser: async (request) => void (request.userId = request.headers.user),
      ...options,
    });
  let app = await open();

  const get = (url, query, user = 'ana') => app.inject({ url, query, headers: { user } });
  const conditions = async (place = FARM, user?) =>
    conditionsReply.parse((await get('/conditions', place, user)).json());
  const asked = (source) => noaa.requests.filter((request) => request.source === source);
  return {
    noaa,
    dataDir,
    logged,
    get,
    conditions,
    asked,
    advance: (ms) => t.mock.timers.tick(ms),
    close: () => app.close(),
    async restart() {
      await app.close();
      app = await open();
    },
    /** Asks until nothing more is coming, or the limiter holds the rest back. */
    async filled(place = FARM, hours = 48) {
      let reply;
      await until(async () => {
        reply = await conditions(place);
        return !reply.filling || (hours < 48 && reply.weather.length >= hours);
      });
      return reply;
    },
  };
}
