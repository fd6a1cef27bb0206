import { z } from 'zod';
import { centsSchema, chosenIdParams, idSchema, instantSchema, listOf } from '../common.ts';
import { defineRoute } from '../route.ts';

const offerSchema = z.object({
  productId: idSchema,
  offerPriceCents: centsSchema.positive(),
  startsAt: instantSchema,
  endsAt: instantSchema,
});

const topicSchema = z.object({
  title: z.string().trim().min(1).max(200),
  imagePath: idSchema.nullable(),
  productIds: z.array(idSchema).max(200),
  sort: z.int().default(0),
  visibleFrom: instantSchema.optional(),
  visibleTo: instantSchema.optional(),
});

export const uploadImage = defineRoute({
  method: 'POST',
  path: '/staff/media',
  summary: 'Stores an image, and gives its path',
  access: 'editor',
  body: 'bytes',
  status: 201,
  response: z.object({ path: z.string() }),
});
export const findProductIds = defineRoute({
  method: 'POST',
  path: '/staff/product-ids',
  summary: 'The ids of the products with these item numbers',
  access: 'staff',
  body: z.object({ itemNos: z.array(idSchema).max(1000) }),
  response: listOf(z.object({ itemNo: z.string(), id: idSchema })),
});
export const saveDailyOffer = defineRoute({
  method: 'PUT',
  path: '/staff/daily-offers/:id',
  summary: 'Sets a daily offer; offers never overlap',
  access: 'editor',
  params: chosenIdParams,
  body: offerSchema,
  response: offerSchema.extend({ id: idSchema }),
});
export const saveTopic = defineRoute({
  method: 'PUT',
  path: '/staff/topics/:id',
  summary: 'Sets a featured topic',
  access: 'editor',
  params: chosenIdParams,
  body: topicSchema,
  response: topicSchema.extend({ id: idSchema }),
});
