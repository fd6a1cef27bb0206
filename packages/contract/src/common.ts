import { LANGUAGES } from '@shop/rules/formats';
import { z } from 'zod';

export const idSchema = z.string().min(1).max(200);
export const idParams = z.object({ id: idSchema });

/** An id that the caller chooses, as for a channel or an offer. */
export const chosenIdParams = z.object({
  id: z.string().regex(/^[\w.-]{1,100}$/, 'Use up to 100 letters, digits, dots, dashes and underscores'),
});

export const instantSchema = z.iso.datetime({ offset: true });
export const dateSchema = z.iso.date();
export const centsSchema = z.int().nonnegative();
export const languageSchema = z.enum(LANGUAGES);

export function listOf<Item extends z.ZodType>(item: Item): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(item) });
}
