import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';

import { useDatabase } from '@/components/DatabaseContext';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { useQuery } from '@/components/useQuery';
import { useFormTask } from '@/components/useTask';
import { setRosterOrder } from '@/database/commands/studentCommands';
import { observeStudents } from '@/database/queries/classQueries';
import type { Student } from '@/domain/entities/student';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { CompactHeader } from '@/ui/Header';
import { LIST_PADDING, Screen } from '@/ui/Screen';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

import { DRAG_DELAY_MS, RosterOrderRow } from './RosterOrderRow';
import { useDropHandlers } from './useDropHandlers';

/** The pan activates just after a row's long press, so that a swipe still scrolls or goes back. */
const PAN_DELAY_MS = DRAG_DELAY_MS + 20;

/** Replaces the list's default, which fades the dragged row. */
const CELL_ANIMATIONS = { opacity: 1 };

export function RosterOrderScreen({ route }: ScreenProps<'RosterOrder'>): ReactElement {
  const { classId } = route.params;
  return (
    <ScreenQueryBoundary query={useQuery(observeStudents, classId)}>
      {(students) => (
        <RosterOrder classId={classId} students={students.filter(({ archived }) => !archived)} />
      )}
    </ScreenQueryBoundary>
  );
}

function RosterOrder({
  classId,
  students,
}: {
  classId: string;
  students: Student[];
}): ReactElement {
  const database = useDatabase();
  const navigation = useAppNavigation();
  const { runTask, isRunning } = useFormTask();
  const [orderedStudents, setOrderedStudents] = useState(students);
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS), []);
  const disableDiscardGuard = useDiscardGuard(
    orderedStudents.some(({ id }, index) => id !== students[index]?.id),
  );

  const moveStudent = useCallback((fromIndex: number, toIndex: number) => {
    setOrderedStudents((current) => reorderItems(current, fromIndex, toIndex));
    AccessibilityInfo.announceForAccessibility(`Moved to position ${toIndex + 1}`);
  }, []);
  const { onDragEnd, onReorder, rowKeyVersion } = useDropHandlers(moveStudent);

  async function saveOrder(): Promise<void> {
    const studentIds = orderedStudents.map(({ id }) => id);
    await setRosterOrder(database, classId, studentIds);
    disableDiscardGuard();
    navigation.goBack();
  }

  return (
    <Screen
      layout="fill"
      header={<CompactHeader title="Reorder" subtitle="Hold a name to drag it" />}
      footer={
        <Button
          label="Save order"
          isBusy={isRunning}
          onPress={() => runTask(saveOrder, 'The order was not saved.')}
        />
      }
    >
      <ReorderableList
        data={orderedStudents}
        keyExtractor={({ id }) => `${id}:${rowKeyVersion}`}
        panGesture={panGesture}
        cellAnimations={CELL_ANIMATIONS}
        shouldUpdateActiveItem
        initialNumToRender={15}
        windowSize={7}
        contentContainerStyle={LIST_PADDING}
        onDragEnd={onDragEnd}
        onReorder={onReorder}
        renderItem={({ item, index }) => (
          <RosterOrderRow
            student={item}
            index={index}
            isLast={index === orderedStudents.length - 1}
            onMove={moveStudent}
          />
        )}
      />
    </Screen>
  );
}
