import { z } from 'zod';

import { idSchema, imageFileNameSchema, timestampSchema } from './fields';

/** In fractions of the upright page. */
const regionSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number().min(0),
  height: z.number().min(0),
});

/** A captured page of a scan batch that has not been approved or discarded. */
export const scanPageSchema = z.object({
  id: idSchema,
  classId: idSchema,
  assignmentId: idSchema,
  studentId: idSchema.nullable(),
  /** The similarity of an automatic match; `null` if the teacher chose `studentId`. */
  matchSimilarity: z.number().min(0).max(1).nullable(),
  /** Shared by the pages of one paper. It starts as the page's own `id`. */
  paperId: idSchema,
  pageIndex: z.int().min(0),
  imageFileName: imageFileNameSchema,
  /** The image's size in pixels and its recognized words; `null` until recognition succeeds. */
  analysis: z
    .object({
      width: z.int().positive(),
      height: z.int().positive(),
      words: z.array(z.object({ text: z.string(), region: regionSchema })),
    })
    .nullable(),
  /** The regions that the teacher drew for redaction. */
  manualRegions: z.array(regionSchema),
  /** Overrides the assignment's ratio on a continuation page; `null` inherits it. */
  headerHeightRatio: z.number().gt(0).lt(1).nullable(),
  createdAt: timestampSchema,
});
export type ScanPage = z.infer<typeof scanPageSchema>;
