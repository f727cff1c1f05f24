import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatStudentName } from '@/domain/entities/student';
import type { QueuePaper } from '@/domain/queue/queuePapers';
import { Avatar } from '@/ui/Avatar';
import { RowSurface } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { SPACING } from '@/ui/theme';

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
      <FlashList
        ref={listRef}
        data={papers}
        numColumns={columnCount}
        extraData={currentIndex}
        keyExtractor={(paper) => paper.student.id}
        maintainVisibleContentPosition={{ disabled: true }}
        onLoad={() => setIsLoaded(true)}
        renderItem={({ item, index }) => (
          <View style={styles.tile}>
            <RowSurface isFirst isLast>
              <ListRow
                title={formatStudentName(item.student)}
                leading={<Avatar name={item.student.displayName} />}
                trailing={<PaperResult paper={item} />}
                isSelected={index === currentIndex}
                onPress={() => actor.send({ type: 'goToStudent', studentId: item.student.id })}
              />
            </RowSurface>
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  roster: { flex: 1, paddingHorizontal: SPACING.md },
  tile: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
});
