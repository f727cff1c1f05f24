import type { ReactElement } from 'react';
import {
  get,
  useFormState,
  type Control,
  type FieldError,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';

import { Text } from './Text';

interface FormErrorSummaryProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** The label of each field by its name, in screen order. */
  fieldLabels: Partial<Record<FieldPath<Values>, string>>;
}

function getFirstSentence(text: string): string {
  return text.replace(/\. .*/, '.');
}

/**
 * Repeats a submitted form's first error in the footer, because its field can be out of view. It
 * takes one line, so that the footer does not cover the focused field.
 */
export function FormErrorSummary<Values extends FieldValues, Output>({
  control,
  fieldLabels,
}: FormErrorSummaryProps<Values, Output>): ReactElement | null {
  const { errors, submitCount } = useFormState({ control });
  const [firstErrorText] = Object.entries(fieldLabels).flatMap(([name, label]) => {
    const error: FieldError | undefined = get(errors, name);
    return error ? [`${label}: ${getFirstSentence(error.message ?? '')}`] : [];
  });
  if (submitCount === 0 || firstErrorText === undefined) return null;

  return (
    <Text
      variant="caption"
      color="danger"
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={1.4}
    >
      {firstErrorText}
    </Text>
  );
}
