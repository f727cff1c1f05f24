import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDatabase } from '@/components/DatabaseContext';
import { MarkEditorSheet } from '@/components/markEntry/MarkEditorSheet';
import { STATUS_TONES } from '@/components/StatusBadge';
import { useFormatters } from '@/components/useFormatters';
import { submitMarkAction } from '@/database/commands/markCommands';
import { formatStudentName } from '@/domain/entities/student';
import { joinDetails } from '@/domain/format/descriptions';
import { formatCount } from '@/domain/format/numbers';
import { createCellAction } from '@/domain/marks/markCell';
import type { OutstandingWorkItem } from '@/domain/statistics/outstandingWork';
import { useAppNavigation } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { RowSurface } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { LIST_PADDING } from '@/ui/Screen';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';
import { VirtualList } from '@/ui/VirtualList';

import { describeDueStatus } from './describeDueStatus';
import { groupWorkByStudent } from './groupWorkByStudent';

const STATUS_LABELS = { missing: 'Missing', incomplete: 'Incomplete' };

interface OutstandingWorkListProps {
  items: OutstandingWorkItem[];
  hasClassNames: boolean;
}

/** One card for each student, with a row for each assignment that they owe. */
export function OutstandingWorkList(props: OutstandingWorkListProps): ReactElement {
  const { items, hasClassNames } = props;
  const navigation = useAppNavigation();
  const [editedKey, setEditedKey] = useState<string | null>(null);
  const rows = useMemo(() => groupWorkByStudent(items), [items]);
  const editedItem = rows.find(({ key }) => key === editedKey)?.item;

  return (
    <>
      <VirtualList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        contentContainerStyle={LIST_PADDING}
        renderItem={({ item: row }) => {
          const { student, schoolClass } = row.item;
          return row.type === 'student' ? (
            <RowSurface isFirst isLast={false}>
              <ListRow
                title={formatStudentName(student)}
                subtitle={joinDetails(
                  hasClassNames && schoolClass.name,
                  `Owes ${formatCount(row.itemCount, 'assignment')}`,
                )}
                leading={<Avatar name={student.displayName} />}
                hasChevron
                onPress={() => navigation.navigate('StudentHistory', { studentId: student.id })}
              />
            </RowSurface>
          ) : (
            <View style={row.isLast && styles.lastRow}>
              <RowSurface isFirst={false} isLast={row.isLast}>
                <WorkRow item={row.item} onScore={() => setEditedKey(row.key)} />
              </RowSurface>
            </View>
          );
        }}
      />
      {editedItem && <MarkEditorSheet cell={editedItem} onClose={() => setEditedKey(null)} />}
    </>
  );
}

function WorkRow(props: { item: OutstandingWorkItem; onScore: () => void }): ReactElement {
  const { item, onScore } = props;
  const database = useDatabase();
  const { haptics } = useServices();
  const { formatDate } = useFormatters();
  const cellName = `${formatStudentName(item.student)}, ${item.assignment.title}`;

  function excuseWork(): void {
    const action = createCellAction(item, { type: 'setStatus', status: 'excused' });
    void submitMarkAction(database, action);
    haptics.playFeedback('success');
  }

  return (
    <Row gap="sm" justify="flex-end" isWrapping style={styles.workRow}>
      <Column accessible style={styles.workText}>
        <Text variant="bodyMedium" numberOfLines={3}>
          {item.assignment.title}
        </Text>
        <Text variant="label" color={STATUS_TONES[item.status]}>
          {STATUS_LABELS[item.status]}
        </Text>
        <Text variant="caption" color="textSecondary">
          {describeDueStatus(item, formatDate)}
        </Text>
      </Column>
      <Row gap="sm">
        <Button
          label="Excuse"
          accessibleName={`Excuse ${cellName}`}
          variant="muted"
          shape="compact"
          style={styles.workButton}
          onPress={excuseWork}
        />
        <Button
          label="Score"
          accessibleName={`Score ${cellName}`}
          variant="tinted"
          shape="compact"
          style={styles.workButton}
          onPress={onScore}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  lastRow: { paddingBottom: SPACING.md },
  workRow: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  workText: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  workButton: { paddingHorizontal: SPACING.md },
});
