import type { Assignment } from '@/domain/entities/assignment';
import type { ClassRecords } from '@/domain/entities/classRecords';

/** Lists the assignments in which an active student has a score or a status. */
export function listMarkedAssignments(records: ClassRecords): Assignment[] {
  const activeIds = new Set(
    records.students.filter(({ archived }) => !archived).map(({ id }) => id),
  );
  const markedIds = new Set(
    records.marks
      .filter(({ studentId }) => activeIds.has(studentId))
      .filter(({ rawScore, status }) => rawScore !== null || status !== 'none')
      .map(({ assignmentId }) => assignmentId),
  );
  return records.assignments.filter(({ id }) => markedIds.has(id));
}
