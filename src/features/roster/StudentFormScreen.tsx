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
import { CompactHeader } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { FormTextField } from '@/ui/TextField';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

import { LinkedRecords } from './LinkedRecords';
import { createStudentFormSchema } from './studentFormSchema';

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
  const { control, handleSubmit, formState } = useForm({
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
      footer={<Button label="Save" isBusy={isRunning} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="label"
        label="Label"
        placeholder="Optional"
        hint="Tells apart students with the same name. It appears on printouts too."
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="externalId"
        label="Student ID or email"
        placeholder="Optional"
        hint="Matches this student when you export to your school system."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <LinkedRecords student={student} linkedEnrollments={linkedEnrollments} />
    </Screen>
  );
}
