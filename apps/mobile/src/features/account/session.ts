import { getCustomer, logOut, refreshSession, type Customer, type Session } from '@shop/contract/accounts';
import { ApiError, type Call } from '@shop/contract/client';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';
import { callAsGuest, clientWith, queryClient } from '../../platform/api.ts';
import { keepRefreshToken, readRefreshToken } from '../../platform/device';
import { createStored } from '../../platform/stored.ts';

export const useSession = createStored<{ customerId: string | null }>(
  'session',
  z.object({ customerId: z.string().nullable() }),
  { customerId: null },
);

let accessToken: string | undefined;
let refreshing: Promise<void> | undefined;

const isUnauthorised = (error: unknown): boolean => error instanceof ApiError && error.status === 401;

export async function keepSession(session: Session | undefined): Promise<void> {
  accessToken = session?.accessToken;
  await keepRefreshToken(session?.refreshToken);
  useSession.setState({ customerId: session?.customer.id ?? null });
  if (!session) queryClient.removeQueries({ queryKey: ['customer'] });
}

async function refresh(): Promise<void> {
  try {
    await keepSession(
      await callAsGuest(refreshSession, { body: { refreshToken: await readRefreshToken() } }),
    );
  } catch (error) {
    if (isUnauthorised(error)) await keepSession(undefined);
    throw error;
  }
}

/** Renews the access token where it is missing or has expired. */
export const callAsCustomer: Call = async (route, ...input) => {
  try {
    if (accessToken) return await clientWith(accessToken)(route, ...input);
  } catch (error) {
    if (!isUnauthorised(error)) throw error;
  }
  await (refreshing ??= refresh().finally(() => (refreshing = undefined)));
  return clientWith(accessToken)(route, ...input);
};

export async function signOut(): Promise<void> {
  await callAsGuest(logOut, { body: { refreshToken: await readRefreshToken() } });
  await keepSession(undefined);
}

/** A query that only runs for a customer, and whose data leaves the device with them. */
export function useCustomerQuery<T>(key: string[], queryFn: () => Promise<T>): UseQueryResult<T> {
  const { customerId } = useSession();
  return useQuery({ queryKey: ['customer', customerId, ...key], queryFn, enabled: customerId !== null });
}

export const useCustomer = (): UseQueryResult<Customer> =>
  useCustomerQuery(['profile'], () => callAsCustomer(getCustomer));

export const reloadCustomerData = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: ['customer'] });
