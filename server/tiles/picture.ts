import sharp from 'sharp';

const MAX_SIDE_PX = 2048;

/** An encoded image. */
export interface Picture {
  bytes: Buffer;
  format: 'png' | 'jpeg' | 'webp';
}

/** A tile as its source holds it. */
export interface SourceTile extends Picture {
  sidePx: number;
  hasAlpha: boolean;
}

interface Header extends Pick<SourceTile, 'format' | 'hasAlpha'> {
  width: number;
  height: number;
  /** Whether the file reaches its end mark. */
  whole: boolean;
}

// PNG and JPEG mostly pass through untouched, and asking sharp for their header would double the cost of that.
function pngHeader(bytes: Buffer): Header {
  const colourTypeHasAlpha = (bytes.readUInt8(25) & 4) > 0;
  return {
    format: 'png',
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    hasAlpha: colourTypeHasAlpha || bytes.subarray(0, bytes.indexOf('IDAT')).includes('tRNS'),
    whole: bytes.lastIndexOf('IEND') > 0,
  };
}

function jpegHeader(bytes: Buffer): Header {
  const [BASELINE, PROGRESSIVE, FILLER] = [0xffc0, 0xffc2, 0xffff];
  let at = 2;
  for (let marker; (marker = bytes.readUInt16BE(at)) < BASELINE || marker > PROGRESSIVE;) {
    at += marker === FILLER ? 1 : 2 + bytes.readUInt16BE(at + 2);
  }
  return {
    format: 'jpeg',
    width: bytes.readUInt16BE(at + 7),
    height: bytes.readUInt16BE(at + 5),
    hasAlpha: false,
    whole: bytes.lastIndexOf('ffd9', undefined, 'hex') > at,
  };
}

async function readHeader(bytes: Buffer): Promise<Header | undefined> {
  if (bytes.toString('latin1', 0, 4) === '\x89PNG') return pngHeader(bytes);
  if (bytes.toString('hex', 0, 3) === 'ffd8ff') return jpegHeader(bytes);
  if (bytes.toString('latin1', 8, 12) !== 'WEBP') return undefined;
  return { ...(await sharp(bytes).metadata()), format: 'webp', whole: bytes.length >= 8 + bytes.readUInt32LE(4) };
}

/** Refuses what is no map tile, such as a vector tile, a page of error text or half a download. */
export async function inspectTile(bytes: Buffer): Promise<SourceTile> {
  const header = await readHeader(bytes).catch(() => undefined);
  if (!header) throw new Error('its tiles must be PNG, JPEG or WebP pictures');
  const { format, width, height, hasAlpha, whole } = header;
  if (!whole) throw new Error('one of its tiles is cut short');
  if (width !== height || width > MAX_SIDE_PX) {
    throw new Error(`its tiles must be square, and at most ${MAX_SIDE_PX} px wide`);
  }
  return { bytes, format, sidePx: width, hasAlpha };
}
