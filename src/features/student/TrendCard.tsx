import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';

import { useSettings } from '@/components/SettingsProvider';
import { useFormatters, type Formatters } from '@/components/useFormatters';
import type { SchoolClass } from '@/domain/entities/schoolClass';
import type { StudentHistory, TermTrend } from '@/domain/history/buildStudentHistory';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { RADII, SPACING, useColors } from '@/ui/theme';

import { OverallGrade } from './OverallGrade';
import { AXIS_WIDTH, TrendChart } from './TrendChart';

const CHANGE_APPEARANCES = {
  rise: { icon: TrendingUp, tone: 'success', label: 'Up' },
  fall: { icon: TrendingDown, tone: 'warning', label: 'Down' },
  none: { icon: Equal, tone: 'accent', label: 'No change' },
} as const;

function getTermName({ term, name }: SchoolClass): string {
  return term || name;
}

interface TrendCardProps {
  history: StudentHistory;
  schoolClass: SchoolClass;
}

export function TrendCard({ history, schoolClass }: TrendCardProps): ReactElement {
  const { areMarksHidden } = useSettings();
  return (
    <Card>
      <Row gap="sm" justify="space-between" isWrapping>
        <OverallGrade overallPct={history.breakdown.overallPct} schoolClass={schoolClass} />
        {history.change && !areMarksHidden && <ChangeBadge {...history.change} />}
      </Row>
      {areMarksHidden ? (
        <Text variant="caption" color="textSecondary">
          Marks are hidden. Show them to see the trend and feedback.
        </Text>
      ) : (
        <Trend trend={history.trend} hasCurrentGrade={history.breakdown.overallPct !== null} />
      )}
    </Card>
  );
}

function ChangeBadge(change: NonNullable<StudentHistory['change']>): ReactElement {
  const { points, previousClass } = change;
  const colors = useColors();
  const { formatNumber } = useFormatters();
  const direction = points > 0 ? 'rise' : 'fall';
  const { icon, tone, label } = CHANGE_APPEARANCES[points === 0 ? 'none' : direction];
  const amountText = points === 0 ? label : `${label} ${formatNumber(Math.abs(points))}`;
  return (
    <Row
      gap="xs"
      style={{
        flexShrink: 1,
        paddingHorizontal: SPACING.sm,
        paddingVertical: SPACING.xs,
        borderRadius: RADII.badge,
        backgroundColor: colors[`${tone}Muted`],
      }}
    >
      <Icon icon={icon} color={tone} size={14} />
      <Text variant="badge" color={tone} style={{ flexShrink: 1 }}>
        {`${amountText} since ${getTermName(previousClass)}`}
      </Text>
    </Row>
  );
}

/** Returns the chart's axis labels and text summary, or `null` if it has fewer than two points. */
function describeTrend(
  trend: TermTrend[],
  { formatDate, formatPercent }: Formatters,
): { labels: string[]; summary: string } | null {
  if (trend.length > 1) {
    const termGrades = trend.map(
      ({ schoolClass, overallPct }) =>
        `${formatPercent(overallPct)} in ${getTermName(schoolClass)}`,
    );
    return {
      labels: trend.map(({ schoolClass }) => getTermName(schoolClass)),
      summary: `Overall grade by term: ${termGrades.join(', then ')}.`,
    };
  }

  const [term] = trend;
  const [firstPoint, ...laterPoints] = term?.points ?? [];
  const lastPoint = laterPoints.at(-1);
  if (!term || !firstPoint || !lastPoint) return null;
  const [startText, endText] = [firstPoint, lastPoint].map(
    ({ overallPct, date }) => `${formatPercent(overallPct)} on ${formatDate(date)}`,
  );
  return {
    labels: [formatDate(firstPoint.date), formatDate(lastPoint.date)],
    summary: `In ${getTermName(term.schoolClass)}, the overall grade went from ${startText} to ${endText}.`,
  };
}

function Trend(props: { trend: TermTrend[]; hasCurrentGrade: boolean }): ReactElement {
  const { trend, hasCurrentGrade } = props;
  const description = describeTrend(trend, useFormatters());
  if (description === null) {
    return (
      <Text variant="caption" color="textSecondary">
        The trend appears once two marks count.
      </Text>
    );
  }
  return (
    <Column gap="xs">
      {!hasCurrentGrade && (
        <Text variant="headline" style={{ paddingTop: SPACING.sm }}>
          Before this term
        </Text>
      )}
      <TrendChart trend={trend} />
      <Row aria-hidden gap="sm" justify="space-between" style={{ paddingLeft: AXIS_WIDTH }}>
        {description.labels.map((label, index) => (
          <Text
            key={index}
            variant="caption"
            color="textSecondary"
            align="center"
            numberOfLines={1}
            style={trend.length > 1 && { flex: 1 }}
          >
            {label}
          </Text>
        ))}
      </Row>
      <Text variant="caption" style={{ paddingTop: SPACING.sm }}>
        {description.summary}
      </Text>
    </Column>
  );
}
