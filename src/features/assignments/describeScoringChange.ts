import { planScoringChange } from '@/domain/assignments/planScoringChange';
import type { Mark } from '@/domain/entities/mark';
import { formatCount } from '@/domain/format/numbers';
import type { ScoringTerms } from '@/domain/rubrics/recalculateRubricScore';

interface ScoringChange {
  marks: Mark[];
  before: ScoringTerms;
  after: ScoringTerms;
  isRescaleRequested: boolean;
}

interface ScoringChangePrompt {
  title: string;
  message: string;
  confirmLabel: string;
  /** Whether confirming rescales the scores. */
  shouldRescale: boolean;
}

/** Returns the question to ask before saving, or `null` if no mark would change. */
export function describeScoringChange(
  { marks, before, after, isRescaleRequested }: ScoringChange,
  formatNumber: (value: number) => string,
): ScoringChangePrompt | null {
  const { exceedingCount, recalculatedCount, clearedLevelsCount } = planScoringChange(
    marks,
    before,
    after,
    false,
  );
  const scoreCount = marks.filter(({ rawScore }) => rawScore !== null).length;
  const isRescalePossible = scoreCount > 0 && before.maxPoints !== after.maxPoints;
  const oldMaximum = formatNumber(before.maxPoints);
  const newMaximum = formatNumber(after.maxPoints);
  const levelsWarning = `The rubric levels on ${formatCount(clearedLevelsCount, 'mark')} will be erased.`;

  if (exceedingCount > 0 || (isRescaleRequested && isRescalePossible)) {
    const sentences = [
      `Rescaling converts ${formatCount(scoreCount, 'score')} from a maximum of ${oldMaximum} to ${newMaximum}, rounding to the nearest half point.`,
      clearedLevelsCount > 0 && levelsWarning,
      'It cannot be undone.',
    ];
    return {
      title:
        exceedingCount > 0
          ? `${formatCount(exceedingCount, 'score is', 'scores are')} above ${newMaximum}`
          : 'Rescale the scores?',
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: 'Rescale scores',
      shouldRescale: true,
    };
  }
  if (clearedLevelsCount > 0) {
    const verb = after.rubric === null ? 'Remove' : 'Replace';
    return {
      title: `${verb} the rubric?`,
      message: `${levelsWarning} Scores and feedback stay as they are. It cannot be undone.`,
      confirmLabel: `${verb} rubric`,
      shouldRescale: false,
    };
  }
  if (recalculatedCount > 0) {
    return {
      title: `Change the maximum to ${newMaximum}?`,
      message: `${formatCount(recalculatedCount, 'rubric score')} will be worked out again, out of ${newMaximum}. Typed scores stay as they are.`,
      confirmLabel: 'Change maximum',
      shouldRescale: false,
    };
  }
  return null;
}
