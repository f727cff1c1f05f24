import { useSelector } from '@xstate/react';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCurrentDate } from '@/components/CurrentDateProvider';
import { LateWorkOffer } from '@/components/markEntry/LateWorkOffer';
import { ScoreEntryDisplay } from '@/components/markEntry/ScoreEntryDisplay';
import { formatStudentName } from '@/domain/entities/student';
import { formatCount } from '@/domain/format/numbers';
import { countMissingDays } from '@/domain/marks/markCell';
import type { QueuePaper } from '@/domain/queue/queuePapers';
import { Avatar } from '@/ui/Avatar';
import { IconButton } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { SIZES, SPACING } from '@/ui/theme';

import type { QueueActor } from './queueMachine';
import type { InputMode } from './useInputMode';
import { useRubricDraft } from './useRubricDraft';

/** From the largest down. `minimumHeight` is the card height that each one needs. */
const CARD_LAYOUTS = [
  { minimumHeight: 520, avatarSize: 88, nameVariant: 'display', fontSize: 120 },
  { minimumHeight: 290, avatarSize: 56, nameVariant: 'display', fontSize: 96 },
  { minimumHeight: 210, avatarSize: 0, nameVariant: 'figure', fontSize: 80 },
  { minimumHeight: 150, avatarSize: 0, nameVariant: 'title', fontSize: 56 },
] as const;
const SMALLEST_LAYOUT = { avatarSize: 0, nameVariant: 'headline', fontSize: 32 } as const;
const LONG_NAME_LENGTH = 18;

interface PaperCardProps {
  actor: QueueActor;
  paper: QueuePaper;
  inputMode: InputMode;
  isFirst: boolean;
}

/** The student's name and score, sized to the height that the keypad leaves. */
export function PaperCard({ actor, paper, inputMode, isFirst }: PaperCardProps): ReactElement {
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const [cardHeight, setCardHeight] = useState(windowHeight * 0.35);
  const name = formatStudentName(paper.student);
  const isLongName = name.length > LONG_NAME_LENGTH;
  const hasLateOffer = countMissingDays(paper, useCurrentDate()) > 0;
  const reservedHeight =
    (hasLateOffer ? SIZES.touchTarget : 0) + (isLongName ? 24 : 0) + (fontScale - 1) * 48;
  const { avatarSize, nameVariant, fontSize } =
    CARD_LAYOUTS.find(({ minimumHeight }) => cardHeight - reservedHeight >= minimumHeight) ??
    SMALLEST_LAYOUT;

  return (
    <View style={styles.card} onLayout={(event) => setCardHeight(event.nativeEvent.layout.height)}>
      {avatarSize > 0 && (
        <View style={styles.avatar}>
          <Avatar name={paper.student.displayName} size={avatarSize} />
        </View>
      )}
      <Text
        role="heading"
        variant={isLongName && fontSize > SMALLEST_LAYOUT.fontSize ? 'title' : nameVariant}
        align="center"
        numberOfLines={avatarSize > 0 ? 3 : 2}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.4}
      >
        {name}
      </Text>
      <PaperEntry actor={actor} paper={paper} inputMode={inputMode} fontSize={fontSize} />
      {!isFirst && (
        <View style={[styles.backButton, avatarSize > 0 && styles.cornerButton]}>
          <IconButton
            icon={ChevronLeft}
            label="Previous paper"
            variant="muted"
            onPress={() => actor.send({ type: 'goBack' })}
          />
        </View>
      )}
    </View>
  );
}

/** The only component that renders again for a digit. */
function PaperEntry(props: Omit<PaperCardProps, 'isFirst'> & { fontSize: number }): ReactElement {
  const { actor, paper, inputMode, fontSize } = props;
  const { entry, daysLate, isHalfPointAdded } = useSelector(actor, ({ context }) => context.draft);
  const { isEdited, remainingCount, score } = useRubricDraft(actor, paper);
  const hints = {
    keypad: 'Type a score',
    oneTap: 'Tap a score to save it',
    rubric: 'Tap a level for each criterion',
  };

  function describePendingInput(): string | undefined {
    if (isHalfPointAdded) return 'Adding ½ to the score you tap';
    if (!isEdited || remainingCount === 0) return undefined;
    return `${formatCount(remainingCount, 'criterion', 'criteria')} to go`;
  }

  return (
    <View testID="paper-entry" style={styles.entry}>
      <ScoreEntryDisplay
        cell={paper}
        entry={isEdited ? { value: score, isRejected: false } : entry}
        daysLate={daysLate}
        hint={hints[inputMode]}
        pendingText={describePendingInput()}
        fontSize={fontSize}
      />
      <LateWorkOffer
        cell={paper}
        daysLate={daysLate}
        onChange={(dayCount) => actor.send({ type: 'setDaysLate', daysLate: dayCount })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.lg },
  avatar: { marginBottom: SPACING.sm },
  entry: { alignItems: 'center', gap: SPACING.xs },
  backButton: { position: 'absolute', left: SPACING.sm },
  cornerButton: { bottom: SPACING.sm },
});
