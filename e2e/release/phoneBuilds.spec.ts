// What can be built for phones with no SDK: the JavaScript bundles and the native projects.
import { expect, test } from '@playwright/test';
import { spawnSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { removeFolder, tempFolder } from '../support/backend';

const SETTINGS = { EXPO_PUBLIC_BACKEND_URL: 'https://maps.example.com', GOOGLE_MAPS_ANDROID_KEY: 'key-for-this-test' };

function expo(cwd: string, args: string[], settings = SETTINGS) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...settings };
  const { status, stdout, stderr } = spawnSync(process.execPath, [resolve('node_modules/expo/bin/cli'), ...args], {
    cwd,
    env,
  });
  return { status, output: `${stdout}${stderr}` };
}

let folder: string;
test.beforeEach(() => void (folder = tempFolder()));
test.afterEach(() => removeFolder(folder));

function prebuild(settings = SETTINGS) {
  for (const path of ['package.json', 'mobile/package.json', 'mobile/app.config.ts', 'mobile/assets']) {
    cpSync(path, join(folder, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'));
  return expo(join(folder, 'mobile'), ['prebuild', '--no-install'], settings);
}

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

test('the native projects ask for what background recording needs', () => {
  const { status, output } = prebuild();
  expect(status, output).toBe(0);
  const manifest = readFileSync(join(folder, 'mobile/android/app/src/main/AndroidManifest.xml'), 'utf8');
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

  const plist = readFileSync(join(folder, 'mobile/ios/FieldMapping/Info.plist'), 'utf8');
  expect(plist).toMatch(/UIBackgroundModes<\/key>\s*<array>(\s*<string>\w+<\/string>)*?\s*<string>location</);
  expect(plist).toMatch(/NSLocationWhenInUseUsageDescription<\/key>\s*<string>Field Mapping shows/);
  expect(plist).toMatch(/NSLocationAlwaysAndWhenInUseUsageDescription<\/key>\s*<string>Field Mapping keeps/);
  expect(plist).not.toContain('Allow $(PRODUCT_NAME)');
});

for (const setting of Object.keys(SETTINGS)) {
  test(`a phone build without ${setting} stops and names it`, () => {
    const { status, output } = prebuild({ ...SETTINGS, [setting]: '' });
    expect(status).not.toBe(0);
    expect(output).toContain(`Set ${setting}`);
  });
}
