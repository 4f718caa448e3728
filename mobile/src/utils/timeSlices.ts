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

/** Counts some work as done. Rejects once the user has cancelled. */
export type Advance = (work: number) => Promise<void>;

/** Reports the share of `totalWork` that is done, from 0 to 1. `onProgress` cancels by throwing. */
export function createProgress(totalWork: number, onProgress: (share: number) => void): Advance {
  let done = 0;
  const rest = createTimeSlicer();
  return async (work) => {
    // A phone reads and writes files without ever waiting, so the screen has to be given its turn.
    await rest();
    done += work;
    onProgress(done < totalWork ? done / totalWork : 1);
  };
}
