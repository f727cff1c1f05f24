import { sum } from 'd3-array';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ClassAvatar } from '@/components/ClassAvatar';
import { useClassGrades } from '@/components/useClassGrades';
import { useFormatters } from '@/components/useFormatters';
import { useQuery } from '@/components/useQuery';
import { observeListedClassRecords } from '@/database/queries/classListQueries';
import type { ClassRecords } from '@/domain/entities/classRecords';
import type { SchoolClass } from '@/domain/entities/schoolClass';
import { describeClass, joinDetails } from '@/domain/format/descriptions';
import { computeClassProgress } from '@/domain/marks/markingProgress';
import { computeClassAverage } from '@/domain/statistics/studentPercentages';
import { useDetailPane } from '@/navigation/routes';
import { Badge } from '@/ui/Badge';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { joinNumbersToWords } from '@/ui/textMetrics';
import { Touchable } from '@/ui/Touchable';
import { useSelectableCardStyle } from '@/ui/useSelectableCardStyle';

/** The name is painted at once; the figures follow when the class's marks have loaded. */
export function ClassCard({ schoolClass }: { schoolClass: SchoolClass }): ReactElement {
  const { selectedRoute, openDetail } = useDetailPane();
  const classId = schoolClass.id;
  const records = useQuery(observeListedClassRecords, classId).data;
  const isSelected =
    selectedRoute?.name === 'ClassDetail' && selectedRoute.params.classId === classId;
  const cardStyle = useSelectableCardStyle(isSelected);

  return (
    <Touchable
      aria-selected={isSelected}
      onPress={() => openDetail({ name: 'ClassDetail', params: { classId } })}
      style={cardStyle}
    >
      <Row gap="md">
        <ClassAvatar schoolClass={schoolClass} />
        <Column isFlexible>
          <Text variant="headline" numberOfLines={2} style={styles.name}>
            {schoolClass.name}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {records
              ? joinNumbersToWords(describeClass(schoolClass, records.students))
              : joinDetails(schoolClass.term, schoolClass.section)}
          </Text>
        </Column>
        <Icon icon={ChevronRight} color="textSecondary" size={18} />
      </Row>
      <Row justify="space-between" gap="sm" isWrapping style={styles.figures}>
        {records && <ClassFigures records={records} />}
      </Row>
    </Touchable>
  );
}

function ClassFigures({ records }: { records: ClassRecords }): ReactElement {
  const { formatPercent } = useFormatters();
  const average = computeClassAverage(useClassGrades(records));
  const progress = useMemo(() => computeClassProgress(records), [records]);
  const unmarkedCount = sum(progress, (item) => item.unmarkedCount);
  const hasMarkedWork = progress.some((item) => item.doneCount > 0);
  return (
    <>
      {average === null ? (
        <Text variant="caption" color="textSecondary">
          No marks yet
        </Text>
      ) : (
        <Text variant="caption" color="textSecondary">
          <Text variant="headline" isTabular>
            {formatPercent(average)}
          </Text>{' '}
          average
        </Text>
      )}
      {unmarkedCount > 0 && <Badge label={`${unmarkedCount} to mark`} />}
      {unmarkedCount === 0 && hasMarkedWork && <Badge label="All marked" tone="success" />}
    </>
  );
}

const styles = StyleSheet.create({
  name: { fontSize: 18, lineHeight: 24 },
  figures: { minHeight: 24 },
});
