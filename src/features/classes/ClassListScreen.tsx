import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';

import { HideMarksButton } from '@/components/HideMarksButton';
import { QueryBoundary } from '@/components/QueryBoundary';
import { useQuery } from '@/components/useQuery';
import { observeClassList, type ClassListRecords } from '@/database/queries/classListQueries';
import { formatCount } from '@/domain/format/numbers';
import { useDetailPane } from '@/navigation/routes';
import { Button, IconButton } from '@/ui/Button';
import { SectionTitle } from '@/ui/Card';
import { LargeHeader } from '@/ui/Header';
import { LIST_PADDING, Screen } from '@/ui/Screen';
import { VirtualList } from '@/ui/VirtualList';

import { BackupReminder } from './BackupReminder';
import { ClassCard } from './ClassCard';
import { ContinueMarkingCard } from './ContinueMarkingCard';
import { FirstClassScreen } from './FirstClassScreen';
import { groupClassesByTerm } from './groupClassesByTerm';

export function ClassListScreen(): ReactElement {
  const { openDetail } = useDetailPane();
  const query = useQuery(observeClassList);
  if (query.data?.classes.length === 0) return <FirstClassScreen />;

  const actions = (
    <>
      <HideMarksButton />
      <IconButton
        icon={Search}
        label="Find a student"
        onPress={() => openDetail({ name: 'StudentSearch' })}
      />
      <IconButton
        icon={Plus}
        label="Add a class"
        variant="primary"
        onPress={() => openDetail({ name: 'ClassForm', params: {} })}
      />
    </>
  );
  return (
    <Screen layout="fill" header={<LargeHeader title="Classes" actions={query.data && actions} />}>
      <QueryBoundary query={query}>{(records) => <ClassList {...records} />}</QueryBoundary>
    </Screen>
  );
}

function ClassList({ classes, lastQueueRecords }: ClassListRecords): ReactElement {
  const [isArchiveVisible, setIsArchiveVisible] = useState(false);
  const archivedCount = classes.filter((schoolClass) => schoolClass.archived).length;
  const items = groupClassesByTerm(classes, isArchiveVisible);
  return (
    <VirtualList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      contentContainerStyle={LIST_PADDING}
      ListHeaderComponent={
        <>
          {lastQueueRecords && <ContinueMarkingCard records={lastQueueRecords} />}
          <BackupReminder />
        </>
      }
      renderItem={({ item }) =>
        item.type === 'term' ? (
          <SectionTitle title={item.title} />
        ) : (
          <ClassCard schoolClass={item.schoolClass} />
        )
      }
      ListFooterComponent={
        archivedCount > 0 ? (
          <Button
            label={`${isArchiveVisible ? 'Hide' : 'Show'} ${formatCount(archivedCount, 'archived class', 'archived classes')}`}
            variant="muted"
            shape="compact"
            onPress={() => setIsArchiveVisible(!isArchiveVisible)}
          />
        ) : null
      }
    />
  );
}
