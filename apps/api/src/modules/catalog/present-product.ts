import type { Product, Variant } from '@shop/contract/catalog';
import { isRunning, measurePriceOf, priceAt } from '@shop/rules/prices';
import { orderableStock, type ProductDocument, type VariantDocument } from './product-document.ts';

const SUMMARY_LENGTH = 200;

export interface SaleProduct extends Pick<
  Product,
  'itemNo' | 'title' | 'active' | 'maxPerOrder' | 'deliveryDays'
> {
  summary: string;
  vatRate: number;
  variants: (Variant & { active: boolean })[];
}

function presentVariant(
  product: ProductDocument,
  variant: VariantDocument,
  optionNames: string[],
  now: Date,
): Variant {
  const price = priceAt(now, variant.prices, product.offers);
  return {
    id: variant.id,
    label: Object.values(variant.options).join(' / '),
    optionValues: optionNames.map((name) => variant.options[name] ?? ''),
    stock: orderableStock(variant),
    ...price,
    measurePrice: variant.content && measurePriceOf(price.priceCents, variant.content),
    imagePath: product.imagePaths[0] ?? null,
  };
}

export function presentForSale(product: ProductDocument, now: Date): SaleProduct {
  const { description } = product;
  return {
    ...product,
    summary:
      description.length > SUMMARY_LENGTH
        ? `${description.slice(0, SUMMARY_LENGTH).replace(/\s+\S*$/, '')} …`
        : description,
    variants: product.variants.map((variant) => ({
      ...presentVariant(product, variant, [], now),
      active: variant.active,
    })),
  };
}

/** It serves as a tile too, since answers keep only the fields that their contract names. */
export function presentProduct(product: ProductDocument, now: Date): Product {
  const active = product.variants.filter((variant) => variant.active);
  const optionNames = [...new Set(active.flatMap((variant) => Object.keys(variant.options)))];
  const variants = active.map((variant) => presentVariant(product, variant, optionNames, now));
  const cheapest = variants.reduce((best, variant) =>
    variant.priceCents < best.priceCents ? variant : best,
  );
  return {
    ...product,
    id: product._id,
    priceCents: cheapest.priceCents,
    regularPriceCents: cheapest.regularPriceCents,
    measurePrice: cheapest.measurePrice,
    pricesDiffer: variants.some((variant) => variant.priceCents !== cheapest.priceCents),
    imagePath: cheapest.imagePath,
    inStock: variants.some((variant) => variant.stock > 0),
    optionNames,
    variants,
    content: active[variants.indexOf(cheapest)]?.content ?? null,
    offerEndsAt: product.offers.find((offer) => isRunning(offer, now))?.endsAt.toISOString() ?? null,
  };
}
