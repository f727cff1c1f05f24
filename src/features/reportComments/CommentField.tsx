import type { ReactElement } from 'react';

import { useSettings } from '@/components/SettingsProvider';
import { joinDetails } from '@/domain/format/descriptions';
import { formatCount } from '@/domain/format/numbers';
import { TextField } from '@/ui/TextField';

import { HiddenCommentNotice } from './HiddenCommentNotice';

interface CommentFieldProps {
  text: string;
  /** Follows the character count. */
  hint: string;
  errorMessage: string | undefined;
  onChangeText: (text: string) => void;
}

/** The input of a comment, which a notice replaces while marks are hidden. */
export function CommentField(props: CommentFieldProps): ReactElement {
  const { text, hint, errorMessage, onChangeText } = props;
  const { areMarksHidden } = useSettings();
  if (areMarksHidden) return <HiddenCommentNotice />;
  return (
    <TextField
      label="Comment"
      isLabelHidden
      placeholder="What went well this term, and what to work on next"
      multiline
      value={text}
      onChangeText={onChangeText}
      errorMessage={errorMessage}
      hint={joinDetails(formatCount(Array.from(text).length, 'character'), hint)}
    />
  );
}
