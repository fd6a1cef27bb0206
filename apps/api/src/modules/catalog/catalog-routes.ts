import { getProduct, getTopic, listCategories, listProducts, type Product } from '@shop/contract/catalog';
import { findProductIds, saveDailyOffer, saveTopic } from '@shop/contract/staff/catalog';
import { earliest } from '../../platform/clock.ts';
import { notFound } from '../../platform/errors.ts';
import type { Router } from '../../platform/http/router.ts';
import { findCategories, findPage } from './lists.ts';
import { saveOffer, type OfferState } from './offers.ts';
import { presentProduct } from './present-product.ts';
import { LISTS_TOPIC, productTopic } from './product-document.ts';
import type { CatalogStore } from './store.ts';
import { visibleTopics } from './topics.ts';

export interface CatalogReads {
  offers(): Promise<OfferState>;
  /** Active products only. */
  tiles(productIds: string[]): Promise<Map<string, Product>>;
  idsByItemNo(itemNos: string[]): Promise<Map<string, string>>;
}

const lists = (): string[] => [LISTS_TOPIC];

export function addPublicRoutes(router: Router, store: CatalogStore, reads: CatalogReads): void {
  router.handleCached(listCategories, lists, async () => ({ value: { items: await findCategories(store) } }));
  router.handleCached(listProducts, lists, async ({ query }) => {
    const offers = await reads.offers();
    return { value: await findPage(store, query, offers), expiresAt: offers.changesAt };
  });
  router.handleCached(
    getProduct,
    ({ params }) => [productTopic(params.id)],
    async ({ params }) => {
      const [{ changesAt }, product] = await Promise.all([
        reads.offers(),
        store.products.findOne({ _id: params.id }),
      ]);
      if (!product) throw notFound('product');
      return { value: presentProduct(product, store.clock.now()), expiresAt: changesAt };
    },
  );
  router.handleCached(getTopic, lists, async ({ params }) => {
    const [offers, { topics, changesAt }] = await Promise.all([reads.offers(), visibleTopics(store)]);
    const topic = topics.find(({ id }) => id === params.id);
    if (!topic) throw notFound('topic');
    const tiles = await reads.tiles(topic.productIds);
    const products = topic.productIds.flatMap((id) => tiles.get(id) ?? []);
    return { value: { ...topic, products }, expiresAt: earliest(changesAt, offers.changesAt) };
  });
}

export function addStaffRoutes(router: Router, store: CatalogStore, reads: CatalogReads): void {
  router.handle(findProductIds, async ({ body }) => ({
    items: [...(await reads.idsByItemNo(body.itemNos))].map(([itemNo, id]) => ({ itemNo, id })),
  }));
  router.handle(saveDailyOffer, async ({ params: { id }, body }) => {
    const period = { startsAt: new Date(body.startsAt), endsAt: new Date(body.endsAt) };
    await saveOffer(store, body.productId, { id, offerPriceCents: body.offerPriceCents, ...period });
    return { id, ...body };
  });
  router.handle(saveTopic, ({ params: { id }, body }) =>
    store.database.transact(async (transaction) => {
      const visibleFrom = body.visibleFrom ? new Date(body.visibleFrom) : null;
      const visibleTo = body.visibleTo ? new Date(body.visibleTo) : null;
      await store.topics.replaceOne(
        { _id: id },
        { ...body, visibleFrom, visibleTo },
        { upsert: true, session: transaction.session },
      );
      store.signals.send(transaction, [LISTS_TOPIC]);
      return { id, ...body };
    }),
  );
}
