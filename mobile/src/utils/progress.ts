import { createTimeSlicer } from './timeSlices';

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
