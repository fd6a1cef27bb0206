import { getHome, type Home } from '@shop/contract/home';
import { MINUTE, SECOND } from '@shop/rules/berlin-time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callAsGuest, serverNow } from '../../platform/api.ts';

/** Asks again when the next offer or show is due, and at least every `atLeastMs`. */
export function useHome(atLeastMs = MINUTE): UseQueryResult<Home> {
  return useQuery({
    queryKey: ['home'],
    queryFn: () => callAsGuest(getHome),
    refetchInterval: ({ state: { data } }) =>
      data?.changesAt
        ? Math.max(SECOND, Math.min(atLeastMs, Date.parse(data.changesAt) - serverNow()))
        : atLeastMs,
  });
}
