import type { TileId } from '@field-mapping/contract/tiles';
import { download, HttpFailure } from '../../download';
import { cacheTiles } from '../cache';
import { inspectTile, type SourceTile } from '../picture';
import { WHOLE_WORLD, type TileSource } from './source';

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

async function readTile(address: string): Promise<SourceTile | null> {
  try {
    return await inspectTile(await download(address, { maxBytes: MAX_TILE_BYTES, redirect: 'follow' }));
  } catch (error) {
    if (error instanceof HttpFailure && NO_TILE.includes(error.status)) return null;
    throw error;
  }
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
    read: cacheTiles((tile) => readTile(fillIn(template, tile))).read,
  };
}
