import { memo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { useSettings } from '@/components/SettingsProvider';
import { formatStudentName, type Student } from '@/domain/entities/student';
import { listUnmarkedRanges } from '@/domain/queue/letterRanges';
import type { QueuePaper } from '@/domain/queue/queuePapers';
import { Avatar } from '@/ui/Avatar';
import { Sheet } from '@/ui/Sheet';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { createStylesHook, RADII, SIZES, SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useAnnouncement } from '@/ui/useAnnouncement';
import { VirtualList } from '@/ui/VirtualList';

import type { QueueActor } from './queueMachine';
import { QueueUndoButton } from './QueueUndoButton';

const TITLE = 'Whose paper is next?';
const COLUMN_COUNT = 2;
const ROW_HEIGHT = SIZES.row + SPACING.sm;

interface StudentPickerSheetProps {
  actor: QueueActor;
  assignmentId: string;
  papers: QueuePaper[];
}

/** The unmarked students by name. */
export function StudentPickerSheet(props: StudentPickerSheetProps): ReactElement {
  const { actor, assignmentId, papers } = props;
  const styles = useStyles();
  const { keypadHand } = useSettings();
  const visibleRowCount = useWindowDimensions().height < 700 ? 4 : 5;
  const [rangeIndex, setRangeIndex] = useState(0);

  const letterRanges = listUnmarkedRanges(papers);
  const allStudents = letterRanges.flatMap((range) => range.students);
  const ranges = [{ label: 'All', students: allStudents }, ...letterRanges];
  const rowCount = Math.ceil(allStudents.length / COLUMN_COUNT);
  const remainingText = `${allStudents.length} left`;

  // The sheet reopens by itself after a save, which a screen reader would not otherwise mention.
  useAnnouncement(`${TITLE} ${remainingText}`);

  return (
    <Sheet
      title={TITLE}
      titleTrailing={
        <Text variant="caption" color="textSecondary">
          {remainingText}
        </Text>
      }
      alignment={keypadHand}
      onClose={() => actor.send({ type: 'closeSheet' })}
    >
      <QueueUndoButton actor={actor} assignmentId={assignmentId} isHiddenWhenEmpty />
      <View style={[styles.grid, { height: Math.min(rowCount, visibleRowCount) * ROW_HEIGHT }]}>
        <VirtualList
          key={rangeIndex}
          data={ranges[rangeIndex]?.students}
          numColumns={COLUMN_COUNT}
          keyExtractor={(student) => student.id}
          // This scroll view takes precedence over the sheet's own drag gesture.
          renderScrollComponent={ScrollView}
          nestedScrollEnabled
          renderItem={({ item }) => <StudentTile actor={actor} student={item} />}
        />
      </View>
      {rowCount > visibleRowCount && (
        <Row role="radiogroup" aria-label="First letter" gap="xs">
          {ranges.map(({ label, students }, index) => (
            <Touchable
              key={label}
              role="radio"
              aria-label={label}
              aria-checked={index === rangeIndex}
              disabled={students.length === 0}
              onPress={() => setRangeIndex(index)}
              style={[styles.range, index === rangeIndex && styles.checkedRange]}
            >
              <Text
                variant="label"
                color={index === rangeIndex ? 'background' : 'textPrimary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {label}
              </Text>
            </Touchable>
          ))}
        </Row>
      )}
    </Sheet>
  );
}

const StudentTile = memo(function StudentTile(props: {
  actor: QueueActor;
  student: Student;
}): ReactElement {
  const { actor, student } = props;
  const styles = useStyles();
  const name = formatStudentName(student);
  const [firstWord, ...otherWords] = name.split(' ');
  return (
    <Touchable
      aria-label={name}
      onPress={() => actor.send({ type: 'goToStudent', studentId: student.id })}
      style={styles.tile}
    >
      <Avatar name={student.displayName} size={32} />
      <Column isFlexible>
        <Text variant="headline" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {firstWord}
        </Text>
        {otherWords.length > 0 && (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={1.3}
          >
            {otherWords.join(' ')}
          </Text>
        )}
      </Column>
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  grid: { margin: -SPACING.xs },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    height: SIZES.row,
    margin: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.button,
    backgroundColor: colors.surface,
  },
  range: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  checkedRange: { backgroundColor: colors.textPrimary },
}));
