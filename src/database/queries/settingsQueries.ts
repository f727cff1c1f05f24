import { combineLatest, map, type Observable } from 'rxjs';

import type { Database } from '@/database/Database';
import { getRecord, observeRecord } from '@/database/readRecords';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/entities/settings';

/** Returns the stored settings, without the pending changes. */
export async function getSettings(database: Database): Promise<Settings> {
  return (await getRecord(database, 'settings', DEFAULT_SETTINGS.id)) ?? DEFAULT_SETTINGS;
}

/** Emits the stored settings with the pending changes applied, so no screen waits for a write. */
export function observeSettings(database: Database): Observable<Settings> {
  const storedSettings$ = observeRecord(database, 'settings', DEFAULT_SETTINGS.id);
  return combineLatest([storedSettings$, database.pendingSettings$]).pipe(
    map(([storedSettings, pendingChanges]) =>
      pendingChanges.reduce<Settings>(
        (settings, fields) => ({ ...settings, ...fields }),
        storedSettings ?? DEFAULT_SETTINGS,
      ),
    ),
  );
}
