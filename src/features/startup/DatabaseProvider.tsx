import pLimit from 'p-limit';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import {
  DatabaseContext,
  MaintenanceContext,
  type MaintenanceTask,
} from '@/components/DatabaseContext';
import { trackChangesForBackupReminder } from '@/database/commands/backupCommands';
import type { Database } from '@/database/Database';
import { cleanUpAfterLaunch } from '@/database/erasure';
import { openDatabase } from '@/database/openDatabase';
import { useServices } from '@/services/ServicesContext';
import { LoadingState } from '@/ui/EmptyState';
import { useToast } from '@/ui/ToastProvider';

import { MaintenanceScreen } from './MaintenanceScreen';
import { RecoveryScreen } from './RecoveryScreen';

type DatabaseState =
  | { status: 'opening' }
  | { status: 'maintaining'; title: string; progress: number }
  | { status: 'open'; database: Database }
  | { status: 'failed'; error: unknown };

// RxDB allows one open gradebook per process, so a remounted provider waits for the last close.
const enqueueTransition = pLimit(1);

/** Keeps the database open while mounted, and renders `children` once it is. */
export function DatabaseProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const showToast = useToast();
  const [state, setState] = useState<DatabaseState>({ status: 'opening' });
  /** Each new object closes the database, runs its `task` and opens the database again. */
  const [session, setSession] = useState<{ task?: MaintenanceTask }>({});

  useEffect(() => {
    async function runTask({
      title,
      run,
      successMessage,
      failureMessage,
    }: MaintenanceTask): Promise<void> {
      try {
        await run((progress) => setState({ status: 'maintaining', title, progress }));
        showToast({ message: successMessage });
      } catch {
        showToast({ message: failureMessage, isError: true });
      }
    }

    const opening = enqueueTransition(async () => {
      if (session.task) await runTask(session.task);
      return openDatabase(services);
    });
    opening.then(
      (database) => setState({ status: 'open', database }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
    return () => {
      enqueueTransition(async () => (await opening).close()).catch(() => undefined);
    };
  }, [services, session, showToast]);

  const database = state.status === 'open' ? state.database : undefined;
  useEffect(() => {
    if (database === undefined) return;
    // Whatever fails to be cleaned up is tried again at the next launch.
    cleanUpAfterLaunch(database).catch(() => undefined);
    const subscription = trackChangesForBackupReminder(database);
    return () => subscription.unsubscribe();
  }, [database]);

  function reopenDatabase(task?: MaintenanceTask): void {
    setState(
      task ? { status: 'maintaining', title: task.title, progress: 0 } : { status: 'opening' },
    );
    setSession({ task });
  }

  switch (state.status) {
    case 'opening':
      return <LoadingState />;
    case 'maintaining':
      return <MaintenanceScreen title={state.title} progress={state.progress} />;
    case 'failed':
      return <RecoveryScreen error={state.error} onRetry={() => reopenDatabase()} />;
    case 'open':
      return (
        <DatabaseContext value={state.database}>
          <MaintenanceContext value={reopenDatabase}>{children}</MaintenanceContext>
        </DatabaseContext>
      );
  }
}
