import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { STATUS_TONES } from '@/components/StatusBadge';
import { NO_VALUE_TEXT } from '@/domain/format/numbers';
import { createStylesHook, RADII, SPACING, useColors, type ColorName } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import type { ScoreCellContent } from './describeScoreCell';
import { GridText } from './GridText';

export interface CellAddress {
  studentId: string;
  assignmentId: string;
}

interface ScoreCellProps extends ScoreCellContent, CellAddress {
  left: number;
  width: number;
  isSelected: boolean;
  onPress: (address: CellAddress) => void;
}

function getScoreColor({ isSelected, isDropped, isBelowThreshold }: ScoreCellProps): ColorName {
  if (isSelected) return 'accent';
  if (isDropped) return 'textSecondary';
  return isBelowThreshold ? 'danger' : 'textPrimary';
}

export const ScoreCell = memo(function ScoreCell(props: ScoreCellProps): ReactElement {
  const { studentId, assignmentId, scoreText, gradeText, status, isDropped, isSelected } = props;
  const styles = useStyles();
  const colors = useColors();
  const tone = status === 'none' ? null : STATUS_TONES[status];
  const hasScore = scoreText !== '';
  const hasStatusNote = hasScore && tone !== null;
  const note = [hasStatusNote && status, isDropped ? 'dropped' : gradeText].filter(Boolean);

  return (
    <Touchable
      aria-label={props.accessibleName}
      aria-selected={isSelected}
      onPress={() => props.onPress({ studentId, assignmentId })}
      style={[styles.cell, { left: props.left, width: props.width }]}
    >
      {isSelected && <View style={styles.outline} />}
      {hasScore && (
        <GridText
          variant={isSelected || (props.isBelowThreshold && !isDropped) ? 'headline' : 'body'}
          color={getScoreColor(props)}
          isTabular
          style={isDropped && styles.dropped}
        >
          {scoreText}
        </GridText>
      )}
      {!hasScore && tone !== null && (
        <View style={[styles.badge, { backgroundColor: colors[`${tone}Muted`] }]}>
          <GridText variant="badge" color={tone} style={[styles.note, isDropped && styles.dropped]}>
            {status}
          </GridText>
        </View>
      )}
      {!hasScore && tone === null && <GridText color="textSecondary">{NO_VALUE_TEXT}</GridText>}
      {note.length > 0 && (
        <GridText
          variant="badge"
          color={hasStatusNote ? tone : 'textSecondary'}
          adjustsFontSizeToFit
          style={styles.note}
        >
          {note.join(', ')}
        </GridText>
      )}
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  cell: { position: 'absolute', top: 0, bottom: 0, alignItems: 'center', justifyContent: 'center' },
  outline: {
    position: 'absolute',
    inset: 2,
    borderWidth: 2,
    borderRadius: RADII.badge + 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentMuted,
  },
  badge: {
    paddingHorizontal: SPACING.xs + 1,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.badge,
  },
  dropped: { textDecorationLine: 'line-through' },
  note: { fontSize: 11, lineHeight: 14 },
}));
