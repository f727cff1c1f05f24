import { max, rollup } from 'd3-array';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatters } from '@/components/useFormatters';
import { joinDetails } from '@/domain/format/descriptions';
import { formatCount } from '@/domain/format/numbers';
import type { CriterionMissRate } from '@/domain/statistics/criterionMissRates';
import { Card, Section } from '@/ui/Card';
import { ProgressBar } from '@/ui/Progress';
import { Sheet } from '@/ui/Sheet';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { SIZES, SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { PagedRowGroup } from './PagedRowGroup';
import { StudentResultRow } from './StudentResultRow';

const INITIAL_CRITERION_COUNT = 5;

interface MissRateSectionProps {
  missRates: CriterionMissRate[];
  onOpenStudent: (studentId: string) => void;
}

export function MissRateSection({ missRates, onOpenStudent }: MissRateSectionProps): ReactElement {
  const [openKey, setOpenKey] = useState<string | null>(null);
  const openMissRate = missRates.find(({ key }) => key === openKey);
  const paperCountsByRubricTitle = rollup(
    missRates,
    (rubricRates) => max(rubricRates, ({ paperCount }) => paperCount) ?? 0,
    ({ rubricTitle }) => rubricTitle,
  );

  /** Names the rubric if there are several, and says if a rubric edit left papers unscored. */
  function describeScope({ rubricTitle, paperCount }: CriterionMissRate): string {
    const rubricPaperCount = paperCountsByRubricTitle.get(rubricTitle) ?? 0;
    return joinDetails(
      paperCountsByRubricTitle.size > 1 && rubricTitle,
      paperCount < rubricPaperCount && `Marked on ${paperCount} of ${rubricPaperCount} papers`,
    );
  }

  function openStudent(studentId: string): void {
    setOpenKey(null);
    onOpenStudent(studentId);
  }

  return (
    <Section title="What the class missed">
      {missRates.length === 0 && (
        <Card>
          <Text variant="caption" color="textSecondary">
            Mark with a rubric to see which criteria need reteaching.
          </Text>
        </Card>
      )}
      <PagedRowGroup
        items={missRates}
        initialCount={INITIAL_CRITERION_COUNT}
        renderRow={(missRate) => (
          <MissRateRow
            key={missRate.key}
            missRate={missRate}
            caption={describeScope(missRate)}
            onPress={() => setOpenKey(missRate.key)}
          />
        )}
      />
      {openMissRate && (
        <MissRateSheet
          missRate={openMissRate}
          onOpenStudent={openStudent}
          onClose={() => setOpenKey(null)}
        />
      )}
    </Section>
  );
}

interface MissRateRowProps {
  missRate: CriterionMissRate;
  caption: string;
  onPress: () => void;
}

function MissRateRow({ missRate, caption, onPress }: MissRateRowProps): ReactElement {
  const { criterionName, missPct } = missRate;
  const percentText = useFormatters().formatPercent(missPct);
  const name = caption === '' ? criterionName : `${criterionName}, ${caption}`;
  return (
    <Touchable
      aria-label={`${name}: ${percentText} of papers lost points`}
      onPress={onPress}
      style={styles.row}
    >
      <Row gap="sm" justify="space-between" isWrapping>
        <Column style={styles.names}>
          <Text variant="bodyMedium" numberOfLines={3}>
            {criterionName}
          </Text>
          {caption !== '' && (
            <Text variant="caption" color="textSecondary" numberOfLines={3}>
              {caption}
            </Text>
          )}
        </Column>
        <Text variant="caption" color="textSecondary">
          <Text variant="label" isTabular>
            {percentText}
          </Text>{' '}
          of papers
        </Text>
      </Row>
      <ProgressBar ratio={missPct / 100} color="chartWarning" />
    </Touchable>
  );
}

interface MissRateSheetProps {
  missRate: CriterionMissRate;
  onOpenStudent: (studentId: string) => void;
  onClose: () => void;
}

function MissRateSheet({ missRate, onOpenStudent, onClose }: MissRateSheetProps): ReactElement {
  const { criterionName, missCount, paperCount, studentTotals } = missRate;
  const { formatScore, formatNumber } = useFormatters();
  return (
    <Sheet
      title={criterionName}
      subtitle={`${missCount} of ${formatCount(paperCount, 'paper')} lost points`}
      onClose={onClose}
    >
      {studentTotals.length === 0 && (
        <Card>
          <Text color="textSecondary">Every paper earned full points here.</Text>
        </Card>
      )}
      <PagedRowGroup
        items={studentTotals}
        renderRow={(total) => (
          <StudentResultRow
            key={total.student.id}
            student={total.student}
            result={`${formatScore(total.earnedPoints)}/${formatNumber(total.possiblePoints)}`}
            resultCaption={total.paperCount > 1 ? formatCount(total.paperCount, 'paper') : ''}
            onOpenStudent={onOpenStudent}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.row,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
});
