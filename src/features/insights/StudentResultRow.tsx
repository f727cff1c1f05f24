import type { ReactElement } from 'react';

import { useFormatters } from '@/components/useFormatters';
import { formatStudentName, type Student } from '@/domain/entities/student';
import type { GradeScale } from '@/domain/grading/gradingSystems';
import type { StudentPercentage } from '@/domain/statistics/studentPercentages';
import { Avatar } from '@/ui/Avatar';
import { ListRow } from '@/ui/ListRow';
import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useIsLargeText } from '@/ui/useIsLargeText';

interface StudentResultRowProps {
  student: Student;
  result: string;
  resultCaption?: string;
  isFlagged?: boolean;
  isSelected?: boolean;
  onOpenStudent: (studentId: string) => void;
}

export function StudentResultRow(props: StudentResultRowProps): ReactElement {
  const { student, result, resultCaption, isFlagged, isSelected, onOpenStudent } = props;
  const isLargeText = useIsLargeText();
  const name = formatStudentName(student);
  return (
    <ListRow
      title={name}
      accessibleName={[name, result, resultCaption].filter(Boolean).join(', ')}
      leading={<Avatar name={student.displayName} />}
      trailing={
        <Column align={isLargeText ? 'flex-start' : 'flex-end'}>
          <Text variant="headline" color={isFlagged ? 'danger' : 'textPrimary'} isTabular>
            {result}
          </Text>
          {resultCaption ? (
            <Text variant="caption" color="textSecondary">
              {resultCaption}
            </Text>
          ) : null}
        </Column>
      }
      hasChevron
      isSelected={isSelected}
      onPress={() => onOpenStudent(student.id)}
    />
  );
}

type StudentPercentageRowProps = StudentPercentage &
  Omit<StudentResultRowProps, 'result' | 'resultCaption'> & { scale: GradeScale };

export function StudentPercentageRow(props: StudentPercentageRowProps): ReactElement {
  const { percent, scale, ...rowProps } = props;
  const { formatPercent, formatGrade } = useFormatters();
  const grade = formatGrade(percent, scale);
  return (
    <StudentResultRow
      {...rowProps}
      result={formatPercent(percent)}
      resultCaption={grade && `Grade ${grade}`}
    />
  );
}
