export const SHIPPING_CENTS = 695;
export const FREE_SHIPPING_FROM_CENTS = 5000;
const CENTS_PER_POINT = 200;

export interface Totals {
  subtotalCents: number;
  shippingCents: number;
  totalCents: number;
}

export function totalsOf(lines: readonly { unitPriceCents: number; quantity: number }[]): Totals {
  const subtotalCents = lines.reduce((sum, line) => sum + line.unitPriceCents * line.quantity, 0);
  const shipsFree = subtotalCents === 0 || subtotalCents >= FREE_SHIPPING_FROM_CENTS;
  const shippingCents = shipsFree ? 0 : SHIPPING_CENTS;
  return { subtotalCents, shippingCents, totalCents: subtotalCents + shippingCents };
}

export function missingForFreeShipping(subtotalCents: number): number {
  return Math.max(0, FREE_SHIPPING_FROM_CENTS - subtotalCents);
}

export function pointsFor(subtotalCents: number): number {
  return Math.floor(subtotalCents / CENTS_PER_POINT);
}
