import { z } from 'zod';
import { languageSchema } from './common.ts';
import { defineRoute } from './route.ts';

export const paymentMethodSchema = z.enum(['card', 'invoice']);
export type PaymentMethod = z.output<typeof paymentMethodSchema>;

export const bankAccountSchema = z.object({ holder: z.string(), iban: z.string(), bic: z.string() });
export type BankAccount = z.output<typeof bankAccountSchema>;

export const shopSchema = z.object({
  name: z.string(),
  /** `invoice` is for eligible customers only. */
  paymentMethods: z.array(paymentMethodSchema),
  loyalty: z.boolean(),
  contact: z.object({
    orderHotline: z.string().nullable(),
    servicePhone: z.string().nullable(),
    email: z.string().nullable(),
    hours: z.string().nullable(),
  }),
  /** How ratings are gathered (§ 5b UWG). */
  ratingsNote: z.string().nullable(),
  termsVersion: z.string().nullable(),
});
export type Shop = z.output<typeof shopSchema>;

export const LEGAL_PAGE_IDS = ['terms', 'company', 'privacy', 'withdrawal', 'accessibility'] as const;
export const legalPageParams = z.object({ id: z.enum(LEGAL_PAGE_IDS) });
export type LegalPageId = (typeof LEGAL_PAGE_IDS)[number];

export const legalPageSchema = legalPageParams.extend({
  title: z.string(),
  /** Plain text: paragraphs apart by an empty line, headings after "## ". */
  body: z.string(),
  version: z.string(),
});
export type LegalPage = z.output<typeof legalPageSchema>;

/** German stands in for a text that has no translation. */
const languageQuery = z.object({ language: languageSchema.default('de') });

export const getShop = defineRoute({
  method: 'GET',
  path: '/shop',
  summary: 'Payment methods, loyalty programme and contact details',
  access: 'public',
  response: shopSchema,
});

export const getLegalPage = defineRoute({
  method: 'GET',
  path: '/legal/:id',
  summary: 'A legal text in the version now in force',
  access: 'public',
  params: legalPageParams,
  query: languageQuery,
  response: legalPageSchema,
});
