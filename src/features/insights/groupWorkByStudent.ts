import { groups } from 'd3-array';

import type { OutstandingWorkItem } from '@/domain/statistics/outstandingWork';

/** A `student` row heads that student's `work` rows, and carries the first of their items. */
export type OutstandingWorkListRow = { key: string; item: OutstandingWorkItem } & (
  { type: 'student'; itemCount: number } | { type: 'work'; isLast: boolean }
);

/** Flattens `items` into the rows of a virtualized list, keeping their order. */
export function groupWorkByStudent(items: OutstandingWorkItem[]): OutstandingWorkListRow[] {
  return groups(items, (item) => item.student.id).flatMap(([studentId, studentItems]) => {
    const itemCount = studentItems.length;
    return studentItems.flatMap((item, index): OutstandingWorkListRow[] => [
      ...(index === 0 ? [{ type: 'student' as const, key: studentId, item, itemCount }] : []),
      {
        type: 'work',
        key: `${studentId}:${item.assignment.id}`,
        item,
        isLast: index === itemCount - 1,
      },
    ]);
  });
}
