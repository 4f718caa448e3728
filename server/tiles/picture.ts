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

/** Reads the header, and refuses what is no map tile, such as a vector tile or a page of error text. */
export async function inspectTile(bytes: Buffer): Promise<SourceTile> {
  const header = await sharp(bytes)
    .metadata()
    .catch(() => undefined);
  const format = FORMATS.find((each) => each === header?.format);
  if (!header || !format) throw new Error('its tiles must be PNG, JPEG or WebP pictures');
  if (header.width !== header.height || header.width > MAX_SIDE_PX) {
    throw new Error(`its tiles must be square, and at most ${MAX_SIDE_PX} px wide`);
  }
  return { bytes, format, sidePx: header.width, hasAlpha: header.hasAlpha };
}
