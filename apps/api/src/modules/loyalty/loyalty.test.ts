import { HOUR, MINUTE, SECOND } from '@shop/rules/berlin-time';
import { expect, test } from 'vitest';
import { startPaybackStandIn } from '../../../../../demo/src/payback/stand-in.ts';
import { startTestShop } from '../../../test/test-shop.ts';

const MEMBER = '3083420000000012';
const ORDER = { orderNo: '123456789', loyaltyNumber: MEMBER, at: new Date('2027-01-12T09:00:00Z') };
const CREDIT = { ...ORDER, amountCents: 8100, points: 40, paymentMethod: 'card' as const };
const REVERSAL = { ...ORDER, returnNo: 1, amountCents: 2999, points: 15 };

async function setUp(env = {}) {
  const payback = await startPaybackStandIn();
  const shop = await startTestShop({ env: { ...payback.env, ...env } });
  const { loyalty } = shop.modules;
  const { transact } = shop.platform.database;
  return {
    payback,
    shop,
    credit: (changes = {}) => transact(async (tx) => loyalty.credit(tx, { ...CREDIT, ...changes })),
    reverse: (changes = {}) => transact(async (tx) => loyalty.reverse(tx, { ...REVERSAL, ...changes })),
    storedJobs: () =>
      shop.db
        .collection('jobs')
        .find({ kind: /^loyalty/ })
        .toArray(),
    async [Symbol.asyncDispose]() {
      await payback.close();
      await shop.close();
    },
  };
}

test('credits the points once, and takes back those of each return', async () => {
  await using t = await setUp();
  await t.credit();
  await t.shop.runJobs();
  await t.reverse();
  await t.shop.runJobs();
  await t.reverse({ returnNo: 2, amountCents: 1000, points: 5 });
  await t.shop.advance(2 * HOUR);

  const receipt = { member: MEMBER, effectiveAt: '2027-01-12T09:00:00.000Z' };
  expect(t.payback.requests).toEqual([
    { ...receipt, receiptNumber: '123456789', amount: '81.00', points: 40, paymentType: '2' },
    { ...receipt, receiptNumber: '123456789-R1', refunds: '123456789', amount: '29.99', points: -15 },
    { ...receipt, receiptNumber: '123456789-R2', refunds: '123456789', amount: '10.00', points: -5 },
  ]);
  expect(t.payback.balanceOf(MEMBER)).toBe(20);
  expect(await t.storedJobs()).toEqual([]);
});

test.each([
  ['down', 'HTTP 503'],
  ['nonsense', 'not understood'],
  ['refusing', 'EXTINT-00003'],
  ['losing-answers', 'cannot be reached'],
] as const)(
  'tries again an hour later under the same receipt number when PAYBACK is %s',
  async (mode, cause) => {
    await using t = await setUp();
    t.payback.behave(mode);
    await t.credit();
    await t.shop.runJobs();
    const [job] = await t.storedJobs();
    expect(job.lastError).toContain(cause);
    expect(t.shop.logLines.join() + job.lastError).not.toContain(MEMBER);

    t.payback.behave('well');
    await t.shop.advance(59 * MINUTE);
    expect(t.payback.requests).toHaveLength(1);
    await t.shop.advance(MINUTE);
    expect(t.payback.requests.map((request) => request.receiptNumber)).toEqual(['123456789', '123456789']);
    expect(t.payback.balanceOf(MEMBER)).toBe(40);
  },
);

test('stops waiting for an answer after twenty seconds', async () => {
  await using t = await setUp();
  t.payback.behave('slow');
  await t.credit();
  const running = t.shop.runJobs();
  await expect.poll(() => t.payback.requests).toHaveLength(1);
  t.shop.clock.advance(20 * SECOND);
  await running;
  expect(await t.storedJobs()).toMatchObject([{ lastError: expect.stringContaining('in time') }]);
});

test('tries hourly for 72 hours across a restart, then lists the job for staff', async () => {
  await using t = await setUp();
  t.payback.behave('down');
  await t.credit();
  await t.shop.runJobs();
  await using restarted = await t.shop.startSibling();
  const { jobs } = restarted.platform;
  for (let hour = 1; hour <= 71; hour++) await restarted.advance(HOUR);
  expect(await jobs.listFailed(10)).toEqual([]);
  await restarted.advance(HOUR);
  await restarted.advance(HOUR);
  expect(t.payback.requests).toHaveLength(73);

  const [failed] = await jobs.listFailed(10);
  t.payback.behave('well');
  await jobs.retry(failed._id);
  await restarted.runJobs();
  expect(t.payback.balanceOf(MEMBER)).toBe(40);
});

test('holds a reversal back until its credit is accepted', async () => {
  await using t = await setUp();
  t.payback.behave('down');
  await t.credit();
  await t.shop.runJobs();
  t.payback.behave('well');
  await t.reverse();
  await t.shop.advance(MINUTE);
  expect(t.payback.requests).toHaveLength(1);

  await t.shop.advance(59 * MINUTE);
  await t.shop.advance(HOUR);
  expect(t.payback.requests.map((request) => request.points)).toEqual([40, 40, -15]);
  expect(t.payback.balanceOf(MEMBER)).toBe(25);
});

test('keeps a wrong credential out of the log', async () => {
  await using t = await setUp({ SHOP_PAYBACK_CREDENTIAL: 'wrong<&>secret' });
  await t.credit();
  await t.shop.runJobs();
  expect(await t.storedJobs()).toMatchObject([{ lastError: expect.stringContaining('EXTINT-00002') }]);
  expect(t.shop.logLines.join()).not.toContain('secret');
});

test('without a contract is off, and keeps promised points for later', async () => {
  await using t = await setUp({ SHOP_PAYBACK_URL: '' });
  expect(t.shop.modules.loyalty.isOn).toBe(false);
  await t.credit();
  await t.shop.advance(100 * HOUR);
  await using withContract = await t.shop.startSibling({ env: t.payback.env });
  await withContract.runJobs();
  expect(t.payback.balanceOf(MEMBER)).toBe(40);
});

test('stores nothing for no points, or for an order that is forgotten', async () => {
  await using t = await setUp();
  await t.credit({ orderNo: '111111111', amountCents: 199, points: 0 });
  await t.credit();
  await t.reverse();
  await t.shop.platform.database.transact((tx) => t.shop.modules.loyalty.forgetOrder(tx, ORDER.orderNo));
  expect(await t.storedJobs()).toEqual([]);
});
