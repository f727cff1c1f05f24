import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import type { AiFailure } from '@/ai/AiClient';
import { requestFeedbackDraft } from '@/ai/requestFeedbackDraft';
import { AiButton } from '@/components/ai/AiButton';
import { AiFailureNotice } from '@/components/ai/AiFailureViews';
import { isAiUnavailable, useAiAvailability } from '@/components/ai/useAiAvailability';
import { useAiRequest } from '@/components/ai/useAiRequest';
import { useSettings, useUpdateSettings } from '@/components/SettingsProvider';
import type { FeedbackSource } from '@/database/queries/feedbackQueries';
import { optionalNameSchema, textSchema } from '@/domain/entities/fields';
import { getLatestAttempt } from '@/domain/marks/attempts';
import { useAppNavigation } from '@/navigation/routes';
import { Screen } from '@/ui/Screen';
import { FormTextField } from '@/ui/TextField';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

import { FeedbackSourceCard } from './FeedbackSourceCard';

const formSchema = z.object({
  aiLanguage: optionalNameSchema.min(1, 'Enter a language.'),
  toneSample: textSchema,
});

interface FeedbackRequestFormProps {
  header: ReactNode;
  source: FeedbackSource;
  onDraft: (draft: string) => void;
}

export function FeedbackRequestForm({
  header,
  source,
  onDraft,
}: FeedbackRequestFormProps): ReactElement {
  const { assignment, student, transcript } = source;
  const navigation = useAppNavigation();
  const { aiLanguage, toneSample } = useSettings();
  const saveSettings = useUpdateSettings();
  const { status, checkAgain } = useAiAvailability();
  const sendAiRequest = useAiRequest(assignment.classId);
  const [requestFailure, setRequestFailure] = useState<AiFailure>();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { aiLanguage, toneSample },
  });
  useDiscardGuard(useWatch({ control, name: 'toneSample' }) !== toneSample);
  const mark = getLatestAttempt(source.attempts) ?? null;

  const requestDraft = handleSubmit(async (values) => {
    Keyboard.dismiss();
    setRequestFailure(undefined);
    saveSettings(values);
    const style = { language: values.aiLanguage, toneSample: values.toneSample };
    const outcome = await sendAiRequest((context) =>
      requestFeedbackDraft(context, { student, assignment, mark, transcript, ...style }),
    );
    if (outcome.ok) onDraft(outcome.value);
    else setRequestFailure(outcome.failure);
  });

  const unavailability = isAiUnavailable(status) ? status : undefined;
  const failure = unavailability ?? requestFailure;
  return (
    <Screen
      header={header}
      footer={
        <AiButton
          label={formState.isSubmitting ? 'Writing a draft' : 'Write a draft'}
          isBusy={formState.isSubmitting}
          isDisabled={unavailability !== undefined}
          onPress={requestDraft}
        />
      }
    >
      {failure && (
        <AiFailureNotice
          failure={failure}
          taskKind="draft"
          onRetry={unavailability ? checkAgain : requestDraft}
          manualAction={{ label: 'Write it myself', onPress: navigation.goBack }}
        />
      )}
      <FeedbackSourceCard source={source} />
      <FormTextField
        control={control}
        name="aiLanguage"
        label="Language"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('toneSample')}
      />
      <FormTextField
        control={control}
        name="toneSample"
        label="Tone sample"
        placeholder="Optional. Paste feedback that sounds like you."
        hint="Remembered for next time. Roster names are replaced before anything is sent."
        multiline
      />
    </Screen>
  );
}
