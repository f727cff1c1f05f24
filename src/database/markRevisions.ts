import isEqual from 'fast-deep-equal';

import type { Mark } from '@/domain/entities/mark';

import type { MarkRevision } from './MarkActionLog';

export function indexMarks(marks: Mark[]): Map<string, Mark> {
  return new Map(marks.map((mark) => [mark.id, mark]));
}

/** Omits each revision whose mark has changed since, which an undo must leave alone. */
export function selectRevertibleRevisions(
  marks: Mark[],
  revisions: MarkRevision[],
): MarkRevision[] {
  const marksById = indexMarks(marks);
  return revisions.filter(({ markId, after }) => isEqual(marksById.get(markId), after));
}

/** Returns `marks` as an undo of `revisions` leaves them, in no particular order. */
export function revertRevisions(marks: Mark[], revisions: MarkRevision[]): Mark[] {
  const marksById = indexMarks(marks);
  for (const { markId, before } of selectRevertibleRevisions(marks, revisions)) {
    if (before) marksById.set(markId, before);
    else marksById.delete(markId);
  }
  return [...marksById.values()];
}
