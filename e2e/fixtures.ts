import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { createTestClock } from '@shop/api/test/test-clock';
import { STAFF_TOKEN, testEnvironment } from '@shop/api/test/test-shop';
import { createClient } from '@shop/contract/client';
import { startDemo } from '@shop/demo';

const webApps = [{ prefix: '/', folder: join(import.meta.dirname, '../apps/mobile/dist/web') }];

export const test = base.extend({
  demo: [
    async ({}, use) => {
      const demo = await startDemo({
        env: { ...testEnvironment(), SHOP_PUBLIC_URL: '' },
        webApps,
        clock: createTestClock(),
      });
      const call = createClient({ baseUrl: demo.url, token: () => STAFF_TOKEN });
      await use({ url: demo.url, guest: call, staff: call });
      await demo.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ demo }, use) => use(demo.url),
  async page({ page }, use) {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    await use(page);
    expect(crashes).toEqual([]);
  },
});
