import { defineConfig } from '@playwright/test';
import which from 'which';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './apps/api/test/database-server.ts',
  workers: 1,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'de-DE',
    launchOptions: {
      executablePath: process.env['CHROMIUM_PATH'] ?? which.sync('chromium', { nothrow: true }) ?? undefined,
    },
  },
});
