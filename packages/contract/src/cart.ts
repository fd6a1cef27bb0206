import { MAX_CART_LINES, MAX_QUANTITY } from '@shop/rules/cart-lines';
import { z } from 'zod';
import { measurePriceSchema } from './catalog.ts';
import { centsSchema, dateSchema, idSchema } from './common.ts';
import { defineRoute } from './route.ts';

export const lineSchema = z.object({
  productId: idSchema,
  variantId: idSchema,
  quantity: z.int().min(1).max(MAX_QUANTITY),
});
export const linesSchema = z.array(lineSchema).max(MAX_CART_LINES);

export const totalsFields = {
  subtotalCents: centsSchema,
  shippingCents: centsSchema,
  totalCents: centsSchema,
};

export const deliverySchema = z.object({ earliest: dateSchema, latest: dateSchema });

export const describedLineSchema = lineSchema.extend({
  itemNo: z.string(),
  title: z.string(),
  variantLabel: z.string(),
  imagePath: z.string().nullable(),
  unitPriceCents: centsSchema,
});

export const cartLineSchema = describedLineSchema.extend({
  measurePrice: measurePriceSchema.nullable(),
  /** The start of the description, for the main traits that § 312j BGB wants on Review. */
  summary: z.string(),
  /** What the line may grow to, or must shrink to. */
  maxQuantity: z.int(),
  problem: z.enum(['unavailable', 'sold_out', 'short_stock', 'over_limit']).nullable(),
});
export type CartLine = z.output<typeof cartLineSchema>;

export const cartSchema = z.object({
  lines: z.array(cartLineSchema),
  ...totalsFields,
  delivery: deliverySchema.nullable(),
  /** Counts the changes of a customer's saved cart; null for lines that were only priced. */
  revision: z.int().nullable(),
});
export type Cart = z.output<typeof cartSchema>;

export const getCart = defineRoute({
  method: 'GET',
  path: '/cart',
  summary: "The customer's cart at today's prices",
  access: 'customer',
  response: cartSchema,
});

export const saveCart = defineRoute({
  method: 'POST',
  path: '/cart',
  summary: "Replaces a customer's cart, or prices a guest's",
  access: 'guest-or-customer',
  body: z.object({
    lines: linesSchema,
    /** With it, a cart that another device has changed since gives `edited_meanwhile`. */
    baseRevision: z.int().nonnegative().optional(),
  }),
  response: cartSchema,
});

export const priceLines = defineRoute({
  method: 'POST',
  path: '/cart/quote',
  summary: 'Prices lines without saving them, as for an express order',
  access: 'public',
  body: z.object({ lines: linesSchema }),
  response: cartSchema,
});

export const mergeCart = defineRoute({
  method: 'POST',
  path: '/cart/merge',
  summary: "Adds a guest's lines to the customer's cart, once for each key",
  access: 'customer',
  idempotent: true,
  body: z.object({ lines: linesSchema }),
  response: cartSchema,
});
