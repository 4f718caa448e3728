import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

const TESTS = ['**/*.test.{ts,tsx}', 'mobile/test/**'];

/** Imports run one way: screens → components → hooks → contexts → services → api → domain. */
const MAY_NOT_IMPORT = {
  app: ['services', 'api'],
  components: ['app', 'services', 'api'],
  hooks: ['app', 'components', 'api'],
  contexts: ['app', 'components', 'hooks', 'api'],
  services: ['app', 'components', 'hooks', 'contexts'],
  api: ['app', 'components', 'hooks', 'contexts', 'services'],
  domain: ['app', 'components', 'hooks', 'contexts', 'services', 'api', 'theme'],
  utils: ['app', 'components', 'hooks', 'contexts', 'services', 'api'],
};

const NOT_PURE = { regex: '^(@?react|@?expo|node:|axios)', message: 'domain/ imports no React, Expo or I/O.' };

const UNGUARDED_TAPS = {
  name: 'react-native',
  importNames: ['Pressable', 'Button', 'TouchableOpacity', 'TouchableHighlight', 'TouchableWithoutFeedback'],
  message: 'Use shared/Control, which guards against double taps.',
};

const message = 'Hermes lacks it, so it would fail only on a phone.';
const HERMES = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'FinalizationRegistry', 'Iterator', 'WebAssembly'].map((name) => ({ name, message })),
  ],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'groupBy', 'fromAsync'].map((property) => ({ property, message })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'MemberExpression[property.name!=next] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
      message,
    },
  ],
};

const layers = Object.entries(MAY_NOT_IMPORT).map(([layer, others]) => ({
  files: [`mobile/src/${layer}/**`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [UNGUARDED_TAPS],
        patterns: [
          { regex: `^(@|(\\.\\./)*\\.\\.)/(${others.join('|')})/`, message: `${layer}/ may not import from there.` },
          ...(layer === 'domain' ? [NOT_PURE] : []),
        ],
      },
    ],
  },
}));

export default defineConfig([
  { ignores: ['dist', 'data', 'test-results', 'mobile/{generated,ios,android,.expo}'] },
  expo,
  {
    settings: {
      'import/resolver': {
        typescript: { project: ['tsconfig.json', 'mobile/tsconfig.json'], noWarnOnMultipleProjects: true },
      },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-unresolved': ['error', { ignore: ['^@test/', '/generated/'] }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['mobile/src/**'], ignores: TESTS, rules: { 'no-console': 'error', ...HERMES } },
  // A test that restarts the app loads its modules again.
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  // Playwright's fixtures call `use`, which is no React hook.
  { files: ['e2e/**', 'bench/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  ...layers,
]);
