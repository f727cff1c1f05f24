import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { useFormatters } from '@/components/useFormatters';
import type { FeedbackSource } from '@/database/queries/feedbackQueries';
import { joinDetails } from '@/domain/format/descriptions';
import { getLatestAttempt } from '@/domain/marks/attempts';
import { IconAvatar } from '@/ui/Avatar';
import { RowGroup } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';

/** The assignment and the mark that the feedback is about. */
export function FeedbackSourceCard({ source }: { source: FeedbackSource }): ReactElement {
  const { assignment, attempts, transcript } = source;
  const { formatScore, formatNumber } = useFormatters();
  const score = getLatestAttempt(attempts)?.rawScore ?? null;
  const scoreText =
    score === null
      ? 'No score yet'
      : `${formatScore(score)} out of ${formatNumber(assignment.maxPoints)}`;
  return (
    <RowGroup>
      <ListRow
        title={assignment.title}
        subtitle={joinDetails(scoreText, transcript !== '' && 'with the scanned answer')}
        leading={<IconAvatar icon={Sparkles} tone="incomplete" />}
      />
    </RowGroup>
  );
}
