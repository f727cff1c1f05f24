import { combineLatest, distinctUntilChanged, map, of, switchMap, type Observable } from 'rxjs';

import type { Database } from '@/database/Database';
import { observeRecord } from '@/database/readRecords';
import type { AssignmentRecords } from '@/domain/entities/classRecords';

import { observeCategories, observeClass, observeStudents } from './classQueries';
import { observeMarks } from './markQueries';

/** Reads only this assignment's marks, so its cost does not grow with the class's history. */
export function observeAssignmentRecords(
  database: Database,
  assignmentId: string,
): Observable<AssignmentRecords | null> {
  const assignment$ = observeRecord(database, 'assignments', assignmentId);
  return assignment$.pipe(
    map((assignment) => assignment?.classId),
    distinctUntilChanged(),
    switchMap((classId) => {
      if (classId === undefined) return of(null);
      return combineLatest({
        assignment: assignment$,
        schoolClass: observeClass(database, classId),
        students: observeStudents(database, classId),
        categories: observeCategories(database, classId),
        marks: observeMarks(database, { assignmentId }),
      }).pipe(
        map(
          ({ assignment, schoolClass, ...lists }) =>
            assignment && schoolClass && { assignment, schoolClass, ...lists },
        ),
      );
    }),
  );
}
