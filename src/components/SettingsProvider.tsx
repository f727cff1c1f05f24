import { createContext, use, type ReactNode } from 'react';

import { updateSettings } from '@/database/commands/settingsCommands';
import { observeSettings } from '@/database/queries/settingsQueries';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/entities/settings';

import { useDatabase } from './DatabaseContext';
import { QueryBoundary } from './QueryBoundary';
import { useQuery } from './useQuery';
import { useConcurrentTask } from './useTask';

const SettingsContext = createContext<Settings>(DEFAULT_SETTINGS);

export function SettingsProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <QueryBoundary query={useQuery(observeSettings)}>
      {(settings) => <SettingsContext value={settings}>{children}</SettingsContext>}
    </QueryBoundary>
  );
}

export function useSettings(): Settings {
  return use(SettingsContext);
}

/** Returns a function that saves some settings and reports a failure. */
export function useUpdateSettings(): (fields: Partial<Settings>) => void {
  const database = useDatabase();
  const runTask = useConcurrentTask();
  return (fields) => runTask(() => updateSettings(database, fields), 'That setting was not saved.');
}
