import { z } from 'zod';
import { listOf } from '../common.ts';

export const MAX_PER_PAGE = 500;

/** The query of every staff list. A list ignores a `sort` that it does not know. */
export const recordQuerySchema = z.object({
  page: z.coerce.number().int().min(1).max(100_000).default(1),
  perPage: z.coerce.number().int().min(1).max(MAX_PER_PAGE).default(50),
  q: z.string().trim().max(200).optional(),
  sort: z.string().max(50).optional(),
  order: z.enum(['asc', 'desc']).default('asc'),
});
export type RecordQuery = z.output<typeof recordQuerySchema>;

export function recordsOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; total: z.ZodInt }> {
  return listOf(item).extend({ total: z.int() });
}

/** Counts a record's edits. */
export const revisionField = { revision: z.int() };

/** An edit that names the revision it began from is refused with `edited_meanwhile` if there is a newer one. */
export const baseRevisionField = { revision: z.int().nonnegative().optional() };
