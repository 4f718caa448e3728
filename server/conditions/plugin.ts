import { setMaxListeners } from 'node:events';
import { join } from 'node:path';
import { FRAME_PENDING, frameQuery, placeQuery, type Conditions, type Frame } from '@field-mapping/contract/conditions';
import type { FastifyInstance, onRequestAsyncHookHandler } from 'fastify';
import { usingSetting, type Config } from '../config';
import { frameAt } from '../frames/frames';
import { GfsForecast } from './gfs/forecast';
import { HourStore } from './gfs/store';
import { createKpFeed } from './kp/feed';
import { swpcSources } from './kp/swpc';
import { ismrSource } from './s4/stations';
import type { Sources, Warn } from './sources';
import { standInSources } from './standIns';
import { weatherAt } from './weather';

const PLACE_RULE = 'Give lat (-90 to 90) and lon (-180 to 180) in degrees';
const REFUSALS = {
  noForecast: 'There is no forecast for this hour',
  tooManyRegions: 'This account has asked about too many regions in the last hour',
};

interface Options extends Pick<Config, 'dataDir' | 'swpcUrl' | 'nomadsUrl' | 'ismrDir' | 'standIns'> {
  requireUser: onRequestAsyncHookHandler;
}

/** `GET /conditions` and `GET /weather/frames`. */
export async function conditionsPlugin(app: FastifyInstance, options: Options): Promise<void> {
  const closing = new AbortController();
  setMaxListeners(0, closing.signal);
  // Before the server waits for its open requests, which may be waiting for NOAA.
  app.addHook('preClose', async () => closing.abort());

  const warn: Warn = (source, error) => {
    if (!closing.signal.aborted) app.log.warn(`${source}: ${describe(error)}`);
  };
  const sources = options.standIns ? standInSources() : await realSources(app, options, closing.signal, warn);
  const readKp = createKpFeed(sources.kp, warn);
  const sample = options.standIns;

  app.addHook('onRequest', options.requireUser);
  app.addHook('onRequest', async (_, reply) => void reply.header('cache-control', 'no-store'));

  app.get('/conditions', async (request, reply) => {
    const place = placeQuery.safeParse(request.query).data;
    if (!place) return reply.code(400).send({ message: PLACE_RULE });

    const [forecast, space, s4] = await Promise.all([
      weatherAt(sources.forecast, request.userId, place),
      readKp(),
      sources.s4(place).catch((error) => warn('S4', error)),
    ]);
    return {
      ...forecast,
      ...space,
      s4: s4?.value ?? null,
      s4Origin: s4 ? { station: s4.station, time: s4.time } : null,
      filling: forecast.filling || space.filling,
      sample,
    } satisfies Conditions;
  });

  app.get('/weather/frames', async (request, reply) => {
    const query = frameQuery.safeParse(request.query).data;
    if (!query) return reply.code(400).send({ message: `${PLACE_RULE}, hour (0 to 47) and layer (rain or wind)` });

    const frame = await frameAt(sources.forecast, request.userId, query, query.layer, query.hour);
    if (frame === 'pending') return reply.code(FRAME_PENDING).send({ message: 'This hour is still downloading' });
    if (typeof frame === 'string') return reply.code(503).send({ message: REFUSALS[frame], reason: frame });
    return { ...frame, sample } satisfies Frame;
  });
}

async function realSources(app: FastifyInstance, options: Options, closing: AbortSignal, warn: Warn): Promise<Sources> {
  const store = await usingSetting('DATA_DIR', async () => new HourStore(join(options.dataDir, 'gfs'), warn));
  const forecast = new GfsForecast(options.nomadsUrl, store, closing, warn);
  app.addHook('onClose', () => forecast.settled());
  return {
    forecast,
    kp: swpcSources(options.swpcUrl, closing),
    s4: options.ismrDir ? ismrSource(options.ismrDir, warn) : async () => null,
  };
}

/** One line. The system's own errors quote a path, which in the cache names a region, so only their code is logged. */
function describe(error: unknown): string {
  const { syscall, code, message } = error as NodeJS.ErrnoException;
  return (syscall ? `${syscall} failed (${code})` : message).replace(/\s+/g, ' ').slice(0, 200);
}
