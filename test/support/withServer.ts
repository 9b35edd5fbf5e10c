import {fileURLToPath} from 'node:url';

const here = (name: string) => fileURLToPath(new URL(name, import.meta.url));

/** The settings of a project whose tests call `startServer`, with its further global setup. */
export const withServer = (...setup: string[]) => ({
  globalSetup: ['serverSetup.ts', ...setup].map(here),
  // Fewer collections of the many short-lived rows and messages.
  execArgv: ['--max-semi-space-size=64', '--min-semi-space-size=32'],
  // Node loads it as it is.
  server: {deps: {external: [/server\.bundle\.js$/]}},
});
