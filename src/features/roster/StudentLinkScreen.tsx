import type { ReactElement } from 'react';

import { useDatabase } from '@/components/DatabaseContext';
import { PersonSearch } from '@/components/PersonSearch';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { useQuery } from '@/components/useQuery';
import { useFormTask } from '@/components/useTask';
import { mergePersons } from '@/database/commands/studentCommands';
import { observeLinkCandidates, type LinkCandidates } from '@/database/queries/studentQueries';
import { formatStudentName, type Student } from '@/domain/entities/student';
import { formatCount } from '@/domain/format/numbers';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { useConfirmation } from '@/ui/ConfirmationProvider';
import { CompactHeader } from '@/ui/Header';
import { Screen } from '@/ui/Screen';

export function StudentLinkScreen({ route }: ScreenProps<'StudentLink'>): ReactElement {
  return (
    <ScreenQueryBoundary query={useQuery(observeLinkCandidates, route.params.studentId)}>
      {(candidates) => <StudentLink {...candidates} />}
    </ScreenQueryBoundary>
  );
}

function describeHistory(student: Student, classCount: number): string {
  return `${formatStudentName(student)} (${formatCount(classCount, 'class', 'classes')})`;
}

function StudentLink({ student, classCount, enrollmentLists }: LinkCandidates): ReactElement {
  const database = useDatabase();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const { runTask } = useFormTask();

  function confirmMerge(target: Student): Promise<boolean> {
    const targetClassCount = enrollmentLists
      .flat()
      .filter((enrollment) => enrollment.student.personId === target.personId).length;
    return requestConfirmation({
      title: 'Join these histories?',
      message: `${describeHistory(student, classCount)} and ${describeHistory(target, targetClassCount)} become one student. No marks change. To separate them later, unlink each class in turn.`,
      confirmLabel: 'Join histories',
    });
  }

  async function saveLink(target: Student): Promise<void> {
    // "Unlink" reverses the link of a single record, so only a longer history needs confirming.
    if (classCount > 1 && !(await confirmMerge(target))) return;
    await mergePersons(database, student.personId, target.personId);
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
