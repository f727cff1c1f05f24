import { z } from 'zod';

import { parseDecimal } from '@/domain/format/numbers';

/** Wraps `numberSchema` for a text field that accepts either decimal separator. */
export function createDecimalTextSchema(
  numberSchema: z.ZodType<number, number>,
): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => parseDecimal(text) ?? NaN)
    .pipe(numberSchema);
}
