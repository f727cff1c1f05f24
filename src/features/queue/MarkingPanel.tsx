import { useSelector } from '@xstate/react';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSettings } from '@/components/SettingsProvider';
import type { QueuePaper } from '@/domain/queue/queuePapers';
import { Column } from '@/ui/Stack';
import { SPACING } from '@/ui/theme';
import { useIsTwoPane } from '@/ui/useIsTwoPane';

import { CardStack } from './CardStack';
import { DigitKeypad } from './DigitKeypad';
import { LastEntry } from './LastEntry';
import { OneTapKeypad } from './OneTapKeypad';
import { PaperCard } from './PaperCard';
import { ProgressStrip } from './ProgressStrip';
import type { QueueActor } from './queueMachine';
import { QueueToolbar } from './QueueToolbar';
import { RubricKeypad } from './RubricKeypad';
import { StatusSheet } from './StatusSheet';
import { StudentPickerSheet } from './StudentPickerSheet';
import { useCardAnnouncement } from './useCardAnnouncement';
import type { InputMode } from './useInputMode';

/** With less height, as below an error message on a small phone, only the card is displayed. */
const CARD_COLUMN_MINIMUM_HEIGHT = 160;

interface MarkingPanelProps {
  actor: QueueActor;
  papers: QueuePaper[];
  /** The current one of `papers`. */
  paper: QueuePaper;
  inputMode: InputMode;
}

/** The current card with its controls. It does not subscribe to the draft, so a digit skips it. */
export function MarkingPanel({ actor, papers, paper, inputMode }: MarkingPanelProps): ReactElement {
  const { width, height } = useWindowDimensions();
  // A phone on its side has no room for the keypad below the card.
  const isSideBySide = !useIsTwoPane() && width > height;
  const [isCardCramped, setIsCardCramped] = useState(false);
  const isLeftHanded = useSettings().keypadHand === 'left';
  const paddingBottom = Math.max(SPACING.sm - useSafeAreaInsets().bottom, 0);
  const isStatusSheetOpen = useSelector(actor, (state) =>
    state.matches({ marking: 'statusSheet' }),
  );
  const isPickerOpen = useSelector(actor, (state) => state.matches({ marking: 'studentPicker' }));
  const paperIndex = papers.indexOf(paper);
  const { rubric, maxPoints } = paper.assignment;
  useCardAnnouncement(papers, paper, isPickerOpen);

  function renderKeypad(): ReactElement {
    if (inputMode === 'rubric' && rubric) {
      return <RubricKeypad actor={actor} paper={paper} rubric={rubric} />;
    }
    if (inputMode === 'oneTap') return <OneTapKeypad actor={actor} maxPoints={maxPoints} />;
    return <DigitKeypad actor={actor} />;
  }

  const rowDirection = isLeftHanded ? 'row-reverse' : 'row';

  return (
    <View
      style={[styles.panel, { paddingBottom }, isSideBySide && { flexDirection: rowDirection }]}
    >
      <Column
        isFlexible
        style={inputMode === 'rubric' && styles.rubricCardColumn}
        onLayout={({ nativeEvent }) =>
          setIsCardCramped(nativeEvent.layout.height < CARD_COLUMN_MINIMUM_HEIGHT)
        }
      >
        {!isCardCramped && <ProgressStrip papers={papers} currentIndex={paperIndex} />}
        <CardStack
          cardIndex={paperIndex}
          cardKey={paper.student.id}
          remainingCount={papers.length - paperIndex - 1}
          heading={isCardCramped ? null : <LastEntry papers={papers} currentPaper={paper} />}
          isSwipeEnabled={!isStatusSheetOpen && !isPickerOpen}
          onSwipeLeft={() => actor.send({ type: 'skipPaper' })}
          onSwipeRight={() => actor.send({ type: 'goBack' })}
          onLongPress={() => actor.send({ type: 'openStatusSheet' })}
        >
          <PaperCard actor={actor} paper={paper} inputMode={inputMode} isFirst={paperIndex === 0} />
        </CardStack>
      </Column>
      <View style={[styles.controls, isSideBySide && styles.sideControls]}>
        <QueueToolbar
          actor={actor}
          paper={paper}
          hasUnmarked={papers.some((item) => item.isUnmarked)}
        />
        {renderKeypad()}
      </View>
      {isStatusSheetOpen && <StatusSheet actor={actor} paper={paper} />}
      {isPickerOpen && (
        <StudentPickerSheet actor={actor} assignmentId={paper.assignment.id} papers={papers} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, columnGap: SPACING.lg, rowGap: SPACING.sm, paddingHorizontal: SPACING.lg },
  rubricCardColumn: { minHeight: CARD_COLUMN_MINIMUM_HEIGHT + SPACING.lg },
  controls: { flexShrink: 1, justifyContent: 'flex-end', gap: SPACING.sm },
  sideControls: { width: '52%' },
});
