import Camera from 'lucide-react-native/icons/camera';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ScanText from 'lucide-react-native/icons/scan-text';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { AiFailureNotice } from '@/components/ai/AiFailureViews';
import { isAiUnavailable, useAiAvailability } from '@/components/ai/useAiAvailability';
import { useDatabase } from '@/components/DatabaseContext';
import type { ScanPage } from '@/domain/entities/scanPage';
import { formatStudentName, type Student } from '@/domain/entities/student';
import { formatCount } from '@/domain/format/numbers';
import { groupScanPages, type Paper } from '@/domain/scanning/groupScanPages';
import { assignPaper } from '@/domain/scanning/scanPageEdits';
import { Badge } from '@/ui/Badge';
import { Button, IconButton } from '@/ui/Button';
import { Card, RowGroup, Section } from '@/ui/Card';
import { useConfirmation } from '@/ui/ConfirmationProvider';
import { EmptyState } from '@/ui/EmptyState';
import { LargeHeader } from '@/ui/Header';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { DuplicateCard, FailedPageCard, UnmatchedPageCard } from './MatchCards';
import { MatchSheet, type OpenSheet } from './MatchSheet';
import { HeaderPreview } from './PageImages';
import type { ScanSession } from './useScanSession';

interface MatchListStepProps {
  session: ScanSession;
  onOpenPage: (page: ScanPage) => void;
  onScanMore: () => void;
  onContinue: () => void;
  /** Replaces `onContinue` while AI is unavailable. */
  onMarkManually: (papers: Paper[]) => void;
  onClose: () => void;
}

export function MatchListStep(props: MatchListStepProps): ReactElement {
  const { session, onOpenPage, onScanMore, onContinue, onMarkManually, onClose } = props;
  const { pages } = session;
  const database = useDatabase();
  const requestConfirmation = useConfirmation();
  const { status } = useAiAvailability();
  const isUnavailable = isAiUnavailable(status);
  const [sheet, setSheet] = useState<OpenSheet>();
  const { unanalyzedPages, unmatchedPages, duplicates, papers, studentsWithoutPage } =
    groupScanPages(pages, session.students);
  const failedPages = unanalyzedPages.filter(session.hasAnalysisFailed);
  const pendingCount = unanalyzedPages.length - failedPages.length;
  const matchedCount = papers.flatMap((paper) => paper.pages).length;

  if (pages.length === 0) {
    return (
      <Screen
        header={<LargeHeader title="Scan stack" subtitle={session.assignment.title} />}
        footer={
          isUnavailable ? (
            <Button label="Done" onPress={onClose} />
          ) : (
            <Button label="Scan pages" icon={Camera} onPress={onScanMore} />
          )
        }
      >
        <EmptyState
          icon={ScanLine}
          title="No pages"
          message={
            isUnavailable
              ? 'No photos are waiting in this stack.'
              : 'Photograph the papers, and their names are matched to your class.'
          }
        />
      </Screen>
    );
  }

  function assignPages(paperPages: ScanPage[], student: Student): void {
    const paper = { studentId: student.id, paperId: database.generateId() };
    setSheet(undefined);
    void session.editPages((current) => assignPaper(current, paperPages, paper));
  }

  async function deleteAllPages(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${formatCount(pages.length, 'page')}?`,
      message: 'Their photos are deleted. No mark changes.',
      confirmLabel: 'Delete pages',
      isDestructive: true,
    });
    if (isConfirmed) await session.deletePages(pages);
  }

  const header = (
    <LargeHeader
      title={`${matchedCount} of ${pages.length} matched`}
      subtitle="Names were read on this device"
      actions={
        <>
          <IconButton icon={Trash} label="Delete all pages" onPress={deleteAllPages} />
          {!isUnavailable && (
            <IconButton icon={Camera} label="Scan more pages" onPress={onScanMore} />
          )}
        </>
      }
    />
  );
  const isIncomplete = matchedCount === 0 || pendingCount > 0;
  const footer = isUnavailable ? (
    <Button
      label="Mark them myself"
      isDisabled={isIncomplete}
      onPress={() => onMarkManually(papers)}
    />
  ) : (
    <Button
      label={matchedCount === 0 ? 'Check pages' : `Check ${formatCount(matchedCount, 'page')}`}
      isDisabled={isIncomplete}
      onPress={onContinue}
    />
  );
  const cardProps = { session, onOpenPage };
  return (
    <Screen header={header} footer={footer}>
      {isUnavailable && <AiFailureNotice failure={status} taskKind="page" />}
      {pendingCount > 0 && (
        <Notice
          icon={ScanText}
          message={`Reading the names on ${formatCount(pendingCount, 'more page')}…`}
        />
      )}
      {failedPages.length + unmatchedPages.length + duplicates.length > 0 && (
        <Section title="Needs you" footnote="These pages are left out until you decide.">
          <Column gap="md">
            {failedPages.map((page) => (
              <FailedPageCard key={page.id} {...cardProps} page={page} />
            ))}
            {unmatchedPages.map((page) => (
              <UnmatchedPageCard
                key={page.id}
                {...cardProps}
                page={page}
                previousPaper={papers.find(
                  (paper) => paper.pages.at(-1) === pages[pages.indexOf(page) - 1],
                )}
                onAssign={assignPages}
                onChooseStudent={(paperPages) => setSheet({ name: 'student', pages: paperPages })}
              />
            ))}
            {duplicates.map((duplicate) => (
              <DuplicateCard
                key={duplicate.student.id}
                {...cardProps}
                {...duplicate}
                onAssign={assignPages}
                onKeepOne={() => setSheet({ name: 'keepOne', papers: duplicate.papers })}
                onReassign={() => setSheet({ name: 'reassign', papers: duplicate.papers })}
              />
            ))}
          </Column>
        </Section>
      )}
      {papers.length > 0 && (
        <Section title="Matched">
          <RowGroup>
            {papers.map((paper) => (
              <MatchedPaperRow
                key={paper.id}
                session={session}
                paper={paper}
                onPress={() => setSheet({ name: 'paper', paper })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {pendingCount === 0 && studentsWithoutPage.length > 0 && (
        <Section title={`No page in this stack (${studentsWithoutPage.length})`}>
          <Card>
            <Text color="textSecondary">
              {studentsWithoutPage.map(formatStudentName).join(', ')}
            </Text>
          </Card>
        </Section>
      )}
      {sheet && (
        <MatchSheet {...cardProps} sheet={sheet} onChange={setSheet} onAssign={assignPages} />
      )}
    </Screen>
  );
}

function MatchedPaperRow(props: {
  session: ScanSession;
  paper: Paper;
  onPress: () => void;
}): ReactElement {
  const { session, paper, onPress } = props;
  const [firstPage] = paper.pages;
  const similarity = firstPage?.matchSimilarity ?? null;
  return (
    <ListRow
      title={formatStudentName(paper.student)}
      subtitle={paper.pages.length > 1 ? formatCount(paper.pages.length, 'page') : undefined}
      leading={firstPage && <HeaderPreview session={session} page={firstPage} />}
      trailing={
        similarity === null ? (
          <Badge label="By you" />
        ) : (
          <Badge label={`${Math.round(similarity * 100)}%`} tone="success" />
        )
      }
      onPress={onPress}
    />
  );
}
