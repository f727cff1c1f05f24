import Copy from 'lucide-react-native/icons/copy';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { useDatabase } from '@/components/DatabaseContext';
import { HeaderUndoButton } from '@/components/HeaderUndoButton';
import { useTask } from '@/components/useTask';
import { deleteAssignment } from '@/database/commands/deleteCommands';
import { countAssignmentRecords } from '@/database/queries/deletionQueries';
import type { AssignmentRecords } from '@/domain/entities/classRecords';
import { describeDeletion } from '@/domain/format/describeDeletion';
import { useAppNavigation } from '@/navigation/routes';
import { useConfirmation } from '@/ui/ConfirmationProvider';
import { MenuButton, type MenuItem } from '@/ui/MenuSheet';

import { CopyAssignmentSheet } from './CopyAssignmentSheet';

export function AssignmentActions({ records }: { records: AssignmentRecords }): ReactElement {
  const { assignment } = records;
  const { id: assignmentId, classId, title } = assignment;
  const database = useDatabase();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const { runTask } = useTask();
  const deletionTask = useTask();
  const failureMessage = `${title} was not deleted.`;
  const [isCopyOpen, setIsCopyOpen] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const recordCounts = await countAssignmentRecords(database, assignmentId);
    const isConfirmed = await requestConfirmation({
      title: `Delete ${title}?`,
      message: `This erases ${describeDeletion(['the assignment'], recordCounts)}, with any feedback. It cannot be undone.`,
      confirmLabel: 'Delete assignment',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    deletionTask.runTask(() => deleteAssignment(database, assignmentId), failureMessage);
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
    {
      label: 'Delete assignment',
      icon: Trash2,
      isDestructive: true,
      onPress: () => runTask(confirmDeletion, failureMessage),
    },
  ];

  return (
    <>
      <HeaderUndoButton filter={{ assignmentId }} />
      <MenuButton label="Assignment actions" title={title} items={items} />
      {isCopyOpen && <CopyAssignmentSheet records={records} onClose={() => setIsCopyOpen(false)} />}
    </>
  );
}
