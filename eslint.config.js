import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const workspaces = (...names) => ({
  regex: `^(@stockslip/(${names.join('|')})(/|$)|(\\.\\./)+(dev|test|bench|(core|server|app)/src)/)`,
  message: 'Shipped code imports only @stockslip/core and its own files.',
});

const nodeBuiltIns = {regex: '^node:', message: 'This code runs on the phone.'};

const httpTable = {
  regex: '^(\\.\\./)+api/',
  message: 'The HTTP table lies on top of the rules, which do not know it.',
};

// These bundle for a browser and fail only when called, so no build would notice a stray import.
const nativeLibraries = {
  group: [
    '@bam.tech/react-native-image-resizer',
    '@op-engineering/op-sqlite',
    '@react-native-community/datetimepicker',
    '@react-native-documents/picker',
    '@react-native-firebase/*',
    'expo-file-system',
    'expo-image-picker',
    'react-native-background-timer',
    'react-native-ble-manager',
    'react-native-bluetooth-classic',
    'react-native-camera-kit',
    'react-native-keychain',
    'react-native-permissions',
    'react-native-share',
    '**/devices/native/**',
  ],
  message: 'Reach a device through useDevices().',
};

const missingOnHermes = 'Hermes lacks it.';

const boundary = (files, ignores, ...patterns) => ({
  files,
  ignores: ['**/*.test.ts', ...ignores],
  rules: {'no-restricted-imports': ['error', {patterns}]},
});

export default defineConfig(
  globalIgnores(['**/dist', '**/build', '**/.cache', 'app/android', 'app/ios']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', {null: 'ignore'}],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: {globals: globals.node},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['{app,dev}/**/*.{ts,tsx}'],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  boundary(
    ['core/src/api/**'],
    [],
    workspaces('app', 'server', 'dev'),
    nodeBuiltIns,
  ),
  boundary(
    ['core/src/**'],
    ['core/src/api/**'],
    workspaces('app', 'server', 'dev'),
    nodeBuiltIns,
    httpTable,
  ),
  boundary(['server/src/**/*.ts'], [], workspaces('app', 'dev')),
  boundary(
    ['app/index.js', 'app/src/devices/native/**'],
    [],
    workspaces('server', 'dev'),
    nodeBuiltIns,
  ),
  boundary(
    ['app/src/**'],
    ['app/src/devices/native/**'],
    workspaces('server', 'dev'),
    nodeBuiltIns,
    nativeLibraries,
  ),
  {
    files: ['{core,app}/src/**'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['TextDecoder', 'structuredClone', 'Buffer'].map(name => ({
          name,
          message: missingOnHermes,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          'RelativeTimeFormat',
          'Segmenter',
          'ListFormat',
          'DisplayNames',
          'supportedValuesOf',
        ].map(property => ({
          object: 'Intl',
          property,
          message: missingOnHermes,
        })),
      ],
    },
  },
);
