import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { builtinModules } from 'node:module';
import typescript from 'typescript-eslint';

const TESTS = ['**/test/**'];
const SOURCE = ['{core,server,mobile}/src/**/*.{ts,tsx}', 'mobile/index.tsx'];

const standIns = {
  regex: '^(\\.\\./)+(dev|test)/|^@predictions/dev-|^react-native-web',
  message: 'Source never imports from dev/ or test/.',
};
const mobile = {
  regex: '^(@predictions/|(\\.\\./)+)mobile(/|$)',
  message: 'Share it through core.',
};
const server = {
  regex: '^(@predictions/|(\\.\\./)+)server(/|$)',
  message: 'Share it through core.',
};
const node = { regex: `^(node:|(${builtinModules.join('|')})$)`, message: 'A phone has no Node.' };
const react = {
  regex: '^(react|@react-native|expo(?!-server-sdk)|@expo/)',
  message: 'Keep this free of React.',
};
const realDevice = {
  regex: '/device/',
  allowTypeImports: true,
  message: 'Import only the interface. The entry point hands in the real service.',
};
const nativeServices = {
  regex: [
    '^expo-(?!router|blur|font|status-bar|linear-gradient)',
    '^react-native-(mmkv|keychain|nitro|view-shot|android-widget)',
    '^@react-native-community/netinfo',
    '^@sentry/',
  ].join('|'),
  allowTypeImports: true,
  message: 'Only src/device imports native services.',
};

const forbidImports = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns: [standIns, ...patterns] }],
});

const missingFromHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['RelativeTimeFormat', 'PluralRules', 'Segmenter', 'ListFormat', 'Locale', 'DisplayNames'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((entry) => ({ ...entry, message: 'Hermes does not have this.' }));

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/mobile/ios/',
    '**/mobile/android/',
    '**/expo-env.d.ts',
  ]),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  {
    files: [...SOURCE, 'dev/**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // Services are plain objects of closures. None of them uses `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: SOURCE,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'Identifier[name=/^(__DEV__|NODE_ENV)$/], BinaryExpression > Literal[value="web"]',
          message: 'Source is the same everywhere. An entry point hands in what differs.',
        },
      ],
    },
  },
  {
    files: ['{core,mobile}/src/**'],
    rules: { 'no-console': 'error', 'no-restricted-properties': ['error', ...missingFromHermes] },
  },
  { files: ['mobile/src/**', 'dev/mobile/**'], extends: [reactHooks.configs.flat.recommended] },
  { files: ['core/src/**'], rules: forbidImports(mobile, server, node, react) },
  { files: ['server/src/**'], rules: forbidImports(mobile, react) },
  { files: ['mobile/src/**'], rules: forbidImports(server, node, realDevice, nativeServices) },
  {
    files: ['mobile/src/data/**'],
    rules: forbidImports(server, node, realDevice, nativeServices, react),
  },
  { files: ['mobile/src/device/**'], rules: forbidImports(server, node) },
);
