import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';

import { AiButton } from '@/components/ai/AiButton';
import { useSettings } from '@/components/SettingsProvider';
import type { MarkCell } from '@/domain/marks/markCell';
import { useAppNavigation } from '@/navigation/routes';
import { Section } from '@/ui/Card';
import { Notice } from '@/ui/Notice';
import { Column } from '@/ui/Stack';
import { TextField } from '@/ui/TextField';

import type { FeedbackEditor } from './useFeedbackEditor';

export function FeedbackSection({
  cell,
  editor,
}: {
  cell: MarkCell;
  editor: FeedbackEditor;
}): ReactElement {
  const { assignment, student, attempts } = cell;
  const navigation = useAppNavigation();
  const { isAiEnabled, areMarksHidden } = useSettings();

  async function openAiDraft(): Promise<void> {
    if (!(await editor.saveText())) return;
    navigation.navigate('FeedbackDraft', { assignmentId: assignment.id, studentId: student.id });
  }

  if (areMarksHidden) {
    return <Notice icon={EyeOff} message="Feedback is hidden while Hide marks is on." />;
  }
  return (
    <Section title={attempts.length > 1 ? `Feedback on attempt ${attempts.length}` : 'Feedback'}>
      <Column gap="sm">
        <TextField
          label="Feedback"
          isLabelHidden
          placeholder="What went well, and what to work on next"
          multiline
          value={editor.text}
          errorMessage={editor.errorMessage}
          onChangeText={editor.changeText}
        />
        {isAiEnabled && (
          <AiButton
            label="Draft with AI"
            variant="tinted"
            isDisabled={editor.errorMessage !== undefined}
            onPress={openAiDraft}
          />
        )}
      </Column>
    </Section>
  );
}
