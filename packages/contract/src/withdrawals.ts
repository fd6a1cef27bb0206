import { z } from 'zod';
import { instantSchema, languageSchema } from './common.ts';
import { defineRoute } from './route.ts';

/** What § 356a BGB asks for; a reason is not among it. Error messages are codes. */
export const withdrawalRequestSchema = z.object({
  name: z.string().trim().min(1, 'required').max(200, 'too_long'),
  orderNo: z.string().trim().min(1, 'required').max(40, 'too_long'),
  email: z.string().trim().toLowerCase().max(254, 'too_long').pipe(z.email('email_invalid')),
  /** Which items, where it is not the whole order. */
  items: z.string().trim().max(1000, 'too_long').default(''),
  language: languageSchema.default('de'),
});
export type WithdrawalRequest = z.output<typeof withdrawalRequestSchema>;

export const declareWithdrawal = defineRoute({
  method: 'POST',
  path: '/withdrawals',
  summary: 'Withdraws from a contract; answered alike whether or not the order matches',
  access: 'public',
  body: withdrawalRequestSchema,
  status: 202,
  response: z.object({ receivedAt: instantSchema }),
});
