import { useState } from 'react';

import { useDatabase } from '@/components/DatabaseContext';
import { submitMarkAction } from '@/database/commands/markCommands';
import { textSchema } from '@/domain/entities/fields';
import { getLatestAttempt } from '@/domain/marks/attempts';
import { createCellAction, type MarkCell } from '@/domain/marks/markCell';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

export interface FeedbackEditor {
  text: string;
  errorMessage: string | undefined;
  hasUnsavedText: boolean;
  changeText: (text: string) => void;
  /** Resolves to whether `text` is stored. */
  saveText: () => Promise<boolean>;
}

/** Edits the latest attempt's feedback, and asks before the screen closes with unsaved text. */
export function useFeedbackEditor(cell: MarkCell): FeedbackEditor {
  const database = useDatabase();
  // While `null`, the field follows the stored feedback, which Undo or an AI draft may change.
  const [typedText, setTypedText] = useState<string | null>(null);
  const savedText = getLatestAttempt(cell.attempts)?.feedback ?? '';
  const text = typedText ?? savedText;
  const hasUnsavedText = text !== savedText;
  useDiscardGuard(hasUnsavedText);

  async function saveText(): Promise<boolean> {
    const action = createCellAction(cell, { type: 'setFeedback', feedback: text });
    const isSaved = !hasUnsavedText || (await submitMarkAction(database, action));
    if (isSaved) setTypedText((currentText) => (currentText === text ? null : currentText));
    return isSaved;
  }

  const errorMessage = textSchema.safeParse(text).error?.issues[0]?.message;
  return { text, errorMessage, hasUnsavedText, changeText: setTypedText, saveText };
}
