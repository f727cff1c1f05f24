import { range } from 'd3-array';

import type { Assignment } from '@/domain/entities/assignment';
import { toLocalDate } from '@/domain/format/localDates';
import { gradeClassRecords } from '@/domain/grading/gradeClassRecords';

import type { StudentRecords } from './buildGradeBreakdown';

/** Each point grades the class again, so this keeps the cost linear in the assignment count. */
const MAXIMUM_POINT_COUNT = 12;

export interface TrendPoint {
  /** The local date of the newest assignment that `overallPct` includes. */
  date: string;
  overallPct: number;
}

function getAssignmentDate({ dueDate, createdAt }: Assignment): string {
  return dueDate ?? toLocalDate(new Date(createdAt));
}

/** Returns the running overall grade, oldest first. The last point is the current grade. */
export function computeGradeTrend(records: StudentRecords, currentDate: string): TrendPoint[] {
  const [student] = records.students;
  const { getAssignmentResult } = gradeClassRecords(records, currentDate);
  const countedAssignments = records.assignments.filter(
    ({ id }) => getAssignmentResult(student.id, id).isCounted,
  );
  const pointCount = Math.min(countedAssignments.length, MAXIMUM_POINT_COUNT);

  return range(1, pointCount + 1).flatMap((pointNumber) => {
    const includedCount = Math.ceil((pointNumber * countedAssignments.length) / pointCount);
    const assignments = countedAssignments.slice(0, includedCount);
    const newestAssignment = assignments.at(-1);
    const grades = gradeClassRecords({ ...records, assignments }, currentDate);
    const { overallPct } = grades.getStudentGrade(student.id);
    return newestAssignment && overallPct !== null
      ? [{ date: getAssignmentDate(newestAssignment), overallPct }]
      : [];
  });
}
