import type { PaymentStatus } from '@shop/contract/test-payments';
import { canMoveOrder, type OrderActor, type OrderStatus } from '@shop/rules/order-status';
import { Refusal } from '../../platform/errors.ts';
import type { OrderDocument } from './order-document.ts';

/** Pure. Gives back the same object where there is nothing to change. */
export type OrderChange = (order: OrderDocument, now: Date) => OrderDocument;

/** Money held for an order that will not be delivered goes back, whether it came before or after the end. */
function withRefundDue(order: OrderDocument): OrderDocument {
  const isVoid = order.status === 'cancelled' || order.status === 'payment_failed';
  const amountCents = order.refunds.reduce((held, refund) => held - refund.amountCents, order.receivedCents);
  return isVoid && amountCents > 0
    ? { ...order, refunds: [...order.refunds, { amountCents, paidAt: null }] }
    : order;
}

export function moveTo(status: OrderStatus, actor: OrderActor): OrderChange {
  return (order, now) => {
    if (order.status === status) return order;
    if (!canMoveOrder(order.status, status, actor)) {
      throw new Refusal('status_step_forbidden', `An order that is ${order.status} cannot become ${status}.`);
    }
    return withRefundDue({ ...order, status, timeline: [...order.timeline, { status, at: now }] });
  };
}

export function recordPaymentStatus(answer: PaymentStatus): OrderChange {
  return (order, now) => {
    const isWaiting = order.status === 'pending_payment';
    if (answer === 'pending' || order.receivedCents > 0) return order;
    if (answer !== 'paid') return isWaiting ? moveTo('payment_failed', 'provider')(order, now) : order;
    const funded = { ...order, receivedCents: order.totalCents };
    return isWaiting ? moveTo('paid', 'provider')(funded, now) : withRefundDue(funded);
  };
}

export function recordRefundPaid(index: number): OrderChange {
  return (order, now) => {
    const refund = order.refunds[index];
    return !refund || refund.paidAt
      ? order
      : { ...order, refunds: order.refunds.with(index, { ...refund, paidAt: now }) };
  };
}
