import { download } from '../download';

const MAX_BYTES = 4 * 2 ** 20;

/** A redirect is a failure: NOAA uses one to turn a caller away. */
export const downloadFromNoaa = (url: string, closing: AbortSignal): Promise<Buffer> =>
  download(url, { maxBytes: MAX_BYTES, redirect: 'manual', closing });
