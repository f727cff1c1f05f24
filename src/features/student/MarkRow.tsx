import type { ReactElement } from 'react';

import { useSettings } from '@/components/SettingsProvider';
import { StatusBadge } from '@/components/StatusBadge';
import { useFormatters } from '@/components/useFormatters';
import { getAssignmentScale } from '@/domain/grading/gradingSystems';
import type { MarkBreakdown, StudentRecords } from '@/domain/history/buildGradeBreakdown';
import { useAppNavigation } from '@/navigation/routes';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { createStylesHook, RADII, SIZES, SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useIsLargeText } from '@/ui/useIsLargeText';

import { explainMark } from './explanations';

interface MarkRowProps {
  mark: MarkBreakdown;
  records: StudentRecords;
  hasFeedback?: boolean;
}

/** One assignment's result with the reasons for it. It opens Mark detail. */
export function MarkRow({ mark, records, hasFeedback = false }: MarkRowProps): ReactElement {
  const { assignment, attempts, result } = mark;
  const { schoolClass, students } = records;
  const styles = useStyles();
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const { areMarksHidden } = useSettings();
  const isLargeText = useIsLargeText();
  const isDropped = result.isDropped && !areMarksHidden;
  const lines = explainMark(mark, schoolClass, formatters);
  if (isDropped) lines.push('Dropped, so it does not count');
  const scale = getAssignmentScale(assignment, schoolClass);
  const attemptsWithFeedback =
    hasFeedback && !areMarksHidden ? attempts.filter(({ feedback }) => feedback !== '') : [];

  function openMarkDetail(): void {
    navigation.navigate('MarkDetail', { assignmentId: assignment.id, studentId: students[0].id });
  }

  return (
    <Touchable onPress={openMarkDetail} style={styles.row}>
      <Row gap={isLargeText ? 'xs' : 'md'} isWrapping={isLargeText}>
        <Column style={isLargeText ? styles.largeTitles : styles.titles}>
          <Text variant="headline" color={isDropped ? 'textSecondary' : 'textPrimary'}>
            {assignment.title}
          </Text>
          {lines.map((line, index) => (
            <Text key={index} variant="caption" color="textSecondary">
              {line}
            </Text>
          ))}
        </Column>
        <Column gap="xs" align={isLargeText ? 'flex-start' : 'flex-end'}>
          {result.isCounted && (
            <Row gap="sm" align="baseline">
              <Text
                variant="headline"
                color={isDropped ? 'textSecondary' : 'textPrimary'}
                isTabular
                style={isDropped && styles.dropped}
              >
                {formatters.formatPercent(result.adjustedPct)}
              </Text>
              {scale.gradingSystem !== 'percentage' && !areMarksHidden && (
                <Text variant="caption" color="textSecondary">
                  {formatters.formatGrade(result.adjustedPct, scale)}
                </Text>
              )}
            </Row>
          )}
          <StatusBadge status={result.status} />
        </Column>
      </Row>
      {attemptsWithFeedback.map(({ attempt, feedback }) => (
        <Column key={attempt} style={styles.feedback}>
          <Text variant="badge" color="textSecondary">
            {attempts.length > 1 ? `Feedback on attempt ${attempt}` : 'Feedback'}
          </Text>
          <Text>{feedback}</Text>
        </Column>
      ))}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.row,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  titles: { flex: 1 },
  largeTitles: { width: '100%' },
  dropped: { textDecorationLine: 'line-through' },
  feedback: {
    gap: 2,
    padding: SPACING.md,
    borderRadius: RADII.button - 4,
    backgroundColor: colors.background,
  },
}));
