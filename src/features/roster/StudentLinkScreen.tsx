import type { ReactElement } from 'react';

import { useDatabase } from '@/components/DatabaseContext';
import { PersonSearch } from '@/components/PersonSearch';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { useQuery } from '@/components/useQuery';
import { useFormTask, useTask } from '@/components/useTask';
import { mergePersons, unlinkStudents } from '@/database/commands/studentCommands';
import { observeLinkCandidates, type LinkCandidates } from '@/database/queries/studentQueries';
import { formatStudentName, type Student } from '@/domain/entities/student';
import { formatCount } from '@/domain/format/numbers';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { useConfirmation } from '@/ui/ConfirmationProvider';
import { CompactHeader } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { useToast } from '@/ui/ToastProvider';

export function StudentLinkScreen({ route }: ScreenProps<'StudentLink'>): ReactElement {
  return (
    <ScreenQueryBoundary query={useQuery(observeLinkCandidates, route.params.studentId)}>
      {(candidates) => <StudentLink {...candidates} />}
    </ScreenQueryBoundary>
  );
}

function describeHistory(student: Student, classCount: number): string {
  return `${formatStudentName(student)} in ${formatCount(classCount, 'class', 'classes')}`;
}

function StudentLink({ student, classCount, enrollmentLists }: LinkCandidates): ReactElement {
  const database = useDatabase();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { runTask } = useFormTask();
  const undoTask = useTask();

  function confirmMerge(target: Student): Promise<boolean> {
    const targetClassCount = enrollmentLists
      .flat()
      .filter((enrollment) => enrollment.student.personId === target.personId).length;
    return requestConfirmation({
      title: 'Join these histories?',
      message: `${describeHistory(student, classCount)} and ${describeHistory(target, targetClassCount)} will become one student. No marks change.`,
      confirmLabel: 'Join histories',
    });
  }

  function undoMerge(movedStudentIds: string[]): void {
    undoTask.runTask(() => unlinkStudents(database, movedStudentIds), 'The link was not undone.');
  }

  async function saveLink(target: Student): Promise<void> {
    // "Unlink" reverses the link of a single record, so only a longer history needs confirming.
    if (classCount > 1 && !(await confirmMerge(target))) return;
    const movedStudentIds = await mergePersons(database, student.personId, target.personId);
    showToast({
      message: `Linked ${formatStudentName(student)}.`,
      action: { label: 'Undo', onPress: () => undoMerge(movedStudentIds) },
    });
    navigation.goBack();
  }

  return (
    <Screen
      layout="fill"
      header={
        <CompactHeader title="Link to a record" subtitle={formatStudentName(student)} exit="back" />
      }
    >
      <PersonSearch
        enrollmentLists={enrollmentLists}
        initialQuery={student.displayName}
        onSelect={(target) => runTask(() => saveLink(target), 'The student was not linked.')}
      />
    </Screen>
  );
}
