import type { Cart, CartLine } from '@shop/contract/cart';
import {
  allowQuantities,
  combineLines,
  MAX_QUANTITY,
  maxQuantity,
  type Line,
  type QuantityLimits,
} from '@shop/rules/cart-lines';
import { totalsOf } from '@shop/rules/totals';
import { estimateDelivery } from '@shop/rules/working-days';
import type { SaleProduct } from '../catalog/catalog.ts';

export type SaleProducts = ReadonlyMap<string, SaleProduct>;

function find(
  products: SaleProducts,
  line: Line,
): { product?: SaleProduct; variant?: SaleProduct['variants'][number] } {
  const product = products.get(line.productId);
  return { product, variant: product?.variants.find(({ id }) => id === line.variantId) };
}

export function limitsOf(products: SaleProducts, line: Line): QuantityLimits {
  const { product, variant } = find(products, line);
  const isOnSale = product?.active && variant?.active;
  return isOnSale ? { stock: variant.stock, maxPerOrder: product.maxPerOrder } : { stock: 0, maxPerOrder: 0 };
}

function problemOf(quantity: number, allowedQuantity: number, limits: QuantityLimits): CartLine['problem'] {
  if (allowedQuantity === quantity) return null;
  if (limits.maxPerOrder === 0) return 'unavailable';
  if (limits.stock === 0) return 'sold_out';
  return allowedQuantity === limits.stock ? 'short_stock' : 'over_limit';
}

/** Prices lines and flags those that cannot be ordered as they are. Carts and orders both go by it. */
export function priceLines(wanted: readonly Line[], products: SaleProducts, now: Date): Cart {
  const combined = combineLines(wanted).map((line) => ({
    ...line,
    quantity: Math.min(line.quantity, MAX_QUANTITY),
  }));
  const allowed = allowQuantities(combined, (line) => limitsOf(products, line));
  const lines = allowed.map(({ allowedQuantity, ...line }): CartLine => {
    const { product, variant } = find(products, line);
    const limits = limitsOf(products, line);
    const ofProduct = allowed.filter(({ productId }) => productId === line.productId);
    const unitsInOtherLines = ofProduct.reduce((sum, other) => sum + other.allowedQuantity, -allowedQuantity);
    return {
      ...line,
      itemNo: product?.itemNo ?? '',
      title: product?.title ?? '',
      summary: product?.summary ?? '',
      variantLabel: variant?.label ?? '',
      imagePath: variant?.imagePath ?? null,
      unitPriceCents: variant?.priceCents ?? 0,
      measurePrice: variant?.measurePrice ?? null,
      maxQuantity: maxQuantity(limits, unitsInOtherLines),
      problem: problemOf(line.quantity, allowedQuantity, limits),
    };
  });
  const deliveryDays = lines.flatMap(({ productId }) => products.get(productId)?.deliveryDays ?? []);
  const delivery = deliveryDays.length > 0 ? estimateDelivery(now, deliveryDays) : null;
  return { lines, ...totalsOf(lines), delivery, revision: null };
}
