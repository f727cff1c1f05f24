import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/ui/Button';
import { ErrorText } from '@/ui/ErrorText';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { SIZES, SPACING } from '@/ui/theme';

import type { RubricFormControl } from './rubricFormValues';

const POINTS_FIELD_WIDTH = 72;

interface LevelRowProps {
  control: RubricFormControl;
  criterionIndex: number;
  levelIndex: number;
  canRemove: boolean;
  onSubmitLabel: () => void;
  onRemove: () => void;
}

export function LevelRow(props: LevelRowProps): ReactElement {
  const { control, criterionIndex, levelIndex, canRemove, onSubmitLabel, onRemove } = props;
  const path = `criteria.${criterionIndex}.levels.${levelIndex}` as const;
  const {
    field: { ref: labelRef, ...labelField },
    fieldState: { error: labelError },
  } = useController({ control, name: `${path}.label` });
  const {
    field: { ref: pointsRef, ...pointsField },
    fieldState: { error: pointsError },
  } = useController({ control, name: `${path}.points` });
  const levelName = `Criterion ${criterionIndex + 1}, level ${levelIndex + 1}`;
  const errorMessage = [labelError?.message, pointsError?.message].filter(Boolean).join(' ');

  return (
    <Column gap="xs">
      <Row gap="sm">
        <Column isFlexible>
          <TextField
            ref={labelRef}
            label={`${levelName} name`}
            isLabelHidden
            placeholder="Name"
            isInvalid={labelError !== undefined}
            value={labelField.value}
            onChangeText={labelField.onChange}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={onSubmitLabel}
          />
        </Column>
        <Row>
          <View style={styles.points}>
            <TextField
              ref={pointsRef}
              label={`${levelName} points`}
              isLabelHidden
              keyboardType="decimal-pad"
              selectTextOnFocus
              maxFontSizeMultiplier={1.2}
              isInvalid={pointsError !== undefined}
              value={pointsField.value}
              onChangeText={pointsField.onChange}
            />
          </View>
          <View style={styles.removeButton}>
            <IconButton
              icon={X}
              label={`Remove ${levelName.toLowerCase()}`}
              isDisabled={!canRemove}
              onPress={onRemove}
            />
          </View>
        </Row>
      </Row>
      {errorMessage !== '' && <ErrorText message={errorMessage} style={styles.caption} />}
    </Column>
  );
}

/** The column titles above a list of `LevelRow`. */
export function LevelColumnTitles(): ReactElement {
  return (
    <Row aria-hidden gap="sm" justify="space-between">
      <Text variant="label" color="textSecondary" style={styles.caption}>
        Levels
      </Text>
      <Text variant="label" color="textSecondary" style={[styles.caption, styles.pointsTitle]}>
        Points
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  points: { width: POINTS_FIELD_WIDTH },
  pointsTitle: { minWidth: POINTS_FIELD_WIDTH + SIZES.touchTarget - SPACING.sm },
  removeButton: { marginRight: -SPACING.sm },
  caption: { paddingHorizontal: SPACING.xs },
});
