import Big from 'big.js';
import { z } from 'zod';

import { LIMITS } from '@/domain/limits';

// Forms and commands share these schemas, so their messages are displayed to the teacher.

function hasAtMostDecimals(value: number, decimalCount: number): boolean {
  return new Big(value).round(decimalCount).eq(value);
}

export function isHalfPointMultiple(value: number): boolean {
  return Number.isInteger(value * 2);
}

export const idSchema = z.string().min(1).max(200);

/** A name in the page image directory, never a path: a restored backup can supply it. */
export const imageFileNameSchema = z.string().regex(/^[\w-]{1,200}\.jpg$/);

export const timestampSchema = z.iso.datetime();

/** A calendar day in the device's time zone, as YYYY-MM-DD. */
export const localDateSchema = z.iso.date();

export const optionalNameSchema = z
  .string()
  .trim()
  .max(LIMITS.nameLength, `Use ${LIMITS.nameLength} characters or fewer.`);

export const nameSchema = optionalNameSchema.min(1, 'Enter a name.');

export const titleSchema = optionalNameSchema.min(1, 'Enter a title.');

export const textSchema = z.string().max(LIMITS.textLength, 'Use 20,000 characters or fewer.');

const PERCENT_RANGE_MESSAGE = 'Enter a number from 0 to 100.';

const percentRangeSchema = z
  .number(PERCENT_RANGE_MESSAGE)
  .min(0, PERCENT_RANGE_MESSAGE)
  .max(100, PERCENT_RANGE_MESSAGE);

/** A weight or a penalty. */
export const twoDecimalPercentSchema = percentRangeSchema.refine(
  (value) => hasAtMostDecimals(value, 2),
  'Use two decimal places at most.',
);

/** A threshold or a grade boundary, which is compared with a displayed percentage. */
export const oneDecimalPercentSchema = percentRangeSchema.refine(
  (value) => hasAtMostDecimals(value, 1),
  'Use one decimal place at most.',
);

export const pointsSchema = z
  .number('Enter a number.')
  .min(0, 'Enter 0 or more.')
  .max(LIMITS.maxPoints, 'The limit is 1,000 points.')
  .refine(isHalfPointMultiple, 'Use whole or half points.');

/** Points by criterion id. */
export const criterionScoresSchema = z.record(idSchema, pointsSchema);
export type CriterionScores = z.infer<typeof criterionScoresSchema>;
