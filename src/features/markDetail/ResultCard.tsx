import type { ReactElement } from 'react';

import { useFormatters } from '@/components/useFormatters';
import type { GradingRules } from '@/domain/entities/schoolClass';
import { NO_VALUE_TEXT } from '@/domain/format/numbers';
import type { AssignmentResult } from '@/domain/grading/computeAssignmentResult';
import { getAssignmentScale } from '@/domain/grading/gradingSystems';
import type { MarkCell } from '@/domain/marks/markCell';
import { Card } from '@/ui/Card';
import { StatRow } from '@/ui/StatRow';
import { Text } from '@/ui/Text';

const OUTCOME_NOTES: Record<AssignmentResult['outcome'], string> = {
  scored: '',
  overdue: 'Missing, so it counts as 0.',
  notYetDue: 'Missing. It counts as 0 after the due date.',
  excused: 'Excused, so it is left out of the average.',
  incomplete: 'Incomplete, so it is not counted yet.',
  unmarked: 'Not marked yet, so it is not counted.',
};

const RETAKE_NOTES: Record<GradingRules['retakeRule'], string> = {
  highest: 'The highest attempt counts.',
  latest: 'The latest attempt with a score counts.',
  average: 'The average of the attempts counts.',
};

/** The result that counts towards the overall grade, and the rules that produced it. */
export function ResultCard({
  cell,
  result,
}: {
  cell: MarkCell;
  result: AssignmentResult;
}): ReactElement {
  const { assignment, schoolClass, attempts } = cell;
  const { outcome, rawScore, adjustedPct, penaltyPct } = result;
  const { formatNumber, formatScore, formatPercent, formatGrade } = useFormatters();
  const scoreText = rawScore === null ? NO_VALUE_TEXT : formatScore(rawScore);
  const grade = formatGrade(adjustedPct, getAssignmentScale(assignment, schoolClass));
  const stats = [
    { label: 'Score', value: `${scoreText}/${formatNumber(assignment.maxPoints)}` },
    { label: penaltyPct > 0 ? 'After penalty' : 'Percentage', value: formatPercent(adjustedPct) },
    ...(grade === '' ? [] : [{ label: 'Grade', value: grade }]),
  ];
  const notes = [
    OUTCOME_NOTES[outcome],
    outcome === 'scored' && attempts.length > 1 && RETAKE_NOTES[schoolClass.retakeRule],
    penaltyPct > 0 && `The late penalty takes ${formatNumber(penaltyPct)}% off the score.`,
  ].filter(Boolean);

  return (
    <Card>
      <StatRow stats={stats} />
      {notes.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {notes.join(' ')}
        </Text>
      )}
    </Card>
  );
}
