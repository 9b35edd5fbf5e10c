import {defineConfig} from 'vitest/config';

// Not one of `npm test`'s projects, since the bundles take minutes to make. `.ci/phones` runs it.
export default defineConfig({
  root: import.meta.dirname,
  test: {
    globalSetup: '../support/databaseSetup.ts',
    execArgv: ['--experimental-websocket', '--no-warnings'],
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 60_000,
    expect: {poll: {timeout: 20_000}},
  },
});
