import { filter, type Subscription } from 'rxjs';

import type { Database } from '@/database/Database';
import { getSettings } from '@/database/queries/settingsQueries';

/** Records when the gradebook first changes after a backup, until unsubscribed. */
export function trackChangesForBackupReminder(database: Database): Subscription {
  const dataChanges$ = database.commands.committedChanges$.pipe(
    filter((changes) => Object.keys(changes).some((name) => name !== 'settings')),
  );
  // If the write fails, the next change starts the reminder.
  return dataChanges$.subscribe(() => void startBackupReminder(database).catch(() => undefined));
}

function startBackupReminder(database: Database): Promise<void> {
  return database.commands.run(async (commitChanges) => {
    const settings = await getSettings(database);
    if (settings.backupReminderStartedAt !== null) return;
    const backupReminderStartedAt = database.getTimestamp();
    await commitChanges({ settings: { upserts: [{ ...settings, backupReminderStartedAt }] } });
  });
}
