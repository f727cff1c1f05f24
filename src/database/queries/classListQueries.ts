import { combineLatest, distinctUntilChanged, map, of, switchMap, type Observable } from 'rxjs';

import type { Database } from '@/database/Database';
import type { AssignmentRecords } from '@/domain/entities/classRecords';
import type { SchoolClass } from '@/domain/entities/schoolClass';

import { observeAssignmentRecords } from './assignmentQueries';
import { observeClasses } from './classQueries';
import { observeSettings } from './settingsQueries';

export interface ClassListRecords {
  classes: SchoolClass[];
  /** The assignment of the most recently opened marking queue. */
  lastQueueRecords: AssignmentRecords | null;
}

/** Emits both parts together, so that the later one cannot shift the list under a finger. */
export function observeClassList(database: Database): Observable<ClassListRecords> {
  const lastQueueRecords$ = observeSettings(database).pipe(
    map((settings) => settings.lastQueueAssignmentId),
    distinctUntilChanged(),
    switchMap((assignmentId) =>
      assignmentId === null ? of(null) : observeAssignmentRecords(database, assignmentId),
    ),
  );
  return combineLatest({ classes: observeClasses(database), lastQueueRecords: lastQueueRecords$ });
}
