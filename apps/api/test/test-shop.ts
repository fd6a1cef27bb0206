import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { createClient } from '@shop/contract/client';
import { createLog } from '../src/platform/log.ts';
import { readSettings } from '../src/platform/settings.ts';
import { serveShop, type ServeOptions } from '../src/shop.ts';
import { createTestClock } from './test-clock.ts';

export const STAFF_TOKEN = 'a-staff-token-of-at-least-32-characters';

interface TestShopOptions extends Partial<Omit<ServeOptions, 'settings' | 'clock'>> {
  env?: Record<string, string>;
  clock?: ReturnType<typeof createTestClock>;
}

/** The settings of a shop with an empty database of its own. */
export function testEnvironment() {
  const name = `shop_${randomUUID().slice(0, 13)}`;
  return {
    PORT: '0',
    MONGODB_URL: process.env.TEST_MONGODB_URL.replace('/?', `/${name}?`),
    SHOP_DATA_DIR: join(process.env.TEST_DATA_DIR, name),
    SHOP_PUBLIC_URL: 'https://shop.example',
    SHOP_PAYMENTS: 'test',
    SHOP_STAFF_TOKEN: STAFF_TOKEN,
    SHOP_RATE_LIMITS: 'off',
  };
}

async function startProcess({ env, clock, ...options }: TestShopOptions) {
  const settings = readSettings(env);
  const logLines: string[] = [];
  const log = createLog(settings, {
    write(line) {
      logLines.push(line);
      if (line.includes('A request failed')) console.error(line);
    },
  });
  const shop = await serveShop({ settings, clock, log, runJobs: false, ...options });
  const clientWith = (token?: string) =>
    createClient({ baseUrl: shop.url, token: () => token, timeoutMs: 60_000 });
  return {
    ...shop,
    env,
    clock,
    logLines,
    db: shop.platform.database.db,
    guest: clientWith(),
    staff: clientWith(STAFF_TOKEN),
    clientWith,
    runJobs: shop.platform.jobs.runDue,
    /** Moves the clock, and runs the jobs that are then due. */
    async advance(milliseconds: number) {
      clock.advance(milliseconds);
      await shop.platform.jobs.runDue();
    },
    [Symbol.asyncDispose]: shop.close,
  };
}

/** A whole shop on a real port and database. Use with `await using`, or call `close`. */
export async function startTestShop(options: TestShopOptions = {}) {
  const shared = { clock: createTestClock(), ...options, env: { ...testEnvironment(), ...options.env } };
  const shop = await startProcess(shared);
  async function close() {
    await shop.db.dropDatabase();
    await shop.close();
  }
  return {
    ...shop,
    /** Another API process on the same database and clock, as after a restart or beside the first. */
    startSibling: (changes: TestShopOptions = {}) =>
      startProcess({ ...shared, ...changes, env: { ...shared.env, ...changes.env } }),
    close,
    [Symbol.asyncDispose]: close,
  };
}

export type TestShop = Awaited<ReturnType<typeof startTestShop>>;
