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
