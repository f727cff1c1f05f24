import type { ReactElement } from 'react';

import { StatusBadge } from '@/components/StatusBadge';
import { useFormatters } from '@/components/useFormatters';
import { getCurrentStatus, getLatestAttempt } from '@/domain/marks/attempts';
import type { QueuePaper } from '@/domain/queue/queuePapers';
import { Text } from '@/ui/Text';

/** The status and score of the latest attempt. A score that the status overrides is left out. */
export function PaperResult({ paper }: { paper: QueuePaper }): ReactElement {
  const { formatScore } = useFormatters();
  const status = getCurrentStatus(paper.attempts);
  const score = getLatestAttempt(paper.attempts)?.rawScore ?? null;
  return (
    <>
      <StatusBadge status={status} />
      {score !== null && (status === 'none' || status === 'late') && (
        <Text variant="headline" maxFontSizeMultiplier={1.4} isTabular>
          {formatScore(score)}
        </Text>
      )}
    </>
  );
}
