import isEqual from 'fast-deep-equal/es6';
import { useEffect, useState } from 'react';
import type { Observable } from 'rxjs';

import type { Database } from '@/database/Database';
import { useIsScreenActive } from '@/ui/useIsScreenActive';

import { useDatabase } from './DatabaseContext';

export type QueryResult<Data> =
  | { status: 'loading'; data?: undefined }
  | { status: 'error'; data?: undefined; retry: () => void }
  | { status: 'ready'; data: Data };

/**
 * Subscribes to `observe(database, ...args)`, where `observe` is a module-level function and
 * `args` are compared by value. A covered screen keeps its last result and does no work. Equal
 * data keeps its identity, so returning to a screen recomputes nothing that is memoized on it.
 */
export function useQuery<Args extends unknown[], Data>(
  observe: (database: Database, ...args: Args) => Observable<Data>,
  ...args: Args
): QueryResult<Data> {
  const database = useDatabase();
  const isActive = useIsScreenActive();
  const [request, setRequest] = useState({ args });
  const [response, setResponse] = useState<{ request: object; result: QueryResult<Data> }>();
  const hasNewArgs = !isEqual(request.args, args);
  if (hasNewArgs) setRequest({ args });

  useEffect(() => {
    if (!isActive) return;
    const retry = (): void => setRequest({ ...request });
    const subscription = observe(database, ...request.args).subscribe({
      next(data) {
        const next = { request, result: { status: 'ready', data } } as const;
        setResponse((previous) =>
          previous?.request === request && isEqual(previous.result, next.result) ? previous : next,
        );
      },
      error: () => setResponse({ request, result: { status: 'error', retry } }),
    });
    return () => subscription.unsubscribe();
  }, [observe, database, request, isActive]);

  return !hasNewArgs && response?.request === request ? response.result : { status: 'loading' };
}
