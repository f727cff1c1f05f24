import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';

import { ScoreFigure } from '@/components/markEntry/ScoreEntryDisplay';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { useSettings } from '@/components/SettingsProvider';
import { useFormatters } from '@/components/useFormatters';
import { useQuery } from '@/components/useQuery';
import { observeAiResultRecords, type AiResultRecords } from '@/database/queries/scanQueries';
import { formatStudentName } from '@/domain/entities/student';
import type { ScreenProps } from '@/navigation/routes';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { CompactHeader } from '@/ui/Header';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { CriterionList } from './CriterionList';
import { PaperImagesSection, TranscriptSection } from './PaperContent';

export function AiResultDetailScreen({ route }: ScreenProps<'AiResultDetail'>): ReactElement {
  const query = useQuery(observeAiResultRecords, route.params.aiResultId);
  return (
    <ScreenQueryBoundary query={query}>
      {(records) => <AiResultDetail {...records} />}
    </ScreenQueryBoundary>
  );
}

function AiResultDetail({ aiResult, assignment, student, mark }: AiResultRecords): ReactElement {
  const { formatScore } = useFormatters();
  const { areMarksHidden } = useSettings();
  const score = mark?.rawScore ?? null;
  const scoredCriteria = (assignment.rubric?.criteria ?? []).filter(
    (criterion) => criterion.id in aiResult.criterionScores,
  );
  const header = (
    <CompactHeader title={formatStudentName(student)} subtitle={assignment.title} exit="back" />
  );
  return (
    <Screen header={header}>
      <Card>
        <Row gap="sm" justify="space-between" isWrapping>
          <Text variant="label" color="textSecondary">
            Saved score · {formatScore(aiResult.suggestedScore)} suggested
          </Text>
          {mark?.source === 'ai' ? (
            <Badge label="Approved" tone="success" />
          ) : (
            <Badge label="Changed since" tone="warning" />
          )}
        </Row>
        <ScoreFigure
          text={score === null ? null : formatScore(score)}
          maxPoints={assignment.maxPoints}
          isRejected={false}
          fontSize={56}
        />
        {areMarksHidden ? (
          <Notice icon={EyeOff} message="The reasoning is hidden while marks are hidden." />
        ) : (
          <Text selectable>{aiResult.reasoning}</Text>
        )}
      </Card>
      {!areMarksHidden && scoredCriteria.length > 0 && (
        <CriterionList criteria={scoredCriteria} criterionScores={aiResult.criterionScores} />
      )}
      <TranscriptSection transcript={aiResult.transcript} />
      <PaperImagesSection fileNames={aiResult.imageFileNames} />
    </Screen>
  );
}
