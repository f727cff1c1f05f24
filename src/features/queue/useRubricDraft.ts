import { useSelector } from '@xstate/react';

import { useSettings } from '@/components/SettingsProvider';
import type { CriterionScores } from '@/domain/entities/fields';
import { getLatestAttempt } from '@/domain/marks/attempts';
import type { MarkCell } from '@/domain/marks/markCell';
import { computeRubricScore } from '@/domain/rubrics/rubricScore';

import type { QueueActor } from './queueMachine';

interface RubricDraft {
  /** The levels tapped on this card, over the saved ones unless marks are hidden. */
  criterionScores: CriterionScores;
  isEdited: boolean;
  remainingCount: number;
  /** The total so far, scaled to the assignment's maximum. */
  score: number;
}

export function useRubricDraft(actor: QueueActor, { assignment, attempts }: MarkCell): RubricDraft {
  const { rubric, maxPoints } = assignment;
  const tappedScores = useSelector(actor, ({ context }) => context.draft.criterionScores);
  const savedScores = useSettings().areMarksHidden
    ? undefined
    : getLatestAttempt(attempts)?.criterionScores;
  const criterionScores = { ...savedScores, ...tappedScores };
  return {
    criterionScores,
    isEdited: Object.keys(tappedScores).length > 0,
    remainingCount: rubric?.criteria.filter(({ id }) => !(id in criterionScores)).length ?? 0,
    score: rubric ? computeRubricScore(rubric, criterionScores, maxPoints) : 0,
  };
}
