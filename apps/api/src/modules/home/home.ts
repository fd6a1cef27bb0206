import { getHome } from '@shop/contract/home';
import { earliest } from '../../platform/clock.ts';
import { BROADCAST_TOPIC, type Broadcast } from '../broadcast/broadcast.ts';
import { LISTS_TOPIC, type Catalog } from '../catalog/catalog.ts';
import type { Module } from '../module.ts';

export type Home = Module;

export async function createHome({
  catalog,
  broadcast,
}: {
  catalog: Catalog;
  broadcast: Broadcast;
}): Promise<Home> {
  return {
    routes(router) {
      router.handleCached(
        getHome,
        () => [LISTS_TOPIC, BROADCAST_TOPIC],
        async () => {
          const offers = await catalog.offers();
          const [featured, onAir] = await Promise.all([catalog.topics(), broadcast.onAir()]);
          const { running } = offers;
          const product = running && (await catalog.tiles([running.productId])).get(running.productId);
          const dailyOffer = running && product ? { product, endsAt: running.endsAt.toISOString() } : null;
          const expiresAt = earliest(
            offers.changesAt,
            featured.changesAt,
            ...onAir.map(({ changesAt }) => changesAt),
          );
          return {
            value: {
              dailyOffer,
              topics: featured.topics,
              onAir,
              changesAt: expiresAt?.toISOString() ?? null,
            },
            expiresAt,
          };
        },
      );
    },
  };
}
