import type { ReactElement } from 'react';

import { PersonSearch } from '@/components/PersonSearch';
import { QueryBoundary } from '@/components/QueryBoundary';
import { useQuery } from '@/components/useQuery';
import { observeEnrollmentLists } from '@/database/queries/studentQueries';
import { useAppNavigation } from '@/navigation/routes';
import { CompactHeader } from '@/ui/Header';
import { Screen } from '@/ui/Screen';

export function StudentSearchScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen layout="fill" header={<CompactHeader title="Find a student" />}>
      <QueryBoundary query={useQuery(observeEnrollmentLists)}>
        {(enrollmentLists) => (
          <PersonSearch
            enrollmentLists={enrollmentLists}
            onSelect={({ id }) => navigation.navigate('StudentHistory', { studentId: id })}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
