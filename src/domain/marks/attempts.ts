import { greatest } from 'd3-array';

import type { Mark, MarkStatus } from '@/domain/entities/mark';
import { groupByKey } from '@/domain/groupByKey';

// `attempts` are the marks of one student for one assignment, in any order.

export function getLatestAttempt<Attempt extends Pick<Mark, 'attempt'>>(
  attempts: readonly Attempt[],
): Attempt | undefined {
  return greatest(attempts, (mark) => mark.attempt);
}

/** Returns `excused` if any attempt is excused, and otherwise the latest attempt's status. */
export function getCurrentStatus(attempts: Mark[]): MarkStatus {
  if (attempts.some((mark) => mark.status === 'excused')) return 'excused';
  return getLatestAttempt(attempts)?.status ?? 'none';
}

/** True if the latest attempt still needs a score. A late paper without one is unmarked. */
export function isUnmarked(attempts: Mark[]): boolean {
  const status = getCurrentStatus(attempts);
  const score = getLatestAttempt(attempts)?.rawScore ?? null;
  return score === null && (status === 'none' || status === 'late');
}

/** Groups the marks of one assignment by student id. */
export function groupAttemptsByStudent(marks: Mark[]): Map<string, Mark[]> {
  return groupByKey(marks, (mark) => mark.studentId);
}
