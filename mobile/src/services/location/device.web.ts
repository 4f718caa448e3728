import type { LocationObject } from 'expo-location';
import type { HeightDatum } from './fixes';

export const WATCH_DATUM: HeightDatum = 'ellipsoid';

// expo-location's browser watch never asks for high accuracy, and loses its fixes when watch ids differ.
export async function watchDevice(listener: (location: LocationObject) => void): Promise<{ remove(): void }> {
  const id = navigator.geolocation.watchPosition(listener, null, { enableHighAccuracy: true });
  return { remove: () => navigator.geolocation.clearWatch(id) };
}

// A page gets no fixes while it is hidden, shows no notification, and cannot open the browser's settings.
const never = async (): Promise<boolean> => false;
export {
  never as checkBackgroundAccess,
  never as openSettings,
  never as requestBackgroundAccess,
  never as requestNotifications,
};
