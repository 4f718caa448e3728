import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import type { Fix } from '@/types/measurement';
import { EVERY_SECOND, withUnknownsNull } from './device';
import { fixesDelivered, toFixes } from './fixes';

const TASK = 'record-fixes';

/** Call at the entry module's top level: the system also starts the app with no screen, only to deliver fixes. */
export function defineFixTask(handler: (fixes: Fix[]) => Promise<void>): void {
  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
    // iOS also calls with an error and no data while it has no position. Fixes resume by themselves.
    if (data?.locations) await handler(await toFixes(data.locations.map(withUnknownsNull), 'ellipsoid'));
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

/** By the time this resolves, the handler has been called with every fix received. */
export async function stopFixTask(): Promise<void> {
  if (await isFixTaskRunning()) await Location.stopLocationUpdatesAsync(TASK);
  await fixesDelivered();
}
