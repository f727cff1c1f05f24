import { sort } from 'd3-array';
import { combineLatest, map, type Observable } from 'rxjs';

import type { Database } from '@/database/Database';
import { observeRecords } from '@/database/readRecords';
import type { AiResult } from '@/domain/entities/aiResult';
import type { MarkCell } from '@/domain/marks/markCell';

import { observeAssignmentRecords } from './assignmentQueries';

export interface MarkDetailRecords {
  /** Its attempts are in ascending order. */
  cell: MarkCell;
  /** Newest first. */
  aiResults: AiResult[];
}

export function observeMarkDetail(
  database: Database,
  assignmentId: string,
  studentId: string,
): Observable<MarkDetailRecords | null> {
  return combineLatest([
    observeAssignmentRecords(database, assignmentId),
    observeRecords(database, 'aiResults', { assignmentId, studentId }),
  ]).pipe(
    map(([records, aiResults]) => {
      const student = records?.students.find(({ id }) => id === studentId);
      if (!records || !student) return null;
      const { schoolClass, assignment } = records;
      const marks = records.marks.filter((mark) => mark.studentId === studentId);
      return {
        cell: { schoolClass, assignment, student, attempts: sort(marks, (mark) => mark.attempt) },
        aiResults: sort(aiResults, (result) => result.createdAt).reverse(),
      };
    }),
  );
}
