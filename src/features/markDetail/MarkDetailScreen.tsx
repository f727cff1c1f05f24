import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';

import { useCurrentDate } from '@/components/CurrentDateProvider';
import { useDatabase } from '@/components/DatabaseContext';
import { MarkEditorSheet } from '@/components/markEntry/MarkEditorSheet';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { UndoButton } from '@/components/UndoButton';
import { useQuery } from '@/components/useQuery';
import { submitMarkAction } from '@/database/commands/markCommands';
import { observeMarkDetail, type MarkDetailRecords } from '@/database/queries/markDetailQueries';
import { formatStudentName } from '@/domain/entities/student';
import { computeAssignmentResult } from '@/domain/grading/computeAssignmentResult';
import { getLatestAttempt, isUnmarked } from '@/domain/marks/attempts';
import { createCellAction } from '@/domain/marks/markCell';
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
  const database = useDatabase();
  const feedbackEditor = useFeedbackEditor(cell);
  const [editedAttempt, setEditedAttempt] = useState<number>();
  const result = computeAssignmentResult(attempts, assignment, schoolClass, useCurrentDate());
  // An unmarked paper has no record yet, and is displayed as a blank first attempt.
  const attemptNumbers = attempts.length === 0 ? [1] : attempts.map(({ attempt }) => attempt);

  function addRetake(): void {
    const attempt = (getLatestAttempt(attempts)?.attempt ?? 0) + 1;
    void submitMarkAction(database, createCellAction(cell, { type: 'addAttempt' }, attempt));
    setEditedAttempt(attempt);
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
        <Button label="Add a retake" icon={RotateCcw} variant="secondary" onPress={addRetake} />
      )}
      <FeedbackSection cell={cell} editor={feedbackEditor} />
      {editedAttempt !== undefined && (
        <MarkEditorSheet
          cell={{ ...cell, attempts: attempts.filter(({ attempt }) => attempt <= editedAttempt) }}
          attempt={editedAttempt}
          onClose={() => setEditedAttempt(undefined)}
        />
      )}
    </Screen>
  );
}
