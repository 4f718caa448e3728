// What can be built for phones with no SDK: the JavaScript bundles and the native projects.
import { expect, test } from '@playwright/test';
import { spawnSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { removeFolder, tempFolder } from '../support/backend';

const SETTINGS = { EXPO_PUBLIC_BACKEND_URL: 'https://farm.test', GOOGLE_MAPS_ANDROID_KEY: 'key-for-this-test' };

function expo(cwd: string, args: string[], settings = SETTINGS) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...settings };
  const { status, stdout, stderr } = spawnSync(process.execPath, [resolve('node_modules/expo/bin/cli'), ...args], {
    cwd,
    env,
  });
  return { status, output: `${stdout}${stderr}` };
}

let folder: string;

function prebuild(settings = SETTINGS) {
  for (const path of [
    'package.json',
    'mobile/package.json',
    'mobile/app.config.ts',
    'mobile/plugins',
    'mobile/assets',
  ]) {
    cpSync(path, join(folder, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'));
  return expo(join(folder, 'mobile'), ['prebuild', '--no-install'], settings);
}

const generated = (path: string) => readFileSync(join(folder, 'mobile', path), 'utf8');
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const PLIST = 'ios/FieldMapping/Info.plist';

function expectPlainHttp(allowed: boolean) {
  expect(generated(MANIFEST)).toContain(`android:usesCleartextTraffic="${allowed}"`);
  const exception = /farm\.test<\/key>\s*<dict>\s*<key>NSExceptionAllowsInsecureHTTPLoads<\/key>\s*<true/;
  expect(exception.test(generated(PLIST))).toBe(allowed);
  expect(generated(PLIST)).not.toMatch(/NSAllowsArbitraryLoads<\/key>\s*<true/);
}

test.describe('each with a build of its own', () => {
  test.beforeEach(() => void (folder = tempFolder()));
  test.afterEach(() => removeFolder(folder));

  test('the iOS and Android bundles export, and Hermes compiles them', () => {
    // React Native ships its compiler for no Linux but x64.
    const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
    const platforms = ['--platform', 'ios', '--platform', 'android'];
    const { status, output } = expo('mobile', ['export', ...platforms, ...bytecode, '--output-dir', folder]);
    expect(status, output).toBe(0);
    for (const platform of ['ios', 'android']) {
      const bundles = join(folder, '_expo/static/js', platform);
      const code = readdirSync(bundles).map((name) => readFileSync(join(bundles, name), 'utf8'));
      expect(code.some((text) => text.includes('startLocationUpdatesAsync'))).toBe(true);
      expect(code.some((text) => text.includes('leaflet-container'))).toBe(false);
    }
  });

  test('a release build for an http address allows plain http', () => {
    const { status, output } = prebuild({ ...SETTINGS, EXPO_PUBLIC_BACKEND_URL: 'http://farm.test:8080' });
    expect(status, output).toBe(0);
    expectPlainHttp(true);
  });

  for (const setting of Object.keys(SETTINGS)) {
    test(`a phone build without ${setting} stops and names it`, () => {
      const { status, output } = prebuild({ ...SETTINGS, [setting]: '' });
      expect(status).not.toBe(0);
      expect(output).toContain(`Set ${setting}`);
    });
  }
});

test.describe('on one build of the native projects', () => {
  test.describe.configure({ mode: 'default' });
  test.beforeAll(() => {
    folder = tempFolder();
    const { status, output } = prebuild();
    expect(status, output).toBe(0);
  });
  test.afterAll(() => removeFolder(folder));

  test('the native projects ask for what background recording needs', () => {
    const manifest = generated(MANIFEST);
    for (const permission of [
      'ACCESS_FINE_LOCATION',
      'ACCESS_BACKGROUND_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
    ]) {
      expect(manifest).toContain(`<uses-permission android:name="android.permission.${permission}"/>`);
    }
    for (const unused of ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW']) {
      expect(manifest).toMatch(new RegExp(`${unused}"[^>]* tools:node="remove"`));
    }
    expect(manifest).toContain('android:supportsRtl="false"');
    expect(manifest).toContain('@drawable/location_foreground_service_icon');
    expect(manifest).toContain(SETTINGS.GOOGLE_MAPS_ANDROID_KEY);

    const plist = generated(PLIST);
    expect(plist).toMatch(/UIBackgroundModes<\/key>\s*<array>(\s*<string>\w+<\/string>)*?\s*<string>location</);
    expect(plist).toMatch(/NSLocationWhenInUseUsageDescription<\/key>\s*<string>Field Mapping shows/);
    expect(plist).toMatch(/NSLocationAlwaysAndWhenInUseUsageDescription<\/key>\s*<string>Field Mapping keeps/);
    expect(plist).not.toContain('Allow $(PRODUCT_NAME)');
  });

  test('the iOS project has the scene life cycle, and its own words for the local network', () => {
    expect(generated(PLIST)).toMatch(/UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/);
    expect(generated('ios/FieldMapping/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
    expect(generated(PLIST)).toMatch(/NSLocalNetworkUsageDescription<\/key>\s*<string>Field Mapping signs in/);
  });

  test('both projects register the types that Import reads, and Android makes an opened file a shared one', () => {
    const filters = generated(MANIFEST).split('<intent-filter');
    for (const action of ['VIEW', 'SEND']) {
      const filter = filters.find((text) => text.includes(`action.${action}"`) && text.includes('mimeType'));
      for (const type of ['kml+xml', 'kmz', 'geo+json', 'gpx+xml', '/zip', '/pdf', '/octet-stream']) {
        expect(filter).toContain(`${type}"`);
      }
      expect(filter).not.toContain('text/plain');
    }
    // `expo run:android` starts a development build by a link, which has no type.
    expect(filters.filter((text) => text.includes('"exp+field-mapping"') && !text.includes('mimeType'))).toHaveLength(
      1,
    );
    expect(generated('android/app/src/main/res/values/strings.xml')).toContain('share_into_scheme');
    const activity = generated('android/app/src/main/java/org/fieldmapping/app/MainActivity.kt');
    expect(activity).toMatch(/shareOpenedFile\(intent\)[^}]*super\.onCreate\([^]*override fun onNewIntent/);

    const plist = generated(PLIST);
    const [, types] = plist.match(/LSItemContentTypes<\/key>([^]*?)<\/array>/);
    for (const type of ['earth.kml', 'earth.kmz', 'public.geojson', 'topografix.gpx', 'zip-archive', 'adobe.pdf']) {
      expect(types).toContain(type);
    }
    for (const extension of ['kml', 'kmz', 'geojson', 'gpx']) expect(plist).toContain(`<string>${extension}</string>`);
    expect(plist).toMatch(/LSSupportsOpeningDocumentsInPlace<\/key>\s*<false/);
  });

  test("the system's backup takes the records and settings, GeoPDFs only in a transfer, and nothing else", () => {
    const manifest = generated(MANIFEST);
    expect(manifest).toContain('android:allowBackup="true"');
    /** The rules in one section of the file that the manifest's `attribute` names. */
    function rules(attribute: string, folder: string, section: string) {
      const [, name] = manifest.match(new RegExp(`android:${attribute}="@xml/(\\w+)"`));
      const [, inside] = generated(`android/app/src/main/res/${folder}/${name}.xml`).split(
        new RegExp(`</?${section}>`),
      );
      return inside.match(/<[^>]+>/g);
    }
    const records = [
      '<include domain="file" path="SQLite/field-mapping.db"/>',
      '<include domain="file" path="SQLite/field-mapping.db-wal"/>',
      '<include domain="database" path="RKStorage"/>',
    ];
    const geoPdfs = '<include domain="file" path="geopdfs"';
    expect(rules('dataExtractionRules', 'xml', 'cloud-backup')).toEqual(records);
    expect(rules('dataExtractionRules', 'xml', 'device-transfer')).toEqual([...records, `${geoPdfs}/>`]);
    expect(rules('fullBackupContent', 'xml', 'full-backup-content')).toEqual(records);
    expect(rules('fullBackupContent', 'xml-v28', 'full-backup-content')).toEqual([
      ...records,
      `${geoPdfs} requireFlags="deviceToDeviceTransfer"/>`,
    ]);
    // AsyncStorage's other Android store has another file name.
    expect(generated('android/gradle.properties')).not.toContain('AsyncStorage_useNextStorage');
    expect(generated('ios/FieldMapping/AppDelegate.swift')).toMatch(/"kept-tiles"[^]+isExcludedFromBackup = true/);
    expect(generated(PLIST)).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<false/);
  });

  test('a release build for an https address refuses plain http', () => expectPlainHttp(false));
});

function autolinking(command: string, platform: string) {
  const args = [resolve('node_modules/expo/bin/autolinking'), command, '--platform', platform, '--json'];
  return JSON.parse(`${spawnSync(process.execPath, args, { cwd: 'mobile' }).stdout}`);
}

test('patched Expo modules are built from source, and so is every Gradle project that they name', () => {
  expect(autolinking('resolve', 'apple').configuration.buildFromSource).toContain('expo-location');
  const { configuration, modules } = autolinking('resolve', 'android');
  // Expo leaves a precompiled module out of the Gradle build, and `project(':name')` then stops that build.
  const fromSource = modules
    .flatMap(({ projects }) => projects)
    .filter(({ name, publication }) => !publication || configuration.buildFromSource.includes(name));
  const named = fromSource.flatMap(({ sourceDir }) => {
    const script = readFileSync(join(sourceDir, 'build.gradle'), 'utf8');
    return [...script.matchAll(/^\s*(?:api|implementation)[ (]project\(['"]:([\w-]+)/gm)].map(([, name]) => name);
  });
  expect(fromSource.map(({ name }) => name)).toEqual(expect.arrayContaining(['expo-task-manager', ...named]));
});

test('the map library that the Android project links fetches tiles directly', () => {
  const { dependencies } = autolinking('react-native-config', 'android');
  const { sourceDir } = dependencies['react-native-maps'].platforms.android;
  const provider = readFileSync(join(sourceDir, 'src/main/java/com/rnmaps/maps/MapTileProvider.java'), 'utf8');
  expect(provider).toContain('return fetchAndKeep(');
  expect(provider).not.toMatch(/androidx\.work|Thread\.sleep/);
});
