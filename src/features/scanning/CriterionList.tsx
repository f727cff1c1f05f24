import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useFormatters } from '@/components/useFormatters';
import type { Criterion } from '@/domain/entities/rubric';
import { NO_VALUE_TEXT } from '@/domain/format/numbers';
import { getCriterionMaximum } from '@/domain/rubrics/rubricScore';
import { isCriterionInvalid } from '@/domain/scanning/reviewScores';
import { RowGroup } from '@/ui/Card';
import { ChoiceRow, ListRow } from '@/ui/ListRow';
import { ProgressBar } from '@/ui/Progress';
import { Sheet } from '@/ui/Sheet';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';

interface CriterionListProps {
  criteria: Criterion[];
  criterionScores: Record<string, number>;
  /** Without it the list is read-only. */
  onChange?: (criterionId: string, points: number) => void;
}

export function CriterionList(props: CriterionListProps): ReactElement {
  const { criteria, criterionScores, onChange } = props;
  const { formatNumber } = useFormatters();
  const [editedCriterion, setEditedCriterion] = useState<Criterion>();
  return (
    <>
      <RowGroup>
        {criteria.map((criterion) => (
          <CriterionRow
            key={criterion.id}
            criterion={criterion}
            points={criterionScores[criterion.id]}
            onPress={onChange && (() => setEditedCriterion(criterion))}
          />
        ))}
      </RowGroup>
      {editedCriterion && (
        <Sheet title={editedCriterion.name} onClose={() => setEditedCriterion(undefined)}>
          <RowGroup>
            {editedCriterion.levels.map(({ label, points }, index) => (
              <ChoiceRow
                key={index}
                title={label}
                subtitle={`${formatNumber(points)} ${points === 1 ? 'point' : 'points'}`}
                isChecked={points === criterionScores[editedCriterion.id]}
                onPress={() => {
                  onChange?.(editedCriterion.id, points);
                  setEditedCriterion(undefined);
                }}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

interface CriterionRowProps {
  criterion: Criterion;
  points: number | undefined;
  onPress: (() => void) | undefined;
}

function CriterionRow({ criterion, points, onPress }: CriterionRowProps): ReactElement {
  const { formatNumber } = useFormatters();
  const maximum = getCriterionMaximum(criterion);
  const isInvalid = isCriterionInvalid(criterion, points);
  const ratio = points === undefined || isInvalid || maximum === 0 ? 0 : points / maximum;
  return (
    <ListRow
      title={criterion.name}
      subtitle={isInvalid ? 'Not a possible score. Choose a level.' : undefined}
      titleColor={isInvalid ? 'danger' : undefined}
      hasChevron={onPress !== undefined}
      onPress={onPress}
      trailing={
        <Row gap="sm">
          <View style={{ width: 48 }}>
            <ProgressBar ratio={ratio} color={ratio >= 0.5 ? 'success' : 'chartWarning'} />
          </View>
          <Text variant="headline" color={isInvalid ? 'danger' : undefined} isTabular>
            {points === undefined ? NO_VALUE_TEXT : formatNumber(points)}/{formatNumber(maximum)}
          </Text>
        </Row>
      }
    />
  );
}
