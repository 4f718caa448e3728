import type { Fix } from '@/types/measurement';
import { createSignal } from '@/utils/signal';
import { WATCH_DATUM, watchDevice } from './device';
import { toFixes } from './fixes';
import { noteFixTime } from './receiverClock';

function startWatch() {
  const watch = { signal: createSignal<Fix>(), listeners: 0, latest: null as Fix | null };
  const subscription = watchDevice(async (location) => {
    noteFixTime(location.timestamp);
    for (const fix of await toFixes([location], WATCH_DATUM)) {
      watch.latest = fix;
      watch.signal.emit(fix);
    }
  }).catch(() => {
    // Without access there are no fixes, and `checkAccess` says why. The next listener tries again.
    if (shared === watch) shared = undefined;
  });
  return Object.assign(watch, { subscription });
}

let shared: ReturnType<typeof startWatch> | undefined;

/**
 * Fixes while the app is open, starting with the latest if there is one. All listeners share one watch of the receiver.
 * Subscribe once access is granted, and again after it changes. Returns the call that ends the subscription.
 */
export function watchFixes(listener: (fix: Fix) => void): () => void {
  const watch = (shared ??= startWatch());
  const unsubscribe = watch.signal.subscribe(listener);
  watch.listeners++;
  if (watch.latest) listener(watch.latest);

  return () => {
    unsubscribe();
    if (--watch.listeners > 0) return;
    if (shared === watch) shared = undefined;
    void watch.subscription.then((subscription) => subscription?.remove());
  };
}
