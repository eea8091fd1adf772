import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: ['test/server/global-setup.ts'],
    projects: [
      {
        test: {
          name: 'server',
          include: ['{contracts,server}/src/**/*.test.ts', 'test/server/**/*.test.ts'],
          // Each file has a server and a database of its own, so files can share loaded modules.
          isolate: false,
          restoreMocks: true,
          testTimeout: 60_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 10_000 } },
        },
      },
      {
        test: {
          name: 'browser',
          include: ['test/browser/**/*.test.ts'],
          globalSetup: ['test/browser/global-setup.ts'],
          fileParallelism: false,
          testTimeout: 120_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 15_000 } },
        },
      },
    ],
  },
});
