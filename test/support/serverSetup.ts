import {fileURLToPath} from 'node:url';
import {build} from 'esbuild';
import type {TestProject} from 'vitest/node';
import {bundling} from '../../server/bundling';
import {buildBundle, newFolder} from './builtServer';

declare module 'vitest' {
  interface ProvidedContext {
    /** What `npm run build` makes, without the browser's app. */
    serverFolder: string;
  }
}

/**
 * Global setup: one build of the server for all projects. `startServer` takes
 * its code from there too, since a bundle and its workers load several times
 * as fast as the source.
 */
export async function setup({vitest}: TestProject) {
  if (process.env.BUILT_SERVER) return;
  const folder = await newFolder();
  const [{remove}] = await Promise.all([
    buildBundle({into: folder}),
    build({
      ...bundling,
      entryPoints: [
        fileURLToPath(new URL('../../server/src/server.ts', import.meta.url)),
      ],
      outfile: `${folder}/server.bundle.js`,
    }),
  ]);
  vitest.provide('serverFolder', folder);
  process.env.BUILT_SERVER = folder;
  return () => {
    delete process.env.BUILT_SERVER;
    return remove();
  };
}
