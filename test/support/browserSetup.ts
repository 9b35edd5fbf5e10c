import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {build, mergeConfig, preview, type Plugin} from 'vite';
import type {TestProject} from 'vitest/node';
import {viteConfig} from '../../dev/viteConfig';
import {findChromium} from './browserChromium';

declare module 'vitest' {
  interface ProvidedContext {
    pageUrl: string;
  }
}

/** Vite's preview would gzip the whole bundle again for each phone. */
const uncompressed: Plugin = {
  name: 'uncompressed',
  configurePreviewServer({middlewares}) {
    middlewares.use((request, _response, next) => {
      delete request.headers['accept-encoding'];
      next();
    });
  },
};

/** Builds the dev page as for release, and serves it on a free port. */
export async function servePage() {
  const outDir = await mkdtemp(join(tmpdir(), 'stockslip-page-'));
  const config = mergeConfig(viteConfig(), {
    mode: 'production',
    logLevel: 'error',
    plugins: [uncompressed],
    build: {outDir, minify: false, reportCompressedSize: false},
    preview: {
      host: '127.0.0.1',
      port: 0,
      headers: {'Cache-Control': 'max-age=86400, immutable'},
    },
  });

  // Vite picks React's build by NODE_ENV, which Vitest has set to "test".
  const {NODE_ENV = 'test'} = process.env;
  process.env.NODE_ENV = 'production';
  await build(config).finally(() => (process.env.NODE_ENV = NODE_ENV));

  const server = await preview(config);
  return {
    url: server.resolvedUrls!.local[0]!,
    async close() {
      await server.close();
      await rm(outDir, {recursive: true});
    },
  };
}

/** Global setup: one build for all the browser tests. */
export async function setup(project: TestProject) {
  findChromium();
  const {url, close} = await servePage();
  project.provide('pageUrl', url);
  return close;
}
