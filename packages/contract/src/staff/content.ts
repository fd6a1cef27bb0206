import { z } from 'zod';
import { languageSchema } from '../common.ts';
import { defineRoute } from '../route.ts';
import { bankAccountSchema, legalPageParams, legalPageSchema, shopSchema } from '../shop.ts';

const companySchema = shopSchema
  .pick({ name: true, contact: true, ratingsNote: true })
  .extend({ bankAccount: bankAccountSchema.nullable(), invoiceDueDays: z.int().min(1).max(365) });
export type Company = z.output<typeof companySchema>;

export const saveCompany = defineRoute({
  method: 'PUT',
  path: '/staff/company',
  summary: "Sets the shop's name, contact details and bank account",
  access: 'editor',
  body: companySchema,
  response: companySchema,
});

export const saveLegalPage = defineRoute({
  method: 'PUT',
  path: '/staff/legal-pages/:id',
  summary: 'Puts a legal text in force; earlier versions stay stored',
  access: 'editor',
  params: legalPageParams,
  body: z.object({ language: languageSchema, title: z.string().min(1).max(200), body: z.string().min(1) }),
  response: legalPageSchema,
});
