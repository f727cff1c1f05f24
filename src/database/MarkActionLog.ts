import { BehaviorSubject } from 'rxjs';

import type { Mark } from '@/domain/entities/mark';
import { isSameCell, type MarkAction, type MarkEdit } from '@/domain/marks/markAction';

import type { ChangeSet } from './collections';

const UNDO_LIMIT = 50;

/** One mark before and after an action; `undefined` where it did not exist. */
export interface MarkRevision {
  markId: string;
  before: Mark | undefined;
  after: Mark | undefined;
}

/** Changes to other collections that are committed with an action, and with its undo. */
export interface RelatedChanges {
  onSave: Omit<ChangeSet, 'marks'>;
  onUndo: Omit<ChangeSet, 'marks'>;
}

export interface LoggedMarkAction extends MarkAction {
  id: string;
  submittedAt: string;
  relatedChanges: RelatedChanges | undefined;
  state: 'pending' | 'saved' | 'failed';
  /** True from the request to undo until the undo is written. */
  isUndoing: boolean;
  /** Empty unless `state` is `saved`. */
  revisions: MarkRevision[];
}

/** The pending, failed and undoable mark actions since launch, oldest first, in memory only. */
export class MarkActionLog {
  readonly actions$ = new BehaviorSubject<LoggedMarkAction[]>([]);

  getAction(actionId: string): LoggedMarkAction | undefined {
    return this.actions$.value.find((action) => action.id === actionId);
  }

  addAction(action: LoggedMarkAction): void {
    this.actions$.next([...this.actions$.value, action]);
  }

  updateAction(actionId: string, fields: Partial<LoggedMarkAction>): void {
    const actions = this.actions$.value.map((action) =>
      action.id === actionId ? { ...action, ...fields } : action,
    );
    const expired = actions.filter((action) => action.state === 'saved').slice(0, -UNDO_LIMIT);
    this.actions$.next(actions.filter((action) => !expired.includes(action)));
  }

  removeAction(actionId: string): void {
    this.actions$.next(this.actions$.value.filter((action) => action.id !== actionId));
  }

  /** Removes the matching edits, and any action left with none, after a delete or a rescale. */
  removeEdits(isAffected: (edit: MarkEdit, action: LoggedMarkAction) => boolean): void {
    const actions = this.actions$.value.flatMap((action) => {
      const edits = action.edits.filter((edit) => !isAffected(edit, action));
      if (edits.length === action.edits.length) return [action];
      const revisions = action.revisions.filter(({ before, after }) => {
        const mark = before ?? after;
        return mark !== undefined && edits.some((edit) => isSameCell(edit, mark));
      });
      return edits.length === 0 ? [] : [{ ...action, edits, revisions }];
    });
    this.actions$.next(actions);
  }

  /** Removes the failed edits that `savedEdits` replace, so that a retry cannot overwrite those. */
  removeSupersededEdits(savedEdits: MarkEdit[]): void {
    this.removeEdits(
      (edit, action) =>
        action.state === 'failed' && savedEdits.some((saved) => isSupersededBy(edit, saved)),
    );
  }
}

function isSupersededBy(failed: MarkEdit, saved: MarkEdit): boolean {
  if (!isSameCell(failed, saved)) return false;
  const failedType = failed.change.type;
  const savedType = saved.change.type;
  // Feedback is independent of the score and status, and lateness is independent of the score.
  if (failedType === 'setFeedback' || savedType === 'setFeedback') return failedType === savedType;
  if (failedType === 'setScore' && savedType === 'setLate') return false;
  if (failedType === 'setLate' && savedType === 'setScore') return false;
  return savedType !== 'addAttempt';
}
