import type { Formatters } from '@/components/useFormatters';
import type { Mark } from '@/domain/entities/mark';
import type { GradingRules } from '@/domain/entities/schoolClass';
import { joinDetails } from '@/domain/format/descriptions';
import { formatCount } from '@/domain/format/numbers';
import { computeLatePenaltyPct } from '@/domain/grading/latePenalty';
import type { CategoryBreakdown, MarkBreakdown } from '@/domain/history/buildGradeBreakdown';

const RETAKE_RULE_TEXTS = {
  highest: 'The highest attempt counts',
  latest: 'The latest attempt counts',
  average: 'Attempts are averaged',
} satisfies Record<GradingRules['retakeRule'], string>;

const AVERAGING_METHOD_TEXTS = {
  percent: 'Each assignment counts equally within its category',
  points: 'Bigger assignments count more within their category',
} satisfies Record<GradingRules['averagingMethod'], string>;

/** States the category's share of this student's grade, and its set weight where that differs. */
export function explainCategory(breakdown: CategoryBreakdown, formatters: Formatters): string {
  const { category, percent, effectiveWeightPct, marks } = breakdown;
  const weightText = `weighted ${formatters.formatNumber(category.weightPct)}%`;
  if (percent === null) return joinDetails('Nothing counted yet', weightText);

  const droppedCount = marks.filter(({ result }) => result.isDropped).length;
  const excusedCount = marks.filter(({ result }) => result.outcome === 'excused').length;
  return joinDetails(
    `${formatters.formatNumber(effectiveWeightPct)}% of the grade`,
    effectiveWeightPct !== category.weightPct && weightText,
    droppedCount > 0 && (droppedCount === 1 ? 'lowest dropped' : `${droppedCount} lowest dropped`),
    excusedCount > 0 && `${excusedCount} excused`,
  );
}

/** Says why the shares differ from the weights; `undefined` when they do not. */
export function explainWeights(categories: CategoryBreakdown[]): string | undefined {
  if (categories.every(({ effectiveWeightPct }) => effectiveWeightPct === 0)) return undefined;
  if (categories.some(({ category, percent }) => percent === null && category.weightPct > 0)) {
    return 'A category with nothing counted is left out, and the others share its weight.';
  }
  return categories.some(
    ({ category, effectiveWeightPct }) => category.weightPct !== effectiveWeightPct,
  )
    ? 'Each share is the category’s weight out of the total of the weights.'
    : undefined;
}

export function explainRules(
  rules: GradingRules,
  { formatNumber }: Formatters,
): { title: string; explanation: string }[] {
  const latePenaltyText =
    computeLatePenaltyPct(1, rules) === 0
      ? 'No penalty'
      : `${formatNumber(rules.latePenaltyPctPerDay)}% of the score is taken off for each day, up to ${formatNumber(rules.latePenaltyCapPct)}%`;
  return [
    { title: 'Averages', explanation: AVERAGING_METHOD_TEXTS[rules.averagingMethod] },
    { title: 'Late work', explanation: latePenaltyText },
    { title: 'Retakes', explanation: RETAKE_RULE_TEXTS[rules.retakeRule] },
  ];
}

function explainAttempt(
  { rawScore, status, daysLate }: Mark,
  maxPoints: number,
  rules: GradingRules,
  { formatNumber, formatScore }: Formatters,
): string {
  if (status !== 'none' && status !== 'late') return status;
  if (rawScore === null) return 'not marked yet';
  const scoreText = `${formatScore(rawScore)}/${formatNumber(maxPoints)}`;
  if (status === 'none') return scoreText;
  if (daysLate === 0) return joinDetails(scoreText, 'late, no penalty');
  const penaltyPct = computeLatePenaltyPct(daysLate, rules);
  const penaltyText = penaltyPct === 0 ? 'no penalty' : `${formatNumber(penaltyPct)}% off`;
  return joinDetails(scoreText, `${formatCount(daysLate, 'day')} late, ${penaltyText}`);
}

function explainAttempts(
  { assignment, attempts, result }: MarkBreakdown,
  rules: GradingRules,
  formatters: Formatters,
): string[] {
  const countedText = result.countedAttemptNumbers.length > 1 ? 'averaged' : 'counts';
  return attempts.map((mark) => {
    const text = explainAttempt(mark, assignment.maxPoints, rules, formatters);
    if (attempts.length === 1) return text;
    const isCounted = result.countedAttemptNumbers.includes(mark.attempt);
    return joinDetails(`Attempt ${mark.attempt}: ${text}`, isCounted && countedText);
  });
}

/** Returns the lines that explain how one assignment affects the grade. */
export function explainMark(
  mark: MarkBreakdown,
  rules: GradingRules,
  formatters: Formatters,
): string[] {
  const { dueDate } = mark.assignment;
  switch (mark.result.outcome) {
    case 'scored':
      return explainAttempts(mark, rules, formatters);
    case 'overdue':
      return ['Not handed in, so it scores 0'];
    case 'notYetDue':
      return [`Counts as 0 after ${dueDate ? formatters.formatDate(dueDate) : 'the due date'}`];
    case 'excused':
      return ['Left out of the grade'];
    case 'incomplete':
      return ['Not counted until it is finished'];
    case 'unmarked':
      return ['Not marked yet'];
  }
}
