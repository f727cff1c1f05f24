import { z } from 'zod';

import { LIMITS } from '@/domain/limits';

import {
  criterionScoresSchema,
  idSchema,
  pointsSchema,
  textSchema,
  timestampSchema,
} from './fields';

/** One attempt by one student at one assignment. */
export const markSchema = z.object({
  id: idSchema,
  classId: idSchema,
  assignmentId: idSchema,
  studentId: idSchema,
  attempt: z.int().min(1),
  rawScore: pointsSchema.nullable(),
  status: z.enum(['none', 'missing', 'excused', 'incomplete', 'late']),
  daysLate: z.int().min(0).max(LIMITS.daysLate),
  criterionScores: criterionScoresSchema,
  feedback: textSchema,
  source: z.enum(['manual', 'ai']),
  updatedAt: timestampSchema,
});
export type Mark = z.infer<typeof markSchema>;
export type MarkStatus = Mark['status'];

/** Derives the primary key, which makes (`assignmentId`, `studentId`, `attempt`) unique. */
export function createMarkId(assignmentId: string, studentId: string, attempt: number): string {
  return `${assignmentId}:${studentId}:${attempt}`;
}
