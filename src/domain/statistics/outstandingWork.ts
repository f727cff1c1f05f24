import type { ClassRecords } from '@/domain/entities/classRecords';
import { countDaysBetween } from '@/domain/format/localDates';
import { groupByKey } from '@/domain/groupByKey';
import { getCurrentStatus } from '@/domain/marks/attempts';
import { createCellKey } from '@/domain/marks/markAction';
import type { MarkCell } from '@/domain/marks/markCell';

/** One assignment that one student has yet to hand in or finish. */
export interface OutstandingWorkItem extends MarkCell {
  status: 'missing' | 'incomplete';
  /** Calendar days since the due date: 0 until it has passed, and `null` without one. */
  daysOverdue: number | null;
}

/**
 * Lists the work of active students whose latest attempt is missing or incomplete and is not
 * excused, in roster order and then oldest assignment first.
 */
export function listOutstandingWork(
  records: ClassRecords,
  currentDate: string,
): OutstandingWorkItem[] {
  const { schoolClass } = records;
  const attemptsByCell = groupByKey(records.marks, createCellKey);

  return records.students
    .filter((student) => !student.archived)
    .flatMap((student) =>
      records.assignments.flatMap((assignment) => {
        const cellKey = createCellKey({ assignmentId: assignment.id, studentId: student.id });
        const attempts = attemptsByCell.get(cellKey) ?? [];
        const status = getCurrentStatus(attempts);
        if (status !== 'missing' && status !== 'incomplete') return [];

        const { dueDate } = assignment;
        const daysOverdue =
          dueDate === null ? null : Math.max(countDaysBetween(dueDate, currentDate), 0);
        return [{ schoolClass, student, assignment, attempts, status, daysOverdue }];
      }),
    );
}
