import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StatusBadge } from '@/components/StatusBadge';
import { useQuery } from '@/components/useQuery';
import { observeUndoableAction } from '@/database/queries/markQueries';
import { formatStudentName } from '@/domain/entities/student';
import { getCurrentStatus } from '@/domain/marks/attempts';
import type { MarkChange } from '@/domain/marks/markAction';
import { findPaperIndex, type QueuePaper } from '@/domain/queue/queuePapers';
import { Text } from '@/ui/Text';
import { createStylesHook, RADII, SHADOWS, SPACING } from '@/ui/theme';

/** The largest text scale at which the status badge fits the pill's fixed height. */
const MAXIMUM_FONT_SCALE = 1.2;

interface LastEntryProps {
  papers: QueuePaper[];
  currentPaper: QueuePaper;
}

function isStatusChange(change: MarkChange): boolean {
  if (change.type === 'setStatus') return change.status !== 'none';
  return change.type === 'setLate' || (change.type === 'setScore' && change.daysLate !== undefined);
}

/**
 * Confirms the status that the newest entry set, after its card has left. It never displays a score,
 * which could be mistaken for the current student's.
 */
export function LastEntry({ papers, currentPaper }: LastEntryProps): ReactElement | null {
  const styles = useStyles();
  const action = useQuery(observeUndoableAction, { assignmentId: currentPaper.assignment.id }).data;
  const edit = action?.edits.length === 1 ? action.edits[0] : undefined;
  if (edit === undefined || !isStatusChange(edit.change)) return null;
  const paper = papers[findPaperIndex(papers, edit.studentId)];
  if (paper === undefined || paper === currentPaper) return null;
  return (
    <View testID="last-entry" accessible style={styles.pill}>
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
        style={styles.name}
      >
        Last: {formatStudentName(paper.student)}
      </Text>
      <StatusBadge
        status={getCurrentStatus(paper.attempts)}
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      />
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
