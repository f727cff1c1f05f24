import type { ReactElement, ReactNode } from 'react';

import { HideMarksButton } from '@/components/HideMarksButton';
import { formatStudentName, type Student } from '@/domain/entities/student';
import { Avatar } from '@/ui/Avatar';
import { LargeHeader } from '@/ui/Header';

interface StudentHeaderProps {
  student: Student;
  subtitle: string;
  /** Displayed after the "Hide marks" button. */
  actions?: ReactNode;
}

export function StudentHeader({ student, subtitle, actions }: StudentHeaderProps): ReactElement {
  return (
    <LargeHeader
      title={formatStudentName(student)}
      subtitle={subtitle}
      titleLeading={<Avatar name={student.displayName} size={56} />}
      actions={
        <>
          <HideMarksButton />
          {actions}
        </>
      }
    />
  );
}
