import { decodeHTML } from 'entities';
import { createHash } from 'node:crypto';
import type { LayerConfig } from '../../config';
import { openMbtiles } from './mbtiles';
import type { TileSource } from './source';
import { openXyz } from './xyz';

const plainText = (html: string): string =>
  decodeHTML(html.replace(/<br\s*\/?>/gi, ' ').replace(/<\/?[a-z][^>]*>/gi, ''))
    .replace(/\s+/g, ' ')
    .trim();

/** `usualMaxZoom` is for an XYZ server, which cannot be asked where its tiles end. */
export async function openSource(layer: LayerConfig, usualMaxZoom: number): Promise<TileSource> {
  const source = /:\/\/|[{?]/.test(layer.source)
    ? openXyz(layer.source, layer.maxZoom ?? usualMaxZoom)
    : await openMbtiles(layer.source);
  const maxZoom = Math.min(source.maxZoom, layer.maxZoom ?? Infinity);
  if (maxZoom < source.minZoom) throw new Error(`its tiles start at zoom ${source.minZoom}, past its _MAX_ZOOM`);
  return { ...source, maxZoom, attribution: plainText(layer.attribution ?? source.attribution) };
}

/** Changes with the source. The hash is cut short, so that a key in a template cannot be worked out from it. */
export const revisionOf = (source: TileSource | undefined): string =>
  createHash('sha256').update(`${source?.identity} ${source?.maxZoom}`).digest('hex').slice(0, 6);
