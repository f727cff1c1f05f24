import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { useDatabase } from '@/components/DatabaseContext';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { useQuery } from '@/components/useQuery';
import { useFormTask } from '@/components/useTask';
import { createClass, updateClass, type ClassDetails } from '@/database/commands/classCommands';
import { observeClasses } from '@/database/queries/classQueries';
import {
  CLASS_COLOR_COUNT,
  schoolClassSchema,
  type SchoolClass,
} from '@/domain/entities/schoolClass';
import { joinDetails } from '@/domain/format/descriptions';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { RowGroup, Section } from '@/ui/Card';
import { CompactHeader } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { SelectRow } from '@/ui/SelectRow';
import { FormTextField } from '@/ui/TextField';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

import { ClassColorPicker } from './ClassColorPicker';

const formSchema = schoolClassSchema.pick({
  name: true,
  term: true,
  section: true,
  colorIndex: true,
});

export function ClassFormScreen({ route }: ScreenProps<'ClassForm'>): ReactElement {
  return (
    <ScreenQueryBoundary query={useQuery(observeClasses)}>
      {(classes) => (
        <ClassForm
          classes={classes}
          editedClass={classes.find(({ id }) => id === route.params.classId)}
        />
      )}
    </ScreenQueryBoundary>
  );
}

function getNewClassDetails(classes: SchoolClass[]): ClassDetails {
  const term = classes.filter(({ archived }) => !archived).at(-1)?.term ?? '';
  return { name: '', term, section: '', colorIndex: classes.length % CLASS_COLOR_COUNT };
}

interface ClassFormProps {
  classes: SchoolClass[];
  editedClass: SchoolClass | undefined;
}

function ClassForm({ classes, editedClass }: ClassFormProps): ReactElement {
  const database = useDatabase();
  const navigation = useAppNavigation();
  const { runTask, isRunning } = useFormTask();
  const [sourceClassId, setSourceClassId] = useState<string | null>(null);
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: editedClass ? formSchema.parse(editedClass) : getNewClassDetails(classes),
  });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  async function saveClass(details: ClassDetails): Promise<void> {
    if (editedClass) {
      await updateClass(database, editedClass.id, details);
      disableDiscardGuard();
      navigation.goBack();
    } else {
      const classId = await createClass(database, details, sourceClassId);
      disableDiscardGuard();
      navigation.replace('ClassDetail', { classId });
    }
  }

  function submitForm(): void {
    // Retry reads the form again, so it includes whatever was typed after the failure.
    runTask(handleSubmit(saveClass), 'The class was not saved.');
  }

  const sourceOptions = [
    { value: null, label: 'My defaults' },
    ...classes.map(({ id, name, term, section }) => ({
      value: id,
      label: name,
      description: joinDetails(term, section),
    })),
  ];

  return (
    <Screen
      header={<CompactHeader title={editedClass ? 'Edit class' : 'Add a class'} />}
      footer={
        <Button
          label={editedClass ? 'Save' : 'Create class'}
          isBusy={isRunning}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Class name"
        placeholder="10B Biology"
        autoCapitalize="words"
        autoFocus={!editedClass}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('term')}
      />
      <FormTextField
        control={control}
        name="term"
        label="Term"
        placeholder="Optional, such as Autumn"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('section')}
      />
      <FormTextField
        control={control}
        name="section"
        label="Section"
        placeholder="Optional, such as Set 2"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Controller
        control={control}
        name="colorIndex"
        render={({ field }) => (
          <ClassColorPicker colorIndex={field.value} onChange={field.onChange} />
        )}
      />
      {!editedClass && classes.length > 0 && (
        <Section
          title="Grading"
          footnote="Copies a class’s categories and grading rules, but no students or marks."
        >
          <RowGroup>
            <SelectRow
              label="Copy settings from"
              options={sourceOptions}
              value={sourceClassId}
              onChange={setSourceClassId}
            />
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
