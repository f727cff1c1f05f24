import { formatCount } from '@/domain/format/numbers';
import type { OutstandingWorkItem } from '@/domain/statistics/outstandingWork';

/** Formats how long `item` has been owed: "3 days overdue", "Due 14 Oct" or "No due date". */
export function describeDueStatus(
  { assignment, daysOverdue }: OutstandingWorkItem,
  formatDate: (localDate: string) => string,
): string {
  if (assignment.dueDate === null) return 'No due date';
  return daysOverdue
    ? `${formatCount(daysOverdue, 'day')} overdue`
    : `Due ${formatDate(assignment.dueDate)}`;
}
