import type { LocationObject } from 'expo-location';
import type { Fix } from '@/types/measurement';
import { createSignal } from '@/utils/signal';
import { WATCH_DATUM, watchDevice } from './device';
import { toFixes } from './fixes';
import { noteFixTime } from './receiverClock';

function startWatch() {
  const watch = { signal: createSignal<LocationObject>(), listeners: 0, latest: null as LocationObject | null };
  const subscription = watchDevice((location) => {
    noteFixTime(location.timestamp);
    watch.latest = location;
    watch.signal.emit(location);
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
 * Heights are given only on request, since the first one holds up the app while the geoid loads.
 */
export function watchFixes(listener: (fix: Fix) => void, { heights = false } = {}): () => void {
  const deliver = async (location: LocationObject) => {
    for (const fix of await toFixes([location], heights ? WATCH_DATUM : null)) listener(fix);
  };
  const watch = (shared ??= startWatch());
  const unsubscribe = watch.signal.subscribe(deliver);
  watch.listeners++;
  if (watch.latest) void deliver(watch.latest);

  return () => {
    unsubscribe();
    if (--watch.listeners > 0) return;
    if (shared === watch) shared = undefined;
    void watch.subscription.then((subscription) => subscription?.remove());
  };
}
