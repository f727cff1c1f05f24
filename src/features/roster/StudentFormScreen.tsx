import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useDatabase } from '@/components/DatabaseContext';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { useQuery } from '@/components/useQuery';
import { useFormTask } from '@/components/useTask';
import { updateStudent, type StudentDetails } from '@/database/commands/studentCommands';
import { observeStudentProfile, type StudentProfile } from '@/database/queries/studentQueries';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { FormErrorSummary } from '@/ui/FormErrorSummary';
import { CompactHeader } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { FormTextField } from '@/ui/TextField';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

import { LinkedRecords } from './LinkedRecords';
import { createStudentFormSchema } from './studentFormSchema';

const FIELD_LABELS = {
  displayName: 'Name',
  label: 'Label',
  externalId: 'Student ID or email',
};

export function StudentFormScreen({ route }: ScreenProps<'StudentForm'>): ReactElement {
  return (
    <ScreenQueryBoundary query={useQuery(observeStudentProfile, route.params.studentId)}>
      {(profile) => <StudentForm {...profile} />}
    </ScreenQueryBoundary>
  );
}

function StudentForm({ student, classmates, linkedEnrollments }: StudentProfile): ReactElement {
  const database = useDatabase();
  const navigation = useAppNavigation();
  const { runTask, isRunning } = useFormTask();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(createStudentFormSchema(student, classmates)),
    defaultValues: {
      displayName: student.displayName,
      label: student.label,
      externalId: student.externalId ?? '',
    },
  });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  async function saveStudent(details: StudentDetails): Promise<void> {
    await updateStudent(database, student.id, details);
    disableDiscardGuard();
    navigation.goBack();
  }

  function submitForm(): void {
    runTask(handleSubmit(saveStudent), 'The student was not saved.');
  }

  return (
    <Screen
      header={<CompactHeader title="Edit student" />}
      footer={
        <>
          <FormErrorSummary control={control} fieldLabels={FIELD_LABELS} />
          <Button label="Save" isBusy={isRunning} onPress={submitForm} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="displayName"
        label={FIELD_LABELS.displayName}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('label')}
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="label"
        label={FIELD_LABELS.label}
        placeholder="Optional"
        hint="Tells apart students with the same name. It appears on printouts too."
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('externalId')}
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="externalId"
        label={FIELD_LABELS.externalId}
        placeholder="Optional"
        hint="Matches this student when you export to your school system."
        keyboardType="email-address"
        autoCapitalize="none"
        returnKeyType="done"
        onSubmitEditing={submitForm}
        autoCorrect={false}
      />
      <LinkedRecords student={student} linkedEnrollments={linkedEnrollments} />
    </Screen>
  );
}
