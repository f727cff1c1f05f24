import { combineLatest, distinctUntilChanged, map, of, switchMap, type Observable } from 'rxjs';

import type { Database } from '@/database/Database';
import { observeRecord, observeRecords } from '@/database/readRecords';
import type { AiResult } from '@/domain/entities/aiResult';
import type { Assignment } from '@/domain/entities/assignment';
import type { AssignmentRecords } from '@/domain/entities/classRecords';
import type { Mark } from '@/domain/entities/mark';
import type { ScanPage } from '@/domain/entities/scanPage';
import type { Student } from '@/domain/entities/student';
import { sortByPageIndex } from '@/domain/scanning/scanPageEdits';

import { observeAssignmentRecords } from './assignmentQueries';
import { getProtectedNames } from './rosterNameQueries';

/** Emits the assignment's scan batch in capture order. */
export function observeScanPages(database: Database, assignmentId: string): Observable<ScanPage[]> {
  return observeRecords(database, 'scanPages', { assignmentId }).pipe(map(sortByPageIndex));
}

export interface AiResultRecords {
  aiResult: AiResult;
  assignment: Assignment;
  student: Student;
  mark: Mark | null;
}

export function observeAiResultRecords(
  database: Database,
  aiResultId: string,
): Observable<AiResultRecords | null> {
  return observeRecord(database, 'aiResults', aiResultId).pipe(
    switchMap((aiResult) => {
      if (aiResult === null) return of(null);
      return combineLatest([
        observeRecord(database, 'assignments', aiResult.assignmentId),
        observeRecord(database, 'students', aiResult.studentId),
        observeRecord(database, 'marks', aiResult.markId),
      ]).pipe(
        map(
          ([assignment, student, mark]) =>
            assignment && student && { aiResult, assignment, student, mark },
        ),
      );
    }),
  );
}

export interface ScanRecords extends AssignmentRecords {
  /** The names to redact. */
  protectedNames: string[];
}

export function observeScanRecords(
  database: Database,
  assignmentId: string,
): Observable<ScanRecords | null> {
  const records$ = observeAssignmentRecords(database, assignmentId);
  const protectedNames$ = records$.pipe(
    distinctUntilChanged((left, right) => left?.students === right?.students),
    switchMap((records) => getProtectedNames(database, records?.schoolClass.id ?? null)),
  );
  return combineLatest([records$, protectedNames$]).pipe(
    map(([records, protectedNames]) => records && { ...records, protectedNames }),
  );
}
