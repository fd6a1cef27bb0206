import type { Show } from '@shop/contract/broadcast';
import type { Collection } from 'mongodb';
import type { Platform } from '../../platform/platform.ts';
import type { Catalog } from '../catalog/catalog.ts';

export const BROADCAST_TOPIC = 'broadcast';

export interface ShowDocument extends Pick<Show, 'channelId' | 'title' | 'description'> {
  _id: string;
  startsAt: Date;
  endsAt: Date;
}

export interface BroadcastStore extends Platform {
  catalog: Catalog;
  channels: Collection<{
    _id: string;
    name: string;
    streamUrl: string;
    sort: number;
    xmltvId: string | null;
  }>;
  shows: Collection<ShowDocument>;
  /** An airing names no show, so it outlives changes of the guide. */
  airings: Collection<{ _id: string; channelId: string; productId: string; airedAt: Date }>;
}

export async function openBroadcastStore(platform: Platform, catalog: Catalog): Promise<BroadcastStore> {
  const { database } = platform;
  return {
    ...platform,
    catalog,
    channels: await database.collection('channels'),
    shows: await database.collection('shows', [{ key: { channelId: 1, endsAt: 1 } }]),
    airings: await database.collection('airings', [{ key: { channelId: 1, airedAt: 1 } }]),
  };
}

export function presentShow(show: ShowDocument): Show {
  return { ...show, id: show._id, startsAt: show.startsAt.toISOString(), endsAt: show.endsAt.toISOString() };
}
