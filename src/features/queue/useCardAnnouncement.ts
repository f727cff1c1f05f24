import { useSettings } from '@/components/SettingsProvider';
import { useFormatters } from '@/components/useFormatters';
import { formatStudentName } from '@/domain/entities/student';
import { getCurrentStatus } from '@/domain/marks/attempts';
import { getDisplayedScore, type QueuePaper } from '@/domain/queue/queuePapers';
import { useAnnouncement } from '@/ui/useAnnouncement';

/** Announces each card with any result that it has, because the focus stays on the keypad. */
export function useCardAnnouncement(
  papers: QueuePaper[],
  paper: QueuePaper,
  isCardCovered: boolean,
): void {
  const { formatNumber } = useFormatters();
  const { areMarksHidden } = useSettings();
  const status = getCurrentStatus(paper.attempts);
  const score = getDisplayedScore(paper);
  const announcement = [
    formatStudentName(paper.student),
    `${papers.indexOf(paper) + 1} of ${papers.length}`,
    score !== null && (areMarksHidden ? 'score hidden' : `scored ${formatNumber(score)}`),
    status !== 'none' && status,
  ]
    .filter(Boolean)
    .join(', ');

  useAnnouncement(isCardCovered ? undefined : announcement);
}
