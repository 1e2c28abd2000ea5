import { useQuery } from '@tanstack/react-query';
import { listOf, TipRule } from '@tiptrack/core';

import { api } from '../../platform/api';
import { useWorkplaceId } from '../../platform/workplace';

/** The active rules, which the server orders by priority and then by name. */
export function useRules() {
  const workplace = useWorkplaceId();
  return useQuery({
    queryKey: [workplace, 'rules'],
    queryFn: () => api.get('/rules', listOf(TipRule), { workplace, active: 1 }),
    meta: { topics: ['rules'] },
  });
}
