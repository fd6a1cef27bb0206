import { expect, test, vi } from 'vitest';
import { startTestShop } from '../../test/test-shop.ts';
import { migrate } from './database/migrate.ts';
import { readSettings } from './settings.ts';

test('a faulty setting is named', () => {
  expect(() => readSettings({ PORT: 'x', SHOP_STAFF_TOKEN: 'short' })).toThrow(
    /PORT must[^]*SHOP_STAFF_TOKEN must/,
  );
});

test('a migration runs once among several processes, and a newer database is refused', async () => {
  await using shop = await startTestShop();
  const step = vi.fn(async () => undefined);
  await Promise.all([1, 2, 3].map(() => migrate(shop.db, [step])));
  expect(step).toHaveBeenCalledOnce();
  await expect(migrate(shop.db, [])).rejects.toThrow('Upgrade the program');
});
