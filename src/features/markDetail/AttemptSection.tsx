import { useState, type ReactElement } from 'react';

import { useDatabase } from '@/components/DatabaseContext';
import { useSettings } from '@/components/SettingsProvider';
import { StatusBadge } from '@/components/StatusBadge';
import { useFormatters } from '@/components/useFormatters';
import { submitMarkAction } from '@/database/commands/markCommands';
import type { AiResult } from '@/domain/entities/aiResult';
import { createMarkId, type Mark } from '@/domain/entities/mark';
import type { Criterion } from '@/domain/entities/rubric';
import { toLocalDate } from '@/domain/format/localDates';
import { NO_VALUE_TEXT } from '@/domain/format/numbers';
import { getLatestAttempt } from '@/domain/marks/attempts';
import type { MarkChange } from '@/domain/marks/markAction';
import { createCellAction, type MarkCell } from '@/domain/marks/markCell';
import { computeRubricScore, getCriterionMaximum } from '@/domain/rubrics/rubricScore';
import { useAppNavigation } from '@/navigation/routes';
import { Badge } from '@/ui/Badge';
import { RowGroup, Section } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { DaysLateRow } from './DaysLateRow';
import { RubricLevelSheet } from './RubricLevelSheet';

interface AttemptSectionProps {
  cell: MarkCell;
  attempt: number;
  isCounted: boolean;
  /** Those of all the cell's attempts, newest first. */
  aiResults: AiResult[];
  onEditScore: () => void;
}

export function AttemptSection(props: AttemptSectionProps): ReactElement {
  const { cell, attempt, isCounted, aiResults, onEditScore } = props;
  const { assignment, student, attempts } = cell;
  const { rubric, maxPoints } = assignment;
  const database = useDatabase();
  const { areMarksHidden } = useSettings();
  const [editedCriterion, setEditedCriterion] = useState<Criterion>();
  const markId = createMarkId(assignment.id, student.id, attempt);
  const mark = attempts.find(({ id }) => id === markId);
  const status = mark?.status ?? 'none';
  const savedScores = mark?.criterionScores ?? {};
  const hasLevels = Object.keys(savedScores).length > 0;
  const hasRetakes = attempts.length > 1;
  const isLatest = mark === getLatestAttempt(attempts);
  const attemptAiResults = aiResults.filter((result) => result.markId === markId);

  function saveChange(change: MarkChange): void {
    void submitMarkAction(database, createCellAction(cell, change, attempt));
  }

  return (
    <Section title={hasRetakes ? `Attempt ${attempt}` : undefined}>
      <RowGroup>
        <AttemptScoreRow
          name={hasRetakes ? `Score of attempt ${attempt}` : 'Score'}
          mark={mark}
          maxPoints={maxPoints}
          hasCountedBadge={hasRetakes && isCounted && !areMarksHidden}
          onPress={onEditScore}
        />
        {(status === 'none' || status === 'late') && (
          <DaysLateRow
            label={hasRetakes ? `days late of attempt ${attempt}` : 'days late'}
            daysLate={mark?.status === 'late' ? mark.daysLate : null}
            onChange={saveChange}
          />
        )}
        {hasLevels &&
          rubric?.criteria.map((criterion) => (
            <CriterionRow
              key={criterion.id}
              criterion={criterion}
              points={savedScores[criterion.id]}
              onPress={() => setEditedCriterion(criterion)}
            />
          ))}
        {!hasLevels && rubric && (
          <ListRow
            title="Use the rubric"
            accessibleName={hasRetakes ? `Use the rubric for attempt ${attempt}` : undefined}
            hasChevron
            onPress={() => setEditedCriterion(rubric.criteria[0])}
          />
        )}
        {!isLatest && !areMarksHidden && mark?.feedback ? (
          <ListRow title="Feedback" subtitle={mark.feedback} />
        ) : null}
        {attemptAiResults.map((result) => (
          <AiResultRow key={result.id} result={result} />
        ))}
        {mark && mark.rawScore !== null && (
          <ListRow
            title="Remove score"
            accessibleName={hasRetakes ? `Remove score of attempt ${attempt}` : undefined}
            titleColor="danger"
            onPress={() => saveChange({ type: 'removeScore' })}
          />
        )}
        {/* Only the latest can be removed, so attempt numbers have no gaps. */}
        {hasRetakes && isLatest && (
          <ListRow
            title="Remove retake"
            titleColor="danger"
            onPress={() => saveChange({ type: 'removeAttempt' })}
          />
        )}
      </RowGroup>
      {rubric && editedCriterion && (
        <RubricLevelSheet
          rubric={rubric}
          initialCriterion={editedCriterion}
          savedScores={savedScores}
          onSave={(criterionScores) => {
            const score = computeRubricScore(rubric, criterionScores, maxPoints);
            saveChange({ type: 'setScore', score, criterionScores });
          }}
          onClose={() => setEditedCriterion(undefined)}
        />
      )}
    </Section>
  );
}

interface AttemptScoreRowProps {
  /** Begins the accessible name. */
  name: string;
  mark: Mark | undefined;
  maxPoints: number;
  hasCountedBadge: boolean;
  onPress: () => void;
}

function AttemptScoreRow(props: AttemptScoreRowProps): ReactElement {
  const { name, mark, maxPoints, hasCountedBadge, onPress } = props;
  const { formatNumber, formatScore } = useFormatters();
  const { rawScore = null, status = 'none' } = mark ?? {};
  const descriptions = [
    name,
    rawScore === null ? 'none' : `${formatScore(rawScore)} out of ${formatNumber(maxPoints)}`,
    status !== 'none' && status,
    hasCountedBadge && 'counts',
  ];
  const trailing = (
    <Row gap="sm" justify="flex-end" isWrapping style={{ maxWidth: '68%' }}>
      {hasCountedBadge && <Badge label="counts" tone="success" />}
      <StatusBadge status={status} />
      <Text variant="headline" color="accent" isTabular>
        {rawScore === null ? 'Add' : `${formatScore(rawScore)}/${formatNumber(maxPoints)}`}
      </Text>
    </Row>
  );
  return (
    <ListRow
      title="Score"
      accessibleName={descriptions.filter(Boolean).join(', ')}
      trailing={trailing}
      hasChevron
      onPress={onPress}
    />
  );
}

interface CriterionRowProps {
  criterion: Criterion;
  points: number | undefined;
  onPress: () => void;
}

function CriterionRow({ criterion, points, onPress }: CriterionRowProps): ReactElement {
  const { areMarksHidden } = useSettings();
  const { formatNumber, formatScore } = useFormatters();
  const level = criterion.levels.find((candidate) => candidate.points === points);
  const pointsText = points === undefined ? NO_VALUE_TEXT : formatScore(points);
  return (
    <ListRow
      title={criterion.name}
      subtitle={areMarksHidden ? undefined : level?.label}
      trailing={
        <Text color="textSecondary" isTabular>
          {pointsText}/{formatNumber(getCriterionMaximum(criterion))}
        </Text>
      }
      hasChevron
      onPress={onPress}
    />
  );
}

function AiResultRow({ result }: { result: AiResult }): ReactElement {
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  return (
    <ListRow
      title="AI reading"
      subtitle={`Approved ${formatDate(toLocalDate(new Date(result.createdAt)))}`}
      hasChevron
      onPress={() => navigation.navigate('AiResultDetail', { aiResultId: result.id })}
    />
  );
}
