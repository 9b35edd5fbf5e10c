import {availableParallelism} from 'node:os';
import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    // Each worker holds a pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      {
        test: {
          name: 'unit',
          include: [
            '{core,server,app,web}/src/**/*.test.ts',
            'dev/**/*.test.ts',
          ],
          testTimeout: 30_000,
        },
      },
      'test/*/vitest.config.ts',
    ],
  },
});
