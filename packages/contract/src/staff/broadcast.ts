import { z } from 'zod';
import { chosenIdParams, idParams, idSchema, instantSchema } from '../common.ts';
import { defineRoute } from '../route.ts';

const channelSchema = z.object({
  name: z.string().trim().min(1).max(100),
  streamUrl: z
    .string()
    .max(2000)
    .regex(/^(https?:\/\/|\/)\S+$/, "Give an http(s) address, or a path on the shop's own port"),
  sort: z.int().default(0),
  xmltvId: idSchema.nullable().default(null),
});

const showSchema = z.object({
  title: z.string().min(1).max(300),
  description: z.string().max(2000).nullable().default(null),
  startsAt: instantSchema,
  endsAt: instantSchema,
});

export const saveChannel = defineRoute({
  method: 'PUT',
  path: '/staff/channels/:id',
  summary: 'Sets a channel',
  access: 'editor',
  params: chosenIdParams,
  body: channelSchema,
  response: channelSchema.extend({ id: idSchema }),
});
export const cueProduct = defineRoute({
  method: 'POST',
  path: '/staff/channels/:id/on-air',
  summary: 'Puts an item on air now',
  access: 'editor',
  params: idParams,
  body: z.object({ itemNo: idSchema }),
  response: z.object({ channelId: idSchema, productId: idSchema, airedAt: instantSchema }),
});
export const saveShows = defineRoute({
  method: 'PUT',
  path: '/staff/channels/:id/shows',
  summary: 'Replaces the shows in the period that these cover',
  access: 'editor',
  params: idParams,
  body: z.object({ shows: z.array(showSchema).min(1).max(2000) }),
});
export const addAirings = defineRoute({
  method: 'POST',
  path: '/staff/channels/:id/airings',
  summary: 'Records airings; one in the future goes on air when its time comes',
  access: 'editor',
  params: idParams,
  body: z.object({
    airings: z
      .array(z.object({ itemNo: idSchema, airedAt: instantSchema }))
      .min(1)
      .max(10_000),
  }),
});
