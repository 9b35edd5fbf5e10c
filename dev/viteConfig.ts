import {fileURLToPath} from 'node:url';
import {transformAsync} from '@babel/core';
import tailwind from 'tailwindcss';
import type {InlineConfig, Plugin} from 'vite';
import {rnw} from 'vite-plugin-rnw';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

/** Gesture Handler's swipe row animates only once Reanimated's Babel plugin has been over it. */
const worklets = {
  name: 'worklets',
  transform: {
    filter: {id: /ReanimatedSwipeable\/ReanimatedSwipeable\.js$/},
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        cwd: here('.'),
        babelrc: false,
        configFile: false,
        parserOpts: {plugins: ['jsx']},
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return result?.code;
    },
  },
} satisfies Plugin;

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
  plugins: [rnw({jsxImportSource: 'nativewind'}), worklets, globalInWorkers],
  css: {postcss: {plugins: [tailwind(here('../app/tailwind.config.ts'))]}},
  worker: {format: 'es'},
  optimizeDeps: {
    include: ['comlink'],
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: {plugins: [worklets]},
  },
  build: {
    rolldownOptions: {
      input: [here('browser/index.html'), here('browser/phone.html')],
    },
  },
});
