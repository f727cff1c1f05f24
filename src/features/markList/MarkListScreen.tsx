import { sum } from 'd3-array';
import Check from 'lucide-react-native/icons/check';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';

import { QueryBoundary } from '@/components/QueryBoundary';
import { useQuery } from '@/components/useQuery';
import { observeMarkingBacklog } from '@/database/queries/backlogQueries';
import { formatCount } from '@/domain/format/numbers';
import type { MarkingBacklog } from '@/domain/queue/markingBacklog';
import { useAppNavigation } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { LargeHeader } from '@/ui/Header';
import { LIST_PADDING, Screen, ScrollContent } from '@/ui/Screen';
import { VirtualList } from '@/ui/VirtualList';

import { UnfinishedAssignmentCard } from './UnfinishedAssignmentCard';

export function MarkListScreen(): ReactElement {
  const query = useQuery(observeMarkingBacklog);
  const paperCount = sum(query.data?.assignments ?? [], (item) => item.unmarkedCount);
  const subtitle = paperCount > 0 ? `${formatCount(paperCount, 'paper')} to mark` : undefined;
  return (
    <Screen layout="fill" header={<LargeHeader title="Mark" subtitle={subtitle} />}>
      <QueryBoundary query={query}>
        {(backlog) =>
          backlog.assignments.length === 0 ? (
            <EmptyBacklog backlog={backlog} />
          ) : (
            <VirtualList
              data={backlog.assignments}
              keyExtractor={(item) => item.assignment.id}
              contentContainerStyle={LIST_PADDING}
              renderItem={({ item }) => <UnfinishedAssignmentCard item={item} />}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

function EmptyBacklog({ backlog }: { backlog: MarkingBacklog }): ReactElement {
  const navigation = useAppNavigation();
  const action = (
    <Button
      label="Go to Classes"
      onPress={() => navigation.navigate('Tabs', { screen: 'ClassesTab' })}
    />
  );
  return (
    <ScrollContent>
      {backlog.hasMarkedWork ? (
        <EmptyState
          icon={Check}
          tone="success"
          title="All marked"
          message="Add an assignment to a class when the next papers come in."
          action={action}
        />
      ) : (
        <EmptyState
          icon={PenLine}
          title="Nothing to mark yet"
          message="Give a class some students and an assignment, and its papers will wait here."
          action={action}
        />
      )}
    </ScrollContent>
  );
}
