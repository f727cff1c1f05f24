import { BehaviorSubject } from 'rxjs';

import type { AiResult } from '@/domain/entities/aiResult';
import type { Mark } from '@/domain/entities/mark';
import { isSameCell, type MarkAction, type MarkEdit } from '@/domain/marks/markAction';
import { trimSupersededEdit } from '@/domain/marks/trimSupersededEdit';

import type { ChangeSet } from './collections';

const UNDO_LIMIT = 50;

/** One mark before and after an action; `undefined` where it did not exist. */
export interface MarkRevision {
  markId: string;
  before: Mark | undefined;
  after: Mark | undefined;
  /** Deleted with the mark, because a later attempt would reuse `markId` and inherit them. */
  deletedResults: AiResult[];
}

/**
 * Changes to other collections that are committed with an action, and with its undo. An action that
 * deletes a mark must not set `aiResults`, which would replace its `deletedResults`.
 */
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
  /** Empty until the action's write starts, and after it fails. */
  revisions: MarkRevision[];
}

/** The pending, failed and undoable mark actions since launch, oldest first, in memory only. */
export class MarkActionLog {
  readonly actions$ = new BehaviorSubject<LoggedMarkAction[]>([]);

  getAction(actionId: string): LoggedMarkAction | undefined {
    return this.actions$.value.find((action) => action.id === actionId);
  }

  hasPendingActions(): boolean {
    return this.actions$.value.some((action) => action.state === 'pending');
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

  /** Removes what `savedEdits` replace from the failed actions, so a retry cannot overwrite them. */
  trimFailedActions(savedEdits: MarkEdit[]): void {
    const actions = this.actions$.value.flatMap((action) => {
      if (action.state !== 'failed') return [action];
      const edits = savedEdits.reduce(
        (failedEdits, savedEdit) =>
          failedEdits.flatMap((failedEdit) => trimSupersededEdit(failedEdit, savedEdit) ?? []),
        action.edits,
      );
      return edits.length === 0 ? [] : [{ ...action, edits }];
    });
    this.actions$.next(actions);
  }
}
