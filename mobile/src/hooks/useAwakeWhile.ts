import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** Keeps the screen on during long work, which stalls when it goes off: the system then stops the app's timers. */
export function useAwakeWhile(busy: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!busy) return;
    // A browser may refuse, and the work goes on all the same.
    const held = activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  }, [busy, tag]);
}
