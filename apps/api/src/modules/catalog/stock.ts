import { lineKey } from '@shop/rules/cart-lines';
import type { Transaction } from '../../platform/database/database.ts';
import { LISTS_TOPIC, orderableStock, productTopic } from './product-document.ts';
import type { CatalogStore } from './store.ts';

/** Signed changes of a variant's figures. */
export interface StockMove {
  productId: string;
  variantId: string;
  reserved: number;
  shelf: number;
}

export async function moveStock(
  { products, signals }: CatalogStore,
  transaction: Transaction,
  moves: StockMove[],
): Promise<void> {
  const { session } = transaction;
  const byVariant = Map.groupBy(moves, lineKey);
  const touched = await products
    .find({ _id: { $in: [...new Set(moves.map((move) => move.productId))] } }, { session })
    .toArray();
  let crossesZero = false;
  for (const { _id, variants } of touched) {
    for (const variant of variants) {
      const wasInStock = orderableStock(variant) > 0;
      for (const move of byVariant.get(lineKey({ productId: _id, variantId: variant.id })) ?? []) {
        variant.reserved += move.reserved;
        variant.shelf += move.shelf;
      }
      crossesZero ||= wasInStock !== orderableStock(variant) > 0;
    }
  }
  await products.bulkWrite(
    touched.map(({ _id, variants }) => ({ updateOne: { filter: { _id }, update: { $set: { variants } } } })),
    { session },
  );
  signals.send(transaction, [
    ...touched.map(({ _id }) => productTopic(_id)),
    ...(crossesZero ? [LISTS_TOPIC] : []),
  ]);
}
