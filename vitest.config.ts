import {availableParallelism} from 'node:os';
import {defineConfig} from 'vitest/config';

const TESTS = '**/__tests__/**/*.test.ts';
const FIXTURE_WRITER = 'apps/server/src/__tests__/fixtures/write.ts';

const COMMON = {
  testTimeout: 60_000,
  hookTimeout: 60_000,
  // A worker keeps its loaded modules and its embedded databases from file to file.
  isolate: false,
};

export default defineConfig(({mode}) => ({
  test: {
    // The default leaves a core idle, which on two cores is half the machine.
    maxWorkers: Math.min(availableParallelism(), 6),
    projects: [
      {
        test: {
          ...COMMON,
          name: 'server',
          include: [
            mode === 'fixtures' ? FIXTURE_WRITER : `apps/server/${TESTS}`,
          ],
        },
      },
      {
        test: {
          ...COMMON,
          name: 'rest',
          include: [`{apps,packages,tools}/${TESTS}`],
          exclude: ['apps/{mobile,server}/**', '**/node_modules/**'],
        },
      },
    ],
  },
}));
