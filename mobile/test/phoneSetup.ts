import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

// Marks Node's Buffer as a polyfill. @exodus/bytes would otherwise take Expo's TextDecoder for Node's, as no phone does.
// Buffer itself is left alone, since the tests that run under plain Node share it.
globalThis.Buffer = new Proxy(Buffer, { get: (real, key) => key === 'TYPED_ARRAY_SUPPORT' || real[key] });
