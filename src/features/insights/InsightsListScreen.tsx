import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { HideMarksButton } from '@/components/HideMarksButton';
import { QueryBoundary } from '@/components/QueryBoundary';
import { useQuery } from '@/components/useQuery';
import { observeClasses, observeClassRecords } from '@/database/queries/classQueries';
import type { SchoolClass } from '@/domain/entities/schoolClass';
import { useDetailPane } from '@/navigation/routes';
import { Button, IconButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { LargeHeader } from '@/ui/Header';
import { Screen, ScrollContent } from '@/ui/Screen';

import { ClassInsightsView } from './ClassInsightsView';
import { ClassPicker } from './ClassPicker';
import { createClassOptions } from './createClassOptions';

export function InsightsListScreen(): ReactElement {
  const { openDetail } = useDetailPane();
  const query = useQuery(observeClasses);
  const actions = query.data?.length ? (
    <>
      <HideMarksButton />
      <IconButton
        icon={ListTodo}
        label="Chase list for all classes"
        onPress={() => openDetail({ name: 'OutstandingWork', params: {} })}
      />
    </>
  ) : null;

  return (
    <Screen layout="fill" header={<LargeHeader title="Insights" actions={actions} />}>
      <QueryBoundary query={query}>{(classes) => <InsightsBody classes={classes} />}</QueryBoundary>
    </Screen>
  );
}

function InsightsBody({ classes }: { classes: SchoolClass[] }): ReactElement {
  const { listFilter, setListFilter } = useDetailPane();
  const options = createClassOptions(classes);
  const classId = (options.find(({ value }) => value === listFilter.classId) ?? options[0])?.value;
  if (classId === undefined) return <NoClassesState />;

  return (
    <>
      <ClassPicker
        options={options}
        value={classId}
        onChange={(value) => setListFilter({ classId: value })}
      />
      <ClassInsightsLoader key={classId} classId={classId} />
    </>
  );
}

function ClassInsightsLoader({ classId }: { classId: string }): ReactElement {
  return (
    <QueryBoundary query={useQuery(observeClassRecords, classId)}>
      {(records) => <ClassInsightsView records={records} />}
    </QueryBoundary>
  );
}

function NoClassesState(): ReactElement {
  const { openDetail } = useDetailPane();
  return (
    <ScrollContent>
      <EmptyState
        icon={ChartNoAxesColumn}
        title="No marks yet"
        message="Add a class and mark some work to see who needs help and what to reteach."
        action={
          <Button
            label="Add a class"
            icon={Plus}
            onPress={() => openDetail({ name: 'ClassForm', params: {} })}
          />
        }
      />
    </ScrollContent>
  );
}
