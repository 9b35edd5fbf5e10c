import js from '@eslint/js';
import {createNodeResolver, importX} from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import tseslint from 'typescript-eslint';

const workspaces = (...names) => ({
  regex: `^(@stockslip/(${names.join('|')})(/|$)|(\\.\\./)+(dev|test|bench|(core|server|app|web)/src)/)`,
  message:
    'Shipped code imports its own files and @stockslip/core, and web also @stockslip/app.',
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

const appSource = join(import.meta.dirname, 'app/src');

// From the top down. The app's other folders are the ground floor.
const upperFloors = ['App.tsx', 'shell', 'screens', 'parts'];

const floors = upperFloors.map((floor, depth) => ({
  from: floor,
  target: readdirSync(appSource).filter(
    name => !upperFloors.slice(0, depth + 1).includes(name),
  ),
  message: `Nothing below ${floor} imports from it.`,
}));

const areas = readdirSync(join(appSource, 'screens')).map(area => ({
  from: 'screens',
  except: [area],
  target: `screens/${area}`,
  message: 'What two areas share belongs in parts.',
}));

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
    files: ['{app,web,dev}/**/*.{ts,tsx}'],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['*/src/**/*.{ts,tsx}'],
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createNodeResolver({extensions: ['.ts', '.tsx']}),
      ],
    },
    rules: {
      'import-x/no-cycle': [
        'error',
        {includeTypes: true, ignoreExternal: true},
      ],
      'import-x/no-restricted-paths': [
        'error',
        {basePath: appSource, zones: [...floors, ...areas]},
      ],
    },
  },
  boundary(
    ['core/src/api/**'],
    [],
    workspaces('app', 'server', 'web', 'dev'),
    nodeBuiltIns,
  ),
  boundary(
    ['core/src/**'],
    ['core/src/api/**'],
    workspaces('app', 'server', 'web', 'dev'),
    nodeBuiltIns,
    httpTable,
  ),
  boundary(['server/src/**/*.ts'], [], workspaces('app', 'web', 'dev')),
  boundary(
    ['app/index.js', 'app/src/devices/native/**'],
    [],
    workspaces('server', 'web', 'dev'),
    nodeBuiltIns,
  ),
  boundary(
    ['app/src/**'],
    ['app/src/devices/native/**'],
    workspaces('server', 'web', 'dev'),
    nodeBuiltIns,
    nativeLibraries,
  ),
  boundary(
    ['web/src/**'],
    [],
    workspaces('server', 'dev'),
    nodeBuiltIns,
    nativeLibraries,
  ),
  boundary(['web/*.ts'], [], workspaces('server', 'dev')),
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
