import Copy from 'lucide-react-native/icons/copy';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { useDatabase } from '@/components/DatabaseContext';
import { HeaderUndoButton } from '@/components/HeaderUndoButton';
import { useTask } from '@/components/useTask';
import { deleteAssignment } from '@/database/commands/deleteCommands';
import type { AssignmentRecords } from '@/domain/entities/classRecords';
import { formatCount } from '@/domain/format/numbers';
import { useAppNavigation } from '@/navigation/routes';
import { useConfirmation } from '@/ui/ConfirmationProvider';
import { MenuButton, type MenuItem } from '@/ui/MenuSheet';

import { CopyAssignmentSheet } from './CopyAssignmentSheet';

export function AssignmentActions({ records }: { records: AssignmentRecords }): ReactElement {
  const { assignment, marks } = records;
  const { id: assignmentId, classId, title } = assignment;
  const database = useDatabase();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const { runTask } = useTask();
  const [isCopyOpen, setIsCopyOpen] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${title}?`,
      message: `This erases the assignment and ${formatCount(marks.length, 'mark')}, with any feedback and scans. It cannot be undone.`,
      confirmLabel: 'Delete assignment',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    runTask(() => deleteAssignment(database, assignmentId), `${title} was not deleted.`);
  }

  const items: MenuItem[] = [
    {
      label: 'Edit assignment',
      icon: Pencil,
      onPress: () => navigation.navigate('AssignmentForm', { classId, assignmentId }),
    },
    {
      label: assignment.rubric ? 'Edit rubric' : 'Add rubric',
      icon: ListChecks,
      onPress: () => navigation.navigate('RubricEditor', { assignmentId }),
    },
    { label: 'Copy to other classes', icon: Copy, onPress: () => setIsCopyOpen(true) },
    { label: 'Delete assignment', icon: Trash2, isDestructive: true, onPress: confirmDeletion },
  ];

  return (
    <>
      <HeaderUndoButton filter={{ assignmentId }} />
      <MenuButton label="Assignment actions" title={title} items={items} />
      {isCopyOpen && <CopyAssignmentSheet records={records} onClose={() => setIsCopyOpen(false)} />}
    </>
  );
}
