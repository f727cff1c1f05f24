import { StackActions, type NavigationAction } from '@react-navigation/native';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { AiButton } from '@/components/ai/AiButton';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { useQuery } from '@/components/useQuery';
import { observeScanRecords, type ScanRecords } from '@/database/queries/scanQueries';
import { formatStudentName, type Student } from '@/domain/entities/student';
import { LIMITS } from '@/domain/limits';
import type { Paper } from '@/domain/scanning/groupScanPages';
import { assignPaper } from '@/domain/scanning/scanPageEdits';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { IconButton } from '@/ui/Button';
import { useConfirmation } from '@/ui/ConfirmationProvider';
import { CompactHeader } from '@/ui/Header';
import { Column, Row } from '@/ui/Stack';
import { useToast } from '@/ui/ToastProvider';

import { CaptureStep } from './CaptureStep';
import { PageCheckStep } from './PageCheckStep';
import { PageStrip } from './PageStrip';
import { PaperReview } from './PaperReview';
import { useMemoryPageStore } from './ScanPageStore';
import { MANUAL_ENTRY_LABEL } from './stepParts';
import { useBackInterceptor } from './useBackInterceptor';
import { usePaperReadings } from './usePaperReadings';
import { useScanSession, type ScanSession } from './useScanSession';
import { WrongStudentNotice } from './WrongStudentNotice';

type Step =
  | { name: 'capture'; replacedPageId?: string }
  /** Without `pageId` it displays the last page. */
  | { name: 'check'; pageId?: string }
  | { name: 'review'; paper: Paper };

export function PageScanScreen({ route }: ScreenProps<'PageScan'>): ReactElement {
  const { assignmentId, studentId } = route.params;
  const query = useQuery(observeScanRecords, assignmentId);
  const student = query.data?.students.find(({ id }) => id === studentId);
  return (
    <ScreenQueryBoundary query={query.data && !student ? { status: 'ready', data: null } : query}>
      {(records) => student && <PageScan records={records} student={student} />}
    </ScreenQueryBoundary>
  );
}

function PageScan({ records, student }: { records: ScanRecords; student: Student }): ReactElement {
  const store = useMemoryPageStore();
  const session = useScanSession(records, store, student.id);
  const { pages } = session;
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const navigation = useAppNavigation();
  const [step, setStep] = useState<Step>({ name: 'capture' });
  const [queueStudentId] = useState(student.id);
  const closeScreen = useBackInterceptor(pages.length === 0 ? null : goBack);
  const manualAction = { label: MANUAL_ENTRY_LABEL, onPress: enterScoreManually };
  const studentName = formatStudentName(student);

  function goBack(): void {
    if (step.name === 'capture') setStep({ name: 'check', pageId: step.replacedPageId });
    else void discardScan();
  }

  async function discardScan(closeAction?: NavigationAction): Promise<void> {
    if (pages.length === 0) return closeScreen(closeAction);
    const isConfirmed = await requestConfirmation({
      title: 'Discard this scan?',
      message: 'The photos are deleted, and the mark stays as it is.',
      confirmLabel: 'Discard scan',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) closeScreen(closeAction);
  }

  /** The queue's keypad is for `queueStudentId`, so another student's score is entered elsewhere. */
  function enterScoreManually(): void {
    const params = { assignmentId: records.assignment.id, studentId: student.id };
    void discardScan(
      student.id === queueStudentId ? undefined : StackActions.replace('MarkDetail', params),
    );
  }

  function startNextPage(): void {
    if (pages.length < LIMITS.pagesPerPaper) setStep({ name: 'capture' });
    else showToast({ message: `One paper can have ${LIMITS.pagesPerPaper} pages at most.` });
  }

  async function changeStudent({ id: studentId }: Student): Promise<void> {
    const isAssigned = await session.editPages((currentPages) =>
      assignPaper(currentPages, currentPages, { studentId, paperId: studentId }),
    );
    if (isAssigned) navigation.setParams({ studentId });
  }

  if (step.name === 'review') {
    return (
      <SinglePaperReview
        session={session}
        paper={step.paper}
        onBackToPages={() => setStep({ name: 'check' })}
        onApproving={store.retainImages}
        onFinished={closeScreen}
      />
    );
  }

  const page =
    step.name === 'check' && (pages.find(({ id }) => id === step.pageId) ?? pages.at(-1));
  if (!page) {
    const replacedPageId = step.name === 'capture' ? step.replacedPageId : undefined;
    return (
      <CaptureStep
        header={
          <CompactHeader
            title="Scan this paper"
            subtitle={studentName}
            exit={pages.length === 0 ? 'close' : 'back'}
          />
        }
        hint="Fit the whole page, name at the top"
        manualAction={manualAction}
        onCapture={async (fileName) => {
          const isSaved = await session.saveCapture(fileName, replacedPageId);
          if (isSaved) setStep({ name: 'check', pageId: replacedPageId });
        }}
      />
    );
  }

  const pageSelector = pages.length > 1 && (
    <Row gap="sm">
      <Column isFlexible>
        <PageStrip
          pages={pages}
          selectedPageId={page.id}
          onSelect={({ id }) => setStep({ name: 'check', pageId: id })}
        />
      </Column>
      <IconButton
        icon={Trash}
        label="Delete this photo"
        onPress={() => session.deletePages([page])}
      />
    </Row>
  );
  return (
    <PageCheckStep
      session={session}
      page={page}
      subtitle={studentName}
      notice={
        <WrongStudentNotice session={session} student={student} onChangeStudent={changeStudent} />
      }
      pageSelector={pageSelector}
      extraTool={{ icon: FilePlus, label: 'Add a page', onPress: startNextPage }}
      primaryButton={
        <AiButton
          label={pages.length === 1 ? 'Read this page' : `Read ${pages.length} pages`}
          isDisabled={session.isEditing || pages.some(({ analysis }) => analysis === null)}
          onPress={() => setStep({ name: 'review', paper: { id: student.id, student, pages } })}
        />
      }
      fallbackAction={manualAction}
      onRescan={() => setStep({ name: 'capture', replacedPageId: page.id })}
    />
  );
}

interface SinglePaperReviewProps {
  session: ScanSession;
  paper: Paper;
  onBackToPages: () => void;
  onApproving: () => void;
  onFinished: () => void;
}

function SinglePaperReview({ onBackToPages, ...props }: SinglePaperReviewProps): ReactElement {
  const { session, paper } = props;
  const [papers] = useState([paper]);
  const { getState, retryPapers } = usePaperReadings(session, papers);
  return (
    <PaperReview
      {...props}
      state={getState(paper)}
      subtitle={session.assignment.title}
      alternativeAction={{ label: 'Back to the photo', onPress: onBackToPages }}
      onRetry={() => retryPapers(papers)}
    />
  );
}
