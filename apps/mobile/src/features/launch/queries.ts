import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { Home, User, type UserPatch, type Workplace } from '@tiptrack/core';
import { createContext, use } from 'react';

import { api, hasCode } from '../../platform/api';
import { queryClient } from '../../platform/query-client';
import { homeFromRenewal } from '../../platform/session/session';
import { selectWorkplace, useWorkplaceId } from '../../platform/workplace';

const homeKey = (workplace: string | undefined, period?: string) => [workplace, 'home', period];

/** With no workplace selected, or one that is no longer hers, the server picks and the app follows. */
async function fetchHome(workplace: string | undefined, period: string | undefined): Promise<Home> {
  const brought = period ? undefined : await homeFromRenewal();
  if (brought && brought.overview?.workplace.id === workplace) return brought;

  const home = await api.get('/home', Home, { workplace, period }).catch((error: unknown) => {
    if (workplace && !period && hasCode(error, 'not_found')) return api.get('/home', Home);
    throw error;
  });
  const answeredFor = home.overview?.workplace.id;
  if (answeredFor !== workplace) {
    queryClient.setQueryData(homeKey(answeredFor), home);
    selectWorkplace(answeredFor);
  }
  return home;
}

/** All that Home shows, for a pay period or else the current one. */
export function useHome(period?: string) {
  const workplace = useWorkplaceId();
  return useQuery({
    queryKey: homeKey(workplace, period),
    queryFn: () => fetchHome(workplace, period),
    // A failed load waits for Retry, a reconnect or a live event, and not for the next component to mount.
    retryOnMount: false,
    meta: { topics: ['shifts', 'money', 'profile'] },
  });
}

export const Profile = createContext<{ user: User; workplace: Workplace | undefined } | null>(null);

export function useUser(): User {
  const profile = use(Profile);
  if (!profile) throw new Error('useUser needs a signed-in screen');
  return profile.user;
}

export function useWorkplace(): Workplace {
  const workplace = use(Profile)?.workplace;
  if (!workplace) throw new Error('useWorkplace needs a screen behind Link Guidance');
  return workplace;
}

export function useUpdateUser() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (patch: UserPatch) => api.patch('/me', User, patch),
    scope: { id: 'user' },
    async onSuccess(user) {
      const homes = { predicate: ({ queryKey }: { queryKey: readonly unknown[] }) => queryKey[1] === 'home' };
      client.setQueriesData<Home>(homes, (home) => home && { ...home, user });
      // An answer that is on its way may be from before the change.
      void client.invalidateQueries(homes);
    },
  });
}
