import { z } from 'zod';
import { idParams, idSchema, listOf } from '../common.ts';
import { orderSchema, orderStatusSchema } from '../orders.ts';
import { defineRoute } from '../route.ts';

/** Without the payment's token, which is the customer's alone. */
const staffOrderSchema = orderSchema.extend({
  customerId: idSchema,
  payment: z.object({ id: idSchema }).nullable(),
});

export const listChangedOrders = defineRoute({
  method: 'GET',
  path: '/staff/orders',
  summary: 'Up to 200 orders in the order of their last change; pass `cursor` on as `changedAfter`',
  access: 'service',
  query: z.object({
    changedAfter: z
      .string()
      .regex(/^\d{1,15}$/, 'Use a cursor from an earlier answer')
      .default('0'),
  }),
  response: listOf(staffOrderSchema).extend({ cursor: z.string() }),
});

export const setOrderStatus = defineRoute({
  method: 'POST',
  path: '/staff/orders/:id/status',
  summary: 'Moves an order one step along the status flow',
  access: 'service',
  params: idParams,
  body: z.object({ status: orderStatusSchema }),
  response: staffOrderSchema,
});
