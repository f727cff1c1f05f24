import { useMachine } from '@xstate/react';
import Check from 'lucide-react-native/icons/check';
import Replace from 'lucide-react-native/icons/replace';
import { useState, type ReactElement, type ReactNode } from 'react';
import { fromPromise } from 'xstate';

import type { PageReading } from '@/ai/requestPageReading';
import { LateWorkOffer } from '@/components/markEntry/LateWorkOffer';
import { useFormatters } from '@/components/useFormatters';
import { getCurrentStatus, getLatestAttempt } from '@/domain/marks/attempts';
import type { MarkCell } from '@/domain/marks/markCell';
import { getApprovableScores, getRubricTotal } from '@/domain/scanning/reviewScores';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Card, Section } from '@/ui/Card';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { CriterionList } from './CriterionList';
import { TranscriptSection } from './PaperContent';
import { PaperScreen } from './PaperScreen';
import { reviewMachine, type ApprovedScores } from './reviewMachine';
import { ScoreEditor } from './ScoreEditor';

interface ResultReviewProps {
  cell: MarkCell;
  reading: PageReading;
  fileNames: string[];
  header: ReactNode;
  /** Both resolve to whether they succeeded. */
  onApprove: (scores: ApprovedScores & { daysLate?: number }) => Promise<boolean>;
  onDiscard: () => Promise<boolean>;
}

export function ResultReview(props: ResultReviewProps): ReactElement {
  const { cell, reading, fileNames, header, onApprove, onDiscard } = props;
  const { assignment } = cell;
  const { formatNumber } = useFormatters();
  const [daysLate, setDaysLate] = useState<number>();
  const { suggestedScore } = reading;
  const [state, send] = useMachine(
    reviewMachine.provide({
      actors: {
        saveApproval: fromPromise(
          async ({ input }) => input !== null && onApprove({ ...input, daysLate }),
        ),
        deletePages: fromPromise(onDiscard),
      },
    }),
    { input: { assignment, score: suggestedScore, criterionScores: reading.criterionScores } },
  );
  const { score, criterionScores } = state.context;
  const approvableScores = getApprovableScores(assignment, state.context);
  const omitsCriteria = approvableScores && getRubricTotal(assignment, criterionScores) !== score;

  const footer = (
    <Row gap="sm" align="stretch">
      <Button
        label="Discard"
        variant="secondary"
        isDisabled={!state.can({ type: 'DISCARD' })}
        onPress={() => send({ type: 'DISCARD' })}
      />
      <Button
        label={approvableScores ? `Approve ${formatNumber(approvableScores.score)}` : 'Approve'}
        icon={Check}
        isDisabled={!state.can({ type: 'APPROVE' })}
        isBusy={state.matches('approving')}
        onPress={() => send({ type: 'APPROVE' })}
        style={{ flex: 1 }}
      />
    </Row>
  );
  return (
    <PaperScreen header={header} footer={footer} fileNames={fileNames}>
      {state.matches({ pending: 'saveFailed' }) && (
        <Notice tone="danger" title="The mark was not saved" message="Tap Approve to try again." />
      )}
      <Card>
        <Row gap="sm" justify="space-between" isWrapping>
          <Text variant="label" color="textSecondary">
            {score === suggestedScore
              ? 'Suggested score'
              : `Your score · ${formatNumber(suggestedScore)} suggested`}
          </Text>
          <Badge label="Not saved yet" tone="warning" />
        </Row>
        <ScoreEditor
          score={score}
          maxPoints={assignment.maxPoints}
          onChange={(newScore) => send({ type: 'SET_SCORE', score: newScore })}
        />
        {state.matches('pending') && <ReplacedMarkNotice cell={cell} />}
        <LateWorkOffer cell={cell} daysLate={daysLate} onChange={setDaysLate} />
        {reading.reasoning !== '' && <Text selectable>{reading.reasoning}</Text>}
      </Card>
      {assignment.rubric && (
        <Section
          footnote={
            omitsCriteria
              ? 'These do not add up to the score, so only the score will be saved.'
              : undefined
          }
        >
          <CriterionList
            criteria={assignment.rubric.criteria}
            criterionScores={criterionScores}
            onChange={(criterionId, points) => send({ type: 'SET_CRITERION', criterionId, points })}
          />
        </Section>
      )}
      <TranscriptSection transcript={reading.transcript} />
    </PaperScreen>
  );
}

function ReplacedMarkNotice({ cell }: { cell: MarkCell }): ReactElement | null {
  const { formatScore } = useFormatters();
  const score = getLatestAttempt(cell.attempts)?.rawScore ?? null;
  const status = getCurrentStatus(cell.attempts);
  const replacedParts = [
    score !== null && `the saved score of ${formatScore(score)}`,
    status !== 'none' && status !== 'late' && `the status “${status}”`,
  ].filter(Boolean);
  if (replacedParts.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon={Replace}
      message={`Approving replaces ${replacedParts.join(' and ')}.`}
    />
  );
}
