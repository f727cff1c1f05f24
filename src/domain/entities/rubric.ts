import { z } from 'zod';

import { idSchema, nameSchema, pointsSchema, titleSchema } from './fields';

export const criterionSchema = z.object({
  id: idSchema,
  name: nameSchema,
  levels: z
    .array(z.object({ label: nameSchema, points: pointsSchema }))
    .min(1, 'Add at least one level.'),
});
export type Criterion = z.infer<typeof criterionSchema>;

export const rubricSchema = z.object({
  id: idSchema,
  title: titleSchema,
  criteria: z.array(criterionSchema).min(1, 'Add at least one criterion.'),
});
export type Rubric = z.infer<typeof rubricSchema>;
