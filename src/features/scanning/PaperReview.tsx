import ImageIcon from 'lucide-react-native/icons/image';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { PageReading } from '@/ai/requestPageReading';
import { AiFailureScreen } from '@/components/ai/AiFailureViews';
import { FailureScreen } from '@/components/ai/FailureScreen';
import { useDatabase } from '@/components/DatabaseContext';
import { MarkEditorSheet } from '@/components/markEntry/MarkEditorSheet';
import { approveReading, submitPaperMark } from '@/database/commands/scanCommands';
import { formatStudentName } from '@/domain/entities/student';
import type { MarkAction } from '@/domain/marks/markAction';
import type { Paper } from '@/domain/scanning/groupScanPages';
import { useServices } from '@/services/ServicesContext';
import { Button, IconButton } from '@/ui/Button';
import { CompactHeader } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { Sheet } from '@/ui/Sheet';

import { ManualReview } from './ManualReview';
import { OutboundPreview } from './PageImages';
import { PaperImages } from './PaperContent';
import type { ReadingState } from './ReadingScheduler';
import { ResultReview } from './ResultReview';
import type { ApprovedScores } from './reviewMachine';
import { useIsSplitLayout } from './SplitScreen';
import { BusyState, MANUAL_ENTRY_LABEL, type StepAction } from './stepParts';
import { usePhotoDeletionGuard } from './usePhotoDeletionGuard';
import type { ScanSession } from './useScanSession';

interface PaperReviewProps {
  session: ScanSession;
  paper: Paper;
  /** `null` for a paper that is not sent, which the teacher scores from its images. */
  state: ReadingState | null;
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

/** One paper: scored manually, waiting for its reading, failed, or under review. */
export function PaperReview(props: PaperReviewProps): ReactElement {
  const { session, paper, state, subtitle, toolbar, alternativeAction, onRetry } = props;
  const { assignment, schoolClass } = session;
  const { student, pages } = paper;
  const database = useDatabase();
  const { haptics } = useServices();
  const confirmPhotoDeletion = usePhotoDeletionGuard();
  const isSplitLayout = useIsSplitLayout();
  const [isEnteringScore, setIsEnteringScore] = useState(false);
  const [isViewingPages, setIsViewingPages] = useState(false);
  const fileNames = pages.map((page) => page.imageFileName);
  const attempts = session.marks.filter((mark) => mark.studentId === student.id);
  const cell = { schoolClass, assignment, student, attempts };

  async function approvePaper(reading: PageReading, scores: ApprovedScores): Promise<boolean> {
    props.onApproving?.();
    const isSaved = await approveReading(database, { assignment, paper, reading, ...scores });
    haptics.playFeedback(isSaved ? 'success' : 'error');
    if (isSaved) props.onFinished();
    return isSaved;
  }

  async function submitManualMark(action: MarkAction): Promise<void> {
    if (await submitPaperMark(database, paper, action)) props.onFinished();
  }

  async function discardPaper(): Promise<boolean> {
    const message = 'The AI’s result is discarded too. The mark stays as it is.';
    if (!(await confirmPhotoDeletion(pages, message))) return false;
    const isDeleted = await session.deletePages(pages);
    if (isDeleted) props.onFinished();
    return isDeleted;
  }

  async function startManualEntry(): Promise<void> {
    const message = 'They are deleted when you save your own score.';
    if (await confirmPhotoDeletion(pages, message)) setIsEnteringScore(true);
  }

  const manualAction = { label: MANUAL_ENTRY_LABEL, onPress: startManualEntry };
  const areImagesVisible = state === null || (state.status === 'ready' && isSplitLayout);
  const photoButton = !areImagesVisible && (
    <IconButton icon={ImageIcon} label="Show the photo" onPress={() => setIsViewingPages(true)} />
  );
  const header = (
    <>
      <CompactHeader title={formatStudentName(student)} subtitle={subtitle} actions={photoButton} />
      {toolbar}
    </>
  );

  function renderState(): ReactElement {
    if (state === null) {
      return (
        <ManualReview
          cell={cell}
          header={header}
          fileNames={fileNames}
          alternativeAction={alternativeAction}
          onEnterScore={() => setIsEnteringScore(true)}
        />
      );
    }
    if (state.status === 'ready') {
      return (
        <ResultReview
          cell={cell}
          reading={state.reading}
          fileNames={fileNames}
          header={header}
          onApprove={(scores) => approvePaper(state.reading, scores)}
          onDiscard={discardPaper}
        />
      );
    }

    if (state.status !== 'failed') {
      const illustration = pages[0] && (
        <View aria-hidden style={{ width: 160 }}>
          <OutboundPreview session={session} page={pages[0]} />
        </View>
      );
      return (
        <Screen header={header} footer={<Button {...manualAction} variant="secondary" />}>
          <BusyState
            illustration={illustration}
            title={state.status === 'queued' ? 'Waiting its turn' : 'Reading the paper'}
            message="Nothing is saved until you approve it."
          />
        </Screen>
      );
    }
    const failureProps = { header, manualAction, alternativeAction, onRetry };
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
      {isViewingPages && (
        <Sheet title="The paper" onClose={() => setIsViewingPages(false)}>
          <PaperImages fileNames={fileNames} />
        </Sheet>
      )}
      {isEnteringScore && (
        <MarkEditorSheet
          cell={cell}
          advice={`Saving deletes the ${pages.length === 1 ? 'photo' : 'photos'}`}
          alignment={isSplitLayout && areImagesVisible ? 'right' : 'center'}
          onSubmit={submitManualMark}
          onClose={() => setIsEnteringScore(false)}
        />
      )}
    </>
  );
}
