import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';

import { UndoButton } from '@/components/UndoButton';
import { formatCount } from '@/domain/format/numbers';
import type { MarkAction } from '@/domain/marks/markAction';
import { isPaperStored, type Paper } from '@/domain/scanning/groupScanPages';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { CompactHeader } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { Row } from '@/ui/Stack';
import { SPACING } from '@/ui/theme';

import { PaperReview } from './PaperReview';
import { ReadingProgressButton, ReadingProgressSheet } from './ReadingProgress';
import { usePaperReadings } from './usePaperReadings';
import type { ScanSession } from './useScanSession';

interface BatchReviewStepProps {
  session: ScanSession;
  /** The papers as the teacher saw them when they chose to send. */
  papers: Paper[];
  onShowMatches: () => void;
  onClose: () => void;
}

/** Reviews one paper at a time while the later ones are being read. */
export function BatchReviewStep(props: BatchReviewStepProps): ReactElement {
  const { session, papers, onShowMatches, onClose } = props;
  const { getState, retryPapers, cancelPaper } = usePaperReadings(session, papers);
  const [startIndex, setStartIndex] = useState(0);
  const [isListOpen, setIsListOpen] = useState(false);
  const remainingPapers = papers.filter((paper) => isPaperStored(paper, session.pages));
  const paper =
    remainingPapers.find((other) => papers.indexOf(other) >= startIndex) ?? remainingPapers[0];

  function returnToPaper({ edits }: MarkAction): void {
    const index = papers.findIndex(({ student }) => student.id === edits[0]?.studentId);
    if (index !== -1) setStartIndex(index);
  }

  const undoButton = remainingPapers.length < papers.length && (
    <UndoButton
      filter={{ assignmentId: session.assignment.id }}
      isHiddenWhenEmpty
      onUndo={returnToPaper}
    />
  );

  if (paper === undefined) {
    const unsentCount = session.pages.length;
    const footer = (
      <>
        {unsentCount > 0 && (
          <Button label={`See ${formatCount(unsentCount, 'other page')}`} onPress={onShowMatches} />
        )}
        <Button
          label="Done"
          variant={unsentCount > 0 ? 'secondary' : 'primary'}
          onPress={onClose}
        />
      </>
    );
    return (
      <Screen
        header={<CompactHeader title="Scan stack" subtitle={session.assignment.title} />}
        footer={footer}
      >
        <EmptyState
          icon={Check}
          tone="success"
          title={`${formatCount(papers.length, 'paper')} reviewed`}
          message="The scores that you approved are in the gradebook."
          action={<Row>{undoButton}</Row>}
        />
      </Screen>
    );
  }

  const paperIndex = papers.indexOf(paper);
  const progress = { paperCount: papers.length, remainingPapers, getState };
  const toolbar = (
    <Row gap="sm" style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md }}>
      <ReadingProgressButton {...progress} onPress={() => setIsListOpen(true)} />
      {undoButton}
    </Row>
  );
  const skipAction = { label: 'Skip for now', onPress: () => setStartIndex(paperIndex + 1) };
  return (
    <>
      <PaperReview
        key={paper.id}
        session={session}
        paper={paper}
        state={getState(paper)}
        subtitle={`Paper ${paperIndex + 1} of ${papers.length}`}
        toolbar={toolbar}
        alternativeAction={remainingPapers.length > 1 ? skipAction : undefined}
        onRetry={() => retryPapers([paper])}
        onFinished={() => cancelPaper(paper)}
      />
      {isListOpen && (
        <ReadingProgressSheet
          {...progress}
          onRetry={retryPapers}
          onSelect={(selectedPaper) => setStartIndex(papers.indexOf(selectedPaper))}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}
