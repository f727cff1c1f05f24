import { StackActions } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { useDatabase } from '@/components/DatabaseContext';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { useQuery } from '@/components/useQuery';
import { editScanPages } from '@/database/commands/scanCommands';
import {
  observeScanPages,
  observeScanRecords,
  type ScanRecords,
} from '@/database/queries/scanQueries';
import type { ScanPage } from '@/domain/entities/scanPage';
import { formatPageNumbers, isPaperStored, type Paper } from '@/domain/scanning/groupScanPages';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { useConfirmation } from '@/ui/ConfirmationProvider';

import { BatchCaptureStep } from './BatchCaptureStep';
import { BatchReviewStep } from './BatchReviewStep';
import { MatchListStep } from './MatchListStep';
import { OutboundListStep } from './OutboundListStep';
import { PageCheckStep } from './PageCheckStep';
import { useBackInterceptor } from './useBackInterceptor';
import { useScanSession } from './useScanSession';

type Step =
  | { name: 'capture'; replacedPageId?: string }
  | { name: 'matches' }
  | { name: 'outbound' }
  | { name: 'page'; pageId: string }
  | { name: 'review'; papers: Paper[]; isManual: boolean };

export function BatchScanScreen({ route }: ScreenProps<'BatchScan'>): ReactElement {
  const recordsQuery = useQuery(observeScanRecords, route.params.assignmentId);
  const pagesQuery = useQuery(observeScanPages, route.params.assignmentId);
  return (
    <ScreenQueryBoundary query={recordsQuery}>
      {(records) => (
        <ScreenQueryBoundary query={pagesQuery}>
          {(pages) => <BatchScan records={records} pages={pages} />}
        </ScreenQueryBoundary>
      )}
    </ScreenQueryBoundary>
  );
}

function BatchScan({ records, pages }: { records: ScanRecords; pages: ScanPage[] }): ReactElement {
  const database = useDatabase();
  const requestConfirmation = useConfirmation();
  const session = useScanSession(
    records,
    { pages, applyEdit: (edit) => editScanPages(database, records.assignment.id, edit) },
    null,
  );
  // A history whose last entry is on screen. A stored batch resumes at its matches.
  const [steps, setSteps] = useState<Step[]>([{ name: pages.length > 0 ? 'matches' : 'capture' }]);
  const step = steps.at(-1);
  const pushStep = (nextStep: Step): void => setSteps([...steps, nextStep]);
  const popStep = (): void => setSteps(steps.slice(0, -1));
  const showMatches = (): void => setSteps([{ name: 'matches' }]);
  const showPage = ({ id }: ScanPage): void => pushStep({ name: 'page', pageId: id });

  function getBackHandler(): (() => void) | null {
    if (step?.name !== 'review') return steps.length > 1 ? popStep : null;
    if (!step.papers.some((paper) => isPaperStored(paper, pages))) return null;
    return step.isManual ? popStep : confirmLeavingReview;
  }
  const closeScreen = useBackInterceptor(getBackHandler());

  async function confirmLeavingReview(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Stop reviewing?',
      message: 'Approved marks are saved. The other pages are kept, and will need reading again.',
      confirmLabel: 'Stop for now',
      cancelLabel: 'Keep reviewing',
    });
    if (isConfirmed) showMatches();
  }

  if (step?.name === 'capture') {
    const { replacedPageId } = step;
    return (
      <BatchCaptureStep
        session={session}
        replacedPageId={replacedPageId}
        onOpenPage={showPage}
        onDone={replacedPageId === undefined ? showMatches : popStep}
        onEnterManually={() =>
          closeScreen(StackActions.replace('MarkingQueue', { assignmentId: records.assignment.id }))
        }
      />
    );
  }
  if (step?.name === 'outbound') {
    return (
      <OutboundListStep
        session={session}
        onOpenPage={showPage}
        onSend={(papers) => pushStep({ name: 'review', papers, isManual: false })}
      />
    );
  }
  if (step?.name === 'review') {
    return (
      <BatchReviewStep
        session={session}
        papers={step.papers}
        isManual={step.isManual}
        onShowMatches={showMatches}
        onClose={closeScreen}
      />
    );
  }

  const page = step?.name === 'page' && pages.find(({ id }) => id === step.pageId);
  if (page) {
    const deletePage = (): void => {
      popStep();
      void session.deletePages([page]);
    };
    return (
      <PageCheckStep
        session={session}
        page={page}
        subtitle={formatPageNumbers([page], pages)}
        extraTool={{ icon: Trash, label: 'Delete this photo', onPress: deletePage }}
        primaryButton={<Button label="Done" onPress={popStep} />}
        fallbackAction={{ label: 'Delete this photo', onPress: deletePage }}
        onRescan={() => pushStep({ name: 'capture', replacedPageId: page.id })}
      />
    );
  }
  return (
    <MatchListStep
      session={session}
      onOpenPage={showPage}
      onScanMore={() => pushStep({ name: 'capture' })}
      onContinue={() => pushStep({ name: 'outbound' })}
      onMarkManually={(papers) => pushStep({ name: 'review', papers, isManual: true })}
      onClose={closeScreen}
    />
  );
}
