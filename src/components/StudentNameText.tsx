import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { splitStudentName, type Student } from '@/domain/entities/student';
import { Column } from '@/ui/Stack';
import { Text, type TextProps } from '@/ui/Text';
import { needsFallbackFont } from '@/ui/textMetrics';
import { SPACING } from '@/ui/theme';
import { WholeWordText } from '@/ui/WholeWordText';

interface StudentNameTextProps extends Pick<TextProps, 'style' | 'maxFontSizeMultiplier'> {
  student: Student;
}

/** A name on at most two lines, where truncation never removes the label or the last name. */
export function StudentNameText({ student, ...props }: StudentNameTextProps): ReactElement {
  const textProps = { variant: 'bodyMedium', align: 'left', ...props } as const;
  const { start, end } = splitStudentName(student);
  if (end === '') {
    return (
      <Column isFlexible>
        <WholeWordText {...textProps} numberOfLines={2}>
          {start}
        </WholeWordText>
      </Column>
    );
  }
  // A row would reverse the two parts of a right-to-left name.
  const layoutStyle = needsFallbackFont(start) ? undefined : styles.row;
  const partProps = { ...textProps, numberOfLines: 1, style: [props.style, styles.part] };
  return (
    <Column isFlexible style={layoutStyle}>
      <Text {...partProps}>{start}</Text>
      <Text {...partProps} ellipsizeMode="middle">
        {end}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  part: { maxWidth: '100%' },
});
