import type { ReactElement } from 'react';

import { splitStudentName, type Student } from '@/domain/entities/student';
import { Column } from '@/ui/Stack';
import { Text, type TextProps } from '@/ui/Text';
import { WholeWordText } from '@/ui/WholeWordText';

interface StudentNameTextProps extends Pick<TextProps, 'style' | 'maxFontSizeMultiplier'> {
  student: Student;
}

/** A name on at most two lines, where truncation never removes the label or the last name. */
export function StudentNameText({ student, ...props }: StudentNameTextProps): ReactElement {
  const textProps = { variant: 'bodyMedium', align: 'left', ...props } as const;
  const { start, end } = splitStudentName(student);
  return (
    <Column isFlexible>
      {end === '' ? (
        <WholeWordText {...textProps} numberOfLines={2}>
          {start}
        </WholeWordText>
      ) : (
        <>
          <Text {...textProps} numberOfLines={1}>
            {start}
          </Text>
          <Text {...textProps} numberOfLines={1} ellipsizeMode="middle">
            {end}
          </Text>
        </>
      )}
    </Column>
  );
}
