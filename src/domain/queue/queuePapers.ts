import { sort } from 'd3-array';

import type { AssignmentRecords } from '@/domain/entities/classRecords';
import type { Student } from '@/domain/entities/student';
import {
  getCurrentStatus,
  getLatestAttempt,
  groupAttemptsByStudent,
  isUnmarked,
} from '@/domain/marks/attempts';
import type { MarkAction } from '@/domain/marks/markAction';
import type { MarkCell } from '@/domain/marks/markCell';

/** One card of the marking queue. */
export interface QueuePaper extends MarkCell {
  isUnmarked: boolean;
}

/** FNV-1a, then the MurmurHash3 finalizer, so that similar texts get unrelated hashes. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (const character of text) hash = Math.imul(hash ^ character.charCodeAt(0), 0x01000193);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return hash ^ (hash >>> 16);
}

/** The order depends only on the ids, so it survives a restart and a change to the roster. */
function shuffleStudents(students: Student[], assignmentId: string): Student[] {
  return sort(students, (student) => hashText(`${assignmentId}:${student.id}`));
}

/** Lists the papers of the active students, in the assignment's `queueOrder`. */
export function listQueuePapers(records: Omit<AssignmentRecords, 'categories'>): QueuePaper[] {
  const { schoolClass, assignment } = records;
  const attemptsByStudent = groupAttemptsByStudent(records.marks);
  const activeStudents = records.students.filter((student) => !student.archived);
  const orderedStudents =
    assignment.queueOrder === 'shuffled'
      ? shuffleStudents(activeStudents, assignment.id)
      : activeStudents;
  return orderedStudents.map((student) => {
    const attempts = attemptsByStudent.get(student.id) ?? [];
    return { schoolClass, assignment, student, attempts, isUnmarked: isUnmarked(attempts) };
  });
}

/** Returns the score of the latest attempt, or `null` if it has none or a status overrides it. */
export function getDisplayedScore({ attempts }: QueuePaper): number | null {
  const status = getCurrentStatus(attempts);
  const isCounted = status === 'none' || status === 'late';
  return isCounted ? (getLatestAttempt(attempts)?.rawScore ?? null) : null;
}

/** Returns -1 if `studentId` has no paper in `papers`. */
export function findPaperIndex(papers: QueuePaper[], studentId: string | undefined): number {
  return papers.findIndex((paper) => paper.student.id === studentId);
}

/** Returns the first unmarked paper from `startStudentId` on, wrapping around at the end. */
export function findUnmarkedPaper(
  papers: QueuePaper[],
  startStudentId?: string,
): QueuePaper | undefined {
  const startIndex = Math.max(findPaperIndex(papers, startStudentId), 0);
  return [...papers.slice(startIndex), ...papers].find((paper) => paper.isUnmarked);
}

/** Returns the paper that the queue opens at: an unmarked one if there is any, or else the first. */
export function findResumePaper(papers: QueuePaper[]): QueuePaper | undefined {
  return findUnmarkedPaper(papers, papers[0]?.assignment.queueStartStudentId) ?? papers[0];
}

/** Lists the unmarked papers that may be missing. A late paper has been handed in. */
export function listAbsentPapers(papers: QueuePaper[]): QueuePaper[] {
  return papers.filter((paper) => paper.isUnmarked && getCurrentStatus(paper.attempts) !== 'late');
}

/** Creates the one action that sets the status of all `papers` to missing. */
export function createMissingAction(classId: string, papers: QueuePaper[]): MarkAction {
  return {
    classId,
    label: 'Mark the rest missing',
    edits: papers.map(({ assignment, student }) => ({
      assignmentId: assignment.id,
      studentId: student.id,
      change: { type: 'setStatus', status: 'missing' },
    })),
  };
}
