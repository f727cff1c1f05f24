import { group, sort } from 'd3-array';

import type { Assignment } from '@/domain/entities/assignment';
import type { ClassRecords } from '@/domain/entities/classRecords';
import type { SchoolClass } from '@/domain/entities/schoolClass';
import { formatStudentName } from '@/domain/entities/student';
import { computeClassProgress, type MarkingProgress } from '@/domain/marks/markingProgress';

import { findResumePaper, listQueuePapers } from './queuePapers';

export interface UnfinishedAssignment extends MarkingProgress {
  assignment: Assignment;
  schoolClass: SchoolClass;
  /** The student at whom the queue resumes. */
  nextStudentName: string;
}

export interface MarkingBacklog {
  /** Started assignments first, then by due date or, without one, by creation date. */
  assignments: UnfinishedAssignment[];
  hasMarkedWork: boolean;
}

function listUnfinishedAssignments(records: ClassRecords): UnfinishedAssignment[] {
  const { schoolClass, students } = records;
  const marksByAssignment = group(records.marks, (mark) => mark.assignmentId);
  return computeClassProgress(records).flatMap((progress) => {
    if (progress.unmarkedCount === 0) return [];
    const { assignment } = progress;
    const marks = marksByAssignment.get(assignment.id) ?? [];
    const paper = findResumePaper(listQueuePapers({ schoolClass, students, assignment, marks }));
    return paper
      ? { ...progress, schoolClass, nextStudentName: formatStudentName(paper.student) }
      : [];
  });
}

export function computeMarkingBacklog(classes: ClassRecords[]): MarkingBacklog {
  return {
    assignments: sort(
      classes.flatMap(listUnfinishedAssignments),
      ({ doneCount }) => doneCount === 0,
      ({ assignment }) => assignment.dueDate ?? assignment.createdAt,
    ),
    hasMarkedWork: classes.some(({ marks }) => marks.length > 0),
  };
}
