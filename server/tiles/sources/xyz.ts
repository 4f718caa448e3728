import { cacheTiles } from '../cache';
import type { TileId } from '../grid';
import { inspectTile, type SourceTile } from '../picture';
import { WHOLE_WORLD, type TileSource } from './source';

const TIMEOUT_MS = 10_000;
const MAX_TILE_BYTES = 8 * 2 ** 20;
const NO_TILE = [204, 404];

function fillIn(template: string, { z, x, y }: TileId): string {
  const values: Record<string, string | number> = { z, x, y, '-y': 2 ** z - 1 - y, s: 'a', r: '' };
  return template.replace(/\{(-?\w+)\}/g, (placeholder, name: string) => String(values[name] ?? placeholder));
}

function checkTemplate(template: string): void {
  const address = fillIn(template, { z: 0, x: 0, y: 0 });
  const complete = [/\{z\}/, /\{x\}/, /\{-?y\}/].every((placeholder) => placeholder.test(template));
  if (!complete || !/^https?:\/\/[^{}]+$/i.test(address) || !URL.canParse(address)) {
    throw new Error('an XYZ template must look like https://tiles.example/{z}/{x}/{y}.png');
  }
  const { username, password } = new URL(address);
  if (username || password) throw new Error('an XYZ template takes its key in the path or the query, not before an @');
}

/** Null when there are too many. */
async function bytesOf({ body }: Response): Promise<Buffer | null> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of body ?? []) {
    size += chunk.length;
    if (size > MAX_TILE_BYTES) return null;
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Stands in for fetch's own errors, which can quote the address and the secret in it. */
const unreachable = () => Promise.reject(new Error('its server did not answer'));

async function download(address: string): Promise<SourceTile | null> {
  const options = { headers: { 'user-agent': 'field-mapping' }, signal: AbortSignal.timeout(TIMEOUT_MS) };
  const response = await fetch(address, options).catch(unreachable);
  const bytes = await bytesOf(response).catch(unreachable);
  if (NO_TILE.includes(response.status)) return null;
  if (!response.ok) throw new Error(`its server answered ${response.status}`);
  if (!bytes) throw new Error('its server sent a tile that is too large');
  return inspectTile(bytes);
}

export function openXyz(template: string, maxZoom: number): TileSource {
  checkTemplate(template);
  return {
    remote: true,
    minZoom: 0,
    maxZoom,
    bounds: WHOLE_WORLD,
    attribution: '',
    identity: template,
    read: cacheTiles((tile) => download(fillIn(template, tile))).read,
  };
}
