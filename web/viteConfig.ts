import {fileURLToPath} from 'node:url';
import tailwind from 'tailwindcss';
import type {InlineConfig, Plugin} from 'vite';
import {rnw} from 'vite-plugin-rnw';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

/** As in app/babel.config.js, but a marked function that cannot be compiled fails the build. */
const reactCompiler = [
  'babel-plugin-react-compiler',
  {compilationMode: 'annotation', panicThreshold: 'all_errors'},
];

/** The React Native plugin defines `global` as `window`, which SQLite's worker lacks. */
const globalInWorkers: Plugin = {
  name: 'global-in-workers',
  config: () => ({define: {global: 'globalThis'}}),
};

/** What any page needs in order to run the React Native app. */
export const reactNativeForWeb = (): InlineConfig => ({
  configFile: false,
  logLevel: 'warn',
  plugins: [
    rnw({jsxImportSource: 'nativewind', babel: {plugins: [reactCompiler]}}),
    globalInWorkers,
  ],
  css: {postcss: {plugins: [tailwind(here('../app/tailwind.config.ts'))]}},
  worker: {format: 'es'},
  optimizeDeps: {
    include: ['comlink'],
    exclude: ['@sqlite.org/sqlite-wasm'],
  },
});
