import { useSelector } from '@xstate/react';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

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
import type { Size } from '@/ui/textMetrics';
import { SIZES, SPACING } from '@/ui/theme';

import { computeCardLayout } from './cardLayout';
import type { QueueActor } from './queueMachine';
import type { InputMode } from './useInputMode';
import { useRubricDraft } from './useRubricDraft';

const CARD_PADDING = SPACING.lg;

interface PaperCardProps {
  actor: QueueActor;
  paper: QueuePaper;
  inputMode: InputMode;
  isFirst: boolean;
}

/** The student's name and score, sized to the height that the keypad leaves. */
export function PaperCard({ actor, paper, inputMode, isFirst }: PaperCardProps): ReactElement {
  const { width: windowWidth, height: windowHeight, fontScale } = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<Size>();
  const { width, height } = measuredSize ?? { width: windowWidth, height: windowHeight * 0.35 };
  const name = formatStudentName(paper.student);
  const hasLateOffer = countMissingDays(paper, useCurrentDate()) > 0;
  const { avatarSize, scoreFontSize, nameStyle, nameLineCount } = computeCardLayout(
    { width: width - CARD_PADDING * 2, height },
    { name, hasLateOffer, fontScale },
  );
  const hasAvatar = avatarSize > 0;

  function renderBackButton(style: ViewStyle): ReactElement | null {
    if (isFirst) return null;
    return (
      <View style={[styles.backButton, style]}>
        <IconButton
          icon={ChevronLeft}
          label="Previous paper"
          variant="muted"
          isRepeatable
          onPress={() => actor.send({ type: 'goBack' })}
        />
      </View>
    );
  }

  return (
    <View style={styles.card} onLayout={(event) => setMeasuredSize(event.nativeEvent.layout)}>
      {hasAvatar && (
        <View style={styles.avatar}>
          <Avatar name={paper.student.displayName} size={avatarSize} />
        </View>
      )}
      <Text
        role="heading"
        variant="title"
        align="center"
        numberOfLines={nameLineCount}
        allowFontScaling={false}
        style={[styles.name, nameStyle]}
      >
        {name}
      </Text>
      <View>
        <PaperEntry actor={actor} paper={paper} inputMode={inputMode} fontSize={scoreFontSize} />
        {/* A short card has no free corner, so the button goes beside the score. */}
        {!hasAvatar &&
          renderBackButton({ top: Math.max((scoreFontSize - SIZES.touchTarget) / 2, SPACING.sm) })}
      </View>
      {hasAvatar && renderBackButton({ bottom: SPACING.sm })}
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
  card: { flex: 1, justifyContent: 'center' },
  avatar: { alignSelf: 'center', marginBottom: SPACING.sm },
  name: { marginHorizontal: CARD_PADDING },
  entry: { alignItems: 'center', gap: SPACING.xs, paddingHorizontal: CARD_PADDING },
  backButton: { position: 'absolute', left: SPACING.sm },
});
