import { readLoyaltyNumber } from '@shop/rules/loyalty-number';
import { z } from 'zod';

/** Its error message is the rule's problem code, which the app puts into words. */
export const loyaltyNumberSchema = z
  .string()
  .max(40)
  .transform((typed, context) => {
    const reading = readLoyaltyNumber(typed);
    if (!reading.problem) return reading.digits;
    context.addIssue(reading.problem);
    return z.NEVER;
  });
