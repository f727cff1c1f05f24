import { useState } from 'react';

import { useSettings, useUpdateSettings } from '@/components/SettingsProvider';
import type { Assignment } from '@/domain/entities/assignment';

const ONE_TAP_MAXIMUM_POINTS = 20;

export type InputMode = 'keypad' | 'oneTap' | 'rubric';

export interface InputModeControls {
  inputMode: InputMode;
  /** The other modes that the assignment allows. */
  otherModes: InputMode[];
  setInputMode: (mode: InputMode) => void;
}

/** An assignment with a rubric opens on it. The choice of keypad or one-tap scores is stored. */
export function useInputMode({ rubric, maxPoints }: Assignment): InputModeControls {
  const { isOneTapScoringEnabled } = useSettings();
  const saveSettings = useUpdateSettings();
  const [isRubricPreferred, setIsRubricPreferred] = useState(true);
  const isOneTapAllowed = maxPoints <= ONE_TAP_MAXIMUM_POINTS;

  const scoreMode = isOneTapAllowed && isOneTapScoringEnabled ? 'oneTap' : 'keypad';
  const inputMode = rubric && isRubricPreferred ? 'rubric' : scoreMode;
  const allowedModes: InputMode[] = ['keypad'];
  if (isOneTapAllowed) allowedModes.push('oneTap');
  if (rubric) allowedModes.push('rubric');

  function setInputMode(mode: InputMode): void {
    setIsRubricPreferred(mode === 'rubric');
    if (mode === 'rubric' || !isOneTapAllowed) return;
    saveSettings({ isOneTapScoringEnabled: mode === 'oneTap' });
  }

  return { inputMode, otherModes: allowedModes.filter((mode) => mode !== inputMode), setInputMode };
}
