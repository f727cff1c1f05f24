import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedRef, useScrollOffset } from 'react-native-reanimated';

import { createStylesHook, RADII } from '@/ui/theme';

import type { GridData } from './describeScoreCell';
import { GridHeader } from './GridHeader';
import { computeGridLayout } from './gridLayout';
import { ScoreRow, StudentRow } from './GridRows';
import type { CellAddress } from './ScoreCell';
import { useVirtualRange } from './useVirtualRange';

const OVERSCAN_ROW_COUNT = 8;
const OVERSCAN_COLUMN_COUNT = 3;

/** The callbacks must keep their identity between renders, or every cell renders again. */
interface ScoreGridProps {
  data: GridData;
  selectedCell: CellAddress | null;
  onPressCell: (address: CellAddress) => void;
  onOpenStudent: (studentId: string) => void;
  onOpenGrade: (studentId: string) => void;
  onOpenAssignment: (assignmentId: string) => void;
}

/**
 * Active students × assignments, virtualized in both directions. The names share the scores'
 * vertical scroll view and the header follows on the UI thread, so neither waits for JavaScript.
 */
export function ScoreGrid(props: ScoreGridProps): ReactElement {
  const { data, selectedCell } = props;
  const students = data.grades.records.students.filter((student) => !student.archived);
  const columnCount = data.grades.records.assignments.length;
  const styles = useStyles();
  const windowDimensions = useWindowDimensions();
  const { fontScale } = windowDimensions;
  const [measuredSize, setMeasuredSize] = useState<LayoutRectangle>();
  const { width, height } = measuredSize ?? windowDimensions;
  const layout = useMemo(
    () => computeGridLayout(width, fontScale, columnCount),
    [width, fontScale, columnCount],
  );

  const horizontalScrollRef = useAnimatedRef<Animated.ScrollView>();
  const horizontalOffset = useScrollOffset(horizontalScrollRef);
  const rows = useVirtualRange({
    itemCount: students.length,
    itemSize: layout.rowHeight,
    viewportSize: height - layout.headerHeight,
    overscanCount: OVERSCAN_ROW_COUNT,
  });
  const columns = useVirtualRange({
    itemCount: columnCount,
    itemSize: layout.columnWidth,
    viewportSize: layout.scrollingWidth,
    overscanCount: OVERSCAN_COLUMN_COUNT,
  });
  const mountedStudents = students.slice(rows.startIndex, rows.endIndex);
  const columnRange = { startColumnIndex: columns.startIndex, endColumnIndex: columns.endIndex };

  return (
    <View style={styles.grid} onLayout={(event) => setMeasuredSize(event.nativeEvent.layout)}>
      <GridHeader
        data={data}
        layout={layout}
        {...columnRange}
        scrollOffset={horizontalOffset}
        onOpenAssignment={props.onOpenAssignment}
      />
      <ScrollView
        testID="grid-rows"
        scrollEventThrottle={16}
        onScroll={(event) => rows.setScrollOffset(event.nativeEvent.contentOffset.y)}
      >
        <View style={[styles.body, { height: students.length * layout.rowHeight }]}>
          <View style={{ width: layout.nameWidth + layout.overallWidth }}>
            {mountedStudents.map((student, index) => (
              <StudentRow
                key={student.id}
                data={data}
                layout={layout}
                student={student}
                rowIndex={rows.startIndex + index}
                onOpenStudent={props.onOpenStudent}
                onOpenGrade={props.onOpenGrade}
              />
            ))}
          </View>
          <Animated.ScrollView
            ref={horizontalScrollRef}
            testID="grid-columns"
            horizontal
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={1}
            onScroll={(event) => columns.setScrollOffset(event.nativeEvent.contentOffset.x)}
          >
            <View style={{ width: columnCount * layout.columnWidth }}>
              {mountedStudents.map((student, index) => (
                <ScoreRow
                  key={student.id}
                  data={data}
                  layout={layout}
                  student={student}
                  rowIndex={rows.startIndex + index}
                  {...columnRange}
                  selectedAssignmentId={
                    selectedCell?.studentId === student.id ? selectedCell.assignmentId : null
                  }
                  onPressCell={props.onPressCell}
                />
              ))}
            </View>
          </Animated.ScrollView>
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flex: 1, overflow: 'hidden', borderRadius: RADII.card, backgroundColor: colors.surface },
  body: { flexDirection: 'row' },
}));
