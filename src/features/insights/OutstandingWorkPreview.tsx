import { sort } from 'd3-array';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, type ReactElement } from 'react';

import { useCurrentDate } from '@/components/CurrentDateProvider';
import { StatusBadge } from '@/components/StatusBadge';
import { useFormatters } from '@/components/useFormatters';
import type { ClassRecords } from '@/domain/entities/classRecords';
import { formatStudentName } from '@/domain/entities/student';
import { listOutstandingWork } from '@/domain/statistics/outstandingWork';
import { useDetailPane } from '@/navigation/routes';
import { Avatar, IconAvatar } from '@/ui/Avatar';
import { RowGroup, Section } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';

import { describeDueStatus } from './describeDueStatus';

const PREVIEW_ITEM_COUNT = 3;

interface OutstandingWorkPreviewProps {
  records: ClassRecords;
  onOpenStudent: (studentId: string) => void;
}

/** The class's longest overdue work, and a link to the whole list. */
export function OutstandingWorkPreview(props: OutstandingWorkPreviewProps): ReactElement {
  const { records, onOpenStudent } = props;
  const { selectedRoute, openDetail } = useDetailPane();
  const { formatDate } = useFormatters();
  const currentDate = useCurrentDate();
  const items = useMemo(
    () => sort(listOutstandingWork(records, currentDate), (item) => -(item.daysOverdue ?? 0)),
    [records, currentDate],
  );

  return (
    <Section title="Chase list">
      <RowGroup>
        {items.length === 0 && (
          <ListRow
            title="Nothing owed"
            subtitle="No work is missing or incomplete in this class."
            leading={<IconAvatar icon={CircleCheck} tone="success" />}
          />
        )}
        {items.slice(0, PREVIEW_ITEM_COUNT).map((item) => (
          <ListRow
            key={`${item.student.id}:${item.assignment.id}`}
            title={formatStudentName(item.student)}
            subtitle={`${item.assignment.title}\n${describeDueStatus(item, formatDate)}`}
            leading={<Avatar name={item.student.displayName} />}
            trailing={<StatusBadge status={item.status} />}
            onPress={() => onOpenStudent(item.student.id)}
          />
        ))}
        {items.length > 0 && (
          <ListRow
            title="See all"
            titleColor="accent"
            accessibleName={`See all ${items.length} on the chase list`}
            trailing={<Text color="textSecondary">{items.length}</Text>}
            hasChevron
            isSelected={selectedRoute?.name === 'OutstandingWork'}
            onPress={() =>
              openDetail({ name: 'OutstandingWork', params: { classId: records.schoolClass.id } })
            }
          />
        )}
      </RowGroup>
    </Section>
  );
}
