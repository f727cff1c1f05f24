import type { ReactElement } from 'react';

import { StatusBadge } from '@/components/StatusBadge';
import { useFormatters } from '@/components/useFormatters';
import { getCurrentStatus } from '@/domain/marks/attempts';
import { getDisplayedScore, type QueuePaper } from '@/domain/queue/queuePapers';
import { Text } from '@/ui/Text';

/** The status and score of the latest attempt. */
export function PaperResult({ paper }: { paper: QueuePaper }): ReactElement {
  const { formatScore } = useFormatters();
  const status = getCurrentStatus(paper.attempts);
  const score = getDisplayedScore(paper);
  return (
    <>
      <StatusBadge status={status} />
      {score !== null && (
        <Text variant="headline" maxFontSizeMultiplier={1.4} isTabular>
          {formatScore(score)}
        </Text>
      )}
    </>
  );
}
