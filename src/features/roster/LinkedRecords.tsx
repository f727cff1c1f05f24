import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';

import { ClassAvatar } from '@/components/ClassAvatar';
import { useDatabase } from '@/components/DatabaseContext';
import { useTask } from '@/components/useTask';
import { linkStudent, unlinkStudents } from '@/database/commands/studentCommands';
import { formatStudentName, type Student } from '@/domain/entities/student';
import { joinDetails } from '@/domain/format/descriptions';
import type { Enrollment } from '@/domain/roster/studentDirectory';
import { useAppNavigation } from '@/navigation/routes';
import { IconAvatar } from '@/ui/Avatar';
import { RowGroup, Section } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { useToast } from '@/ui/ToastProvider';

interface LinkedRecordsProps {
  student: Student;
  /** The same person's enrollments in other classes. */
  linkedEnrollments: Enrollment[];
}

export function LinkedRecords({ student, linkedEnrollments }: LinkedRecordsProps): ReactElement {
  const database = useDatabase();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { runTask } = useTask();
  const isLinked = linkedEnrollments.length > 0;

  function restoreLink(): void {
    runTask(
      () => linkStudent(database, student.id, student.personId),
      'The link was not restored.',
    );
  }

  async function removeLink(): Promise<void> {
    await unlinkStudents(database, [student.id]);
    showToast({
      message: `Unlinked ${formatStudentName(student)}.`,
      action: { label: 'Undo', onPress: restoreLink },
    });
  }

  return (
    <Section
      title="Other classes"
      footnote="Linked records share one history. Each class keeps its own marks."
    >
      <RowGroup>
        {linkedEnrollments.map(({ student: linkedStudent, schoolClass }) => (
          <ListRow
            key={linkedStudent.id}
            title={schoolClass.name}
            subtitle={joinDetails(formatStudentName(linkedStudent), schoolClass.term)}
            leading={<ClassAvatar schoolClass={schoolClass} size={40} />}
          />
        ))}
        <ListRow
          title={isLinked ? 'Link to another record' : 'Link to an existing record'}
          leading={<IconAvatar icon={Link} />}
          hasChevron
          onPress={() => navigation.navigate('StudentLink', { studentId: student.id })}
        />
        {isLinked && (
          <ListRow
            title="Unlink"
            titleColor="accent"
            leading={<IconAvatar icon={Unlink} />}
            onPress={() => runTask(removeLink, 'The student was not unlinked.')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
