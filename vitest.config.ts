import {configDefaults, defineConfig} from 'vitest/config';
import {BaseSequencer, type TestSpecification} from 'vitest/node';

/** A file that calls `vi.mock` needs a process of its own. The others share theirs. */
const WITH_MOCKS = [
  'app/src/devices/native/**/*.test.ts',
  'app/src/navigation/addresses.test.ts',
  'web/src/devices/**/*.test.ts',
];

const LONG_PROJECTS = ['browser', 'web', 'faults', 'server'];

/** The short files come last, so that no core is idle while a long one ends. */
class LongestFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]) {
    const rank = ({project}: TestSpecification) =>
      [...LONG_PROJECTS, project.name].indexOf(project.name);
    return (await super.sort(files)).sort((a, b) => rank(a) - rank(b));
  }
}

export default defineConfig({
  test: {
    // Also on two cores, since each often waits for a frame or a commit.
    // Each holds a pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 4,
    sequence: {sequencer: LongestFirst},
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
