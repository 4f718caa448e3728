const TIMEOUT_MS = 10_000;

export class HttpFailure extends Error {
  constructor(readonly status: number) {
    super(`its server answered ${status}`);
  }
}

interface Options {
  maxBytes: number;
  redirect: 'follow' | 'manual';
  /** Ends the download when the backend stops. */
  closing?: AbortSignal;
}

/** A whole reply with status 200, within 10 s. No error quotes the address, which can hold a key or a place. */
export async function download(url: string, { maxBytes, redirect, closing }: Options): Promise<Buffer> {
  closing?.throwIfAborted();
  // On Node 20, AbortSignal.any leaks on a long-lived signal and can lose a timeout to the garbage collector.
  const request = new AbortController();
  const abort = () => request.abort();
  const timer = setTimeout(abort, TIMEOUT_MS);
  closing?.addEventListener('abort', abort);

  const chunks: Uint8Array[] = [];
  let bytes = 0;
  try {
    const reply = await fetch(url, { redirect, headers: { 'user-agent': 'field-mapping' }, signal: request.signal });
    if (reply.status !== 200) throw new HttpFailure(reply.status);
    for await (const chunk of reply.body ?? []) {
      bytes += chunk.length;
      if (bytes > maxBytes) break;
      chunks.push(chunk);
    }
  } catch (error) {
    const reason = request.signal.aborted ? 'timeout' : (error as { cause?: { code?: string } }).cause?.code;
    abort();
    throw error instanceof HttpFailure ? error : new Error(`its server gave no whole reply (${reason ?? 'no code'})`);
  } finally {
    clearTimeout(timer);
    closing?.removeEventListener('abort', abort);
  }
  if (bytes > maxBytes) throw new Error('its server sent too large a reply');
  return Buffer.concat(chunks);
}

/** A redirect is a failure: NOAA uses one to turn a caller away. */
export const downloadFromNoaa = (url: string, closing: AbortSignal): Promise<Buffer> =>
  download(url, { maxBytes: 4 * 2 ** 20, redirect: 'manual', closing });

/** Waits for `work`, but no longer than `limitMs`, and says whether it ended in time. It carries on if not. */
export function within(limitMs: number, work: Promise<unknown>): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, limitMs, false);
    work.then(() => resolve(true), reject).finally(() => clearTimeout(timer));
  });
}
