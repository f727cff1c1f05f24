import {
  combineLatest,
  distinctUntilChanged,
  firstValueFrom,
  map,
  Observable,
  of,
  switchMap,
} from 'rxjs';

import type { Database } from '@/database/Database';
import type { AssignmentRecords, ClassRecords } from '@/domain/entities/classRecords';
import type { SchoolClass } from '@/domain/entities/schoolClass';

import { observeAssignmentRecords } from './assignmentQueries';
import { observeClasses, observeClassRecords } from './classQueries';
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

/**
 * Like `observeClassRecords`, but loads one class at a time and skips a class that has lost its
 * subscriber. A screen opened from the list therefore does not wait for every card's marks.
 */
export function observeListedClassRecords(
  database: Database,
  classId: string,
): Observable<ClassRecords | null> {
  const records$ = observeClassRecords(database, classId);
  return new Observable((subscriber) => {
    async function loadRecords(): Promise<void> {
      if (subscriber.closed) return;
      records$.subscribe(subscriber);
      await firstValueFrom(records$);
    }
    database.runBackgroundRead(loadRecords).catch((error: unknown) => subscriber.error(error));
  });
}
