import type { ReactElement, ReactNode } from 'react';

import { StatusBadge } from '@/components/StatusBadge';
import { useFormatters } from '@/components/useFormatters';
import { formatPoints } from '@/domain/assignments/formatPoints';
import { joinDetails } from '@/domain/format/descriptions';
import { getCurrentStatus, getLatestAttempt } from '@/domain/marks/attempts';
import type { MarkCell } from '@/domain/marks/markCell';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Row } from '@/ui/Stack';

import { PaperScreen } from './PaperScreen';
import type { StepAction } from './stepParts';

interface ManualReviewProps {
  cell: MarkCell;
  header: ReactNode;
  fileNames: string[];
  alternativeAction: StepAction | undefined;
  onEnterScore: () => void;
}

/** The images of a paper that the teacher scores without AI. */
export function ManualReview(props: ManualReviewProps): ReactElement {
  const { cell, header, fileNames, alternativeAction, onEnterScore } = props;
  const { formatNumber, formatScore } = useFormatters();
  const savedScore = getLatestAttempt(cell.attempts)?.rawScore ?? null;
  const details = joinDetails(
    formatPoints(cell.assignment.maxPoints, formatNumber),
    savedScore === null ? 'No score yet' : `Saved score ${formatScore(savedScore)}`,
  );
  const footer = (
    <Row gap="sm" isWrapping>
      {alternativeAction && (
        <Button {...alternativeAction} variant="secondary" style={{ flexGrow: 1 }} />
      )}
      <Button label="Enter score" onPress={onEnterScore} style={{ flexGrow: 4 }} />
    </Row>
  );
  return (
    <PaperScreen header={header} footer={footer} fileNames={fileNames}>
      <RowGroup>
        <ListRow
          title={cell.assignment.title}
          subtitle={details}
          trailing={<StatusBadge status={getCurrentStatus(cell.attempts)} />}
        />
      </RowGroup>
    </PaperScreen>
  );
}
