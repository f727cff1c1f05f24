import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { useDatabase } from '@/components/DatabaseContext';
import { GradingSystemRow } from '@/components/GradingSystemRow';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { useFormatters } from '@/components/useFormatters';
import { useQuery } from '@/components/useQuery';
import { useFormTask } from '@/components/useTask';
import { updateClass } from '@/database/commands/classCommands';
import { observeClassStructure } from '@/database/queries/classQueries';
import type { Assignment } from '@/domain/entities/assignment';
import type { ClassStructure } from '@/domain/entities/classRecords';
import { createDecimalTextSchema } from '@/domain/entities/decimalText';
import {
  schoolClassSchema,
  type GradingRules,
  type GradingSystem,
} from '@/domain/entities/schoolClass';
import {
  GRADING_SYSTEM_NAMES,
  isBoundarySystem,
  type BoundarySystem,
} from '@/domain/grading/gradingSystems';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { Card, RowGroup, Section } from '@/ui/Card';
import type { ChoiceProps } from '@/ui/choice';
import { FormErrorSummary } from '@/ui/FormErrorSummary';
import { CompactHeader } from '@/ui/Header';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { ChoiceList } from '@/ui/SelectRow';
import { Column, Row } from '@/ui/Stack';
import { FormTextField } from '@/ui/TextField';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

import { LatePenaltyExample } from './LatePenaltyExample';

const { shape } = schoolClassSchema;

const formSchema = schoolClassSchema.pick({ gradingSystem: true, retakeRule: true }).extend({
  thresholdPct: createDecimalTextSchema(shape.thresholdPct),
  latePenaltyPctPerDay: createDecimalTextSchema(shape.latePenaltyPctPerDay),
  latePenaltyCapPct: createDecimalTextSchema(shape.latePenaltyCapPct),
});

const penaltySchema = formSchema.pick({ latePenaltyPctPerDay: true, latePenaltyCapPct: true });

const RETAKE_OPTIONS: ChoiceProps<GradingRules['retakeRule']>['options'] = [
  { value: 'highest', label: 'Highest attempt', description: 'A retake can only help.' },
  { value: 'latest', label: 'Latest attempt', description: 'A retake replaces the earlier score.' },
  { value: 'average', label: 'Average of attempts', description: 'Every scored attempt counts.' },
];

const FIELD_LABELS = {
  thresholdPct: 'Flag students below',
  latePenaltyPctPerDay: 'Penalty a day',
  latePenaltyCapPct: 'Penalty cap',
};

const PERCENT_FIELD_PROPS = {
  suffix: '%',
  keyboardType: 'decimal-pad',
  selectTextOnFocus: true,
} as const;

/** Returns the systems with a boundary table that the class or one of `assignments` uses. */
function getBoundarySystems(
  classSystem: GradingSystem,
  assignments: Assignment[],
): BoundarySystem[] {
  const overrides = assignments.flatMap((assignment) => assignment.gradingSystem ?? []);
  return [...new Set([classSystem, ...overrides])].filter(isBoundarySystem);
}

export function ClassSettingsScreen({ route }: ScreenProps<'ClassSettings'>): ReactElement {
  return (
    <ScreenQueryBoundary query={useQuery(observeClassStructure, route.params.classId)}>
      {(structure) => <ClassSettingsForm structure={structure} />}
    </ScreenQueryBoundary>
  );
}

function ClassSettingsForm({ structure }: { structure: ClassStructure }): ReactElement {
  const { schoolClass, assignments } = structure;
  const classId = schoolClass.id;
  const database = useDatabase();
  const navigation = useAppNavigation();
  const { formatNumber } = useFormatters();
  const { runTask, isRunning } = useFormTask();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onTouched',
    defaultValues: {
      gradingSystem: schoolClass.gradingSystem,
      retakeRule: schoolClass.retakeRule,
      thresholdPct: formatNumber(schoolClass.thresholdPct),
      latePenaltyPctPerDay: formatNumber(schoolClass.latePenaltyPctPerDay),
      latePenaltyCapPct: formatNumber(schoolClass.latePenaltyCapPct),
    },
  });
  const [gradingSystem, latePenaltyPctPerDay, latePenaltyCapPct] = useWatch({
    control,
    name: ['gradingSystem', 'latePenaltyPctPerDay', 'latePenaltyCapPct'],
  });
  const penalty = penaltySchema.safeParse({ latePenaltyPctPerDay, latePenaltyCapPct }).data;
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  async function saveSettings(fields: z.output<typeof formSchema>): Promise<void> {
    await updateClass(database, classId, fields);
    disableDiscardGuard();
    navigation.goBack();
  }

  function submitForm(): void {
    runTask(handleSubmit(saveSettings), 'The settings were not saved.');
  }

  return (
    <Screen
      header={<CompactHeader title="Class settings" subtitle={schoolClass.name} />}
      footer={
        <>
          <FormErrorSummary control={control} fieldLabels={FIELD_LABELS} />
          <Button label="Save" isBusy={isRunning} onPress={submitForm} />
        </>
      }
    >
      <RowGroup>
        <Controller
          control={control}
          name="gradingSystem"
          render={({ field: { value, onChange } }) => (
            <GradingSystemRow value={value} onChange={onChange} />
          )}
        />
        {getBoundarySystems(gradingSystem, assignments).map((system) => (
          <ListRow
            key={system}
            title={`${GRADING_SYSTEM_NAMES[system]} boundaries`}
            subtitle={
              system === gradingSystem
                ? 'The percentage that each grade needs'
                : 'For assignments graded this way'
            }
            hasChevron
            onPress={() => navigation.navigate('BoundaryEditor', { classId, system })}
          />
        ))}
      </RowGroup>
      <FormTextField
        control={control}
        name="thresholdPct"
        label={FIELD_LABELS.thresholdPct}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('latePenaltyPctPerDay')}
        hint="Insights lists anyone whose overall grade is lower."
        {...PERCENT_FIELD_PROPS}
      />
      <Section title="Late work">
        <Card>
          <Row gap="md" align="flex-start">
            <Column isFlexible>
              <FormTextField
                control={control}
                name="latePenaltyPctPerDay"
                label={FIELD_LABELS.latePenaltyPctPerDay}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => setFocus('latePenaltyCapPct')}
                {...PERCENT_FIELD_PROPS}
              />
            </Column>
            <Column isFlexible>
              <FormTextField
                control={control}
                name="latePenaltyCapPct"
                label={FIELD_LABELS.latePenaltyCapPct}
                returnKeyType="done"
                {...PERCENT_FIELD_PROPS}
              />
            </Column>
          </Row>
          <LatePenaltyExample rules={penalty && { ...schoolClass, ...penalty }} />
        </Card>
      </Section>
      <Section title="Which retake counts" footnote="Attempts are compared after late penalties.">
        <Controller
          control={control}
          name="retakeRule"
          render={({ field: { value, onChange } }) => (
            <ChoiceList options={RETAKE_OPTIONS} value={value} onChange={onChange} />
          )}
        />
      </Section>
    </Screen>
  );
}
