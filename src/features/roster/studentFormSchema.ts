import type { z } from 'zod';

import type { StudentDetails } from '@/database/commands/studentCommands';
import { optionalNameSchema } from '@/domain/entities/fields';
import { formatStudentName, studentSchema, type Student } from '@/domain/entities/student';
import { isEmailAddress } from '@/domain/roster/cells';
import { getExternalIdKey } from '@/domain/roster/studentIdentity';
import { DUPLICATE_NAME_MESSAGE, getLabelledNameKey } from '@/domain/roster/studentLabels';

const fieldsSchema = studentSchema
  .pick({ displayName: true, label: true })
  .extend({ externalId: optionalNameSchema });

type StudentFormValues = z.infer<typeof fieldsSchema>;

function getExternalIdType(externalId: string, student: Student): Student['externalIdType'] {
  if (externalId === '') return null;
  if (isEmailAddress(externalId)) return 'email';
  return student.externalIdType === 'systemId' ? 'systemId' : 'studentNumber';
}

/** Validates an edit of `student`, whose labelled name and id must differ from `classmates`'. */
export function createStudentFormSchema(
  student: Student,
  classmates: Student[],
): z.ZodType<StudentDetails, StudentFormValues> {
  return fieldsSchema
    .transform((values) => ({
      ...values,
      externalId: values.externalId || null,
      externalIdType: getExternalIdType(values.externalId, student),
    }))
    .superRefine((details, context) => {
      const nameKey = getLabelledNameKey(details);
      if (classmates.some((classmate) => getLabelledNameKey(classmate) === nameKey)) {
        context.addIssue({ code: 'custom', path: ['label'], message: DUPLICATE_NAME_MESSAGE });
      }
      const idKey = getExternalIdKey(details);
      const idOwner = classmates.find((classmate) => getExternalIdKey(classmate) === idKey);
      if (idKey !== null && idOwner) {
        const message = `${formatStudentName(idOwner)} already has this ID.`;
        context.addIssue({ code: 'custom', path: ['externalId'], message });
      }
    });
}
