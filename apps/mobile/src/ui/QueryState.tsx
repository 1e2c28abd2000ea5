import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useOnline } from '../platform/connection';
import { useProblemText } from '../platform/problems';
import { EmptyState } from './EmptyState';
import { CircleAlertIcon, WifiOffIcon } from './icons';
import { SkeletonRows } from './Skeleton';
import { useUiStrings } from './strings';

export type ScreenQuery<Data = unknown> = Pick<UseQueryResult, 'error' | 'dataUpdatedAt'> & {
  data: Data | undefined;
  refetch: () => Promise<unknown>;
};

interface QueryStateProps<Data> {
  query: ScreenQuery<Data>;
  skeleton?: ReactNode;
  children?: (data: Data) => ReactNode;
}

/** Data wins over an error, since saved figures are better than none. Without data it says why, and never spins. */
export function QueryState<Data>({ query, skeleton = <SkeletonRows />, children }: QueryStateProps<Data>) {
  const t = useUiStrings();
  const online = useOnline();
  const problemText = useProblemText();
  const retry = { label: t('retry'), onPress: () => void query.refetch() };

  if (query.data !== undefined) return children?.(query.data);
  if (!online) return <EmptyState icon={WifiOffIcon} title={t('offline')} message={t('notSaved')} action={retry} />;
  if (!query.error) return skeleton;
  return <EmptyState icon={CircleAlertIcon} title={t('notLoaded')} message={problemText(query.error)} action={retry} />;
}
