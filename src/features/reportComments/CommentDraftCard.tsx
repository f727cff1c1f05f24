import Check from 'lucide-react-native/icons/check';
import type { ComponentProps, ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { describeAiFailure } from '@/components/ai/aiFailures';
import { useSettings } from '@/components/SettingsProvider';
import { useFormatters } from '@/components/useFormatters';
import { useTask } from '@/components/useTask';
import { formatStudentName } from '@/domain/entities/student';
import { joinDetails } from '@/domain/format/descriptions';
import { formatCount } from '@/domain/format/numbers';
import type { ClassGrades } from '@/domain/grading/gradeClassRecords';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { SIZES, SPACING, useColors } from '@/ui/theme';

import { HIDDEN_COMMENT_TEXT } from './HiddenCommentNotice';
import type { CommentDraft } from './useCommentDrafts';

interface CommentDraftCardProps {
  draft: CommentDraft;
  grades: ClassGrades;
  isApproved: boolean;
  onApprove: () => Promise<void>;
  /** Opens the editor with the draft, or empty if the request failed. */
  onEdit: () => void;
  onDiscard: () => void;
  onRetry: () => void;
}

export function CommentDraftCard(props: CommentDraftCardProps): ReactElement {
  const { draft, grades, isApproved, onApprove, onEdit, onDiscard, onRetry } = props;
  const { student, state } = draft;
  const { areMarksHidden } = useSettings();
  const colors = useColors();
  const { runTask } = useTask();
  const { formatPercent, formatGrade } = useFormatters();
  const name = formatStudentName(student);
  const { overallPct } = grades.getStudentGrade(student.id);
  const failure = state.status === 'failed' && describeAiFailure(state.failure, 'draft');
  const details = joinDetails(
    formatPercent(overallPct),
    formatGrade(overallPct, grades.records.schoolClass),
    state.status === 'queued' && 'Waiting',
    state.status === 'drafting' && 'Drafting',
    state.status === 'ready' && formatCount(Array.from(state.text).length, 'character'),
  );

  function getButtonProps(label: string): Omit<ComponentProps<typeof Button>, 'onPress'> {
    return {
      label,
      accessibleName: `${label}, ${name}`,
      shape: 'compact',
      style: { flexGrow: 1, paddingHorizontal: SPACING.sm },
    };
  }

  return (
    <Card style={{ marginTop: SPACING.md }}>
      <Row gap="md">
        <Avatar name={student.displayName} />
        <Column isFlexible>
          <Text variant="headline">{name}</Text>
          <Text variant="caption" color="textSecondary" isTabular>
            {details}
          </Text>
        </Column>
        {state.status === 'drafting' && <ActivityIndicator color={colors.accent} />}
      </Row>
      {state.status === 'ready' && (
        <Text color={areMarksHidden ? 'textSecondary' : 'textPrimary'}>
          {areMarksHidden ? HIDDEN_COMMENT_TEXT : state.text}
        </Text>
      )}
      {isApproved && (
        <Row gap="sm" justify="flex-end" style={{ minHeight: SIZES.touchTarget }}>
          <Icon icon={Check} color="success" size={20} />
          <Text variant="label" color="success">
            Approved
          </Text>
        </Row>
      )}
      {state.status === 'ready' && !isApproved && !areMarksHidden && (
        <Row gap="sm" isWrapping>
          <Button {...getButtonProps('Discard')} variant="muted" onPress={onDiscard} />
          <Button {...getButtonProps('Edit')} variant="muted" onPress={onEdit} />
          <Button
            {...getButtonProps('Approve')}
            icon={Check}
            onPress={() => runTask(onApprove, 'The comment was not approved.')}
          />
        </Row>
      )}
      {failure && (
        <>
          <Text variant="label" color={failure.tone}>
            {failure.title}
          </Text>
          <Row gap="sm" isWrapping>
            <Button {...getButtonProps('Write it myself')} variant="muted" onPress={onEdit} />
            {failure.canRetry && (
              <Button {...getButtonProps('Retry')} variant="tinted" onPress={onRetry} />
            )}
          </Row>
        </>
      )}
    </Card>
  );
}
