import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import type { ReactElement } from 'react';

import { formatStudentName, type Student } from '@/domain/entities/student';
import { matchPageHeader } from '@/domain/scanning/scanPageEdits';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

import type { ScanSession } from './useScanSession';

interface WrongStudentNoticeProps {
  session: ScanSession;
  /** The student who would receive the score. */
  student: Student;
  onChangeStudent: (student: Student) => void;
}

/** Displayed when the header of a paper's first page matches a student other than `student`. */
export function WrongStudentNotice(props: WrongStudentNoticeProps): ReactElement | null {
  const { session, student, onChangeStudent } = props;
  const { pages, assignment, students } = session;
  const [firstPage] = pages;
  const match = firstPage && matchPageHeader(firstPage, assignment, students);
  const matchedStudent = students.find(({ id }) => id === match?.matchedStudentId);
  if (matchedStudent === undefined || matchedStudent.id === student.id) return null;

  const matchedName = formatStudentName(matchedStudent);
  return (
    <Notice
      tone="warning"
      icon={UserRoundSearch}
      message={`The name on this paper is ${matchedName}, not ${formatStudentName(student)}.`}
      actions={
        <Button
          label={`Switch to ${matchedName}`}
          variant="secondary"
          shape="compact"
          onPress={() => onChangeStudent(matchedStudent)}
        />
      }
    />
  );
}
