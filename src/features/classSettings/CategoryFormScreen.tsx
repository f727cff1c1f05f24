import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { useDatabase } from '@/components/DatabaseContext';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { useFormatters } from '@/components/useFormatters';
import { useQuery } from '@/components/useQuery';
import { useFormTask } from '@/components/useTask';
import {
  createCategory,
  updateCategory,
  type CategoryDetails,
} from '@/database/commands/categoryCommands';
import { observeClassStructure } from '@/database/queries/classQueries';
import {
  computeNormalizedWeightPct,
  computeTotalWeightPct,
  suggestWeightPct,
} from '@/domain/categories/categoryWeights';
import type { ClassStructure } from '@/domain/entities/classRecords';
import { LIMITS } from '@/domain/limits';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { RowGroup, Section } from '@/ui/Card';
import { CompactHeader } from '@/ui/Header';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Stepper } from '@/ui/Stepper';
import { FormTextField } from '@/ui/TextField';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

import { createCategoryFormSchema, weightTextSchema } from './categoryFormSchema';
import { DeleteCategoryButton } from './DeleteCategoryButton';

export function CategoryFormScreen({ route }: ScreenProps<'CategoryForm'>): ReactElement {
  const { classId, categoryId } = route.params;
  return (
    <ScreenQueryBoundary query={useQuery(observeClassStructure, classId)}>
      {(structure) => <CategoryForm structure={structure} categoryId={categoryId} />}
    </ScreenQueryBoundary>
  );
}

interface CategoryFormProps {
  structure: ClassStructure;
  categoryId: string | undefined;
}

function CategoryForm({ structure, categoryId }: CategoryFormProps): ReactElement {
  const { schoolClass, categories, assignments } = structure;
  const editedCategory = categories.find(({ id }) => id === categoryId);
  const otherCategories = categories.filter(({ id }) => id !== categoryId);
  const database = useDatabase();
  const navigation = useAppNavigation();
  const { formatNumber } = useFormatters();
  const { runTask, isRunning } = useFormTask();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(createCategoryFormSchema(otherCategories)),
    defaultValues: {
      name: editedCategory?.name ?? '',
      weightPct: formatNumber(editedCategory?.weightPct ?? suggestWeightPct(categories)),
      dropLowest: editedCategory?.dropLowest ?? 0,
    },
  });
  const weightText = useWatch({ control, name: 'weightPct' });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  function closeForm(): void {
    disableDiscardGuard();
    navigation.goBack();
  }

  async function saveCategory(details: CategoryDetails): Promise<void> {
    if (categoryId === undefined) await createCategory(database, schoolClass.id, details);
    else await updateCategory(database, categoryId, details);
    closeForm();
  }

  function describeWeight(): string | undefined {
    const weightPct = weightTextSchema.safeParse(weightText).data;
    if (weightPct === undefined) return undefined;
    if (weightPct === 0) return 'Its marks will not count towards the overall grade.';
    const weights = [...otherCategories, { weightPct }];
    const totalPct = computeTotalWeightPct(weights);
    if (totalPct === 100) return 'The weights add up to 100%.';
    const normalizedPct = computeNormalizedWeightPct({ weightPct }, weights);
    return `The weights add up to ${formatNumber(totalPct)}%, so this counts for ${formatNumber(normalizedPct)}% of the overall grade.`;
  }

  function submitForm(): void {
    runTask(handleSubmit(saveCategory), 'The category was not saved.');
  }

  const isNew = categoryId === undefined;

  return (
    <Screen
      header={
        <CompactHeader
          title={isNew ? 'New category' : 'Edit category'}
          subtitle={schoolClass.name}
        />
      }
      footer={
        <Button label={isNew ? 'Add category' : 'Save'} isBusy={isRunning} onPress={submitForm} />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Category name"
        placeholder="Such as Tests or Homework"
        autoFocus={isNew}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('weightPct')}
      />
      <FormTextField
        control={control}
        name="weightPct"
        label="Weight"
        suffix="%"
        keyboardType="decimal-pad"
        returnKeyType="done"
        selectTextOnFocus
        hint={describeWeight()}
      />
      <Section footnote="Leaves out this many of each student’s weakest marks in the category. At least one mark always counts.">
        <RowGroup>
          <ListRow
            title="Drop lowest"
            trailing={
              <Controller
                control={control}
                name="dropLowest"
                render={({ field: { value, onChange } }) => (
                  <Stepper
                    label="drop lowest"
                    value={value}
                    valueText={value === 0 ? 'None' : String(value)}
                    maximum={LIMITS.assignmentsPerClass}
                    onChange={onChange}
                  />
                )}
              />
            }
          />
        </RowGroup>
      </Section>
      {editedCategory && (
        <DeleteCategoryButton
          category={editedCategory}
          otherCategories={otherCategories}
          assignmentCount={assignments.filter((item) => item.categoryId === categoryId).length}
          onDeleted={closeForm}
        />
      )}
    </Screen>
  );
}
