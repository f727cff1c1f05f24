import { map, type Observable } from 'rxjs';

import type { Database } from '@/database/Database';
import { getRecord, observeRecord } from '@/database/readRecords';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/entities/settings';

export async function getSettings(database: Database): Promise<Settings> {
  return (await getRecord(database, 'settings', DEFAULT_SETTINGS.id)) ?? DEFAULT_SETTINGS;
}

export function observeSettings(database: Database): Observable<Settings> {
  return observeRecord(database, 'settings', DEFAULT_SETTINGS.id).pipe(
    map((settings) => settings ?? DEFAULT_SETTINGS),
  );
}
