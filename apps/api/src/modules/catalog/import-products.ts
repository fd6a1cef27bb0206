import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from '../../platform/database/database.ts';
import { applyDraft, type ProductDraft } from './apply-draft.ts';
import { categoriesAlong } from './categories.ts';
import { LISTS_TOPIC, productTopic, stableId } from './product-document.ts';
import type { CatalogStore } from './store.ts';

export type DraftOutcome = 'created' | 'updated' | 'unchanged';

async function addCategories(
  { categories }: CatalogStore,
  drafts: ProductDraft[],
  { session }: Transaction,
): Promise<void> {
  const known = new Set(await categories.distinct('_id', {}, { session }));
  const named = drafts.flatMap((draft) => draft.categoryPaths ?? []).flatMap(categoriesAlong);
  const added = named.flatMap((category) =>
    known.has(category._id) ? [] : { ...category, sort: known.add(category._id).size },
  );
  if (added.length > 0) await categories.insertMany(added, { session });
}

/** In a transaction, so that a sale between reading and writing a product is not undone. */
export function importProducts(
  store: CatalogStore,
  drafts: ProductDraft[],
  dryRun: boolean,
): Promise<DraftOutcome[]> {
  const { products, database, signals, clock } = store;
  return database.transact(async (transaction) => {
    const { session } = transaction;
    const found = await products
      .find({ _id: { $in: drafts.map(({ itemNo }) => stableId(itemNo)) } }, { session })
      .toArray();
    const stored = new Map(found.map((product) => [product.itemNo, product]));
    const now = clock.now();
    const results = drafts.map((draft) => {
      const before = stored.get(draft.itemNo);
      const after = applyDraft(draft, before, now);
      const ifStored = isDeepStrictEqual(before, after) ? 'unchanged' : 'updated';
      return { after, outcome: before ? ifStored : 'created' } as const;
    });
    const changed = results.filter(({ outcome }) => outcome !== 'unchanged').map(({ after }) => after);
    if (!dryRun && changed.length > 0) {
      await addCategories(store, drafts, transaction);
      await products.bulkWrite(
        changed.map((replacement) => ({
          replaceOne: { filter: { _id: replacement._id }, replacement, upsert: true },
        })),
        { session },
      );
      signals.send(transaction, [LISTS_TOPIC, ...changed.map(({ _id }) => productTopic(_id))]);
    }
    return results.map(({ outcome }) => outcome);
  });
}
