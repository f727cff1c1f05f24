import { useRef, useState } from 'react';

import {
  applyEntryKey,
  EMPTY_ENTRY,
  getEntryScore,
  type EntryKey,
  type ScoreEntry,
} from '@/domain/marks/scoreEntry';
import { useServices } from '@/services/ServicesContext';

interface ScoreEntryControls {
  entry: ScoreEntry;
  pressEntryKey: (key: EntryKey) => void;
  pressEnter: () => void;
}

/** Holds a keypad's entry. Enter passes a valid entry to `onScore`, and clears a rejected one. */
export function useScoreEntry(
  maxPoints: number,
  onScore: (score: number) => void,
): ScoreEntryControls {
  const { haptics } = useServices();
  const [entry, setEntry] = useState(EMPTY_ENTRY);
  // A sheet's keys get new handlers one render late, so state alone would lose a fast tap.
  const latestEntryRef = useRef(entry);

  function updateEntry(nextEntry: ScoreEntry): void {
    latestEntryRef.current = nextEntry;
    setEntry(nextEntry);
  }

  function pressEntryKey(key: EntryKey): void {
    const nextEntry = applyEntryKey(latestEntryRef.current, key, maxPoints);
    haptics.playFeedback(nextEntry.isRejected ? 'error' : 'key');
    updateEntry(nextEntry);
  }

  function pressEnter(): void {
    const score = getEntryScore(latestEntryRef.current);
    updateEntry(EMPTY_ENTRY);
    if (score !== null) onScore(score);
  }

  return { entry, pressEntryKey, pressEnter };
}
