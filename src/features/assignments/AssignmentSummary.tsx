import type { ReactElement } from 'react';

import { useFormatters } from '@/components/useFormatters';
import type { AssignmentRecords } from '@/domain/entities/classRecords';
import type { AssignmentResult } from '@/domain/grading/computeAssignmentResult';
import type { MarkingProgress } from '@/domain/marks/markingProgress';
import { computeAverage } from '@/domain/statistics/averages';
import { Card } from '@/ui/Card';
import { ProgressBar } from '@/ui/Progress';
import { Column } from '@/ui/Stack';
import { StatRow } from '@/ui/StatRow';
import { SPACING } from '@/ui/theme';

import { AssignmentToolbar } from './AssignmentToolbar';
import { UnfinishedScanRow } from './UnfinishedScanRow';

interface AssignmentSummaryProps {
  records: AssignmentRecords;
  progress: MarkingProgress;
  /** One for each active student. */
  results: AssignmentResult[];
}

/** The figures and actions above the score rows. */
export function AssignmentSummary({
  records,
  progress,
  results,
}: AssignmentSummaryProps): ReactElement {
  const { formatPercent } = useFormatters();
  const { doneCount, studentCount } = progress;
  const average = computeAverage(results.flatMap(({ adjustedPct }) => adjustedPct ?? []));
  const missingCount = results.filter(({ status }) => status === 'missing').length;
  const hasMarks = results.some(({ rawScore, status }) => rawScore !== null || status !== 'none');
  return (
    <Column gap="md" style={{ paddingBottom: SPACING.md }}>
      <Card>
        <StatRow
          stats={[
            { label: 'Done', value: `${doneCount}/${studentCount}` },
            { label: 'Average', value: formatPercent(average) },
            { label: 'Missing', value: String(missingCount) },
          ]}
        />
        <ProgressBar ratio={doneCount / studentCount} />
      </Card>
      <AssignmentToolbar records={records} progress={progress} hasMarks={hasMarks} />
      <UnfinishedScanRow assignmentId={records.assignment.id} />
    </Column>
  );
}
