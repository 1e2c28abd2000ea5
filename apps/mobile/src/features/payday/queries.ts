import { useQuery } from '@tanstack/react-query';
import { Payday } from '@tiptrack/core';

import { api } from '../../platform/api';
import { useWorkplaceId } from '../../platform/workplace';

/** Without a period, the next payday. */
export function usePayday(period: string | undefined) {
  const workplace = useWorkplaceId();
  return useQuery({
    queryKey: [workplace, 'payday', period],
    queryFn: () => api.get('/payday', Payday, { workplace, period }),
    meta: { topics: ['money', 'shifts'] },
  });
}
