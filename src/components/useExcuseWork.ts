import { firstValueFrom } from 'rxjs';

import { submitMarkAction, undoMarkAction } from '@/database/commands/markCommands';
import { observeUndoableAction } from '@/database/queries/markQueries';
import type { Assignment } from '@/domain/entities/assignment';
import { formatCount } from '@/domain/format/numbers';
import type { MarkEdit } from '@/domain/marks/markAction';
import { useToast } from '@/ui/ToastProvider';

import { useDatabase } from './DatabaseContext';
import { useTask } from './useTask';

type ExcuseWork = (studentIds: string[], assignments: Assignment[]) => Promise<void>;

/** Returns a function that excuses students from assignments as one action, and offers Undo. */
export function useExcuseWork(classId: string): ExcuseWork {
  const database = useDatabase();
  const showToast = useToast();
  const { runTask } = useTask();

  return async function excuseWork(studentIds, assignments) {
    const edits = studentIds.flatMap((studentId) =>
      assignments.map(({ id }): MarkEdit => ({
        assignmentId: id,
        studentId,
        change: { type: 'setStatus', status: 'excused' },
      })),
    );
    if (edits.length === 0) return;
    // The action is logged synchronously, so it is the newest when the query subscribes.
    const [isSaved, action] = await Promise.all([
      submitMarkAction(database, { classId, label: 'Excuse earlier work', edits }),
      firstValueFrom(observeUndoableAction(database, { classId })),
    ]);
    if (!isSaved || action === null) return;
    showToast({
      message: `Excused from ${formatCount(assignments.length, 'earlier assignment')}.`,
      action: {
        label: 'Undo',
        onPress: () =>
          runTask(() => undoMarkAction(database, action.id), 'The work is still excused.'),
      },
    });
  };
}
