import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';
import { version } from '../package.json';

const NAVY = '#023047';
const APP_ID = process.env.APP_ID ?? 'org.fieldmapping.app';
const mapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY?.trim();
const backendUrl = process.env.EXPO_PUBLIC_BACKEND_URL?.trim() ?? '';
/** Both systems refuse plain http unless the app asks for it, and it asks only for a backend that has no https. */
const plainHttpHost = backendUrl.startsWith('http://') ? URL.parse(backendUrl)?.hostname : undefined;

function requireBackendUrl(): void {
  if (/^https?:\/\/[^/\s]+/.test(backendUrl)) return;
  throw new Error("Set EXPO_PUBLIC_BACKEND_URL to your backend's address, such as https://maps.example.com");
}

function requireMapsKey(): void {
  if (mapsKey) return;
  throw new Error(
    'Set GOOGLE_MAPS_ANDROID_KEY. On Android the map runs on the Maps SDK, which crashes without a key even though ' +
      `only your own tiles are shown. Create a key for "Maps SDK for Android" and the package ${APP_ID}: ` +
      'https://developers.google.com/maps/documentation/android-sdk/get-api-key',
  );
}

/** Stops the making of a native project that could not work. Other commands, such as the browser build, need neither. */
const withRequiredSettings: ConfigPlugin = (base) => {
  const android = withAndroidManifest(base, (config) => {
    requireMapsKey();
    requireBackendUrl();
    return config;
  });
  return withInfoPlist(android, (config) => {
    requireBackendUrl();
    return config;
  });
};

/** Under a right-to-left language Android would swap `left` and `right`, and put the handles off their vertices. */
const withoutMirroring: ConfigPlugin = (base) =>
  withAndroidManifest(base, (config) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$['android:supportsRtl'] = 'false';
    return config;
  });

const WHILE_IN_USE = 'Field Mapping shows where you are on the map and records the fields that you walk.';
const ALWAYS = 'Field Mapping keeps recording your walk while the screen is locked, until you pause or finish it.';

const config: ExpoConfig = {
  name: 'Field Mapping',
  slug: 'field-mapping',
  version,
  orientation: 'portrait',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Field Mapping signs in and loads maps from your own server on this network.',
      NSAppTransportSecurity: {
        // A development build loads its code from the local network.
        NSAllowsLocalNetworking: true,
        NSExceptionDomains: plainHttpHost ? { [plainHttpHost]: { NSExceptionAllowsInsecureHTTPLoads: true } } : {},
      },
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: NAVY },
    permissions: [
      // The task manager persists its jobs, and Android crashes an app that does so without this permission.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.POST_NOTIFICATIONS',
    ],
    // Expo's template asks for these. Files come through the system's picker, which needs none.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { favicon: './assets/icon.png', themeColor: NAVY, output: 'single' },
  plugins: [
    // iOS 27 stops an app at launch unless it has the scene life cycle.
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true }, android: { usesCleartextTraffic: !!plainHttpHost } },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: WHILE_IN_USE,
        locationAlwaysAndWhenInUsePermission: ALWAYS,
        locationAlwaysPermission: ALWAYS,
        // expo-location links the motion framework, so iOS wants a text for it.
        motionUsagePermission: 'Field Mapping does not use motion activity.',
        // Android draws only the icon's outline, which for the launcher's is a blank square.
        androidForegroundServiceIcon: './assets/mark.png',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: NAVY }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    './plugins/withSystemBackup.ts',
    './plugins/withOpenWith.ts',
  ],
};

export default withRequiredSettings(withoutMirroring(config));
