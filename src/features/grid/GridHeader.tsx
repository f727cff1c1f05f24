import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { splitIntoTwoLines } from '@/ui/textMetrics';
import { createStylesHook, RADII, SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import type { GridData } from './describeScoreCell';
import type { GridLayout } from './gridLayout';
import { GridText } from './GridText';

const TITLE_PADDING = 3;
const MINIMUM_THUMB_WIDTH = 24;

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
  const { columnWidth, titleFontSize } = layout;
  const styles = useStyles();
  const translation = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollOffset.value }],
  }));
  const contentWidth = assignments.length * columnWidth;
  const titleLineWidth = (columnWidth - TITLE_PADDING * 2) / (titleFontSize * layout.textScale);

  return (
    <View style={[styles.header, { height: layout.headerHeight }]}>
      <View style={[styles.name, { width: layout.nameWidth }]}>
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
        <Animated.View style={[{ flex: 1, width: contentWidth }, translation]}>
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
                {/* One text for each line, so that a long word is truncated instead of split. */}
                {splitIntoTwoLines(assignment.title, titleLineWidth).map((line, lineIndex) => (
                  <GridText
                    key={lineIndex}
                    variant="badge"
                    style={[styles.titleLine, { fontSize: titleFontSize }]}
                  >
                    {line}
                  </GridText>
                ))}
                <GridText variant="caption" color="textSecondary" isTabular>
                  / {maxPointsText}
                </GridText>
              </Touchable>
            );
          })}
        </Animated.View>
        {contentWidth > layout.scrollingWidth && (
          <ScrollThumb
            viewportWidth={layout.scrollingWidth}
            contentWidth={contentWidth}
            scrollOffset={scrollOffset}
          />
        )}
      </View>
    </View>
  );
}

interface ScrollThumbProps {
  viewportWidth: number;
  contentWidth: number;
  scrollOffset: SharedValue<number>;
}

/** Shows that there are more columns. The platform's indicator would be below the last row. */
function ScrollThumb({
  viewportWidth,
  contentWidth,
  scrollOffset,
}: ScrollThumbProps): ReactElement {
  const width = Math.max(viewportWidth ** 2 / contentWidth, MINIMUM_THUMB_WIDTH);
  const travelRatio = (viewportWidth - width) / (contentWidth - viewportWidth);
  const translation = useAnimatedStyle(() => ({
    transform: [{ translateX: scrollOffset.value * travelRatio }],
  }));
  return <Animated.View style={[useStyles().thumb, { width }, translation]} />;
}

const useStyles = createStylesHook((colors) => ({
  header: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  name: { justifyContent: 'center', paddingLeft: SPACING.md },
  overall: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accentMuted },
  viewport: { flex: 1, overflow: 'hidden' },
  assignment: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: TITLE_PADDING,
    paddingBottom: SPACING.xs,
  },
  titleLine: { maxWidth: '100%' },
  thumb: {
    position: 'absolute',
    bottom: 0,
    height: 2,
    borderRadius: RADII.pill,
    opacity: 0.5,
    backgroundColor: colors.accent,
  },
  title: { fontSize: 13, lineHeight: 17 },
}));
