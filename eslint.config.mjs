import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '*/test/**'];

const FORBIDDEN_IMPORTS = {
  standIns: { regex: '^\\.\\.?/(.*/)?(dev|test)/', message: 'Source receives stand-ins from its entry point.' },
  otherWorkspaces: { regex: '^@tandem/(app|server)|/(app|server|core)/src/', message: 'Import only @tandem/core.' },
  platformApis: { regex: '^(node:|react)', message: 'core runs on Hermes and Node: no React and no Node API.' },
  features: { regex: '/features/', message: 'Infrastructure does not import features.' },
  backOfficeApi: { regex: '^@tandem/core/back-office$', message: 'The app does not call the back-office API.' },
  browser: { regex: '^(react-dom|react-native-web)', message: 'The app is written for the phone.' },
  iconBarrel: {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/*.',
  },
  nativeAdapters: { regex: '(/device|^\\.)/native/', message: 'Only index.js imports the native adapters.' },
  nativeLibraries: {
    regex:
      '^(@adrianso/|@react-native-community/netinfo|@react-native-documents/|@sbaiahmed1/|react-native-(blob-util|get-location|image-crop-picker|keychain|mmkv|pdf|permissions|quick-crypto|share)$)',
    message: 'Use the Device interface; only src/device/native imports a capability library.',
  },
};

function forbidImports(files, names, ignores = []) {
  const patterns = ['standIns', 'otherWorkspaces', ...names].map((name) => FORBIDDEN_IMPORTS[name]);
  return {
    files,
    ignores: [...TEST_FILES, ...ignores],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const APP_RESTRICTIONS = ['backOfficeApi', 'browser', 'iconBarrel', 'nativeAdapters', 'nativeLibraries'];

export default defineConfig(
  globalIgnores(['**/build/', '**/dist/', 'app/android/', 'app/ios/', 'app/vendor/']),
  eslint.configs.recommended,
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['app/**/*.js'], languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['app/e2e/**'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['core/tsconfig.eslint.json', 'server/tsconfig.json', 'app/tsconfig.dev.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      eqeqeq: 'error',
      curly: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  { files: ['app/e2e/**/*.{ts,tsx}'], extends: [typescriptEslint.configs.recommended] },
  {
    files: TEST_FILES.map((pattern) => [pattern, '**/*.{ts,tsx}']),
    ignores: ['app/e2e/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  { files: ['app/{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },

  forbidImports(['core/src/**/*.ts'], ['platformApis']),
  forbidImports(['server/src/**/*.ts'], []),
  forbidImports(['server/src/*/**/*.ts'], ['features'], ['server/src/{features,commands}/**']),
  forbidImports(['app/src/**/*.{ts,tsx}'], APP_RESTRICTIONS),
  forbidImports(['app/src/*/**/*.{ts,tsx}'], [...APP_RESTRICTIONS, 'features'], ['app/src/features/**']),
  forbidImports(['app/src/device/native/**/*.{ts,tsx}'], ['browser', 'features']),
  {
    files: ['{app,core,server}/src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Identifier[name=/^(__DEV__|NODE_ENV)$/]', message: 'The entry point injects what differs.' },
        { selector: 'BinaryExpression > Literal[value="web"]', message: 'The app does not branch on the browser.' },
      ],
    },
  },
  {
    files: ['{app,core}/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'crypto', 'structuredClone', 'fetch'],
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'].map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
        ...['formatToParts', 'toRelative', 'toRelativeCalendar', 'toHuman', 'toSorted'].map((property) => ({
          property,
          message: 'Hermes does not implement it on every platform.',
        })),
      ],
    },
  },
);
