import { combineLatest, map, of, type Observable } from 'rxjs';

import type { Database } from '@/database/Database';
import { listOutstandingWork, type OutstandingWorkItem } from '@/domain/statistics/outstandingWork';

import { observeClassRecords } from './classQueries';

/** Emits the outstanding work of `classIds`, class by class. A deleted class has none. */
export function observeOutstandingWork(
  database: Database,
  classIds: string[],
  currentDate: string,
): Observable<OutstandingWorkItem[]> {
  // combineLatest never emits for an empty array.
  if (classIds.length === 0) return of([]);
  const itemsByClass = classIds.map((classId) =>
    observeClassRecords(database, classId).pipe(
      map((records) => (records === null ? [] : listOutstandingWork(records, currentDate))),
    ),
  );
  return combineLatest(itemsByClass).pipe(map((itemLists) => itemLists.flat()));
}
