import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { useCurrentDate } from '@/components/CurrentDateProvider';
import { useDatabase } from '@/components/DatabaseContext';
import { useSettings } from '@/components/SettingsProvider';
import { useExcuseWork } from '@/components/useExcuseWork';
import { useTask } from '@/components/useTask';
import { deleteStudent } from '@/database/commands/deleteCommands';
import { updateStudent } from '@/database/commands/studentCommands';
import { countStudentRecords } from '@/database/queries/deletionQueries';
import { formatStudentName, type Student } from '@/domain/entities/student';
import { describeDeletion } from '@/domain/format/describeDeletion';
import { formatCount } from '@/domain/format/numbers';
import type { ClassGrades } from '@/domain/grading/gradeClassRecords';
import { describeRank } from '@/domain/roster/describeRank';
import { findEarlierWork } from '@/domain/roster/findEarlierWork';
import { useAppNavigation } from '@/navigation/routes';
import { useConfirmation } from '@/ui/ConfirmationProvider';
import { MenuSheet, type MenuItem } from '@/ui/MenuSheet';
import { useToast } from '@/ui/ToastProvider';

interface RosterStudentMenuProps {
  grades: ClassGrades;
  student: Student;
  onClose: () => void;
}

export function RosterStudentMenu(props: RosterStudentMenuProps): ReactElement {
  const { grades, student, onClose } = props;
  const studentId = student.id;
  const name = formatStudentName(student);
  const database = useDatabase();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { runTask } = useTask();
  const excuseWork = useExcuseWork(student.classId);
  const earlierWork = findEarlierWork(grades.records, studentId, useCurrentDate());
  const { areMarksHidden } = useSettings();
  // The rank is here because the history and the breakdown are shown to parents.
  const rankText = areMarksHidden ? null : describeRank(grades, studentId);

  function restoreStudent(): void {
    runTask(
      () => updateStudent(database, studentId, { archived: false }),
      `${name} was not restored.`,
    );
  }

  async function archiveStudent(): Promise<void> {
    await updateStudent(database, studentId, { archived: true });
    showToast({ message: `Archived ${name}.`, action: { label: 'Undo', onPress: restoreStudent } });
  }

  async function confirmDeletion(): Promise<void> {
    const recordCounts = await countStudentRecords(database, student);
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message: `This erases ${describeDeletion(['the student'], recordCounts)} from this class. It cannot be undone.`,
      confirmLabel: 'Delete student',
      isDestructive: true,
    });
    if (isConfirmed) await deleteStudent(database, studentId);
  }

  const excuseItem: MenuItem = {
    label: 'Excuse earlier work',
    description: `${formatCount(earlierWork.length, 'assignment')} with no mark`,
    icon: CalendarCheck,
    onPress: () => excuseWork([studentId], earlierWork),
  };
  const items: MenuItem[] = [
    {
      label: 'History',
      icon: ChartLine,
      onPress: () => navigation.navigate('StudentHistory', { studentId }),
    },
    {
      label: 'Edit or link',
      icon: Pencil,
      onPress: () => navigation.navigate('StudentForm', { studentId }),
    },
    ...(earlierWork.length > 0 && !student.archived ? [excuseItem] : []),
    student.archived
      ? { label: 'Restore student', icon: ArchiveRestore, onPress: restoreStudent }
      : {
          label: 'Archive student',
          description: 'Keeps their marks and history',
          icon: Archive,
          onPress: () => runTask(archiveStudent, `${name} was not archived.`),
        },
    {
      label: 'Delete student',
      icon: Trash2,
      isDestructive: true,
      onPress: () => runTask(confirmDeletion, `${name} was not deleted.`),
    },
  ];
  return (
    <MenuSheet
      title={name}
      subtitle={rankText === null ? undefined : `Standing: ${rankText}`}
      items={items}
      onClose={onClose}
    />
  );
}
