import type { Assignment } from '@/domain/entities/assignment';
import type { ClassRecords } from '@/domain/entities/classRecords';

/**
 * Returns the assignments that a student missed by joining late: those that precede the student's
 * first mark and were due before `currentDate` or, without a due date, already have a mark.
 * `studentId` is `null` for a student who has not been added yet.
 */
export function findEarlierWork(
  { assignments, marks }: Pick<ClassRecords, 'assignments' | 'marks'>,
  studentId: string | null,
  currentDate: string,
): Assignment[] {
  const markedIds = new Set(marks.map((mark) => mark.assignmentId));
  const studentMarkedIds = new Set(
    marks.filter((mark) => mark.studentId === studentId).map((mark) => mark.assignmentId),
  );
  const firstMarkIndex = assignments.findIndex(({ id }) => studentMarkedIds.has(id));
  return assignments
    .slice(0, firstMarkIndex === -1 ? assignments.length : firstMarkIndex)
    .filter(({ id, dueDate }) => (dueDate === null ? markedIds.has(id) : dueDate < currentDate));
}
