import sharp from 'sharp';

const MAX_SIDE_PX = 2048;
const FORMATS = ['png', 'jpeg', 'webp'] as const;

/** An encoded image. */
export interface Picture {
  bytes: Buffer;
  format: (typeof FORMATS)[number];
}

/** A tile as its source holds it. */
export interface SourceTile extends Picture {
  sidePx: number;
  hasAlpha: boolean;
}

/** Whether a file reaches its end. sharp would notice only by decoding it, and most tiles pass through undecoded. */
const IS_WHOLE: Record<Picture['format'], (bytes: Buffer) => boolean> = {
  png: (bytes) => bytes.lastIndexOf('IEND') > 0,
  // The end mark must follow the last scan, since a thumbnail has one of its own.
  jpeg: (bytes) => bytes.lastIndexOf('ffd9', undefined, 'hex') > bytes.lastIndexOf('ffda', undefined, 'hex'),
  webp: (bytes) => bytes.length >= 8 + bytes.readUInt32LE(4),
};

/** Refuses what is no map tile, such as a vector tile, a page of error text or half a download. */
export async function inspectTile(bytes: Buffer): Promise<SourceTile> {
  const header = await sharp(bytes)
    .metadata()
    .catch(() => undefined);
  const format = FORMATS.find((each) => each === header?.format);
  if (!header || !format) throw new Error('its tiles must be PNG, JPEG or WebP pictures');
  if (!IS_WHOLE[format](bytes)) throw new Error('one of its tiles is cut short');
  if (header.width !== header.height || header.width > MAX_SIDE_PX) {
    throw new Error(`its tiles must be square, and at most ${MAX_SIDE_PX} px wide`);
  }
  return { bytes, format, sidePx: header.width, hasAlpha: header.hasAlpha };
}
