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

const NO_PAPERS: Paper[] = [];

interface BatchReviewStepProps {
  session: ScanSession;
  /** The papers as the teacher saw them when they started the review. */
  papers: Paper[];
  /** Sends nothing: the teacher scores each paper from its images. */
  isManual: boolean;
  onShowMatches: () => void;
  onClose: () => void;
}

/** Reviews one paper at a time while the later ones are being read. */
export function BatchReviewStep(props: BatchReviewStepProps): ReactElement {
  const { session, papers, isManual, onShowMatches, onClose } = props;
  const { getState, retryPapers, cancelPaper } = usePaperReadings(
    session,
    isManual ? NO_PAPERS : papers,
  );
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
    const otherPageCount = session.pages.length;
    const footer = (
      <>
        {otherPageCount > 0 && (
          <Button
            label={`See ${formatCount(otherPageCount, 'other page')}`}
            onPress={onShowMatches}
          />
        )}
        <Button
          label="Done"
          variant={otherPageCount > 0 ? 'secondary' : 'primary'}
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
          message="The scores that you saved are in the gradebook."
          action={<Row>{undoButton}</Row>}
        />
      </Screen>
    );
  }

  const paperIndex = papers.indexOf(paper);
  const progress = { paperCount: papers.length, remainingPapers, getState };
  const toolbar = (!isManual || undoButton) && (
    <Row
      gap="sm"
      justify="flex-end"
      style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md }}
    >
      {!isManual && <ReadingProgressButton {...progress} onPress={() => setIsListOpen(true)} />}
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
        state={isManual ? null : getState(paper)}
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
