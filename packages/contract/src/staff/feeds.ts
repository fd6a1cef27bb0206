import { z } from 'zod';
import { defineRoute } from '../route.ts';

const reportSchema = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  skipped: z.int(),
  /** The first thousand. A remark on the whole file has row 0. */
  problems: z.array(z.object({ row: z.int(), message: z.string() })),
});
export type ImportReport = z.output<typeof reportSchema>;

export const importCatalog = defineRoute({
  method: 'POST',
  path: '/staff/imports/catalog',
  summary: "Reads the shop's own table or Shopify's product CSV",
  access: 'editor',
  query: z.object({ dryRun: z.stringbool().default(false) }),
  body: 'bytes',
  response: reportSchema,
});
