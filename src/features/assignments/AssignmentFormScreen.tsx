import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';

import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { useFormatters } from '@/components/useFormatters';
import { useQuery } from '@/components/useQuery';
import { observeClassRecords } from '@/database/queries/classQueries';
import type { Assignment } from '@/domain/entities/assignment';
import type { ClassRecords } from '@/domain/entities/classRecords';
import type { Rubric } from '@/domain/entities/rubric';
import { gradingSystemSchema } from '@/domain/entities/schoolClass';
import { parseDecimal } from '@/domain/format/numbers';
import { GRADING_SYSTEM_NAMES } from '@/domain/grading/gradingSystems';
import { getRubricMaximum } from '@/domain/rubrics/rubricScore';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { RowGroup, Section } from '@/ui/Card';
import { CompactHeader } from '@/ui/Header';
import { ListRow, SwitchRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { SelectRow } from '@/ui/SelectRow';
import { FormTextField } from '@/ui/TextField';

import { DueDateField } from './DueDateField';
import { RubricField } from './RubricField';
import { useAssignmentForm } from './useAssignmentForm';

const GRADING_SYSTEM_OPTIONS = gradingSystemSchema.options.map((value) => ({
  value,
  label: GRADING_SYSTEM_NAMES[value],
}));

export function AssignmentFormScreen({ route }: ScreenProps<'AssignmentForm'>): ReactElement {
  const { classId, assignmentId } = route.params;
  const query = useQuery(observeClassRecords, classId);
  const editedAssignment = query.data?.assignments.find(({ id }) => id === assignmentId);
  const isDeleted = query.status === 'ready' && assignmentId !== undefined && !editedAssignment;
  return (
    <ScreenQueryBoundary query={isDeleted ? { status: 'ready', data: null } : query}>
      {(records) => <AssignmentForm records={records} editedAssignment={editedAssignment} />}
    </ScreenQueryBoundary>
  );
}

interface AssignmentFormProps {
  records: ClassRecords;
  editedAssignment: Assignment | undefined;
}

function AssignmentForm({ records, editedAssignment }: AssignmentFormProps): ReactElement {
  const { schoolClass, categories, marks } = records;
  const navigation = useAppNavigation();
  const { formatNumber } = useFormatters();
  const { form, submitForm, isSaving } = useAssignmentForm(records, editedAssignment);
  const { control } = form;
  const [maxPointsText, rubric] = useWatch({ control, name: ['maxPoints', 'rubric'] });
  const maxPoints = parseDecimal(maxPointsText);
  const hasScores = marks.some(
    ({ assignmentId, rawScore }) => assignmentId === editedAssignment?.id && rawScore !== null,
  );
  const canRescale = hasScores && maxPoints !== editedAssignment?.maxPoints;

  function selectRubric(selectedRubric: Rubric | null): void {
    form.setValue('rubric', selectedRubric, { shouldDirty: true });
    const isMaximumChosen =
      editedAssignment !== undefined || form.getFieldState('maxPoints').isDirty;
    if (selectedRubric && !isMaximumChosen) {
      form.resetField('maxPoints', {
        defaultValue: formatNumber(getRubricMaximum(selectedRubric)),
      });
    }
  }

  function describeRubric(): string {
    if (rubric === null) return 'With a rubric, you mark each criterion in one tap.';
    const rubricMaximum = getRubricMaximum(rubric);
    const copyNote = 'The assignment keeps its own copy of the rubric.';
    return maxPoints === null || maxPoints === rubricMaximum
      ? copyNote
      : `${copyNote} Totals out of ${formatNumber(rubricMaximum)} are scaled to ${formatNumber(maxPoints)}.`;
  }

  const classSystemOption = {
    value: null,
    label: 'Same as class',
    description: GRADING_SYSTEM_NAMES[schoolClass.gradingSystem],
  };

  return (
    <Screen
      header={
        <CompactHeader
          title={editedAssignment ? 'Edit assignment' : 'Add an assignment'}
          subtitle={schoolClass.name}
        />
      }
      footer={
        <Button
          label={editedAssignment ? 'Save' : 'Create assignment'}
          isBusy={isSaving}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Photosynthesis quiz"
        autoFocus={!editedAssignment}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('maxPoints')}
      />
      <FormTextField
        control={control}
        name="maxPoints"
        label="Maximum points"
        inputMode="decimal"
        selectTextOnFocus
      />
      {canRescale && (
        <RowGroup>
          <Controller
            control={control}
            name="isRescaleRequested"
            render={({ field }) => (
              <SwitchRow
                title="Rescale existing scores"
                subtitle={
                  field.value
                    ? 'Scores change to keep their percentages'
                    : 'Typed scores stay, so their percentages change'
                }
                isOn={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </RowGroup>
      )}
      <RowGroup>
        <Controller
          control={control}
          name="categoryId"
          render={({ field }) => (
            <SelectRow
              label="Category"
              options={categories.map(({ id, name }) => ({ value: id, label: name }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="dueDate"
          render={({ field }) => <DueDateField dueDate={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={control}
          name="gradingSystem"
          render={({ field }) => (
            <SelectRow
              label="Grading system"
              options={[classSystemOption, ...GRADING_SYSTEM_OPTIONS]}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </RowGroup>
      <Section footnote={describeRubric()}>
        <RowGroup>
          <RubricField
            rubric={rubric}
            savedRubric={editedAssignment?.rubric ?? null}
            onChange={selectRubric}
          />
          <ListRow
            title="Manage rubrics"
            titleColor="accent"
            hasChevron
            onPress={() => navigation.navigate('RubricList')}
          />
        </RowGroup>
      </Section>
      <FormTextField
        control={control}
        name="answerKey"
        label="Answer key"
        placeholder="Optional: the answers, and what earns each point"
        hint="The AI marks scanned pages against this. It is sent only when you scan."
        multiline
      />
    </Screen>
  );
}
