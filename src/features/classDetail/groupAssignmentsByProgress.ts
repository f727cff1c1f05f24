import type { Assignment } from '@/domain/entities/assignment';
import type { ClassRecords } from '@/domain/entities/classRecords';
import {
  computeClassProgress,
  isFullyMarked,
  type MarkingProgress,
} from '@/domain/marks/markingProgress';

type AssignmentListItem =
  | { type: 'title'; key: string; title: string }
  | {
      type: 'assignment';
      key: string;
      assignment: Assignment;
      progress: MarkingProgress;
      isFirst: boolean;
      isLast: boolean;
    };

/** Lists the unfinished assignments, oldest first, then the marked ones, newest first. */
export function groupAssignmentsByProgress(records: ClassRecords): AssignmentListItem[] {
  const entries = computeClassProgress(records);
  return [
    ...createSection(
      'To mark',
      entries.filter((entry) => !isFullyMarked(entry)),
    ),
    ...createSection('Marked', entries.filter(isFullyMarked).reverse()),
  ];
}

function createSection(
  title: string,
  entries: ReturnType<typeof computeClassProgress>,
): AssignmentListItem[] {
  if (entries.length === 0) return [];
  const rows = entries.map(({ assignment, ...progress }, index) => ({
    type: 'assignment' as const,
    key: assignment.id,
    assignment,
    progress,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
  return [{ type: 'title', key: title, title }, ...rows];
}
