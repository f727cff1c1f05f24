import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { createStylesHook, SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import type { GridData } from './describeScoreCell';
import { truncateLongWords, type GridLayout } from './gridLayout';
import { GridText } from './GridText';

interface GridHeaderProps {
  data: GridData;
  layout: GridLayout;
  startColumnIndex: number;
  endColumnIndex: number;
  /** The horizontal offset of the scores, which the titles follow on the UI thread. */
  scrollOffset: SharedValue<number>;
  onOpenAssignment: (assignmentId: string) => void;
}

export function GridHeader(props: GridHeaderProps): ReactElement {
  const { data, layout, startColumnIndex, endColumnIndex, scrollOffset, onOpenAssignment } = props;
  const { assignments } = data.grades.records;
  const { columnWidth } = layout;
  const styles = useStyles();
  const translation = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollOffset.value }],
  }));
  const namePadding = layout.isCompact ? SPACING.md : SPACING.lg;

  return (
    <View style={[styles.header, { height: layout.headerHeight }]}>
      <View style={[styles.name, { width: layout.nameWidth, paddingLeft: namePadding }]}>
        <GridText variant="label" style={styles.title}>
          Student
        </GridText>
      </View>
      <View style={[styles.overall, { width: layout.overallWidth }]}>
        <GridText variant="label" style={styles.title}>
          Overall
        </GridText>
      </View>
      <View style={styles.viewport}>
        <Animated.View style={[{ flex: 1, width: assignments.length * columnWidth }, translation]}>
          {assignments.slice(startColumnIndex, endColumnIndex).map((assignment, index) => {
            const maxPointsText = data.formatters.formatNumber(assignment.maxPoints);
            const left = (startColumnIndex + index) * columnWidth;
            return (
              <Touchable
                key={assignment.id}
                aria-label={`${assignment.title}, out of ${maxPointsText}`}
                accessibilityHint="Opens the assignment"
                onPress={() => onOpenAssignment(assignment.id)}
                style={[styles.assignment, { left, width: columnWidth }]}
              >
                <GridText
                  variant="badge"
                  align="center"
                  numberOfLines={2}
                  style={[
                    styles.assignmentTitle,
                    !layout.isCompact && [styles.title, styles.insetTitle],
                  ]}
                >
                  {truncateLongWords(assignment.title, layout.titleLineLength)}
                </GridText>
                <GridText variant="caption" color="textSecondary" isTabular>
                  / {maxPointsText}
                </GridText>
              </Touchable>
            );
          })}
        </Animated.View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  name: { justifyContent: 'center' },
  overall: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accentMuted },
  viewport: { flex: 1, overflow: 'hidden' },
  assignment: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: 2,
    paddingBottom: SPACING.xs,
  },
  assignmentTitle: { alignSelf: 'stretch' },
  insetTitle: { paddingHorizontal: SPACING.xs },
  title: { fontSize: 13, lineHeight: 17 },
}));
