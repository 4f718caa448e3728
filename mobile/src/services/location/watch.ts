import type { LocationObject } from 'expo-location';
import type { Fix } from '@/types/measurement';
import { allowsPosition, checkAccess } from './access';
import { FRESH_MS, WATCH_DATUM, watchDevice } from './device';
import { fixOf } from './fixes';
import { noteFixTime, receiverNowMs } from './receiverClock';

const RETRY_MS = 1000;

const listeners = new Set<(location: LocationObject) => void>();
let latest: LocationObject | null = null;
/** The phone's clock when `latest` came. */
let heardAtMs = 0;
let stopWatch: (() => void) | undefined;

function deliver(location: LocationObject | null): void {
  latest = location;
  if (!location) return;
  heardAtMs = Date.now();
  noteFixTime(location.timestamp);
  listeners.forEach((listener) => listener(location));
}

/** A watch that loses its access never delivers again, so a new one is started when access is back. */
function startWatch(): void {
  let stopped = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function awaitAccess(): void {
    if (stopped) return;
    latest = null;
    clearTimeout(retry);
    retry = setTimeout(async () => {
      // Checked first, since a browser would put its question again for each new watch.
      const allowed = await checkAccess().then(allowsPosition, () => false);
      if (!allowed || stopped) return awaitAccess();
      stopWatch?.();
      startWatch();
    }, RETRY_MS);
  }

  const subscription = watchDevice((location) => stopped || deliver(location), awaitAccess).catch(awaitAccess);
  stopWatch = () => {
    stopped = true;
    latest = null;
    clearTimeout(retry);
    void subscription.then((started) => started?.remove());
  };
}

/**
 * Fixes while the app is open, starting with the latest if there is one. All listeners share one watch of the receiver.
 * Subscribe once access is granted. Returns the call that ends the subscription.
 * Heights are given only on request, since the first one holds up the app while the geoid is unpacked.
 */
export function watchFixes(onFix: (fix: Fix) => void, { heights = false } = {}): () => void {
  const listener = (location: LocationObject) => onFix(fixOf(location, heights ? WATCH_DATUM : null));
  listeners.add(listener);
  if (listeners.size === 1) startWatch();
  else if (latest) listener(latest);

  return () => {
    if (listeners.delete(listener) && listeners.size === 0) stopWatch?.();
  };
}

/** Where the user stands, by a watch that is running. `null` if its latest fix was taken, or came, too long ago. */
export function currentFix(): Fix | null {
  if (!latest) return null;
  const ageMs = Math.max(receiverNowMs() - latest.timestamp, Date.now() - heardAtMs);
  return ageMs <= FRESH_MS ? fixOf(latest, WATCH_DATUM) : null;
}
