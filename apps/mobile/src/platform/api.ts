import { createClient, NoAnswerError, type Call } from '@shop/contract/client';
import { QueryClient } from '@tanstack/react-query';
import { shopUrl } from './device';

let serverAheadMs = 0;

/** Countdowns go by this, whatever the phone's clock says. */
export const serverNow = (): number => Date.now() + serverAheadMs;

export function clientWith(token: string | undefined): Call {
  return createClient({
    baseUrl: shopUrl(),
    token: () => token,
    onServerTime: (epochMs) => (serverAheadMs = epochMs - Date.now()),
  });
}

export const callAsGuest: Call = (route, ...input) => clientWith(undefined)(route, ...input);

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: (failures, error) => failures < 1 && error instanceof NoAnswerError,
    },
    // A write fails at once when offline; an order is never queued.
    mutations: { networkMode: 'always' },
  },
});
