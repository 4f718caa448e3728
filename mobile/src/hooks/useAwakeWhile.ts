import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { createSerial } from '@/utils/serial';

const TAG = 'long-work';
const inTurn = createSerial();
let jobs = 0;

/**
 * All jobs share one tag, which is let go before it is taken. Android's module cannot drop a tag once its activity has
 * closed, and keeps no later activity's screen on while any tag is left.
 */
function countJobs(change: number): void {
  jobs += change;
  // A browser may refuse either call, and the work goes on all the same.
  inTurn(() => deactivateKeepAwake(TAG)).catch(() => undefined);
  if (jobs > 0) inTurn(() => activateKeepAwakeAsync(TAG)).catch(() => undefined);
}

/** Keeps the screen on during long work, which stalls when it goes off: the system then stops the app's timers. */
export function useAwakeWhile(busy: boolean): void {
  useEffect(() => {
    if (!busy) return;
    countJobs(1);
    return () => countJobs(-1);
  }, [busy]);
}
