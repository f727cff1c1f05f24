import type { Settings } from '@/domain/entities/settings';
import { formatCount } from '@/domain/format/numbers';

/** States what a restore erases, and each privacy setting that `restoredSettings` would relax. */
export function describeReplacement(
  classCount: number,
  currentSettings: Settings,
  restoredSettings: Settings,
): string {
  const currentData =
    classCount === 0
      ? 'any rubrics and settings here'
      : `the ${formatCount(classCount, 'class', 'classes')} here, with all marks, rubrics and settings`;
  const isLockRemoved = currentSettings.isAppLockEnabled && !restoredSettings.isAppLockEnabled;
  const isAiAdded = !currentSettings.isAiEnabled && restoredSettings.isAiEnabled;
  return [
    `The backup replaces ${currentData}.`,
    isLockRemoved && 'App lock will be switched off.',
    isAiAdded && 'AI assistance will be switched on.',
    'It cannot be undone.',
  ]
    .filter(Boolean)
    .join(' ');
}
