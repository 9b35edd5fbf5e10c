import {defineProject} from 'vitest/config';
import {withServer} from '../support/withServer.ts';

export default defineProject({
  test: {
    name: 'browser',
    isolate: false,
    ...withServer('databaseSetup.ts', 'browserSetup.ts'),
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: {poll: {timeout: 20_000}},
  },
});
