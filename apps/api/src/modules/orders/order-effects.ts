import type { OrderStatus } from '@shop/rules/order-status';
import type { StockMove } from '../catalog/catalog.ts';
import type { OrderDocument } from './order-document.ts';

/** Effects follow from comparing an order before and after a step, so each happens exactly once. */
export interface OrderStep {
  before: OrderDocument | undefined;
  after: OrderDocument;
}

const RESERVING: readonly OrderStatus[] = ['pending_payment', 'paid', 'processing'];
const OFF_THE_SHELF: readonly OrderStatus[] = ['shipped', 'delivered'];

/** 1 if the step enters the statuses, -1 if it leaves them, else 0. */
function crossing({ before, after }: OrderStep, statuses: readonly OrderStatus[]): number {
  return (
    Number(statuses.includes(after.status)) - Number(before !== undefined && statuses.includes(before.status))
  );
}

export function enters(step: OrderStep, ...statuses: OrderStatus[]): boolean {
  return crossing(step, statuses) === 1;
}

export function stockMovesOf(step: OrderStep): StockMove[] {
  const reserved = crossing(step, RESERVING);
  const shipped = crossing(step, OFF_THE_SHELF);
  if (reserved === 0 && shipped === 0) return [];
  return step.after.lines.map(({ productId, variantId, quantity }) => ({
    productId,
    variantId,
    reserved: reserved * quantity,
    shelf: 0 - shipped * quantity,
  }));
}
