import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useQuery } from '@/components/useQuery';
import { observeUndoableAction } from '@/database/queries/markQueries';
import { formatStudentName } from '@/domain/entities/student';
import { findPaperIndex, type QueuePaper } from '@/domain/queue/queuePapers';
import { Text } from '@/ui/Text';
import { createStylesHook, RADII, SHADOWS, SPACING } from '@/ui/theme';

import { PaperResult } from './PaperResult';

interface LastEntryProps {
  papers: QueuePaper[];
  currentPaper: QueuePaper;
}

/** Confirms the newest entry after its card has left, so that a wrong tap is noticed. */
export function LastEntry({ papers, currentPaper }: LastEntryProps): ReactElement | null {
  const styles = useStyles();
  const action = useQuery(observeUndoableAction, { assignmentId: currentPaper.assignment.id }).data;
  const studentId = action?.edits.length === 1 ? action.edits[0]?.studentId : undefined;
  const paper = papers[findPaperIndex(papers, studentId)];
  if (paper === undefined || paper === currentPaper) return null;
  return (
    <View testID="last-entry" accessible style={styles.pill}>
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.name}
      >
        Last: {formatStudentName(paper.student)}
      </Text>
      <PaperResult paper={paper} variant="label" />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    height: 28,
    maxWidth: '90%',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.key,
  },
  name: { flexShrink: 1 },
}));
