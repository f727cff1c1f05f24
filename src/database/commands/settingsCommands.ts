import type { Database } from '@/database/Database';
import { getSettings } from '@/database/queries/settingsQueries';
import type { Settings } from '@/domain/entities/settings';

/** `observeSettings` includes `fields` at once, and drops them again if the write fails. */
export async function updateSettings(database: Database, fields: Partial<Settings>): Promise<void> {
  const { commands, pendingSettings$ } = database;
  pendingSettings$.next([...pendingSettings$.value, fields]);
  try {
    await commands.run(async (commitChanges) => {
      const settings = await getSettings(database);
      await commitChanges({ settings: { upserts: [{ ...settings, ...fields }] } });
    });
  } finally {
    // Commands end in the order of their submission, so `fields` is the oldest pending change.
    pendingSettings$.next(pendingSettings$.value.slice(1));
  }
}
