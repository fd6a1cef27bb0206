export const MAX_CART_LINES = 100;
export const MAX_QUANTITY = 999;

export interface Line {
  productId: string;
  variantId: string;
  quantity: number;
}

export interface QuantityLimits {
  /** What can be ordered of the variant. */
  stock: number;
  /** Counts across all variants of the product. */
  maxPerOrder: number;
}

export function lineKey(line: Pick<Line, 'productId' | 'variantId'>): string {
  return `${line.productId}\n${line.variantId}`;
}

/** One line for each variant, in the order of first appearance. */
export function combineLines(lines: readonly Line[]): Line[] {
  const combined = new Map<string, Line>();
  for (const { productId, variantId, quantity } of lines) {
    const key = lineKey({ productId, variantId });
    combined.set(key, { productId, variantId, quantity: quantity + (combined.get(key)?.quantity ?? 0) });
  }
  return [...combined.values()];
}

/** How many units one line may have, given the units of the same product in other lines. */
export function maxQuantity(limits: QuantityLimits, unitsInOtherLines = 0): number {
  return Math.max(0, Math.min(limits.stock, limits.maxPerOrder - unitsInOtherLines));
}

/** Gives each line what it may have of its quantity. Earlier lines use up a product's limit first. */
export function allowQuantities<L extends Line>(
  lines: readonly L[],
  limitsOf: (line: L) => QuantityLimits,
): (L & { allowedQuantity: number })[] {
  const unitsByProduct = new Map<string, number>();
  return lines.map((line) => {
    const taken = unitsByProduct.get(line.productId) ?? 0;
    const allowedQuantity = Math.min(line.quantity, maxQuantity(limitsOf(line), taken));
    unitsByProduct.set(line.productId, taken + allowedQuantity);
    return { ...line, allowedQuantity };
  });
}

/** Sums quantities up to the limits. A line of which nothing can be had stays, so that the cart can say why. */
export function mergeCarts(
  saved: readonly Line[],
  added: readonly Line[],
  limitsOf: (line: Line) => QuantityLimits,
): Line[] {
  return allowQuantities(combineLines([...saved, ...added]), limitsOf).map(
    ({ allowedQuantity, ...line }) => ({
      ...line,
      quantity: Math.max(1, allowedQuantity),
    }),
  );
}

export function subtractLines(cart: readonly Line[], ordered: readonly Line[]): Line[] {
  const orderedUnits = new Map(combineLines(ordered).map((line) => [lineKey(line), line.quantity]));
  return cart
    .map((line) => ({ ...line, quantity: line.quantity - (orderedUnits.get(lineKey(line)) ?? 0) }))
    .filter((line) => line.quantity > 0);
}
