import { listProducts } from '@shop/contract/catalog';
import { getHome } from '@shop/contract/home';
import { saveDailyOffer } from '@shop/contract/staff/catalog';
import { DAY } from '@shop/rules/berlin-time';
import { expect, test } from 'vitest';
import { addProduct } from '../../../test/shopping.ts';
import { startTestShop } from '../../../test/test-shop.ts';

test('an offer strikes the lowest price of 30 days, sorts by its price and ends on time', async () => {
  await using shop = await startTestShop();
  await addProduct(shop, { itemNo: 'other', price: '35.00' });
  await addProduct(shop, { itemNo: 'offered', price: '40.00' });
  await shop.advance(DAY);
  const item = await addProduct(shop, { itemNo: 'offered', price: '60.00' });
  await shop.advance(DAY);
  const now = shop.clock.now();
  const body = {
    productId: item.id,
    offerPriceCents: 3000,
    startsAt: now.toISOString(),
    endsAt: new Date(+now + DAY).toISOString(),
  };
  await shop.staff(saveDailyOffer, { params: { id: 'a' }, body });
  await expect(shop.staff(saveDailyOffer, { params: { id: 'b' }, body })).rejects.toMatchObject({
    code: 'offer_overlaps',
  });
  const cheapestFirst = async () =>
    (await shop.guest(listProducts, { query: { sort: 'price_asc' } })).items.map(
      ({ priceCents }) => priceCents,
    );

  expect((await shop.guest(getHome)).dailyOffer.product).toMatchObject({
    priceCents: 3000,
    regularPriceCents: 4000,
  });
  expect(await cheapestFirst()).toEqual([3000, 3500]);
  await shop.advance(DAY);
  expect((await shop.guest(getHome)).dailyOffer).toBeNull();
  expect(await cheapestFirst()).toEqual([3500, 6000]);
  expect(
    (await shop.guest(listProducts, { query: { q: '-bratpfanne', inStock: true, maxPriceCents: 4000 } }))
      .items,
  ).toMatchObject([{ itemNo: 'other' }]);
});
