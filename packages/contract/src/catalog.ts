import { z } from 'zod';
import { centsSchema, idParams, idSchema, instantSchema, listOf } from './common.ts';
import { defineRoute } from './route.ts';

export const PAGE_SIZE = 24;
export const MAX_QUERY_LENGTH = 200;
export const PRODUCT_SORTS = ['relevance', 'price_asc', 'price_desc', 'newest'] as const;

/** The price per kilogram, litre or metre that German law asks for beside goods sold by measure. */
export const measurePriceSchema = z.object({ priceCents: centsSchema, per: z.enum(['kg', 'l', 'm', 'm2']) });
export type MeasurePrice = z.output<typeof measurePriceSchema>;

const priceFields = {
  priceCents: centsSchema,
  /** The struck price. */
  regularPriceCents: centsSchema.nullable(),
  measurePrice: measurePriceSchema.nullable(),
};

/** Its prices are those of the cheapest variant. */
export const productTileSchema = z.object({
  id: idSchema,
  itemNo: z.string(),
  title: z.string(),
  ...priceFields,
  pricesDiffer: z.boolean(),
  imagePath: z.string().nullable(),
  rating: z.number().nullable(),
  inStock: z.boolean(),
});
export type ProductTile = z.output<typeof productTileSchema>;

export const variantSchema = z.object({
  id: idSchema,
  label: z.string(),
  /** One value for each of the product's `optionNames`. */
  optionValues: z.array(z.string()),
  /** What can be ordered. */
  stock: z.int(),
  ...priceFields,
  imagePath: z.string().nullable(),
});
export type Variant = z.output<typeof variantSchema>;

export const productSchema = productTileSchema.extend({
  /** False for a withdrawn product, which is still shown to those who have a link to it. */
  active: z.boolean(),
  description: z.string(),
  imagePaths: z.array(z.string()),
  categoryIds: z.array(idSchema),
  maxPerOrder: z.int(),
  optionNames: z.array(z.string()),
  variants: z.array(variantSchema),
  specs: z.array(z.object({ name: z.string(), value: z.string() })),
  deliveryDays: z.object({ min: z.int(), max: z.int() }),
  content: z.object({ amount: z.number(), unit: z.string() }).nullable(),
  manufacturer: z.object({ name: z.string(), address: z.string(), email: z.string() }).nullable(),
  warnings: z.string(),
  /** Set while the product is the daily offer. */
  offerEndsAt: instantSchema.nullable(),
});
export type Product = z.output<typeof productSchema>;

export const categorySchema = z.object({
  id: idSchema,
  parentId: idSchema.nullable(),
  name: z.string(),
  imagePath: z.string().nullable(),
});
export type Category = z.output<typeof categorySchema>;

export const topicSchema = z.object({ id: idSchema, title: z.string(), imagePath: z.string().nullable() });
export type Topic = z.output<typeof topicSchema>;

const priceBound = z.coerce.number().int().nonnegative().optional();

export const productQuerySchema = z.object({
  category: idSchema.optional(),
  q: z.string().max(MAX_QUERY_LENGTH).optional(),
  sort: z.enum(PRODUCT_SORTS).default('relevance'),
  page: z.coerce.number().int().min(1).max(10_000).default(1),
  minPriceCents: priceBound,
  maxPriceCents: priceBound,
  inStock: z.stringbool().optional(),
});
export type ProductQuery = z.output<typeof productQuerySchema>;

export const productPageSchema = listOf(productTileSchema).extend({ nextPage: z.int().nullable() });
export type ProductPage = z.output<typeof productPageSchema>;

export const listCategories = defineRoute({
  method: 'GET',
  path: '/categories',
  summary: 'The category tree, as a flat list in display order',
  access: 'public',
  response: listOf(categorySchema),
});

export const listProducts = defineRoute({
  method: 'GET',
  path: '/products',
  summary: 'A page of products, by category or search',
  access: 'public',
  query: productQuerySchema,
  response: productPageSchema,
});

export const getProduct = defineRoute({
  method: 'GET',
  path: '/products/:id',
  summary: 'A product with its variants',
  access: 'public',
  params: idParams,
  response: productSchema,
});

export const getTopic = defineRoute({
  method: 'GET',
  path: '/topics/:id',
  summary: 'A featured topic with its products',
  access: 'public',
  params: idParams,
  response: topicSchema.extend({ products: z.array(productTileSchema) }),
});
