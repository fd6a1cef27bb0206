import { getCart, mergeCart, saveCart } from '@shop/contract/cart';
import { cancelOrder, checkPayment, getOrder, listOrders } from '@shop/contract/orders';
import { listChangedOrders, setOrderStatus } from '@shop/contract/staff/orders';
import { TEST_CARDS } from '@shop/contract/test-payments';
import { MINUTE } from '@shop/rules/berlin-time';
import { afterAll, expect, test } from 'vitest';
import { addCustomer, addProduct, pay } from '../../../test/shopping.ts';
import { startTestShop } from '../../../test/test-shop.ts';

const shop = await startTestShop();
afterAll(shop.close);

const begin = async (product = {}) => ({
  item: await addProduct(shop, product),
  buyer: await addCustomer(shop),
});
const stored = (order) => shop.db.collection('orders').findOne({ _id: order.id });

test('a paid order leaves the cart, and a refused one keeps it and frees its stock', async () => {
  const { item, buyer } = await begin();
  await buyer.call(saveCart, { body: { lines: item.lines(2) } });
  const refused = await buyer.order(item.lines(2));
  expect(await item.stock()).toBe(8);
  await pay(shop, refused, TEST_CARDS.refused);
  expect((await buyer.call(checkPayment, { params: refused })).status).toBe('payment_failed');
  expect(await item.stock()).toBe(10);
  expect((await buyer.call(getCart)).lines).toHaveLength(1);

  const paid = await buyer.order(item.lines(2));
  await pay(shop, paid);
  expect(await buyer.call(checkPayment, { params: paid })).toMatchObject({
    status: 'paid',
    totalCents: 4695,
  });
  expect((await buyer.call(getCart)).lines).toEqual([]);
});

test('twenty buyers on two processes get one unit once', async () => {
  await using second = await shop.startSibling();
  const item = await addProduct(shop, { stock: 1 });
  const buyers = await Promise.all(Array.from({ length: 20 }, () => addCustomer(shop)));
  const results = await Promise.allSettled(
    buyers.map((buyer, index) =>
      buyer.order(item.lines(), { paymentMethod: 'invoice', through: index % 2 ? shop : second }),
    ),
  );
  expect(results.map((result) => result.reason?.code ?? 'ordered').sort()).toEqual([
    'ordered',
    ...Array(19).fill('out_of_stock'),
  ]);
  await expect.poll(item.stock).toBe(0);
});

test('simultaneous repeats give one order, and another body under the key is refused', async () => {
  const { item, buyer } = await begin();
  const [first, second] = await Promise.all([1, 2].map(() => buyer.order(item.lines(), { key: 'k' })));
  expect(second).toEqual(first);
  expect(await item.stock()).toBe(9);
  await expect(buyer.order(item.lines(2), { key: 'k' })).rejects.toMatchObject({
    code: 'idempotency_key_reused',
  });
});

test('refuses a total that was not shown, an invoice without eligibility, and strangers', async () => {
  const { item, buyer } = await begin();
  const stranger = await addCustomer(shop, { invoiceEligible: false });
  await expect(buyer.order(item.lines(), { expectedTotalCents: 1 })).rejects.toMatchObject({
    code: 'price_changed',
  });
  await expect(stranger.order(item.lines(), { paymentMethod: 'invoice' })).rejects.toMatchObject({
    code: 'payment_method_unavailable',
  });
  const order = await buyer.order(item.lines());
  for (const route of [getOrder, cancelOrder, checkPayment])
    await expect(stranger.call(route, { params: order })).rejects.toMatchObject({ status: 404 });
  await expect(buyer.call(listChangedOrders)).rejects.toMatchObject({ status: 401 });
});

test("an abandoned card form holds no stock against its own customer's next order", async () => {
  const { item, buyer } = await begin({ stock: 1 });
  const abandoned = await buyer.order(item.lines());
  await buyer.order(item.lines());
  expect((await buyer.call(listOrders)).items.map(({ status }) => status)).toEqual([
    'pending_payment',
    'cancelled',
  ]);
  expect(await pay(shop, abandoned)).toEqual({ status: 'cancelled' });
});

test('money that arrives after a cancellation is refunded once', async () => {
  const { item, buyer } = await begin();
  const order = await buyer.order(item.lines());
  await Promise.all([1, 2].map(() => buyer.call(cancelOrder, { params: order })));
  await pay(shop, order);
  await shop.runJobs();
  expect(await stored(order)).toMatchObject({
    status: 'cancelled',
    refunds: [{ amountCents: 2695, paidAt: expect.any(Date) }],
  });
  expect(await item.stock()).toBe(10);
});

test('shipping keeps the stock sold, reaches the warehouse cursor and ends cancelling', async () => {
  const { item, buyer } = await begin();
  const order = await buyer.order(item.lines(3), { paymentMethod: 'invoice' });
  const { cursor } = await shop.staff(listChangedOrders);
  await shop.staff(setOrderStatus, { params: order, body: { status: 'shipped' } });
  expect((await shop.staff(listChangedOrders, { query: { changedAfter: cursor } })).items).toMatchObject([
    { id: order.id, status: 'shipped' },
  ]);
  await expect(buyer.call(cancelOrder, { params: order })).rejects.toMatchObject({ status: 409 });
  await addProduct(shop, { itemNo: item.itemNo, price: '21.00' });
  expect(await item.stock()).toBe(7);
});

test('a merge that is sent twice counts once', async () => {
  const { item, buyer } = await begin();
  await buyer.call(saveCart, { body: { lines: item.lines(1) } });
  await Promise.all(
    [1, 2].map(() => buyer.call(mergeCart, { idempotencyKey: 'm', body: { lines: item.lines(2) } })),
  );
  expect((await buyer.call(getCart)).lines).toMatchObject([{ quantity: 3 }]);
});

test('after 15 minutes a lost result counts as paid, and no result as failed', async () => {
  const { item, buyer } = await begin();
  const lost = await buyer.order(item.lines());
  const unpaid = await (await addCustomer(shop)).order(item.lines());
  await pay(shop, lost);
  await shop.advance(15 * MINUTE);
  expect([(await stored(lost)).status, (await stored(unpaid)).status]).toEqual(['paid', 'payment_failed']);
  expect(await item.stock()).toBe(9);
});
