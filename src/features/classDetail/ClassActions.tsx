import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Presentation from 'lucide-react-native/icons/presentation';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { useDatabase } from '@/components/DatabaseContext';
import { useTask } from '@/components/useTask';
import { updateClass } from '@/database/commands/classCommands';
import { deleteClass } from '@/database/commands/deleteCommands';
import { countClassRecords } from '@/database/queries/deletionQueries';
import type { ClassRecords } from '@/domain/entities/classRecords';
import { describeDeletion } from '@/domain/format/describeDeletion';
import { formatCount } from '@/domain/format/numbers';
import { useAppNavigation } from '@/navigation/routes';
import { IconButton } from '@/ui/Button';
import { useConfirmation } from '@/ui/ConfirmationProvider';
import { MenuButton, type MenuItem } from '@/ui/MenuSheet';
import { useToast } from '@/ui/ToastProvider';

export function ClassActions({ records }: { records: ClassRecords }): ReactElement {
  const { schoolClass, students, assignments } = records;
  const classId = schoolClass.id;
  const database = useDatabase();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { runTask } = useTask();
  const deletionTask = useTask();
  const deletionFailureMessage = `${schoolClass.name} was not deleted.`;

  async function confirmDeletion(): Promise<void> {
    const subjects = [
      formatCount(students.length, 'student'),
      formatCount(assignments.length, 'assignment'),
    ];
    const recordCounts = await countClassRecords(database, classId);
    const isConfirmed = await requestConfirmation({
      title: `Delete ${schoolClass.name}?`,
      message: `This erases ${describeDeletion(subjects, recordCounts)}. It cannot be undone.`,
      confirmLabel: 'Delete class',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    deletionTask.runTask(() => deleteClass(database, classId), deletionFailureMessage);
  }

  function restoreClass(): void {
    runTask(
      () => updateClass(database, classId, { archived: false }),
      `${schoolClass.name} was not restored.`,
    );
  }

  async function archiveClass(): Promise<void> {
    await updateClass(database, classId, { archived: true });
    showToast({
      message: `Archived ${schoolClass.name}.`,
      action: { label: 'Undo', onPress: restoreClass },
    });
  }

  const nextTermItem: MenuItem = {
    label: 'Start next term',
    icon: CalendarPlus,
    onPress: () => navigation.navigate('NextTerm', { classId }),
  };
  const items: MenuItem[] = [
    {
      label: 'Export and print',
      icon: Share,
      onPress: () => navigation.navigate('Export', { classId }),
    },
    {
      label: 'Read back grades',
      icon: Presentation,
      onPress: () => navigation.navigate('ReadBack', { classId }),
    },
    {
      label: 'Report comments',
      icon: MessageSquareText,
      onPress: () => navigation.navigate('ReportComments', { classId }),
    },
    ...(schoolClass.archived ? [] : [nextTermItem]),
    {
      label: 'Edit class',
      icon: Pencil,
      onPress: () => navigation.navigate('ClassForm', { classId }),
    },
    schoolClass.archived
      ? { label: 'Restore class', icon: ArchiveRestore, onPress: restoreClass }
      : {
          label: 'Archive class',
          icon: Archive,
          onPress: () => runTask(archiveClass, `${schoolClass.name} was not archived.`),
        },
    {
      label: 'Delete class',
      icon: Trash2,
      isDestructive: true,
      onPress: () => runTask(confirmDeletion, deletionFailureMessage),
    },
  ];

  return (
    <>
      <IconButton
        icon={SlidersHorizontal}
        label="Class settings"
        onPress={() => navigation.navigate('ClassSettings', { classId })}
      />
      <MenuButton label="Class actions" title={schoolClass.name} items={items} />
    </>
  );
}
