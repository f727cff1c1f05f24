import { z } from 'zod';

import {
  idSchema,
  oneDecimalPercentSchema,
  optionalNameSchema,
  textSchema,
  timestampSchema,
} from './fields';
import { DEFAULT_GRADING_RULES, gradingSystemSchema } from './schoolClass';

/** The single record of app-wide preferences. */
export const settingsSchema = z.object({
  id: z.literal('settings'),
  defaultGradingSystem: gradingSystemSchema,
  defaultThresholdPct: oneDecimalPercentSchema,

  keypadHand: z.enum(['right', 'left']),
  isOneTapScoringEnabled: z.boolean(),
  lastQueueAssignmentId: idSchema.nullable(),

  isAiEnabled: z.boolean(),
  aiLanguage: optionalNameSchema,
  toneSample: textSchema,

  isAppLockEnabled: z.boolean(),
  areMarksHidden: z.boolean(),
  lastBackupAt: timestampSchema.nullable(),
  /** The first change since the last backup, or the last dismissal of the reminder. */
  backupReminderStartedAt: timestampSchema.nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  id: 'settings',
  defaultGradingSystem: 'points',
  defaultThresholdPct: DEFAULT_GRADING_RULES.thresholdPct,

  keypadHand: 'right',
  isOneTapScoringEnabled: false,
  lastQueueAssignmentId: null,

  isAiEnabled: true,
  aiLanguage: 'English',
  toneSample: '',

  isAppLockEnabled: false,
  areMarksHidden: false,
  lastBackupAt: null,
  backupReminderStartedAt: null,
};
