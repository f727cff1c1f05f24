import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { StudentNameText } from '@/components/StudentNameText';
import { formatStudentName, type Student } from '@/domain/entities/student';
import { Avatar } from '@/ui/Avatar';
import { createStylesHook, SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { describeScoreCell, type GridData } from './describeScoreCell';
import { MAXIMUM_FONT_SCALE, type GridLayout } from './gridLayout';
import { GridText } from './GridText';
import { ScoreCell, type CellAddress } from './ScoreCell';

interface RowProps {
  data: GridData;
  layout: GridLayout;
  student: Student;
  rowIndex: number;
}

interface StudentRowProps extends RowProps {
  onOpenStudent: (studentId: string) => void;
  onOpenGrade: (studentId: string) => void;
}

/** The fixed part of a row: the name and the overall grade. */
export const StudentRow = memo(function StudentRow(props: StudentRowProps): ReactElement {
  const { data, layout, student, rowIndex, onOpenStudent, onOpenGrade } = props;
  const { grades, formatters, areMarksHidden } = data;
  const { isCompact, rowHeight } = layout;
  const { schoolClass } = grades.records;
  const styles = useStyles();
  const name = formatStudentName(student);
  const { overallPct, isFlagged } = grades.getStudentGrade(student.id);
  const isFlagVisible = isFlagged && !areMarksHidden;
  const color = isFlagVisible ? 'danger' : 'textPrimary';
  const percentText = formatters.formatPercent(overallPct);
  const gradeText = formatters.formatGrade(overallPct, schoolClass);
  const spokenGrade = [
    overallPct === null ? 'no grade yet' : percentText,
    gradeText,
    isFlagVisible && `below ${formatters.formatNumber(schoolClass.thresholdPct)}%`,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <View style={[styles.row, { top: rowIndex * rowHeight, height: rowHeight }]}>
      <Touchable
        aria-label={name}
        accessibilityHint="Opens their history"
        onPress={() => onOpenStudent(student.id)}
        style={[styles.name, { width: layout.nameWidth }]}
      >
        {!isCompact && <Avatar name={student.displayName} size={28} />}
        <StudentNameText
          student={student}
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
          style={isCompact ? styles.compactNameText : styles.nameText}
        />
      </Touchable>
      <Touchable
        aria-label={`${name}, overall: ${areMarksHidden ? 'hidden' : spokenGrade}`}
        accessibilityHint="Shows how the grade adds up"
        onPress={() => onOpenGrade(student.id)}
        style={[
          styles.overall,
          !isCompact && styles.regularOverall,
          isFlagVisible && styles.flaggedOverall,
        ]}
      >
        <GridText variant={isCompact ? 'label' : 'headline'} color={color} isTabular>
          {percentText}
        </GridText>
        {gradeText !== '' && (
          <GridText variant="caption" color={color}>
            {gradeText}
          </GridText>
        )}
      </Touchable>
    </View>
  );
});

interface ScoreRowProps extends RowProps {
  startColumnIndex: number;
  endColumnIndex: number;
  selectedAssignmentId: string | null;
  onPressCell: (address: CellAddress) => void;
}

/** The scrolling part of a row. It computes results only for the columns that it mounts. */
export const ScoreRow = memo(function ScoreRow(props: ScoreRowProps): ReactElement {
  const { data, student, rowIndex, startColumnIndex, endColumnIndex } = props;
  const { rowHeight, columnWidth } = props.layout;
  const assignments = data.grades.records.assignments.slice(startColumnIndex, endColumnIndex);
  return (
    <View style={[useStyles().row, { top: rowIndex * rowHeight, height: rowHeight }]}>
      {assignments.map((assignment, index) => (
        <ScoreCell
          key={assignment.id}
          {...describeScoreCell(data, student, assignment)}
          studentId={student.id}
          assignmentId={assignment.id}
          left={(startColumnIndex + index) * columnWidth}
          width={columnWidth}
          isSelected={assignment.id === props.selectedAssignmentId}
          onPress={props.onPressCell}
        />
      ))}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  nameText: { fontSize: 15, lineHeight: 19 },
  compactNameText: { fontSize: 14, lineHeight: 18 },
  overall: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentMuted,
  },
  regularOverall: { flexDirection: 'row', gap: 6 },
  flaggedOverall: { backgroundColor: colors.dangerMuted },
}));
