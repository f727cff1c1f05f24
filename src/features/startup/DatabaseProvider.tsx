import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { DatabaseContext } from '@/components/DatabaseContext';
import type { Database } from '@/database/Database';
import { openDatabase } from '@/database/openDatabase';
import { useServices } from '@/services/ServicesContext';
import { LoadingState } from '@/ui/EmptyState';

import { RecoveryScreen } from './RecoveryScreen';

type DatabaseState =
  | { status: 'opening' }
  | { status: 'open'; database: Database }
  | { status: 'failed'; error: unknown };

/** Keeps the database open while mounted, and renders `children` once it is. */
export function DatabaseProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [state, setState] = useState<DatabaseState>({ status: 'opening' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const opening = openDatabase(services);
    opening.then(
      (database) => setState({ status: 'open', database }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
    return () => {
      opening.then((database) => database.close()).catch(() => undefined);
    };
  }, [services, attemptCount]);

  function retryOpening(): void {
    setState({ status: 'opening' });
    setAttemptCount(attemptCount + 1);
  }

  if (state.status === 'opening') return <LoadingState />;
  if (state.status === 'failed')
    return <RecoveryScreen error={state.error} onRetry={retryOpening} />;
  return <DatabaseContext value={state.database}>{children}</DatabaseContext>;
}
