import type { ReactElement } from 'react';

import { StatusBadge } from '@/components/StatusBadge';
import { useFormatters } from '@/components/useFormatters';
import { joinDetails } from '@/domain/format/descriptions';
import { formatCount } from '@/domain/format/numbers';
import type { CategoryBreakdown } from '@/domain/history/buildGradeBreakdown';
import type { GradedEnrollment } from '@/domain/history/buildStudentHistory';
import type { OutstandingWorkItem } from '@/domain/statistics/outstandingWork';
import { useAppNavigation } from '@/navigation/routes';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';

import { explainCategory } from './explanations';

function PercentText({ percent }: { percent: number | null }): ReactElement {
  return (
    <Text variant="headline" isTabular>
      {useFormatters().formatPercent(percent)}
    </Text>
  );
}

interface CategoryRowProps {
  breakdown: CategoryBreakdown;
  studentId: string;
}

export function CategoryRow({ breakdown, studentId }: CategoryRowProps): ReactElement {
  const { category, percent } = breakdown;
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={category.name}
      subtitle={explainCategory(breakdown, useFormatters())}
      trailing={<PercentText percent={percent} />}
      hasChevron
      onPress={() => navigation.navigate('GradeBreakdown', { studentId, categoryId: category.id })}
    />
  );
}

export function EnrollmentRow({ enrollment }: { enrollment: GradedEnrollment }): ReactElement {
  const { schoolClass, students } = enrollment.records;
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={schoolClass.name}
      subtitle={joinDetails(schoolClass.term, schoolClass.section)}
      trailing={<PercentText percent={enrollment.overallPct} />}
      hasChevron
      onPress={() => navigation.push('StudentHistory', { studentId: students[0].id })}
    />
  );
}

interface OutstandingWorkRowProps {
  item: OutstandingWorkItem;
  hasClassName: boolean;
}

export function OutstandingWorkRow({ item, hasClassName }: OutstandingWorkRowProps): ReactElement {
  const { assignment, student, schoolClass, status, daysOverdue } = item;
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  return (
    <ListRow
      title={assignment.title}
      subtitle={joinDetails(
        hasClassName && schoolClass.name,
        assignment.dueDate === null ? 'No due date' : `Due ${formatDate(assignment.dueDate)}`,
        daysOverdue ? `${formatCount(daysOverdue, 'day')} ago` : null,
      )}
      trailing={<StatusBadge status={status} />}
      onPress={() =>
        navigation.navigate('MarkDetail', { assignmentId: assignment.id, studentId: student.id })
      }
    />
  );
}
