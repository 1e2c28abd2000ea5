import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { Balance, Coworker, listOf, Payout } from '@tiptrack/core';

import { api } from '../../platform/api';
import { useWorkplaceId } from '../../platform/workplace';

export function useBalance() {
  const workplace = useWorkplaceId();
  return useQuery({
    queryKey: [workplace, 'balance'],
    queryFn: () => api.get('/balance', Balance, { workplace }),
    meta: { topics: ['money', 'shifts'] },
  });
}

export function usePayouts() {
  const workplace = useWorkplaceId();
  return useInfiniteQuery({
    queryKey: [workplace, 'payouts'],
    queryFn: ({ pageParam }) => api.get('/payouts', listOf(Payout), { workplace, cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: (page) => page.cursor,
    meta: { topics: ['money'] },
  });
}

export const payoutKey = (workplace: string | undefined, id: string) => [workplace, 'payout', id];

export function usePayout(id: string) {
  return useQuery({
    queryKey: payoutKey(useWorkplaceId(), id),
    queryFn: () => api.get(`/payouts/${encodeURIComponent(id)}`, Payout),
    meta: { topics: ['money'] },
  });
}

export function useCoworkers() {
  const workplace = useWorkplaceId();
  return useQuery({
    queryKey: [workplace, 'coworkers'],
    queryFn: () => api.get('/coworkers', listOf(Coworker), { workplace }),
    meta: { topics: ['profile'] },
  });
}
