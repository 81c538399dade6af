import { defineConfig } from 'vitest/config';
import { QUICK_START_FLAG } from './server/testing/cliProcess.ts';

export default defineConfig({
  test: {
    // Test files spend much of their time waiting for their database.
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'product',
          include: ['{core,server,scripts,bench}/**/*.test.ts'],
          execArgv: [QUICK_START_FLAG],
          exclude: ['**/*.realdata.test.ts', '**/node_modules/**'],
        },
      },
      // These read public data sets that are not part of the repository: see docs/testing.md.
      {
        extends: true,
        test: { name: 'realdata', include: ['{core,server,scripts,bench}/**/*.realdata.test.ts'] },
      },
    ],
  },
});
