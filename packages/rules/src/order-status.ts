export const ORDER_STATUSES = [
  'pending_payment',
  'paid',
  'processing',
  'shipped',
  'delivered',
  'cancelled',
  'payment_failed',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export type OrderActor = 'provider' | 'staff' | 'customer';

/** From each status, the possible next ones and who may cause them. */
const STATUS_FLOW: Record<OrderStatus, Partial<Record<OrderStatus, readonly OrderActor[]>>> = {
  pending_payment: { paid: ['provider'], payment_failed: ['provider'], cancelled: ['staff', 'customer'] },
  paid: { processing: ['staff'], cancelled: ['staff', 'customer'] },
  processing: { shipped: ['staff'], cancelled: ['staff', 'customer'] },
  shipped: { delivered: ['staff'] },
  delivered: {},
  cancelled: {},
  payment_failed: {},
};

export function canMoveOrder(from: OrderStatus, to: OrderStatus, actor: OrderActor): boolean {
  return STATUS_FLOW[from][to]?.includes(actor) ?? false;
}
