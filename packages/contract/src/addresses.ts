import { z } from 'zod';

/** An address as it goes on a parcel or an invoice. */
export const postalAddressSchema = z.object({
  recipient: z.string(),
  addition: z.string(),
  street: z.string(),
  houseNo: z.string(),
  postcode: z.string(),
  city: z.string(),
  country: z.literal('DE'),
});
export type PostalAddress = z.output<typeof postalAddressSchema>;

/** Error messages are codes, which the app puts into words. */
export const requiredText = z.string().trim().min(1, 'required').max(100, 'too_long');

export const addressInputSchema = z.object({
  street: requiredText,
  houseNo: requiredText,
  postcode: z
    .string()
    .trim()
    .regex(/^\d{5}$/, 'postcode_invalid'),
  city: requiredText,
  country: z.literal('DE').default('DE'),
});

export const deliveryAddressInputSchema = addressInputSchema.extend({
  recipient: requiredText,
  addition: z.string().trim().max(100, 'too_long').default(''),
});

export const addressSchema = postalAddressSchema.extend({
  id: z.string(),
  kind: z.enum(['billing', 'delivery']),
});
export type Address = z.output<typeof addressSchema>;
