import type { ReactElement } from 'react';

import { useCurrentDate } from '@/components/CurrentDateProvider';
import { useFormatters } from '@/components/useFormatters';
import type { GradingRules } from '@/domain/entities/schoolClass';
import { formatCount, NO_VALUE_TEXT } from '@/domain/format/numbers';
import { computeAssignmentResult } from '@/domain/grading/computeAssignmentResult';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { createStylesHook, RADII, SPACING } from '@/ui/theme';

const EXAMPLE_SCORE = 16;
const EXAMPLE_ASSIGNMENT = { maxPoints: 20, dueDate: null };
const EXAMPLE_DAYS_LATE = [0, 3, 7];

/** Grades an example score with `rules`, which are `undefined` while the form is invalid. */
export function LatePenaltyExample({ rules }: { rules: GradingRules | undefined }): ReactElement {
  const styles = useStyles();
  const currentDate = useCurrentDate();
  const { formatNumber } = useFormatters();

  function formatExample(daysLate: number): string {
    const attempt = { attempt: 1, rawScore: EXAMPLE_SCORE, status: 'late' as const, daysLate };
    const result =
      rules && computeAssignmentResult([attempt], EXAMPLE_ASSIGNMENT, rules, currentDate);
    const adjustedPct = result?.adjustedPct ?? null;
    return adjustedPct === null ? NO_VALUE_TEXT : `${formatNumber(adjustedPct)}%`;
  }

  return (
    <Column gap="sm" style={styles.example}>
      <Text variant="caption" color="textSecondary">
        For example, a score of {EXAMPLE_SCORE}/{EXAMPLE_ASSIGNMENT.maxPoints} counts as:
      </Text>
      <Row gap="sm" align="flex-start">
        {EXAMPLE_DAYS_LATE.map((daysLate) => {
          const caption = daysLate === 0 ? 'On time' : `${formatCount(daysLate, 'day')} late`;
          const percentText = formatExample(daysLate);
          return (
            <Column key={daysLate} isFlexible accessible aria-label={`${caption}, ${percentText}`}>
              <Text variant="title" numberOfLines={1} adjustsFontSizeToFit isTabular>
                {percentText}
              </Text>
              <Text variant="caption" color="textSecondary">
                {caption}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  example: { padding: SPACING.md, borderRadius: RADII.button, backgroundColor: colors.background },
}));
