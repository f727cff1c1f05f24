import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState, type ReactElement } from 'react';

import { useCurrentDate } from '@/components/CurrentDateProvider';
import { HideMarksButton } from '@/components/HideMarksButton';
import { MarkEditorSheet } from '@/components/markEntry/MarkEditorSheet';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { useSettings } from '@/components/SettingsProvider';
import { useFormatters } from '@/components/useFormatters';
import { useQuery } from '@/components/useQuery';
import { observeAssignmentRecords } from '@/database/queries/assignmentQueries';
import { formatPoints } from '@/domain/assignments/formatPoints';
import type { AssignmentRecords } from '@/domain/entities/classRecords';
import { joinDetails } from '@/domain/format/descriptions';
import {
  computeAssignmentResult,
  type AssignmentResult,
} from '@/domain/grading/computeAssignmentResult';
import { groupAttemptsByStudent } from '@/domain/marks/attempts';
import type { MarkCell } from '@/domain/marks/markCell';
import { computeMarkingProgress, type MarkingProgress } from '@/domain/marks/markingProgress';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { RowSurface } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { LargeHeader, useIsHeaderWide } from '@/ui/Header';
import { LIST_PADDING, Screen } from '@/ui/Screen';
import { VirtualList } from '@/ui/VirtualList';

import { AssignmentActions } from './AssignmentActions';
import { AssignmentSummary } from './AssignmentSummary';
import { ScoreRow } from './ScoreRow';

export function AssignmentDetailScreen({ route }: ScreenProps<'AssignmentDetail'>): ReactElement {
  return (
    <ScreenQueryBoundary query={useQuery(observeAssignmentRecords, route.params.assignmentId)}>
      {(records) =>
        records.students.some(({ archived }) => !archived) ? (
          <AssignmentDetail records={records} />
        ) : (
          <EmptyRosterScreen records={records} />
        )
      }
    </ScreenQueryBoundary>
  );
}

function listScoreRows(
  { schoolClass, assignment, students, marks }: AssignmentRecords,
  currentDate: string,
): { cell: MarkCell; result: AssignmentResult }[] {
  const attemptsByStudent = groupAttemptsByStudent(marks);
  return students
    .filter(({ archived }) => !archived)
    .map((student) => {
      const attempts = attemptsByStudent.get(student.id) ?? [];
      return {
        cell: { schoolClass, assignment, student, attempts },
        result: computeAssignmentResult(attempts, assignment, schoolClass, currentDate),
      };
    });
}

function getQueueLabel({ doneCount, unmarkedCount }: MarkingProgress): string {
  if (doneCount === 0) return 'Start marking';
  return unmarkedCount > 0 ? 'Continue marking' : 'Review marks';
}

function AssignmentDetail({ records }: { records: AssignmentRecords }): ReactElement {
  const assignmentId = records.assignment.id;
  const navigation = useAppNavigation();
  const currentDate = useCurrentDate();
  const [editedStudentId, setEditedStudentId] = useState<string>();
  const rows = useMemo(() => listScoreRows(records, currentDate), [records, currentDate]);
  const progress = computeMarkingProgress(records.students, records.marks);
  const editedCell = rows.find(({ cell }) => cell.student.id === editedStudentId)?.cell;

  const footer = (
    <Button
      label={getQueueLabel(progress)}
      icon={PencilLine}
      variant={progress.unmarkedCount > 0 ? 'primary' : 'tinted'}
      onPress={() => navigation.navigate('MarkingQueue', { assignmentId })}
    />
  );
  return (
    <Screen layout="fill" header={<AssignmentHeader records={records} />} footer={footer}>
      <VirtualList
        data={rows}
        keyExtractor={({ cell }) => cell.student.id}
        contentContainerStyle={LIST_PADDING}
        ListHeaderComponent={
          <AssignmentSummary
            records={records}
            progress={progress}
            results={rows.map(({ result }) => result)}
          />
        }
        renderItem={({ item, index }) => (
          <RowSurface isFirst={index === 0} isLast={index === rows.length - 1}>
            <ScoreRow {...item} onPress={() => setEditedStudentId(item.cell.student.id)} />
          </RowSurface>
        )}
      />
      {editedCell && (
        <MarkEditorSheet
          cell={editedCell}
          onOpenDetails={() =>
            navigation.navigate('MarkDetail', { assignmentId, studentId: editedCell.student.id })
          }
          onClose={() => setEditedStudentId(undefined)}
        />
      )}
    </Screen>
  );
}

function AssignmentHeader({ records }: { records: AssignmentRecords }): ReactElement {
  const { title, categoryId, maxPoints, dueDate } = records.assignment;
  const { formatNumber, formatDate } = useFormatters();
  const { areMarksHidden } = useSettings();
  const isHeaderWide = useIsHeaderWide();
  return (
    <LargeHeader
      title={title}
      subtitle={joinDetails(
        records.categories.find(({ id }) => id === categoryId)?.name,
        formatPoints(maxPoints, formatNumber),
        dueDate && `Due ${formatDate(dueDate)}`,
      )}
      actions={<AssignmentActions records={records} />}
      titleTrailing={areMarksHidden && <HideMarksButton />}
      hasWideActions={!isHeaderWide}
    />
  );
}

function EmptyRosterScreen({ records }: { records: AssignmentRecords }): ReactElement {
  const navigation = useAppNavigation();
  const footer = (
    <Button
      label="Add students"
      icon={Plus}
      onPress={() => navigation.navigate('AddStudents', { classId: records.schoolClass.id })}
    />
  );
  return (
    <Screen header={<AssignmentHeader records={records} />} footer={footer}>
      <EmptyState
        icon={Users}
        title="Nobody to mark yet"
        message={`Add the students of ${records.schoolClass.name}, and each gets a row here.`}
      />
    </Screen>
  );
}
