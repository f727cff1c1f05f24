import { FlashList } from '@shopify/flash-list';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';

import { useClassGrades } from '@/components/useClassGrades';
import type { ClassRecords } from '@/domain/entities/classRecords';
import { useAppNavigation } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { RowSurface, SectionTitle } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { FloatingAction, LIST_PADDING_WITH_ACTION, ScrollContent } from '@/ui/Screen';
import { Column } from '@/ui/Stack';
import { SPACING } from '@/ui/theme';

import { AssignmentRow } from './AssignmentRow';
import { groupAssignmentsByProgress } from './groupAssignmentsByProgress';

export function AssignmentsSegment({ records }: { records: ClassRecords }): ReactElement {
  const navigation = useAppNavigation();
  const grades = useClassGrades(records);
  const items = useMemo(() => groupAssignmentsByProgress(records), [records]);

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
      <FlashList
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={LIST_PADDING_WITH_ACTION}
        renderItem={({ item }) =>
          item.type === 'title' ? (
            <SectionTitle title={item.title} />
          ) : (
            <Column style={item.isLast && { paddingBottom: SPACING.sm }}>
              <RowSurface isFirst={item.isFirst} isLast={item.isLast}>
                <AssignmentRow
                  grades={grades}
                  assignment={item.assignment}
                  progress={item.progress}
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
