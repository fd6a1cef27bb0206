import { PAGE_SIZE, type Category, type ProductPage, type ProductQuery } from '@shop/contract/catalog';
import type { Document } from 'mongodb';
import type { OfferState } from './offers.ts';
import { presentProduct } from './present-product.ts';
import type { ProductDocument } from './product-document.ts';
import type { CatalogStore } from './store.ts';

const HAS_STOCK = {
  $anyElementTrue: {
    $map: {
      input: '$variants',
      in: { $and: ['$$this.active', { $gt: ['$$this.shelf', '$$this.reserved'] }] },
    },
  },
};

function sortOf({ sort, q }: ProductQuery): Document {
  if (sort === 'price_asc' || sort === 'price_desc')
    return { payableCents: sort === 'price_asc' ? 1 : -1, _id: 1 };
  return sort === 'relevance' && q ? { score: { $meta: 'textScore' }, _id: 1 } : { createdAt: -1, _id: 1 };
}

export async function findPage(
  { products, clock }: CatalogStore,
  query: ProductQuery,
  { running }: OfferState,
): Promise<ProductPage> {
  const { category, q, page, minPriceCents, maxPriceCents } = query;
  const offerCents = running && {
    $cond: [{ $eq: ['$_id', running.productId] }, running.offerPriceCents, null],
  };
  const filtersPrice = minPriceCents !== undefined || maxPriceCents !== undefined;
  const found = await products
    .aggregate<ProductDocument>([
      {
        $match: {
          active: true,
          ...(category && { categoryIds: category }),
          // Quotes and minus signs would be operators to the text index.
          ...(q && { $text: { $search: q.replace(/["-]/g, ' ') } }),
          ...(query.inStock && { $expr: HAS_STOCK }),
        },
      },
      { $set: { payableCents: { $min: ['$minPriceCents', offerCents ?? null] } } },
      ...(filtersPrice
        ? [{ $match: { payableCents: { $gte: minPriceCents ?? 0, $lte: maxPriceCents ?? Infinity } } }]
        : []),
      { $sort: sortOf(query) },
      { $skip: (page - 1) * PAGE_SIZE },
      { $limit: PAGE_SIZE + 1 },
    ])
    .toArray();
  const items = found.slice(0, PAGE_SIZE).map((product) => presentProduct(product, clock.now()));
  return { items, nextPage: found.length > PAGE_SIZE ? page + 1 : null };
}

/** Those that hold an active product, each with the picture of one. */
export async function findCategories({ products, categories }: CatalogStore): Promise<Category[]> {
  const filled = await products
    .aggregate<{ _id: string; imagePath: string | null }>([
      { $match: { active: true } },
      { $unwind: '$categoryIds' },
      { $group: { _id: '$categoryIds', imagePath: { $min: { $first: '$imagePaths' } } } },
    ])
    .toArray();
  const pictures = new Map(filled.map(({ _id, imagePath }) => [_id, imagePath]));
  const tree = await categories.find({ _id: { $in: [...pictures.keys()] } }, { sort: { sort: 1 } }).toArray();
  return tree.map(({ _id, parentId, name }) => ({
    id: _id,
    parentId,
    name,
    imagePath: pictures.get(_id) ?? null,
  }));
}
