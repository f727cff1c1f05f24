import { z } from 'zod';

import { idSchema, timestampSchema } from './fields';

/** A captured page of a scan batch that has not been approved or discarded. */
export const scanPageSchema = z.object({
  id: idSchema,
  classId: idSchema,
  assignmentId: idSchema,
  studentId: idSchema.nullable(),
  pageIndex: z.int().min(0),
  imageFileName: z.string(),
  createdAt: timestampSchema,
});
export type ScanPage = z.infer<typeof scanPageSchema>;
