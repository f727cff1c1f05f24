import { useState, type ReactElement } from 'react';

import { useSettings } from '@/components/SettingsProvider';
import { useFormatters } from '@/components/useFormatters';
import { formatPoints } from '@/domain/assignments/formatPoints';
import type { CriterionScores } from '@/domain/entities/fields';
import type { Criterion, Rubric } from '@/domain/entities/rubric';
import { ChoiceList } from '@/ui/SelectRow';
import { Sheet } from '@/ui/Sheet';

interface RubricLevelSheetProps {
  rubric: Rubric;
  initialCriterion: Criterion;
  savedScores: CriterionScores;
  /** Called with a score for every criterion, and only if one differs from `savedScores`. */
  onSave: (criterionScores: CriterionScores) => void;
  onClose: () => void;
}

/**
 * Asks for the level of `initialCriterion`, then of each unscored criterion, because a partial
 * total would lower the score.
 */
export function RubricLevelSheet(props: RubricLevelSheetProps): ReactElement {
  const { rubric, initialCriterion, savedScores, onSave, onClose } = props;
  const { areMarksHidden } = useSettings();
  const { formatNumber } = useFormatters();
  const [criterion, setCriterion] = useState(initialCriterion);
  const [draftScores, setDraftScores] = useState(savedScores);
  const nextCriterion = rubric.criteria.find(
    ({ id }) => id !== criterion.id && draftScores[id] === undefined,
  );

  function selectLevel(levelIndex: number): void {
    const level = criterion.levels[levelIndex];
    if (level === undefined) return;
    const criterionScores = { ...draftScores, [criterion.id]: level.points };
    if (nextCriterion) {
      setDraftScores(criterionScores);
      setCriterion(nextCriterion);
      return;
    }
    onClose();
    if (rubric.criteria.some(({ id }) => criterionScores[id] !== savedScores[id])) {
      onSave(criterionScores);
    }
  }

  const options = criterion.levels.map(({ label, points }, index) => ({
    value: index,
    label,
    description: formatPoints(points, formatNumber),
  }));
  const checkedIndex = areMarksHidden
    ? -1
    : criterion.levels.findIndex(({ points }) => points === draftScores[criterion.id]);
  return (
    <Sheet
      title={criterion.name}
      subtitle={
        nextCriterion
          ? 'The score is saved once every criterion has a level.'
          : 'The score follows the levels.'
      }
      onClose={onClose}
    >
      <ChoiceList options={options} value={checkedIndex} onChange={selectLevel} />
    </Sheet>
  );
}
