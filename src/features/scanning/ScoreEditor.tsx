import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';

import { useFormatters } from '@/components/useFormatters';
import { parseDecimal } from '@/domain/format/numbers';
import { isValidScore } from '@/domain/marks/scoreEntry';
import { getAdjacentScore } from '@/domain/scanning/reviewScores';
import { IconButton } from '@/ui/Button';
import { ErrorText } from '@/ui/ErrorText';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { createStylesHook, RADII, SPACING } from '@/ui/theme';
import { FONT_FAMILIES } from '@/ui/typography';

const STEP_BUTTONS = [
  { direction: 'down', icon: Minus, label: 'Decrease the score' },
  { direction: 'up', icon: Plus, label: 'Increase the score' },
] as const;

/** The advance of a tabular digit, as a fraction of the font size. */
const DIGIT_WIDTH_RATIO = 0.66;

interface ScoreEditorProps {
  score: number | null;
  maxPoints: number;
  onChange: (score: number | null) => void;
}

/** A large score that is typed or stepped in half points. An invalid value stays visible. */
export function ScoreEditor({ score, maxPoints, onChange }: ScoreEditorProps): ReactElement {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const [typedText, setTypedText] = useState('');
  const isValid = score !== null && isValidScore(score, maxPoints);
  // The typed text keeps a trailing separator, until a button or a criterion changes the score.
  const isTypedTextCurrent = score === null || parseDecimal(typedText) === score;
  const text = isTypedTextCurrent ? typedText : formatNumber(score);
  const fontSize = text.length > 3 ? 34 : 52;
  const width = Math.max(text.length, 1.5) * fontSize * DIGIT_WIDTH_RATIO + SPACING.lg;

  return (
    <Column gap="sm">
      <Row gap="sm">
        <Row isFlexible gap="sm">
          <TextInput
            aria-label="Score"
            value={text}
            keyboardType="decimal-pad"
            selectTextOnFocus
            maxLength={6}
            allowFontScaling={false}
            onChangeText={(newText) => {
              setTypedText(newText);
              onChange(parseDecimal(newText));
            }}
            style={[styles.input, { fontSize, width }, !isValid && styles.invalidInput]}
          />
          <Text variant="title" color="textSecondary" allowFontScaling={false} numberOfLines={1}>
            / {formatNumber(maxPoints)}
          </Text>
        </Row>
        {STEP_BUTTONS.map(({ direction, ...button }) => {
          const adjacentScore = getAdjacentScore(score, direction, maxPoints);
          return (
            <IconButton
              key={direction}
              {...button}
              variant="muted"
              isDisabled={adjacentScore === null}
              isRepeatable
              onPress={() => onChange(adjacentScore)}
            />
          );
        })}
      </Row>
      {!isValid && (
        <ErrorText
          variant="label"
          message={`Enter a score from 0 to ${formatNumber(maxPoints)}, in whole or half points.`}
        />
      )}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    flexShrink: 1,
    height: 68,
    padding: 0,
    borderRadius: RADII.button,
    textAlign: 'center',
    fontFamily: FONT_FAMILIES.bold,
    fontVariant: ['tabular-nums'],
    color: colors.textPrimary,
    backgroundColor: colors.background,
  },
  invalidInput: { color: colors.danger, backgroundColor: colors.dangerMuted },
}));
