import { useMemo, type ReactElement, type ReactNode } from 'react';

import type { ScanPage } from '@/domain/entities/scanPage';
import { formatStudentName, type Student } from '@/domain/entities/student';
import { LIMITS } from '@/domain/limits';
import { formatPageNumbers, type Paper } from '@/domain/scanning/groupScanPages';
import { matchPageHeader } from '@/domain/scanning/scanPageEdits';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { SIZES } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { HeaderPreview } from './PageImages';
import type { StepAction } from './stepParts';
import type { ScanSession } from './useScanSession';

interface MatchCardProps {
  session: ScanSession;
  onOpenPage: (page: ScanPage) => void;
}

interface DecisionCardProps extends MatchCardProps {
  title: string;
  pages: ScanPage[];
  children: ReactNode;
}

/** A question about `pages`, with its answers as `children`. */
function DecisionCard(props: DecisionCardProps): ReactElement {
  const { session, title, pages, onOpenPage, children } = props;
  const [firstPage] = pages;
  return (
    <Card>
      {firstPage && (
        <Touchable onPress={() => onOpenPage(firstPage)}>
          <Row gap="md" style={{ minHeight: SIZES.touchTarget }}>
            <HeaderPreview session={session} page={firstPage} />
            <Column isFlexible>
              <Text variant="headline">{title}</Text>
              <Text variant="caption" color="textSecondary">
                {formatPageNumbers(pages, session.pages)}
              </Text>
            </Column>
          </Row>
        </Touchable>
      )}
      <Row gap="sm" isWrapping>
        {children}
      </Row>
    </Card>
  );
}

function AnswerButton(props: StepAction & { isSecondary?: boolean }): ReactElement {
  const { isSecondary, ...action } = props;
  const variant = isSecondary ? 'muted' : 'tinted';
  return <Button {...action} variant={variant} shape="compact" style={{ maxWidth: '100%' }} />;
}

export function FailedPageCard(props: MatchCardProps & { page: ScanPage }): ReactElement {
  const { session, page } = props;
  return (
    <DecisionCard {...props} title="Could not check for names" pages={[page]}>
      <AnswerButton label="Retry" onPress={() => session.retryAnalysis(page)} />
      <AnswerButton label="Delete" isSecondary onPress={() => session.deletePages([page])} />
    </DecisionCard>
  );
}

interface UnmatchedPageCardProps extends MatchCardProps {
  page: ScanPage;
  /** The paper that ends on the page before, which this page may continue. */
  previousPaper: Paper | undefined;
  onAssign: (pages: ScanPage[], student: Student) => void;
  onChooseStudent: (pages: ScanPage[]) => void;
}

export function UnmatchedPageCard(props: UnmatchedPageCardProps): ReactElement {
  const { session, page, previousPaper, onAssign, onChooseStudent } = props;
  const { assignment, students } = session;
  const candidates = useMemo(
    () =>
      matchPageHeader(page, assignment, students).candidates.flatMap(({ studentId }) =>
        students.filter(({ id }) => id === studentId),
      ),
    [page, assignment, students],
  );
  return (
    <DecisionCard {...props} title="Who is this?" pages={[page]}>
      {candidates.map((student) => (
        <AnswerButton
          key={student.id}
          label={formatStudentName(student)}
          onPress={() => onAssign([page], student)}
        />
      ))}
      <AnswerButton
        label={candidates.length === 0 ? 'Choose a student' : 'Other'}
        isSecondary={candidates.length > 0}
        onPress={() => onChooseStudent([page])}
      />
      {previousPaper && previousPaper.pages.length < LIMITS.pagesPerPaper && (
        <AnswerButton
          label="Continues the page before"
          isSecondary
          onPress={() => onAssign([...previousPaper.pages, page], previousPaper.student)}
        />
      )}
    </DecisionCard>
  );
}

interface DuplicateCardProps extends MatchCardProps {
  student: Student;
  papers: Paper[];
  onAssign: (pages: ScanPage[], student: Student) => void;
  onKeepOne: () => void;
  onReassign: () => void;
}

export function DuplicateCard(props: DuplicateCardProps): ReactElement {
  const { student, papers, onAssign, onKeepOne, onReassign } = props;
  const pages = papers.flatMap((paper) => paper.pages);
  const frequency = papers.length === 2 ? 'twice' : `${papers.length} times`;
  return (
    <DecisionCard
      {...props}
      title={`${formatStudentName(student)} matched ${frequency}`}
      pages={pages}
    >
      <AnswerButton label="Same paper" onPress={() => onAssign(pages, student)} />
      <AnswerButton label="Keep one" onPress={onKeepOne} />
      <AnswerButton label="Reassign" isSecondary onPress={onReassign} />
    </DecisionCard>
  );
}
