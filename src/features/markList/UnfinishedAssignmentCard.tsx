import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClassAvatar } from '@/components/ClassAvatar';
import { useFormatters } from '@/components/useFormatters';
import { joinDetails } from '@/domain/format/descriptions';
import type { UnfinishedAssignment } from '@/domain/queue/markingBacklog';
import { useAppNavigation, useDetailPane } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { ProgressBar } from '@/ui/Progress';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { joinNumbersToWords } from '@/ui/textMetrics';
import { SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useIsTwoPane } from '@/ui/useIsTwoPane';
import { useSelectableCardStyle } from '@/ui/useSelectableCardStyle';

/** The title opens the queue on a phone, and the assignment's marks beside the list on a tablet. */
export function UnfinishedAssignmentCard({ item }: { item: UnfinishedAssignment }): ReactElement {
  const { assignment, schoolClass, doneCount, studentCount, nextStudentName } = item;
  const navigation = useAppNavigation();
  const isTwoPane = useIsTwoPane();
  const { selectedRoute, openDetail } = useDetailPane();
  const { formatDate } = useFormatters();
  const params = { assignmentId: assignment.id };
  const isSelected =
    selectedRoute?.name === 'AssignmentDetail' &&
    selectedRoute.params.assignmentId === assignment.id;
  const cardStyle = useSelectableCardStyle(isSelected);
  const actionLabel = doneCount === 0 ? 'Start' : 'Continue';

  function openQueue(): void {
    navigation.navigate('MarkingQueue', params);
  }

  return (
    <View style={cardStyle}>
      <Touchable
        aria-selected={isSelected}
        onPress={isTwoPane ? () => openDetail({ name: 'AssignmentDetail', params }) : openQueue}
        style={styles.titleButton}
      >
        <Row gap="md">
          <ClassAvatar schoolClass={schoolClass} size={44} />
          <Column isFlexible>
            <Text variant="headline" numberOfLines={2}>
              {assignment.title}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {joinDetails(
                schoolClass.name,
                assignment.dueDate && joinNumbersToWords(`Due ${formatDate(assignment.dueDate)}`),
              )}
            </Text>
          </Column>
        </Row>
        <ProgressBar ratio={doneCount / studentCount} />
      </Touchable>
      <Row gap="md">
        <Column isFlexible>
          <Text variant="label" isTabular>
            {doneCount} of {studentCount} done
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            Next: {nextStudentName}
          </Text>
        </Column>
        <Button
          label={actionLabel}
          accessibleName={`${actionLabel} marking ${assignment.title}, ${schoolClass.name}`}
          variant={doneCount === 0 ? 'tinted' : 'primary'}
          shape="compact"
          onPress={openQueue}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  titleButton: { gap: SPACING.md },
});
