import { ORDER_STATUSES } from '@shop/rules/order-status';
import { z } from 'zod';
import { postalAddressSchema } from './addresses.ts';
import { deliverySchema, describedLineSchema, linesSchema, totalsFields } from './cart.ts';
import { centsSchema, dateSchema, idParams, idSchema, instantSchema, listOf } from './common.ts';
import { loyaltyNumberSchema } from './loyalty.ts';
import { defineRoute } from './route.ts';
import { bankAccountSchema, paymentMethodSchema } from './shop.ts';

export const orderStatusSchema = z.enum(ORDER_STATUSES);

export const orderLineSchema = describedLineSchema.extend({ vatRate: z.number() });
export type OrderLine = z.output<typeof orderLineSchema>;

export const trackingSchema = z.object({
  carrier: z.string(),
  number: z.string(),
  url: z.string().nullable(),
});

export const orderSchema = z.object({
  id: idSchema,
  /** Nine digits. */
  orderNo: z.string(),
  status: orderStatusSchema,
  createdAt: instantSchema,
  lines: z.array(orderLineSchema),
  ...totalsFields,
  billingAddressId: idSchema,
  deliveryAddressId: idSchema,
  billingAddress: postalAddressSchema,
  deliveryAddress: postalAddressSchema,
  delivery: deliverySchema,
  paymentMethod: paymentMethodSchema,
  payment: z.object({ id: idSchema, clientToken: z.string() }).nullable(),
  /** How to pay an invoice order. */
  invoice: z
    .object({
      account: bankAccountSchema.nullable(),
      reference: z.string(),
      dueOn: dateSchema,
      settledAt: instantSchema.nullable(),
    })
    .nullable(),
  loyaltyNumber: z.string().nullable(),
  pointsEarned: z.int(),
  timeline: z.array(z.object({ status: orderStatusSchema, at: instantSchema })),
  tracking: trackingSchema.nullable(),
  /** `paidAt` is null while the money is on its way. */
  refunds: z.array(z.object({ amountCents: centsSchema, paidAt: instantSchema.nullable() })),
});
export type Order = z.output<typeof orderSchema>;

export const orderRequestSchema = z.object({
  lines: linesSchema.min(1),
  expectedTotalCents: centsSchema,
  paymentMethod: paymentMethodSchema,
  termsAccepted: z.literal(true),
  /** The version of the terms that was shown; another one in force gives `terms_changed`. */
  termsVersion: z.string().max(100).optional(),
  billingAddressId: idSchema.optional(),
  deliveryAddressId: idSchema.optional(),
  loyaltyNumber: loyaltyNumberSchema.optional(),
  /** False for an express order, which leaves the cart as it is. */
  fromCart: z.boolean().default(true),
});
export type OrderRequest = z.output<typeof orderRequestSchema>;

export const placeOrder = defineRoute({
  method: 'POST',
  path: '/orders',
  summary: 'Places an order; `out_of_stock` and `price_changed` carry the newly priced `cart`',
  access: 'customer',
  idempotent: true,
  body: orderRequestSchema,
  status: 201,
  response: orderSchema,
});

export const listOrders = defineRoute({
  method: 'GET',
  path: '/orders',
  summary: "The customer's orders, newest first",
  access: 'customer',
  query: z.object({
    page: z.coerce.number().int().min(1).max(1000).default(1),
    /** Finds out what became of a request whose answer was lost, without sending it again. */
    idempotencyKey: idSchema.optional(),
  }),
  response: listOf(orderSchema).extend({ nextPage: z.int().nullable() }),
});

const ownOrder = { access: 'customer', params: idParams, response: orderSchema } as const;

export const getOrder = defineRoute({
  method: 'GET',
  path: '/orders/:id',
  summary: "One of the customer's orders",
  ...ownOrder,
});

export const checkPayment = defineRoute({
  method: 'POST',
  path: '/orders/:id/payment-check',
  summary: 'Asks the payment provider, and moves the order by its answer',
  ...ownOrder,
});

export const cancelOrder = defineRoute({
  method: 'POST',
  path: '/orders/:id/cancel',
  summary: 'Cancels an order that has not been shipped',
  ...ownOrder,
});
