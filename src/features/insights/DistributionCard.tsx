import { max } from 'd3-array';
import { useState, type ReactElement } from 'react';

import { useFormatters } from '@/components/useFormatters';
import { joinDetails } from '@/domain/format/descriptions';
import { formatCount } from '@/domain/format/numbers';
import type { GradeScale } from '@/domain/grading/gradingSystems';
import type { ClassInsights } from '@/domain/statistics/computeClassInsights';
import { Card } from '@/ui/Card';
import { Sheet } from '@/ui/Sheet';
import { StatRow } from '@/ui/StatRow';
import { Text } from '@/ui/Text';

import { describeBin, Histogram } from './Histogram';
import { PagedRowGroup } from './PagedRowGroup';
import { StudentPercentageRow } from './StudentResultRow';

interface DistributionCardProps {
  insights: ClassInsights;
  /** Names what the percentages measure: an assignment's title, or the overall grade. */
  scopeTitle: string;
  scale: GradeScale;
  thresholdPct: number;
  onOpenStudent: (studentId: string) => void;
}

function summarizeDistribution(
  { bins, gradedCount, activeCount }: ClassInsights,
  formatNumber: (value: number) => string,
): string {
  const largestCount = max(bins, ({ members }) => members.length);
  const largestRanges = bins
    .filter(({ members }) => members.length === largestCount)
    .map((bin) => describeBin(bin, formatNumber).toLowerCase());
  const coverage =
    gradedCount === activeCount
      ? `${formatCount(gradedCount, 'student')} counted`
      : `${gradedCount} of ${formatCount(activeCount, 'student')} counted`;
  return `Most common: ${largestRanges.join(', ')}\n${coverage}`;
}

export function DistributionCard(props: DistributionCardProps): ReactElement {
  const { insights, scopeTitle, scale, thresholdPct, onOpenStudent } = props;
  const { formatNumber, formatPercent } = useFormatters();
  const [openBinIndex, setOpenBinIndex] = useState<number | null>(null);
  const openBin = openBinIndex === null ? undefined : insights.bins[openBinIndex];

  function openStudent(studentId: string): void {
    setOpenBinIndex(null);
    onOpenStudent(studentId);
  }

  return (
    <Card>
      <StatRow
        stats={[
          { label: 'Average', value: formatPercent(insights.averagePct) },
          { label: 'Median', value: formatPercent(insights.medianPct) },
          {
            label: `Below ${formatNumber(thresholdPct)}%`,
            value: String(insights.flaggedStudents.length),
          },
        ]}
      />
      <Histogram bins={insights.bins} thresholdPct={thresholdPct} onSelectBin={setOpenBinIndex} />
      <Text variant="caption" color="textSecondary">
        {summarizeDistribution(insights, formatNumber)}
      </Text>
      {openBin && (
        <Sheet
          title={describeBin(openBin, formatNumber)}
          subtitle={joinDetails(scopeTitle, formatCount(openBin.members.length, 'student'))}
          onClose={() => setOpenBinIndex(null)}
        >
          {openBin.members.length === 0 && (
            <Card>
              <Text color="textSecondary">Nobody is in this range.</Text>
            </Card>
          )}
          <PagedRowGroup
            items={openBin.members}
            renderRow={(member) => (
              <StudentPercentageRow
                key={member.student.id}
                {...member}
                scale={scale}
                isFlagged={member.percent < thresholdPct}
                onOpenStudent={openStudent}
              />
            )}
          />
        </Sheet>
      )}
    </Card>
  );
}
