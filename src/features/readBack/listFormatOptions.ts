import { getAssignmentScale, GRADING_SYSTEM_NAMES } from '@/domain/grading/gradingSystems';

import type { ReadBackFormat, ReadBackSource } from './describeEntry';

interface FormatOption {
  value: ReadBackFormat;
  label: string;
  description?: string;
}

/** Lists the formats that give distinct values for `source`, the default first. */
export function listFormatOptions({ grades, assignment }: ReadBackSource): FormatOption[] {
  const { schoolClass, students } = grades.records;
  const { gradingSystem } = assignment ? getAssignmentScale(assignment, schoolClass) : schoolClass;
  const percentOption: FormatOption = { value: 'percent', label: 'Percentage' };
  const gradeOptions: FormatOption[] =
    gradingSystem === 'percentage'
      ? []
      : [{ value: 'grade', label: 'Grade', description: GRADING_SYSTEM_NAMES[gradingSystem] }];
  if (assignment === undefined) return [...gradeOptions, percentOption];

  const hasPenalty = students.some(
    ({ id, archived }) => !archived && grades.getAssignmentResult(id, assignment.id).penaltyPct > 0,
  );
  const scoreOptions: FormatOption[] = hasPenalty
    ? [
        { value: 'score', label: 'Score', description: 'After late penalties' },
        {
          value: 'rawScore',
          label: 'Score before penalties',
          description: 'For a school system that applies its own',
        },
      ]
    : [{ value: 'score', label: 'Score' }];
  return [...scoreOptions, percentOption, ...gradeOptions];
}
