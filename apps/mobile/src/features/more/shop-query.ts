import { getShop, type Shop } from '@shop/contract/shop';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callAsGuest } from '../../platform/api.ts';

export const useShop = (): UseQueryResult<Shop> =>
  useQuery({ queryKey: ['shop'], queryFn: () => callAsGuest(getShop) });
