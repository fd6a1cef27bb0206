import type { Payment, Payments } from '../payments/payments.ts';
import { moveTo, recordPaymentStatus, recordRefundPaid } from './order-changes.ts';
import type { OrderDocument } from './order-document.ts';
import type { OrderWriter } from './order-writer.ts';

type Step = (order: OrderDocument) => Promise<OrderDocument>;

/** Keeps card orders in step with the provider. Each call can be repeated. */
export interface CardPayments {
  /** Creates the payment of a waiting order if it is missing. */
  open: Step;
  check: Step;
  /** Ends the payment at the provider, and goes by how it ended. */
  close: Step;
  /** Clears the way for the customer's next order: this one ends up paid, failed or cancelled. */
  supersede: Step;
  refund(order: OrderDocument, index: number): Promise<OrderDocument>;
}

export function createCardPayments(payments: Payments, writer: OrderWriter): CardPayments {
  async function paymentOf({ _id, orderNo, totalCents, payment }: OrderDocument): Promise<Payment> {
    return payment ?? payments.ask((provider) => provider.createPayment({ id: _id, orderNo, totalCents }));
  }

  async function open(order: OrderDocument): Promise<OrderDocument> {
    if (order.status !== 'pending_payment' || order.payment) return order;
    const payment = await paymentOf(order);
    return writer.change(order._id, (current) => (current.payment ? current : { ...current, payment }));
  }

  async function cancelAtProvider(order: OrderDocument): Promise<'paid' | 'refused' | 'cancelled'> {
    const { id } = await paymentOf(order);
    return payments.ask((provider) => provider.cancel(id));
  }

  const awaitsMoney = (order: OrderDocument): boolean =>
    order.paymentMethod === 'card' && order.receivedCents === 0;

  return {
    open,
    async check(stored) {
      const order = await open(stored);
      const { payment } = order;
      if (!payment || !awaitsMoney(order)) return order;
      const status = await payments.ask((provider) => provider.getStatus(payment.id));
      return status === 'pending' ? order : writer.change(order._id, recordPaymentStatus(status));
    },
    async close(order) {
      return awaitsMoney(order)
        ? writer.change(order._id, recordPaymentStatus(await cancelAtProvider(order)))
        : order;
    },
    async supersede(order) {
      const status = await cancelAtProvider(order);
      if (status !== 'cancelled') return writer.change(order._id, recordPaymentStatus(status));
      return writer.change(order._id, (current, now) =>
        current.status === 'pending_payment' ? moveTo('cancelled', 'customer')(current, now) : current,
      );
    },
    async refund(order, index) {
      const refund = order.refunds[index];
      if (!refund || refund.paidAt) return order;
      const { id } = await paymentOf(order);
      await payments.ask((provider) =>
        provider.refund(id, { id: `${order.orderNo}-${index + 1}`, amountCents: refund.amountCents }),
      );
      return writer.change(order._id, recordRefundPaid(index));
    },
  };
}
