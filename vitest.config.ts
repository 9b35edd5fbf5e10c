import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{core,server,app}/src/**/*.test.ts', 'dev/**/*.test.ts'],
          testTimeout: 30_000,
        },
      },
      'test/*/vitest.config.ts',
    ],
  },
});
