import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useCurrentDate } from '@/components/CurrentDateProvider';
import { StatusBadge } from '@/components/StatusBadge';
import { useFormatters } from '@/components/useFormatters';
import { joinDetails } from '@/domain/format/descriptions';
import { getAssignmentScale } from '@/domain/grading/gradingSystems';
import { getCurrentStatus, getLatestAttempt } from '@/domain/marks/attempts';
import { previewPercent, type MarkCell } from '@/domain/marks/markCell';
import type { ScoreEntry } from '@/domain/marks/scoreEntry';
import { Badge } from '@/ui/Badge';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';

import { RejectionBadge } from './RejectionBadge';

const SHAKE_OFFSETS = [-12, 10, -7, 4, 0];

interface ScoreFigureProps {
  /** `null` displays a placeholder. */
  text: string | null;
  maxPoints: number;
  isRejected: boolean;
  fontSize: number;
}

/** A large "15 / 20" that shakes when it becomes rejected. */
export function ScoreFigure({
  text,
  maxPoints,
  isRejected,
  fontSize,
}: ScoreFigureProps): ReactElement {
  const colors = useColors();
  const maximumText = useFormatters().formatNumber(maxPoints);
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (!isRejected) return;
    offset.set(withSequence(...SHAKE_OFFSETS.map((value) => withTiming(value, { duration: 55 }))));
  }, [isRejected, offset]);

  const figureSize = text !== null && text.length > 4 ? fontSize * 0.65 : fontSize;
  return (
    <Animated.View style={shakeStyle}>
      <View
        accessible
        aria-live="polite"
        aria-label={`${text ?? 'No score'} out of ${maximumText}`}
        style={{ flexDirection: 'row', alignItems: 'baseline', gap: 6 }}
      >
        <Text
          variant="display"
          color={isRejected ? 'danger' : 'textPrimary'}
          allowFontScaling={false}
          isTabular
          style={[
            { fontSize: figureSize, lineHeight: fontSize * 1.12, letterSpacing: -fontSize / 32 },
            text === null && { color: colors.border },
          ]}
        >
          {text ?? '–'}
        </Text>
        <Text
          variant="bodyMedium"
          color="textSecondary"
          allowFontScaling={false}
          style={{ fontSize: Math.max(fontSize * 0.28, 20), lineHeight: 34 }}
        >
          / {maximumText}
        </Text>
      </View>
    </Animated.View>
  );
}

interface ScoreEntryDisplayProps {
  cell: MarkCell;
  entry: ScoreEntry;
  /** The days late that Enter would save with the entry. */
  daysLate?: number;
  /** Displayed when there is no score or status. */
  hint: string;
  /** Replaces the percentage and status while the input is incomplete. */
  pendingText?: string;
  fontSize: number;
}

/** The typed entry, or else the saved score, with its percentage, grade and status. */
export function ScoreEntryDisplay(props: ScoreEntryDisplayProps): ReactElement {
  const { cell, entry, daysLate, hint, pendingText, fontSize } = props;
  const { assignment, schoolClass, attempts } = cell;
  const { formatNumber, formatScore, formatPercent, formatGrade } = useFormatters();
  const currentDate = useCurrentDate();
  const latestAttempt = getLatestAttempt(attempts);
  const savedStatus = getCurrentStatus(attempts);
  const isTyping = entry.value !== null;
  const isLate = savedStatus === 'late' || (isTyping && daysLate !== undefined);
  const isScoreCounted = isTyping || savedStatus === 'none' || savedStatus === 'late';
  const score = isScoreCounted ? (entry.value ?? latestAttempt?.rawScore ?? null) : null;

  function renderSummary(): ReactElement {
    if (entry.isRejected) return <RejectionBadge maxPoints={assignment.maxPoints} />;
    if (pendingText === undefined && score === null && savedStatus !== 'none') {
      return <StatusBadge size="large" status={savedStatus} />;
    }
    if (pendingText !== undefined || score === null) {
      return (
        <Text variant="caption" color="textSecondary" align="center">
          {pendingText ?? hint}
        </Text>
      );
    }
    const penaltyDays = isLate ? (daysLate ?? latestAttempt?.daysLate ?? 0) : 0;
    const percent = previewPercent(cell, score, penaltyDays, currentDate);
    const grade = formatGrade(percent, getAssignmentScale(assignment, schoolClass));
    return (
      <>
        <Badge size="large" label={joinDetails(formatPercent(percent), grade)} />
        {isLate && <StatusBadge size="large" status="late" />}
      </>
    );
  }

  const formatFigure = isTyping ? formatNumber : formatScore;
  return (
    <Column align="center" gap="xs">
      <ScoreFigure
        text={score === null ? null : formatFigure(score)}
        maxPoints={assignment.maxPoints}
        isRejected={entry.isRejected}
        fontSize={fontSize}
      />
      <Row gap="sm" justify="center" isWrapping aria-live="polite" style={{ minHeight: 32 }}>
        {renderSummary()}
      </Row>
    </Column>
  );
}
