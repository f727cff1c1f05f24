import { z } from 'zod';

import {
  idSchema,
  localDateSchema,
  pointsSchema,
  textSchema,
  timestampSchema,
  titleSchema,
} from './fields';
import { rubricSchema } from './rubric';
import { gradingSystemSchema } from './schoolClass';

export const assignmentSchema = z.object({
  id: idSchema,
  classId: idSchema,
  categoryId: idSchema,
  title: titleSchema,
  maxPoints: pointsSchema.refine((points) => points > 0, 'Enter more than 0.'),
  dueDate: localDateSchema.nullable(),
  /** The assignment's own copy; edits to the reusable rubric do not reach it. */
  rubric: rubricSchema.nullable(),
  /** Overrides the class's system for display; `null` inherits it. */
  gradingSystem: gradingSystemSchema.nullable(),
  answerKey: textSchema,
  /** The fraction of a scanned page's height, from the top, that is never sent. */
  headerHeightRatio: z.number().gt(0).lt(1),
  queueOrder: z.enum(['roster', 'shuffled']),
  /** The marking queue resumes at the first unmarked paper from this student on. */
  queueStartStudentId: idSchema.optional(),
  createdAt: timestampSchema,
});
export type Assignment = z.infer<typeof assignmentSchema>;

/** The fields that the teacher edits on the assignment form. */
export const assignmentDetailsSchema = assignmentSchema.pick({
  title: true,
  categoryId: true,
  maxPoints: true,
  dueDate: true,
  rubric: true,
  gradingSystem: true,
  answerKey: true,
});
export type AssignmentDetails = z.infer<typeof assignmentDetailsSchema>;

export const ASSIGNMENT_DEFAULTS = {
  dueDate: null,
  rubric: null,
  gradingSystem: null,
  answerKey: '',
  headerHeightRatio: 0.15,
  queueOrder: 'roster',
} satisfies Partial<Assignment>;
