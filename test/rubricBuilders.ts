import type { Criterion, Rubric } from '@/domain/entities/rubric';

/** Builds a criterion named `id`, with one level for each of `points`. */
export function buildCriterion(id: string, points = [5, 3, 0]): Criterion {
  return {
    id,
    name: id,
    levels: points.map((value) => ({ label: `Band ${value}`, points: value })),
  };
}

/** Builds a rubric out of 10, with the criteria Method and Results. */
export function buildRubric(overrides: Partial<Rubric> = {}): Rubric {
  const criteria = [buildCriterion('Method'), buildCriterion('Results')];
  return { id: 'rubric1', title: 'Lab report', criteria, ...overrides };
}

/** Builds a criterion of a revision from `[previousPoints, points]` pairs. */
export function buildRevisedCriterion(
  id: string,
  pairs: [number | null, number][] = [
    [5, 5],
    [3, 3],
    [0, 0],
  ],
) {
  const levels = pairs.map(([previousPoints, points]) => ({
    label: `Band ${points}`,
    points,
    previousPoints,
  }));
  return { id, name: id, levels };
}
