const shipsAsModules = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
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
  transformIgnorePatterns: [`/node_modules/(?!(${shipsAsModules.join('|')}))`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    // The same code as CommonJS, since Jest has no `import.meta`.
    '^@zip.js/zip.js/lib/zip-core-native.js$': '@zip.js/zip.js/index-native.cjs',
    '^expo-sqlite$': '<rootDir>/test/sqlite.ts',
    '^expo-crypto$': '<rootDir>/test/crypto.ts',
  },
};

/** `*.phone.test.*` runs under both phone presets; every other test runs once, under plain Node. */
const phone = (platform) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.phone.test.ts?(x)'],
  setupFiles: ['<rootDir>/test/phoneSetup.ts'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...common,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['\\.phone\\.test\\.'],
      transform: { '\\.m?[jt]s$': 'babel-jest' },
    },
    phone('ios'),
    phone('android'),
  ],
};
