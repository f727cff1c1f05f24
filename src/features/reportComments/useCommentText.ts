import { useRef, useState } from 'react';

import { useDatabase } from '@/components/DatabaseContext';
import { saveComment } from '@/database/commands/reportCommentCommands';
import { textSchema } from '@/domain/entities/fields';
import { useToast } from '@/ui/ToastProvider';

interface CommentText {
  text: string;
  /** Defined while `text` is not stored, because it is too long or the write failed. */
  errorMessage: string | undefined;
  changeText: (text: string) => void;
  /** Resolves to whether everything typed so far is stored. */
  waitUntilSaved: () => Promise<boolean>;
}

/** Saves every edit at once, unapproved, so that leaving the screen or the app loses nothing. */
export function useCommentText(studentId: string, storedText: string): CommentText {
  const database = useDatabase();
  const showToast = useToast();
  const [typedText, setTypedText] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const latestSaveRef = useRef(Promise.resolve(true));

  function changeText(text: string): void {
    setTypedText(text);
    const validationMessage = textSchema.safeParse(text).error?.issues[0]?.message;
    if (validationMessage !== undefined) {
      latestSaveRef.current = Promise.resolve(false);
      setErrorMessage(validationMessage);
      return;
    }

    const save = saveComment(database, studentId, { text, marksFingerprint: null }).then(
      () => true,
      () => false,
    );
    latestSaveRef.current = save;
    void save.then((isSaved) => {
      if (latestSaveRef.current !== save) return;
      setErrorMessage(isSaved ? undefined : 'Not saved yet.');
      // A toast outlives the screen, so the text can be saved even if the teacher has just left.
      const action = { label: 'Retry', onPress: () => changeText(text) };
      showToast(isSaved ? null : { message: 'The comment was not saved.', action, isError: true });
    });
  }

  return {
    text: typedText ?? storedText,
    errorMessage,
    changeText,
    waitUntilSaved: () => latestSaveRef.current,
  };
}
