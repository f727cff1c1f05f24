import Check from 'lucide-react-native/icons/check';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDatabase } from '@/components/DatabaseContext';
import { submitMarkAction } from '@/database/commands/markCommands';
import type { Assignment } from '@/domain/entities/assignment';
import { formatStudentName } from '@/domain/entities/student';
import { joinDetails } from '@/domain/format/descriptions';
import { formatCount } from '@/domain/format/numbers';
import { getCurrentStatus } from '@/domain/marks/attempts';
import { createMissingAction, listAbsentPapers, type QueuePaper } from '@/domain/queue/queuePapers';
import { useAppNavigation } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { RowGroup, Section } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { ScrollContent } from '@/ui/Screen';
import { Column, Row } from '@/ui/Stack';
import { joinNumbersToWords } from '@/ui/textMetrics';
import { SPACING } from '@/ui/theme';
import { useAnnouncement } from '@/ui/useAnnouncement';
import { useIsTwoPane } from '@/ui/useIsTwoPane';

import { PaperResult } from './PaperResult';
import type { QueueActor } from './queueMachine';
import { QueueUndoButton } from './QueueUndoButton';

const MAXIMUM_LISTED_COUNT = 30;

/** Formats "25 scored · 2 missing · 1 excused". */
function describeResults(papers: QueuePaper[]): string {
  const statuses = papers
    .filter((paper) => !paper.isUnmarked)
    .map((paper) => getCurrentStatus(paper.attempts))
    .map((status) => (status === 'none' || status === 'late' ? 'scored' : status));
  const parts = ['scored', 'missing', 'incomplete', 'excused'].map((name) => {
    const count = statuses.filter((status) => status === name).length;
    return count > 0 && `${count} ${name}`;
  });
  return joinNumbersToWords(joinDetails(...parts)) || 'Nothing marked yet';
}

interface QueueSummaryProps {
  actor: QueueActor;
  assignment: Assignment;
  papers: QueuePaper[];
}

/** The end of the queue, which leads back to the unmarked papers. */
export function QueueSummary({ actor, assignment, papers }: QueueSummaryProps): ReactElement {
  const database = useDatabase();
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const isRosterVisible = useIsTwoPane();
  const unmarkedPapers = papers.filter((paper) => paper.isUnmarked);
  const absentPapers = listAbsentPapers(papers);
  const isComplete = unmarkedPapers.length === 0;
  const title = isComplete
    ? 'All marked'
    : `${formatCount(unmarkedPapers.length, 'paper')} unmarked`;
  const message = describeResults(papers);

  useAnnouncement(`${title}. ${message}`);

  function markRemainingMissing(): void {
    void submitMarkAction(database, createMissingAction(assignment.classId, absentPapers));
    haptics.playFeedback('success');
  }

  return (
    <Column isFlexible>
      <ScrollContent>
        <EmptyState
          icon={isComplete ? Check : PenLine}
          tone={isComplete ? 'success' : 'accent'}
          title={title}
          message={message}
        />
        {absentPapers.length > 0 && (
          <Button
            label="Mark the rest missing"
            variant="destructive"
            onPress={markRemainingMissing}
          />
        )}
        {!isComplete && !isRosterVisible && (
          <UnmarkedList
            actor={actor}
            papers={unmarkedPapers}
            hasLatePaper={absentPapers.length < unmarkedPapers.length}
          />
        )}
      </ScrollContent>
      {/* The lower buttons take the position of Enter, so a double tap must change no mark. */}
      <Column gap="sm" style={styles.footer}>
        <Row>
          <QueueUndoButton actor={actor} assignmentId={assignment.id} isHiddenWhenEmpty />
        </Row>
        <Row gap="sm" isWrapping>
          <Button
            label="Previous paper"
            variant="secondary"
            style={styles.wrappedButton}
            onPress={() => actor.send({ type: 'goBack' })}
          />
          {!isComplete && (
            <Button
              label="Done"
              variant="secondary"
              style={styles.wrappedButton}
              onPress={navigation.goBack}
            />
          )}
        </Row>
        {isComplete ? (
          <Button label="Done" onPress={navigation.goBack} />
        ) : (
          <Button
            label="Go to unmarked papers"
            onPress={() => actor.send({ type: 'goToUnmarked' })}
          />
        )}
      </Column>
    </Column>
  );
}

function UnmarkedList(props: {
  actor: QueueActor;
  papers: QueuePaper[];
  hasLatePaper: boolean;
}): ReactElement {
  const { actor, papers, hasLatePaper } = props;
  const unlistedCount = papers.length - MAXIMUM_LISTED_COUNT;
  return (
    <Section
      footnote={
        hasLatePaper ? 'A late paper still needs a score, and is not marked missing.' : undefined
      }
    >
      <RowGroup>
        {papers.slice(0, MAXIMUM_LISTED_COUNT).map((paper) => (
          <ListRow
            key={paper.student.id}
            title={formatStudentName(paper.student)}
            leading={<Avatar name={paper.student.displayName} />}
            trailing={<PaperResult paper={paper} />}
            hasChevron
            onPress={() => actor.send({ type: 'goToStudent', studentId: paper.student.id })}
          />
        ))}
        {unlistedCount > 0 && (
          <ListRow title={`and ${unlistedCount} more`} titleColor="textSecondary" />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  wrappedButton: { flexGrow: 1 },
});
