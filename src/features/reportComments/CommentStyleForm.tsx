import { zodResolver } from '@hookform/resolvers/zod';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement, ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { WORD_COUNTS, type CommentStyle } from '@/ai/requestReportComment';
import { AiButton } from '@/components/ai/AiButton';
import { useSettings, useUpdateSettings } from '@/components/SettingsProvider';
import { optionalNameSchema } from '@/domain/entities/fields';
import { formatCount } from '@/domain/format/numbers';
import { Section } from '@/ui/Card';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';
import { FormTextField } from '@/ui/TextField';
import { SPACING } from '@/ui/theme';

const TONE_OPTIONS: { value: CommentStyle['tone']; label: string }[] = [
  { value: 'encouraging', label: 'Encouraging' },
  { value: 'neutral', label: 'Neutral' },
  { value: 'formal', label: 'Formal' },
];

const LENGTH_OPTIONS: { value: CommentStyle['length']; label: string }[] = [
  { value: 'short', label: 'Short' },
  { value: 'medium', label: 'Medium' },
  { value: 'long', label: 'Long' },
];

const formSchema = z.object({
  language: optionalNameSchema.min(1, 'Enter a language.'),
  tone: z.enum(TONE_OPTIONS.map(({ value }) => value)),
  length: z.enum(LENGTH_OPTIONS.map(({ value }) => value)),
});

interface CommentStyleFormProps {
  header: ReactNode;
  studentCount: number;
  onSubmit: (style: CommentStyle) => void;
}

export function CommentStyleForm({
  header,
  studentCount,
  onSubmit,
}: CommentStyleFormProps): ReactElement {
  const { aiLanguage, toneSample } = useSettings();
  const saveSettings = useUpdateSettings();
  const { control, handleSubmit } = useForm<z.infer<typeof formSchema>>({
    resolver: zodResolver(formSchema),
    defaultValues: { language: aiLanguage, tone: 'encouraging', length: 'medium' },
  });
  const submitForm = handleSubmit((values) => {
    saveSettings({ aiLanguage: values.language });
    onSubmit({ ...values, toneSample });
  });

  const footer = (
    <AiButton
      label={`Draft ${formatCount(studentCount, 'comment')}`}
      isDisabled={studentCount === 0}
      onPress={submitForm}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <Text color="textSecondary" style={{ paddingHorizontal: SPACING.xs }}>
        For each student who has a grade and no comment. You approve or edit the drafts one at a
        time.
      </Text>
      <FormTextField
        control={control}
        name="language"
        label="Language"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="tone"
        render={({ field: { value, onChange } }) => (
          <Section title="Tone">
            <SegmentedControl
              label="Tone"
              options={TONE_OPTIONS}
              value={value}
              onChange={onChange}
            />
          </Section>
        )}
      />
      <Controller
        control={control}
        name="length"
        render={({ field: { value, onChange } }) => (
          <Section title="Length" footnote={`About ${WORD_COUNTS[value]} words`}>
            <SegmentedControl
              label="Length"
              options={LENGTH_OPTIONS}
              value={value}
              onChange={onChange}
            />
          </Section>
        )}
      />
      <Notice
        tone="success"
        icon={ShieldCheck}
        title="Names stay on this device"
        message="Each student’s marks are sent under a code, with the class name, the titles and any tone sample you have saved."
      />
    </Screen>
  );
}
