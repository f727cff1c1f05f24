import { combineLatest, map, of, switchMap, type Observable } from 'rxjs';

import type { Database } from '@/database/Database';
import { computeMarkingBacklog, type MarkingBacklog } from '@/domain/queue/markingBacklog';

import { observeClasses, observeClassRecords } from './classQueries';

/** Emits the unfinished assignments of all classes that are not archived. */
export function observeMarkingBacklog(database: Database): Observable<MarkingBacklog> {
  return observeClasses(database).pipe(
    switchMap((classes) => {
      const queries = classes
        .filter((schoolClass) => !schoolClass.archived)
        .map((schoolClass) => observeClassRecords(database, schoolClass.id));
      return queries.length === 0 ? of([]) : combineLatest(queries);
    }),
    map((classes) => computeMarkingBacklog(classes.filter((records) => records !== null))),
  );
}
