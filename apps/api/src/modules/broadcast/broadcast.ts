import { getAired, getSchedule, listChannels, type Channel, type OnAir } from '@shop/contract/broadcast';
import type { Answer } from '@shop/contract/route';
import { berlinDate, berlinDayBounds, HOUR } from '@shop/rules/berlin-time';
import { earliest, later } from '../../platform/clock.ts';
import type { Platform } from '../../platform/platform.ts';
import type { Catalog } from '../catalog/catalog.ts';
import type { Module } from '../module.ts';
import { addStaffRoutes } from './staff-routes.ts';
import { BROADCAST_TOPIC, openBroadcastStore, presentShow, type ShowDocument } from './store.ts';

export { BROADCAST_TOPIC };

/** How long a cue counts as on air where the guide has a gap. */
const CUE_WITHOUT_SHOW_MS = HOUR;

type ChannelOnAir = OnAir & { changesAt: Date | null };

export interface Broadcast extends Module {
  onAir(): Promise<ChannelOnAir[]>;
}

export async function createBroadcast({
  platform,
  catalog,
}: {
  platform: Platform;
  catalog: Catalog;
}): Promise<Broadcast> {
  const store = await openBroadcastStore(platform, catalog);
  const { shows, airings, clock } = store;
  const topics = (): string[] => [BROADCAST_TOPIC];

  async function channels(): Promise<Channel[]> {
    return (await store.channels.find({}, { sort: { sort: 1, _id: 1 } }).toArray()).map((channel) => ({
      ...channel,
      id: channel._id,
    }));
  }

  async function channelOnAir({ id: channelId, name }: Channel): Promise<ChannelOnAir> {
    const now = clock.now();
    const [coming, planned, latest] = await Promise.all([
      shows.findOne({ channelId, endsAt: { $gt: now } }, { sort: { endsAt: 1 } }),
      airings.findOne({ channelId, airedAt: { $gt: now } }, { sort: { airedAt: 1 } }),
      airings.findOne({ channelId, airedAt: { $lte: now } }, { sort: { airedAt: -1 } }),
    ]);
    const show = coming && coming.startsAt <= now ? coming : null;
    const cue =
      latest && latest.airedAt >= (show?.startsAt ?? later(now, 1 - CUE_WITHOUT_SHOW_MS)) ? latest : null;
    const product = (cue && (await catalog.tiles([cue.productId])).get(cue.productId)) ?? null;
    const endsAt = show?.endsAt ?? earliest(coming?.startsAt, cue && later(cue.airedAt, CUE_WITHOUT_SHOW_MS));
    return {
      channelId,
      channelName: name,
      show: show && presentShow(show),
      product,
      changesAt: earliest(endsAt, planned?.airedAt),
    };
  }

  async function dayOf(query: {
    channel?: string;
    date?: string;
  }): Promise<{ channelId: { $in: string[] }; start: Date; end: Date; slots: ShowDocument[] }> {
    const { start, end } = berlinDayBounds(query.date ?? berlinDate(clock.now()));
    const channelId = { $in: query.channel ? [query.channel] : (await channels()).map(({ id }) => id) };
    const slots = await shows
      .find(
        { channelId, endsAt: { $gt: start }, startsAt: { $lt: end } },
        { sort: { startsAt: 1, channelId: 1 } },
      )
      .toArray();
    return { channelId, start, end, slots };
  }

  async function airedOn(query: { channel?: string; date?: string }): Promise<Answer<typeof getAired>> {
    const { channelId, start, end, slots } = await dayOf(query);
    const aired = await airings
      .find({ channelId, airedAt: { $gte: start, $lt: end, $lte: clock.now() } }, { sort: { airedAt: 1 } })
      .toArray();
    const tiles = await catalog.tiles(aired.map(({ productId }) => productId));
    const groups = new Map<string, Answer<typeof getAired>['items'][number]>();
    for (const { channelId, productId, airedAt } of aired) {
      const product = tiles.get(productId);
      if (!product) continue;
      const slot = slots.find(
        (show) => show.channelId === channelId && show.startsAt <= airedAt && airedAt < show.endsAt,
      );
      const group = groups.get(slot?._id ?? channelId) ?? {
        channelId,
        slot: slot ? presentShow(slot) : null,
        products: [],
      };
      if (!group.products.some(({ id }) => id === productId))
        group.products.push({ ...product, airedAt: airedAt.toISOString() });
      groups.set(slot?._id ?? channelId, group);
    }
    return { items: [...groups.values()] };
  }

  return {
    onAir: async () => Promise.all((await channels()).map(channelOnAir)),
    routes(router) {
      router.handleCached(listChannels, topics, async () => ({ value: { items: await channels() } }));
      router.handleCached(getSchedule, topics, async ({ query }) => {
        const { slots, end } = await dayOf(query);
        return { value: { items: slots.map(presentShow) }, expiresAt: query.date ? null : end };
      });
      router.handle(getAired, ({ query }) => airedOn(query));
      addStaffRoutes(router, store);
    },
  };
}
