import * as Location from 'expo-location';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import type { Access } from './access';
import type { HeightDatum } from './fixes';

export const EVERY_SECOND = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

export const WATCH_DATUM: HeightDatum = Platform.OS === 'ios' ? 'seaLevel' : 'ellipsoid';

/** A position older than this is not where the user stands now. */
export const FRESH_MS = 5000;

/** Phones report 0 or less for a figure that they do not have, and a height of 0 along with it. */
export function withUnknownsNull({ coords, timestamp }: Location.LocationObject): Location.LocationObject {
  // On Android a height may come with no accuracy: version 7 has none, and some apps for RTK receivers set none.
  const hasHeight = (coords.altitudeAccuracy ?? 0) > 0 || (Platform.OS === 'android' && coords.altitude !== 0);
  return {
    timestamp,
    coords: {
      ...coords,
      accuracy: (coords.accuracy ?? 0) > 0 ? coords.accuracy : null,
      altitude: hasHeight ? coords.altitude : null,
    },
  };
}

/**
 * `listener` gets `null` from a device that reports a lost signal; a phone only falls silent.
 * `onEnded` is called when the watch will deliver no more, as on iOS once access is withdrawn.
 */
export const watchDevice = (
  listener: (location: Location.LocationObject | null) => void,
  onEnded: () => void,
): Promise<{ remove(): void }> =>
  Location.watchPositionAsync(EVERY_SECOND, (location) => listener(withUnknownsNull(location)), onEnded);

export const checkBackgroundAccess = async (): Promise<boolean> =>
  (await Location.getBackgroundPermissionsAsync()).granted;

/** Shows the system's question while it allows one, and then the app's settings. */
export async function requestBackgroundAccess(): Promise<void> {
  const { canAskAgain } = await Location.getBackgroundPermissionsAsync();
  await (canAskAgain ? Location.requestBackgroundPermissionsAsync() : Linking.openSettings());
}

/** Android 13 and later hide a recording's notification without this. Resolves to whether it was allowed just now. */
export async function requestNotifications(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < 33) return false;
  const permission = PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS;
  return !(await PermissionsAndroid.check(permission)) && (await PermissionsAndroid.request(permission)) === 'granted';
}

/** Opens the page that can put `access` right, and says whether there is one. */
export async function openSettings(access?: Access): Promise<boolean> {
  if (access === 'off' && Platform.OS === 'android')
    await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  else await Linking.openSettings();
  return true;
}
