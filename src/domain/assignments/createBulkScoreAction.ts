import type { AssignmentRecords } from '@/domain/entities/classRecords';
import type { MarkAction } from '@/domain/marks/markAction';
import { getUnmarkedStudents } from '@/domain/marks/markingProgress';

/** Creates the single action that gives `score` to every active student whose paper is unmarked. */
export function createBulkScoreAction(
  { assignment, students, marks }: Pick<AssignmentRecords, 'assignment' | 'students' | 'marks'>,
  score: number,
): MarkAction {
  return {
    classId: assignment.classId,
    label: 'Score all',
    edits: getUnmarkedStudents(students, marks).map((student) => ({
      assignmentId: assignment.id,
      studentId: student.id,
      change: { type: 'setScore', score },
    })),
  };
}
