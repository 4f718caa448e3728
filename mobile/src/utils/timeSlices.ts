const SLICE_MS = 25;

/** Long work awaits the returned function between its steps. That lets the screen run, and throws once `signal` aborts. */
export function createTimeSlicer(signal?: AbortSignal): () => Promise<void> {
  let startedMs = performance.now();
  return async () => {
    if (performance.now() - startedMs > SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      startedMs = performance.now();
    }
    if (signal?.aborted) throw new Error('The work was called off');
  };
}
