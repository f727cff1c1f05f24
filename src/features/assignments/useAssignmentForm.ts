import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { useCurrentDate } from '@/components/CurrentDateProvider';
import { useDatabase } from '@/components/DatabaseContext';
import { useFormatters } from '@/components/useFormatters';
import { useFormTask } from '@/components/useTask';
import { createAssignment, updateAssignment } from '@/database/commands/assignmentCommands';
import { getNewAssignmentDetails } from '@/domain/assignments/getNewAssignmentDetails';
import {
  assignmentDetailsSchema,
  type Assignment,
  type AssignmentDetails,
} from '@/domain/entities/assignment';
import type { ClassRecords } from '@/domain/entities/classRecords';
import { createDecimalTextSchema } from '@/domain/entities/decimalText';
import { useAppNavigation } from '@/navigation/routes';
import { useConfirmation } from '@/ui/ConfirmationProvider';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

import { describeScoringChange } from './describeScoringChange';

const formSchema = assignmentDetailsSchema.extend({
  maxPoints: createDecimalTextSchema(assignmentDetailsSchema.shape.maxPoints),
  isRescaleRequested: z.boolean(),
});
type FormValues = z.output<typeof formSchema>;

interface AssignmentFormControls {
  form: UseFormReturn<z.input<typeof formSchema>, unknown, FormValues>;
  submitForm: () => void;
  isSaving: boolean;
}

/** Holds the form's values, and saves them after any confirmation that their effect on marks needs. */
export function useAssignmentForm(
  records: ClassRecords,
  editedAssignment: Assignment | undefined,
): AssignmentFormControls {
  const database = useDatabase();
  const navigation = useAppNavigation();
  const currentDate = useCurrentDate();
  const requestConfirmation = useConfirmation();
  const { formatNumber } = useFormatters();
  const { runTask, isRunning } = useFormTask();
  const initialDetails = editedAssignment ?? getNewAssignmentDetails(records, currentDate);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      ...initialDetails,
      maxPoints: formatNumber(initialDetails.maxPoints),
      isRescaleRequested: false,
    },
  });
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);

  async function saveNewAssignment(details: AssignmentDetails): Promise<void> {
    const assignmentId = await createAssignment(database, records.schoolClass.id, details);
    disableDiscardGuard();
    navigation.replace('AssignmentDetail', { assignmentId });
  }

  async function saveEdits(
    before: Assignment,
    after: AssignmentDetails,
    isRescaleRequested: boolean,
  ): Promise<void> {
    const marks = records.marks.filter(({ assignmentId }) => assignmentId === before.id);
    const prompt = describeScoringChange(
      { marks, before, after, isRescaleRequested },
      formatNumber,
    );
    if (prompt && !(await requestConfirmation({ ...prompt, cancelLabel: 'Keep editing' }))) return;
    await updateAssignment(database, before.id, after, { shouldRescale: prompt?.shouldRescale });
    disableDiscardGuard();
    navigation.goBack();
  }

  function saveValues({ isRescaleRequested, ...details }: FormValues): Promise<void> {
    return editedAssignment
      ? saveEdits(editedAssignment, details, isRescaleRequested)
      : saveNewAssignment(details);
  }

  function submitForm(): void {
    // Retry reads the form again, so it includes whatever was typed after the failure.
    runTask(form.handleSubmit(saveValues), 'The assignment was not saved.');
  }

  return { form, submitForm, isSaving: isRunning };
}
