import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StatusBadge } from '@/components/StatusBadge';
import { useFormatters } from '@/components/useFormatters';
import { formatStudentName } from '@/domain/entities/student';
import { NO_VALUE_TEXT } from '@/domain/format/numbers';
import type { AssignmentResult } from '@/domain/grading/computeAssignmentResult';
import { getAssignmentScale } from '@/domain/grading/gradingSystems';
import { isUnmarked } from '@/domain/marks/attempts';
import type { MarkCell } from '@/domain/marks/markCell';
import { Avatar } from '@/ui/Avatar';
import { Badge } from '@/ui/Badge';
import { ListRow } from '@/ui/ListRow';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { FONT_FAMILIES } from '@/ui/typography';

interface ScoreRowProps {
  cell: MarkCell;
  result: AssignmentResult;
  onPress: () => void;
}

function describeRetakes({ attempts }: MarkCell): string | undefined {
  if (attempts.length < 2) return undefined;
  return isUnmarked(attempts) ? 'Retake to mark' : `${attempts.length} attempts`;
}

/** A numeric grade is a badge, since "20 4" would read as two scores. */
function Grade({ text }: { text: string }): ReactElement {
  return /^\d/.test(text) ? (
    <Badge label={text} />
  ) : (
    <Text variant="label" color="textSecondary" align="right" style={styles.grade}>
      {text}
    </Text>
  );
}

export function ScoreRow({ cell, result, onPress }: ScoreRowProps): ReactElement {
  const { assignment, schoolClass, student } = cell;
  const { rawScore, adjustedPct, status } = result;
  const { formatNumber, formatScore, formatPercent, formatGrade } = useFormatters();
  const name = formatStudentName(student);
  const subtitle = describeRetakes(cell);
  const scale = getAssignmentScale(assignment, schoolClass);
  const grade = formatGrade(adjustedPct, scale);
  const isAdjusted = status === 'late' || result.penaltyPct > 0;
  const hasPercent = isAdjusted || scale.gradingSystem === 'percentage';
  const percentText = hasPercent ? formatPercent(adjustedPct) : '';

  const scoreDescriptions =
    rawScore === null
      ? ['no score']
      : [
          `${formatScore(rawScore)} out of ${formatNumber(assignment.maxPoints)}`,
          percentText,
          grade,
        ];
  const descriptions = [name, status !== 'none' && status, ...scoreDescriptions, subtitle];

  const trailing = (
    <Row gap="sm">
      <StatusBadge status={status} />
      {rawScore === null && status === 'none' && <Text color="textSecondary">{NO_VALUE_TEXT}</Text>}
      {rawScore !== null && (
        <Column align="flex-end" style={styles.scoreColumn}>
          <Text variant="headline" isTabular style={styles.score}>
            {formatScore(rawScore)}
          </Text>
          {hasPercent && (
            <Text variant="badge" color={isAdjusted ? 'warning' : 'textSecondary'} isTabular>
              {percentText}
            </Text>
          )}
        </Column>
      )}
      {rawScore !== null && grade !== '' && <Grade text={grade} />}
    </Row>
  );

  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      accessibleName={descriptions.filter(Boolean).join(', ')}
      leading={<Avatar name={student.displayName} />}
      trailing={trailing}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  scoreColumn: { minWidth: 26 },
  score: { fontFamily: FONT_FAMILIES.bold, fontSize: 18, lineHeight: 20 },
  grade: { minWidth: 20 },
});
