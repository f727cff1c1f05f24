import type { z } from 'zod';

import { categorySchema, type Category } from '@/domain/entities/category';
import { createDecimalTextSchema } from '@/domain/entities/decimalText';

export const weightTextSchema = createDecimalTextSchema(categorySchema.shape.weightPct);

const fieldsSchema = categorySchema
  .pick({ name: true, dropLowest: true })
  .extend({ weightPct: weightTextSchema });

/** Validates a category whose name must differ, in any letter case, from `otherCategories`'. */
export function createCategoryFormSchema(
  otherCategories: Category[],
): z.ZodType<z.output<typeof fieldsSchema>, z.input<typeof fieldsSchema>> {
  const usedNames = otherCategories.map(({ name }) => name.toLowerCase());
  return fieldsSchema.refine(({ name }) => !usedNames.includes(name.toLowerCase()), {
    path: ['name'],
    message: 'Another category has this name.',
  });
}
