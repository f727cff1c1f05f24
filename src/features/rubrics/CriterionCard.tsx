import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useFieldArray, type FieldErrors } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useFormatters } from '@/components/useFormatters';
import { joinDetails } from '@/domain/format/descriptions';
import { LIMITS } from '@/domain/limits';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { MenuButton, type MenuItem } from '@/ui/MenuSheet';
import { Notice } from '@/ui/Notice';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { FormTextField } from '@/ui/TextField';
import { SIZES, SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { LevelColumnTitles, LevelRow } from './LevelRow';
import {
  createLevelValues,
  getTypedMaximum,
  type CriterionFormValues,
  type RubricFormControl,
} from './rubricFormValues';

interface CriterionCardProps {
  control: RubricFormControl;
  index: number;
  criterion: CriterionFormValues;
  errors: FieldErrors<CriterionFormValues> | undefined;
  menuItems: MenuItem[];
  isExpanded: boolean;
  onToggle: () => void;
}

/** A summary of one criterion that expands to its fields. */
export function CriterionCard(props: CriterionCardProps): ReactElement {
  const { index, criterion, errors, isExpanded, onToggle } = props;
  const { formatNumber } = useFormatters();
  const levelSummaries = criterion.levels.map(({ label, points }) => `${label}\u00A0${points}`);
  return (
    <Card style={styles.card}>
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.header}>
        <Column isFlexible>
          <Text variant="headline" numberOfLines={2}>
            {criterion.name.trim() || `Criterion ${index + 1}`}
          </Text>
          {!isExpanded && (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {joinDetails(...levelSummaries)}
            </Text>
          )}
        </Column>
        {errors && !isExpanded ? (
          <Badge label="To fix" tone="danger" />
        ) : (
          <Badge label={`Out of ${formatNumber(getTypedMaximum(criterion))}`} />
        )}
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" size={18} />
      </Touchable>
      {isExpanded && <CriterionFields {...props} />}
    </Card>
  );
}

function CriterionFields(props: CriterionCardProps): ReactElement {
  const { control, index, criterion, errors, menuItems } = props;
  const { fields, append, remove } = useFieldArray({ control, name: `criteria.${index}.levels` });
  const criterionName = `Criterion ${index + 1}`;
  const levelsError = errors?.levels?.root?.message ?? errors?.levels?.message;
  const isAtLimit = fields.length >= LIMITS.levelsPerCriterion;
  return (
    <Column gap="md" style={styles.fields}>
      <FormTextField
        control={control}
        name={`criteria.${index}.name`}
        label="What you are marking"
        aria-label={`${criterionName} name`}
        placeholder="Use of evidence"
      />
      <Column gap="sm">
        <LevelColumnTitles />
        {fields.map((field, levelIndex) => (
          <LevelRow
            key={field.id}
            control={control}
            criterionIndex={index}
            levelIndex={levelIndex}
            canRemove={fields.length > 1}
            onRemove={() => remove(levelIndex)}
          />
        ))}
      </Column>
      {levelsError !== undefined && <Notice tone="danger" message={levelsError} />}
      <Row gap="sm" justify="space-between">
        <Button
          label={isAtLimit ? `Up to ${LIMITS.levelsPerCriterion} levels` : 'Add a level'}
          icon={Plus}
          variant="tinted"
          shape="compact"
          isDisabled={isAtLimit}
          onPress={() => append(createLevelValues(criterion.levels))}
          style={styles.addButton}
        />
        <MenuButton
          label={`${criterionName} actions`}
          title={criterion.name.trim() || criterionName}
          items={menuItems}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.row,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.xs,
  },
  fields: { paddingBottom: SPACING.lg },
  addButton: { flexShrink: 1 },
});
