import type { ReportComment } from '@/domain/entities/reportComment';
import type { Student } from '@/domain/entities/student';
import { formatCount } from '@/domain/format/numbers';
import type { ClassGrades } from '@/domain/grading/gradeClassRecords';

import { createMarksFingerprint } from './createMarksFingerprint';

/** An `outdated` comment is approved, but the student's marks have changed since. */
export type CommentStatus = 'empty' | 'unapproved' | 'approved' | 'outdated';

export interface CommentEntry {
  student: Student;
  text: string;
  status: CommentStatus;
}

export function getCommentStatus(
  grades: ClassGrades,
  comment: ReportComment | undefined,
): CommentStatus {
  if (comment === undefined) return 'empty';
  if (!comment.approved) return 'unapproved';
  const isCurrent = comment.marksFingerprint === createMarksFingerprint(grades, comment.studentId);
  return isCurrent ? 'approved' : 'outdated';
}

/** Lists one entry per active student, in roster order. */
export function listCommentEntries(grades: ClassGrades, comments: ReportComment[]): CommentEntry[] {
  const commentsByStudentId = new Map(comments.map((comment) => [comment.studentId, comment]));
  return grades.records.students
    .filter(({ archived }) => !archived)
    .map((student) => {
      const comment = commentsByStudentId.get(student.id);
      return { student, text: comment?.text ?? '', status: getCommentStatus(grades, comment) };
    });
}

/** Returns the text to export or print: `null` until the teacher has approved it. */
export function getApprovedText({ text, status }: CommentEntry): string | null {
  return status === 'approved' || status === 'outdated' ? text : null;
}

/** Lists the students who have no comment, and a grade for a draft to describe. */
export function listDraftableStudents(grades: ClassGrades, entries: CommentEntry[]): Student[] {
  return entries
    .filter(({ status }) => status === 'empty')
    .map(({ student }) => student)
    .filter(({ id }) => grades.getStudentGrade(id).overallPct !== null);
}

/** Returns a warning to display before comments go out, or an empty string if none is outdated. */
export function describeOutdatedComments(entries: CommentEntry[]): string {
  const outdatedCount = entries.filter(({ status }) => status === 'outdated').length;
  if (outdatedCount === 0) return '';
  return `Marks have changed since you approved ${formatCount(outdatedCount, 'comment')}.`;
}
