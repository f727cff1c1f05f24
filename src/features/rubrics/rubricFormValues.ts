import { sort } from 'd3-array';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { createDecimalTextSchema } from '@/domain/entities/decimalText';
import {
  checkCriteria,
  checkLevels,
  criterionSchema,
  levelSchema,
  rubricSchema,
  type Rubric,
} from '@/domain/entities/rubric';
import { formatNumber, parseDecimal, type DecimalSeparator } from '@/domain/format/numbers';
import type { RubricRevision } from '@/domain/rubrics/planRubricRevision';

const levelFormSchema = levelSchema.extend({
  points: createDecimalTextSchema(levelSchema.shape.points),
  previousPoints: z.number().nullable(),
});

export const criterionFormSchema = criterionSchema.extend({
  levels: z
    .array(levelFormSchema)
    .superRefine(checkLevels)
    .overwrite((levels) => sort(levels, (level) => -level.points)),
});

export const rubricFormSchema = rubricSchema.extend({
  criteria: z.array(criterionFormSchema).superRefine(checkCriteria),
});

export type RubricFormValues = z.input<typeof rubricFormSchema>;
export type CriterionFormValues = RubricFormValues['criteria'][number];
type LevelFormValues = CriterionFormValues['levels'][number];
export type RubricFormControl = Control<RubricFormValues, unknown, RubricRevision>;

const DEFAULT_LEVELS = [
  { label: 'Excellent', points: 4 },
  { label: 'Secure', points: 3 },
  { label: 'Developing', points: 2 },
  { label: 'Beginning', points: 1 },
];

export function createBlankRubric(generateId: () => string, title = ''): Rubric {
  const criteria = [{ id: generateId(), name: '', levels: DEFAULT_LEVELS }];
  return { id: generateId(), title, criteria };
}

export function convertToFormValues(rubric: Rubric, separator: DecimalSeparator): RubricFormValues {
  const criteria = rubric.criteria.map((criterion) => ({
    ...criterion,
    levels: criterion.levels.map(({ label, points }) => ({
      label,
      points: formatNumber(points, separator),
      previousPoints: points,
    })),
  }));
  return { ...rubric, criteria };
}

/** Returns an unnamed criterion with copies of `levels`, since criteria usually share them. */
export function createCriterionValues(id: string, levels: LevelFormValues[]): CriterionFormValues {
  return { id, name: '', levels: levels.map((level) => ({ ...level, previousPoints: null })) };
}

/** Returns an unnamed level one point below the lowest of `levels`, or with no points below 0. */
export function createLevelValues(levels: LevelFormValues[]): LevelFormValues {
  const lowestPoints = Math.min(...levels.map(({ points }) => parseDecimal(points) ?? 0));
  const points = lowestPoints > 0 ? String(Math.ceil(lowestPoints) - 1) : '';
  return { label: '', points, previousPoints: null };
}

/** Returns the highest points that have been typed in `criterion`, ignoring invalid text. */
export function getTypedMaximum(criterion: CriterionFormValues): number {
  const points = criterion.levels.map(
    (level) => levelFormSchema.shape.points.safeParse(level.points).data ?? 0,
  );
  return Math.max(0, ...points);
}
