import type { PaymentStatus } from '@shop/contract/test-payments';

export interface Payment {
  id: string;
  /** Lets the app open the provider's form for this one payment. */
  clientToken: string;
}

/** Any call may fail, hang or be repeated. */
export interface PaymentProvider {
  /** Gives the same payment each time for one order id. */
  createPayment(order: { id: string; orderNo: string; totalCents: number }): Promise<Payment>;
  getStatus(id: string): Promise<PaymentStatus>;
  /** Stops a pending payment, and says how it ended: it may have been paid or refused first. */
  cancel(id: string): Promise<Exclude<PaymentStatus, 'pending'>>;
  /** Pays back once for each refund id. */
  refund(id: string, refund: { id: string; amountCents: number }): Promise<void>;
}
