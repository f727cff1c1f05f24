import { z } from 'zod';

import { LIMITS } from '@/domain/limits';
import { getRubricMaximum } from '@/domain/rubrics/rubricScore';

import { idSchema, nameSchema, pointsSchema, titleSchema } from './fields';

export const levelSchema = z.object({ label: nameSchema, points: pointsSchema });
export type Level = z.infer<typeof levelSchema>;

// The editor's schema, whose points are text, applies these two checks as well.

/** A mark stores only a level's points, so the points must identify the level. */
export function checkLevels(levels: Level[], context: z.RefinementCtx): void {
  if (levels.length === 0) context.addIssue('Add at least one level.');
  if (levels.length > LIMITS.levelsPerCriterion) {
    context.addIssue(`A criterion can have up to ${LIMITS.levelsPerCriterion} levels.`);
  }
  levels.forEach(({ points }, index) => {
    if (levels.findIndex((level) => level.points === points) < index) {
      const message = 'Another level has these points.';
      context.addIssue({ code: 'custom', path: [index, 'points'], message });
    }
  });
}

export function checkCriteria(criteria: { levels: Level[] }[], context: z.RefinementCtx): void {
  const maximum = getRubricMaximum({ criteria });
  if (criteria.length > LIMITS.criteriaPerRubric) {
    context.addIssue(`A rubric can have up to ${LIMITS.criteriaPerRubric} criteria.`);
  }
  if (maximum === 0) context.addIssue('Give at least one level more than 0 points.');
  if (maximum > LIMITS.maxPoints) context.addIssue('A rubric can total up to 1,000 points.');
}

export const criterionSchema = z.object({
  id: idSchema,
  name: nameSchema,
  levels: z.array(levelSchema).superRefine(checkLevels),
});
export type Criterion = z.infer<typeof criterionSchema>;

export const rubricSchema = z.object({
  id: idSchema,
  title: titleSchema,
  criteria: z.array(criterionSchema).superRefine(checkCriteria),
});
export type Rubric = z.infer<typeof rubricSchema>;
