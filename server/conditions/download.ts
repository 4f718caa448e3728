const TIMEOUT_MS = 10_000;
const MAX_BYTES = 4 * 2 ** 20;

export class HttpFailure extends Error {
  constructor(readonly status: number) {
    super(`HTTP ${status}`);
  }
}

/** A whole reply within 10 s. A redirect is a failure: NOAA uses one to turn a caller away. */
export async function download(url: string, closing: AbortSignal): Promise<Buffer> {
  closing.throwIfAborted();
  // On Node 20, AbortSignal.any leaks on a long-lived signal and can lose a timeout to the garbage collector.
  const request = new AbortController();
  const abort = () => request.abort(new Error('No whole reply in time'));
  const timer = setTimeout(abort, TIMEOUT_MS);
  closing.addEventListener('abort', abort);
  try {
    const reply = await fetch(url, { redirect: 'manual', signal: request.signal });
    if (reply.status !== 200 || !reply.body) throw new HttpFailure(reply.status);
    const chunks: Uint8Array[] = [];
    let bytes = 0;
    for await (const chunk of reply.body) {
      bytes += chunk.length;
      if (bytes > MAX_BYTES) throw new Error('The reply is too large');
      chunks.push(chunk);
    }
    return Buffer.concat(chunks);
  } finally {
    clearTimeout(timer);
    closing.removeEventListener('abort', abort);
    abort();
  }
}
