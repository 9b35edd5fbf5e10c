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

/** The dev page and the app inside it, for `npm run dev` and the browser tests alike. */
export const viteConfig = (): InlineConfig => ({
  configFile: false,
  root: here('browser'),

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
  build: {
    rolldownOptions: {
      input: [here('browser/index.html'), here('browser/phone.html')],
    },
  },
});
