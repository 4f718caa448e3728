import { MAX_ZOOM, TILE_PX } from '@field-mapping/contract/mercator';
import {
  keyOf,
  MAX_PACK_TILES,
  packParts,
  tileOf,
  type Extent,
  type TileId,
  type TileInfo,
  type TileLayer,
} from '@field-mapping/contract/tiles';
import type { FastifyInstance, FastifyReply, FastifyRequest, onSendHookHandler } from 'fastify';
import { crc32 } from 'node:zlib';
import { z } from 'zod';
import { usingSetting, type Config, type LayerConfig } from '../config';
import { HttpError, spend } from '../http';
import { drawnTile, imageryTile } from './base';
import { cacheTiles, TILE_LIFE_S } from './cache';
import { createBulkQueue } from './bulkQueue';
import type { Picture, SourceTile } from './picture';
import { openSource, revisionOf } from './sources/open';
import type { TileSource } from './sources/source';
import { checkTerrain, terrainTile } from './terrain';
import { prepareWorld, WORLD_CREDIT } from './world/draw';

interface Layer {
  path: TileLayer;
  setting: string;
  /** Where a tile server's tiles are taken to end, unless the operator says. */
  usualMaxZoom: number;
  servedMaxZoom: number;
  onSend?: onSendHookHandler;
  check?(sample: SourceTile): Promise<void>;
  make(source: TileSource | undefined, tile: TileId): Promise<Picture | null>;
  /** What a map gets where the source has no tile. It is left out of packs, so that no device keeps it as imagery. */
  fallback?(tile: TileId): Promise<Picture>;
}

/**
 * The map on iOS stores any complete answer as the tile, whatever its status, and even over a good one.
 * So for it a failure announces one byte, sends none and hangs up: a broken transfer is never stored.
 */
const breakOffFailures: onSendHookHandler = (request, reply, _payload, sendAsUsual) => {
  if (reply.statusCode < 400 || !request.headers['user-agent']?.includes('CFNetwork')) return sendAsUsual();
  reply.raw.writeHead(reply.statusCode, { 'cache-control': 'no-store', 'content-length': 1, connection: 'close' });
  reply.raw.end();
};

const BASE: Layer = {
  path: 'base',
  setting: 'BASEMAP',
  usualMaxZoom: 19,
  servedMaxZoom: MAX_ZOOM,
  onSend: breakOffFailures,
  make: imageryTile,
  fallback: drawnTile,
};
const TERRAIN: Layer = {
  path: 'terrain',
  setting: 'TERRAIN',
  usualMaxZoom: 15,
  servedMaxZoom: 24,
  check: checkTerrain,
  make: terrainTile,
};

/** Tiles a minute for one address, counting only those that are not in the cache. */
const NEW_TILES = { remote: 2000, local: 20_000 };

/** Tiles of bulk downloads that are made at once, for all devices together. More from a tile server, where most of the time is spent waiting. */
const BULK_WIDTH = { remote: 4, local: 1 };

const packQuerySchema = z.object({
  v: z.string('v must be the revision'),
  tiles: z
    .string('tiles must list z/x/y, with commas between')
    .transform((list) => list.split(','))
    .pipe(z.array(z.string()).max(MAX_PACK_TILES, `A pack holds at most ${MAX_PACK_TILES} tiles`)),
});

const noSuchTile = () => new HttpError(404, 'No such tile');

function parseTile(key: string, maxZoom: number): TileId {
  const { z, x, y } = tileOf(/^(\d+\/\d+\/\d+)(?:\.png)?$/.exec(key)?.[1] ?? '');
  if (!(z <= maxZoom && x < 2 ** z && y < 2 ** z)) throw noSuchTile();
  return { z, x, y };
}

/** After a day a device asks again, and an unchanged tile then costs it no download. */
function sendTile({ bytes, format }: Picture, request: FastifyRequest, reply: FastifyReply) {
  const etag = `"${bytes.length}-${crc32(bytes)}"`;
  reply.headers({ etag, 'cache-control': `public, max-age=${TILE_LIFE_S}` });
  if (request.headers['if-none-match']?.includes(etag)) return reply.code(304).send();
  return reply.type(`image/${format}`).send(bytes);
}

async function serveLayer(app: FastifyInstance, layer: Layer, config?: LayerConfig) {
  const source = await usingSetting(layer.setting, async () => {
    const opened = config && (await openSource(config, layer.usualMaxZoom));
    if (opened?.sample) await layer.check?.(opened.sample);
    return opened;
  });
  app.addHook('onClose', async () => source?.close?.());
  const revision = revisionOf(source);
  const keepable = !!source && (!source.remote || !!config?.licensedForBulk);
  const kind = source?.remote ? 'remote' : 'local';

  // A failure is an error, not a tile of the drawn world, which devices would keep in place of the imagery.
  const make = (tile: TileId) =>
    layer.make(source, tile).catch((error: Error) => {
      throw new HttpError(502, `${layer.setting}: ${error.message}`);
    });
  const tiles = cacheTiles(async (tile) => (await make(tile)) ?? layer.fallback?.(tile) ?? null);
  const limit = app.createRateLimit({ max: NEW_TILES[kind], timeWindow: '1 minute' });
  const bulk = createBulkQueue<Picture | null>(BULK_WIDTH[kind]);

  app.get<{ Params: TileId }>(`/tiles/${layer.path}/:z/:x/:y`, { onSend: layer.onSend }, async (request, reply) => {
    bulk.giveWay();
    const tile = parseTile(keyOf(request.params), layer.servedMaxZoom);
    if (!tiles.has(tile)) await spend(limit, request, reply);
    const picture = await tiles.read(tile);
    if (!picture) throw noSuchTile();
    return sendTile(picture, request, reply);
  });

  // Packs use neither the cache nor the rate limit, or one download would spend them for a team that shares an address.
  app.get(`/tiles/${layer.path}/pack`, async (request, reply) => {
    const query = packQuerySchema.parse(request.query);
    if (!keepable) throw new HttpError(403, 'These tiles may not be downloaded in bulk');
    if (query.v !== revision) throw new HttpError(409, 'The source has changed');
    const wanted = query.tiles.map((key) => parseTile(key, layer.servedMaxZoom));
    const isAwaited = () => !reply.sent && !request.socket.destroyed;
    const pictures = await Promise.all(wanted.map((tile) => bulk.push(async () => (isAwaited() ? make(tile) : null))));
    const pack = Buffer.concat(packParts(pictures.map((picture) => picture?.bytes ?? null)));
    return reply.header('cache-control', 'no-store').type('application/octet-stream').send(pack);
  });
  return { source, revision, keepable };
}

const extentOf = ({ minZoom, maxZoom, bounds }: TileSource): Extent => ({ minZoom, maxZoom, bounds });

/** Base tiles are 256 px, so a source's larger ones hold the detail of deeper zooms. */
function imageryExtent(source: TileSource): Extent {
  const deeperLevels = Math.max(0, Math.ceil(Math.log2((source.sample?.sidePx ?? TILE_PX) / TILE_PX)));
  return { ...extentOf(source), maxZoom: Math.min(MAX_ZOOM, source.maxZoom + deeperLevels) };
}

/** These routes take no token, since the phones' map sends no headers. */
export async function tileRoutes(app: FastifyInstance, config: Pick<Config, 'basemap' | 'terrain'>): Promise<void> {
  const { source: imagery, ...base } = await serveLayer(app, BASE, config.basemap);
  const { source: heights, ...terrain } = await serveLayer(app, TERRAIN, config.terrain);
  // A tile server covers the world, so the atlas may never be needed.
  if (!imagery?.remote) app.addHook('onListen', async () => void setImmediate(prepareWorld));
  const info: TileInfo = {
    base: {
      ...base,
      attribution: [imagery?.attribution, WORLD_CREDIT].filter(Boolean).join(' · '),
      imagery: !!imagery,
      extent: imagery && imageryExtent(imagery),
    },
    terrain: heights ? { ...terrain, ...extentOf(heights), attribution: heights.attribution } : null,
  };
  app.get('/tiles/info', (_, reply) => reply.header('cache-control', 'no-cache').send(info));
}
