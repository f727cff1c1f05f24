import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';

import { useDatabase } from '@/components/DatabaseContext';
import { useSettings } from '@/components/SettingsProvider';
import { useClassGrades } from '@/components/useClassGrades';
import { useTask } from '@/components/useTask';
import { saveCommentDraft } from '@/database/commands/reportCommentCommands';
import { createMarksFingerprint } from '@/domain/comments/createMarksFingerprint';
import type { ClassRecords } from '@/domain/entities/classRecords';
import { textSchema } from '@/domain/entities/fields';
import { formatStudentName, type Student } from '@/domain/entities/student';
import { useAppNavigation } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { CompactHeader } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

import { CommentField } from './CommentField';
import { GradeSummary, RecentResults } from './StudentResults';

interface CommentDraftEditorProps {
  records: ClassRecords;
  student: Student;
  draftText: string;
}

/** Edits an AI draft in memory. Only Approve stores it. */
export function CommentDraftEditor(props: CommentDraftEditorProps): ReactElement {
  const { records, student, draftText } = props;
  const database = useDatabase();
  const navigation = useAppNavigation();
  const { areMarksHidden } = useSettings();
  const { runTask, isRunning } = useTask();
  const grades = useClassGrades(records);
  const [text, setText] = useState(draftText);
  const disableGuard = useDiscardGuard(text !== draftText);
  const errorMessage = textSchema.safeParse(text).error?.issues[0]?.message;

  async function approveDraft(): Promise<void> {
    const marksFingerprint = createMarksFingerprint(grades, student.id);
    await saveCommentDraft(database, student.id, { text, marksFingerprint });
    disableGuard();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      header={
        <CompactHeader
          title={formatStudentName(student)}
          subtitle={records.schoolClass.name}
          exit="back"
        />
      }
      footer={
        <Button
          label="Approve"
          icon={Check}
          isDisabled={areMarksHidden || text.trim() === '' || errorMessage !== undefined}
          isBusy={isRunning}
          onPress={() => runTask(approveDraft, 'The comment was not approved.')}
        />
      }
    >
      <GradeSummary grades={grades} studentId={student.id} />
      <CommentField
        text={text}
        hint="Saved when you approve it"
        errorMessage={errorMessage}
        onChangeText={setText}
      />
      <RecentResults grades={grades} studentId={student.id} />
    </Screen>
  );
}
