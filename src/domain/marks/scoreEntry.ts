import { isHalfPointMultiple } from '@/domain/entities/fields';

export type Digit = 0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9;
export type EntryKey = Digit | 'half' | 'backspace';

/** The keypad's unsaved input. A rejected entry exceeds the maximum and can only be cleared. */
export interface ScoreEntry {
  value: number | null;
  isRejected: boolean;
}

export const EMPTY_ENTRY: ScoreEntry = { value: null, isRejected: false };

export function isValidScore(score: number, maxPoints: number): boolean {
  return score >= 0 && score <= maxPoints && isHalfPointMultiple(score);
}

/** Returns the score that Enter would save, or `null` if there is none. */
export function getEntryScore(entry: ScoreEntry): number | null {
  return entry.isRejected ? null : entry.value;
}

/** Returns `entry` itself if `key` is ignored. */
export function applyEntryKey(entry: ScoreEntry, key: EntryKey, maxPoints: number): ScoreEntry {
  if (key === 'backspace') return deleteLastKey(entry);
  const currentValue = entry.value ?? 0;
  if (entry.isRejected || !Number.isInteger(currentValue)) return entry;
  const value = key === 'half' ? currentValue + 0.5 : currentValue * 10 + key;
  return { value, isRejected: value > maxPoints };
}

function deleteLastKey({ value, isRejected }: ScoreEntry): ScoreEntry {
  if (value === null || isRejected || value === 0.5) return EMPTY_ENTRY;
  if (!Number.isInteger(value)) return { value: Math.floor(value), isRejected: false };
  return value < 10 ? EMPTY_ENTRY : { value: Math.floor(value / 10), isRejected: false };
}
