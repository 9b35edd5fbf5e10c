import {defineProject} from 'vitest/config';

export default defineProject({
  test: {
    name: 'contract',
    isolate: false,
    globalSetup: '../support/databaseSetup.ts',
    testTimeout: 120_000,
    hookTimeout: 60_000,
  },
});
