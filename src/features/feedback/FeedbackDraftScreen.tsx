import Check from 'lucide-react-native/icons/check';
import Replace from 'lucide-react-native/icons/replace';
import { useState, type ReactElement } from 'react';

import { useDatabase } from '@/components/DatabaseContext';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { useQuery } from '@/components/useQuery';
import { submitMarkAction } from '@/database/commands/markCommands';
import { observeFeedbackSource, type FeedbackSource } from '@/database/queries/feedbackQueries';
import { textSchema } from '@/domain/entities/fields';
import { formatStudentName } from '@/domain/entities/student';
import { getLatestAttempt } from '@/domain/marks/attempts';
import { createCellAction } from '@/domain/marks/markCell';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { CompactHeader } from '@/ui/Header';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { SPACING } from '@/ui/theme';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

import { FeedbackRequestForm } from './FeedbackRequestForm';
import { FeedbackSourceCard } from './FeedbackSourceCard';

export function FeedbackDraftScreen({ route }: ScreenProps<'FeedbackDraft'>): ReactElement {
  const { assignmentId, studentId } = route.params;
  return (
    <ScreenQueryBoundary query={useQuery(observeFeedbackSource, assignmentId, studentId)}>
      {(source) => <FeedbackDraft source={source} />}
    </ScreenQueryBoundary>
  );
}

function FeedbackDraft({ source }: { source: FeedbackSource }): ReactElement {
  const database = useDatabase();
  const navigation = useAppNavigation();
  const [draft, setDraft] = useState<string | null>(null);
  const disableDiscardGuard = useDiscardGuard(draft !== null);
  const header = (
    <CompactHeader title="Draft feedback" subtitle={formatStudentName(source.student)} />
  );
  if (draft === null)
    return <FeedbackRequestForm header={header} source={source} onDraft={setDraft} />;

  const savedFeedback = getLatestAttempt(source.attempts)?.feedback ?? '';
  const errorMessage = textSchema.safeParse(draft).error?.issues[0]?.message;

  function approveDraft(feedback: string): void {
    void submitMarkAction(database, createCellAction(source, { type: 'setFeedback', feedback }));
    disableDiscardGuard();
    navigation.goBack();
  }

  const footer = (
    <Row gap="sm">
      <Button label="Discard" variant="secondary" onPress={() => setDraft(null)} />
      <Button
        label="Approve"
        icon={Check}
        isDisabled={draft.trim() === '' || errorMessage !== undefined}
        onPress={() => approveDraft(draft.trim())}
        style={{ flex: 1 }}
      />
    </Row>
  );
  return (
    <Screen header={header} footer={footer}>
      <FeedbackSourceCard source={source} />
      <Row justify="space-between" gap="sm" isWrapping style={{ paddingLeft: SPACING.xs }}>
        <Text variant="label" color="textSecondary">
          Edit it as you like
        </Text>
        <Badge label="Not saved yet" tone="warning" />
      </Row>
      <TextField
        label="Feedback draft"
        isLabelHidden
        multiline
        value={draft}
        errorMessage={errorMessage}
        onChangeText={setDraft}
      />
      {savedFeedback !== '' && (
        <Notice
          tone="warning"
          icon={Replace}
          title="Approving replaces this feedback"
          message={savedFeedback}
        />
      )}
    </Screen>
  );
}
