import { greatest } from 'd3-array';
import { combineLatest, map, type Observable } from 'rxjs';

import type { Database } from '@/database/Database';
import { observeRecords } from '@/database/readRecords';
import { getLatestAttempt } from '@/domain/marks/attempts';
import type { MarkCell } from '@/domain/marks/markCell';

import { observeAssignmentRecords } from './assignmentQueries';

export interface FeedbackSource extends MarkCell {
  /** The latest attempt's approved transcript; empty if it was not scanned. */
  transcript: string;
}

export function observeFeedbackSource(
  database: Database,
  assignmentId: string,
  studentId: string,
): Observable<FeedbackSource | null> {
  return combineLatest([
    observeAssignmentRecords(database, assignmentId),
    observeRecords(database, 'aiResults', { assignmentId, studentId }),
  ]).pipe(
    map(([records, aiResults]) => {
      const student = records?.students.find(({ id }) => id === studentId);
      if (!records || !student) return null;
      const attempts = records.marks.filter((mark) => mark.studentId === studentId);
      const markId = getLatestAttempt(attempts)?.id;
      const markResults = aiResults.filter((result) => result.markId === markId);
      const transcript = greatest(markResults, (result) => result.createdAt)?.transcript ?? '';
      const { schoolClass, assignment } = records;
      return { schoolClass, assignment, student, attempts, transcript };
    }),
  );
}
