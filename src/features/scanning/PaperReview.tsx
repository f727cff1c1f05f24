import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { PageReading } from '@/ai/requestPageReading';
import { AiFailureScreen } from '@/components/ai/AiFailureViews';
import { FailureScreen } from '@/components/ai/FailureScreen';
import { useDatabase } from '@/components/DatabaseContext';
import { MarkEditorSheet } from '@/components/markEntry/MarkEditorSheet';
import { approveReading } from '@/database/commands/scanCommands';
import { formatStudentName } from '@/domain/entities/student';
import type { Paper } from '@/domain/scanning/groupScanPages';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { CompactHeader } from '@/ui/Header';
import { Screen } from '@/ui/Screen';

import { OutboundPreview } from './PageImages';
import type { ReadingState } from './ReadingScheduler';
import { ResultReview } from './ResultReview';
import type { ApprovedScores } from './reviewMachine';
import { BusyState, MANUAL_ENTRY_LABEL, type StepAction } from './stepParts';
import { usePhotoDeletionGuard } from './usePhotoDeletionGuard';
import type { ScanSession } from './useScanSession';

interface PaperReviewProps {
  session: ScanSession;
  paper: Paper;
  state: ReadingState;
  subtitle: string;
  /** Displayed below the header. */
  toolbar?: ReactNode;
  /** Offered beside manual entry while there is no reading. */
  alternativeAction?: StepAction;
  onRetry: () => void;
  /** Called before the approval is written. */
  onApproving?: () => void;
  /** Called after an approval, a discard or a manual score. */
  onFinished: () => void;
}

/** One sent paper: waiting for its reading, failed, or under review. */
export function PaperReview(props: PaperReviewProps): ReactElement {
  const { session, paper, state, subtitle, toolbar, alternativeAction, onRetry } = props;
  const { assignment, schoolClass } = session;
  const { student, pages } = paper;
  const database = useDatabase();
  const { haptics } = useServices();
  const confirmPhotoDeletion = usePhotoDeletionGuard();
  const [isEnteringScore, setIsEnteringScore] = useState(false);
  const attempts = session.marks.filter((mark) => mark.studentId === student.id);
  const cell = { schoolClass, assignment, student, attempts };

  async function approvePaper(reading: PageReading, scores: ApprovedScores): Promise<boolean> {
    props.onApproving?.();
    const isSaved = await approveReading(database, { assignment, paper, reading, ...scores });
    haptics.playFeedback(isSaved ? 'success' : 'error');
    if (isSaved) props.onFinished();
    return isSaved;
  }

  async function deletePaper(): Promise<boolean> {
    const isDeleted = await session.deletePages(pages);
    if (isDeleted) props.onFinished();
    return isDeleted;
  }

  async function discardPaper(): Promise<boolean> {
    const message = 'The AI’s result is discarded too. The mark stays as it is.';
    return (await confirmPhotoDeletion(pages, message)) && deletePaper();
  }

  async function startManualEntry(): Promise<void> {
    const message = 'They are deleted when you save your own score.';
    if (await confirmPhotoDeletion(pages, message)) setIsEnteringScore(true);
  }

  const renderHeader = (action?: ReactNode): ReactElement => (
    <>
      <CompactHeader title={formatStudentName(student)} subtitle={subtitle} actions={action} />
      {toolbar}
    </>
  );

  function renderState(): ReactElement {
    if (state.status === 'ready') {
      return (
        <ResultReview
          cell={cell}
          reading={state.reading}
          fileNames={pages.map((page) => page.imageFileName)}
          renderHeader={renderHeader}
          onApprove={(scores) => approvePaper(state.reading, scores)}
          onDiscard={discardPaper}
        />
      );
    }

    const manualAction = { label: MANUAL_ENTRY_LABEL, onPress: startManualEntry };
    if (state.status !== 'failed') {
      const illustration = pages[0] && (
        <View aria-hidden style={{ width: 160 }}>
          <OutboundPreview session={session} page={pages[0]} />
        </View>
      );
      return (
        <Screen header={renderHeader()} footer={<Button {...manualAction} variant="secondary" />}>
          <BusyState
            illustration={illustration}
            title={state.status === 'queued' ? 'Waiting its turn' : 'Reading the paper'}
            message="Nothing is saved until you approve it."
          />
        </Screen>
      );
    }
    const failureProps = { header: renderHeader(), manualAction, alternativeAction, onRetry };
    if (state.failure !== 'redactionFailed') {
      return <AiFailureScreen {...failureProps} failure={state.failure} taskKind="page" />;
    }
    return (
      <FailureScreen
        {...failureProps}
        icon={ShieldAlert}
        tone="danger"
        title="Could not cover the names"
        message="Nothing was sent. Try again, or scan the page again."
      />
    );
  }

  return (
    <>
      {renderState()}
      {isEnteringScore && (
        <MarkEditorSheet
          cell={cell}
          advice={`Saving deletes the ${pages.length === 1 ? 'photo' : 'photos'}`}
          onSaved={deletePaper}
          onClose={() => setIsEnteringScore(false)}
        />
      )}
    </>
  );
}
