import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import type { ReactElement } from 'react';

import type { ClassRecords } from '@/domain/entities/classRecords';
import { computeClassProgress } from '@/domain/marks/markingProgress';
import { useAppNavigation, useDetailPane } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

interface NoMarksStateProps {
  records: ClassRecords;
  /** The assignment filter; `null` for the overall grade. */
  assignmentId: string | null;
}

/** Offers the marking queue if there is a paper to mark, and otherwise the class. */
export function NoMarksState({ records, assignmentId }: NoMarksStateProps): ReactElement {
  const navigation = useAppNavigation();
  const { openDetail } = useDetailPane();
  const classId = records.schoolClass.id;
  const unmarkedAssignment = computeClassProgress(records).find(
    ({ assignment, unmarkedCount }) =>
      unmarkedCount > 0 && (assignmentId === null || assignment.id === assignmentId),
  )?.assignment;

  return (
    <EmptyState
      icon={ChartNoAxesColumn}
      title="No marks yet"
      message="Mark a few papers to see the average, the spread and who needs help."
      action={
        unmarkedAssignment ? (
          <Button
            label="Start marking"
            onPress={() =>
              navigation.navigate('MarkingQueue', { assignmentId: unmarkedAssignment.id })
            }
          />
        ) : (
          <Button
            label="Open class"
            onPress={() => openDetail({ name: 'ClassDetail', params: { classId } })}
          />
        )
      }
    />
  );
}
