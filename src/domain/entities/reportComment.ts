import { z } from 'zod';

import { idSchema, textSchema, timestampSchema } from './fields';

/** A class spans one term, so one comment per student record is one per student and term. */
export const reportCommentSchema = z.object({
  id: idSchema,
  classId: idSchema,
  studentId: idSchema,
  text: textSchema,
  approved: z.boolean(),
  /** Summarizes the student's marks at approval, to detect later changes; `null` until then. */
  marksFingerprint: z.string().nullable(),
  updatedAt: timestampSchema,
});
export type ReportComment = z.infer<typeof reportCommentSchema>;
