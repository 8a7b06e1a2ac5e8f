import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      { extends: true, test: { name: 'core', include: ['packages/core/tests/**/*.test.ts'] } },
      { extends: true, test: { name: 'bench', include: ['bench/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'backend',
          include: ['backend/tests/**/*.test.ts'],
          globalSetup: 'backend/tests/support/blankDatabase.ts',
        },
      },
    ],
  },
});
