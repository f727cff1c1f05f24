import { zodResolver } from '@hookform/resolvers/zod';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { useDatabase } from '@/components/DatabaseContext';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { useFormatters } from '@/components/useFormatters';
import { useQuery } from '@/components/useQuery';
import { useFormTask } from '@/components/useTask';
import { updateClass } from '@/database/commands/classCommands';
import { observeClass } from '@/database/queries/classQueries';
import { createDecimalTextSchema } from '@/domain/entities/decimalText';
import { oneDecimalPercentSchema } from '@/domain/entities/fields';
import {
  DEFAULT_GRADE_BOUNDARIES,
  gradeBoundariesSchema,
  type SchoolClass,
} from '@/domain/entities/schoolClass';
import {
  BOUNDARY_GRADE_LABELS,
  GRADING_SYSTEM_NAMES,
  type BoundarySystem,
} from '@/domain/grading/gradingSystems';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import { ErrorText } from '@/ui/ErrorText';
import { FormErrorSummary } from '@/ui/FormErrorSummary';
import { CompactHeader } from '@/ui/Header';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { SIZES, SPACING } from '@/ui/theme';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

const minimumsSchema = z.array(createDecimalTextSchema(oneDecimalPercentSchema));

export function BoundaryEditorScreen({ route }: ScreenProps<'BoundaryEditor'>): ReactElement {
  const { classId, system } = route.params;
  return (
    <ScreenQueryBoundary query={useQuery(observeClass, classId)}>
      {(schoolClass) => <BoundaryForm schoolClass={schoolClass} system={system} />}
    </ScreenQueryBoundary>
  );
}

interface BoundaryFormProps {
  schoolClass: SchoolClass;
  system: BoundarySystem;
}

function BoundaryForm({ schoolClass, system }: BoundaryFormProps): ReactElement {
  const database = useDatabase();
  const navigation = useAppNavigation();
  const { formatNumber } = useFormatters();
  const { runTask, isRunning } = useFormTask();
  const { control, handleSubmit, reset, setFocus, formState } = useForm({
    resolver: zodResolver(
      z.object({ minimums: minimumsSchema.pipe(gradeBoundariesSchema.shape[system]) }),
    ),
    mode: 'onBlur',
    defaultValues: { minimums: schoolClass.gradeBoundaries[system].map(formatNumber) },
  });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  async function saveBoundaries(minimums: number[]): Promise<void> {
    const gradeBoundaries = { ...schoolClass.gradeBoundaries, [system]: minimums };
    await updateClass(database, schoolClass.id, { gradeBoundaries });
    disableDiscardGuard();
    navigation.goBack();
  }

  function fillDefaults(): void {
    const minimums = DEFAULT_GRADE_BOUNDARIES[system].map(formatNumber);
    reset({ minimums }, { keepDefaultValues: true });
  }

  function submitForm(): void {
    runTask(
      handleSubmit(({ minimums }) => saveBoundaries(minimums)),
      'The boundaries were not saved.',
    );
  }

  const grades = BOUNDARY_GRADE_LABELS[system];
  const editableGrades = grades.slice(0, -1);
  const fieldLabels = Object.fromEntries(
    editableGrades.map((grade, index) => [`minimums.${index}`, `Grade ${grade}`]),
  );

  return (
    <Screen
      header={
        <CompactHeader
          title={`${GRADING_SYSTEM_NAMES[system]} boundaries`}
          subtitle={schoolClass.name}
        />
      }
      footer={
        <>
          <FormErrorSummary control={control} fieldLabels={fieldLabels} />
          <Button label="Save boundaries" isBusy={isRunning} onPress={submitForm} />
        </>
      }
    >
      <Notice message="The defaults are only a starting point. Boundaries change by subject and year, so enter the lowest percentage for each grade from your exam board or school." />
      <RowGroup>
        {editableGrades.map((grade, index) => (
          <BoundaryRow
            key={grade}
            control={control}
            grade={grade}
            index={index}
            onNext={
              index + 1 < editableGrades.length
                ? () => setFocus(`minimums.${index + 1}`)
                : undefined
            }
          />
        ))}
        <Row gap="md" justify="space-between" style={styles.row}>
          <Text variant="headline">Grade {grades.at(-1)}</Text>
          <Text color="textSecondary">Anything lower</Text>
        </Row>
      </RowGroup>
      <Button
        label="Use the defaults"
        icon={RotateCcw}
        variant="secondary"
        onPress={fillDefaults}
      />
    </Screen>
  );
}

interface BoundaryRowProps {
  control: Control<{ minimums: string[] }, unknown, { minimums: number[] }>;
  grade: string;
  index: number;
  /** Focuses the next row; `undefined` for the last. */
  onNext: (() => void) | undefined;
}

function BoundaryRow({ control, grade, index, onNext }: BoundaryRowProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
    // A change can also invalidate, or correct, the next row.
  } = useController({ control, name: `minimums.${index}`, rules: { deps: 'minimums' } });
  return (
    <Column gap="xs" style={styles.row}>
      <Row gap="md">
        <Column isFlexible>
          <Text variant="headline">Grade {grade}</Text>
        </Column>
        <Text aria-hidden color="textSecondary" maxFontSizeMultiplier={1.2}>
          from
        </Text>
        <View style={styles.field}>
          <TextField
            ref={ref}
            label={`Grade ${grade} from`}
            isLabelHidden
            suffix="%"
            keyboardType="decimal-pad"
            returnKeyType={onNext ? 'next' : 'done'}
            submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={onNext}
            selectTextOnFocus
            maxFontSizeMultiplier={1.3}
            isInvalid={error !== undefined}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
          />
        </View>
      </Row>
      {error?.message !== undefined && <ErrorText message={error.message} style={styles.error} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.row, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  field: { width: 112 },
  error: { textAlign: 'right' },
});
