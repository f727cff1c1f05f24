import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useFieldArray, type FieldErrors, type UseFormSetFocus } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useFormatters } from '@/components/useFormatters';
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
import { RADII, SIZES, SPACING, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useIsLargeText } from '@/ui/useIsLargeText';

import { LevelColumnTitles, LevelRow } from './LevelRow';
import {
  createLevelValues,
  getTypedMaximum,
  type CriterionFormValues,
  type RubricFormControl,
  type RubricFormValues,
} from './rubricFormValues';

/** Below this window width, at the default text size, four level labels do not fit on one row. */
const SINGLE_ROW_MINIMUM_WIDTH = 375;

interface CriterionCardProps {
  control: RubricFormControl;
  setFocus: UseFormSetFocus<RubricFormValues>;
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
  const isLargeText = useIsLargeText();
  const badge =
    errors && !isExpanded ? (
      <Badge label="To fix" tone="danger" />
    ) : (
      <Badge label={`Out of ${formatNumber(getTypedMaximum(criterion))}`} />
    );
  return (
    <Card style={styles.card}>
      <Touchable aria-expanded={isExpanded} onPress={onToggle}>
        <Row gap="sm" style={styles.header}>
          <Column isFlexible gap="xs">
            <Text variant="headline" numberOfLines={3}>
              {criterion.name.trim() || `Criterion ${index + 1}`}
            </Text>
            {isLargeText && <Row>{badge}</Row>}
          </Column>
          {!isLargeText && badge}
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" size={18} />
        </Row>
        {!isExpanded && <LevelSummary levels={criterion.levels} />}
      </Touchable>
      {isExpanded && <CriterionFields {...props} />}
    </Card>
  );
}

function LevelSummary({ levels }: Pick<CriterionFormValues, 'levels'>): ReactElement {
  const backgroundColor = useColors().background;
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = levels.length > 3 && width < SINGLE_ROW_MINIMUM_WIDTH * fontScale;
  return (
    <Row gap="xs" align="stretch" isWrapping style={styles.body}>
      {levels.map(({ label, points }, index) => (
        <Column
          key={index}
          align="center"
          style={[styles.level, hasTwoColumns && styles.halfWidthLevel, { backgroundColor }]}
        >
          <Text variant="headline" isTabular>
            {points}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

function CriterionFields(props: CriterionCardProps): ReactElement {
  const { control, setFocus, index, criterion, errors, menuItems } = props;
  const { fields, append, remove } = useFieldArray({ control, name: `criteria.${index}.levels` });
  const criterionName = `Criterion ${index + 1}`;
  const levelsError = errors?.levels?.root?.message ?? errors?.levels?.message;
  const isAtLimit = fields.length >= LIMITS.levelsPerCriterion;
  return (
    <Column gap="md" style={styles.body}>
      <FormTextField
        control={control}
        name={`criteria.${index}.name`}
        label="What you are marking"
        aria-label={`${criterionName} name`}
        placeholder="Such as Accuracy"
        returnKeyType="done"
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
            onSubmitLabel={() => setFocus(`criteria.${index}.levels.${levelIndex}.points`)}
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
    minHeight: SIZES.row,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.xs,
  },
  level: { flexGrow: 1, flexShrink: 1, padding: 6, borderRadius: RADII.badge },
  halfWidthLevel: { flexBasis: '40%' },
  body: { paddingBottom: SPACING.lg },
  addButton: { flexShrink: 1 },
});
