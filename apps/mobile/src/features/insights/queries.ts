import { useQuery } from '@tanstack/react-query';
import { EarningsCalendar, Insights } from '@tiptrack/core';

import { api } from '../../platform/api';
import { useWorkplaceId } from '../../platform/workplace';

export function useInsights() {
  const workplace = useWorkplaceId();
  return useQuery({
    queryKey: [workplace, 'insights'],
    queryFn: () => api.get('/insights', Insights, { workplace }),
    meta: { topics: ['shifts'] },
  });
}

export function useCalendar(year: number, month: number) {
  const workplace = useWorkplaceId();
  return useQuery({
    queryKey: [workplace, 'calendar', year, month],
    queryFn: () => api.get('/insights/calendar', EarningsCalendar, { workplace, year, month }),
    meta: { topics: ['shifts'] },
  });
}
