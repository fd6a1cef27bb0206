import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: { name: 'rules', include: ['packages/**/*.test.ts'], setupFiles: 'scripts/seed-properties.ts' },
      },
      {
        test: {
          name: 'server',
          include: ['{apps/api,demo,cli}/**/*.test.ts'],
          globalSetup: 'apps/api/test/database-server.ts',
          setupFiles: 'scripts/seed-properties.ts',
          testTimeout: 120_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 20_000, interval: 20 } },
        },
      },
    ],
  },
});
