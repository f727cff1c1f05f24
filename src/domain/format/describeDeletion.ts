import { formatCount } from './numbers';

export interface DeletionCounts {
  markCount: number;
  commentCount: number;
  /** The pages of unfinished batches and of approved AI results. */
  pageCount: number;
}

/** Lists `subjects` and the counts: "the student, 3 marks and 1 scanned page". */
export function describeDeletion(subjects: string[], counts: DeletionCounts): string {
  const { markCount, commentCount, pageCount } = counts;
  const parts = [...subjects, formatCount(markCount, 'mark')];
  if (commentCount > 0) parts.push(formatCount(commentCount, 'report comment'));
  if (pageCount > 0) parts.push(formatCount(pageCount, 'scanned page'));
  return `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;
}
