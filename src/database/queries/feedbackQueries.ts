import { map, type Observable } from 'rxjs';

import type { Database } from '@/database/Database';
import { getLatestAttempt } from '@/domain/marks/attempts';
import type { MarkCell } from '@/domain/marks/markCell';

import { observeMarkDetail } from './markDetailQueries';

export interface FeedbackSource extends MarkCell {
  /** The latest attempt's approved transcript; empty if it was not scanned. */
  transcript: string;
}

export function observeFeedbackSource(
  database: Database,
  assignmentId: string,
  studentId: string,
): Observable<FeedbackSource | null> {
  return observeMarkDetail(database, assignmentId, studentId).pipe(
    map((records) => {
      if (records === null) return null;
      const markId = getLatestAttempt(records.cell.attempts)?.id;
      const newestResult = records.aiResults.find((result) => result.markId === markId);
      return { ...records.cell, transcript: newestResult?.transcript ?? '' };
    }),
  );
}
