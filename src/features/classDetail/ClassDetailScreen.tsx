import Table2 from 'lucide-react-native/icons/table-2';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { useQuery } from '@/components/useQuery';
import { observeClassRecords } from '@/database/queries/classQueries';
import type { ClassRecords } from '@/domain/entities/classRecords';
import { describeClass, joinDetails } from '@/domain/format/descriptions';
import { useAppNavigation, type ClassSegment, type ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { LargeHeader } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { SPACING } from '@/ui/theme';

import { AssignmentsSegment } from './AssignmentsSegment';
import { CategoriesSegment } from './CategoriesSegment';
import { ClassActions } from './ClassActions';
import { RosterSegment } from './RosterSegment';

const SEGMENT_OPTIONS: { value: ClassSegment; label: string }[] = [
  { value: 'roster', label: 'Roster' },
  { value: 'assignments', label: 'Assignments' },
  { value: 'categories', label: 'Categories' },
];

export function ClassDetailScreen({ route }: ScreenProps<'ClassDetail'>): ReactElement {
  return (
    <ScreenQueryBoundary query={useQuery(observeClassRecords, route.params.classId)}>
      {(records) => <ClassDetail records={records} initialSegment={route.params.segment} />}
    </ScreenQueryBoundary>
  );
}

interface ClassDetailProps {
  records: ClassRecords;
  initialSegment: ClassSegment | undefined;
}

function ClassDetail({ records, initialSegment }: ClassDetailProps): ReactElement {
  const { schoolClass, students } = records;
  const navigation = useAppNavigation();
  const [segment, setSegment] = useState<ClassSegment>(
    initialSegment ?? (students.length === 0 ? 'roster' : 'assignments'),
  );

  const header = (
    <>
      <LargeHeader
        title={schoolClass.name}
        subtitle={joinDetails(
          schoolClass.archived && 'Archived',
          describeClass(schoolClass, students),
        )}
        actions={<ClassActions records={records} />}
        titleTrailing={
          <Button
            label="Grid"
            icon={Table2}
            variant="tinted"
            shape="compact"
            onPress={() => navigation.navigate('ClassGrid', { classId: schoolClass.id })}
          />
        }
      />
      <View style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md }}>
        <SegmentedControl
          label="Class"
          options={SEGMENT_OPTIONS}
          value={segment}
          onChange={setSegment}
        />
      </View>
    </>
  );
  return (
    <Screen layout="fill" header={header}>
      {segment === 'roster' && <RosterSegment records={records} />}
      {segment === 'assignments' && <AssignmentsSegment records={records} />}
      {segment === 'categories' && <CategoriesSegment records={records} />}
    </Screen>
  );
}
