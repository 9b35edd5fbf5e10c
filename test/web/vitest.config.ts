import {defineProject} from 'vitest/config';

export default defineProject({
  test: {
    name: 'web',
    isolate: false,
    globalSetup: ['../support/databaseSetup.ts', '../support/webSetup.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: {poll: {timeout: 20_000}},
  },
});
