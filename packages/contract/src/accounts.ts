import { z } from 'zod';
import { addressInputSchema, addressSchema, deliveryAddressInputSchema, requiredText } from './addresses.ts';
import { idSchema, languageSchema } from './common.ts';
import { defineRoute } from './route.ts';

export const SALUTATIONS = ['ms', 'mr', 'diverse'] as const;

const emailSchema = z.string().trim().toLowerCase().max(254, 'too_long').pipe(z.email('email_invalid'));

/** Takes 1958-07-03, and 3.7.1958 as Germans write it. */
const birthDateSchema = z
  .string()
  .trim()
  .overwrite((typed) =>
    typed.replace(/^(\d\d?)\. *(\d\d?)\. *(\d{4})$/, (_, day: string, month: string, year: string) =>
      [year, month.padStart(2, '0'), day.padStart(2, '0')].join('-'),
    ),
  )
  .pipe(z.iso.date('date_invalid'));

export const customerSchema = z.object({
  id: idSchema,
  salutation: z.enum(SALUTATIONS),
  firstName: z.string(),
  lastName: z.string(),
  email: z.string(),
  birthDate: z.string(),
  language: languageSchema,
  invoiceEligible: z.boolean(),
  addresses: z.array(addressSchema),
});
export type Customer = z.output<typeof customerSchema>;

const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  customer: customerSchema,
});
export type Session = z.output<typeof sessionSchema>;

export const registrationSchema = z.object({
  salutation: z.enum(SALUTATIONS, 'required'),
  firstName: requiredText,
  lastName: requiredText,
  email: emailSchema,
  password: z.string().min(8, 'password_short').max(200, 'too_long'),
  birthDate: birthDateSchema,
  billingAddress: addressInputSchema,
  language: languageSchema.default('de'),
});

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'required').max(200, 'too_long'),
});

/** A browser leaves the token out, and sends its cookie. */
const refreshTokenBody = z.object({ refreshToken: z.string().max(200).optional() });

export const register = defineRoute({
  method: 'POST',
  path: '/auth/register',
  summary: 'Creates an account for an adult, and signs in',
  access: 'public',
  body: registrationSchema,
  status: 201,
  response: sessionSchema,
});
export const logIn = defineRoute({
  method: 'POST',
  path: '/auth/login',
  summary: 'Signs in',
  access: 'public',
  body: credentialsSchema,
  response: sessionSchema,
});
export const refreshSession = defineRoute({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Exchanges a refresh token for new tokens',
  access: 'public',
  body: refreshTokenBody,
  response: sessionSchema,
});
export const logOut = defineRoute({
  method: 'POST',
  path: '/auth/logout',
  summary: 'Ends the session with both its tokens',
  access: 'public',
  body: refreshTokenBody,
});
export const getCustomer = defineRoute({
  method: 'GET',
  path: '/me',
  summary: "The customer's profile and addresses",
  access: 'customer',
  response: customerSchema,
});
export const addDeliveryAddress = defineRoute({
  method: 'POST',
  path: '/me/addresses',
  summary: 'Adds a delivery address',
  access: 'customer',
  body: deliveryAddressInputSchema,
  status: 201,
  response: addressSchema,
});
