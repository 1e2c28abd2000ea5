import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type Query, QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import type { Topic } from '@tiptrack/core';
import Constants from 'expo-constants';

import './connection';
import { userStorage } from './storage';

declare module '@tanstack/react-query' {
  interface Register {
    /** The live events that make a query out of date. */
    queryMeta: { topics: Topic[] };
  }
}

// `networkMode: 'always'` fails at once when offline. The default would hold a payout and send it on reconnect.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', refetchOnReconnect: 'always', retry: false, staleTime: 30_000, gcTime: Infinity },
    mutations: { networkMode: 'always', retry: false, gcTime: 0 },
  },
});

/** Queries read from disk may be of any age, so they count as out of date, and a failed refetch is forgotten. */
function serialize(saved: PersistedClient) {
  const queries = saved.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true },
  }));
  return JSON.stringify({ ...saved, clientState: { mutations: [], queries } });
}

const keptMs = 14 * 24 * 60 * 60_000;
const isWorthKeeping = (query: Query) =>
  query.state.data !== undefined && (query.isActive() || Date.now() - query.state.dataUpdatedAt < keptMs);

/** Reads the saved cache and keeps saving it. It gives the function that stops and empties it. */
export async function openCache(): Promise<() => void> {
  let isOpen = true;
  const storage = { ...userStorage, setItem: (key: string, text: string) => isOpen && userStorage.setItem(key, text) };
  const persister = createAsyncStoragePersister({ key: 'cache', storage, serialize });
  const options = { queryClient, persister, buster: Constants.expoConfig?.version };
  // A cache that cannot be read is dropped, and the app starts as on its first day.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => {});
  const stopSaving = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: { shouldDehydrateQuery: isWorthKeeping },
  });
  return () => {
    isOpen = false;
    stopSaving();
    queryClient.clear();
  };
}

/**
 * Queries whose first load failed are left to their Retry button while polling, so that a skeleton never comes back
 * by itself.
 */
export function refetchTopics(topics: readonly Topic[], { polling = false } = {}) {
  const predicate = ({ meta, state }: Query) =>
    !(polling && state.data === undefined) && topics.some((topic) => meta?.topics.includes(topic));
  return queryClient.invalidateQueries({ predicate }, { cancelRefetch: !polling });
}

/** Refetches all that follows the server. An answer on its way is shown first, so that a launch waits for one only. */
export function catchUp() {
  for (const query of queryClient.getQueryCache().findAll({ predicate: ({ meta }) => meta !== undefined })) {
    const refetch = () => queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
    if (query.state.fetchStatus === 'fetching') query.promise?.then(refetch, () => {});
    else void refetch();
  }
}
