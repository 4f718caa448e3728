import { MAX_ZOOM } from '@field-mapping/contract/mercator';
import type { TileInfo } from '@field-mapping/contract/tiles';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { crc32 } from 'node:zlib';
import { usingSetting, type Config, type LayerConfig } from '../config';
import { HttpError, spend } from '../http';
import { baseTile } from './base';
import { cacheTiles, TILE_LIFE_S } from './cache';
import { breakOffFailures } from './breakOffFailures';
import type { TileId } from './grid';
import type { Picture, SourceTile } from './picture';
import { openSource, revisionOf } from './sources/open';
import type { TileSource } from './sources/source';
import { checkTerrain, terrainTile } from './terrain';
import { prepareWorld, WORLD_CREDIT } from './world/draw';

interface Layer {
  path: string;
  setting: string;
  usualMaxZoom: number;
  servedMaxZoom: number;
  hooks?: RouteShorthandOptions;
  check?(sample: SourceTile): Promise<void>;
  make(source: TileSource | undefined, tile: TileId): Promise<Picture | null>;
}

const BASE: Layer = {
  path: 'base',
  setting: 'BASEMAP',
  usualMaxZoom: 19,
  servedMaxZoom: MAX_ZOOM,
  hooks: { onSend: breakOffFailures },
  make: baseTile,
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

const noSuchTile = () => new HttpError(404, 'No such tile');

function parseTile(params: Record<keyof TileId, string>, maxZoom: number): TileId {
  const match = /^(\d+)\/(\d+)\/(\d+)(?:\.png)?$/.exec(`${params.z}/${params.x}/${params.y}`);
  const [z = NaN, x = NaN, y = NaN] = match?.slice(1).map(Number) ?? [];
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

async function serveLayer(app: FastifyInstance, layer: Layer, config?: LayerConfig): Promise<TileSource | undefined> {
  const source = await usingSetting(layer.setting, async () => {
    const opened = config && (await openSource(config, layer.usualMaxZoom));
    if (opened?.sample) await layer.check?.(opened.sample);
    return opened;
  });
  app.addHook('onClose', async () => source?.close?.());

  const tiles = cacheTiles((tile) => layer.make(source, tile));
  const limit = app.createRateLimit({ max: NEW_TILES[source?.remote ? 'remote' : 'local'], timeWindow: '1 minute' });
  app.get(`/tiles/${layer.path}/:z/:x/:y`, layer.hooks ?? {}, async (request, reply) => {
    const tile = parseTile(request.params as Record<keyof TileId, string>, layer.servedMaxZoom);
    if (!tiles.has(tile)) await spend(limit, request, reply);
    // A failure is never papered over with the drawn world, which devices would keep in place of the imagery.
    const picture = await tiles.read(tile).catch((error: Error) => {
      throw new HttpError(502, `${layer.setting}: ${error.message}`);
    });
    if (!picture) throw noSuchTile();
    return sendTile(picture, request, reply);
  });
  return source;
}

/** These routes take no token, since the phones' map sends no headers. */
export async function tileRoutes(app: FastifyInstance, config: Pick<Config, 'basemap' | 'terrain'>): Promise<void> {
  const base = await serveLayer(app, BASE, config.basemap);
  const terrain = await serveLayer(app, TERRAIN, config.terrain);
  // A tile server covers the world, so the atlas may never be needed.
  if (!base?.remote) app.addHook('onListen', async () => void setImmediate(prepareWorld));
  const info: TileInfo = {
    base: {
      attribution: [base?.attribution, WORLD_CREDIT].filter(Boolean).join(' · '),
      revision: revisionOf(base),
      imagery: !!base,
    },
    terrain: terrain
      ? {
          attribution: terrain.attribution,
          revision: revisionOf(terrain),
          minZoom: terrain.minZoom,
          maxZoom: terrain.maxZoom,
          bounds: terrain.bounds,
        }
      : null,
  };
  app.get('/tiles/info', (_, reply) => reply.header('cache-control', 'no-cache').send(info));
}
