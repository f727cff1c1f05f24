import type { ReactElement } from 'react';

import { useSettings } from '@/components/SettingsProvider';
import { useFormatters } from '@/components/useFormatters';
import { joinDetails } from '@/domain/format/descriptions';
import type { StudentRecords } from '@/domain/history/buildGradeBreakdown';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { StudentRank } from './StudentRank';
import { useParentView } from './useParentView';

interface OverallGradeProps {
  overallPct: number | null;
  records: StudentRecords;
}

export function OverallGrade({ overallPct, records }: OverallGradeProps): ReactElement {
  const { schoolClass } = records;
  const [student] = records.students;
  const { formatPercent, formatGrade } = useFormatters();
  const { areMarksHidden } = useSettings();
  const { isParentView } = useParentView();
  const isRanked = overallPct !== null && !student.archived;
  return (
    <Column accessible style={{ flexShrink: 1 }}>
      {overallPct === null ? (
        <Text variant="title">No grade yet</Text>
      ) : (
        <Row gap="sm" align="baseline">
          <Text variant="display" isTabular style={{ fontSize: 38, lineHeight: 44 }}>
            {formatPercent(overallPct)}
          </Text>
          <Text variant="title" color="textSecondary">
            {formatGrade(overallPct, schoolClass)}
          </Text>
        </Row>
      )}
      <Text variant="caption" color="textSecondary">
        {joinDetails(schoolClass.name, schoolClass.term)}
      </Text>
      {isRanked && !areMarksHidden && !isParentView && <StudentRank student={student} />}
    </Column>
  );
}
