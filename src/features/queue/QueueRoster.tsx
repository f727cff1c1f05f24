import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { StudentNameText } from '@/components/StudentNameText';
import type { QueuePaper } from '@/domain/queue/queuePapers';
import { Avatar } from '@/ui/Avatar';
import { createStylesHook, RADII, SIZES, SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { VirtualList } from '@/ui/VirtualList';

import { PaperResult } from './PaperResult';
import type { QueueActor } from './queueMachine';

const TWO_COLUMN_WINDOW_WIDTH = 1080;

interface QueueRosterProps {
  actor: QueueActor;
  papers: QueuePaper[];
  /** -1 on the summary. */
  currentIndex: number;
}

/** Every paper with its result, beside the card on a tablet. It follows the current card. */
export function QueueRoster({ actor, papers, currentIndex }: QueueRosterProps): ReactElement {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<QueuePaper>>(null);
  const columnCount = useWindowDimensions().width < TWO_COLUMN_WINDOW_WIDTH ? 1 : 2;
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    const list = listRef.current;
    if (!isLoaded || list === null || currentIndex === -1) return;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    // The first and last visible rows may be cut off.
    const isVisible =
      currentIndex >= startIndex + columnCount && currentIndex <= endIndex - columnCount;
    const layout = list.getLayout(currentIndex);
    if (isVisible || layout === undefined) return;
    list.scrollToOffset({ offset: Math.max(layout.y - layout.height * 2, 0), animated: true });
  }, [isLoaded, currentIndex, columnCount]);

  return (
    <View style={styles.roster}>
      <VirtualList
        ref={listRef}
        data={papers}
        numColumns={columnCount}
        extraData={currentIndex}
        keyExtractor={(paper) => paper.student.id}
        onLoad={() => setIsLoaded(true)}
        renderItem={({ item, index }) => (
          <RosterTile actor={actor} paper={item} isCurrent={index === currentIndex} />
        )}
      />
    </View>
  );
}

interface RosterTileProps {
  actor: QueueActor;
  paper: QueuePaper;
  isCurrent: boolean;
}

/** Two lines of a name fit the minimum height, so tiles are even at the default text size. */
function RosterTile({ actor, paper, isCurrent }: RosterTileProps): ReactElement {
  const styles = useStyles();
  const { student } = paper;
  return (
    <Touchable
      aria-selected={isCurrent}
      onPress={() => actor.send({ type: 'goToStudent', studentId: student.id })}
      style={[styles.tile, isCurrent && styles.currentTile]}
    >
      <Avatar name={student.displayName} />
      <StudentNameText student={student} maxFontSizeMultiplier={1.4} />
      <PaperResult paper={paper} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  roster: { flex: 1, paddingHorizontal: SPACING.md },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.row,
    marginHorizontal: SPACING.xs,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  currentTile: { backgroundColor: colors.accentMuted },
}));
