import {defineProject} from 'vitest/config';
import {withServer} from '../support/withServer.ts';

export default defineProject({
  test: {
    name: 'server',
    isolate: false,
    restoreMocks: true,
    ...withServer('databaseSetup.ts'),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: {poll: {timeout: 20_000, interval: 20}},
  },
});
