import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import type { AiFailure } from '@/ai/AiClient';
import { requestRubricDraft, type RubricDraft } from '@/ai/requestRubricDraft';
import { AiButton } from '@/components/ai/AiButton';
import { AiFailureNotice, AiFailureScreen } from '@/components/ai/AiFailureViews';
import { isAiUnavailable } from '@/components/ai/useAiAvailability';
import { useAiEntryStatus } from '@/components/ai/useAiEntryStatus';
import { useAiRequest } from '@/components/ai/useAiRequest';
import { useDatabase } from '@/components/DatabaseContext';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { useFormatters } from '@/components/useFormatters';
import { useQuery } from '@/components/useQuery';
import { observeAssignmentRecords } from '@/database/queries/assignmentQueries';
import type { Assignment } from '@/domain/entities/assignment';
import { textSchema } from '@/domain/entities/fields';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { RowGroup, Section } from '@/ui/Card';
import { CompactHeader } from '@/ui/Header';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { FormTextField } from '@/ui/TextField';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

const formSchema = z.object({ description: textSchema.trim().min(1, 'Describe the work first.') });

const EXAMPLES = [
  {
    title: 'Lab report',
    description:
      'A Year 10 lab report: method, results, analysis and conclusion, with four levels each.',
  },
  {
    title: 'Persuasive essay',
    description: 'A persuasive essay for 14-year-olds: argument, evidence, structure and accuracy.',
  },
  {
    title: 'Presentation',
    description: 'A five-minute presentation: content, delivery and answering questions.',
  },
];

export function RubricBuilderScreen({ route }: ScreenProps<'RubricBuilder'>): ReactElement {
  const { assignmentId } = route.params;
  return assignmentId === undefined ? (
    <RubricBuilder />
  ) : (
    <AssignmentBuilder assignmentId={assignmentId} />
  );
}

function AssignmentBuilder({ assignmentId }: { assignmentId: string }): ReactElement {
  return (
    <ScreenQueryBoundary query={useQuery(observeAssignmentRecords, assignmentId)}>
      {({ assignment }) => <RubricBuilder assignment={assignment} />}
    </ScreenQueryBoundary>
  );
}

function RubricBuilder({ assignment }: { assignment?: Assignment }): ReactElement {
  const assignmentId = assignment?.id;
  const database = useDatabase();
  const navigation = useAppNavigation();
  const { formatNumber } = useFormatters();
  const { status, checkAgain } = useAiEntryStatus();
  const sendAiRequest = useAiRequest(assignment?.classId ?? null);
  const [failure, setFailure] = useState<AiFailure>();
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { description: '' },
  });
  const { isDirty, isSubmitting } = formState;
  const disableDiscardGuard = useDiscardGuard(isDirty);

  function openDraft({ title, criteria }: RubricDraft): void {
    const draft = {
      id: database.generateId(),
      title,
      criteria: criteria.map((criterion) => ({ ...criterion, id: database.generateId() })),
    };
    disableDiscardGuard();
    navigation.replace('RubricEditor', { assignmentId, draft });
  }

  const submitForm = handleSubmit(async ({ description }) => {
    Keyboard.dismiss();
    setFailure(undefined);
    const outcome = await sendAiRequest((context) =>
      requestRubricDraft(context, { description, maxPoints: assignment?.maxPoints }),
    );
    if (outcome.ok) openDraft(outcome.value);
    else setFailure(outcome.failure);
  });

  const header = <CompactHeader title="Draft a rubric" subtitle={assignment?.title} />;
  const manualAction = {
    label: 'Write it myself',
    onPress: () => navigation.replace('RubricEditor', { assignmentId }),
  };

  // A typed description stays visible if AI is switched off in another tab.
  if (isAiUnavailable(status) && !isDirty) {
    return (
      <AiFailureScreen
        header={header}
        failure={status}
        taskKind="draft"
        manualAction={manualAction}
        onRetry={checkAgain}
      />
    );
  }

  const totalHint = assignment
    ? `The draft aims for a total of ${formatNumber(assignment.maxPoints)}. `
    : '';
  return (
    <Screen
      header={header}
      footer={
        <AiButton
          label={isSubmitting ? 'Drafting…' : 'Draft rubric'}
          isBusy={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      {failure && (
        <AiFailureNotice
          failure={failure}
          taskKind="draft"
          manualAction={manualAction}
          onRetry={submitForm}
        />
      )}
      <FormTextField
        control={control}
        name="description"
        label="Describe the work"
        placeholder="The task, the age group and what you are looking for"
        hint={`${totalHint}Your description is sent with students’ names replaced. You can edit the draft before it is saved.`}
        multiline
        editable={!isSubmitting}
      />
      {!isDirty && (
        <Section title="Or start from an example">
          <RowGroup>
            {EXAMPLES.map(({ title, description }) => (
              <ListRow
                key={title}
                title={title}
                subtitle={description}
                onPress={() =>
                  setValue('description', description, { shouldDirty: true, shouldValidate: true })
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
