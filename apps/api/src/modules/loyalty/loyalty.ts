import { HOUR } from '@shop/rules/berlin-time';
import type { Transaction } from '../../platform/database/database.ts';
import type { RetryPolicy } from '../../platform/jobs.ts';
import type { Platform } from '../../platform/platform.ts';
import type { Module } from '../module.ts';
import type { Credit, Reversal } from './loyalty-programme.ts';
import { createPayback } from './payback.ts';

const HOURLY_FOR_72_HOURS: RetryPolicy = { delayMs: () => HOUR, giveUpAfterMs: 72 * HOUR };

export interface Loyalty extends Module {
  /** False without a PAYBACK contract. Points promised earlier then wait until there is one again. */
  isOn: boolean;
  /** Once for each order, on delivery. */
  credit(transaction: Transaction, credit: Credit): void;
  reverse(transaction: Transaction, reversal: Reversal): void;
  /** Drops what still waits or has failed for the order, and with it the loyalty number. */
  forgetOrder(transaction: Transaction, orderNo: string): Promise<void>;
}

export async function createLoyalty({ platform }: { platform: Platform }): Promise<Loyalty> {
  const { settings, clock, database, jobs } = platform;
  const programme = settings.payback && createPayback(settings.payback, clock);
  /** The order numbers whose credit the programme has not yet accepted. */
  const openCredits = await database.collection<{ _id: string }>('openLoyaltyCredits');

  const credits = jobs.define<Credit>(
    'loyalty-credit',
    programme &&
      (async (credit) => {
        if (!(await openCredits.findOne({ _id: credit.orderNo }))) return;
        await programme.credit(credit);
        await openCredits.deleteOne({ _id: credit.orderNo });
      }),
    HOURLY_FOR_72_HOURS,
  );

  const reversals = jobs.define<Reversal>(
    'loyalty-reversal',
    programme &&
      (async (reversal) => {
        if (await openCredits.findOne({ _id: reversal.orderNo })) {
          throw new Error(`The points of order ${reversal.orderNo} have not been credited yet.`);
        }
        await programme.reverse(reversal);
      }),
    HOURLY_FOR_72_HOURS,
  );

  return {
    routes: () => undefined,
    isOn: programme !== undefined,
    credit(transaction, credit) {
      if (credit.points === 0) return;
      transaction.insertAtCommit(openCredits, { _id: credit.orderNo });
      credits.enqueue(transaction, credit);
    },
    reverse(transaction, reversal) {
      if (reversal.points > 0) reversals.enqueue(transaction, reversal);
    },
    async forgetOrder(transaction, orderNo) {
      await credits.discard(transaction, { orderNo });
      await reversals.discard(transaction, { orderNo });
      await openCredits.deleteOne({ _id: orderNo }, { session: transaction.session });
    },
  };
}
