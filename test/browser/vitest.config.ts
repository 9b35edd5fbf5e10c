import {defineProject} from 'vitest/config';

export default defineProject({
  test: {
    name: 'browser',
    isolate: false,
    globalSetup: ['../support/databaseSetup.ts', '../support/browserSetup.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: {poll: {timeout: 20_000}},
  },
});
