import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';

import { useClassGrades } from '@/components/useClassGrades';
import type { ClassRecords } from '@/domain/entities/classRecords';
import { computeClassProgress, isFullyMarked } from '@/domain/marks/markingProgress';
import { useAppNavigation } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { RowSurface, SectionTitle } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { FloatingAction, LIST_PADDING_WITH_ACTION, ScrollContent } from '@/ui/Screen';
import { createSectionItems, type SectionItem } from '@/ui/sectionItems';
import { Column } from '@/ui/Stack';
import { SPACING } from '@/ui/theme';
import { VirtualList } from '@/ui/VirtualList';

import { AssignmentRow } from './AssignmentRow';

type AssignmentProgress = ReturnType<typeof computeClassProgress>[number];

/** Lists the unfinished assignments, oldest first, then the marked ones, newest first. */
function createAssignmentItems(records: ClassRecords): SectionItem<AssignmentProgress>[] {
  const entries = computeClassProgress(records);
  return createSectionItems(
    [
      { title: 'To mark', rows: entries.filter((entry) => !isFullyMarked(entry)) },
      { title: 'Marked', rows: entries.filter(isFullyMarked).reverse() },
    ],
    ({ assignment }) => assignment.id,
  );
}

export function AssignmentsSegment({ records }: { records: ClassRecords }): ReactElement {
  const navigation = useAppNavigation();
  const grades = useClassGrades(records);
  const items = useMemo(() => createAssignmentItems(records), [records]);

  function openForm(): void {
    navigation.navigate('AssignmentForm', { classId: records.schoolClass.id });
  }

  if (items.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon={FileText}
          title="No assignments yet"
          message="Add a quiz, test or homework."
          action={<Button label="Add an assignment" icon={Plus} onPress={openForm} />}
        />
      </ScrollContent>
    );
  }

  return (
    <>
      <VirtualList
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        contentContainerStyle={LIST_PADDING_WITH_ACTION}
        renderItem={({ item }) =>
          item.type === 'title' ? (
            <SectionTitle title={item.title} />
          ) : (
            <Column style={item.isLast && { paddingBottom: SPACING.sm }}>
              <RowSurface isFirst={item.isFirst} isLast={item.isLast}>
                <AssignmentRow
                  grades={grades}
                  assignment={item.row.assignment}
                  progress={item.row}
                />
              </RowSurface>
            </Column>
          )
        }
      />
      <FloatingAction>
        <Button
          label="Assignment"
          accessibleName="Add an assignment"
          icon={Plus}
          shape="floating"
          onPress={openForm}
        />
      </FloatingAction>
    </>
  );
}
