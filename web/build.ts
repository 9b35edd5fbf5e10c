import {join} from 'node:path';
import {APP_PATH} from '@stockslip/core/api/browser';
import {build, mergeConfig, type InlineConfig} from 'vite';
import {compression} from 'vite-plugin-compression2';
import {VitePWA} from 'vite-plugin-pwa';
import {smallFonts} from './smallFonts';
import {reactNativeForWeb} from './viteConfig';

const serverFolder =
  process.argv[2] ?? join(import.meta.dirname, '../server/dist');

const icon = (name: string, size: number, purpose = 'any') => ({
  src: `${name}.png`,
  sizes: `${size}x${size}`,
  type: 'image/png',
  purpose,
});

const installable = VitePWA({
  strategies: 'injectManifest',
  srcDir: 'src/offline',
  filename: 'serviceWorker.ts',
  injectRegister: false,
  injectManifest: {
    globPatterns: [
      '**/*.{html,js,css,wasm,woff2}',
      '**/{IBMPlex,Ionicons}*.ttf',
    ],
    // SQLite's own workers, which come with it and are never started.
    globIgnores: ['**/sqlite3-*.js'],
    maximumFileSizeToCacheInBytes: 8_000_000,
    rollupFormat: 'iife',
  },
  manifest: {
    name: 'Stockslip',
    short_name: 'Stockslip',
    description: 'Buying, selling, stock and debts for a small wholesaler',
    theme_color: '#5b5eea',
    background_color: '#5b5eea',
    icons: [
      icon('icon-192', 192),
      icon('icon-512', 512),
      icon('icon-maskable', 512, 'maskable'),
    ],
  },
});

// Vite picks React's build by this, whatever its mode.
process.env.NODE_ENV = 'production';

await build(
  mergeConfig(reactNativeForWeb(), {
    root: import.meta.dirname,
    base: APP_PATH,
    // The warnings are about libraries, and nothing that an operator can act on.
    logLevel: 'error',
    plugins: [
      smallFonts(),
      installable,
      compression({include: /\.(html|js|css|wasm|ttf)$/}),
    ],
    build: {
      outDir: join(serverFolder, 'web'),
      emptyOutDir: true,
      reportCompressedSize: false,
      license: {fileName: 'licences.md'},
    },
  } satisfies InlineConfig),
);
