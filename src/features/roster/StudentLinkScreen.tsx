import type { ReactElement } from 'react';

import { useDatabase } from '@/components/DatabaseContext';
import { PersonSearch } from '@/components/PersonSearch';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { useQuery } from '@/components/useQuery';
import { useFormTask } from '@/components/useTask';
import { linkStudent } from '@/database/commands/studentCommands';
import { observeLinkCandidates } from '@/database/queries/studentQueries';
import { formatStudentName } from '@/domain/entities/student';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { CompactHeader } from '@/ui/Header';
import { Screen } from '@/ui/Screen';

export function StudentLinkScreen({ route }: ScreenProps<'StudentLink'>): ReactElement {
  const { studentId } = route.params;
  const database = useDatabase();
  const navigation = useAppNavigation();
  const { runTask } = useFormTask();

  async function saveLink(personId: string): Promise<void> {
    await linkStudent(database, studentId, personId);
    navigation.goBack();
  }

  return (
    <ScreenQueryBoundary query={useQuery(observeLinkCandidates, studentId)}>
      {({ student, enrollmentLists }) => (
        <Screen
          layout="fill"
          header={
            <CompactHeader
              title="Link to a record"
              subtitle={formatStudentName(student)}
              exit="back"
            />
          }
        >
          <PersonSearch
            enrollmentLists={enrollmentLists}
            initialQuery={student.displayName}
            onSelect={({ personId }) =>
              runTask(() => saveLink(personId), 'The student was not linked.')
            }
          />
        </Screen>
      )}
    </ScreenQueryBoundary>
  );
}
