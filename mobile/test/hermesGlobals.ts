// Leaves the zip library only what a phone has: Expo's streams, and no compression, Blob streams or WebCrypto.
import { readFileSync } from 'node:fs';

for (const name of [
  'CompressionStream',
  'DecompressionStream',
  'Blob',
  'Response',
  'Worker',
  'MessageChannel',
  'crypto',
]) {
  Object.defineProperty(globalThis, name, { value: undefined, configurable: true, writable: true });
}
new Function(readFileSync(require.resolve('expo/virtual/streams.js'), 'utf8'))();
