import type { Collection } from 'mongodb';
import type { Platform } from '../../platform/platform.ts';
import type { CategoryDocument } from './categories.ts';
import type { ProductDocument } from './product-document.ts';

export interface TopicDocument {
  _id: string;
  title: string;
  imagePath: string | null;
  productIds: string[];
  sort: number;
  visibleFrom: Date | null;
  visibleTo: Date | null;
}

export interface CatalogStore extends Platform {
  products: Collection<ProductDocument>;
  categories: Collection<CategoryDocument>;
  topics: Collection<TopicDocument>;
}

export async function openCatalogStore(platform: Platform): Promise<CatalogStore> {
  const { database } = platform;
  const products = await database.collection<ProductDocument>('products', [
    { key: { active: 1, categoryIds: 1, createdAt: -1, _id: 1 } },
    { key: { active: 1, createdAt: -1, _id: 1 } },
    { key: { 'offers.endsAt': 1 } },
    {
      key: { itemNo: 'text', title: 'text', description: 'text' },
      weights: { itemNo: 20, title: 5 },
      default_language: 'german',
    },
  ]);
  return {
    ...platform,
    products,
    categories: await database.collection('categories'),
    topics: await database.collection('topics'),
  };
}
