import { useMemo, type ReactElement } from 'react';

import { useCurrentDate } from '@/components/CurrentDateProvider';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { useQuery } from '@/components/useQuery';
import { observePersonRecords } from '@/database/queries/historyQueries';
import { joinDetails } from '@/domain/format/descriptions';
import { formatCount } from '@/domain/format/numbers';
import {
  buildStudentHistory,
  type GradedEnrollment,
  type PersonRecords,
} from '@/domain/history/buildStudentHistory';
import type { ScreenProps } from '@/navigation/routes';
import { Screen } from '@/ui/Screen';
import { Column } from '@/ui/Stack';

import { GroupedList, type ListGroup } from './GroupedList';
import { CategoryRow, EnrollmentRow, OutstandingWorkRow } from './HistoryRows';
import { MarkRow } from './MarkRow';
import { ParentViewRow } from './ParentViewRow';
import { PrintReportButton } from './PrintReportButton';
import { StudentHeader } from './StudentHeader';
import { TrendCard } from './TrendCard';

export function StudentHistoryScreen({ route }: ScreenProps<'StudentHistory'>): ReactElement {
  return (
    <ScreenQueryBoundary query={useQuery(observePersonRecords, route.params.studentId)}>
      {(personRecords) => <History personRecords={personRecords} />}
    </ScreenQueryBoundary>
  );
}

function createEnrollmentGroup(title: string, enrollments: GradedEnrollment[]): ListGroup {
  const rows = enrollments.map((enrollment) => ({
    key: enrollment.records.students[0].id,
    content: <EnrollmentRow enrollment={enrollment} />,
  }));
  return { title, rows };
}

function History({ personRecords }: { personRecords: PersonRecords }): ReactElement {
  const { selectedRecords, linkedRecords } = personRecords;
  const [student] = selectedRecords.students;
  const currentDate = useCurrentDate();
  const history = useMemo(
    () => buildStudentHistory(personRecords, currentDate),
    [personRecords, currentDate],
  );

  const groups: ListGroup[] = [
    {
      title: 'How this grade adds up',
      rows: history.breakdown.categories.map((breakdown) => ({
        key: breakdown.category.id,
        content: <CategoryRow breakdown={breakdown} studentId={student.id} />,
      })),
    },
    {
      title: 'Work owed',
      rows: history.outstandingWork.map((item) => ({
        key: `${item.student.id}:${item.assignment.id}`,
        content: <OutstandingWorkRow item={item} hasClassName={item.student.id !== student.id} />,
      })),
    },
    createEnrollmentGroup('Later terms', history.laterEnrollments),
    createEnrollmentGroup('Other classes this term', history.concurrentEnrollments),
    createEnrollmentGroup('Earlier terms', history.earlierEnrollments),
    {
      title: 'Marks and feedback',
      rows: [...history.breakdown.marks].reverse().map((mark) => ({
        key: mark.assignment.id,
        content: <MarkRow mark={mark} records={selectedRecords} hasFeedback />,
      })),
    },
  ];
  const subtitle = joinDetails(
    student.archived && 'Archived',
    formatCount(history.termCount, 'term'),
    formatCount(linkedRecords.length + 1, 'class', 'classes'),
  );

  return (
    <Screen
      layout="fill"
      header={
        <StudentHeader
          student={student}
          subtitle={subtitle}
          actions={<PrintReportButton records={selectedRecords} />}
        />
      }
    >
      <GroupedList
        header={
          <Column gap="md">
            <ParentViewRow />
            <TrendCard history={history} schoolClass={selectedRecords.schoolClass} />
          </Column>
        }
        groups={groups}
      />
    </Screen>
  );
}
