import { randomUUID } from 'node:crypto';
import { isRunning, type Offer } from '@shop/rules/prices';
import { earliest } from '../../platform/clock.ts';
import { withLease } from '../../platform/database/lease.ts';
import { invalidFields, notFound, Refusal } from '../../platform/errors.ts';
import { LISTS_TOPIC, productTopic } from './product-document.ts';
import type { CatalogStore } from './store.ts';

export interface OfferState {
  running: (Offer & { productId: string }) | undefined;
  changesAt: Date | null;
}

export async function offerState({ products, clock }: CatalogStore): Promise<OfferState> {
  const now = clock.now();
  const offered = await products
    .find({ 'offers.endsAt': { $gt: now } }, { projection: { offers: 1 } })
    .toArray();
  const offers = offered.flatMap(({ _id, offers }) => offers.map((offer) => ({ ...offer, productId: _id })));
  const boundaries = offers
    .flatMap(({ startsAt, endsAt }) => [startsAt, endsAt])
    .filter((instant) => instant > now);
  return { running: offers.find((offer) => isRunning(offer, now)), changesAt: earliest(...boundaries) };
}

export async function saveOffer(
  store: CatalogStore,
  productId: string,
  offer: Offer & { id: string },
): Promise<void> {
  const { products, database, signals, clock } = store;
  if (offer.endsAt <= offer.startsAt)
    throw invalidFields({ path: 'endsAt', message: 'must lie after startsAt' });
  const overlapping = {
    id: { $ne: offer.id },
    past: { $exists: false },
    startsAt: { $lt: offer.endsAt },
    endsAt: { $gt: offer.startsAt },
  };

  // Two transactions on different products would not see each other's offers.
  await withLease(database.db, 'daily-offers', () =>
    database.transact(async (transaction) => {
      const { session } = transaction;
      if (await products.findOne({ offers: { $elemMatch: overlapping } }, { session })) {
        throw new Refusal('offer_overlaps', 'Another daily offer runs in this period.');
      }
      const touched = await products
        .find({ $or: [{ _id: productId }, { 'offers.id': offer.id }] }, { session })
        .toArray();
      if (!touched.some(({ _id }) => _id === productId)) throw notFound('product');
      const now = clock.now();
      for (const product of touched) {
        const offers = product.offers.flatMap((stored) => {
          if (stored.id !== offer.id) return stored;
          const goesOn =
            product._id === productId &&
            stored.offerPriceCents === offer.offerPriceCents &&
            +stored.startsAt === +offer.startsAt;
          // What customers could already pay stays in the price history.
          return goesOn || stored.startsAt >= now
            ? []
            : { ...stored, id: randomUUID(), past: true, endsAt: earliest(stored.endsAt, now) ?? now };
        });
        if (product._id === productId) offers.push(offer);
        await products.updateOne({ _id: product._id }, { $set: { offers } }, { session });
      }
      signals.send(transaction, [LISTS_TOPIC, ...touched.map(({ _id }) => productTopic(_id))]);
    }),
  );
}
