import type { ReactElement } from 'react';

import { useFormatters } from '@/components/useFormatters';
import type { SchoolClass } from '@/domain/entities/schoolClass';
import { joinDetails } from '@/domain/format/descriptions';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';

interface OverallGradeProps {
  overallPct: number | null;
  schoolClass: SchoolClass;
}

export function OverallGrade({ overallPct, schoolClass }: OverallGradeProps): ReactElement {
  const { formatPercent, formatGrade } = useFormatters();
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
    </Column>
  );
}
