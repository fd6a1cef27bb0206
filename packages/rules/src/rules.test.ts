import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { berlinDate, berlinDayBounds, berlinTime, DAY } from './berlin-time.ts';
import { mergeCarts } from './cart-lines.ts';
import { formatEuro } from './formats.ts';
import { priceAt } from './prices.ts';
import { pointsFor, totalsOf } from './totals.ts';
import { addWorkingDays } from './working-days.ts';

test("Berlin time agrees with Node's Intl", () => {
  const intl = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Europe/Berlin',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  fc.assert(
    fc.property(
      fc.date({ min: new Date('2000-01-01'), max: new Date('2050-01-01'), noInvalidDate: true }),
      (instant) => {
        expect(`${berlinDate(instant)} ${berlinTime(instant)}`).toBe(intl.format(instant));
        const { start, end } = berlinDayBounds(berlinDate(instant));
        expect([berlinTime(start), berlinTime(end)]).toEqual(['00:00', '00:00']);
      },
    ),
    { numRuns: 2000 },
  );
});

test("euros agree with Node's Intl", () => {
  const intl = new Intl.NumberFormat('de-DE', { style: 'currency', currency: 'EUR' });
  fc.assert(fc.property(fc.integer(), (cents) => formatEuro(cents, 'de') === intl.format(cents / 100)));
});

test('shipping is free from 50 euros, and 81 euros earn 40 points', () => {
  expect(
    [4999, 5000].map((unitPriceCents) => totalsOf([{ unitPriceCents, quantity: 1 }]).shippingCents),
  ).toEqual([695, 0]);
  expect(pointsFor(8100)).toBe(40);
});

test('a merge sums quantities up to the limits', () => {
  const units = fc.integer({ min: 1, max: 20 });
  const cart = (quantity) => [{ productId: 'p', variantId: 'v', quantity }];
  fc.assert(
    fc.property(units, units, units, units, (saved, added, stock, maxPerOrder) => {
      expect(mergeCarts(cart(saved), cart(added), () => ({ stock, maxPerOrder }))).toEqual(
        cart(Math.min(saved + added, stock, maxPerOrder)),
      );
    }),
  );
});

test('working days pass over Easter', () => {
  expect(addWorkingDays('2027-03-25', 1)).toBe('2027-03-30');
});

test('a struck price is the lowest of the 30 days before the reduction', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 100 }), { minLength: 2, maxLength: 60, size: 'max' }),
      (daily) => {
        const history = daily.map((priceCents, day) => ({
          from: new Date(day * DAY),
          priceCents,
          regularPriceCents: 999,
        }));
        const lowest = Math.min(...daily.slice(-31, -1));
        expect(priceAt(new Date(99 * DAY), history, []).regularPriceCents).toBe(
          lowest > daily.at(-1) ? lowest : null,
        );
      },
    ),
  );
});
