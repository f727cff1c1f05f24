import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Key } from '@/components/markEntry/Key';
import { useSettings } from '@/components/SettingsProvider';
import { useFormatters } from '@/components/useFormatters';
import type { Criterion, Rubric } from '@/domain/entities/rubric';
import type { QueuePaper } from '@/domain/queue/queuePapers';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { createStylesHook, RADII, SHADOWS, SIZES, SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import type { QueueActor } from './queueMachine';
import { useRubricDraft } from './useRubricDraft';

interface RubricKeypadProps {
  actor: QueueActor;
  paper: QueuePaper;
  rubric: Rubric;
}

/** One row of levels for each criterion. Enter saves the total once every criterion has a level. */
export function RubricKeypad({ actor, paper, rubric }: RubricKeypadProps): ReactElement {
  const styles = useStyles();
  const flexDirection = useSettings().keypadHand === 'left' ? 'row-reverse' : 'row';
  const { criterionScores, isEdited, remainingCount, score } = useRubricDraft(actor, paper);
  const scrollViewRef = useRef<ScrollView>(null);
  const rowOffsetsRef = useRef<number[]>([]);

  /** Also scrolls the next criterion into view, where the rubric is taller than its space. */
  function selectLevel(criterionId: string, criterionIndex: number, points: number): void {
    actor.send({ type: 'selectLevel', criterionId, points });
    const nextOffset = rowOffsetsRef.current[criterionIndex + 1];
    if (nextOffset !== undefined) scrollViewRef.current?.scrollTo({ y: nextOffset });
  }

  return (
    <>
      {/* The key scrolls a new card to its first criterion. Enter keeps the screen reader's focus. */}
      <ScrollView
        key={paper.student.id}
        ref={scrollViewRef}
        style={styles.criteria}
        contentContainerStyle={styles.rows}
      >
        {rubric.criteria.map((criterion, index) => (
          <View
            key={criterion.id}
            onLayout={(event) => (rowOffsetsRef.current[index] = event.nativeEvent.layout.y)}
          >
            <CriterionRow
              criterion={criterion}
              selectedPoints={criterionScores[criterion.id]}
              onSelect={(points) => selectLevel(criterion.id, index, points)}
            />
          </View>
        ))}
      </ScrollView>
      <Row gap="sm" align="stretch" style={{ height: SIZES.touchTarget, flexDirection }}>
        <Key
          label="Skip"
          variant="function"
          isRepeatable
          onPress={() => actor.send({ type: 'skipPaper' })}
        />
        <Key
          label="Status"
          variant="function"
          onPress={() => actor.send({ type: 'openStatusSheet' })}
        />
        <View style={styles.enterKey}>
          <Key
            label="Enter"
            variant="primary"
            isDisabled={!isEdited || remainingCount > 0}
            onPress={() =>
              actor.send({
                type: 'saveChange',
                studentId: paper.student.id,
                change: { type: 'setScore', score, criterionScores },
              })
            }
          />
        </View>
      </Row>
    </>
  );
}

interface CriterionRowProps {
  criterion: Criterion;
  selectedPoints: number | undefined;
  onSelect: (points: number) => void;
}

function CriterionRow({ criterion, selectedPoints, onSelect }: CriterionRowProps): ReactElement {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  return (
    <Column gap="xs">
      <Text variant="label" numberOfLines={2} style={styles.criterionName}>
        {criterion.name}
      </Text>
      <Row role="radiogroup" aria-label={criterion.name} gap="xs" align="stretch" isWrapping>
        {criterion.levels.map(({ label, points }, index) => {
          const isChecked = points === selectedPoints;
          return (
            <Touchable
              key={index}
              role="radio"
              aria-label={`${criterion.name}: ${label}, ${formatNumber(points)}`}
              aria-checked={isChecked}
              isRepeatable
              onPress={() => onSelect(points)}
              style={[styles.level, isChecked && styles.checkedLevel]}
            >
              <Text
                variant="headline"
                color={isChecked ? 'onAccent' : 'textPrimary'}
                maxFontSizeMultiplier={1.3}
                isTabular
                style={styles.points}
              >
                {formatNumber(points)}
              </Text>
              <Text
                variant="caption"
                color={isChecked ? 'onAccent' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                style={styles.levelLabel}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  criteria: { flexGrow: 0, flexShrink: 1 },
  rows: { gap: SPACING.sm, paddingBottom: 2 },
  criterionName: { paddingHorizontal: SPACING.xs },
  level: {
    flexGrow: 1,
    flexBasis: 48,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.key,
  },
  checkedLevel: { backgroundColor: colors.accent },
  points: { fontSize: 18 },
  levelLabel: { maxWidth: '100%', fontSize: 12, lineHeight: 16 },
  enterKey: { flex: 2 },
}));
