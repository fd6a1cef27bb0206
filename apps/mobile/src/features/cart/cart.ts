import { getCart, linesSchema, mergeCart, priceLines, saveCart, type Cart } from '@shop/contract/cart';
import { combineLines, type Line } from '@shop/rules/cart-lines';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { callAsGuest, queryClient } from '../../platform/api.ts';
import { createStored } from '../../platform/stored.ts';
import { callAsCustomer, useSession } from '../account/session.ts';

const EMPTY = { lines: [] as Line[], mergeKey: '' };

/** The key is stored with the lines, so that a merge which is sent twice counts once. */
const guestCart = createStored('guest-cart', z.object({ lines: linesSchema, mergeKey: z.string() }), EMPTY);

const cartKey = (customerId: string | null): unknown[] => ['customer', customerId, 'cart'];

async function loadCart(customerId: string | null): Promise<Cart> {
  await guestCart.loaded;
  const { lines, mergeKey } = guestCart.getState();
  if (!customerId) return callAsGuest(priceLines, { body: { lines } });
  if (lines.length === 0) return callAsCustomer(getCart);
  const merged = await callAsCustomer(mergeCart, { body: { lines }, idempotencyKey: mergeKey });
  guestCart.setState(EMPTY);
  return merged;
}

export function useCart(): UseQueryResult<Cart> {
  const { customerId } = useSession();
  return useQuery({ queryKey: cartKey(customerId), queryFn: () => loadCart(customerId) });
}

type CartChange = (lines: Line[]) => Line[];

async function changeCart(customerId: string | null, change: CartChange): Promise<Cart> {
  if (customerId) {
    const { lines, revision } = await loadCart(customerId);
    return callAsCustomer(saveCart, {
      body: { lines: combineLines(change(lines)), baseRevision: revision ?? undefined },
    });
  }
  const lines = combineLines(change(guestCart.getState().lines));
  const priced = await callAsGuest(priceLines, { body: { lines } });
  guestCart.setState({ lines, mergeKey: randomUUID() });
  return priced;
}

/** Changes wait for each other, so that quick taps are not lost. */
export function useChangeCart(): UseMutationResult<Cart, Error, CartChange> {
  const { customerId } = useSession();
  return useMutation({
    scope: { id: 'cart' },
    mutationFn: (change) => changeCart(customerId, change),
    async onSuccess(cart) {
      await queryClient.cancelQueries({ queryKey: cartKey(customerId) });
      queryClient.setQueryData(cartKey(customerId), cart);
    },
  });
}
