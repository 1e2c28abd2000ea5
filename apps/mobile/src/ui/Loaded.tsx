import type { ReactNode } from 'react';

import { QueryState, type ScreenQuery } from './QueryState';
import { Screen } from './Screen';

interface LoadedProps<Data> {
  title: string;
  query: ScreenQuery<Data>;
  children: (data: Data) => ReactNode;
}

/** Stands in for a whole screen, such as a form, until the data that it starts from is there. */
export function Loaded<Data>({ title, query, children }: LoadedProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen back title={title}>
      <QueryState query={query} />
    </Screen>
  );
}
