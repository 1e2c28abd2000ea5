import { useInfiniteQuery } from '@tanstack/react-query';
import { listOf, PayPeriod } from '@tiptrack/core';

import { api } from '../../platform/api';
import { useWorkplaceId } from '../../platform/workplace';

export function usePeriods() {
  const workplace = useWorkplaceId();
  return useInfiniteQuery({
    queryKey: [workplace, 'periods'],
    queryFn: ({ pageParam }) => api.get('/periods', listOf(PayPeriod), { workplace, cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: (page) => page.cursor,
    meta: { topics: ['shifts', 'money'] },
  });
}
