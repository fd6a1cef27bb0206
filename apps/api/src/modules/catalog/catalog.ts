import type { Transaction } from '../../platform/database/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { createReadCache } from '../../platform/read-cache.ts';
import type { Module } from '../module.ts';
import type { ProductDraft } from './apply-draft.ts';
import { addPublicRoutes, addStaffRoutes, type CatalogReads } from './catalog-routes.ts';
import { importProducts, type DraftOutcome } from './import-products.ts';
import { offerState, type OfferState } from './offers.ts';
import { presentForSale, presentProduct, type SaleProduct } from './present-product.ts';
import { LISTS_TOPIC, stableId } from './product-document.ts';
import { moveStock, type StockMove } from './stock.ts';
import { openCatalogStore } from './store.ts';
import { visibleTopics, type VisibleTopics } from './topics.ts';

export { variantIdOf, type ProductDraft, type VariantDraft } from './apply-draft.ts';
export { LISTS_TOPIC, type SaleProduct, type StockMove };

export interface Catalog extends Module, CatalogReads {
  topics(): Promise<VisibleTopics>;
  /** At this instant's prices, withdrawn products included. */
  forSale(productIds: string[], transaction?: Transaction): Promise<Map<string, SaleProduct>>;
  moveStock(transaction: Transaction, moves: StockMove[]): Promise<void>;
  importProducts(drafts: ProductDraft[], dryRun: boolean): Promise<DraftOutcome[]>;
}

export async function createCatalog({ platform }: { platform: Platform }): Promise<Catalog> {
  const store = await openCatalogStore(platform);
  const { products, clock } = store;
  const readOffers = createReadCache<OfferState>(platform, { maxSize: 1 });

  const reads: CatalogReads = {
    offers: () =>
      readOffers('offers', [LISTS_TOPIC], async () => {
        const value = await offerState(store);
        return { value, expiresAt: value.changesAt };
      }),
    async tiles(productIds) {
      const found = await products.find({ _id: { $in: productIds }, active: true }).toArray();
      return new Map(found.map((product) => [product._id, presentProduct(product, clock.now())]));
    },
    async idsByItemNo(itemNos) {
      const ids = [...new Set(itemNos)].map((itemNo) => stableId(itemNo.trim()));
      const found = await products.find({ _id: { $in: ids } }, { projection: { itemNo: 1 } }).toArray();
      return new Map(found.map(({ itemNo, _id }) => [itemNo, _id]));
    },
  };

  return {
    ...reads,
    topics: () => visibleTopics(store),
    async forSale(productIds, transaction) {
      const found = await products
        .find({ _id: { $in: productIds } }, { session: transaction?.session })
        .toArray();
      return new Map(found.map((product) => [product._id, presentForSale(product, clock.now())]));
    },
    moveStock: (transaction, moves) => moveStock(store, transaction, moves),
    importProducts: (drafts, dryRun) => importProducts(store, drafts, dryRun),
    routes(router) {
      addPublicRoutes(router, store, reads);
      addStaffRoutes(router, store, reads);
    },
  };
}
