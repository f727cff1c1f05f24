import { z } from 'zod';

import { idSchema, nameSchema, optionalNameSchema } from './fields';

/** Links the `Student` records of one individual across classes and terms. */
export const personSchema = z.object({ id: idSchema, displayName: nameSchema });
export type Person = z.infer<typeof personSchema>;

export const studentSchema = z.object({
  id: idSchema,
  classId: idSchema,
  personId: idSchema,
  displayName: nameSchema,
  /** Distinguishes students with the same `displayName`; otherwise empty. */
  label: optionalNameSchema,
  externalId: optionalNameSchema.min(1).nullable(),
  externalIdType: z.enum(['studentNumber', 'systemId', 'email']).nullable(),
  rosterIndex: z.int().min(0),
  archived: z.boolean(),
});
export type Student = z.infer<typeof studentSchema>;

/** Returns the name to display, print and export: `displayName`, then any `label` in brackets. */
export function formatStudentName(student: Pick<Student, 'displayName' | 'label'>): string {
  return student.label === '' ? student.displayName : `${student.displayName} (${student.label})`;
}

/**
 * Separates the label, or else the last name, from a name that could need more than two lines.
 * `end` is empty for any other name.
 */
export function splitStudentName(student: Pick<Student, 'displayName' | 'label'>): {
  start: string;
  end: string;
} {
  const { displayName, label } = student;
  if (label !== '') return { start: displayName, end: `(${label})` };
  const spaceIndex = displayName.lastIndexOf(' ');
  const wordCount = displayName.split(/[ -]/).length;
  if (spaceIndex === -1 || wordCount <= 2) return { start: displayName, end: '' };
  return { start: displayName.slice(0, spaceIndex), end: displayName.slice(spaceIndex + 1) };
}
