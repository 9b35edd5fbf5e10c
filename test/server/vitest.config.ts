import {defineProject} from 'vitest/config';

export default defineProject({
  test: {
    name: 'server',
    isolate: false,
    restoreMocks: true,
    globalSetup: '../support/databaseSetup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: {poll: {timeout: 20_000, interval: 20}},
  },
});
