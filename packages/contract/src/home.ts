import { z } from 'zod';
import { onAirSchema } from './broadcast.ts';
import { productTileSchema, topicSchema } from './catalog.ts';
import { instantSchema } from './common.ts';
import { defineRoute } from './route.ts';

export const homeSchema = z.object({
  dailyOffer: z.object({ product: productTileSchema, endsAt: instantSchema }).nullable(),
  topics: z.array(topicSchema),
  onAir: z.array(onAirSchema),
  /** When the next offer, topic, show or planned airing begins or ends. */
  changesAt: instantSchema.nullable(),
});
export type Home = z.output<typeof homeSchema>;

export const getHome = defineRoute({
  method: 'GET',
  path: '/home',
  summary: 'The daily offer, featured topics and what is on air',
  access: 'public',
  response: homeSchema,
});
