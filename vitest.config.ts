import {availableParallelism} from 'node:os';
import {configDefaults, defineConfig} from 'vitest/config';

/** A file that calls `vi.mock` needs a process of its own. The others share theirs. */
const WITH_MOCKS = [
  'app/src/devices/native/**/*.test.ts',
  'app/src/navigation/addresses.test.ts',
  'web/src/devices/**/*.test.ts',
];

export default defineConfig({
  test: {
    // One more than the cores, since each often waits for a frame or a commit.
    // Each holds a pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(availableParallelism() + 1, 4),
    projects: [
      {
        test: {
          name: 'unit',
          include: [
            '{core,server,app,web}/src/**/*.test.ts',
            'dev/**/*.test.ts',
          ],
          exclude: [...configDefaults.exclude, ...WITH_MOCKS],
          isolate: false,
          testTimeout: 30_000,
        },
      },
      {test: {name: 'devices', include: WITH_MOCKS, testTimeout: 30_000}},
      'test/*/vitest.config.ts',
    ],
  },
});
