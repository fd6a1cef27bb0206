import { hash } from 'node:crypto';
import type { Customer } from '@shop/contract/accounts';
import type { OrderLine, OrderRequest } from '@shop/contract/orders';
import type { BankAccount } from '@shop/contract/shop';
import { addDays, berlinDate } from '@shop/rules/berlin-time';
import { pointsFor } from '@shop/rules/totals';
import { invalidFields, Refusal } from '../../platform/errors.ts';

import { priceLines, type SaleProducts } from '../cart/cart.ts';
import type { OrderDocument } from './order-document.ts';

export interface Placement {
  orderId: string;
  customerId: string;
  requestHash: string;
  request: OrderRequest;
}

export interface ShopTerms {
  takesCards: boolean;
  givesPoints: boolean;
  termsVersion: string | null;
  bankAccount: BankAccount | null;
  invoiceDueDays: number;
}

interface Circumstances {
  buyer: Customer | undefined;
  products: SaleProducts;
  terms: ShopTerms;
  orderNo: string;
  now: Date;
}

export function orderIdOf(customerId: string, idempotencyKey: string): string {
  return hash('sha256', `${customerId}\n${idempotencyKey}`).slice(0, 32);
}

export function placementOf(customerId: string, idempotencyKey: string, request: OrderRequest): Placement {
  const requestHash = hash('sha256', JSON.stringify(request), 'base64url');
  return { orderId: orderIdOf(customerId, idempotencyKey), customerId, requestHash, request };
}

function chooseAddresses(
  { addresses }: Customer,
  request: OrderRequest,
): Pick<OrderDocument, 'billingAddress' | 'billingAddressId' | 'deliveryAddress' | 'deliveryAddressId'> {
  const billing = addresses.find(({ id, kind }) =>
    request.billingAddressId ? id === request.billingAddressId : kind === 'billing',
  );
  if (!billing) throw invalidFields({ path: 'billingAddressId', message: 'address_unknown' });
  const delivery = addresses.find(({ id }) => id === (request.deliveryAddressId ?? billing.id));
  if (!delivery) throw invalidFields({ path: 'deliveryAddressId', message: 'address_unknown' });
  return {
    billingAddress: billing,
    billingAddressId: billing.id,
    deliveryAddress: delivery,
    deliveryAddressId: delivery.id,
  };
}

/** The order that a request leads to, or a Refusal. It reads and writes nothing. */
export function decideOrder(
  placement: Placement,
  { buyer, products, terms, orderNo, now }: Circumstances,
): OrderDocument {
  const { request } = placement;
  const byCard = request.paymentMethod === 'card';
  if (!buyer) throw new Refusal('sign_in_required', 'This account no longer exists.');
  if (!(byCard ? terms.takesCards : buyer.invoiceEligible)) {
    throw new Refusal('payment_method_unavailable', `Paying by ${request.paymentMethod} is not possible.`);
  }
  if (request.termsVersion && request.termsVersion !== terms.termsVersion) {
    throw new Refusal('terms_changed', 'The terms have changed. Accept the new ones.');
  }
  const addresses = chooseAddresses(buyer, request);
  const cart = priceLines(request.lines, products, now);
  if (!cart.delivery || cart.lines.some((line) => line.problem)) {
    throw new Refusal('out_of_stock', 'Some items cannot be had in this quantity.', { cart });
  }
  if (cart.totalCents !== request.expectedTotalCents) {
    throw new Refusal('price_changed', 'The total has changed. Confirm the new one.', { cart });
  }

  const status = byCard ? 'pending_payment' : 'processing';
  const loyaltyNumber = (terms.givesPoints && request.loyaltyNumber) || null;
  const dueOn = addDays(berlinDate(now), terms.invoiceDueDays);
  const lines = cart.lines.flatMap(
    ({ measurePrice, summary, maxQuantity, problem, ...line }): OrderLine[] => {
      const product = products.get(line.productId);
      return product ? [{ ...line, vatRate: product.vatRate }] : [];
    },
  );
  return {
    _id: placement.orderId,
    requestHash: placement.requestHash,
    orderNo,
    customerId: buyer.id,
    contact: { email: buyer.email, language: buyer.language },
    termsVersion: terms.termsVersion,
    fromCart: request.fromCart,
    createdAt: now,
    changeNo: 0,
    status,
    timeline: [{ status, at: now }],
    lines,
    subtotalCents: cart.subtotalCents,
    shippingCents: cart.shippingCents,
    totalCents: cart.totalCents,
    ...addresses,
    delivery: cart.delivery,
    paymentMethod: request.paymentMethod,
    payment: null,
    invoice: byCard ? null : { account: terms.bankAccount, reference: orderNo, dueOn, settledAt: null },
    receivedCents: 0,
    refunds: [],
    loyaltyNumber,
    pointsEarned: loyaltyNumber ? pointsFor(cart.subtotalCents) : 0,
    tracking: null,
  };
}
