import type { PaymentMethod } from '@shop/contract/shop';

interface PointsEvent {
  orderNo: string;
  loyaltyNumber: string;
  amountCents: number;
  points: number;
  at: Date;
}

export interface Credit extends PointsEvent {
  paymentMethod: PaymentMethod;
}

/** Takes back the amount and the points of one return. */
export interface Reversal extends PointsEvent {
  /** Tells the returns of one order apart. */
  returnNo: number;
}

/** Both calls throw unless the programme has accepted the event, and may be repeated. */
export interface LoyaltyProgramme {
  credit(credit: Credit): Promise<void>;
  reverse(reversal: Reversal): Promise<void>;
}
