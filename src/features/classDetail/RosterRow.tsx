import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSettings } from '@/components/SettingsProvider';
import { useFormatters } from '@/components/useFormatters';
import type { SchoolClass } from '@/domain/entities/schoolClass';
import { formatStudentName, type Student } from '@/domain/entities/student';
import type { StudentGrade } from '@/domain/grading/computeClassGrades';
import { useAppNavigation } from '@/navigation/routes';
import { Avatar } from '@/ui/Avatar';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { SIZES, SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { WholeWordText } from '@/ui/WholeWordText';

interface RosterRowProps {
  student: Student;
  grade: StudentGrade;
  schoolClass: SchoolClass;
  onPress: () => void;
}

/** Two controls: the name, which calls `onPress`, and the grade, which opens its breakdown. */
export function RosterRow({ student, grade, schoolClass, onPress }: RosterRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatNumber, formatPercent, formatGrade } = useFormatters();
  const { areMarksHidden } = useSettings();
  const name = formatStudentName(student);
  const percentText = formatPercent(grade.overallPct);
  const gradeText = formatGrade(grade.overallPct, schoolClass);
  const isFlagged = grade.isFlagged && !areMarksHidden;
  const textColor = student.archived ? 'textSecondary' : 'textPrimary';
  const accessibleGradeText =
    grade.overallPct === null ? 'none yet' : `${percentText} ${gradeText}`.trim();

  return (
    <Row align="stretch">
      <Touchable aria-label={name} onPress={onPress} style={[styles.control, styles.name]}>
        <Avatar name={student.displayName} />
        <Column isFlexible>
          <WholeWordText variant="bodyMedium" color={textColor} align="left" numberOfLines={3}>
            {name}
          </WholeWordText>
          {isFlagged && (
            <Text variant="caption" color="danger">
              Below {formatNumber(schoolClass.thresholdPct)}%
            </Text>
          )}
        </Column>
      </Touchable>
      <Touchable
        aria-label={`Grade for ${name}: ${areMarksHidden ? 'hidden' : accessibleGradeText}`}
        onPress={() => navigation.navigate('GradeBreakdown', { studentId: student.id })}
        style={[styles.control, styles.grade]}
      >
        <Text variant="headline" color={isFlagged ? 'danger' : textColor} isTabular>
          {percentText}
        </Text>
        {gradeText !== '' && (
          <Text variant="label" color="textSecondary" align="right" style={styles.gradeText}>
            {gradeText}
          </Text>
        )}
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.row,
    paddingVertical: SPACING.sm,
  },
  name: { flex: 1, gap: SPACING.md, paddingLeft: SPACING.lg },
  grade: {
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    minWidth: SIZES.row,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.lg,
  },
  gradeText: { minWidth: SPACING.lg },
});
