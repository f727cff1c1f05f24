import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';

import { useDatabase } from '@/components/DatabaseContext';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { useSettings } from '@/components/SettingsProvider';
import { useClassGrades } from '@/components/useClassGrades';
import { useQuery } from '@/components/useQuery';
import { useTask } from '@/components/useTask';
import { saveComment } from '@/database/commands/reportCommentCommands';
import {
  observeCommentedClass,
  type CommentedClass,
} from '@/database/queries/reportCommentQueries';
import { getCommentStatus } from '@/domain/comments/commentEntries';
import { createMarksFingerprint } from '@/domain/comments/createMarksFingerprint';
import type { ClassRecords } from '@/domain/entities/classRecords';
import type { ReportComment } from '@/domain/entities/reportComment';
import { formatStudentName, type Student } from '@/domain/entities/student';
import { joinDetails } from '@/domain/format/descriptions';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { Button, IconButton } from '@/ui/Button';
import { CompactHeader } from '@/ui/Header';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Row } from '@/ui/Stack';
import { useToast } from '@/ui/ToastProvider';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

import { CommentDraftEditor } from './CommentDraftEditor';
import { CommentField } from './CommentField';
import { GradeSummary, RecentResults } from './StudentResults';
import { useCommentText } from './useCommentText';

interface StudentComment {
  records: ClassRecords;
  student: Student;
  comment: ReportComment | undefined;
}

/** Returns `null` once the student is archived or deleted. */
function findStudentComment(
  { records, comments }: CommentedClass,
  studentId: string,
): StudentComment | null {
  const student = records.students.find(({ id, archived }) => id === studentId && !archived);
  const comment = comments.find((other) => other.studentId === studentId);
  return student ? { records, student, comment } : null;
}

export function CommentEditorScreen({ route }: ScreenProps<'ReportCommentEditor'>): ReactElement {
  const { classId, isDraftEdit = false, draftText } = route.params;
  const [studentId, setStudentId] = useState(route.params.studentId);
  // One query serves every student, so that moving to the next displays no loading state.
  const classQuery = useQuery(observeCommentedClass, classId);
  const studentQuery =
    classQuery.status === 'ready'
      ? { ...classQuery, data: classQuery.data && findStudentComment(classQuery.data, studentId) }
      : classQuery;
  return (
    <ScreenQueryBoundary query={studentQuery}>
      {(data) =>
        draftText === undefined ? (
          <CommentEditor
            key={studentId}
            {...data}
            isDraftEdit={isDraftEdit}
            onChangeStudent={setStudentId}
          />
        ) : (
          <CommentDraftEditor records={data.records} student={data.student} draftText={draftText} />
        )
      }
    </ScreenQueryBoundary>
  );
}

interface CommentEditorProps extends StudentComment {
  isDraftEdit: boolean;
  onChangeStudent: (studentId: string) => void;
}

function CommentEditor(props: CommentEditorProps): ReactElement {
  const { records, student, comment, isDraftEdit, onChangeStudent } = props;
  const database = useDatabase();
  const navigation = useAppNavigation();
  const { clipboard } = useServices();
  const { areMarksHidden } = useSettings();
  const showToast = useToast();
  const { runTask, isRunning } = useTask();
  const grades = useClassGrades(records);
  const { text, errorMessage, changeText, waitUntilSaved } = useCommentText(
    student.id,
    comment?.text ?? '',
  );
  useDiscardGuard(errorMessage !== undefined);

  const students = records.students.filter(({ archived }) => !archived);
  const studentIndex = students.indexOf(student);
  const previousStudent = isDraftEdit ? undefined : students[studentIndex - 1];
  const nextStudent = isDraftEdit ? undefined : students[studentIndex + 1];
  const status = text === comment?.text ? getCommentStatus(grades, comment) : 'unapproved';
  const isBlank = text.trim() === '';

  async function openStudent(otherStudent: Student | undefined): Promise<void> {
    if (otherStudent && (await waitUntilSaved())) onChangeStudent(otherStudent.id);
  }

  async function approveComment(): Promise<void> {
    const marksFingerprint = createMarksFingerprint(grades, student.id);
    await saveComment(database, student.id, { text, marksFingerprint });
    if (nextStudent) onChangeStudent(nextStudent.id);
    else if (navigation.isFocused()) navigation.goBack();
  }

  async function copyComment(): Promise<void> {
    await clipboard.copyText(text);
    showToast({ message: 'Comment copied.' });
  }

  const header = (
    <CompactHeader
      title={formatStudentName(student)}
      subtitle={joinDetails(`${studentIndex + 1}/${students.length}`, records.schoolClass.name)}
      exit="back"
      actions={
        <IconButton
          icon={Copy}
          label="Copy comment"
          isDisabled={isBlank}
          onPress={() => runTask(copyComment, 'The comment was not copied.')}
        />
      }
    />
  );

  const footer = (
    <Row gap="sm">
      {!isDraftEdit && (
        <IconButton
          icon={ChevronLeft}
          label="Previous student"
          isDisabled={!previousStudent}
          isRepeatable
          onPress={() => openStudent(previousStudent)}
        />
      )}
      <Button
        label={status === 'approved' ? 'Approved' : 'Approve'}
        icon={Check}
        isDisabled={
          areMarksHidden || isBlank || status === 'approved' || errorMessage !== undefined
        }
        isBusy={isRunning}
        style={{ flex: 1 }}
        onPress={() => runTask(approveComment, 'The comment was not approved.')}
      />
      {!isDraftEdit && (
        <IconButton
          icon={ChevronRight}
          label="Next student"
          isDisabled={!nextStudent}
          isRepeatable
          onPress={() => openStudent(nextStudent)}
        />
      )}
    </Row>
  );

  return (
    <Screen header={header} footer={footer}>
      {status === 'outdated' && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title="Marks changed after approval"
          message="Check that the comment still fits, then approve it again."
        />
      )}
      <GradeSummary grades={grades} studentId={student.id} />
      <CommentField
        text={text}
        hint={status === 'approved' ? 'An edit needs approving again' : 'Saved as you type'}
        errorMessage={errorMessage}
        onChangeText={changeText}
      />
      <RecentResults grades={grades} studentId={student.id} />
    </Screen>
  );
}
