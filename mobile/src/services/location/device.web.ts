import type { LocationObject } from 'expo-location';
import type { HeightDatum } from './fixes';

export const WATCH_DATUM: HeightDatum = 'ellipsoid';

/** A browser is silent for as long as the user stands still, and says so when it loses the position. */
export const FRESH_MS = Infinity;

// expo-location's browser watch never asks for high accuracy, and loses its fixes when watch ids differ.
export async function watchDevice(
  listener: (location: LocationObject | null) => void,
  onEnded: () => void,
): Promise<{ remove(): void }> {
  // Browsers tell of withdrawn access through the watch, through the permission, or both.
  const onError = (error: GeolocationPositionError) =>
    error.code === error.PERMISSION_DENIED ? onEnded() : listener(null);
  const permission = await navigator.permissions.query({ name: 'geolocation' });
  permission.onchange = onEnded;
  const id = navigator.geolocation.watchPosition(listener, onError, { enableHighAccuracy: true });
  return {
    remove() {
      permission.onchange = null;
      navigator.geolocation.clearWatch(id);
    },
  };
}

// A page gets no fixes while it is hidden, shows no notification, and cannot open the browser's settings.
const never = async (): Promise<boolean> => false;
export {
  never as checkBackgroundAccess,
  never as openSettings,
  never as requestBackgroundAccess,
  never as requestNotifications,
};
