import {fileURLToPath} from 'node:url';
import type {InlineConfig} from 'vite';
import {reactNativeForWeb} from '../web/viteConfig';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

/** The dev page and the app inside it, for `npm run dev` and the browser tests alike. */
export const viteConfig = (): InlineConfig => ({
  ...reactNativeForWeb(),
  root: here('browser'),
  build: {
    rolldownOptions: {
      input: [here('browser/index.html'), here('browser/phone.html')],
    },
  },
});
