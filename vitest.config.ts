import { defineConfig } from 'vitest/config';

const slow = { testTimeout: 120_000, hookTimeout: 120_000 };
const SCENARIOS = 'apps/api/test/**/*.test.ts';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'rules',
          include: ['packages/*/src/**/*.test.ts', 'apps/api/src/**/*.test.ts'],
          ...slow,
        },
      },
      { test: { name: 'embedded', include: [SCENARIOS], exclude: ['**/*.postgres.test.ts'], ...slow } },
      {
        test: {
          name: 'postgres',
          include: [SCENARIOS],
          env: { DATABASE: 'postgres' },
          globalSetup: 'apps/api/test/postgresSetup.ts',
          ...slow,
        },
      },
      { test: { name: 'journeys', include: ['e2e/**/*.test.ts'], ...slow, testTimeout: 300_000 } },
    ],
  },
});
