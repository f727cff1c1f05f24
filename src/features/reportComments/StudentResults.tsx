import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useSettings } from '@/components/SettingsProvider';
import { StatusBadge } from '@/components/StatusBadge';
import { useFormatters } from '@/components/useFormatters';
import { listRecordedResults } from '@/domain/comments/createMarksFingerprint';
import { joinDetails } from '@/domain/format/descriptions';
import type { ClassGrades } from '@/domain/grading/gradeClassRecords';
import { useAppNavigation } from '@/navigation/routes';
import { Card, RowGroup, Section } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';

const RECENT_RESULT_COUNT = 12;

interface StudentResultsProps {
  grades: ClassGrades;
  studentId: string;
}

/** Short enough to stay visible above the comment while the keyboard is open. */
export function GradeSummary({ grades, studentId }: StudentResultsProps): ReactElement {
  const { formatPercent, formatGrade } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const { overallPct } = grades.getStudentGrade(studentId);
  const categoryTexts = grades
    .getCategoryResults(studentId)
    .map(({ category, percent }) => `${category.name}\u00A0${formatPercent(percent)}`);
  return (
    <Card>
      <Row gap="md" isWrapping>
        <Text variant="figure" isTabular>
          {formatPercent(overallPct)}{' '}
          <Text variant="title" color="textSecondary">
            {formatGrade(overallPct, grades.records.schoolClass)}
          </Text>
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          style={{ flex: 1, minWidth: 120 * fontScale }}
        >
          {overallPct === null ? 'No marks yet' : joinDetails(...categoryTexts)}
        </Text>
      </Row>
    </Card>
  );
}

/** Memoized, because its parent renders on every keystroke. */
export const RecentResults = memo(function RecentResults({
  grades,
  studentId,
}: StudentResultsProps): ReactElement | null {
  const navigation = useAppNavigation();
  const { areMarksHidden } = useSettings();
  const { formatPercent } = useFormatters();
  const recentResults = listRecordedResults(grades, studentId)
    .slice(-RECENT_RESULT_COUNT)
    .reverse();
  if (recentResults.length === 0) return null;
  return (
    <Section title="Latest marks">
      <RowGroup>
        {recentResults.map(({ assignment, result }) => (
          <ListRow
            key={assignment.id}
            title={assignment.title}
            trailing={
              <>
                {!areMarksHidden && <StatusBadge status={result.status} />}
                <Text variant="headline" isTabular>
                  {formatPercent(result.adjustedPct)}
                </Text>
              </>
            }
          />
        ))}
        <ListRow
          title="Full history"
          titleColor="accent"
          hasChevron
          onPress={() => navigation.navigate('StudentHistory', { studentId })}
        />
      </RowGroup>
    </Section>
  );
});
