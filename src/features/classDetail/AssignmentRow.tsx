import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { useFormatters } from '@/components/useFormatters';
import { formatPoints } from '@/domain/assignments/formatPoints';
import type { Assignment } from '@/domain/entities/assignment';
import { joinDetails } from '@/domain/format/descriptions';
import type { ClassGrades } from '@/domain/grading/gradeClassRecords';
import { isFullyMarked, type MarkingProgress } from '@/domain/marks/markingProgress';
import { computeClassAverage } from '@/domain/statistics/studentPercentages';
import { useAppNavigation } from '@/navigation/routes';
import { IconAvatar } from '@/ui/Avatar';
import { ListRow } from '@/ui/ListRow';
import { ProgressRing } from '@/ui/Progress';
import { Text } from '@/ui/Text';

interface AssignmentRowProps {
  grades: ClassGrades;
  assignment: Assignment;
  progress: MarkingProgress;
}

/** An assignment with its progress or, once it is marked, its average. */
export function AssignmentRow({ grades, assignment, progress }: AssignmentRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatNumber, formatDate, formatPercent } = useFormatters();
  const { title, dueDate } = assignment;
  const { doneCount, studentCount } = progress;
  const subtitle = joinDetails(
    grades.records.categories.find(({ id }) => id === assignment.categoryId)?.name,
    assignment.rubric ? 'Rubric' : formatPoints(assignment.maxPoints, formatNumber),
    dueDate && formatDate(dueDate),
  );
  const rowProps = {
    title,
    subtitle,
    onPress: () => navigation.navigate('AssignmentDetail', { assignmentId: assignment.id }),
  };

  if (isFullyMarked(progress)) {
    const averageText = formatPercent(computeClassAverage(grades, assignment.id));
    return (
      <ListRow
        {...rowProps}
        accessibleName={`${title}, ${subtitle}, average ${averageText}`}
        leading={<IconAvatar icon={Check} tone="success" />}
        trailing={
          <Text variant="headline" isTabular>
            {averageText}
          </Text>
        }
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      accessibleName={`${title}, ${subtitle}, ${doneCount} of ${studentCount} done`}
      leading={<ProgressRing ratio={doneCount / Math.max(studentCount, 1)} />}
      trailing={
        <Text variant="caption" color="textSecondary" isTabular>
          {doneCount}/{studentCount}
        </Text>
      }
    />
  );
}
