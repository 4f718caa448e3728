import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import type { Fix } from '@/types/measurement';
import { inTime } from '@/utils/inTime';
import { createSignal } from '@/utils/signal';
import { EVERY_SECOND, FRESH_MS, WATCH_DATUM, withUnknownsNull } from './device';
import { fixOf } from './fixes';
import { receiverNowMs } from './receiverClock';

const TASK = 'record-fixes';
/** The longest that Pause and Finish wait for a position, and again for the fixes that lead up to it. */
const FLUSH_WAIT_MS = 700;

let handle: (fixes: Fix[]) => Promise<void>;
/** The time of the task's latest fix. */
let deliveredMs = 0;
const deliveries = createSignal<void>();

/** Call at the entry module's top level: Android also starts the app with no screen, only to deliver fixes. */
export function defineFixTask(handler: typeof handle): void {
  handle = handler;
  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
    // iOS also calls with an error and no data while it has no position. Fixes resume by themselves.
    if (!data?.locations?.length) return;
    const fixes = data.locations.map((location) => fixOf(withUnknownsNull(location), 'ellipsoid'));
    const handled = handler(fixes);
    deliveredMs = fixes.at(-1)!.t;
    deliveries.emit();
    await handled;
  });
}

/**
 * Call with the app open and location on: Android otherwise refuses, or accepts and never delivers. Permission for
 * "while using the app" is enough. Calling it again brings back the service and the notification of a registered task.
 */
export const startFixTask = (): Promise<void> =>
  Location.startLocationUpdatesAsync(TASK, {
    ...EVERY_SECOND,
    // iOS otherwise stops for good when the user stands still, and snaps fixes to roads for some activities.
    pausesUpdatesAutomatically: false,
    activityType: Location.ActivityType.OtherNavigation,
    showsBackgroundLocationIndicator: true,
    // In the background a fix is held until it is this much newer than the last: with 0, until a clock that was set back catches up.
    deferredUpdatesInterval: -Number.MAX_SAFE_INTEGER,
    foregroundService: {
      notificationTitle: 'Measuring by GPS',
      notificationBody: 'Field Mapping is recording your track.',
      killServiceOnDestroy: false,
    },
  });

/** Whether the task is registered. That outlives a kill, so it does not prove that fixes have kept coming. */
export const isFixTaskRunning = (): Promise<boolean> => Location.hasStartedLocationUpdatesAsync(TASK);

async function freshFix(): Promise<Fix | null> {
  const location = await Location.getLastKnownPositionAsync();
  const fresh = location && receiverNowMs() - location.timestamp <= FRESH_MS;
  return fresh ? fixOf(withUnknownsNull(location), WATCH_DATUM) : null;
}

/**
 * Brings the handler up to where the user stands, for Pause and Finish. Android passes fixes through a job queue, so
 * this gives the queue a moment to reach the phone's latest position, and else hands on that position itself.
 */
export async function flushFixes(): Promise<void> {
  const fix = await inTime(freshFix(), FLUSH_WAIT_MS);
  if (!fix || deliveredMs >= fix.t) return;
  let unsubscribe!: () => void;
  const caughtUp = new Promise<true>((resolve) => {
    unsubscribe = deliveries.subscribe(() => deliveredMs >= fix.t && resolve(true));
  });
  if (!(await inTime(caughtUp, FLUSH_WAIT_MS))) await handle([fix]);
  unsubscribe();
}

export async function stopFixTask(): Promise<void> {
  if (await isFixTaskRunning()) await Location.stopLocationUpdatesAsync(TASK);
}
