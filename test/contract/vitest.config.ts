import {defineProject} from 'vitest/config';
import {withServer} from '../support/withServer.ts';

export default defineProject({
  test: {
    name: 'contract',
    isolate: false,
    ...withServer('databaseSetup.ts'),
    testTimeout: 120_000,
    hookTimeout: 60_000,
  },
});
