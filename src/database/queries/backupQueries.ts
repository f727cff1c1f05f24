import isEqual from 'fast-deep-equal/es6';

import type { Database } from '@/database/Database';
import { getRecords } from '@/database/readRecords';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/entities/settings';

import { getSettings } from './settingsQueries';

export interface ReplaceableData {
  classCount: number;
  /** False if there is no class, reusable rubric or changed setting that a restore would erase. */
  hasUserData: boolean;
}

/** Ignores the fields that the app writes by itself. */
function hasChangedSetting(settings: Settings): boolean {
  const { lastQueueAssignmentId, lastBackupAt, backupReminderStartedAt } = settings;
  return !isEqual(settings, {
    ...DEFAULT_SETTINGS,
    lastQueueAssignmentId,
    lastBackupAt,
    backupReminderStartedAt,
  });
}

export async function getReplaceableData(database: Database): Promise<ReplaceableData> {
  const classes = await getRecords(database, 'classes');
  const rubrics = await getRecords(database, 'rubrics');
  const settings = await getSettings(database);
  return {
    classCount: classes.length,
    hasUserData: classes.length > 0 || rubrics.length > 0 || hasChangedSetting(settings),
  };
}
