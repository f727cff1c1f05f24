import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';

import { useCurrentDate } from '@/components/CurrentDateProvider';
import { MarkEditorSheet } from '@/components/markEntry/MarkEditorSheet';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { UndoButton } from '@/components/UndoButton';
import { useQuery } from '@/components/useQuery';
import { observeMarkDetail, type MarkDetailRecords } from '@/database/queries/markDetailQueries';
import type { Mark } from '@/domain/entities/mark';
import { formatStudentName } from '@/domain/entities/student';
import { computeAssignmentResult } from '@/domain/grading/computeAssignmentResult';
import { getLatestAttempt, isUnmarked } from '@/domain/marks/attempts';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { CompactHeader } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { Row } from '@/ui/Stack';

import { AttemptSection } from './AttemptSection';
import { FeedbackSection } from './FeedbackSection';
import { ResultCard } from './ResultCard';
import { useFeedbackEditor } from './useFeedbackEditor';

export function MarkDetailScreen({ route }: ScreenProps<'MarkDetail'>): ReactElement {
  const { assignmentId, studentId } = route.params;
  return (
    <ScreenQueryBoundary query={useQuery(observeMarkDetail, assignmentId, studentId)}>
      {(records) => <MarkDetail {...records} />}
    </ScreenQueryBoundary>
  );
}

function MarkDetail({ cell, aiResults }: MarkDetailRecords): ReactElement {
  const { schoolClass, assignment, student, attempts } = cell;
  const feedbackEditor = useFeedbackEditor(cell);
  const [editedAttempt, setEditedAttempt] = useState<number>();
  const result = computeAssignmentResult(attempts, assignment, schoolClass, useCurrentDate());
  // An unmarked paper has no record yet, and is displayed as a blank first attempt.
  const attemptNumbers = attempts.length === 0 ? [1] : attempts.map(({ attempt }) => attempt);

  /** The attempt is stored only once the editor saves a score or status. */
  function startRetake(): void {
    setEditedAttempt((getLatestAttempt(attempts)?.attempt ?? 0) + 1);
  }

  const header = (
    <CompactHeader title={formatStudentName(student)} subtitle={assignment.title} exit="back" />
  );
  const footer = (
    <Row gap="sm">
      <UndoButton filter={{ assignmentId: assignment.id, studentId: student.id }} />
      <Button
        label="Save feedback"
        shape="compact"
        isDisabled={!feedbackEditor.hasUnsavedText || feedbackEditor.errorMessage !== undefined}
        onPress={feedbackEditor.saveText}
      />
    </Row>
  );

  return (
    <Screen header={header} footer={footer}>
      <ResultCard cell={cell} result={result} />
      {attemptNumbers.map((attempt) => (
        <AttemptSection
          key={attempt}
          cell={cell}
          attempt={attempt}
          isCounted={result.countedAttemptNumbers.includes(attempt)}
          aiResults={aiResults}
          onEditScore={() => setEditedAttempt(attempt)}
        />
      ))}
      {!isUnmarked(attempts) && (
        <Button label="Add a retake" icon={RotateCcw} variant="secondary" onPress={startRetake} />
      )}
      <FeedbackSection cell={cell} editor={feedbackEditor} />
      {editedAttempt !== undefined && (
        <MarkEditorSheet
          cell={{ ...cell, attempts: getAttemptsThrough(attempts, editedAttempt) }}
          attempt={editedAttempt}
          onClose={() => setEditedAttempt(undefined)}
        />
      )}
    </Screen>
  );
}

/** Returns the attempts up to `lastAttempt`, or none if it is not stored, so that it starts blank. */
function getAttemptsThrough(attempts: Mark[], lastAttempt: number): Mark[] {
  const isStored = attempts.some(({ attempt }) => attempt === lastAttempt);
  return isStored ? attempts.filter(({ attempt }) => attempt <= lastAttempt) : [];
}
