import { zodResolver } from '@hookform/resolvers/zod';
import { sum } from 'd3-array';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useFieldArray, useForm, useWatch, type FieldErrors } from 'react-hook-form';

import { AiIconButton } from '@/components/ai/AiIconButton';
import { useDatabase } from '@/components/DatabaseContext';
import { useSettings } from '@/components/SettingsProvider';
import { useFormatters } from '@/components/useFormatters';
import { useFormTask } from '@/components/useTask';
import type { Assignment } from '@/domain/entities/assignment';
import type { Rubric } from '@/domain/entities/rubric';
import { joinDetails } from '@/domain/format/descriptions';
import { formatCount } from '@/domain/format/numbers';
import { LIMITS } from '@/domain/limits';
import type { RubricRevision } from '@/domain/rubrics/planRubricRevision';
import { useAppNavigation } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { ErrorText } from '@/ui/ErrorText';
import { CompactHeader } from '@/ui/Header';
import type { MenuItem } from '@/ui/MenuSheet';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { FormTextField } from '@/ui/TextField';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

import { CriterionCard } from './CriterionCard';
import {
  convertToFormValues,
  createCriterionValues,
  criterionFormSchema,
  getTypedMaximum,
  rubricFormSchema,
  type CriterionFormValues,
  type RubricFormValues,
} from './rubricFormValues';

const TITLES = { blank: 'New rubric', stored: 'Edit rubric', draft: 'Review the draft' };

export interface RubricFormProps {
  initialRubric: Rubric;
  source: keyof typeof TITLES;
  /** The assignment that owns the rubric; `undefined` for a reusable one. */
  assignment?: Assignment;
  /** Resolves to false if the teacher cancelled, which keeps the form open. */
  onSave: (revision: RubricRevision) => Promise<boolean>;
  /** Displayed below the criteria. */
  children?: ReactNode;
}

function getInvalidIds(criteria: CriterionFormValues[]): string[] {
  return criteria
    .filter((item) => !criterionFormSchema.safeParse(item).success)
    .map(({ id }) => id);
}

export function RubricForm(props: RubricFormProps): ReactElement {
  const { initialRubric, source, assignment, onSave, children } = props;
  const isDraft = source === 'draft';
  const database = useDatabase();
  const navigation = useAppNavigation();
  const { isAiEnabled } = useSettings();
  const { decimalSeparator } = useServices().locale;
  const { runTask, isRunning } = useFormTask();
  const { control, handleSubmit, getValues, setFocus, trigger, formState } = useForm({
    resolver: zodResolver(rubricFormSchema),
    defaultValues: convertToFormValues(initialRubric, decimalSeparator),
  });
  const { fields, append, remove, move } = useFieldArray({ control, name: 'criteria' });
  const criteria = useWatch({ control, name: 'criteria' });
  const [expandedIds, setExpandedIds] = useState(() => getInvalidIds(criteria));
  const disableDiscardGuard = useDiscardGuard(isDraft || formState.isDirty);

  // One field can make another valid, and a draft can be invalid before any edit.
  const areErrorsVisible = isDraft || formState.isSubmitted;
  useEffect(() => {
    if (areErrorsVisible) void trigger();
  }, [areErrorsVisible, criteria, trigger]);

  async function saveRevision(revision: RubricRevision): Promise<void> {
    if (!(await onSave(revision))) return;
    disableDiscardGuard();
    navigation.goBack();
  }

  function submitForm(): void {
    runTask(
      handleSubmit(saveRevision, () => setExpandedIds(getInvalidIds(getValues('criteria')))),
      'The rubric was not saved.',
    );
  }

  function addCriterion(): void {
    const criterion = createCriterionValues(database.generateId(), criteria.at(-1)?.levels ?? []);
    setExpandedIds([criterion.id]);
    append(criterion, { focusName: `criteria.${criteria.length}.name` });
  }

  function toggleCriterion(id: string): void {
    setExpandedIds((ids) => (ids.includes(id) ? ids.filter((item) => item !== id) : [...ids, id]));
  }

  function createMenuItems(index: number): MenuItem[] {
    return [
      {
        label: 'Move up',
        icon: ArrowUp,
        isDisabled: index === 0,
        onPress: () => move(index, index - 1),
      },
      {
        label: 'Move down',
        icon: ArrowDown,
        isDisabled: index === fields.length - 1,
        onPress: () => move(index, index + 1),
      },
      {
        label: 'Remove criterion',
        icon: Trash2,
        isDestructive: true,
        isDisabled: fields.length === 1,
        onPress: () => remove(index),
      },
    ];
  }

  const builderButton = isAiEnabled && source === 'blank' && (
    <AiIconButton
      icon={Sparkles}
      label="Draft with AI"
      isDisabled={isRunning}
      variant="tinted"
      onPress={() => navigation.replace('RubricBuilder', { assignmentId: assignment?.id })}
    />
  );
  const footer = (
    <>
      <RubricStatus criteria={criteria} errors={formState.errors} assignment={assignment} />
      <Button
        label={isDraft ? 'Approve and save' : 'Save rubric'}
        isBusy={isRunning}
        onPress={submitForm}
      />
    </>
  );
  const isAtLimit = fields.length >= LIMITS.criteriaPerRubric;
  const isFirstExpanded = expandedIds.some((id) => id === criteria[0]?.id);

  return (
    <Screen
      header={
        <CompactHeader
          title={TITLES[source]}
          subtitle={assignment?.title}
          actions={builderButton}
        />
      }
      footer={footer}
    >
      {isDraft && (
        <Notice
          icon={Sparkles}
          message="Drafted by AI. Tap a criterion to change it. Nothing is saved until you approve."
        />
      )}
      <FormTextField
        control={control}
        name="title"
        label="Rubric title"
        placeholder="Such as Lab report"
        returnKeyType={isFirstExpanded ? 'next' : 'done'}
        submitBehavior={isFirstExpanded ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={isFirstExpanded ? () => setFocus('criteria.0.name') : undefined}
      />
      {fields.map((field, index) => {
        const criterion = criteria[index];
        return (
          criterion && (
            <CriterionCard
              key={field.id}
              control={control}
              setFocus={setFocus}
              index={index}
              criterion={criterion}
              errors={formState.errors.criteria?.[index]}
              menuItems={createMenuItems(index)}
              isExpanded={expandedIds.includes(criterion.id)}
              onToggle={() => toggleCriterion(criterion.id)}
            />
          )
        );
      })}
      <Button
        label={isAtLimit ? `Up to ${LIMITS.criteriaPerRubric} criteria` : 'Add a criterion'}
        icon={Plus}
        variant="tinted"
        isDisabled={isAtLimit}
        onPress={addCriterion}
      />
      {children}
    </Screen>
  );
}

interface RubricStatusProps {
  criteria: CriterionFormValues[];
  errors: FieldErrors<RubricFormValues>;
  assignment: Assignment | undefined;
}

/** The running total, or else what prevents saving. */
function RubricStatus({ criteria, errors, assignment }: RubricStatusProps): ReactElement {
  const { formatNumber } = useFormatters();
  if (errors.title || errors.criteria) {
    const message = errors.criteria?.root?.message ?? errors.criteria?.message;
    return (
      <ErrorText message={message ?? 'Some fields need fixing.'} variant="label" align="center" />
    );
  }
  const totalPoints = sum(criteria, getTypedMaximum);
  const isScaled = assignment !== undefined && assignment.maxPoints !== totalPoints;
  return (
    <Text variant="label" color="textSecondary" align="center">
      {joinDetails(
        formatCount(criteria.length, 'criterion', 'criteria'),
        `Out of ${formatNumber(totalPoints)}`,
        isScaled && `Scaled to ${formatNumber(assignment.maxPoints)}`,
      )}
    </Text>
  );
}
