import { isSameCell, type MarkChange, type MarkEdit } from './markAction';

/**
 * Returns the part of `failedEdit` that a retry can still write without overwriting the newer
 * `savedEdit`, or `null` if there is none. An unaffected edit keeps its identity.
 */
export function trimSupersededEdit(failedEdit: MarkEdit, savedEdit: MarkEdit): MarkEdit | null {
  if (!canConflict(failedEdit, savedEdit)) return failedEdit;
  const change = trimChange(failedEdit.change, savedEdit.change);
  if (change === failedEdit.change) return failedEdit;
  return change && { ...failedEdit, change };
}

/** Attempts are independent, except that `excused` applies to all of them. */
function canConflict(left: MarkEdit, right: MarkEdit): boolean {
  if (!isSameCell(left, right)) return false;
  if (left.attempt === undefined || left.attempt === right.attempt) return true;
  return (
    (isExcusing(left.change) && setsResult(right.change)) ||
    (isExcusing(right.change) && setsResult(left.change))
  );
}

function isExcusing(change: MarkChange): boolean {
  return change.type === 'setStatus' && change.status === 'excused';
}

function setsResult({ type }: MarkChange): boolean {
  return type === 'setScore' || type === 'setStatus' || type === 'setLate';
}

function writesScore({ type }: MarkChange): boolean {
  return type === 'setScore' || type === 'removeScore';
}

function writesLateness(change: MarkChange): boolean {
  if (change.type === 'setScore') return change.daysLate !== undefined;
  return change.type === 'setStatus' || change.type === 'setLate';
}

function trimChange(failed: MarkChange, saved: MarkChange): MarkChange | null {
  if (saved.type === 'removeAttempt') return null;
  switch (failed.type) {
    case 'setScore':
      return trimScoreChange(failed, saved);
    case 'setStatus':
      // A score replaces missing, excused and incomplete, but it does not clear late.
      if (failed.status === 'none') return writesLateness(saved) ? null : failed;
      return setsResult(saved) ? null : failed;
    case 'setLate':
      return writesLateness(saved) ? null : failed;
    case 'removeScore':
      return writesScore(saved) ? null : failed;
    case 'setFeedback':
      return saved.type === 'setFeedback' ? null : failed;
    case 'removeAttempt':
      return null;
  }
}

function trimScoreChange(
  failed: Extract<MarkChange, { type: 'setScore' }>,
  saved: MarkChange,
): MarkChange | null {
  const { daysLate, ...scoreChange } = failed;
  // The score would clear a newer missing, excused or incomplete status.
  if (saved.type === 'setStatus' && saved.status !== 'none') return null;
  if (writesScore(saved)) {
    return daysLate === undefined || writesLateness(saved) ? null : { type: 'setLate', daysLate };
  }
  return writesLateness(saved) ? scoreChange : failed;
}
