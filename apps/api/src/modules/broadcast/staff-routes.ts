import { randomUUID } from 'node:crypto';
import { addAirings, cueProduct, saveChannel, saveShows } from '@shop/contract/staff/broadcast';
import type { ClientSession } from 'mongodb';
import { invalidFields, notFound } from '../../platform/errors.ts';
import type { Router } from '../../platform/http/router.ts';
import { BROADCAST_TOPIC, type BroadcastStore } from './store.ts';

const LONG_LISTS = { bodyLimit: 2 ** 21 };

export function addStaffRoutes(router: Router, store: BroadcastStore): void {
  const { channels, shows, airings, catalog, clock } = store;

  function change(work: (session: ClientSession) => Promise<unknown>): Promise<void> {
    return store.database.transact(async (transaction) => {
      await work(transaction.session);
      store.signals.send(transaction, [BROADCAST_TOPIC]);
    });
  }

  async function requireChannel(channelId: string): Promise<void> {
    if (!(await channels.findOne({ _id: channelId }))) throw notFound('channel');
  }

  async function record(
    channelId: string,
    entries: { itemNo: string; airedAt: string }[],
  ): Promise<string[]> {
    await requireChannel(channelId);
    const ids = await catalog.idsByItemNo(entries.map(({ itemNo }) => itemNo));
    const recorded = entries.map(({ itemNo, airedAt }) => {
      const productId = ids.get(itemNo.trim());
      if (!productId) throw notFound(`item number as ${itemNo}`);
      return { channelId, productId, airedAt: new Date(airedAt) };
    });
    const writes = recorded.map((airing) => ({
      updateOne: {
        filter: { _id: `${channelId} ${airing.airedAt.getTime()} ${airing.productId}` },
        update: { $set: airing },
        upsert: true,
      },
    }));
    await change((session) => airings.bulkWrite(writes, { session }));
    return recorded.map(({ productId }) => productId);
  }

  router.handle(saveChannel, async ({ params: { id }, body }) => {
    await change((session) => channels.replaceOne({ _id: id }, body, { upsert: true, session }));
    return { id, ...body };
  });
  router.handle(cueProduct, async ({ params, body }) => {
    const airedAt = clock.now().toISOString();
    const [productId = ''] = await record(params.id, [{ itemNo: body.itemNo, airedAt }]);
    return { channelId: params.id, productId, airedAt };
  });
  router.handle(
    addAirings,
    async ({ params, body }) => void (await record(params.id, body.airings)),
    LONG_LISTS,
  );
  router.handle(
    saveShows,
    async ({ params: { id: channelId }, body }) => {
      await requireChannel(channelId);
      const given = body.shows
        .map((show) => ({
          ...show,
          channelId,
          startsAt: new Date(show.startsAt),
          endsAt: new Date(show.endsAt),
        }))
        .sort((a, b) => +a.startsAt - +b.startsAt);
      const faulty = given.find(
        (show, index) =>
          show.endsAt <= show.startsAt || show.endsAt > (given[index + 1]?.startsAt ?? show.endsAt),
      );
      if (faulty)
        throw invalidFields({
          path: 'shows',
          message: `"${faulty.title}" ends before its start or after the next show's`,
        });
      const covered = {
        channelId,
        endsAt: { $gt: given[0]?.startsAt },
        startsAt: { $lt: given.at(-1)?.endsAt },
      };
      await change(async (session) => {
        const idsByStart = new Map(
          (await shows.find(covered, { session }).toArray()).map((show) => [+show.startsAt, show._id]),
        );
        await shows.deleteMany(covered, { session });
        await shows.insertMany(
          given.map((show) => ({ ...show, _id: idsByStart.get(+show.startsAt) ?? randomUUID() })),
          { session },
        );
      });
    },
    LONG_LISTS,
  );
}
