import { addProduct } from '@shop/api/test/shopping';
import { createTestClock } from '@shop/api/test/test-clock';
import { startTestShop, testEnvironment } from '@shop/api/test/test-shop';
import { getAired, getSchedule } from '@shop/contract/broadcast';
import { createClient } from '@shop/contract/client';
import { getHome } from '@shop/contract/home';
import { addDays, berlinDate, DAY } from '@shop/rules/berlin-time';
import { expect, test } from 'vitest';
import { startDemo } from './index.ts';

test('restarts on its embedded database weeks later, with an offer, a review and a schedule', async () => {
  const env = { ...testEnvironment(), MONGODB_URL: '' };
  const clock = createTestClock('2027-03-01T09:00:00Z');
  await (await startDemo({ env, clock })).close();
  clock.advance(27 * DAY);
  const demo = await startDemo({ env, clock });
  try {
    const call = createClient({ baseUrl: demo.url });
    const day = (offset) => ({
      query: { channel: 'aurelia', date: addDays(berlinDate(clock.now()), offset) },
    });
    const { dailyOffer, onAir } = await call(getHome);
    expect(dailyOffer.product.regularPriceCents).toBeGreaterThan(dailyOffer.product.priceCents);
    expect(onAir.filter(({ product }) => product)).toHaveLength(3);
    expect((await call(getSchedule, day(0))).items).toHaveLength(23);
    expect((await call(getSchedule, day(7))).items).toHaveLength(24);
    expect((await call(getAired, day(-30))).items).toHaveLength(24);
    expect((await call(getAired, day(1))).items).toEqual([]);
  } finally {
    await demo.close();
  }
});

test("refuses a real shop's database", async () => {
  await using shop = await startTestShop();
  await addProduct(shop);
  await expect(startDemo({ env: shop.env })).rejects.toThrow('holds another shop');
  expect(await shop.db.collection('customers').countDocuments()).toBe(0);
});
