import type { ReactElement } from 'react';

import { AiFailureNotice } from '@/components/ai/AiFailureViews';
import { useSettings } from '@/components/SettingsProvider';
import type { Student } from '@/domain/entities/student';
import { joinDetails } from '@/domain/format/descriptions';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ProgressBar } from '@/ui/Progress';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { HiddenCommentNotice } from './HiddenCommentNotice';
import type { CommentDraft, DraftState } from './useCommentDrafts';

interface CommentDraftProgressProps {
  /** The drafts that are not reviewed yet. */
  drafts: CommentDraft[];
  totalCount: number;
  onStop: () => void;
  onRetry: (students: Student[]) => void;
}

export function CommentDraftProgress(props: CommentDraftProgressProps): ReactElement {
  const { drafts, totalCount, onStop, onRetry } = props;
  const { areMarksHidden } = useSettings();
  const countDrafts = (status: DraftState['status']): number =>
    drafts.filter(({ state }) => state.status === status).length;
  const failures = drafts.flatMap(({ student, state }) =>
    state.status === 'failed' ? [{ student, ...state }] : [],
  );
  const lastFailure = failures.at(-1)?.failure;
  const isStopped = lastFailure === 'cancelled';
  const retryFailures = (): void => onRetry(failures.map(({ student }) => student));
  const draftedCount =
    totalCount - countDrafts('queued') - countDrafts('drafting') - failures.length;

  return (
    <Column gap="md">
      <Card>
        <Row gap="md">
          <Column isFlexible aria-live="polite">
            <Text variant="headline" isTabular>
              {draftedCount} of {totalCount} drafted
            </Text>
            <Text variant="caption" color="textSecondary" isTabular>
              {joinDetails(
                `${countDrafts('ready')} to review`,
                failures.length > 0 && `${failures.length} not drafted`,
              )}
            </Text>
          </Column>
          {countDrafts('queued') > 0 && (
            <Button label="Stop" variant="muted" shape="compact" onPress={onStop} />
          )}
          {isStopped && countDrafts('queued') === 0 && (
            <Button label="Resume" variant="tinted" shape="compact" onPress={retryFailures} />
          )}
        </Row>
        <ProgressBar ratio={draftedCount / totalCount} />
      </Card>
      {areMarksHidden && <HiddenCommentNotice />}
      {lastFailure && !isStopped && (
        <AiFailureNotice failure={lastFailure} taskKind="draft" onRetry={retryFailures} />
      )}
    </Column>
  );
}
