import { createContext, use } from 'react';

import type { Database } from '@/database/Database';

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  const database = use(DatabaseContext);
  if (database === null) throw new Error('useDatabase requires a DatabaseContext provider.');
  return database;
}
