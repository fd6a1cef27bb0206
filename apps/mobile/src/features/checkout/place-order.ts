import { ApiError, type CallInput } from '@shop/contract/client';
import { listOrders, placeOrder, type Order } from '@shop/contract/orders';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { createStored } from '../../platform/stored.ts';
import { callAsCustomer } from '../account/session.ts';

/** Kept until an order has been seen under it, so that no lost answer or closed app makes a second order. */
const attempt = createStored<{ key: string | null }>(
  'order-attempt',
  z.object({ key: z.string().nullable() }),
  { key: null },
);

/** The order of an attempt whose answer never arrived. */
export async function recoverOrder(): Promise<Order | undefined> {
  await attempt.loaded;
  const { key } = attempt.getState();
  const order = key
    ? (await callAsCustomer(listOrders, { query: { idempotencyKey: key } })).items[0]
    : undefined;
  if (order) attempt.setState({ key: null });
  return order;
}

export async function sendOrder(body: CallInput<typeof placeOrder>['body']): Promise<Order> {
  await attempt.loaded;
  const idempotencyKey = attempt.getState().key ?? randomUUID();
  await attempt.setState({ key: idempotencyKey });
  try {
    const order = await callAsCustomer(placeOrder, { body, idempotencyKey });
    attempt.setState({ key: null });
    return order;
  } catch (error) {
    const earlier =
      error instanceof ApiError && error.code === 'idempotency_key_reused' && (await recoverOrder());
    if (!earlier) throw error;
    return earlier;
  }
}
