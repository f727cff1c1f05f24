import { z } from 'zod';

import { idSchema, nameSchema, twoDecimalPercentSchema } from './fields';

import { LIMITS } from '@/domain/limits';


export const categorySchema = z.object({
  id: idSchema,
  classId: idSchema,
  name: nameSchema,
  weightPct: twoDecimalPercentSchema,
  dropLowest: z.int().min(0).max(LIMITS.assignmentsPerClass),
  sortIndex: z.int().min(0),
});
export type Category = z.infer<typeof categorySchema>;
