import { createContext, use } from 'react';

import type { Database } from '@/database/Database';

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  const database = use(DatabaseContext);
  if (database === null) throw new Error('useDatabase requires a DatabaseContext provider.');
  return database;
}

export interface MaintenanceTask {
  /** Displayed with the progress, such as "Restoring your backup". */
  title: string;
  successMessage: string;
  failureMessage: string;
  run: (reportProgress: (ratio: number) => void) => Promise<void>;
}

export const MaintenanceContext = createContext<(task: MaintenanceTask) => void>(() => {
  throw new Error('useMaintenance requires a MaintenanceContext provider.');
});

/**
 * Returns a function that unmounts every screen, which cancels their requests, closes the database,
 * runs a task that replaces or deletes it, and starts again at the Classes list.
 */
export function useMaintenance(): (task: MaintenanceTask) => void {
  return use(MaintenanceContext);
}
