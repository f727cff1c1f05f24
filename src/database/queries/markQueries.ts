import { combineLatest, distinctUntilChanged, map, type Observable } from 'rxjs';

import type { Database } from '@/database/Database';
import type { LoggedMarkAction } from '@/database/MarkActionLog';
import { revertRevisions } from '@/database/markRevisions';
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

function isMatchingCell(
  cell: Pick<Mark, 'assignmentId' | 'studentId'>,
  filter: MarkFilter,
): boolean {
  return (
    (!('assignmentId' in filter) || cell.assignmentId === filter.assignmentId) &&
    (!('studentId' in filter) || cell.studentId === filter.studentId)
  );
}

function getMatchingEdits(action: LoggedMarkAction, filter: UndoFilter): LoggedMarkAction['edits'] {
  if ('classIds' in filter) {
    const isMatch =
      filter.classIds.includes(action.classId) && action.submittedAt >= filter.submittedSince;
    return isMatch ? action.edits : [];
  }
  if ('classId' in filter) return action.classId === filter.classId ? action.edits : [];
  return action.edits.filter((edit) => isMatchingCell(edit, filter));
}

function isUnwritten(action: LoggedMarkAction): boolean {
  return action.state === 'pending' || action.isUndoing;
}

/** Returns `storedMarks` as they will be once `actions`, oldest first, are written or undone. */
function applyUnwrittenActions(
  storedMarks: Mark[],
  actions: LoggedMarkAction[],
  filter: MarkFilter,
): Mark[] {
  let marks = storedMarks;
  for (const { revisions } of actions.filter((action) => action.isUndoing).reverse()) {
    marks = revertRevisions(marks, revisions).filter((mark) => isMatchingCell(mark, filter));
  }
  for (const action of actions.filter(({ isUndoing }) => !isUndoing)) {
    const context = { classId: action.classId, updatedAt: action.submittedAt };
    marks = applyMarkEdits(marks, getMatchingEdits(action, filter), context);
  }
  return marks;
}

/** Emits the stored marks with unwritten actions and undos applied, so no screen waits for a write. */
export function observeMarks(database: Database, filter: MarkFilter): Observable<Mark[]> {
  const unwrittenActions$ = observeActions(
    database,
    (action) => isUnwritten(action) && getMatchingEdits(action, filter).length > 0,
  );
  return combineLatest([observeRecords(database, 'marks', filter), unwrittenActions$]).pipe(
    map(([storedMarks, actions]) => applyUnwrittenActions(storedMarks, actions, filter)),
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

/** Emits whether any mark action or undo is not written yet. */
export function observeHasPendingMarks({ markActions }: Database): Observable<boolean> {
  return markActions.actions$.pipe(
    map((actions) => actions.some(isUnwritten)),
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
