const needsBabel = ['(jest-)?react-native', '@react-native', '@?expo'];

const shipsAsModules = [
  '@react-navigation',
  'standard-navigation',
  '@libpdf',
  '@noble',
  '@scure',
  'pako',
  '@exodus',
  'encoding-sniffer',
  'htmlparser2',
  'dom(elementtype|handler|utils|-serializer)',
  'entities',
  'any-ascii',
  'clipper2-ts',
];

const common = {
  // Reading a global from inside Jest's sandbox is very slow. These reach each module as local variables instead.
  sandboxInjectedGlobals: 'Math Number Infinity Array Object Map Symbol JSON Float64Array Uint8Array'.split(' '),
  transform: { [`/node_modules/(${shipsAsModules.join('|')}).*\\.m?js$`]: '<rootDir>/test/toCommonJs.js' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${[...needsBabel, ...shipsAsModules].join('|')}))`,
    // React's renderer is large, and already plain JavaScript.
    '/react-native/Libraries/Renderer/implementations/',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    // The same code as CommonJS, since Jest has no `import.meta`.
    '^@zip.js/zip.js/lib/zip-core-native.js$': '@zip.js/zip.js/index-native.cjs',
    // zod's messages in every language, which metro.config.js leaves out too.
    '/locales/index\\.cjs$': '<rootDir>/test/empty.js',
    '^expo-sqlite$': '<rootDir>/test/sqlite.ts',
    '^expo-crypto$': '<rootDir>/test/crypto.ts',
  },
};

const phone = (platform, suffixes) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: suffixes.map((suffix) => `**/*.${suffix}.test.ts?(x)`),
  setupFiles: ['<rootDir>/test/phoneSetup.ts'],
});

// `*.phone.test.*` runs under both phone presets, `*.expo.test.*` under one, and every other test under plain Node.
module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    {
      ...common,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['\\.(phone|expo)\\.test\\.'],
      transform: { ...common.transform, '\\.m?[jt]s$': 'babel-jest' },
    },
    phone('ios', ['phone', 'expo']),
    phone('android', ['phone']),
  ],
};
