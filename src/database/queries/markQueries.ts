import { combineLatest, distinctUntilChanged, map, type Observable } from 'rxjs';

import type { Database } from '@/database/Database';
import type { LoggedMarkAction } from '@/database/MarkActionLog';
import { observeRecords } from '@/database/readRecords';
import type { Mark } from '@/domain/entities/mark';
import { applyMarkEdits } from '@/domain/marks/applyMarkEdits';

export type MarkFilter =
  | { classId: string }
  | { assignmentId: string }
  | { studentId: string }
  | { assignmentId: string; studentId: string };

/** The second form matches the actions in `classIds` from the timestamp `submittedSince` on. */
export type UndoFilter = MarkFilter | { classIds: string[]; submittedSince: string };

function hasSameItems<Item>(left: Item[], right: Item[]): boolean {
  return left.length === right.length && left.every((item, index) => item === right[index]);
}

function observeActions(
  database: Database,
  isIncluded: (action: LoggedMarkAction) => boolean,
): Observable<LoggedMarkAction[]> {
  return database.markActions.actions$.pipe(
    map((actions) => actions.filter(isIncluded)),
    distinctUntilChanged(hasSameItems),
  );
}

function getMatchingEdits(action: LoggedMarkAction, filter: UndoFilter): LoggedMarkAction['edits'] {
  if ('classIds' in filter) {
    const isMatch =
      filter.classIds.includes(action.classId) && action.submittedAt >= filter.submittedSince;
    return isMatch ? action.edits : [];
  }
  if ('classId' in filter) return action.classId === filter.classId ? action.edits : [];
  return action.edits.filter(
    (edit) =>
      (!('assignmentId' in filter) || edit.assignmentId === filter.assignmentId) &&
      (!('studentId' in filter) || edit.studentId === filter.studentId),
  );
}

/** Emits the stored marks with the pending actions applied, so no screen waits for a write. */
export function observeMarks(database: Database, filter: MarkFilter): Observable<Mark[]> {
  const pendingActions$ = observeActions(
    database,
    (action) => action.state === 'pending' && getMatchingEdits(action, filter).length > 0,
  );
  return combineLatest([observeRecords(database, 'marks', filter), pendingActions$]).pipe(
    map(([storedMarks, pendingActions]) =>
      pendingActions.reduce(
        (marks, action) =>
          applyMarkEdits(marks, getMatchingEdits(action, filter), {
            classId: action.classId,
            updatedAt: action.submittedAt,
          }),
        storedMarks,
      ),
    ),
  );
}

function isUndoable(action: LoggedMarkAction, filter: UndoFilter): boolean {
  return (
    action.state !== 'failed' && !action.isUndoing && getMatchingEdits(action, filter).length > 0
  );
}

/** Returns the current value of `observeUndoableAction`. */
export function getUndoableAction(database: Database, filter: MarkFilter): LoggedMarkAction | null {
  return (
    database.markActions.actions$.value.filter((action) => isUndoable(action, filter)).at(-1) ??
    null
  );
}

/** Emits the newest action that Undo would revert among the marks that match `filter`. */
export function observeUndoableAction(
  database: Database,
  filter: UndoFilter,
): Observable<LoggedMarkAction | null> {
  return observeActions(database, (action) => isUndoable(action, filter)).pipe(
    map((actions) => actions.at(-1) ?? null),
    distinctUntilChanged((left, right) => left?.id === right?.id),
  );
}

/** Emits whether any submitted mark action is not written yet. */
export function observeHasPendingMarks({ markActions }: Database): Observable<boolean> {
  return markActions.actions$.pipe(
    map(() => markActions.hasPendingActions()),
    distinctUntilChanged(),
  );
}

export interface SaveFailures {
  /** The distinct labels of the mark actions that were not saved. */
  failedLabels: string[];
  hasStalledOperation: boolean;
}

export function observeSaveFailures(database: Database): Observable<SaveFailures> {
  return combineLatest({
    failedLabels: observeActions(database, (action) => action.state === 'failed').pipe(
      map((actions) => [...new Set(actions.map((action) => action.label))]),
    ),
    hasStalledOperation: database.commands.hasStalledOperation$.pipe(distinctUntilChanged()),
  });
}
