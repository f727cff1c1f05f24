import { z } from 'zod';

import {
  idSchema,
  nameSchema,
  oneDecimalPercentSchema,
  optionalNameSchema,
  timestampSchema,
  twoDecimalPercentSchema,
} from './fields';

export const gradingSystemSchema = z.enum([
  'points',
  'percentage',
  'passFail',
  'gcse',
  'ib',
  'german',
  'fivePoint',
  'zeroToTen',
]);
export type GradingSystem = z.infer<typeof gradingSystemSchema>;

export const DEFAULT_GRADE_BOUNDARIES = {
  gcse: [76, 69, 64, 58, 51, 46, 34, 22, 10],
  ib: [88, 75, 59, 47, 31, 19],
  german: [92, 81, 67, 50, 30],
};

/** Inclusive minimum percentages, best grade first. An issue's path is the offending index. */
function createBoundaryTableSchema(length: number): z.ZodType<number[], number[]> {
  return z
    .array(oneDecimalPercentSchema)
    .length(length)
    .superRefine((minimums, context) => {
      minimums.forEach((minimum, index) => {
        if (minimum >= (minimums[index - 1] ?? Infinity)) {
          const message = 'Must be lower than the grade above.';
          context.addIssue({ code: 'custom', path: [index], message });
        }
      });
    });
}

export const gradeBoundariesSchema = z.object({
  gcse: createBoundaryTableSchema(DEFAULT_GRADE_BOUNDARIES.gcse.length),
  ib: createBoundaryTableSchema(DEFAULT_GRADE_BOUNDARIES.ib.length),
  german: createBoundaryTableSchema(DEFAULT_GRADE_BOUNDARIES.german.length),
});
export type GradeBoundaries = z.infer<typeof gradeBoundariesSchema>;

/** The class settings that the grade calculation reads. */
export const gradingRulesSchema = z.object({
  averagingMethod: z.enum(['percent', 'points']),
  retakeRule: z.enum(['highest', 'latest', 'average']),
  thresholdPct: oneDecimalPercentSchema,
  latePenaltyPctPerDay: twoDecimalPercentSchema,
  latePenaltyCapPct: twoDecimalPercentSchema,
});
export type GradingRules = z.infer<typeof gradingRulesSchema>;

export const DEFAULT_GRADING_RULES: GradingRules = {
  averagingMethod: 'percent',
  retakeRule: 'highest',
  thresholdPct: 60,
  latePenaltyPctPerDay: 0,
  latePenaltyCapPct: 100,
};

export const CLASS_COLOR_COUNT = 6;

export const schoolClassSchema = gradingRulesSchema.extend({
  id: idSchema,
  name: nameSchema,
  term: optionalNameSchema,
  section: optionalNameSchema,
  colorIndex: z
    .int()
    .min(0)
    .max(CLASS_COLOR_COUNT - 1),
  gradingSystem: gradingSystemSchema,
  gradeBoundaries: gradeBoundariesSchema,
  archived: z.boolean(),
  createdAt: timestampSchema,
});
export type SchoolClass = z.infer<typeof schoolClassSchema>;
