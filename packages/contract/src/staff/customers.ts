import { z } from 'zod';
import { customerSchema } from '../accounts.ts';
import { idParams } from '../common.ts';
import { defineRoute } from '../route.ts';

export const editCustomer = defineRoute({
  method: 'PATCH',
  path: '/staff/customers/:id',
  summary: 'Says whether a customer may pay by invoice',
  access: 'service',
  params: idParams,
  body: z.object({ invoiceEligible: z.boolean() }),
  response: customerSchema,
});
