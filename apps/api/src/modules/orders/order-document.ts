import type { Order } from '@shop/contract/orders';
import type { Language } from '@shop/rules/formats';
import type { OrderStatus } from '@shop/rules/order-status';

/** An order keeps its own copy of all that was agreed, so later edits of products or addresses leave it alone. */
export interface OrderDocument extends Omit<Order, 'id' | 'createdAt' | 'timeline' | 'refunds'> {
  /** Made from the customer and the idempotency key, so that a repeat finds it. */
  _id: string;
  requestHash: string;
  customerId: string;
  contact: { email: string; language: Language };
  termsVersion: string | null;
  fromCart: boolean;
  createdAt: Date;
  /** Rises in the order in which changes are committed, over all orders. */
  changeNo: number;
  receivedCents: number;
  timeline: { status: OrderStatus; at: Date }[];
  refunds: { amountCents: number; paidAt: Date | null }[];
}

export function presentOrder(order: OrderDocument): Order {
  return {
    ...order,
    id: order._id,
    createdAt: order.createdAt.toISOString(),
    timeline: order.timeline.map(({ status, at }) => ({ status, at: at.toISOString() })),
    refunds: order.refunds.map(({ amountCents, paidAt }) => ({
      amountCents,
      paidAt: paidAt?.toISOString() ?? null,
    })),
  };
}
