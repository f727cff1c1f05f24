import { useFocusEffect } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { useSettings } from '@/components/SettingsProvider';
import { useClassGrades } from '@/components/useClassGrades';
import { useQuery } from '@/components/useQuery';
import { observeClassRecords } from '@/database/queries/classQueries';
import type { ClassRecords } from '@/domain/entities/classRecords';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { CompactHeader } from '@/ui/Header';
import { Screen } from '@/ui/Screen';

import { ReadBackPager } from './ReadBackPager';

export function ReadBackScreen({ route }: ScreenProps<'ReadBack'>): ReactElement {
  const { classId, assignmentId } = route.params;
  const { keepAwake } = useServices();
  useFocusEffect(
    useCallback(() => {
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }, [keepAwake]),
  );

  return (
    <ScreenQueryBoundary query={useQuery(observeClassRecords, classId)}>
      {(records) => <ReadBackView records={records} assignmentId={assignmentId} />}
    </ScreenQueryBoundary>
  );
}

interface ReadBackViewProps {
  records: ClassRecords;
  assignmentId: string | undefined;
}

function ReadBackView({ records, assignmentId }: ReadBackViewProps): ReactElement {
  const navigation = useAppNavigation();
  const { areMarksHidden } = useSettings();
  // Revealing applies to this screen until it closes; the setting is unchanged.
  const [isRevealed, setIsRevealed] = useState(false);
  const grades = useClassGrades(records);
  const assignment = records.assignments.find(({ id }) => id === assignmentId);
  const source = useMemo(() => ({ grades, assignment }), [grades, assignment]);
  const students = records.students.filter(({ archived }) => !archived);
  const header = (
    <CompactHeader title="Read back" subtitle={assignment?.title ?? records.schoolClass.name} />
  );

  if (students.length === 0) {
    const classId = records.schoolClass.id;
    const openAddStudents = (): void => navigation.replace('AddStudents', { classId });
    return (
      <Screen
        header={header}
        footer={<Button label="Add students" icon={Plus} onPress={openAddStudents} />}
      >
        <EmptyState
          icon={Users}
          title="No students yet"
          message="Read back shows one name and one mark at a time, in roster order."
        />
      </Screen>
    );
  }

  if (areMarksHidden && !isRevealed) {
    const footer = <Button label="Show marks here" onPress={() => setIsRevealed(true)} />;
    return (
      <Screen header={header} footer={footer}>
        <EmptyState
          icon={EyeOff}
          title="Marks are hidden"
          message="Read back shows each mark large enough to see across a room. They stay hidden everywhere else."
        />
      </Screen>
    );
  }

  return <ReadBackPager source={source} students={students} />;
}
