import { z } from 'zod';

import { LIMITS } from '@/domain/limits';

import { idSchema, nameSchema, twoDecimalPercentSchema } from './fields';

export const categorySchema = z.object({
  id: idSchema,
  classId: idSchema,
  name: nameSchema,
  weightPct: twoDecimalPercentSchema,
  dropLowest: z.int().min(0).max(LIMITS.assignmentsPerClass),
  sortIndex: z.int().min(0),
});
export type Category = z.infer<typeof categorySchema>;
