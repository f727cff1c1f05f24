import FileQuestion from 'lucide-react-native/icons/file-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/ui/Button';
import { EmptyState, LoadingState } from '@/ui/EmptyState';
import { LargeHeader } from '@/ui/Header';
import { Screen } from '@/ui/Screen';

import type { QueryResult } from './useQuery';

interface QueryBoundaryProps<Data> {
  query: QueryResult<Data | null>;
  children: (data: Data) => ReactNode;
}

/** Renders `children` with the query's data, or else its loading, error or deleted state. */
export function QueryBoundary<Data>({ query, children }: QueryBoundaryProps<Data>): ReactNode {
  return query.status === 'ready' && query.data !== null ? (
    children(query.data)
  ) : (
    <QueryFallback query={query} />
  );
}

/** Like `QueryBoundary`, for `children` that render a whole `Screen`. */
export function ScreenQueryBoundary<Data>({
  query,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  return query.status === 'ready' && query.data !== null ? (
    children(query.data)
  ) : (
    <Screen header={<LargeHeader title="" />}>
      <QueryFallback query={query} />
    </Screen>
  );
}

function QueryFallback({ query }: { query: QueryResult<unknown> }): ReactElement {
  if (query.status === 'loading') return <LoadingState />;
  if (query.status === 'ready') {
    return (
      <EmptyState icon={FileQuestion} title="No longer here" message="This has been deleted." />
    );
  }
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title="Could not load this"
      message="Nothing has been changed. Try again, or restart the app."
      action={<Button label="Try again" onPress={query.retry} />}
    />
  );
}
