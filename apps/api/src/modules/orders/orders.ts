import { MINUTE } from '@shop/rules/berlin-time';
import { later } from '../../platform/clock.ts';
import type { Transaction } from '../../platform/database/database.ts';
import type { Platform } from '../../platform/platform.ts';
import type { Accounts } from '../accounts/accounts.ts';
import type { Cart } from '../cart/cart.ts';
import type { Catalog } from '../catalog/catalog.ts';
import type { Content } from '../content/content.ts';
import type { Loyalty } from '../loyalty/loyalty.ts';
import type { Module } from '../module.ts';
import type { Payments } from '../payments/payments.ts';
import { createCardPayments } from './card-payments.ts';
import type { ShopTerms } from './decide-order.ts';
import type { OrderDocument } from './order-document.ts';
import { enters, type OrderStep } from './order-effects.ts';
import { addCustomerRoutes, addStaffRoutes } from './order-routes.ts';
import { createOrderWriter } from './order-writer.ts';

const PAYMENT_WINDOW_MS = 15 * MINUTE;

export type Orders = Module;

interface Needs {
  platform: Platform;
  accounts: Accounts;
  cart: Cart;
  catalog: Catalog;
  content: Content;
  loyalty: Loyalty;
  payments: Payments;
}

export async function createOrders(needs: Needs): Promise<Orders> {
  const { platform, content, loyalty, payments } = needs;
  const orders = await platform.database.collection<OrderDocument>('orders', [
    { key: { customerId: 1, orderNo: -1 } },
    { key: { customerId: 1 }, partialFilterExpression: { status: 'pending_payment' } },
    { key: { changeNo: 1 } },
  ]);

  const closePayment = platform.jobs.define<{ orderId: string }>('close-payment', async ({ orderId }) => {
    const order = await orders.findOne({ _id: orderId });
    if (order) await cards.close(order);
  });
  const refundPayment = platform.jobs.define<{ orderId: string; index: number }>(
    'refund-payment',
    async ({ orderId, index }) => {
      const order = await orders.findOne({ _id: orderId });
      if (order) await cards.refund(order, index);
    },
  );

  function onStep(transaction: Transaction, step: OrderStep): void {
    const {
      _id: orderId,
      createdAt,
      refunds,
      orderNo,
      loyaltyNumber,
      paymentMethod,
      subtotalCents,
      pointsEarned,
    } = step.after;
    if (enters(step, 'pending_payment'))
      closePayment.enqueue(transaction, { orderId }, later(createdAt, PAYMENT_WINDOW_MS));
    if (enters(step, 'cancelled') && step.before?.status === 'pending_payment')
      closePayment.enqueue(transaction, { orderId });
    if (refunds.length > (step.before?.refunds.length ?? 0))
      refundPayment.enqueue(transaction, { orderId, index: refunds.length - 1 });
    if (enters(step, 'delivered') && loyaltyNumber) {
      const at = platform.clock.now();
      loyalty.credit(transaction, {
        orderNo,
        loyaltyNumber,
        amountCents: subtotalCents,
        points: pointsEarned,
        paymentMethod,
        at,
      });
    }
  }

  async function shopTerms(): Promise<ShopTerms> {
    const [{ bankAccount, invoiceDueDays }, terms] = await Promise.all([
      content.company(),
      content.legalPage('terms', 'de'),
    ]);
    const termsVersion = terms?.version ?? null;
    return {
      takesCards: payments.takesCards,
      givesPoints: loyalty.isOn,
      termsVersion,
      bankAccount,
      invoiceDueDays,
    };
  }

  const writer = await createOrderWriter({ ...needs, orders, shopTerms, onStep });
  const cards = createCardPayments(payments, writer);

  return {
    routes(router) {
      addCustomerRoutes(router, { orders, writer, cards });
      addStaffRoutes(router, { orders, writer, cards });
    },
  };
}
