import {defineProject} from 'vitest/config';
import {withServer} from '../support/withServer.ts';

export default defineProject({
  test: {name: 'faults', ...withServer(), testTimeout: 300_000},
});
