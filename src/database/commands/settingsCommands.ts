import type { Database } from '@/database/Database';
import { getSettings } from '@/database/queries/settingsQueries';
import type { Settings } from '@/domain/entities/settings';

export function updateSettings(database: Database, fields: Partial<Settings>): Promise<void> {
  return database.commands.run(async (commitChanges) => {
    const settings = await getSettings(database);
    await commitChanges({ settings: { upserts: [{ ...settings, ...fields }] } });
  });
}
