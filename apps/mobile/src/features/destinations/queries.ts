import { useQuery } from '@tanstack/react-query';
import { type BankAccountRequest, Destination, Destinations } from '@tiptrack/core';

import { api } from '../../platform/api';
import { useWorkplaceId } from '../../platform/workplace';
import { useChange } from '../../ui/Form';

const pathOf = (id: string) => `/destinations/${encodeURIComponent(id)}`;

export function useDestinations() {
  const workplace = useWorkplaceId();
  return useQuery({
    queryKey: [workplace, 'destinations'],
    queryFn: () => api.get('/destinations', Destinations, { workplace }),
    meta: { topics: ['money'] },
  });
}

export function useAddBankAccount() {
  const workplace = useWorkplaceId();
  return useChange((account: BankAccountRequest) =>
    api.post('/destinations', Destination, account, { params: { workplace } }),
  );
}

export const useRenameBankAccount = (id: string) =>
  useChange((label: string) => api.patch(pathOf(id), Destination, { label }));

export const useRemoveBankAccount = (id: string) => useChange(() => api.delete(pathOf(id)));
