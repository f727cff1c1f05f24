import { z } from 'zod';

import {
  criterionScoresSchema,
  idSchema,
  imageFileNameSchema,
  textSchema,
  timestampSchema,
} from './fields';

/** An approved page reading. Pending and discarded readings are never stored. */
export const aiResultSchema = z.object({
  id: idSchema,
  classId: idSchema,
  assignmentId: idSchema,
  studentId: idSchema,
  markId: idSchema,
  transcript: textSchema,
  suggestedScore: z.number(),
  reasoning: textSchema,
  criterionScores: criterionScoresSchema,
  /** Names in the page image directory, whose absolute path changes between iOS installs. */
  imageFileNames: z.array(imageFileNameSchema),
  createdAt: timestampSchema,
});
export type AiResult = z.infer<typeof aiResultSchema>;
