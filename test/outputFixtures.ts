import { gradeClassRecords } from '@/domain/grading/gradeClassRecords';

import { buildClass, buildClassRecords, buildMark, buildStudents } from './recordBuilders';

export const PRINT_CONTEXT = {
  currentDate: '2027-03-13',
  languageTag: 'en-GB',
  decimalSeparator: '.',
} as const;

/** Grades a class with one student for each kind of mark, and an archived student who scored 20. */
export function gradeMixedClass(overrides = {}) {
  const students = buildStudents(['Amara', 'Ben', 'Chloé', 'Daniel', 'Elif', 'Finn', 'Archived']);
  students[6].archived = true;
  const records = buildClassRecords({
    schoolClass: buildClass({ latePenaltyPctPerDay: 10 }),
    students,
    marks: [
      buildMark({ studentId: 'student1', rawScore: 14.5 }),
      buildMark({ studentId: 'student2', rawScore: 16, status: 'late', daysLate: 3 }),
      buildMark({ studentId: 'student3', status: 'missing' }),
      buildMark({ studentId: 'student4', status: 'excused' }),
      buildMark({ studentId: 'student5', rawScore: 4, status: 'incomplete' }),
      buildMark({ studentId: 'student7', rawScore: 20 }),
    ],
    ...overrides,
  });
  return gradeClassRecords(records, PRINT_CONTEXT.currentDate);
}
