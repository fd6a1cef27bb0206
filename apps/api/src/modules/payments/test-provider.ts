import { randomBytes } from 'node:crypto';
import { confirmTestPayment, TEST_CARDS, type PaymentStatus } from '@shop/contract/test-payments';
import { berlinDate } from '@shop/rules/berlin-time';
import { invalidFields, notFound } from '../../platform/errors.ts';
import type { Platform } from '../../platform/platform.ts';
import type { Module } from '../module.ts';
import type { PaymentProvider } from './payment-provider.ts';

type Outcome = Exclude<PaymentStatus, 'pending'>;

/** Nothing of the card is among it. */
interface TestPaymentDocument {
  _id: string;
  clientToken: string;
  amountCents: number;
  status: PaymentStatus;
  refunds: { id: string; amountCents: number }[];
}

/** Plays a payment service, and takes no money. */
export async function createTestProvider({ database, clock }: Platform): Promise<PaymentProvider & Module> {
  const payments = await database.collection<TestPaymentDocument>('test_payments');

  /** The first outcome stands. */
  async function finish(filter: { _id: string; clientToken?: string }, outcome: Outcome): Promise<Outcome> {
    const status = { $cond: [{ $eq: ['$status', 'pending'] }, outcome, '$status'] };
    const earlier = await payments.findOneAndUpdate(filter, [{ $set: { status } }]);
    if (!earlier) throw notFound('payment');
    return earlier.status === 'pending' ? outcome : earlier.status;
  }

  return {
    async createPayment(order) {
      const id = `test_${order.id}`;
      const clientToken = randomBytes(24).toString('base64url');
      const fresh = { clientToken, amountCents: order.totalCents, status: 'pending' as const, refunds: [] };
      const earlier = await payments.findOneAndUpdate({ _id: id }, { $setOnInsert: fresh }, { upsert: true });
      return { id, clientToken: earlier?.clientToken ?? clientToken };
    },
    async getStatus(id) {
      const payment = await payments.findOne({ _id: id });
      if (!payment) throw notFound('payment');
      return payment.status;
    },
    cancel: (id) => finish({ _id: id }, 'cancelled'),
    async refund(id, refund) {
      await payments.updateOne({ _id: id, status: 'paid' }, { $addToSet: { refunds: refund } });
    },
    routes(router) {
      router.handle(confirmTestPayment, async ({ params, body }) => {
        const lastValidMonth = `20${body.expiry.slice(3)}-${body.expiry.slice(0, 2)}`;
        if (lastValidMonth < berlinDate(clock.now()).slice(0, 7)) {
          throw invalidFields({ path: 'expiry', message: 'card_expired' });
        }
        const outcome = body.cardNumber === TEST_CARDS.accepted ? 'paid' : 'refused';
        return { status: await finish({ _id: params.id, clientToken: body.clientToken }, outcome) };
      });
    },
  };
}
