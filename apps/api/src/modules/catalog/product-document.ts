import { hash } from 'node:crypto';
import type { Product } from '@shop/contract/catalog';
import type { Content, Offer, PricePeriod } from '@shop/rules/prices';

/** Signalled when a list, a tile or Home changes. A sale does so only when stock crosses zero. */
export const LISTS_TOPIC = 'lists';
export const productTopic = (productId: string): string => `product:${productId}`;

export interface VariantDocument {
  id: string;
  options: Record<string, string>;
  active: boolean;
  prices: PricePeriod[];
  content: Content | null;
  shelf: number;
  reserved: number;
  /** A feed's figure applies only when it differs from this, so that a stale file undoes no sale. */
  importedStock: number | null;
}

export interface ProductFields extends Pick<
  Product,
  | 'title'
  | 'description'
  | 'imagePaths'
  | 'active'
  | 'maxPerOrder'
  | 'rating'
  | 'specs'
  | 'deliveryDays'
  | 'manufacturer'
  | 'warnings'
> {
  vatRate: number;
}

export interface ProductDocument extends ProductFields {
  _id: string;
  itemNo: string;
  /** Its categories, each followed by those above it. */
  categoryIds: string[];
  variants: VariantDocument[];
  /** Past ones stay, as they are part of the price history. */
  offers: (Offer & { id: string; past?: boolean })[];
  /** The lowest own price of an active variant. */
  minPriceCents: number;
  createdAt: Date;
}

/** Ids follow from names, so they stay the same across imports. */
export function stableId(...names: string[]): string {
  return hash('sha256', JSON.stringify(names)).slice(0, 20);
}

export function orderableStock(variant: Pick<VariantDocument, 'shelf' | 'reserved'>): number {
  return Math.max(0, variant.shelf - variant.reserved);
}
