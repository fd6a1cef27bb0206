import { z } from 'zod';
import { productTileSchema } from './catalog.ts';
import { dateSchema, idSchema, instantSchema, listOf } from './common.ts';
import { defineRoute } from './route.ts';

export const channelSchema = z.object({ id: idSchema, name: z.string(), streamUrl: z.string() });
export type Channel = z.output<typeof channelSchema>;

export const showSchema = z.object({
  id: idSchema,
  channelId: idSchema,
  title: z.string(),
  description: z.string().nullable(),
  startsAt: instantSchema,
  endsAt: instantSchema,
});
export type Show = z.output<typeof showSchema>;

export const onAirSchema = z.object({
  channelId: idSchema,
  channelName: z.string(),
  show: showSchema.nullable(),
  product: productTileSchema.nullable(),
});
export type OnAir = z.output<typeof onAirSchema>;

const channelDayQuery = z.object({ channel: idSchema.optional(), date: dateSchema.optional() });

export const listChannels = defineRoute({
  method: 'GET',
  path: '/channels',
  summary: 'The channels with their streams',
  access: 'public',
  response: listOf(channelSchema),
});

export const getSchedule = defineRoute({
  method: 'GET',
  path: '/schedule',
  summary: 'The shows that overlap a Berlin day; by default today, on all channels',
  access: 'public',
  query: channelDayQuery,
  response: listOf(showSchema),
});

export const getAired = defineRoute({
  method: 'GET',
  path: '/aired',
  summary: 'The products aired on a Berlin day, grouped by show',
  access: 'public',
  query: channelDayQuery,
  response: listOf(
    z.object({
      channelId: idSchema,
      slot: showSchema.nullable(),
      products: z.array(productTileSchema.extend({ airedAt: instantSchema })),
    }),
  ),
});
